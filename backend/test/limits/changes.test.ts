import { accountApi, DAY_MS, limitApi, MINUTE_MS, notificationApi, walletApi } from '@school-wallet/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { eventually, times, useBackend } from '../support/backend';

const backend = useBackend();
let school, ward, guardian, otherGuardian;
beforeEach(async () => {
  backend.setTime('2027-03-02T10:00:00Z');
  school = await backend.school();
  ({ ward, guardian, otherGuardian } = school);
  await school.equip(ward, 5000, { daily_minor: 1000, weekly_minor: 1200 });
});

const noticesOf = async (user, kind) =>
  (await user.ok(notificationApi.list)).items.filter((notice) => notice.kind === kind);
const summaries = async () =>
  (await ward.ok(limitApi.history, { params: ward })).items.map(({ summary }) => summary);
const save = (user, body) => user.call(limitApi.save, { params: ward, body });
const grant = (period, amount_minor) =>
  guardian.call(limitApi.grantExtra, { params: ward, body: { period, amount_minor } });
async function refused(amount) {
  const { body } = await school.buy(ward, amount);
  return { params: { id: ward.id, decline_id: body.error.details.decline_id } };
}

describe('saving', () => {
  test('changes only the fields sent, keeps a history, and tells everyone but the author', async () => {
    expect((await save(guardian, { daily_minor: 700, version: 1 })).body).toMatchObject({
      daily_minor: 700,
      weekly_minor: 1200,
      version: 2,
    });
    await guardian.ok(limitApi.blockCategory, {
      params: { id: ward.id, category: 'supplies' },
      body: { blocked: true },
    });
    expect((await summaries()).slice(0, 2)).toEqual([
      'blocked Supplies',
      'lowered the daily limit from GHS 10.00 to GHS 7.00',
    ]);
    const counts = await Promise.all(
      [guardian, otherGuardian, ward].map(async (user) => (await noticesOf(user, 'limits_changed')).length),
    );
    expect(counts).toEqual([0, 3, 3]);
  });

  test('of two guardians saving the same version, one wins and the other learns who changed what', async () => {
    const answers = await Promise.all([
      save(guardian, { daily_minor: 500, version: 1 }),
      save(otherGuardian, { daily_minor: 500, version: 1 }),
    ]);
    const loser = answers.findIndex(({ status }) => status === 409);
    expect(answers[1 - loser].status).toBe(200);
    expect(answers[loser].body.error).toMatchObject({
      code: 'stale_version',
      message: `${[otherGuardian, guardian][loser].full_name} lowered the daily limit from GHS 10.00 to GHS 5.00.`,
      details: { current: { version: 2 } },
    });
  });

  test("blocking one category leaves the other guardian's block alone", async () => {
    const block = (user, category) =>
      user.ok(limitApi.blockCategory, { params: { id: ward.id, category }, body: { blocked: true } });
    await Promise.all([block(guardian, 'meals'), block(otherGuardian, 'fees')]);
    expect(await ward.ok(limitApi.blockedCategories, { params: ward })).toEqual({
      categories: ['fees', 'meals'],
    });
  });
});

test('a period that the school turns off is kept, but not shown, enforced or settable, until it is on again', async () => {
  await school.setPolicy({ allow_daily: false, allow_monthly: false });
  expect((await guardian.ok(walletApi.policy, { query: { ward: ward.id } })).allow_daily).toBe(false);
  expect((await save(guardian, { daily_minor: 5 })).code).toBe('period_not_allowed');
  expect((await grant('daily', 5)).code).toBe('period_not_allowed');
  expect((await save(guardian, { daily_minor: null })).body).toMatchObject({
    daily_minor: null,
    spending: { daily: { allowed: false } },
  });
  expect((await school.buy(ward, 1100)).status).toBe(200);

  await school.setPolicy({ allow_daily: true });
  expect((await school.spendingOf(ward)).daily).toMatchObject({ limit_minor: 1000, remaining_minor: 0 });
  expect((await noticesOf(otherGuardian, 'policy_changed')).map(({ title }) => title)).toEqual([
    "Ama Sample's daily limit is back on",
    "Ama Sample's daily limit is off",
  ]);
});

