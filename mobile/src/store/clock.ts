import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND_MS, type Instant } from '@school-wallet/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Smaller differences are only the reply's time on the way. */
const TOLERANCE_MS = 5 * SECOND_MS;

/** How far the server's clock is ahead of the phone's. Saved, so that an offline start knows the date. */
export const useClock = create(
  persist(() => ({ offsetMs: 0 }), { name: 'clock', storage: createJSONStorage(() => AsyncStorage) }),
);

export function noteServerTime(instant: Instant): void {
  const offsetMs = Date.parse(instant) - Date.now();
  if (Math.abs(offsetMs - useClock.getState().offsetMs) > TOLERANCE_MS) useClock.setState({ offsetMs });
}

/** A reading of the phone's clock, as the server would have told it. */
export function toServerTime(phoneMs: number, offsetMs = useClock.getState().offsetMs): Instant {
  return new Date(phoneMs + offsetMs).toISOString();
}
