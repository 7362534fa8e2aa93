import { limitApi, tillApi } from '@school-wallet/contract';
import { expect, test, vi } from 'vitest';
import { createCheckoutQueue } from '../../src/flows/purchase/queue';
import { presenterOf } from '../../src/platform/http/answer';
import { hashToken } from '../../src/platform/random';
import { useBackend } from '../support/backend';
import { PIN } from '../support/school';

const backend = useBackend();

async function startAt(instant, limits) {
  backend.setTime(instant);
  const school = await backend.school({ wards: 1 });
  await school.equip(school.ward, 50_000, limits);
  return {
    school,
    buy: async (amount) => (await school.buy(school.ward, amount)).code ?? 'passes',
    spending: () => school.spendingOf(school.ward),
  };
}

test('with GHS 8 of a daily 10 spent, 5 is refused in words, and exactly 2 passes', async () => {
  const { school, buy } = await startAt('2027-03-02T10:00:00Z', { daily_minor: 1000 });
  await buy(800);
  expect((await school.buy(school.ward, 500)).body.error).toMatchObject({
    code: 'limit_exceeded',
    message: 'Over the daily limit: GHS 2.00 left today. It resets at midnight.',
    details: { periods: ['daily'] },
  });
  expect(await school.historyOf(school.ward)).toHaveLength(2);
  expect([await buy(201), await buy(200), await buy(1)]).toEqual([
    'limit_exceeded',
    'passes',
    'limit_exceeded',
  ]);
});

test("a sale whose figures were read just before midnight is judged by the new day's", async () => {
  const { school, buy } = await startAt('2027-03-03T23:59:59.999Z', { daily_minor: 1000 });
  await buy(1000);
  const midnight = '2027-03-04T00:00:00.000Z';
  const clock = { now: vi.fn(() => midnight).mockReturnValueOnce(backend.now()) };
  const outcome = await createCheckoutQueue({ ...backend.context, clock })({
    claim: { caller: school.canteen.till_id, key: 'at-midnight', present: presenterOf(tillApi.purchase) },
    amountMinor: 600,
    channel: 'wristband',
    tillKeyHash: hashToken(school.canteen.terminal_key),
    serial: school.ward.serial,
    pin: PIN,
  });
  expect(outcome).toMatchObject({ amount_minor: 600, created_at: midnight });
});

test('Sunday belongs to the week that began on Monday', async () => {
  const { buy } = await startAt('2027-03-06T12:00:00Z', { weekly_minor: 5000 });
  await buy(5000);
  backend.setTime('2027-03-07T23:59:59.999Z');
  expect(await buy(100)).toBe('limit_exceeded');
  backend.setTime('2027-03-08T00:00:00Z');
  expect(await buy(100)).toBe('passes');
});

test('the 31st belongs to its month, and the week carries on into the next', async () => {
  const { buy, spending } = await startAt('2027-03-31T08:00:00Z', { monthly_minor: 10_000 });
  await buy(9500);
  backend.setTime('2027-03-31T23:59:59Z');
  expect(await buy(600)).toBe('limit_exceeded');
  backend.setTime('2027-04-01T00:00:00Z');
  expect(await spending()).toMatchObject({
    monthly: { remaining_minor: 10_000, resets_at: '2027-05-01T00:00:00.000Z' },
    weekly: { spent_minor: 9500 },
  });
});

test('00:30 UTC on 1 February counts in February', async () => {
  const { school, buy, spending } = await startAt('2027-02-01T00:30:00Z', {});
  await buy(300);
  backend.setTime('2027-02-20T12:00:00Z');
  expect((await spending()).monthly.spent_minor).toBe(300);
  expect((await school.ward.ok(limitApi.spendDays, { params: school.ward })).items).toEqual([
    { day: '2027-02-01', purchases_minor: 300, refunds_minor: 0, outside_minor: 0 },
  ]);
});

test('a refund on the same day gives the room back', async () => {
  const { school, spending } = await startAt('2027-03-01T10:00:00Z', { daily_minor: 1000 });
  await school.refund((await school.buy(school.ward, 800)).body.reference, 800);
  expect((await spending()).daily).toMatchObject({
    spent_minor: 0,
    refunds_minor: 800,
    remaining_minor: 1000,
  });
});

test("yesterday's purchase refunded today leaves today's limit as it was", async () => {
  const { school, buy, spending } = await startAt('2027-03-01T10:00:00Z', { daily_minor: 1000 });
  const { reference } = (await school.buy(school.ward, 800)).body;
  backend.setTime('2027-03-02T10:00:00Z');
  await school.refund(reference, 800);
  expect((await spending()).daily).toMatchObject({ spent_minor: 0, remaining_minor: 1000 });
  expect([await buy(1001), await buy(800)]).toEqual(['limit_exceeded', 'passes']);
  expect((await spending()).daily.remaining_minor).toBe(200);
});

test("refunding last week's book returns the money and lifts no limit", async () => {
  const { school, buy, spending } = await startAt('2027-03-03T10:00:00Z');
  const { reference } = (await school.buy(school.ward, 6000)).body;
  backend.setTime('2027-03-10T10:00:00Z');
  await school.setLimits(school.ward, { daily_minor: 1000 });
  await school.refund(reference, 6000);
  expect([await buy(1000), await buy(1000)]).toEqual(['passes', 'limit_exceeded']);
  const spent = { spent_minor: 1000 };
  expect(await spending()).toMatchObject({ daily: spent, weekly: spent, monthly: spent });
  expect((await school.reconcile()).problems).toEqual([]);
});

test.each(['weekly', 'monthly'])(
  'a %s limit counts what a backend whose clock is ahead booked to tomorrow',
  async (period) => {
    const { buy } = await startAt('2027-03-10T00:00:01Z', { [`${period}_minor`]: 1000 });
    await buy(800);
    backend.setTime('2027-03-09T23:59:59Z');
    expect([await buy(201), await buy(200)]).toEqual(['limit_exceeded', 'passes']);
  },
);

test('zero stops all spending, empty is no limit, and a blank form makes none', async () => {
  const { school, buy } = await startAt('2027-03-01T10:00:00Z', { daily_minor: 0 });
  expect(await buy(1)).toBe('limit_exceeded');
  await school.setLimits(school.ward, { daily_minor: null });
  expect(await buy(1)).toBe('passes');
  const none = { daily_minor: null, weekly_minor: null, monthly_minor: null };
  expect(await school.setLimits(school.ward, none)).toMatchObject({ ...none, version: 2 });
  expect(await school.setLimits(school.ward, {})).toMatchObject({
    ...none,
    spending: { held_by: 'balance' },
  });
});

test('spending from before a limit counts, and a limit below it leaves 0', async () => {
  const { school, buy } = await startAt('2027-03-01T10:00:00Z');
  await buy(800);
  const { spending } = await school.setLimits(school.ward, { daily_minor: 500 });
  expect(spending).toMatchObject({
    can_spend_now_minor: 0,
    held_by: 'daily',
    daily: { spent_minor: 800, remaining_minor: 0 },
  });
});
