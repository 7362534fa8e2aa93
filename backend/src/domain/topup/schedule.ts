import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  plus,
  SECOND_MS,
  TOPUP_APPROVAL_MS,
  type Instant,
  type TopUp,
} from '@school-wallet/contract';
import type { TopUpRow } from './tables';

/** How long the backend keeps asking the network before it leaves a top-up to staff. */
export const FOLLOW_UP_MS = DAY_MS;

export const ageMs = (row: Pick<TopUpRow, 'created_at'>, now: Instant) =>
  Date.parse(now) - Date.parse(row.created_at);

/** Worked out from the clock, so that a request reads `expired` at 3:00 exactly, even before its row is updated. */
export function statusAt(row: TopUpRow, now: Instant): TopUp['status'] {
  return row.status === 'awaiting_approval' && ageMs(row, now) >= TOPUP_APPROVAL_MS ? 'expired' : row.status;
}

/**
 * The gap between polls grows with a top-up's age. A poll also falls exactly at the end of each stage, because
 * a rule changes there.
 */
const POLL_SCHEDULE = [
  { untilMs: TOPUP_APPROVAL_MS, gapMs: 5 * SECOND_MS },
  { untilMs: 15 * MINUTE_MS, gapMs: 30 * SECOND_MS },
  { untilMs: HOUR_MS, gapMs: 2 * MINUTE_MS },
  { untilMs: FOLLOW_UP_MS, gapMs: 15 * MINUTE_MS },
];

export function nextPollAt(row: Pick<TopUpRow, 'created_at'>, now: Instant): Instant | null {
  const age = ageMs(row, now);
  const stage = POLL_SCHEDULE.find(({ untilMs }) => age < untilMs);
  return stage ? plus(now, Math.min(stage.gapMs, stage.untilMs - age)) : null;
}
