import {
  computeSpending,
  DEFAULT_LOW_BALANCE_MINOR,
  forEachPeriod,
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
import { defineRead, readTogether } from '../../platform/database/reads';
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

type StandingRow = Omit<Wallet, 'id'> & {
  wallet_id: string;
  full_name: string;
  school_id: string;
  version: number | null;
  blocked: Category[];
  exempt_categories: Category[] | null;
  threshold_minor: number | null;
  warned: boolean | null;
} & Record<`allow_${Period}`, boolean> &
  Record<
    `${Period}_${'minor' | 'purchases' | 'refunds' | 'outside' | 'extra'}` | `default_${Period}_minor`,
    number | null
  >;

const perPeriod = (column: (period: Period) => string) => sql.raw(PERIODS.map(column).join(', '));
// The sums include the period's days still to come. Around midnight, another backend whose clock is slightly ahead
// may already have recorded purchases under tomorrow's date.
const SPEND_SUMS = perPeriod((period) =>
  ['purchases', 'refunds', 'outside']
    .map((figure) => `sum(${figure}_minor) filter (where day <@ ${period}_days) as ${period}_${figure}`)
    .join(', '),
);
const EXTRA_SUMS = perPeriod(
  (period) =>
    `sum(amount_minor) filter (where period = '${period}' and lapses_at = ${period}_end) as ${period}_extra`,
);
const BOUND_NAMES = perPeriod((period) => `${period}_days, ${period}_end`);
const PERIOD_COLUMNS = perPeriod(
  (period) => `allow_${period}, ${period}_minor, default_${period}_minor,
    ${period}_purchases, ${period}_refunds, ${period}_outside, ${period}_extra`,
);

function toStanding(row: StandingRow): Standing {
  return {
    id: row.owner_id,
    fullName: row.full_name,
    schoolId: row.school_id,
    wallet: {
      id: row.wallet_id,
      owner_id: row.owner_id,
      balance_minor: row.balance_minor,
      currency: row.currency,
      status: row.status,
    },
    version: row.version ?? 0,
    blockedCategories: row.blocked,
    exemptCategories: row.exempt_categories ?? [],
    lowBalance: { thresholdMinor: row.threshold_minor, warned: row.warned ?? false },
    periods: forEachPeriod((period) => ({
      allowed: row[`allow_${period}`],
      limitMinor: row[`${period}_minor`],
      defaultMinor: row[`default_${period}_minor`],
      extraMinor: row[`${period}_extra`] ?? 0,
      purchasesMinor: row[`${period}_purchases`] ?? 0,
      refundsMinor: row[`${period}_refunds`] ?? 0,
      outsideMinor: row[`${period}_outside`] ?? 0,
    })),
  };
}

/** Reads these students' standings. It adds up per-day totals, so a long history costs no more than a short one. */
export function standingsOf(ids: readonly string[] | Expression<string[]>, now: Instant) {
  const bounds = PERIODS.map((period) => {
    const { firstDay, lastDay, resetsAt } = periodsAt(now)[period];
    return sql`${`[${firstDay},${lastDay}]`}::daterange, ${resetsAt}::timestamptz`;
  });
  const query = sql<StandingRow>`
    select wallets.id as wallet_id, owner_id, balance_minor, currency, wallets.status, full_name, users.school_id,
      version, exempt_categories, ${PERIOD_COLUMNS}, warned_at_credit = credits as warned,
      case when low.student_id is null then ${sql.lit(DEFAULT_LOW_BALANCE_MINOR)} else threshold_minor end as threshold_minor,
      array(select category from blocked_categories where student_id = users.id order by category) as blocked
    from users
    join wallets on owner_id = users.id
    join school_policies on school_policies.school_id = users.school_id
    left join spending_limits on spending_limits.student_id = users.id
    left join low_balance_alerts low on low.student_id = users.id
    cross join (values (${sql.join(bounds)})) as bounds(${BOUND_NAMES})
    cross join lateral (
      select ${SPEND_SUMS} from daily_spend
      where wallet_id = wallets.id and day >= least(lower(weekly_days), lower(monthly_days))) spend
    cross join lateral (
      select ${EXTRA_SUMS} from extras where student_id = users.id and lapses_at > ${now} and withdrawn_at is null) extra
    where users.id = any(${ids}) and role = 'student'`;
  return defineRead(query, (rows) => new Map(rows.map((row) => [row.owner_id, toStanding(row)])));
}

export interface StandingNow {
  standing: Standing;
  now: Instant;
}

export async function standingAt(context: Context, studentId: string, now: Instant): Promise<StandingNow> {
  const [standings] = await readTogether(context.db, standingsOf([studentId], now));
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
