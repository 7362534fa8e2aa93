import { randomUUID } from 'node:crypto';
import { notificationApi, walletApi } from '@school-wallet/contract';
import { rosterApi } from '@school-wallet/contract/staff';
import { beforeAll, expect, test } from 'vitest';
import { presenterOf } from '../../src/platform/http/answer';
import { useBackend } from '../support/backend';

const backend = useBackend();
let school;
beforeAll(async () => void (school = await backend.school({ wards: 0 })));

test("an answer holds the contract's fields only, at every depth", () => {
  const merchant = { id: randomUUID(), name: 'Auntie "Ɛfua"\n', category: 'meals' };
  const page = { items: [{ ...merchant, secret: 1 }], next_cursor: null, secret: 2 };
  expect(JSON.parse(presenterOf(walletApi.merchants)(page).text)).toEqual({
    items: [merchant],
    next_cursor: null,
  });
});

test.each([undefined, 'application/json', 'text/plain'])(
  'an empty body with content type %s',
  async (type) => {
    const headers = type && { 'content-type': type };
    const { guardian, staff, id } = school;
    expect((await guardian.call(notificationApi.markRead, { headers })).status).toBe(204);
    expect((await guardian.call(walletApi.transfer, { headers })).body.error.details).toEqual({
      field: 'ward_id',
    });
    expect((await staff.ok(rosterApi.upload, { params: { id }, headers })).problems).toEqual([
      { row: 1, message: 'This file lists no students.' },
    ]);
  },
);
