// What wallets held in the past: today's balance, less what has moved since. The balance noted on a transaction
// would be quicker to read, but is out of step with the sums when two backends' clocks disagree about midnight.
import { startOfDay, TRANSACTION_SIGNS, TRANSACTION_TYPES } from '@school-wallet/contract';
import { WALLET_MOVEMENTS, type Statement, type WalletMovement } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import { within, type Scope } from '../domain/school/scope';
import type { Context } from '../platform/context';
import { anyOf } from '../platform/database/sql';
import { endOf, type Coverage } from './coverage';

const CREDITS = TRANSACTION_TYPES.filter((type) => TRANSACTION_SIGNS[type] > 0);
const CHANGE = sql<number>`case when type = any(${CREDITS}) then amount_minor else -amount_minor end`;

/** A guardian's own wallet belongs to the school that issued their account. */
const walletsWithin = ({ db }: Context, scope: Scope) =>
  db.selectFrom('wallets').innerJoin('users', 'users.id', 'owner_id').where(within(scope, 'school_id'));

/** The sum that a transaction belongs to. A transfer between two wallets of the scope belongs to none. */
const movementWithin = (scope: Scope) => sql<WalletMovement | null>`case
  when type = 'purchase' then 'sales_minor'
  when type = 'topup' then 'topups_minor'
  when type = 'refund' then 'refunds_minor'
  when type = 'reversal' and is_payout then 'cancelled_payouts_minor'
  when type = 'reversal' then 'reversals_minor'
  when is_payout then 'payouts_minor'
  when (
    select ${within(scope, 'other_owner.school_id')} from transactions other
    join wallets other_wallet on other_wallet.id = other.wallet_id join users other_owner on other_owner.id = other_wallet.owner_id
    where other.reference = transactions.reference and other.wallet_id <> transactions.wallet_id) then null
  when type = 'transfer_in' then 'transfers_in_minor'
  when type = 'transfer_out' then 'transfers_out_minor'
end`;

/** Its two queries must see the database at one moment. */
export async function walletTotals(context: Context, coverage: Coverage): Promise<Statement['wallets']> {
  const wallets = walletsWithin(context, coverage.scope);
  const { held } = await wallets
    .select(sql<number>`coalesce(sum(balance_minor), 0)`.as('held'))
    .executeTakeFirstOrThrow();
  const sums = await wallets
    .innerJoin('transactions', 'wallet_id', 'wallets.id')
    .select([
      movementWithin(coverage.scope).as('movement'),
      sql<boolean>`transactions.created_at >= ${endOf(coverage)}`.as('is_later'),
      sql<number>`sum(${CHANGE})`.as('change'),
    ])
    .where('transactions.created_at', '>=', startOfDay(coverage.from))
    .groupBy(['movement', 'is_later'])
    .execute();

  const none = Object.fromEntries(WALLET_MOVEMENTS.map((name) => [name, 0])) as Record<
    WalletMovement,
    number
  >;
  const totals = { ...none, opening_minor: held, closing_minor: held };
  for (const { movement, is_later, change } of sums) {
    totals.opening_minor -= change;
    if (is_later) totals.closing_minor -= change;
    else if (movement) totals[movement] = Math.abs(change);
  }
  return totals;
}

const walletsInOrder = (context: Context, scope: Scope) =>
  walletsWithin(context, scope)
    .innerJoin('schools', 'schools.id', 'school_id')
    .orderBy(sql`schools.name, schools.id, role desc, class, full_name, account_id`);

export const walletIds = (context: Context, { scope }: Coverage) =>
  walletsInOrder(context, scope).select('wallets.id as key');

/** At the end of the last day. An account that was not open then is left out, unless it held money. */
export async function closingBalances(context: Context, coverage: Coverage, ids: string[]) {
  const end = endOf(coverage);
  const rows = await walletsInOrder(context, coverage.scope)
    .select(['schools.name as school_name', 'full_name', 'role', 'account_id', 'admission_number', 'class'])
    .select([
      sql<boolean>`users.created_at < ${end} and (closed_at is null or closed_at >= ${end})`.as('was_open'),
      sql<number>`balance_minor - (
        select coalesce(sum(${CHANGE}), 0) from transactions
        where wallet_id = wallets.id and transactions.created_at >= ${end})`.as('closing_minor'),
    ])
    .where('wallets.id', '=', anyOf(ids))
    .execute();
  return rows.filter((row) => row.was_open || row.closing_minor !== 0);
}
