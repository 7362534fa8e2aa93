import type { Instant } from '@school-wallet/contract';

/** The only source of time for rules, so that demo mode and tests can move it. */
export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
