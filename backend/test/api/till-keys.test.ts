import { once } from 'node:events';
import { request } from 'node:http';
import { staffMerchantApi } from '@school-wallet/contract/staff';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { times, useBackend } from '../support/backend';

const RATE = 100;
const backend = useBackend({ RATE_LIMIT_PER_MINUTE: String(RATE) });
let school, params;
beforeEach(async () => {
  school = await backend.school();
  await school.equip(school.ward, 5000);
  params = { id: school.canteen.id, key_id: school.canteen.till_id };
  expect((await school.buy(school.ward, 100, { key: 'first' })).status).toBe(200);
});

describe.each(['revokeKey', 'replaceKey'])(
  'after %s, the very next call with the old key gets 401',
  (change) => {
    test.each([
      ['a sale', 100, {}],
      ['a repeat', 100, { key: 'first' }],
      ['a wrong PIN', 100, { pin: '0000' }],
      ['a malformed sale', -1, {}],
      ['a sale with no Idempotency-Key', 100, { key: null }],
    ])('%s', async (_, amount, options) => {
      await school.staff.ok(staffMerchantApi[change], { params });
      const { status, body } = await school.buy(school.ward, amount, options);
      expect([status, body.error.message]).toEqual([
        401,
        'This till key is not valid. Ask the school for one.',
      ]);
      expect(await school.balanceOf(school.ward)).toBe(4900);
      expect(await backend.sql`select key from idempotency_keys where caller = ${params.key_id}`).toEqual([
        { key: 'first' },
      ]);
    });
  },
);

test("a sale is judged by its merchant's name, category and approval as they are now", async () => {
  const change = (body) => school.staff.ok(staffMerchantApi.change, { params, body });
  await change({ name: 'Dining Hall', category: 'other' });
  await school.buy(school.ward, 100);
  expect((await school.historyOf(school.ward))[0]).toMatchObject({
    counterparty: 'Dining Hall',
    category: 'other',
  });
  await change({ approved: false });
  expect((await school.buy(school.ward, 100)).code).toBe('merchant_not_approved');
});

test("whoever kept a replaced key cannot use up the till's rate", async () => {
  const { key } = await school.staff.ok(staffMerchantApi.replaceKey, { params });
  // Each is counted when its headers arrive, and the old key is not found out before its body does.
  const headers = {
    authorization: `Bearer ${school.canteen.terminal_key}`,
    expect: '100-continue',
    'content-length': 2,
    'content-type': 'application/json',
  };
  await times(RATE + 1, () => {
    const call = request(`${backend.url}/terminal/purchases`, { method: 'POST', headers }).on(
      'error',
      () => {},
    );
    onTestFinished(() => call.destroy());
    return once(call, 'continue');
  });
  expect((await school.buy(school.ward, 1, { till: { terminal_key: key } })).status).toBe(200);
});
