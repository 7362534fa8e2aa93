export const NETWORKS = ['mtn', 'telecel', 'airteltigo'] as const;
export type Network = (typeof NETWORKS)[number];
export const NETWORK_NAMES: Record<Network, string> = {
  mtn: 'MTN',
  telecel: 'Telecel',
  airteltigo: 'AirtelTigo',
};

export const PERIODS = ['daily', 'weekly', 'monthly'] as const;
export type Period = (typeof PERIODS)[number];
export const PERIOD_NAMES: Record<Period, string> = { daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly' };
export const CURRENT_PERIOD_NAMES: Record<Period, string> = {
  daily: 'today',
  weekly: 'this week',
  monthly: 'this month',
};

export function forEachPeriod<T>(valueOf: (period: Period) => T): Record<Period, T> {
  return { daily: valueOf('daily'), weekly: valueOf('weekly'), monthly: valueOf('monthly') };
}

export const CATEGORIES = ['meals', 'supplies', 'fees', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];
export const CATEGORY_NAMES: Record<Category, string> = {
  meals: 'Meals',
  supplies: 'Supplies',
  fees: 'Fees',
  other: 'Other',
};

/** The categories that guardians may put outside the limits. */
export const EXEMPTABLE_CATEGORIES = ['fees', 'supplies'] as const satisfies Category[];
export const canBeExempt = (category: Category) => EXEMPTABLE_CATEGORIES.some((each) => each === category);

export const CATEGORY_SETTINGS = ['counts', 'exempt', 'blocked'] as const;
export type CategorySetting = (typeof CATEGORY_SETTINGS)[number];

/** Why a purchase used none of the limits: a guardian approved it, or its category is exempt. */
export const OUTSIDE_REASONS = ['approved', 'exempt'] as const;
export type OutsideReason = (typeof OUTSIDE_REASONS)[number];

export const TRANSACTION_TYPES = [
  'topup',
  'transfer_in',
  'transfer_out',
  'purchase',
  'refund',
  'reversal',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];
export const TRANSACTION_TYPE_NAMES: Record<TransactionType, string> = {
  topup: 'Top-up',
  transfer_in: 'Money received',
  transfer_out: 'Money sent',
  purchase: 'Purchase',
  refund: 'Refund',
  reversal: 'Reversal',
};

/** Amounts are always positive; the type says which way the wallet's balance moves. */
export const TRANSACTION_SIGNS: Record<TransactionType, 1 | -1> = {
  topup: 1,
  transfer_in: 1,
  transfer_out: -1,
  purchase: -1,
  refund: 1,
  reversal: 1,
};

/** In the order in which a purchase is checked. */
export const REFUSAL_REASONS = [
  'band_not_active',
  'wrong_pin',
  'wallet_frozen',
  'merchant_not_approved',
  'category_blocked',
  'limit_exceeded',
  'insufficient_balance',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export const TICKET_CATEGORIES = ['payment', 'wristband', 'account', 'other'] as const;
export type TicketCategory = (typeof TICKET_CATEGORIES)[number];
export const TICKET_CATEGORY_NAMES: Record<TicketCategory, string> = {
  payment: 'Payment',
  wristband: 'Wristband',
  account: 'Account',
  other: 'Other',
};

export const ROLE_NAMES = { student: 'Student', guardian: 'Guardian' } as const;
