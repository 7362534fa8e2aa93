// What an answer from the network does to a top-up. These are pure, and are the core of `nextStep`.
import { MINUTE_MS, type Instant } from '@school-wallet/contract';
import type { DefiniteFailure, Paid, PaymentStatus } from '../../platform/momo/provider';
import { ageMs, AT_ONCE, FOLLOW_UP_MS, nextPollAt, nextRecheckAt, statusAt } from './schedule';
import type { TopUpRow } from './tables';
import { describeAnswer } from './timeline';

export type News = 'credited' | 'failed' | 'other_payment' | 'no_outcome' | 'looked_into';

export interface Step {
  changes: Partial<TopUpRow>;
  /** A line for the timeline that staff read. */
  note?: string;
  /** What the payer is told. */
  news?: News;
  /** The payment request is to be sent again, under the same reference. */
  resend?: true;
}

/** `creditedAs` is the reference of another top-up that this same network transaction has credited. */
export type Checked<Answer> = Answer & { creditedAs?: string };

const NOT_FOUND_GRACE_MS = 15 * MINUTE_MS;

/** A request that the network could not find may still turn up. Any other failure is its last word. */
const isRefused = ({ failure }: TopUpRow) => failure !== null && failure !== 'not_received';

export function crediting(row: TopUpRow, { networkTransactionId, amountMinor }: Paid): Step {
  return {
    news: 'credited',
    changes: {
      status: 'success',
      failure: null,
      network_transaction_id: networkTransactionId ?? null,
      paid_minor: amountMinor === row.amount_minor ? null : (amountMinor ?? null),
      left_to_staff: false,
      attention: isRefused(row) ? 'conflict' : row.attention === 'set_up' ? 'set_up' : null,
    },
  };
}

/** Lists a top-up, and tells the payer the first time that this is the reason. */
function leavingToStaff(
  row: TopUpRow,
  attention: TopUpRow['attention'],
  news: News,
  more: Step['changes'] = {},
): Step {
  const changes = { ...more, attention, left_to_staff: true };
  return row.left_to_staff && row.attention === attention && (more.paid_minor ?? null) === row.paid_minor
    ? { changes }
    : { changes: { ...changes, dismissed: false }, news };
}

function whenPaid(row: TopUpRow, paid: Checked<Paid>): Step {
  const { creditedAs, uncreditable, amountMinor = row.amount_minor } = paid;
  // Something was paid, so the top-up no longer reads as failed or as waiting for approval.
  const stopped = {
    status: 'expired',
    failure: null,
    network_transaction_id: paid.networkTransactionId ?? null,
  } as const;
  if (creditedAs) {
    const note = `The network says paid, but its transaction has already credited top-up ${creditedAs}`;
    return { ...leavingToStaff(row, 'conflict', 'other_payment', { ...stopped, paid_minor: null }), note };
  }
  if (!uncreditable && amountMinor === row.amount_minor) return crediting(row, paid);
  return leavingToStaff(row, 'mismatch', 'other_payment', {
    ...stopped,
    paid_minor: uncreditable ? null : amountMinor,
  });
}

function whenFailed(row: TopUpRow, { reason }: DefiniteFailure): Step {
  // A callback that came while this answer was on its way is not settled by it.
  const called_paid = row.called_paid && row.next_poll_at === AT_ONCE;
  const stillListed = row.attention === 'unknown' ? null : row.attention;
  return {
    news: row.status !== 'failed' || row.left_to_staff ? 'failed' : undefined,
    changes: {
      status: 'failed',
      failure: reason,
      called_paid,
      paid_minor: null,
      left_to_staff: false,
      attention: stillListed === 'mismatch' ? 'conflict' : (stillListed ?? (called_paid ? 'unknown' : null)),
    },
  };
}

function whenUndecided(row: TopUpRow, state: 'pending' | 'not_found' | 'unknown', now: Instant): Step {
  const changes = {
    status: statusAt(row, now),
    request_accepted: row.request_accepted || state === 'pending',
  };
  if (row.left_to_staff || isRefused(row)) return { changes };
  // Silence does not undo the network's earlier word that it has no such request.
  const isMissing = state === 'not_found' || (state === 'unknown' && row.status === 'failed');
  if (isMissing && !row.request_accepted && !row.called_paid) {
    return row.status !== 'failed' && ageMs(row, now) >= NOT_FOUND_GRACE_MS
      ? { changes: { status: 'failed', failure: 'not_received' }, news: 'failed' }
      : { changes };
  }
  // One that had failed as never received is open again once the network turns out to have it.
  const reopened = { ...changes, status: 'expired', failure: null } as const;
  return ageMs(row, now) < FOLLOW_UP_MS
    ? { changes: row.failure && changes.request_accepted ? reopened : changes }
    : leavingToStaff(row, 'unknown', 'no_outcome', reopened);
}

function decide(row: TopUpRow, answer: Checked<PaymentStatus>, now: Instant): Step {
  // A credit is final. Only the network's explicit failure or reversal brings it to staff.
  if (row.status === 'success')
    return { changes: answer.state === 'failed' ? { attention: 'conflict' } : {} };
  if (answer.state === 'success') return whenPaid(row, answer);
  return answer.state === 'failed' ? whenFailed(row, answer) : whenUndecided(row, answer.state, now);
}

function nextQueryAt(row: TopUpRow, { state }: PaymentStatus, now: Instant): Instant | null {
  if (row.status === 'success') return nextRecheckAt(row, now, { answered: state !== 'unknown' });
  return state === 'success' || (isRefused(row) && !row.called_paid) ? null : nextPollAt(row, now);
}

export function afterAnswer(row: TopUpRow, answer: Checked<PaymentStatus>, now: Instant): Step {
  const { changes, news, note = describeAnswer(answer, row.amount_minor) } = decide(row, answer, now);
  const after = { ...row, ...changes };
  if (after.status !== row.status) after.updated_at = now;
  if ('setUpFault' in answer && answer.setUpFault && row.status !== 'success') after.attention ??= 'set_up';
  // If a callback came while this answer was on its way, the answer may be out of date.
  const askAgain = row.next_poll_at === AT_ONCE && news !== 'credited';
  return {
    changes: { ...after, next_poll_at: askAgain ? AT_ONCE : nextQueryAt(after, answer, now) },
    news,
    note,
  };
}
