import { sql } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context';
import { TRANSACTION_COLUMNS } from './history';

/** A column for a query on `transactions`: how much of that purchase has been refunded or reversed. */
export const RETURNED_MINOR = sql<number>`(
  select coalesce(sum(amount_minor), 0) from transactions given_back where given_back.original_id = transactions.id)`;

export function findPurchase({ db }: Context, reference: string) {
  return db
    .selectFrom('transactions')
    .innerJoin('wallets', 'wallets.id', 'wallet_id')
    .innerJoin('users', 'users.id', 'owner_id')
    .select(TRANSACTION_COLUMNS.map((column) => `transactions.${column}` as const))
    .select(['owner_id', 'users.full_name', 'closed_at', RETURNED_MINOR.as('returned_minor')])
    .where('reference', '=', reference)
    .where('type', '=', 'purchase')
    .$narrowType<{ merchant_id: string }>()
    .executeTakeFirst();
}

export type Purchase = NonNullable<Awaited<ReturnType<typeof findPurchase>>>;

export async function markReversed({ db }: TransactionContext, transactionId: string): Promise<void> {
  await db.updateTable('transactions').set({ status: 'reversed' }).where('id', '=', transactionId).execute();
}
