import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  allowanceOf,
  computeSpending,
  countRefusedUnder,
  cumulativeSpending,
  DAY_MS,
  daysMoneyLasts,
  forEachPeriod,
  HOUR_MS,
  overshadowedLimits,
  plus,
  replayStart,
  shareUsed,
  spendingUnder,
  spendingWithExtra,
  usualSpending,
  withExtrasKept,
} from '../src';

/** A Wednesday. The last 30 days begin on Tuesday 2 March. */
const NOW = '2027-03-31T15:00:00.000Z';
const NONE = { daily: null, weekly: null, monthly: null };
const wallet = { balance_minor: 5000, status: 'active' };

const at = (day, time = '12:00:00') => `2027-${day}T${time}.000Z`;
const buy = (created_at, amount_minor) => ({
  id: created_at,
  type: 'purchase',
  amount_minor,
  category: 'meals',
  outside_limits: null,
  original_id: null,
  created_at,
});
const refund = (created_at, { id, amount_minor }) => ({
  ...buy(created_at, amount_minor),
  type: 'refund',
  original_id: id,
});
const newestFirst = (...events) => events.reverse();
const replay = (limits, ...events) =>
  countRefusedUnder({ ...NONE, ...limits }, ['fees'], newestFirst(...events), NOW);

function spendingWith(facts) {
  const plain = {
    allowed: true,
    limitMinor: null,
    defaultMinor: null,
    outsideMinor: 0,
    extraMinor: 0,
    purchasesMinor: 800,
    refundsMinor: 0,
  };
  const periods = forEachPeriod((period) => ({ ...plain, ...facts[period] }));
  return computeSpending({ balanceMinor: 5000, frozen: false, periods }, NOW);
}

describe("today's figures under other limits", () => {
  test('count what was spent before the limit, and keep the extra', () => {
    const now = spendingWith({ daily: { limitMinor: 2000, extraMinor: 300 } });
    expect(spendingUnder({ ...NONE, daily: 1000, weekly: 1200 }, now, wallet, NOW)).toMatchObject({
      can_spend_now_minor: 400,
      held_by: 'weekly',
      daily: { remaining_minor: 500 },
    });
  });

  test('ignore a period that the school has turned off, and respect a frozen wallet', () => {
    const now = spendingWith({ daily: { allowed: false } });
    expect(spendingUnder({ ...NONE, daily: 0 }, now, wallet, NOW).can_spend_now_minor).toBe(5000);
    expect(spendingUnder(NONE, now, { ...wallet, status: 'frozen' }, NOW).can_spend_now_minor).toBe(0);
  });

  test("fall back on the school's default when the guardians' own limit is cleared", () => {
    const now = spendingWith({ daily: { limitMinor: 2000, defaultMinor: 900 } });
    expect(spendingUnder(NONE, now, wallet, NOW).daily).toMatchObject({
      set_by: 'school',
      remaining_minor: 100,
    });
  });

  test('an extra first fills what was spent beyond a lowered limit, and cannot pass another limit', () => {
    const now = spendingWith({ daily: { limitMinor: 500 }, weekly: { limitMinor: 1500 } });
    const canSpend = (amount_minor) =>
      spendingWithExtra({ period: 'daily', amount_minor }, now, wallet, NOW).can_spend_now_minor;
    expect([300, 500, 2000].map(canSpend)).toEqual([0, 200, 700]);
  });

  test.each([
    [{ limitMinor: null }, null, null],
    [{ limitMinor: 1000, extraMinor: 600 }, 1600, 0.5],
    [{ limitMinor: 500 }, 500, 1],
    [{ limitMinor: 0, purchasesMinor: 0 }, 0, 1],
  ])('%o is an allowance of %s, of which %s is used', (daily, allowance, share) => {
    const figures = spendingWith({ daily }).daily;
    expect([allowanceOf(figures), shareUsed(figures)]).toEqual([allowance, share]);
  });
});

