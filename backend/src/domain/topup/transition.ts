import { MINUTE_MS, plus, type Instant, type TopUpFailure } from '@school-wallet/contract';
import { ApiError } from '../../platform/errors';
import type { CallbackReading, PaymentStatus, RequestOutcome } from '../../platform/momo/provider';
import { ageMs, FOLLOW_UP_MS, nextPollAt, statusAt } from './schedule';
import type { TopUpRow } from './tables';

const NOT_FOUND_GRACE_MS = 15 * MINUTE_MS;
const MAX_REQUESTS = 3;
/** A prompt sent later than this would reach a payer who has stopped waiting for it. */
const RESEND_WITHIN_MS = 2 * MINUTE_MS;

export type TopUpEvent =
  | { type: 'request_answered'; answer: RequestOutcome }
  | { type: 'status_answered'; answer: PaymentStatus }
  | { type: 'callback'; claim: CallbackReading['claim'] }
  | { type: 'poll_started' }
  | { type: 'query_postponed' }
  | { type: 'staff_asked'; by: string }
  | { type: 'looked_into'; by: string; reason: string };

export interface Step {
  changes: Partial<TopUpRow>;
  /** A line for the timeline that staff read. */
  note?: string;
  /** The payment request is to be sent again, under the same reference. */
  resend?: true;
}

function describe(answer: PaymentStatus): string {
  switch (answer.state) {
    case 'success':
      return answer.mismatch
        ? `The network reports another payment: ${answer.mismatch}`
        : 'The network says paid';
    case 'failed':
      return `The network says failed: ${answer.detail}`;
    case 'unknown':
      return `No usable answer from the network: ${answer.detail}`;
    case 'not_found':
      return 'The network has no such request';
    case 'pending':
      return 'The network says pending';
  }
}

function failing(failure: TopUpFailure): Step['changes'] {
  // A request that the network cannot find may still turn up, so it goes on being polled.
  return {
    status: 'failed',
    failure,
    attention: null,
    ...(failure !== 'not_received' && { next_poll_at: null }),
  };
}

function decide(row: TopUpRow, answer: PaymentStatus, now: Instant): Step['changes'] {
  const undecided = row.failure === null || row.failure === 'not_received';
  if (row.status === 'success') return answer.state === 'failed' ? { attention: 'conflict' } : {};
  if (answer.state === 'success') {
    if (answer.mismatch) return { attention: 'mismatch', next_poll_at: null };
    const network_transaction_id = answer.networkTransactionId ?? null;
    return {
      status: 'success',
      failure: null,
      network_transaction_id,
      attention: undecided ? null : 'conflict',
    };
  }
  if (answer.state === 'failed') return failing(answer.reason);
  if (row.attention === 'mismatch') return {};
  if (answer.state === 'not_found') {
    const overdue = row.status !== 'failed' && ageMs(row, now) >= NOT_FOUND_GRACE_MS;
    return overdue ? failing('not_received') : { status: statusAt(row, now) };
  }
  return {
    status: statusAt(row, now),
    ...(undecided && ageMs(row, now) >= FOLLOW_UP_MS && { attention: 'unknown' }),
  };
}

/** True for a request that was lost on its way, or whose process died before sending it. */
const deservesResend = (row: TopUpRow, now: Instant) =>
  row.status === 'awaiting_approval' &&
  !row.request_accepted &&
  row.requests_sent < MAX_REQUESTS &&
  ageMs(row, now) < RESEND_WITHIN_MS;

function afterStatus(row: TopUpRow, answer: PaymentStatus, now: Instant): Step {
  const changes = decide(row, answer, now);
  if (ageMs(row, now) >= FOLLOW_UP_MS || (changes.status ?? row.status) === 'success')
    changes.next_poll_at = null;
  return answer.state === 'not_found' && deservesResend(row, now)
    ? { changes: { ...changes, requests_sent: row.requests_sent + 1 }, note: describe(answer), resend: true }
    : { changes, note: describe(answer) };
}

function afterRequest(row: TopUpRow, answer: RequestOutcome, now: Instant): Step {
  if (answer.state === 'accepted')
    return { changes: { request_accepted: true }, note: 'Accepted by the network' };
  const requests_refused = row.requests_refused + (answer.state === 'failed' ? 1 : 0);
  // If the request was sent more than once, it has failed only when every copy was refused.
  const { changes, note } =
    answer.state === 'failed' && requests_refused === row.requests_sent
      ? afterStatus(row, answer, now)
      : { changes: {}, note: `Not known to be accepted: ${answer.detail}` };
  return { changes: { ...changes, requests_refused }, note };
}

function afterCallback(row: TopUpRow, claim: CallbackReading['claim'], now: Instant): Step {
  const note = claim ? `A callback reported ${claim}` : 'A callback arrived';
  if (row.status === 'success' && claim === 'failure') return { changes: { attention: 'conflict' }, note };
  // Polling had stopped. It starts again, in case the query that this callback prompts gets no answer.
  if (row.status === 'failed' && claim === 'success')
    return { changes: { attention: 'unknown', next_poll_at: now }, note };
  return { changes: {}, note };
}

/** Decides what an event does to a top-up. It is pure: `advanceTopUp` carries the step out. */
export function nextStep(row: TopUpRow, event: TopUpEvent, now: Instant): Step | ApiError {
  switch (event.type) {
    case 'request_answered':
      return afterRequest(row, event.answer, now);
    case 'status_answered':
      return afterStatus(row, event.answer, now);
    case 'callback':
      return afterCallback(row, event.claim, now);
    case 'poll_started':
      // The next poll is set before the query is made, so a process that dies meanwhile costs one interval.
      return { changes: { next_poll_at: nextPollAt(row, now) ?? plus(now, MINUTE_MS) } };
    case 'query_postponed':
      return { changes: { next_poll_at: now } };
    case 'staff_asked':
      return { changes: {}, note: `Asked again by ${event.by}` };
    case 'looked_into':
      return row.attention === null
        ? new ApiError('not_possible', 'This top-up is not among the unresolved ones.')
        : { changes: { attention: null }, note: `Looked into by ${event.by}: ${event.reason}` };
  }
}
