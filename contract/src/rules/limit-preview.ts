import type { Extra, PeriodSpending, SpendDay, SpendEvent, Spending } from '../schemas/limits';
import type { Wallet } from '../schemas/wallets';
import { addDays, dayOf, periodsAt, startOfDay } from './calendar';
import { computeSpending } from './spending';
import type { Day, Instant } from './time';
import { judgePurchase, outsideLimits, type PurchaseAttempt } from './verdict';
import { forEachPeriod, PERIODS, type Category, type Period } from './vocabulary';

export const PREVIEW_DAYS = 30;

/** The guardians' own limits. Where one is null, the school's default applies. */
export type DraftLimits = Record<Period, number | null>;

export function previewFirstDay(now: Instant): Day {
  return addDays(dayOf(now), 1 - PREVIEW_DAYS);
}

/** A replay starts earlier than it counts, since its first days belong to a week and a month already begun. */
export function replayStart(now: Instant): Instant {
  const { weekly, monthly } = periodsAt(startOfDay(previewFirstDay(now)));
  return weekly.startsAt < monthly.startsAt ? weekly.startsAt : monthly.startsAt;
}

/** Today's figures as they would be under other limits. */
export function spendingUnder(
  limits: DraftLimits,
  spending: Spending,
  wallet: Wallet,
  now: Instant,
): Spending {
  const periods = forEachPeriod((period) => ({
    allowed: spending[period].allowed,
    limitMinor: limits[period],
    defaultMinor: spending[period].default_minor,
    extraMinor: spending[period].extra_minor,
    purchasesMinor: spending[period].purchases_minor,
    refundsMinor: spending[period].refunds_minor,
    outsideMinor: spending[period].outside_minor,
  }));
  return computeSpending(
    { balanceMinor: wallet.balance_minor, frozen: wallet.status === 'frozen', periods },
    now,
  );
}

/** Saving a zero withdraws every extra, and clearing a limit withdraws its own. */
export function withExtrasKept(spending: Spending, draft: DraftLimits, changed: readonly Period[]): Spending {
  const hasZero = changed.some((period) => draft[period] === 0);
  const isWithdrawn = (period: Period) => hasZero || (changed.includes(period) && draft[period] === null);
  return {
    ...spending,
    ...forEachPeriod((period) =>
      isWithdrawn(period) ? { ...spending[period], extra_minor: 0 } : spending[period],
    ),
  };
}

/** Today's figures as they would be with one more extra. */
export function spendingWithExtra(
  extra: Pick<Extra, 'period' | 'amount_minor'>,
  spending: Spending,
  wallet: Wallet,
  now: Instant,
): Spending {
  const figures = spending[extra.period];
  const raised = { ...figures, extra_minor: figures.extra_minor + extra.amount_minor };
  const limits = forEachPeriod((period) =>
    spending[period].set_by === 'guardian' ? spending[period].limit_minor : null,
  );
  return spendingUnder(limits, { ...spending, [extra.period]: raised }, wallet, now);
}

/** The limit with its extras; null when there is no limit. */
export function allowanceOf({ limit_minor, extra_minor }: PeriodSpending): number | null {
  return limit_minor === null ? null : limit_minor + extra_minor;
}

/** How much of the allowance is spent, from 0 to 1. An allowance of zero is all used. */
export function shareUsed(figures: PeriodSpending): number | null {
  const allowance = allowanceOf(figures);
  if (allowance === null) return null;
  return figures.spent_minor >= allowance ? 1 : figures.spent_minor / allowance;
}

class PeriodTotals {
  private readonly totals = new Map<string, { spentMinor: number }>();
  private readonly purchasedAt = new Map<string, Instant>();

  at(period: Period, instant: Instant) {
    const key = `${period} ${periodsAt(instant)[period].firstDay}`;
    const total = this.totals.get(key) ?? { spentMinor: 0 };
    this.totals.set(key, total);
    return total;
  }

  /** A refund counts in its purchase's periods, and only if that purchase was added. */
  add({ id, type, original_id, amount_minor, created_at }: SpendEvent) {
    if (type === 'purchase') this.purchasedAt.set(id, created_at);
    const countsAt = this.purchasedAt.get(original_id ?? id);
    if (!countsAt) return;
    for (const period of PERIODS)
      this.at(period, countsAt).spentMinor += type === 'purchase' ? amount_minor : -amount_minor;
  }
}

const oldestFirst = (events: readonly SpendEvent[]) => [...events].reverse();

/**
 * Replays recent purchases (newest first, as the API lists them) with these limits in force and no extras. A
 * purchase that a guardian approved stays approved.
 */
