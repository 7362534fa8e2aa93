import { walletApi } from '@school-wallet/contract';
import { beforeAll, expect, test } from 'vitest';
import { times, useBackend } from '../support/backend';

const backend = useBackend();
let school;

beforeAll(async () => {
  backend.setTime('2027-01-31T23:59:59.999Z');
  school = await backend.school();
  for (const ward of school.wards) await school.equip(ward, 10_000);
  await school.fund(school.guardian, 100);
  backend.setTime('2027-02-01T00:00:00Z');
  await times(120, (index) => school.buy(school.wards[index % 2], 10));
  backend.setTime('2027-02-02T00:00:00Z');
  await school.refund((await school.buy(school.ward, 77)).body.reference, 7);
});

async function allRows(user, query = {}) {
  const { items, next_cursor } = await user.ok(walletApi.transactions, { query });
  expect(items.length).toBeLessThanOrEqual(50);
  return next_cursor ? [...items, ...(await allRows(user, { ...query, cursor: next_cursor }))] : items;
}

test('pages give each row once, newest first, even among rows of the same instant', async () => {
  const rows = await allRows(school.guardian);
  expect([rows.length, new Set(rows.map(({ id }) => id)).size]).toEqual([125, 125]);
  const balances = rows
    .filter(({ wallet_id }) => wallet_id === school.wards[1].wallet_id)
    .map((row) => row.balance_after_minor);
  expect(balances).toEqual(Array.from({ length: 61 }, (_, index) => 9400 + 10 * index));
});

test('filters by wallet, type and Accra dates, both ends included', async () => {
  const count = async (query) => (await allRows(school.guardian, query)).length;
  expect(await count({ wallet: school.guardian.wallet_id })).toBe(1);
  expect(await count({ type: 'refund' })).toBe(1);
  expect(await count({ to: '2027-01-31' })).toBe(3);
  expect(await count({ from: '2027-02-01', to: '2027-02-01' })).toBe(120);
  expect(await count({ from: '2027-02-02', type: 'purchase', wallet: school.ward.wallet_id })).toBe(1);
});

test("a student sees only their own wallet, and a guardian never the other guardian's", async () => {
  const walletsSeenBy = async (user) => new Set((await allRows(user)).map(({ wallet_id }) => wallet_id));
  expect(await walletsSeenBy(school.ward)).toEqual(new Set([school.ward.wallet_id]));
  expect(await walletsSeenBy(school.otherGuardian)).toEqual(
    new Set(school.wards.map(({ wallet_id }) => wallet_id)),
  );
  expect(
    (await school.ward.call(walletApi.transactions, { query: { wallet: school.wards[1].wallet_id } })).status,
  ).toBe(404);
  expect(
    (await school.otherGuardian.call(walletApi.wallet, { params: { id: school.guardian.wallet_id } })).status,
  ).toBe(404);
});

test.each([{ cursor: 'x' }, { from: '2027-02-30' }, { from: '2027-02-02', to: '2027-02-01' }, { limit: 51 }])(
  '%j is refused',
  async (query) => {
    expect((await school.guardian.call(walletApi.transactions, { query })).code).toBe('invalid_request');
  },
);
