import {
  plus,
  secondsUntil,
  TOPUP_APPROVAL_MS,
  TOPUP_FAILURES,
  type Instant,
  type TopUp,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';
import { FOLLOW_UP_MS, statusAt } from './schedule';
import type { TopUpRow } from './tables';

export const TOPUP_COLUMNS = [
  'topups.id',
  'topups.payer_id',
  'topups.target_wallet_id',
  'topups.network',
  'topups.msisdn',
  'topups.amount_minor',
  'topups.status',
  'topups.provider_ref',
  'topups.reference',
  'topups.failure',
  'topups.network_request_id',
  'topups.network_transaction_id',
  'topups.transaction_id',
  'topups.requests_sent',
  'topups.requests_refused',
  'topups.request_accepted',
  'topups.called_paid',
  'topups.paid_minor',
  'topups.left_to_staff',
  'topups.dismissed',
  'topups.next_poll_at',
  'topups.attention',
  'topups.created_at',
  'topups.updated_at',
] as const;

export function toTopUp(row: TopUpRow, now: Instant): TopUp {
  const status = statusAt(row, now);
  return {
    id: row.id,
    payer_id: row.payer_id,
    target_wallet_id: row.target_wallet_id,
    network: row.network,
    msisdn: row.msisdn,
    amount_minor: row.amount_minor,
    status,
    provider_ref: row.provider_ref,
    reference: row.reference,
    paid_minor: row.paid_minor,
    left_to_staff: row.left_to_staff,
    failure_message: row.failure && TOPUP_FAILURES[row.failure],
    transaction_id: row.transaction_id,
    expires_in_s:
      status === 'awaiting_approval' ? secondsUntil(plus(row.created_at, TOPUP_APPROVAL_MS), now) : 0,
    created_at: row.created_at,
    updated_at: row.updated_at,
  };
}

export const topUpsOf = ({ db }: Context, payerId: string) =>
  db.selectFrom('topups').select(TOPUP_COLUMNS).where('payer_id', '=', payerId);

export async function getTopUp(context: Context, payerId: string, id: string): Promise<TopUp> {
  return toTopUp(
    found(await topUpsOf(context, payerId).where('id', '=', id).executeTakeFirst()),
    context.clock.now(),
  );
}

/** One that is in its first day of polling or on the staff's list, so the wallet could yet be credited. */
export function topUpThatMayArrive({ db, clock }: Context, walletId: string) {
  return db
    .selectFrom('topups')
    .select('reference')
    .where('target_wallet_id', '=', walletId)
    .where('status', '<>', 'success')
    .where(
      sql<boolean>`(next_poll_at is not null and created_at > ${plus(clock.now(), -FOLLOW_UP_MS)} or attention is not null)`,
    )
    .executeTakeFirst();
}
