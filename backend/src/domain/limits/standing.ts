import {
  computeSpending,
  forEachPeriod,
  PERIODS,
  periodsAt,
  type Category,
  type Instant,
  type Period,
  type PeriodFacts,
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
  periods: Record<Period, PeriodFacts>;
}

export function spendingOf({ wallet, periods }: Standing, now: Instant): Spending {
  return computeSpending(
    { balanceMinor: wallet.balance_minor, frozen: wallet.status === 'frozen', periods },
    now,
  );
}

type StandingRow = Omit<Wallet, 'id'> & {
  wallet_id: string;
  full_name: string;
  school_id: string;
  version: number | null;
  blocked: Category[];
} & Record<`allow_${Period}`, boolean> &
  Record<`${Period}_${'minor' | 'purchases' | 'refunds' | 'extra'}`, number | null>;

const sums = (column: (period: Period) => string) => sql.raw(PERIODS.map(column).join(', '));
const SPEND_SUMS = sums(
  (period) => `sum(purchases_minor) filter (where day >= bounds.${period}) as ${period}_purchases,
    sum(refunds_minor) filter (where day >= bounds.${period}) as ${period}_refunds`,
);
const EXTRA_SUMS = sums(
  (period) => `sum(amount_minor) filter (where period = '${period}') as ${period}_extra`,
);
const SUM_NAMES = sums((period) => `${period}_purchases, ${period}_refunds, ${period}_extra`);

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
    periods: forEachPeriod((period) => ({
      allowed: row[`allow_${period}`],
      limitMinor: row[`${period}_minor`],
      extraMinor: row[`${period}_extra`] ?? 0,
      purchasesMinor: row[`${period}_purchases`] ?? 0,
      refundsMinor: row[`${period}_refunds`] ?? 0,
    })),
  };
}

/** Reads these students' standings. It adds up per-day totals, so a long history costs no more than a short one. */
export function standingsOf(ids: readonly string[] | Expression<string[]>, now: Instant) {
  const { daily, weekly, monthly } = periodsAt(now);
  const query = sql<StandingRow>`
    select wallets.id as wallet_id, owner_id, balance_minor, currency, wallets.status, full_name, users.school_id,
      allow_daily, allow_weekly, allow_monthly, daily_minor, weekly_minor, monthly_minor, version, ${SUM_NAMES},
      array(select category from blocked_categories where student_id = users.id order by category) as blocked
    from users
    join wallets on owner_id = users.id
    join school_policies on school_policies.school_id = users.school_id
    left join spending_limits on student_id = users.id
    cross join (values (${daily.firstDay}::date, ${weekly.firstDay}::date, ${monthly.firstDay}::date))
      as bounds(daily, weekly, monthly)
    cross join lateral (
      select ${SPEND_SUMS} from daily_spend
      where wallet_id = wallets.id and day between least(bounds.weekly, bounds.monthly) and bounds.daily) spend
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
