import type { PeriodSpending, Spending } from '../schemas/limits';
import { periodsAt } from './calendar';
import type { Instant } from './time';
import { forEachPeriod, PERIODS, type Period } from './vocabulary';

export interface LimitFacts {
  /** Whether the school lets this period be limited. */
  allowed: boolean;
  /** The guardians' own limit. */
  limitMinor: number | null;
  /** The school's, for students whose guardians have set none. */
  defaultMinor: number | null;
}

export interface PeriodFacts extends LimitFacts {
  extraMinor: number;
  /** The period's purchases that count toward the limits, and what has been refunded of those. */
  purchasesMinor: number;
  refundsMinor: number;
  /** The period's purchases outside the limits, less their refunds. */
  outsideMinor: number;
}

/** All that decides how much a student can spend. */
export interface SpendingFacts {
  balanceMinor: number;
  frozen: boolean;
  periods: Record<Period, PeriodFacts>;
}

export const DEFAULT_LOW_BALANCE_MINOR = 2000;

export function limitInForce({ allowed, limitMinor, defaultMinor }: LimitFacts): number | null {
  return allowed ? (limitMinor ?? defaultMinor) : null;
}

export function computeSpending(facts: SpendingFacts, now: Instant): Spending {
  const bounds = periodsAt(now);
  const periods = forEachPeriod((period): PeriodSpending => {
    const { allowed, limitMinor, defaultMinor, extraMinor, purchasesMinor, refundsMinor, outsideMinor } =
      facts.periods[period];
    const limit = limitInForce(facts.periods[period]);
    const spent = purchasesMinor - refundsMinor;
    return {
      allowed,
      limit_minor: limit,
      set_by: limit === null ? null : limitMinor === null ? 'school' : 'guardian',
      default_minor: allowed ? defaultMinor : null,
      extra_minor: limit === null ? 0 : extraMinor,
      purchases_minor: purchasesMinor,
      refunds_minor: refundsMinor,
      spent_minor: spent,
      outside_minor: outsideMinor,
      remaining_minor: limit === null ? null : Math.max(0, limit + extraMinor - spent),
      resets_at: bounds[period].resetsAt,
    };
  });
  if (facts.frozen) return { can_spend_now_minor: 0, held_by: 'frozen', ...periods };

  let canSpend = facts.balanceMinor;
  let heldBy: Spending['held_by'] = 'balance';
  for (const period of PERIODS) {
    const remaining = periods[period].remaining_minor;
    // On a tie the longer period is named, because it is the one that will still hold tomorrow.
    if (remaining !== null && remaining <= canSpend) [canSpend, heldBy] = [remaining, period];
  }
  return { can_spend_now_minor: canSpend, held_by: heldBy, ...periods };
}

export function isOverHalfDailyLimit(spending: Spending, amountMinor: number): boolean {
  const limit = spending.daily.limit_minor;
  return limit !== null && amountMinor * 2 > limit;
}

/** False once midnight has passed: the figures then describe a day that is over. */
export function isSpendingCurrent(spending: Spending, now: Instant): boolean {
  return now < spending.daily.resets_at;
}