describe("a school's default", () => {
  const limitOf = async (student) => (await guardian.ok(limitApi.get, { params: student })).spending.daily;

  test('holds a student whose guardians have set none, and only their guardians are told', async () => {
    const [, other] = school.wards;
    await school.equip(other, 5000);
    await school.setPolicy({ default_daily_minor: 600 });
    expect(await guardian.ok(limitApi.get, { params: other })).toMatchObject({
      daily_minor: null,
      spending: { daily: { limit_minor: 600, set_by: 'school' } },
    });
    expect([(await school.buy(other, 601)).code, (await school.buy(ward, 1000)).code]).toEqual([
      'limit_exceeded',
      undefined,
    ]);
    expect(await noticesOf(guardian, 'policy_changed')).toMatchObject([
      { subject: { ward_id: other.id }, body: expect.stringContaining('set a daily limit of GHS 6.00') },
    ]);
    await save(guardian, { daily_minor: null });
    expect(await limitOf(ward)).toMatchObject({ limit_minor: 600, set_by: 'school' });
  });

  test('is at least GHS 1, and takes its extras with it when it is cleared', async () => {
    await expect(school.setPolicy({ default_daily_minor: 99 })).rejects.toThrow('at least GHS 1.00');
    await save(guardian, { daily_minor: null });
    await school.setPolicy({ default_daily_minor: 600 });
    expect((await grant('daily', 300)).body.spending.daily.remaining_minor).toBe(900);
    await school.setPolicy({ default_daily_minor: null });
    await school.setPolicy({ default_daily_minor: 600 });
    expect((await limitOf(ward)).remaining_minor).toBe(600);
  });
});

describe('an exempt category', () => {
  const choose = (category, setting) =>
    guardian.call(limitApi.setCategory, { params: { id: ward.id, category }, body: { setting } });
  const buyBook = (amount) => school.buy(ward, amount, { till: school.bookshop });

  test('uses none of any limit, as decided when it is paid', async () => {
    expect((await choose('supplies', 'exempt')).body).toMatchObject({
      exempt_categories: ['supplies'],
      version: 2,
    });
    const { reference } = (await buyBook(3000)).body;
    await choose('supplies', 'counts');
    await school.refund(reference, 500, { till: school.bookshop });
    expect((await school.spendingOf(ward)).daily).toMatchObject({
      spent_minor: 0,
      outside_minor: 2500,
      remaining_minor: 1000,
    });
    expect((await school.historyOf(ward))[1]).toMatchObject({
      category: 'supplies',
      outside_limits: 'exempt',
    });
    expect((await buyBook(1001)).code).toBe('limit_exceeded');
  });

  test('stays blocked if it is blocked, and can only be fees or supplies', async () => {
    await choose('supplies', 'blocked');
    await save(guardian, { exempt_categories: ['supplies'] });
    expect((await buyBook(100)).code).toBe('category_blocked');
    await choose('supplies', 'exempt');
    expect((await buyBook(2000)).status).toBe(200);
    expect([
      (await choose('meals', 'exempt')).status,
      (await save(guardian, { exempt_categories: ['meals'] })).status,
    ]).toEqual([400, 400]);
  });

  test('shows in where the money went, which steps back as far as the first purchase', async () => {
    await choose('supplies', 'exempt');
    await buyBook(3000);
    const { reference } = (await school.buy(ward, 800)).body;
    backend.advance(7 * DAY_MS);
    await school.refund(reference, 300);
    const split = (day) =>
      ward.ok(limitApi.categorySplit, { params: ward, query: { period: 'weekly', day } });
    expect(await split()).toMatchObject({
      total_minor: 0,
      categories: [],
      earlier_day: '2027-03-07',
      later_day: null,
    });
    expect(await split('2027-03-07')).toEqual({
      first_day: '2027-03-01',
      last_day: '2027-03-07',
      earlier_day: null,
      later_day: '2027-03-08',
      total_minor: 3500,
      categories: [
        { category: 'supplies', purchases: 1, amount_minor: 3000, outside_minor: 3000 },
        { category: 'meals', purchases: 1, amount_minor: 500, outside_minor: 0 },
      ],
    });
  });
});

