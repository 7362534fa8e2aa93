import {
  CURRENT_PERIOD_NAMES,
  describeReset,
  formatMoney,
  PERIODS,
  type Period,
  type PeriodSpending,
  type Spending,
} from '@school-wallet/contract';

export const PERIOD_UNITS: Record<Period, string> = { daily: 'day', weekly: 'week', monthly: 'month' };

/** Keeps a line from breaking between "GHS" and its figure. */
export const withWholeAmounts = (words: string) => words.replace(/GHS /g, 'GHS\u00a0');

const capitalise = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

export const periodTitle = (period: Period) => capitalise(CURRENT_PERIOD_NAMES[period]);

/** "daily", "daily and weekly", "daily, weekly and monthly". */
export const listed = (words: readonly string[]) =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

export const limitedPeriods = (spending: Spending) =>
  PERIODS.filter((period) => spending[period].limit_minor !== null);

export const describeLeft = (period: Period, remainingMinor: number) =>
  `${formatMoney(remainingMinor)} left ${CURRENT_PERIOD_NAMES[period]}`;

export const describeExtra = ({ period, amount_minor }: { period: Period; amount_minor: number }) =>
  `${formatMoney(amount_minor)} extra ${CURRENT_PERIOD_NAMES[period] ?? 'for now'}`;

export const SET_BY_SCHOOL = 'Set by the school';

export const describeOutside = (outsideMinor: number) => `+ ${formatMoney(outsideMinor)} outside the limits`;

/** Why "Can spend now" is no higher. */
export function describeHold(spending: Spending): string {
  const { held_by: holder, can_spend_now_minor: canSpend } = spending;
  if (holder === 'frozen') return 'Nothing can be spent while the wallet is frozen.';
  if (holder === 'balance') {
    if (canSpend === 0) return 'The wallet is empty.';
    return limitedPeriods(spending).length > 0
      ? 'The whole balance. The limits would allow more.'
      : 'The whole balance. No limit is set.';
  }
  // A newer server may name a rule that this version does not know.
  if (!PERIODS.includes(holder)) return 'The most that can be spent at the moment.';
  const { limit_minor, resets_at } = spending[holder];
  if (limit_minor === 0 && canSpend === 0) return `The ${holder} limit is set to zero.`;
  const reset = describeReset(holder, resets_at);
  return canSpend === 0
    ? `The ${holder} limit is used up. It resets ${reset}.`
    : `Left of the ${holder} limit. It resets ${reset}.`;
}

/** What a period's figures would not add up without, and whose limit it is. */
export function explainFigures(figures: PeriodSpending): string[] {
  const { limit_minor, extra_minor, purchases_minor, refunds_minor } = figures;
  const notes: string[] = [];
  if (extra_minor > 0)
    notes.push(`${formatMoney(limit_minor ?? 0)} limit + ${formatMoney(extra_minor)} extra`);
  if (refunds_minor > 0)
    notes.push(`${formatMoney(purchases_minor)} bought − ${formatMoney(refunds_minor)} refunded`);
  if (figures.outside_minor > 0) notes.push(describeOutside(figures.outside_minor));
  if (figures.set_by === 'school') notes.push(SET_BY_SCHOOL);
  return notes;
}
