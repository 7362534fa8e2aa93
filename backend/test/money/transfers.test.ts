import { notificationApi, walletApi } from '@school-wallet/contract';
import { beforeEach, expect, test } from 'vitest';
import { times, useBackend } from '../support/backend';
import { PASSWORD } from '../support/school';

const backend = useBackend();
let school;
beforeEach(async () => {
  school = await backend.school();
  await school.fund(school.guardian, 2000);
});

const send = (amount_minor, { key, ...more } = { password: PASSWORD }) =>
  school.guardian.call(walletApi.transfer, { key, body: { ward_id: school.ward.id, amount_minor, ...more } });
const balances = () => Promise.all([school.guardian, school.ward].map(school.balanceOf));
const settle = (key) => school.guardian.ok(walletApi.settlePayment, { body: { key } });

test('moves the money with one row on each side, keeps the note as typed, and tells the ward', async () => {
  const note = `<b>"Ɛkɔm" isn't 😀`;
  const { body } = await send(1500, { password: PASSWORD, note });
  expect(body).toMatchObject({
    type: 'transfer_out',
    amount_minor: 1500,
    fee_minor: 0,
    balance_after_minor: 500,
    note,
  });
  expect(await school.historyOf(school.ward)).toMatchObject([
    { type: 'transfer_in', balance_after_minor: 1500, reference: body.reference, note },
  ]);
  expect((await school.ward.ok(notificationApi.list)).items).toMatchObject([{ kind: 'transfer_received' }]);
});

test('more than the balance is refused', async () => {
  expect((await send(3000)).body.error).toMatchObject({
    code: 'insufficient_balance',
    message: 'Insufficient balance',
  });
  expect(await balances()).toEqual([2000, 0]);
});

test('of ten sends of 15 at once from 20, one passes', async () => {
  const answers = await times(10, () => send(1500));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(422)]);
  expect(await balances()).toEqual([500, 1500]);
});

test.each(['guardian', 'ward'])("the %s's frozen wallet refuses it", async (who) => {
  await backend.sql`update wallets set status = 'frozen' where id = ${school[who].wallet_id}`;
  expect((await send(100)).code).toBe('wallet_frozen');
});

test("it needs the password or this session's device key, and a failed confirmation does not use up the key", async () => {
  const { device_key } = await school.guardian.session();
  const anothersKey = (await school.otherGuardian.session()).device_key;
  expect((await send(100, {})).status).toBe(400);
  expect((await send(100, { key: 'k', password: 'wrong' })).code).toBe('wrong_password');
  expect((await send(100, { key: 'k', device_key: anothersKey })).code).toBe('wrong_password');
  const first = await send(100, { key: 'k', device_key });
  expect((await send(100, { key: 'k', password: PASSWORD })).body).toEqual(first.body);
  expect(await balances()).toEqual([1900, 100]);
});

test('a refusal is repeated under its key even once the money is there', async () => {
  await send(3000, { key: 'k', password: PASSWORD });
  await school.fund(school.guardian, 2000);
  expect((await send(3000, { key: 'k', password: PASSWORD })).code).toBe('insufficient_balance');
});

test('settling a key gives its first answer, or cancels a payment that has not arrived', async () => {
  const { body } = await send(100, { key: 'arrived', password: PASSWORD });
  expect(await settle('arrived')).toEqual({ status: 200, body });
  expect(await settle('delayed')).toMatchObject({
    status: 422,
    body: { error: { code: 'payment_cancelled' } },
  });
  expect((await send(100, { key: 'delayed', password: PASSWORD })).code).toBe('payment_cancelled');
  expect(await balances()).toEqual([1900, 100]);
});

test('a note past 140 characters is refused with the limit', async () => {
  expect((await send(100, { password: PASSWORD, note: 'x'.repeat(141) })).body.error.message).toContain(
    '140',
  );
});

test("a note is for its sender and the ward, and not for the ward's other guardian", async () => {
  const school = await backend.school();
  const { guardian, otherGuardian, ward } = school;
  await school.fund(guardian, 500);
  const body = { ward_id: ward.id, amount_minor: 100, note: 'Between us', password: guardian.password };
  await guardian.ok(walletApi.transfer, { body });
  const notesFor = async (reader) => {
    const [received] = (await reader.ok(walletApi.transactions, { query: { wallet: ward.wallet_id } })).items;
    return [received.note, (await reader.ok(walletApi.transaction, { params: received })).note];
  };
  expect(await Promise.all([guardian, ward, otherGuardian].map(notesFor))).toEqual([
    [body.note, body.note],
    [body.note, body.note],
    [null, null],
  ]);
});
