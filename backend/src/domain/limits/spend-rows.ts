import {
  dayOf,
  periodsAt,
  previewFirstDay,
  replayStart,
  type Instant,
  type SpendDay,
  type SpendEvent,
  type Transaction,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { defineRows, type Placeholder } from '../../platform/database/statements';

export type SpendChange = Partial<SpendDay> & { wallet_id: string };

type Purchase = Pick<Transaction, 'wallet_id' | 'outside_limits' | 'created_at'>;

/** What a purchase, or money given back for it, does to the per-day totals. It is always on the purchase's own day. */
export function spendChange(
  purchase: Purchase,
  type: 'purchase' | 'refund' | 'reversal',
  amountMinor: number,
): SpendChange {
  const change: SpendChange = { wallet_id: purchase.wallet_id, day: dayOf(purchase.created_at) };
  const signed = type === 'purchase' ? amountMinor : -amountMinor;
  if (purchase.outside_limits) change.outside_minor = signed;
  else if (type === 'refund') change.refunds_minor = amountMinor;
  else change.purchases_minor = signed;
  return change;
}

const CHANGES = defineRows<keyof SpendChange>({
  wallet_id: 'uuid',
  day: 'date',
  purchases_minor: 'integer',
  refunds_minor: 'integer',
  outside_minor: 'integer',
});

/** A statement for `definePosting`, which keeps the per-day totals in step with the money. */
export function addingToSpend(changes: Placeholder<SpendChange[]>) {
  return sql`
    insert into daily_spend (wallet_id, day, purchases_minor, refunds_minor, outside_minor)
    select wallet_id, day, coalesce(sum(purchases_minor), 0), coalesce(sum(refunds_minor), 0), coalesce(sum(outside_minor), 0)
    from ${CHANGES.of(changes)} group by wallet_id, day
    on conflict (wallet_id, day) do update set
      purchases_minor = daily_spend.purchases_minor + excluded.purchases_minor,
      refunds_minor = daily_spend.refunds_minor + excluded.refunds_minor,
      outside_minor = daily_spend.outside_minor + excluded.outside_minor`;
}

/** A column for a query on `wallets`: what counted toward the limits on each recent, finished day. */
export const spentByDay = (now: Placeholder<Instant>) => sql<number[]>`to_json(array(
  select purchases_minor - refunds_minor from daily_spend
  where wallet_id = wallets.id and day >= ${now.map(previewFirstDay)} and day < ${now.map(dayOf)}))`;

export function listSpendDays({ db, clock }: Context, walletId: string): Promise<SpendDay[]> {
  const { weekly, monthly } = periodsAt(clock.now());
  return db
    .selectFrom('daily_spend')
    .select(['day', 'purchases_minor', 'refunds_minor', 'outside_minor'])
    .where('wallet_id', '=', walletId)
    .where('day', '>=', weekly.firstDay < monthly.firstDay ? weekly.firstDay : monthly.firstDay)
    .orderBy('day', 'desc')
    .execute();
}

export function listSpendEvents({ db, clock }: Context, walletId: string): Promise<SpendEvent[]> {
  return db
    .selectFrom('transactions')
    .innerJoin('merchants', 'merchants.id', 'merchant_id')
    .select([
      'transactions.id',
      'type',
      'amount_minor',
      'category',
      'outside_limits',
      'original_id',
      'created_at',
    ])
    .where('wallet_id', '=', walletId)
    .where('created_at', '>=', replayStart(clock.now()))
    .where('type', 'in', ['purchase', 'refund'])
    .where('status', '=', 'success')
    .$narrowType<{ type: SpendEvent['type'] }>()
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .execute();
}
