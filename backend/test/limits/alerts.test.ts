import { accountApi, DAY_MS, limitApi, wristbandApi } from '@school-wallet/contract';
import { beforeEach, expect, test } from 'vitest';
import { about, inboxOf } from '../staff/office';
import { eventually, times, useBackend } from '../support/backend';

const backend = useBackend();
let school, ward, guardian, otherGuardian;
beforeEach(async () => {
  school = await backend.school({ wards: 1 });
  ({ ward, guardian, otherGuardian } = school);
  await school.equip(ward, 5000);
});

const warnings = async (user = guardian) =>
  (await inboxOf(user)).filter(({ kind }) => kind === 'low_balance').map(({ body }) => body);
const setThreshold = (threshold_minor) =>
  guardian.ok(limitApi.saveLowBalance, about(ward, { threshold_minor }));
const card = async () => (await guardian.ok(accountApi.wards)).items[0];

/** The alerts texted to someone, oldest first, once none is waiting. */
async function textsTo(user) {
  await eventually(async () =>
    expect(await backend.sql`select from sms_messages where status = 'waiting'`).toEqual([]),
  );
  return (await school.smsTo(user))
    .map(({ body }) => body)
    .filter((body) => body.includes('Ama'))
    .reverse();
}

test('every guardian is warned once below GHS 20, and again only after money or a new threshold', async () => {
  await school.buy(ward, 3000);
  expect(await warnings()).toEqual([]);
  await school.buy(ward, 1);
  await times(3, () => school.buy(ward, 1));
  expect(await warnings(otherGuardian)).toEqual(['The wallet has GHS 19.99 left.']);

  const warnsAfter = async (change) => {
    const before = (await warnings()).length;
    await change();
    await times(2, () => school.buy(ward, 101));
    return (await warnings()).length - before;
  };
  expect(await warnsAfter(() => setThreshold(2000))).toBe(0);
  expect(await warnsAfter(() => school.fund(ward, 100))).toBe(1);
  expect(await warnsAfter(() => setThreshold(1900))).toBe(1);
  expect(await warnsAfter(() => setThreshold(null))).toBe(0);
  expect(await textsTo(otherGuardian)).toEqual([
    expect.stringMatching(/has GHS 19.99 left. Top up the wallet or send lunch money.$/),
  ]);
});

test('the warning and the card say how long the money lasts, once there are days to go by', async () => {
  for (const lunch of [700, 800, 900]) {
    await school.buy(ward, lunch);
    expect((await card()).days_left).toBeNull();
    backend.advance(DAY_MS);
  }
  expect(await card()).toMatchObject({ days_left: 3, low_balance_minor: 2000 });
  await school.buy(ward, 900);
  const lasts = 'GHS 17.00 left. At the usual rate that lasts about 2 school days.';
  expect([await warnings(), await textsTo(guardian)]).toEqual([
    [expect.stringContaining(lasts)],
    [expect.stringContaining(lasts)],
  ]);
});

test('a request and a missing band are texted once a day, unless alerts are off', async () => {
  await school.setLimits(ward, { daily_minor: 100 });
  await otherGuardian.ok(accountApi.updateMe, { body: { sms_alerts: false } });
  for (const amount of [200, 300]) {
    const params = {
      id: ward.id,
      decline_id: (await school.buy(ward, amount)).body.error.details.decline_id,
    };
    await ward.ok(limitApi.askToAllow, { params });
    await guardian.ok(limitApi.refuseRequest, { params });
    await ward.ok(wristbandApi.reportMissing, about(ward));
    expect((await card()).wristband.reported_missing).toBe(true);
    expect(await guardian.ok(wristbandApi.found, about(ward))).toEqual({
      serial: ward.serial,
      status: 'active',
    });
  }
  expect((await textsTo(guardian)).sort()).toEqual([
    expect.stringContaining('asks to spend GHS 2.00 at Canteen, over a limit. It stays refused unless'),
    expect.stringContaining('call the school on 0300000000.'),
    expect.stringContaining('GHS 2.00 at Canteen was refused'),
  ]);
  expect(await textsTo(otherGuardian)).toEqual([]);
  expect((await inboxOf(otherGuardian)).filter(({ kind }) => kind === 'band_reported_missing')).toHaveLength(
    2,
  );
});

test('a purchase over half the daily limit is texted only to a guardian who asked for that', async () => {
  await school.setLimits(ward, { daily_minor: 1000 });
  await guardian.ok(accountApi.updateMe, { body: { sms_over_half: true } });
  await school.buy(ward, 600);
  expect([await textsTo(guardian), await textsTo(otherGuardian)]).toEqual([
    [expect.stringContaining('spent GHS 6.00 at Canteen, over half the daily limit. GHS 4.00 left today.')],
    [],
  ]);
});