export function countRefusedUnder(
  limits: Record<Period, number | null>,
  exemptCategories: readonly Category[],
  events: readonly SpendEvent[],
  now: Instant,
) {
  const countFrom = startOfDay(previewFirstDay(now));
  const totals = new PeriodTotals();
  const attemptOf = ({ amount_minor, category, outside_limits, created_at }: SpendEvent): PurchaseAttempt => {
    const periods = forEachPeriod((period) => ({
      allowed: true,
      limitMinor: limits[period],
      defaultMinor: null,
      extraMinor: 0,
      purchasesMinor: totals.at(period, created_at).spentMinor,
      refundsMinor: 0,
      outsideMinor: 0,
    }));
    return {
      amountMinor: amount_minor,
      balanceMinor: Infinity,
      spending: computeSpending({ balanceMinor: Infinity, frozen: false, periods }, created_at),
      blockedCategories: [],
      exemptCategories,
      hasApproval: outside_limits === 'approved',
      merchant: { approved: true, category },
    };
  };
  const counts = { refused: 0, purchases: 0 };
  for (const event of oldestFirst(events)) {
    if (event.type === 'purchase') {
      const attempt = attemptOf(event);
      const isJudged = event.created_at >= countFrom;
      const isRefused = isJudged && judgePurchase(attempt) !== undefined;
      counts.purchases += Number(isJudged);
      counts.refused += Number(isRefused);
      if (isRefused || outsideLimits(attempt)) continue;
    }
    totals.add(event);
  }
  return counts;
}

function median(values: number[]): number | null {
  const sorted = values.filter((value) => value > 0).sort((a, b) => a - b);
  const [low, high] = [sorted[Math.floor((sorted.length - 1) / 2)], sorted[Math.floor(sorted.length / 2)]];
  return low === undefined || high === undefined ? null : Math.round((low + high) / 2);
}

/**
 * What a student usually spends: the median of the finished days and weeks that had any spending, so weekends
 * and holidays do not pull it down. A month is the last 30 days' total. Null with nothing to go by.
 */
export function usualSpending(events: readonly SpendEvent[], now: Instant): Record<Period, number | null> {
  const totals = new PeriodTotals();
  for (const event of oldestFirst(events)) if (!event.outside_limits) totals.add(event);
  const days = Array.from({ length: PREVIEW_DAYS }, (_, index) =>
    startOfDay(addDays(previewFirstDay(now), index)),
  );
  const usual = (period: Period) => {
    const starts = new Set(days.map((day) => periodsAt(day)[period].startsAt));
    starts.delete(periodsAt(now)[period].startsAt);
    return median([...starts].map((start) => totals.at(period, start).spentMinor));
  };
  return {
    daily: usual('daily'),
    weekly: usual('weekly'),
    monthly: days.reduce((sum, day) => sum + totals.at('daily', day).spentMinor, 0) || null,
  };
}

const FEWEST_DAYS_TO_GO_BY = 3;

/** How many usual days a balance pays for, given what was spent on recent finished days. Null with too few of those. */
export function daysMoneyLasts(balanceMinor: number, spentByDay: number[]): number | null {
  const usual = median(spentByDay);
  const enough = spentByDay.filter((spent) => spent > 0).length >= FEWEST_DAYS_TO_GO_BY;
  return usual !== null && enough ? Math.floor(balanceMinor / usual) : null;
}

/** Completes "The money lasts …". */
export function describeDaysLeft(days: number): string {
  if (days === 0) return 'less than a school day';
  return days > 60 ? 'over 60 school days' : `about ${days} school ${days === 1 ? 'day' : 'days'}`;
}

/** Each limit that is set above a longer period's, and so can never be reached. */
export function overshadowedLimits(limits: DraftLimits): { period: Period; tighter: Period }[] {
  return PERIODS.flatMap((period, index) => {
    const limit = limits[period];
    const tighter = PERIODS.slice(index + 1).find(
      (longer) => limit !== null && limit > (limits[longer] ?? Infinity),
    );
    return tighter ? [{ period, tighter }] : [];
  });
}

/** The running total for every day of the current period; null for days still to come. */
export function cumulativeSpending(days: readonly SpendDay[], period: Period, now: Instant) {
  const { firstDay, lastDay } = periodsAt(now)[period];
  const today = dayOf(now);
  const points: { day: Day; spentMinor: number | null }[] = [];
  let spent = 0;
  for (let day = firstDay; day <= lastDay; day = addDays(day, 1)) {
    const row = days.find((candidate) => candidate.day === day);
    if (row) spent += row.purchases_minor - row.refunds_minor;
    points.push({ day, spentMinor: day <= today ? spent : null });
  }
  return points;
}
