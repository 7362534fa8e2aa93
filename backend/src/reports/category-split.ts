import {
  addDays,
  periodsAt,
  startOfDay,
  type CategorySplit,
  type Day,
  type Period,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import { RETURNED_MINOR } from '../domain/ledger/purchases';
import type { Context } from '../platform/context';

export async function categorySplit(
  { db, clock }: Context,
  walletId: string,
  { period, day }: { period: Period; day?: Day },
): Promise<CategorySplit> {
  const now = clock.now();
  const { firstDay, lastDay, startsAt, resetsAt } = periodsAt(day ? startOfDay(day) : now)[period];
  const purchases = db
    .selectFrom('transactions')
    .where('wallet_id', '=', walletId)
    .where('type', '=', 'purchase');
  const kept = purchases
    .select(['merchant_id', 'outside_limits', sql<number>`amount_minor - ${RETURNED_MINOR}`.as('net')])
    .where('created_at', '>=', startsAt)
    .where('created_at', '<', resetsAt);
  const categories = await db
    .selectFrom(kept.as('kept'))
    .innerJoin('merchants', 'merchants.id', 'merchant_id')
    .select([
      'category',
      sql<number>`count(*)`.as('purchases'),
      sql<number>`sum(net)`.as('amount_minor'),
      sql<number>`coalesce(sum(net) filter (where outside_limits is not null), 0)`.as('outside_minor'),
    ])
    .where('net', '>', 0)
    .groupBy('category')
    .orderBy('amount_minor', 'desc')
    .orderBy('category')
    .execute();
  const earlier = await purchases.select('id').where('created_at', '<', startsAt).limit(1).executeTakeFirst();
  return {
    first_day: firstDay,
    last_day: lastDay,
    earlier_day: earlier ? addDays(firstDay, -1) : null,
    later_day: resetsAt <= now ? addDays(lastDay, 1) : null,
    total_minor: categories.reduce((sum, { amount_minor }) => sum + amount_minor, 0),
    categories,
  };
}
