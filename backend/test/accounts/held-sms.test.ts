// What becomes of messages that wait while the gateway is down.
import { HOUR_MS, limitApi, wristbandApi } from '@school-wallet/contract';
import { staffAccountApi, staffSignInApi } from '@school-wallet/contract/staff';
import { beforeEach, expect, test } from 'vitest';
import { about } from '../staff/office';
import { eventually, useBackend } from '../support/backend';

let isUp;
const backend = useBackend(
  {},
  { sms: { send: async () => (isUp ? { state: 'sent' } : { state: 'retry', detail: 'down' }) } },
);
let school, guardian, ward, request;

beforeEach(async () => {
  isUp = false;
  backend.setTime('2027-03-01T20:00:00Z');
  school = await backend.school({ wards: 1 });
  ({ guardian, ward } = school);
  await school.equip(ward, 2000, { daily_minor: 1000 });
  await school.buy(ward, 100);
  request = {
    params: { id: ward.id, decline_id: (await school.buy(ward, 1500)).body.error.details.decline_id },
  };
  await ward.ok(limitApi.askToAllow, request);
  await ward.ok(wristbandApi.reportMissing, about(ward));
});

async function kindsSentAfter(hours) {
  backend.advance(hours * HOUR_MS);
  isUp = true;
  const kinds = (status) =>
    backend.sql`select kind from sms_messages where phone = ${guardian.phone} and status = ${status} order by 1`;
  await eventually(async () => {
    backend.advance(5000);
    expect(await kinds('waiting')).toEqual([]);
  });
  return (await kinds('sent')).map(({ kind }) => kind);
}

test('those still true are sent, but a request not after its day', async () => {
  expect(await kindsSentAfter(5)).toEqual([
    'account_set_up',
    'band_reported_missing',
    'low_balance',
    'purchase_declined',
  ]);
});

test('those no longer true are dropped', async () => {
  await guardian.ok(limitApi.allowDecline, request);
  await guardian.ok(wristbandApi.found, about(ward));
  await school.fund(ward, 5000);
  expect(await kindsSentAfter(1)).toEqual(['account_set_up', 'purchase_declined']);
});

test('an unlinked guardian gets no alert, old or new', async () => {
  await school.staff.ok(staffAccountApi.unlink, { params: { id: ward.id, guardian_id: guardian.id } });
  expect(await kindsSentAfter(5)).toEqual(['account_set_up']);
  await school.buy(ward, 1500);
  expect(
    await backend.sql`select user_id from sms_messages where ward_id = ${ward.id} and created_at = ${backend.now()}`,
  ).toEqual([{ user_id: school.otherGuardian.id }]);
});

test('a lost SIM gets only the news of its replacement, even if the number is changed twice', async () => {
  for (const phone of ['0551230003', '0551230004'])
    await school.staff.ok(staffSignInApi.changePhone, about(guardian, { phone }));
  expect(await kindsSentAfter(1)).toEqual(['phone_changed']);
});
