import { ERRORS } from '../errors';
import type { Spending } from '../schemas/limits';
import { formatMoney } from './amounts';
import { describeReset } from './calendar';
import {
  CATEGORY_NAMES,
  CURRENT_PERIOD_NAMES,
  PERIODS,
  type Category,
  type OutsideReason,
  type Period,
  type RefusalReason,
} from './vocabulary';

export interface PurchaseAttempt {
  amountMinor: number;
  balanceMinor: number;
  spending: Spending;
  blockedCategories: readonly Category[];
  exemptCategories: readonly Category[];
  /** A guardian has approved this merchant and amount, and that approval is unused. */
  hasApproval: boolean;
  /** `approved` means approved by the student's own school. */
  merchant: { approved: boolean; category: Category };
}

export interface Refusal {
  reason: RefusalReason;
  /** Fit for the till, the student and the guardians alike, so it never gives the balance. */
  message: string;
  periods: Period[];
}

export function plainRefusal(reason: RefusalReason): Refusal {
  return { reason, message: ERRORS[reason].message, periods: [] };
}

function describeLimit(spending: Spending, period: Period): string {
  const { remaining_minor, resets_at } = spending[period];
  const left = `${formatMoney(remaining_minor ?? 0)} left ${CURRENT_PERIOD_NAMES[period]}`;
  return `Over the ${period} limit: ${left}. It resets ${describeReset(period, resets_at)}.`;
}

/** Why no limit applies to a purchase, or null when they do. */
export function outsideLimits({
  hasApproval,
  exemptCategories,
  merchant,
}: PurchaseAttempt): OutsideReason | null {
  if (hasApproval) return 'approved';
  return exemptCategories.includes(merchant.category) ? 'exempt' : null;
}

/** Why a purchase is refused, or undefined when it passes. A band and its PIN are checked before this. */
export function judgePurchase(attempt: PurchaseAttempt): Refusal | undefined {
  const { amountMinor, spending, merchant } = attempt;
  if (spending.held_by === 'frozen') return plainRefusal('wallet_frozen');
  if (!merchant.approved) return plainRefusal('merchant_not_approved');
  if (attempt.blockedCategories.includes(merchant.category)) {
    const message = `A guardian has blocked the category ${CATEGORY_NAMES[merchant.category]}.`;
    return { reason: 'category_blocked', message, periods: [] };
  }
  const periods = PERIODS.filter((period) => amountMinor > (spending[period].remaining_minor ?? Infinity));
  if (periods.length > 0 && !outsideLimits(attempt)) {
    const message = periods.map((period) => describeLimit(spending, period)).join(' ');
    return { reason: 'limit_exceeded', message, periods };
  }
  return amountMinor > attempt.balanceMinor ? plainRefusal('insufficient_balance') : undefined;
}
