import type { PeriodSpending, SpendDay, SpendEvent, Spending } from '../schemas/limits';
import type { Wallet } from '../schemas/wallets';
import { addDays, dayOf, periodsAt, startOfDay } from './calendar';
import { computeSpending, shortfallsFor, spentOf, type Shortfall } from './spending';
import type { Day, Instant } from './time';
import { forEachPeriod, PERIODS, type Period } from './vocabulary';

export const PREVIEW_DAYS = 30;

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
    extraMinor: spending[period].extra_minor,
    purchasesMinor: spending[period].purchases_minor,
    refundsMinor: spending[period].refunds_minor,
  }));
  return computeSpending(
    { balanceMinor: wallet.balance_minor, frozen: wallet.status === 'frozen', periods },
    now,
  );
}

/** Today's figures as they would be with one more extra. */
export function spendingWithExtra(
  extra: Shortfall,
  spending: Spending,
  wallet: Wallet,
  now: Instant,
): Spending {
  const figures = spending[extra.period];
  const raised = { ...figures, extra_minor: figures.extra_minor + extra.amount_minor };
  const limits = forEachPeriod((period) => spending[period].limit_minor);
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
  private readonly totals = new Map<string, { purchasesMinor: number; refundsMinor: number }>();

  at(period: Period, instant: Instant) {
    const key = `${period} ${periodsAt(instant)[period].firstDay}`;
    const total = this.totals.get(key) ?? { purchasesMinor: 0, refundsMinor: 0 };
    this.totals.set(key, total);
    return total;
  }

  add(event: SpendEvent) {
    const field = event.type === 'purchase' ? 'purchasesMinor' : 'refundsMinor';
    for (const period of PERIODS) this.at(period, event.created_at)[field] += event.amount_minor;
  }
}

const oldestFirst = (events: readonly SpendEvent[]) => [...events].reverse();

/** Replays recent purchases (newest first, as the API lists them) under other limits, with no extras. */
export function countRefusedUnder(limits: DraftLimits, events: readonly SpendEvent[], now: Instant) {
  const countFrom = startOfDay(previewFirstDay(now));
  const totals = new PeriodTotals();
  const refusedIds = new Set<string>();
  let purchases = 0;
  for (const event of oldestFirst(events)) {
    if (event.original_id !== null && refusedIds.has(event.original_id)) continue;
    if (event.type === 'purchase' && event.created_at >= countFrom) {
      purchases += 1;
      const periods = forEachPeriod((period) => ({
        allowed: true,
        limitMinor: limits[period],
        extraMinor: 0,
        ...totals.at(period, event.created_at),
      }));
      const spending = computeSpending({ balanceMinor: Infinity, frozen: false, periods }, event.created_at);
      if (shortfallsFor(spending, event.amount_minor).length > 0) {
        refusedIds.add(event.id);
        continue;
      }
    }
    totals.add(event);
  }
  return { refused: refusedIds.size, purchases };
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
  events.forEach((event) => totals.add(event));
  const days = Array.from({ length: PREVIEW_DAYS }, (_, index) =>
    startOfDay(addDays(previewFirstDay(now), index)),
  );
  const spentIn = (period: Period, instant: Instant) => {
    const { purchasesMinor, refundsMinor } = totals.at(period, instant);
    return spentOf(purchasesMinor, refundsMinor);
  };
  const usual = (period: Period) => {
    const starts = new Set(days.map((day) => periodsAt(day)[period].startsAt));
    starts.delete(periodsAt(now)[period].startsAt);
    return median([...starts].map((start) => spentIn(period, start)));
  };
  const sum = (field: 'purchasesMinor' | 'refundsMinor') =>
    days.reduce((total, day) => total + totals.at('daily', day)[field], 0);
  return {
    daily: usual('daily'),
    weekly: usual('weekly'),
    monthly: spentOf(sum('purchasesMinor'), sum('refundsMinor')) || null,
  };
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
  let [purchases, refunds] = [0, 0];
  for (let day = firstDay; day <= lastDay; day = addDays(day, 1)) {
    const row = days.find((candidate) => candidate.day === day);
    purchases += row?.purchases_minor ?? 0;
    refunds += row?.refunds_minor ?? 0;
    points.push({ day, spentMinor: day <= today ? spentOf(purchases, refunds) : null });
  }
  return points;
}
