import { accountApi, DAY_MS, limitApi, recoveryApi, topUpApi } from '@school-wallet/contract';
import { staffAccountApi, staffSignInApi } from '@school-wallet/contract/staff';
import { beforeEach, expect, test } from 'vitest';
import { about, link, linkAcross } from '../staff/office';
import { eventually, useBackend } from '../support/backend';
import { NEW_PASSWORD, recoveryOf } from '../support/recovery';

const backend = useBackend();
let school, staff, guardian, otherGuardian, ward;
beforeEach(async () => {
  school = await backend.school();
  ({ staff, guardian, otherGuardian, ward } = school);
});

const setPhone = (person, phone, by = staff) => by.call(staffSignInApi.changePhone, about(person, { phone }));
const phoneOf = async (person, by = staff) => (await by.ok(staffAccountApi.get, about(person))).phone;
const unlink = ({ id }) => staff.ok(staffAccountApi.unlink, { params: { id: ward.id, guardian_id: id } });
const expectTexted = (phone, words) =>
  eventually(async () =>
    expect((await school.smsTo({ phone })).map(({ body }) => body).join()).toContain(words),
  );

test("a guardian's phone is told when their slip is used, and a student's is not", async () => {
  await Promise.all([guardian.session(), ward.session()]);
  await expectTexted(guardian.phone, "Efua Sample's account was set up with its slip.");
  expect(await backend.sql`select from sms_messages where user_id = ${ward.id}`).toEqual([]);
});

test("a guardian's reset is texted to the other guardian, and marks the day's changes of limits", async () => {
  const recovery = recoveryOf(backend.url, guardian);
  await recovery.reset(await recovery.getCode());
  await expectTexted(otherGuardian.phone, "Efua Sample's password was just reset");
  guardian.password = NEW_PASSWORD;
  await school.setLimits(ward, { daily_minor: 9000 });
  await otherGuardian.ok(limitApi.save, about(ward, { daily_minor: 1000 }));
  backend.advance(DAY_MS);
  await school.setLimits(ward, { daily_minor: 1200 });
  const { items } = await otherGuardian.ok(limitApi.history, about(ward));
  expect(items.map(({ after_reset }) => after_reset)).toEqual([false, false, true]);
});

test.each([
  ['unlinked', () => unlink(guardian)],
  ['closed', () => staff.ok(staffAccountApi.close, about(guardian))],
  ['left with no number', () => setPhone(guardian, null)],
])('a student stops using the number of a guardian who is %s', async (_, act) => {
  await setPhone(ward, guardian.phone);
  const { access_token } = await ward.session();
  const recovery = recoveryOf(backend.url, { ...ward, phone: guardian.phone });
  const code = await recovery.getCode();
  await act();
  expect([await phoneOf(ward), await phoneOf(school.wards[1])]).toEqual([
    otherGuardian.phone,
    school.wards[1].phone,
  ]);
  expect([
    (await recovery.reset(code)).code,
    (await backend.client(access_token).call(accountApi.me)).status,
  ]).toEqual(['code_expired', 401]);
  await unlink(otherGuardian);
  expect(await phoneOf(ward)).toBeNull();
});

test('a student keeps a number that another of their guardians also has', async () => {
  for (const person of [ward, otherGuardian]) await setPhone(person, guardian.phone);
  const { access_token } = await ward.session();
  await unlink(guardian);
  expect((await backend.client(access_token).ok(accountApi.me)).phone).toBe(guardian.phone);
});

test('a student stops using the number of someone who says that they are not their guardian', async () => {
  const away = await backend.school();
  await link(staff, ward, away.guardian);
  await setPhone(ward, away.guardian.phone);
  await away.guardian.ok(accountApi.answerInvitation, about(ward, { accept: false }));
  expect([guardian.phone, otherGuardian.phone]).toContain(await phoneOf(ward));
});

test("an invitation that is not accepted does not bring the ward's school a guardian's new number", async () => {
  const away = await backend.school();
  await backend.sql`update users set phone = '0300000005', created_at = '2020-01-01' where id = ${otherGuardian.id}`;
  await link(staff, ward, away.guardian);
  await setPhone(ward, away.guardian.phone);
  await setPhone(away.guardian, '0551230005', away.staff);
  expect(await phoneOf(ward), 'the oldest account with a mobile number').toBe(guardian.phone);
});

test('a guardian who has been unlinked hears nothing of a reset, and a closed account is texted no ID', async () => {
  for (const { id } of school.wards)
    await staff.ok(staffAccountApi.unlink, { params: { id, guardian_id: otherGuardian.id } });
  const recovery = recoveryOf(backend.url, guardian);
  await recovery.reset(await recovery.getCode());
  await staff.ok(staffAccountApi.close, about(otherGuardian));
  await school.nobody.ok(recoveryApi.accountIds, { body: { phone: otherGuardian.phone } });
  expect(await backend.sql`select from sms_messages where phone = ${otherGuardian.phone}`).toEqual([]);
});

test("a guardian's new number reaches a ward at another school, and the lost SIM keeps nothing", async () => {
  const away = await backend.school();
  await linkAcross(away, guardian);
  await setPhone(away.ward, guardian.phone, away.staff);
  for (const msisdn of [guardian.phone, '0200000555'])
    await guardian.ok(topUpApi.saveNumber, { body: { network: 'mtn', msisdn } });
  const { access_token } = await guardian.session();

  expect((await setPhone(guardian, '030 200 0000')).body.error.message).toContain('mobile number');
  await setPhone(guardian, '0551230001');
  expect([await phoneOf(away.ward, away.staff), await phoneOf(ward)]).toEqual(['0551230001', ward.phone]);
  expect((await backend.client(access_token).call(accountApi.me)).status).toBe(401);
  expect((await guardian.ok(topUpApi.savedNumbers)).items).toMatchObject([{ msisdn: '0200000555' }]);
  await expectTexted(guardian.phone, 'changed the phone number for Efua Sample');
  await expectTexted('0551230001', 'made this the phone number for Efua Sample');
});

test.each([
  ['Sɛlɔm Sample', 'selom'],
  ['Selom Sample', 'Sεlɔm'],
  ['Rene\u0301e Ɔbeng', 'obeng, Renee'],
  ['Ann D’Almeida', "D'Almeida"],
  ['Kw3ku Ad)mako', 'Kwɛku adomako'],
  ['100% Sample', '%'],
])('staff find %s by searching for %s', async (full_name, search) => {
  await staff.ok(staffAccountApi.correct, about(ward, { full_name }));
  expect((await staff.ok(staffAccountApi.find, { query: { search } })).items).toMatchObject([
    { id: ward.id },
  ]);
});
