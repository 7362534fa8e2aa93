import { periodsAt, replayStart, type Day, type SpendDay, type SpendEvent } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/sql';

export interface SpendChange {
  wallet_id: string;
  day: Day;
  purchases_minor?: number;
  refunds_minor?: number;
}

/** A statement for `Ledger.post`, which keeps the per-day totals in step with the money. */
export function addingToSpend(changes: readonly SpendChange[]) {
  return sql`
    insert into daily_spend (wallet_id, day, purchases_minor, refunds_minor)
    select wallet_id, day, coalesce(sum(purchases_minor), 0), coalesce(sum(refunds_minor), 0)
    from json_populate_recordset(null::daily_spend, ${asJson(changes)}) group by wallet_id, day
    on conflict (wallet_id, day) do update set
      purchases_minor = daily_spend.purchases_minor + excluded.purchases_minor,
      refunds_minor = daily_spend.refunds_minor + excluded.refunds_minor`;
}

export function listSpendDays({ db, clock }: Context, walletId: string): Promise<SpendDay[]> {
  const { weekly, monthly } = periodsAt(clock.now());
  return db
    .selectFrom('daily_spend')
    .select(['day', 'purchases_minor', 'refunds_minor'])
    .where('wallet_id', '=', walletId)
    .where('day', '>=', weekly.firstDay < monthly.firstDay ? weekly.firstDay : monthly.firstDay)
    .orderBy('day', 'desc')
    .execute();
}

export function listSpendEvents({ db, clock }: Context, walletId: string): Promise<SpendEvent[]> {
  return db
    .selectFrom('transactions')
    .select(['id', 'type', 'amount_minor', 'original_id', 'created_at'])
    .where('wallet_id', '=', walletId)
    .where('created_at', '>=', replayStart(clock.now()))
    .where('type', 'in', ['purchase', 'refund'])
    .where('status', '=', 'success')
    .$narrowType<{ type: SpendEvent['type'] }>()
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .execute();
}
