import { SECOND_MS, type Instant } from '@school-wallet/contract';
import { create } from 'zustand';

/** A smaller difference is ignored: it may be only the time that the reply took to arrive. */
const TOLERANCE_MS = 5 * SECOND_MS;

/** How far the server's clock is ahead of the phone's. */
export const useClock = create(() => ({ offsetMs: 0 }));

export function noteServerTime(instant: Instant): void {
  const offsetMs = Date.parse(instant) - Date.now();
  if (Math.abs(offsetMs - useClock.getState().offsetMs) > TOLERANCE_MS) useClock.setState({ offsetMs });
}

/** A reading of the phone's clock, as the server would have told it. */
export function toServerTime(phoneMs: number, offsetMs = useClock.getState().offsetMs): Instant {
  return new Date(phoneMs + offsetMs).toISOString();
}
