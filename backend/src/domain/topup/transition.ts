import { formatMoney, MINUTE_MS, type Instant } from '@school-wallet/contract';
import { ApiError } from '../../platform/errors';
import type { CallbackReading, PaymentStatus, RequestOutcome } from '../../platform/momo/provider';
import { afterAnswer, crediting, type Checked, type Step } from './network-word';
import { ageMs, AT_ONCE, nextRecheckAt, retryAt, statusAt } from './schedule';
import type { TopUpRow } from './tables';

const MAX_REQUESTS = 3;
/** A prompt sent later than this would reach a payer who has stopped waiting for it. */
const RESEND_WITHIN_MS = 2 * MINUTE_MS;

interface StaffCredit {
  type: 'staff_credit';
  by: string;
  reason: string;
  amountMinor: number;
  isSupport: boolean;
  /** What the network said when it was asked just now. */
  answer: Checked<PaymentStatus>;
}

export type TopUpEvent =
  | { type: 'request_answered'; answer: Checked<RequestOutcome> }
  | { type: 'status_answered'; answer: Checked<PaymentStatus> }
  | { type: 'callback'; claim: CallbackReading['claim'] }
  | { type: 'query_started' }
  | { type: 'dismissed' }
  | { type: 'staff_asked'; by: string }
  | { type: 'looked_into'; by: string; reason: string }
  | StaffCredit;

/** True for a request that was lost on its way, or whose process died before sending it. */
const deservesResend = (row: TopUpRow, now: Instant) =>
  row.status === 'awaiting_approval' &&
  !row.request_accepted &&
  !row.called_paid &&
  row.requests_sent < MAX_REQUESTS &&
  ageMs(row, now) < RESEND_WITHIN_MS;

function afterStatus(row: TopUpRow, answer: Checked<PaymentStatus>, now: Instant): Step {
  // A query that works shows that whatever stopped the earlier ones is mended. It shows nothing about a refused request.
  const mended = row.attention === 'set_up' && answer.state !== 'unknown' && row.status !== 'failed';
  const step = afterAnswer(mended ? { ...row, attention: null } : row, answer, now);
  return answer.state === 'not_found' && deservesResend(row, now)
    ? { ...step, changes: { ...step.changes, requests_sent: row.requests_sent + 1 }, resend: true }
    : step;
}

function afterRequest(row: TopUpRow, answer: Checked<RequestOutcome>, now: Instant): Step {
  if (answer.state === 'accepted') {
    const network_request_id = answer.networkRequestId ?? row.network_request_id;
    return { changes: { request_accepted: true, network_request_id }, note: 'Accepted by the network' };
  }
  if (answer.state !== 'failed') return afterAnswer(row, answer, now);
  const counted = { ...row, requests_refused: row.requests_refused + 1 };
  // If the request was sent more than once, it has failed only when every copy was refused.
  return afterAnswer(
    counted,
    counted.requests_refused === row.requests_sent ? answer : { ...answer, state: 'unknown' },
    now,
  );
}

function afterCallback(row: TopUpRow, claim: CallbackReading['claim']): Step {
  const note = claim ? `A callback reported ${claim}` : 'A callback arrived';
  if (row.status === 'success' && claim !== 'failure') return { changes: {}, note };
  if (claim !== 'success') return { changes: { next_poll_at: AT_ONCE }, note };
  // If the payer has been given another ending, staff see the top-up until the network says which is true.
  const hadEnding = row.status === 'failed' || row.left_to_staff;
  const attention = hadEnding && [null, 'set_up'].includes(row.attention) ? 'unknown' : row.attention;
  return { changes: { next_poll_at: AT_ONCE, called_paid: true, attention }, note };
}

const notPossible = (message: string) => new ApiError('not_possible', message);

function afterStaffCredit(
  row: TopUpRow,
  { answer, amountMinor, isSupport, by, reason }: StaffCredit,
  now: Instant,
): Step | ApiError {
  if (row.status === 'success') return notPossible('This top-up has already been credited.');
  if (answer.state === 'unknown')
    return notPossible('The network gave no answer, so nothing was credited. Try again later.');
  if (answer.state !== 'success') return notPossible('The network does not say that this top-up was paid.');
  if (answer.creditedAs) return notPossible(`This payment has already credited top-up ${answer.creditedAs}.`);
  if (answer.uncreditable)
    return notPossible(`The network reports ${answer.uncreditable}, which cannot be credited.`);
  const paidMinor = answer.amountMinor ?? row.amount_minor;
  if (amountMinor !== paidMinor) {
    const message = `The network says that ${formatMoney(paidMinor)} was paid. Only that can be credited.`;
    return new ApiError('not_possible', message, { field: 'amount_minor' });
  }
  if (amountMinor > row.amount_minor && !isSupport)
    return new ApiError('forbidden', 'Only support can credit more than the payer asked for.');
  const { changes, news } = crediting(row, answer);
  const next_poll_at = nextRecheckAt({ ...row, updated_at: now }, now, { answered: true });
  return {
    changes: { ...changes, updated_at: now, next_poll_at },
    news,
    note: `${formatMoney(amountMinor)} accepted by ${by}: ${reason}`,
  };
}

function afterLookingInto(row: TopUpRow, note: string): Step | ApiError {
  if (row.attention === null) return notPossible('This top-up is not among the unresolved ones.');
  if (row.attention === 'mismatch' && row.paid_minor !== null) {
    return notPossible(
      `The network collected ${formatMoney(row.paid_minor)}, so credit that. If it is to be handed back, record a payout afterwards.`,
    );
  }
  return { changes: { attention: null }, note, news: row.left_to_staff ? 'looked_into' : undefined };
}

/** Decides what an event does to a top-up. It is pure: `advanceTopUp` carries the step out. */
export function nextStep(row: TopUpRow, event: TopUpEvent, now: Instant): Step | ApiError {
  switch (event.type) {
    case 'request_answered':
      return afterRequest(row, event.answer, now);
    case 'status_answered':
      return afterStatus(row, event.answer, now);
    case 'callback':
      return afterCallback(row, event.claim);
    case 'query_started':
      return { changes: { next_poll_at: retryAt(row, now) } };
    case 'dismissed':
      return statusAt(row, now) === 'awaiting_approval'
        ? notPossible('This top-up is still waiting for your approval.')
        : { changes: { dismissed: true } };
    case 'staff_asked':
      return { changes: { next_poll_at: AT_ONCE }, note: `Asked again by ${event.by}` };
    case 'staff_credit':
      return afterStaffCredit(row, event, now);
    case 'looked_into':
      return afterLookingInto(row, `Looked into by ${event.by}: ${event.reason}`);
  }
}
