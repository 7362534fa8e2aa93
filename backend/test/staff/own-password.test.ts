import { staffReportApi, staffSessionApi } from '@school-wallet/contract/staff';
import { beforeEach, expect, it } from 'vitest';
import { useBackend } from '../support/backend';

const backend = useBackend();
const NEW_PASSWORD = 'kenkey-and-3-fish';
let staff;
beforeEach(async () => void ({ staff } = await backend.school({ wards: 0 })));

const logIn = (password, known_device_token = undefined) =>
  backend
    .client()
    .call(staffSessionApi.login, { body: { username: staff.username, password, known_device_token } });

async function openSession() {
  const { access_token, known_device_token: device } = (await logIn(staff.password)).body;
  const client = backend.client(access_token);
  const change = (current_password, new_password, key = undefined) =>
    client.call(staffSessionApi.changePassword, { key, body: { current_password, new_password } });
  return { ...client, device, change };
}

async function fiveTimes(guess) {
  const statuses = [];
  while (statuses.length < 5) statuses.push((await guess()).status);
  return statuses;
}

it('ends the other sessions and forgets the other browsers, once however often it is sent', async () => {
  const [here, there] = [await openSession(), await openSession()];
  for (const key of ['one-change', 'one-change'])
    expect((await here.change(staff.password, NEW_PASSWORD, key)).status).toBe(204);
  expect((await here.call(staffSessionApi.me)).status).toBe(200);
  expect((await there.call(staffSessionApi.me)).status).toBe(401);
  expect(await fiveTimes(() => logIn(staff.password))).toEqual([401, 401, 401, 401, 423]);
  expect((await logIn(NEW_PASSWORD, there.device)).status).toBe(423);
  expect((await logIn(NEW_PASSWORD, here.device)).status).toBe(200);
});

it('is in the audit trail, without either password', async () => {
  const here = await openSession();
  await here.change(staff.password, NEW_PASSWORD);
  const [latest] = (await here.ok(staffReportApi.audit)).items;
  expect([latest.action, latest.details]).toEqual(['POST /admin/change-password', { params: {}, body: {} }]);
});

it("counts a wrong current password toward that browser's lock", async () => {
  const here = await openSession();
  expect(await fiveTimes(() => here.change('not-it-1', NEW_PASSWORD))).toEqual([422, 422, 422, 422, 423]);
  expect((await logIn(staff.password, here.device)).status).toBe(423);
  expect((await logIn(staff.password)).status).toBe(200);
});

it('refuses a weak password', async () => {
  const here = await openSession();
  for (const weak of ['short1', 'password1', staff.username, staff.password])
    expect((await here.change(staff.password, weak)).code).toBe('weak_password');
});
