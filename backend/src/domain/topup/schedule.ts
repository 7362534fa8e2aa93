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

/** A top-up whose outcome is still unknown after this long is left to staff. */
export const FOLLOW_UP_MS = DAY_MS;
const WEEK_MS = 7 * DAY_MS;

/** Top-ups are polled in order of their due time, so one with this time is asked about next. */
export const AT_ONCE: Instant = new Date(0).toISOString();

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
  { untilMs: FOLLOW_UP_MS + WEEK_MS, gapMs: DAY_MS },
];

export function nextPollAt(row: Pick<TopUpRow, 'created_at'>, now: Instant): Instant | null {
  const age = ageMs(row, now);
  const stage = POLL_SCHEDULE.find(({ untilMs }) => age < untilMs);
  return stage ? plus(now, Math.min(stage.gapMs, stage.untilMs - age)) : null;
}

/**
 * A network can reverse a payment, so a credited top-up is asked about once more, a day later. If that gets no answer
 * it is tried daily for a week. `updated_at` is the time of the credit, since success is final.
 */
export function nextRecheckAt(
  row: TopUpRow,
  now: Instant,
  { answered }: { answered: boolean },
): Instant | null {
  const dueAt = plus(row.updated_at, DAY_MS);
  if (now < dueAt) return dueAt;
  return answered || now >= plus(dueAt, WEEK_MS) ? null : plus(now, DAY_MS);
}

/** When to ask again if the query that starts now is never finished, because its process has died. */
export function retryAt(row: TopUpRow, now: Instant): Instant {
  const [usual, latest] = [nextPollAt(row, now), plus(now, MINUTE_MS)];
  return usual !== null && usual < latest ? usual : latest;
}
