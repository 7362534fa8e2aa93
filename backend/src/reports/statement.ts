import { NETWORKS, type TransactionType } from '@school-wallet/contract';
import type { Statement } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import { within } from '../domain/school/scope';
import { topUpsWithin } from '../domain/topup/desk';
import { inTransaction, type Context } from '../platform/context';
import { anyOf } from '../platform/database/sql';
import { inRange, type Coverage } from './coverage';
import { walletTotals } from './holdings';

export async function merchantTotals({ db }: Context, coverage: Coverage): Promise<Statement['merchants']> {
  const sumOf = (type: TransactionType) =>
    sql<number>`coalesce(sum(amount_minor) filter (where type = ${type}), 0)`;
  const rows = await db
    .selectFrom('merchants')
    .innerJoin('schools', 'schools.id', 'school_id')
    .leftJoin('transactions', (join) => join.onRef('merchant_id', '=', 'merchants.id').on(inRange(coverage)))
    .select([
      'merchants.id',
      'merchants.name',
      'schools.name as school_name',
      sql<number>`count(*) filter (where type = 'purchase')`.as('sales'),
      sumOf('purchase').as('sales_minor'),
      sumOf('refund').as('refunds_minor'),
      sumOf('reversal').as('reversals_minor'),
    ])
    .where(within(coverage.scope, 'school_id'))
    .groupBy(['merchants.id', 'schools.name'])
    .orderBy('schools.name')
    .orderBy('merchants.name')
    .execute();
  return rows.map((row) => ({
    ...row,
    net_minor: row.sales_minor - row.refunds_minor - row.reversals_minor,
  }));
}

const credits = (context: Context, coverage: Coverage) =>
  topUpsWithin(context, coverage.scope)
    .innerJoin('transactions', 'transactions.id', 'transaction_id')
    .where(inRange(coverage));

export async function networkTotals(context: Context, coverage: Coverage): Promise<Statement['networks']> {
  const rows = await credits(context, coverage)
    .select([
      'network',
      sql<number>`count(*)`.as('topups'),
      sql<number>`sum(transactions.amount_minor)`.as('amount_minor'),
    ])
    .groupBy('network')
    .execute();
  return NETWORKS.map(
    (network) => rows.find((row) => row.network === network) ?? { network, topups: 0, amount_minor: 0 },
  );
}

const creditsInOrder = (context: Context, coverage: Coverage) =>
  credits(context, coverage).orderBy('network').orderBy('transactions.seq');

export const creditedSeqs = (context: Context, coverage: Coverage) =>
  creditsInOrder(context, coverage).select('topups.seq as key');

export function creditedTopUps(context: Context, coverage: Coverage, seqs: number[]) {
  return creditsInOrder(context, coverage)
    .select([
      'network',
      'topups.reference',
      'provider_ref',
      'network_transaction_id',
      'transactions.amount_minor',
    ])
    .select([
      'topups.created_at as asked_at',
      'transactions.created_at',
      'owner.full_name',
      'schools.name as school_name',
    ])
    .where('topups.seq', '=', anyOf(seqs))
    .execute();
}

export function payouts({ db }: Context, coverage: Coverage): Promise<Statement['payouts']> {
  return db
    .selectFrom('transactions')
    .innerJoin('wallets', 'wallets.id', 'wallet_id')
    .innerJoin('users', 'users.id', 'owner_id')
    .innerJoin('schools', 'schools.id', 'school_id')
    .select([
      'transactions.created_at',
      'reference',
      'full_name',
      'schools.name as school_name',
      sql<string | null>`case when type = 'reversal'
        then 'Cancels ' || (select reference from transactions payout where payout.id = transactions.original_id) || ': ' || note
        else note end`.as('reason'),
      sql<number>`case when type = 'reversal' then -amount_minor else amount_minor end`.as('amount_minor'),
    ])
    .where(within(coverage.scope, 'school_id'))
    .where(inRange(coverage))
    .where('type', 'in', ['transfer_out', 'reversal'])
    .where('is_payout', '=', true)
    .orderBy('seq')
    .execute();
}

/** Every part is read at one moment, so they agree even while tills are selling. */
export function statement(outer: Context, coverage: Coverage): Promise<Statement> {
  return inTransaction(outer, async (context) => {
    await sql`set transaction isolation level repeatable read`.execute(context.db);
    return {
      wallets: await walletTotals(context, coverage),
      merchants: await merchantTotals(context, coverage),
      networks: await networkTotals(context, coverage),
      payouts: await payouts(context, coverage),
    };
  });
}
