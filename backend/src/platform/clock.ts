import type { Instant } from '@school-wallet/contract';

/** The only source of time for rules, so that demo mode and tests can move it. */
export interface Clock {
  now(): Instant;
}

let latest = { ms: NaN, instant: '' };

/** Under load the same millisecond is asked for many times, and writing it out is not cheap. */
export function instantAt(ms: number): Instant {
  if (ms !== latest.ms) latest = { ms, instant: new Date(ms).toISOString() };
  return latest.instant;
}

export const systemClock: Clock = { now: () => instantAt(Date.now()) };
