import {
  computeSpending,
  DEFAULT_LOW_BALANCE_MINOR,
  PERIODS,
  periodsAt,
  type Category,
  type Instant,
  type Period,
  type PeriodFacts,
  type PurchaseAttempt,
  type Spending,
  type Wallet,
} from '@school-wallet/contract';
import { sql, type Expression } from 'kysely';
import type { UserCaller } from '../../platform/callers';
import type { Context, TransactionContext } from '../../platform/context';
import { combineReads, defineListRead } from '../../platform/database/reads';
import type { Placeholder } from '../../platform/database/statements';
import { found } from '../../platform/errors';
import { visibleStudent } from '../account/access';
import { lockWallets } from '../ledger/wallet-locks';

/** Where a student stands against their limits at one moment. */
export interface Standing {
  id: string;
  fullName: string;
  schoolId: string;
  wallet: Wallet;
  version: number;
  blockedCategories: Category[];
  exemptCategories: Category[];
  periods: Record<Period, PeriodFacts>;
  lowBalance: { thresholdMinor: number | null; warned: boolean };
}

export function spendingOf({ wallet, periods }: Standing, now: Instant): Spending {
  return computeSpending(
    { balanceMinor: wallet.balance_minor, frozen: wallet.status === 'frozen', periods },
    now,
  );
}

/** A purchase with all that the verdict on it depends on. */
export function attemptBy(
  standing: Standing,
  { amountMinor, merchant, hasApproval }: Pick<PurchaseAttempt, 'amountMinor' | 'merchant' | 'hasApproval'>,
  now: Instant,
): PurchaseAttempt {
  const { wallet, blockedCategories, exemptCategories } = standing;
  const spending = spendingOf(standing, now);
  return {
    amountMinor,
    merchant,
    hasApproval,
    spending,
    blockedCategories,
    exemptCategories,
    balanceMinor: wallet.balance_minor,
  };
}

type PeriodRow = [
  allowed: 0 | 1,
  own: Sum,
  byDefault: Sum,
  extra: Sum,
  purchases: Sum,
  refunds: Sum,
  outside: Sum,
];
type Sum = number | null;

type StandingRow = [
  studentId: string,
  fullName: string,
  schoolId: string,
  walletId: string,
  balanceMinor: number,
  currency: Wallet['currency'],
  status: Wallet['status'],
  version: number | null,
  blocked: Category[],
  exempt: Category[] | null,
  thresholdMinor: number | null,
  warned: boolean | null,
  daily: PeriodRow,
  weekly: PeriodRow,
  monthly: PeriodRow,
];

const perPeriod = (column: (period: Period) => string) => sql.raw(PERIODS.map(column).join(', '));
// The sums include the period's days still to come. Around midnight, another backend whose clock is slightly ahead
// may already have recorded purchases under tomorrow's date.
const SPEND_SUMS = perPeriod((period) =>
  ['purchases', 'refunds', 'outside']
    .map(
      (figure) =>
        `sum(${figure}_minor) filter (where day between ${period}_first and ${period}_last) as ${period}_${figure}`,
    )
    .join(', '),
);
const EXTRA_SUMS = perPeriod(
  (period) =>
    `sum(amount_minor) filter (where period = '${period}' and lapses_at = ${period}_end) as ${period}_extra`,
);
const BOUND_NAMES = perPeriod((period) => `${period}_first, ${period}_last, ${period}_end`);
const PERIOD_ROWS = perPeriod(
  (period) => `array[allow_${period}::integer, ${period}_minor, default_${period}_minor,
    ${period}_extra, ${period}_purchases, ${period}_refunds, ${period}_outside]::bigint[]`,
);

const toFacts = ([allowed, own, byDefault, extra, purchases, refunds, outside]: PeriodRow): PeriodFacts => ({
  allowed: allowed === 1,
  limitMinor: own,
  defaultMinor: byDefault,
  extraMinor: extra ?? 0,
  purchasesMinor: purchases ?? 0,
  refundsMinor: refunds ?? 0,
  outsideMinor: outside ?? 0,
});

function toStanding([
  id,
  fullName,
  schoolId,
  walletId,
  balance_minor,
  currency,
  status,
  version,
  blocked,
  exempt,
  thresholdMinor,
  warned,
  daily,
  weekly,
  monthly,
]: StandingRow): Standing {
  return {
    id,
    fullName,
    schoolId,
    wallet: { id: walletId, owner_id: id, balance_minor, currency, status },
    version: version ?? 0,
    blockedCategories: blocked,
    exemptCategories: exempt ?? [],
    lowBalance: { thresholdMinor, warned: warned ?? false },
    periods: { daily: toFacts(daily), weekly: toFacts(weekly), monthly: toFacts(monthly) },
  };
}

/** Reads these students' standings. It adds up per-day totals, so a long history costs no more than a short one. */
export function standingsOf(ids: Expression<string[]>, now: Placeholder<Instant>) {
  const bounds = PERIODS.map((period) => {
    const of = now.map(periodsAt).get(period);
    return sql`${of.get('firstDay')}::date, ${of.get('lastDay')}::date, ${of.get('resetsAt')}::timestamptz`;
  });
  // The values are in the order of `StandingRow`.
  const query = sql<StandingRow>`
    select json_build_array(
      owner_id, full_name, users.school_id, wallets.id, balance_minor, currency, wallets.status, version,
      array(select category from blocked_categories where student_id = users.id order by category), exempt_categories,
      case when low.student_id is null then ${sql.lit(DEFAULT_LOW_BALANCE_MINOR)} else threshold_minor end,
      warned_at_credit = credits, ${PERIOD_ROWS})
    from users
    join wallets on owner_id = users.id
    join school_policies on school_policies.school_id = users.school_id
    left join spending_limits on spending_limits.student_id = users.id
    left join low_balance_alerts low on low.student_id = users.id
    cross join (values (${sql.join(bounds)})) as bounds(${BOUND_NAMES})
    cross join lateral (
      select ${SPEND_SUMS} from daily_spend where wallet_id = wallets.id and day >= least(weekly_first, monthly_first)) spend
    cross join lateral (
      select ${EXTRA_SUMS} from extras where student_id = users.id and lapses_at > ${now} and withdrawn_at is null) extra
    where users.id = any(${ids}) and role = 'student'`;
  return defineListRead(query, (rows) => new Map(rows.map((row) => [row[0], toStanding(row)])));
}

export const readStandings = combineReads((input: Placeholder<{ ids: string[]; now: Instant }>) => [
  standingsOf(input.get('ids'), input.get('now')),
]);

export interface StandingNow {
  standing: Standing;
  now: Instant;
}

export async function standingAt(context: Context, studentId: string, now: Instant): Promise<StandingNow> {
  const [standings] = await readStandings(context.db, { ids: [studentId], now });
  return { standing: found(standings.get(studentId)), now };
}

export async function readStanding(context: Context, user: Pick<UserCaller, 'id'>, studentId: string) {
  return standingAt(context, (await visibleStudent(context, user, studentId)).id, context.clock.now());
}

/** Locks the student's wallet, as a purchase does, so that no purchase sees half of a change to their limits. */
export async function lockStanding(
  context: TransactionContext,
  user: Pick<UserCaller, 'id'>,
  studentId: string,
) {
  const student = await visibleStudent(context, user, studentId);
  const { now } = await lockWallets(context, [student.id]);
  return standingAt(context, student.id, now);
}
