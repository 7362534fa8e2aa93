import { accountApi, notificationApi, supportApi, wristbandApi } from '@school-wallet/contract';
import { staffBandApi } from '@school-wallet/contract/staff';
import { beforeEach, expect, test } from 'vitest';
import { eventually, times, useBackend } from '../support/backend';
import { PIN } from '../support/school';

const backend = useBackend();
let school, ward;
beforeEach(async () => {
  school = await backend.school();
  ({ ward } = school);
  await school.equip(ward, 5000);
});

const act = (action, body, student = ward) =>
  school.guardian.call(wristbandApi[action], { params: student, body });
const band = async () => (await ward.ok(accountApi.me)).wristband;
const buy = async (options) => (await school.buy(ward, 10, options)).code ?? 'passes';
const wrongPins = (count) =>
  times(count, (index) => buy({ pin: '0000', till: [school.canteen, school.bookshop][index % 2] }));
const kindsOf = async (user) => (await user.ok(notificationApi.list)).items.map(({ kind }) => kind);

test('a new band, typed in any case, replaces the old one', async () => {
  const serial = school.spareSerials[0];
  await act('suspend');
  expect((await act('activate', { serial: serial.toLowerCase(), pin: PIN })).body).toEqual({
    serial,
    status: 'active',
  });
  expect(await band()).toEqual({ serial, status: 'active' });
  expect(await backend.sql`select status from wristbands where serial = ${ward.serial}`).toEqual([
    { status: 'lost' },
  ]);
});

test("a band in use, unknown or of another school is refused, and the ward's own keeps working", async () => {
  await school.giveBand(school.wards[1]);
  for (const serial of [
    ward.serial,
    school.wards[1].serial,
    'ZZZZZZZZZZ',
    (await backend.school()).spareSerials[0],
  ]) {
    expect((await act('activate', { serial, pin: PIN })).body.error.message).toBe(
      'Band already in use or not recognised',
    );
  }
  expect(await buy()).toBe('passes');
});

test('one serial activated for two wards at once goes to one', async () => {
  const answers = await Promise.all(
    school.wards.map((student) => act('activate', { serial: school.spareSerials[0], pin: PIN }, student)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a suspended band can be resumed, and a lost one never', async () => {
  await act('suspend');
  expect([await buy(), (await act('suspend')).code]).toEqual(['band_not_active', 'band_not_active']);
  await act('resume');
  expect(await buy()).toBe('passes');
  await act('lost');
  expect([await buy(), (await act('resume')).code, (await band()).status]).toEqual([
    'band_not_active',
    'band_lost',
    'lost',
  ]);
});

test('five wrong PINs in a row, across tills and at once, suspend it and tell the guardians', async () => {
  expect((await wrongPins(12)).filter((code) => code === 'wrong_pin')).toHaveLength(5);
  expect([await buy(), (await band()).status]).toEqual(['band_not_active', 'suspended']);
  expect((await kindsOf(school.otherGuardian)).filter((kind) => kind === 'band_suspended')).toHaveLength(1);
  await eventually(async () =>
    expect((await school.smsTo(school.guardian)).map(({ body }) => body).join()).toContain(
      'band was suspended',
    ),
  );
});

test.each([
  ['a right PIN', () => buy()],
  ['Resume', () => act('resume')],
  ['a new PIN', () => act('setPin', { pin: PIN })],
])('%s clears the count', async (_, clear) => {
  await wrongPins(4);
  await clear();
  await wrongPins(4);
  expect(await buy()).toBe('passes');
});

test('a repeated request counts its wrong PIN once', async () => {
  await times(8, () => buy({ pin: '0000', key: 'same' }));
  expect(await backend.sql`select wrong_pins from wristbands where serial = ${ward.serial}`).toEqual([
    { wrong_pins: 1 },
  ]);
});

test('a new PIN replaces the old', async () => {
  await act('setPin', { pin: '0007' });
  expect([await buy(), await buy({ pin: '0007' })]).toEqual(['wrong_pin', 'passes']);
});

test('"I lost my band" tells the guardians and opens one ticket, and leaves the band as it is', async () => {
  await times(2, () => ward.ok(wristbandApi.reportMissing, { params: ward }));
  expect((await ward.ok(supportApi.list)).items).toMatchObject([{ category: 'wristband', status: 'open' }]);
  expect((await kindsOf(school.guardian)).filter((kind) => kind === 'band_reported_missing')).toHaveLength(1);
  expect((await band()).status).toBe('active');
});

test('an action chosen for a band that has since been replaced is refused', async () => {
  const { serial } = ward;
  await school.giveBand(ward);
  for (const action of ['suspend', 'resume', 'lost', 'found', 'setPin'])
    expect(await act(action, { serial, pin: '1111' })).toMatchObject({ status: 409, code: 'band_changed' });
  for (const replaces of [serial, null])
    expect((await act('activate', { serial: school.spareSerials[0], pin: PIN, replaces })).code).toBe(
      'band_changed',
    );
  expect([await buy(), (await act('lost', { serial: ward.serial })).status]).toEqual(['passes', 200]);
});

test('a band stays reported missing through a Resume from an old screen and a suspension by the school', async () => {
  await ward.ok(wristbandApi.reportMissing, { params: ward });
  await act('resume');
  await school.staff.ok(staffBandApi.suspend, { params: ward });
  expect((await band()).reported_missing).toBe(true);
  expect((await act('resume')).body).toEqual({ serial: ward.serial, status: 'active' });
});

test('saying that a band is found leaves its count of wrong PINs', async () => {
  await wrongPins(4);
  await act('found');
  await wrongPins(1);
  expect((await band()).status).toBe('suspended');
});