describe('extras', () => {
  test('raise one period without touching its limit, can be withdrawn, and lapse with it', async () => {
    expect((await grant('monthly', 100)).code).toBe('no_limit_set');
    await grant('weekly', 300);
    await grant('daily', 50);
    expect((await grant('daily', 100)).body.spending.daily).toMatchObject({
      limit_minor: 1000,
      extra_minor: 150,
      remaining_minor: 1150,
    });

    const [newest] = (await ward.ok(limitApi.extras, { params: ward })).items;
    await times(2, () =>
      otherGuardian.ok(limitApi.withdrawExtra, { params: { id: ward.id, extra_id: newest.id } }),
    );
    expect((await summaries()).slice(0, 2)).toEqual([
      'withdrew an extra GHS 1.00 for today',
      'allowed an extra GHS 1.00 for today',
    ]);
    expect((await school.spendingOf(ward)).daily.extra_minor).toBe(50);

    backend.setTime('2027-03-03T00:00:00Z');
    expect(await school.spendingOf(ward)).toMatchObject({
      daily: { extra_minor: 0 },
      weekly: { extra_minor: 300 },
    });
  });

  test('go when their limit is cleared, and all go when a limit is set to zero', async () => {
    await Promise.all([grant('daily', 300), grant('weekly', 2000)]);
    await save(guardian, { daily_minor: null });
    expect((await save(guardian, { daily_minor: 1000 })).body.spending).toMatchObject({
      daily: { extra_minor: 0 },
      weekly: { extra_minor: 2000 },
    });

    await guardian.ok(limitApi.allowDecline, await refused(1100));
    await save(guardian, { weekly_minor: 0 });
    for (const amount of [500, 1100]) expect((await school.buy(ward, amount)).code).toBe('limit_exceeded');
    expect((await summaries()).slice(0, 2)).toEqual([
      'withdrew the approval of GHS 11.00 at Canteen',
      'withdrew an extra GHS 20.00 for this week',
    ]);
    await grant('weekly', 500);
    await save(guardian, { weekly_minor: 0, daily_minor: 900 });
    expect((await school.buy(ward, 500)).status).toBe(200);
  });

  test("only today's refusal by a limit can be allowed, and only through its own ward", async () => {
    const yesterdays = await refused(1100);
    const { decline_id } = (await school.buy(ward, 1, { till: school.kiosk })).body.error.details;
    expect((await guardian.call(limitApi.allowDecline, { params: { id: ward.id, decline_id } })).code).toBe(
      'cannot_allow',
    );
    expect(
      (
        await guardian.call(limitApi.allowDecline, {
          params: { ...yesterdays.params, id: school.wards[1].id },
        })
      ).status,
    ).toBe(404);
    backend.setTime('2027-03-03T00:00:00Z');
    expect((await guardian.call(limitApi.allowDecline, yesterdays)).code).toBe('cannot_allow');
  });

  test('a student has one open request at a time, sees its answer, and it lapses at midnight', async () => {
    const [first, second, third] = [await refused(1100), await refused(1150), await refused(1300)];
    const openRequest = async () =>
      (await guardian.ok(accountApi.wards)).items.find(({ id }) => id === ward.id).open_request;
    await ward.ok(limitApi.askToAllow, first);
    expect((await ward.call(limitApi.askToAllow, second)).code).toBe('request_open');
    expect(await openRequest()).toEqual({
      decline_id: first.params.decline_id,
      amount_minor: 1100,
      merchant: 'Canteen',
    });
    await guardian.ok(limitApi.refuseRequest, first);
    await ward.ok(limitApi.askToAllow, second);
    await otherGuardian.ok(limitApi.allowDecline, second);
    await ward.ok(limitApi.askToAllow, third);
    backend.advance(DAY_MS);

    const { items } = await ward.ok(limitApi.declines, { params: ward });
    expect(items.map(({ request_status }) => request_status)).toEqual(['lapsed', 'approved', 'refused']);
    expect(await openRequest()).toBeNull();
    expect([
      (await noticesOf(guardian, 'extra_requested')).length,
      (await noticesOf(ward, 'extra_answered')).length,
    ]).toEqual([3, 2]);
  });
});

describe('alerts', () => {
  test('refusals within ten minutes fold into one notification, and only the first of the day is texted', async () => {
    await times(3, () => refused(1100));
    backend.advance(10 * MINUTE_MS - 1);
    await save(guardian, { monthly_minor: 9000 });
    await refused(1150);
    expect((await otherGuardian.ok(notificationApi.list)).items[0]).toMatchObject({
      kind: 'purchase_declined',
      created_at: backend.now(),
    });
    expect(await noticesOf(otherGuardian, 'purchase_declined')).toMatchObject([
      {
        title: "4 of Ama Sample's payments were refused",
        body: expect.stringContaining('GHS 11.50 at Canteen. Over the daily limit'),
      },
    ]);
    backend.advance(10 * MINUTE_MS);
    await refused(1100);
    expect(await noticesOf(guardian, 'purchase_declined')).toHaveLength(2);
    const texts = () => backend.sql`select from sms_messages where user_id = ${guardian.id} and is_alert`;
    expect(await texts()).toHaveLength(1);
    await eventually(async () =>
      expect((await school.smsTo(guardian))[0].body).toContain(
        'GHS 11.00 at Canteen was refused: over the daily limit. GHS 10.00 of it was left. It resets at midnight.',
      ),
    );

    backend.advance(DAY_MS);
    await refused(1100);
    expect(await texts()).toHaveLength(2);
  });

  test('one purchase strictly above half the daily limit, extras aside, alerts every guardian', async () => {
    await grant('daily', 1000);
    await school.buy(ward, 500);
    expect(await noticesOf(guardian, 'purchase_over_half_daily')).toEqual([]);
    await school.buy(ward, 501);
    for (const user of [guardian, otherGuardian]) {
      expect(await noticesOf(user, 'purchase_over_half_daily')).toMatchObject([
        { title: 'Ama Sample spent GHS 5.01' },
      ]);
    }
  });
});
