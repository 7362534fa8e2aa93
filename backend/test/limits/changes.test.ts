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
    "Ama's daily limit is back on",
    "Ama's daily limit is off",
  ]);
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

  test('allowing a refusal grants each shortfall once, even if both guardians tap', async () => {
    await school.buy(ward, 800);
    const decline = await refused(500);
    const answers = await times(6, (index) =>
      [guardian, otherGuardian][index % 2].ok(limitApi.allowDecline, decline),
    );
    expect(answers.flatMap(({ granted }) => granted)).toEqual([
      { period: 'daily', amount_minor: 300 },
      { period: 'weekly', amount_minor: 100 },
    ]);
    expect((await school.buy(ward, 500)).status).toBe(200);
    expect((await guardian.ok(limitApi.allowDecline, decline)).spending.can_spend_now_minor).toBe(0);
  });

  test('the shortfall covers spending already past a lowered limit, and a short balance is reported', async () => {
    await school.buy(ward, 800);
    await school.setLimits(ward, { daily_minor: 500, weekly_minor: null });
    expect(await guardian.ok(limitApi.allowDecline, await refused(4500))).toMatchObject({
      granted: [{ period: 'daily', amount_minor: 4800 }],
      balance_short_minor: 300,
    });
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
    await refused(1150);
    expect(await noticesOf(otherGuardian, 'purchase_declined')).toMatchObject([
      {
        title: "4 of Ama's payments were refused",
        body: expect.stringContaining('GHS 11.50 at Canteen. Over the daily limit'),
      },
    ]);
    backend.advance(1);
    await refused(1100);
    expect(await noticesOf(guardian, 'purchase_declined')).toHaveLength(2);
    const texts = () => backend.sql`select from sms_messages where user_id = ${guardian.id}`;
    expect(await texts()).toHaveLength(1);
    await eventually(async () =>
      expect((await school.smsTo(guardian))[0].body).toContain(
        'GHS 11.00 at Canteen was refused: over the daily limit',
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
        { title: 'Ama spent GHS 5.01' },
      ]);
    }
  });
});
