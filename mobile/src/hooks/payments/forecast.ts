import {
  canBeExempt,
  formatMoney,
  judgePurchase,
  outsideLimits,
  type Limits,
  type Merchant,
  type OutsideReason,
} from '@school-wallet/contract';
import { useIsToday, type Student } from '@/hooks/limits/ward';

const OUTSIDE: Record<OutsideReason, string> = {
  approved: 'A guardian allowed this, so no limit applies.',
  exempt: "This doesn't count toward your limits.",
};

/** What the till's own verdict says of the purchase being typed. The figures may be old, so it only ever warns. */
export function useForecast(student: Student, limits?: Limits, merchant?: Merchant, amountMinor = 0) {
  const { spending, wallet, refusals_today } = student;
  const balance = `Your balance is ${formatMoney(wallet.balance_minor)}.`;
  const canSpend = `You can spend ${formatMoney(spending.can_spend_now_minor)} now.`;
  if (!useIsToday(spending)) return { hint: balance };
  if (!merchant) return { hint: canSpend };
  if (!limits && canBeExempt(merchant.category)) return { hint: balance };

  const matter = refusals_today.find(
    ({ merchant_id, amount_minor, can_allow, state }) =>
      merchant_id === merchant.id && amount_minor === amountMinor && (can_allow || state === 'allowed'),
  );
  const attempt = {
    amountMinor,
    balanceMinor: wallet.balance_minor,
    spending,
    blockedCategories: limits?.blocked_categories ?? [],
    exemptCategories: limits?.exempt_categories ?? [],
    hasApproval: matter?.state === 'allowed',
    merchant: { approved: true, category: merchant.category },
  };
  const outside = outsideLimits(attempt);
  const refusal = amountMinor > 0 ? judgePurchase(attempt) : undefined;
  const advice =
    refusal?.reason === 'limit_exceeded' ? ' If you try, you can then ask a guardian to allow it.' : '';
  return {
    // The server judged it for the way it was tried, and a stopped band is no obstacle here.
    matter: matter && { ...matter, still_refused_by: refusal?.reason ?? null },
    hint: outside ? `${OUTSIDE[outside]} ${balance}` : canSpend,
    obstacle: refusal?.reason,
    warning: refusal && refusal.message + advice,
  };
}
