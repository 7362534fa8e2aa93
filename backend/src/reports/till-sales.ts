import { PAGE_SIZE, periodsAt } from '@school-wallet/contract';
import { sql } from 'kysely';
import { beforeCursor, timeCursor } from '../domain/ledger/history';
import { RETURNED_MINOR } from '../domain/ledger/purchases';
import type { TillCaller } from '../platform/callers';
import type { Context } from '../platform/context';
import { toPage } from '../platform/paging';

export async function todaysSales(
  { db, clock }: Context,
  { id, merchant }: TillCaller,
  cursor: string | undefined,
) {
  const today = db
    .selectFrom('transactions')
    .where('merchant_id', '=', merchant.id)
    .where('transactions.created_at', '>=', periodsAt(clock.now()).daily.startsAt);
  const rows = await today
    .select([
      'id',
      'seq',
      'reference',
      'amount_minor',
      'channel',
      'created_at',
      RETURNED_MINOR.as('refunded_minor'),
    ])
    .select(sql<boolean>`status = 'reversed'`.as('reversed'))
    .select(
      sql<string>`(select full_name from users join wallets on owner_id = users.id where wallets.id = wallet_id)`.as(
        'student_name',
      ),
    )
    .where('type', '=', 'purchase')
    .where(beforeCursor(cursor))
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  const totalOf = (type: 'purchase' | 'refund') =>
    sql<number>`coalesce(sum(amount_minor) filter (where type = ${type} and status = 'success'), 0)`;
  const totals = await today
    .select([totalOf('purchase').as('sales_minor'), totalOf('refund').as('refunds_minor')])
    .select(
      sql<number>`coalesce(sum(case when type = 'purchase' then amount_minor
        when type in ('refund', 'reversal') then -amount_minor end), 0)`.as('net_minor'),
    )
    .executeTakeFirstOrThrow();
  return { ...toPage(rows, PAGE_SIZE, timeCursor), ...totals, till_id: id, merchant_name: merchant.name };
}
