import type { PeriodSpending, Spending } from '../schemas/limits';
import { periodsAt } from './calendar';
import type { Instant } from './time';
import { forEachPeriod, PERIODS, type Period } from './vocabulary';

export interface PeriodFacts {
  /** Whether the school lets guardians limit this period. */
  allowed: boolean;
  limitMinor: number | null;
  extraMinor: number;
  purchasesMinor: number;
  refundsMinor: number;
}

/** All that decides how much a student can spend. */
export interface SpendingFacts {
  balanceMinor: number;
  frozen: boolean;
  periods: Record<Period, PeriodFacts>;
}

export interface Shortfall {
  period: Period;
  amount_minor: number;
}

export function spentOf(purchasesMinor: number, refundsMinor: number): number {
  return Math.max(0, purchasesMinor - refundsMinor);
}

export function computeSpending(facts: SpendingFacts, now: Instant): Spending {
  const bounds = periodsAt(now);
  const periods = forEachPeriod((period): PeriodSpending => {
    const { allowed, limitMinor, extraMinor, purchasesMinor, refundsMinor } = facts.periods[period];
    const limit = allowed ? limitMinor : null;
    const spent = spentOf(purchasesMinor, refundsMinor);
    return {
      allowed,
      limit_minor: limit,
      extra_minor: limit === null ? 0 : extraMinor,
      purchases_minor: purchasesMinor,
      refunds_minor: refundsMinor,
      spent_minor: spent,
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

/** The limits that refuse this amount, each with the extra that would let it through. */
export function shortfallsFor(spending: Spending, amountMinor: number): Shortfall[] {
  return PERIODS.flatMap((period) => {
    const { limit_minor, extra_minor, spent_minor } = spending[period];
    const shortfall = limit_minor === null ? 0 : spent_minor + amountMinor - limit_minor - extra_minor;
    return shortfall > 0 ? [{ period, amount_minor: shortfall }] : [];
  });
}

export function isOverHalfDailyLimit(spending: Spending, amountMinor: number): boolean {
  const limit = spending.daily.limit_minor;
  return limit !== null && amountMinor * 2 > limit;
}

/** False once midnight has passed: the figures then describe a day that is over. */
export function isSpendingCurrent(spending: Spending, now: Instant): boolean {
  return now < spending.daily.resets_at;
}
