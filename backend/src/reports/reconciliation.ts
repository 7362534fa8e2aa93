import { formatMoney, TRANSACTION_SIGNS, TRANSACTION_TYPES } from '@school-wallet/contract';
import type { Reconciliation } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { createReportLine } from '../platform/database/reporting';

const MAX_PROBLEMS = 500;
const DEBITS = TRANSACTION_TYPES.filter((type) => TRANSACTION_SIGNS[type] < 0);

const DESCRIPTIONS = {
  entries: 'The balance and the ledger entries',
  transactions: 'The balance and the transactions',
  topups: 'The successful top-ups and their credits',
  spend_purchases: 'The spend row and the purchases',
  spend_refunds: 'The spend row and the refunds',
  spend_outside: 'The spend row and the purchases outside the limits',
  returns: 'The price and what was given back',
  movement: 'Zero and the sum of the entries',
};

interface Mismatch {
  kind: keyof typeof DESCRIPTIONS;
  wallet_id: string | null;
  about: string | null;
  first: number;
  second: number;
}

const mismatches = (schoolId: string | null) => sql<Mismatch>`
  with scope as (${walletsOf(schoolId)}),
  moves as (
    select transactions.id, wallet_id, type, status, amount_minor, reference, original_id, outside_limits, created_at
    from transactions join scope on scope.id = wallet_id),
  entries as (
    select scope.id, reference, amount_minor from ledger_entries
    join scope on account_type = 'wallet' and account_id = scope.id::text),
  given_back as (
    select original_id as id, sum(amount_minor) as returned from moves where original_id is not null group by 1),
  spend as (
    select wallet_id, (created_at at time zone 'Africa/Accra')::date as day,
      sum(amount_minor) filter (where outside_limits is null) as purchases,
      sum(returned) filter (where outside_limits is null) as refunds,
      sum(amount_minor - coalesce(returned, 0)) filter (where outside_limits is not null) as outside
    from moves left join given_back using (id) where type = 'purchase' and status = 'success' group by 1, 2),
  spend_rows as (
    select wallet_id, day, purchases_minor, refunds_minor, outside_minor, purchases, refunds, outside
    from (
      select wallet_id, day, purchases_minor, refunds_minor, outside_minor from daily_spend join scope on scope.id = wallet_id) kept
    full join spend using (wallet_id, day)),
  pairs (kind, wallet_id, about, first, second) as (
    select 'entries', id, null, balance_minor, total from scope
      left join (select id, sum(amount_minor) as total from entries group by id) sums using (id)
    union all
    select 'transactions', id, null, balance_minor, total from scope left join (
      select wallet_id as id, sum(case when type = any(${DEBITS}) then -amount_minor else amount_minor end) as total
      from moves group by 1) sums using (id)
    union all
    select 'topups', id, null, paid, credited from scope
      left join (select target_wallet_id as id, sum(coalesce(paid_minor, amount_minor)) as paid from topups where status = 'success' group by 1) a using (id)
      left join (select wallet_id as id, sum(amount_minor) as credited from moves where type = 'topup' group by 1) c using (id)
    union all select 'spend_purchases', wallet_id, day::text, purchases_minor, purchases from spend_rows
    union all select 'spend_refunds', wallet_id, day::text, refunds_minor, refunds from spend_rows
    union all select 'spend_outside', wallet_id, day::text, outside_minor, outside from spend_rows
    union all
    select 'returns', moves.wallet_id, reference, amount_minor, returned from moves join given_back using (id)
      where returned > amount_minor
    union all
    select 'movement', null, reference, 0, total from (
      select reference, sum(amount_minor) as total from ledger_entries group by 1 having sum(amount_minor) <> 0) unbalanced
      where ${schoolId}::uuid is null or reference in (select reference from entries))
  select kind, wallet_id, about, coalesce(first, 0) as first, coalesce(second, 0) as second from pairs
  where coalesce(first, 0) <> coalesce(second, 0) limit ${MAX_PROBLEMS}`;

const walletsOf = (schoolId: string | null) => sql`
  select wallets.id, balance_minor from wallets join users on users.id = owner_id
  where ${schoolId}::uuid is null or school_id = ${schoolId}`;

const inTurn = createReportLine();

/** Checks one school's wallets, or all. It is one statement, so payments made meanwhile cannot look like faults. */
export async function reconcile(
  context: Context,
  schoolId: string | null,
  unwanted?: AbortSignal,
): Promise<Reconciliation> {
  const [counted, { rows }] = await inTurn(
    context,
    unwanted,
    async ({ db }) =>
      [
        await sql<{ count: number }>`select count(*) from (${walletsOf(schoolId)}) scope`.execute(db),
        await mismatches(schoolId).execute(db),
      ] as const,
  );
  const problems = rows.map(({ kind, wallet_id, about, first, second }) => ({
    kind,
    wallet_id,
    message: `${DESCRIPTIONS[kind]}${about ? ` of ${about}` : ''} differ: ${formatMoney(first)} and ${formatMoney(second)}.`,
  }));
  return { balanced: problems.length === 0, wallets_checked: counted.rows[0]?.count ?? 0, problems };
}
