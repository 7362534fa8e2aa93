import { DAY_MS, plus, type Instant, type Transaction } from '@school-wallet/contract';
import type { Account } from '@school-wallet/contract/staff';
import type { Context } from '../../platform/context';
import { TRANSACTION_COLUMNS } from './history';

const CANCEL_WITHIN_DAYS = 7;

export function findPayout({ db }: Context, walletId: string, reference: string) {
  return db
    .selectFrom('transactions')
    .select(TRANSACTION_COLUMNS)
    .where('reference', '=', reference)
    .where('wallet_id', '=', walletId)
    .where('type', '=', 'transfer_out')
    .where('is_payout', '=', true)
    .executeTakeFirst();
}

export function obstacleToCancelling(
  payout: Pick<Transaction, 'status' | 'created_at'>,
  account: Account,
  now: Instant,
): string | undefined {
  if (payout.status === 'reversed') return 'This payout is already cancelled.';
  if (account.closed_at !== null) return 'This account is closed.';
  return now < plus(payout.created_at, CANCEL_WITHIN_DAYS * DAY_MS)
    ? undefined
    : `A payout can be cancelled for only ${CANCEL_WITHIN_DAYS} days.`;
}