describe('replaying the last 30 days', () => {
  test('a refused purchase uses none of the limit', () => {
    const day = ['09:00:00', '10:00:00', '11:00:00'].map((time) => at('03-30', time));
    expect(replay({ daily: 1000 }, buy(day[0], 800), buy(day[1], 500), buy(day[2], 200))).toEqual({
      refused: 1,
      purchases: 3,
    });
  });

  test('a refund gives room back, unless its purchase would have been refused', () => {
    const play = (first) =>
      replay(
        { daily: 1000 },
        first,
        refund(at('03-30', '10:00:00'), first),
        buy(at('03-30'), 1000),
        buy(at('03-30', '13:00:00'), 1),
      );
    expect(play(buy(at('03-30', '09:00:00'), 800)).refused).toBe(1);
    expect(play(buy(at('03-30', '09:00:00'), 1200)).refused).toBe(2);
  });

  test("a later day's refund gives that day no room", () => {
    const earlier = buy(at('03-29'), 800);
    expect(
      replay({ daily: 1000 }, earlier, refund(at('03-30', '09:00:00'), earlier), buy(at('03-30'), 1001))
        .refused,
    ).toBe(1);
  });

  test('approved and exempt purchases pass, and use none of the limit', () => {
    const approved = { ...buy(at('03-30', '09:00:00'), 3000), outside_limits: 'approved' };
    const fees = { ...buy(at('03-30', '10:00:00'), 3000), category: 'fees' };
    expect(replay({ daily: 1000 }, approved, fees, buy(at('03-30'), 1000))).toEqual({
      refused: 0,
      purchases: 3,
    });
  });

  test('Sunday ends the week', () => {
    const spent = buy(at('03-27'), 5000);
    expect(replay({ weekly: 5000 }, spent, buy(at('03-28', '23:59:59'), 100)).refused).toBe(1);
    expect(replay({ weekly: 5000 }, spent, buy(at('03-29', '00:00:00'), 100)).refused).toBe(0);
  });

  test('a purchase before the 30 days is not judged, but fills its week', () => {
    expect(replay({ weekly: 1000 }, buy(at('03-01'), 1500), buy(at('03-02', '00:00:00'), 1))).toEqual({
      refused: 1,
      purchases: 1,
    });
  });

  test('starts with the week or the month that holds the first day, whichever began first', () => {
    expect(replayStart(at('03-20'))).toBe(at('02-01', '00:00:00'));
    expect(replayStart(at('05-01'))).toBe(at('03-29', '00:00:00'));
  });

  test('agrees with re-adding the accepted purchases each time', () => {
    const limit = fc.option(fc.nat(6000));
    const purchases = fc.array(fc.tuple(fc.nat(29 * 24), fc.integer({ min: 1, max: 1500 })), {
      maxLength: 40,
      size: 'max',
    });
    const agrees = fc.property(fc.record(forEachPeriod(() => limit)), purchases, (limits, drawn) => {
      const events = drawn
        .sort(([a], [b]) => a - b)
        .map(([hours, amount], id) => ({
          ...buy(plus(at('03-02', '00:00:00'), hours * HOUR_MS), amount),
          id,
        }));
      // March 2027 begins on a Monday.
      const dayOf = (event) => Math.floor((Date.parse(event.created_at) - Date.UTC(2027, 2, 1)) / DAY_MS);
      const keys = { daily: dayOf, weekly: (event) => Math.floor(dayOf(event) / 7), monthly: () => 0 };
      const accepted = [];
      for (const event of events) {
        const fits = ([period, keyOf]) =>
          [...accepted, event]
            .filter((other) => keyOf(other) === keyOf(event))
            .reduce((sum, other) => sum + other.amount_minor, 0) <= (limits[period] ?? Infinity);
        if (Object.entries(keys).every(fits)) accepted.push(event);
      }
      expect(replay(limits, ...events).refused).toBe(events.length - accepted.length);
    });
    fc.assert(agrees, { seed: 3, numRuns: 60 });
  });
});

describe('usual spending', () => {
  test('is the median of finished days and weeks with spending, and the total of 30 days', () => {
    const returned = buy(at('03-25'), 900);
    const events = newestFirst(
      buy(at('03-01'), 400),
      buy(at('03-02'), 1000),
      buy(at('03-23'), 1200),
      buy(at('03-24'), 9000),
      returned,
      refund(at('03-25', '13:00:00'), returned),
      buy(at('03-31'), 50),
    );
    expect(usualSpending(events, NOW)).toEqual({ daily: 1200, weekly: 5800, monthly: 11_250 });
  });

  test('is unknown with nothing to go by', () => {
    expect(usualSpending([], NOW)).toEqual(NONE);
  });
});

test.each([
  [2999, [900, 1000, 6000], 2],
  [999, [900, 1000, 6000], 0],
  [2999, [900, 0, 1000], null],
])('%i, after days of %j, lasts %s days', (balance, days, expected) => {
  expect(daysMoneyLasts(balance, days)).toBe(expected);
});

test.each([
  [{ daily: 1000, weekly: 1000 }, []],
  [{ daily: 1001, weekly: 1000 }, [{ period: 'daily', tighter: 'weekly' }]],
  [{ daily: 1000, monthly: 0 }, [{ period: 'daily', tighter: 'monthly' }]],
  [{ daily: 10, weekly: 900, monthly: 800 }, [{ period: 'weekly', tighter: 'monthly' }]],
])('of %o, these can never be reached: %o', (limits, expected) => {
  expect(overshadowedLimits({ ...NONE, ...limits })).toEqual(expected);
});

test('the running total is net of refunds, keeps to its period and stops at today', () => {
  const days = [
    { day: '2027-03-31', purchases_minor: 1000, refunds_minor: 0 },
    { day: '2027-03-29', purchases_minor: 900, refunds_minor: 800 },
    { day: '2027-03-28', purchases_minor: 800, refunds_minor: 0 },
  ];
  const totals = (period) => cumulativeSpending(days, period, NOW).map((point) => point.spentMinor);
  expect(totals('weekly')).toEqual([100, 100, 1100, null, null, null, null]);
  expect(totals('monthly')).toEqual([...Array(27).fill(0), 800, 900, 900, 1900]);
});

test.each([
  ['raising a limit keeps both', { daily: 2000, weekly: 5000 }, ['daily'], [300, 700]],
  ['clearing a limit withdraws its own', { daily: null, weekly: 5000 }, ['daily'], [0, 700]],
  ['a new zero withdraws both', { daily: 0, weekly: 5000 }, ['daily'], [0, 0]],
  ['a zero left alone withdraws neither', { daily: 0, weekly: 6000 }, ['weekly'], [300, 700]],
])('of a daily and a weekly extra, %s', (_, draft, changed, kept) => {
  const spending = spendingWith({
    daily: { limitMinor: 1000, extraMinor: 300 },
    weekly: { limitMinor: 5000, extraMinor: 700 },
  });
  const { daily, weekly } = withExtrasKept(spending, { ...NONE, ...draft }, changed);
  expect([daily.extra_minor, weekly.extra_minor]).toEqual(kept);
});
