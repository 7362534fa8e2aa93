import { accountApi, wristbandApi } from '@school-wallet/contract';
import { expect, test } from 'vitest';
import { adoptSecret } from '../../src/flows/new-secret/adopt';
import { inTransaction } from '../../src/platform/context';
import { createSecrets } from '../../src/platform/secrets';
import { about, inboxOf, payOut } from '../staff/office';
import { eventually, times, useBackend } from '../support/backend';

const backend = useBackend();
const adopt = () => inTransaction(backend.context, adoptSecret);

test('under a new secret, repeats get their first answer and each band asks for a new PIN', async () => {
  const school = await backend.school();
  const { staff, guardian, ward } = school;
  await school.giveBand(ward);
  await school.equip(ward, 2000);
  expect(await adopt(), 'the same secret changes nothing').toBeUndefined();
  const sale = await school.buy(ward, 100, { key: 'sale' });
  const payout = await payOut(staff, ward, 200, { key: 'payout' });
  await school.buy(ward, 100, { key: 'another PIN', pin: '0000' });
  const outlines =
    await backend.sql`select distinct outline from idempotency_keys where key in ('sale', 'another PIN')`;
  expect(outlines, 'the unkeyed hash owes nothing to the PIN').toHaveLength(1);

  Object.assign(backend.context.secrets, createSecrets('another secret'));
  expect(await adopt()).toEqual({ bandsNeedingPin: 1 });
  expect(await school.buy(ward, 100, { key: 'sale' })).toMatchObject({ status: 200, body: sale.body });
  expect((await school.buy(ward, 150, { key: 'sale' })).code).toBe('key_reused');
  expect((await payOut(staff, ward, 200, { key: 'payout' })).body).toEqual(payout.body);

  for (const { body } of await times(5, () => school.buy(ward, 100)))
    expect(body.error.message).toContain('needs a new PIN');
  expect((await guardian.ok(accountApi.wards)).items[0].wristband).toMatchObject({
    status: 'active',
    needs_pin: true,
  });
  expect((await inboxOf(guardian)).map(({ title }) => title).join()).toContain('band needs a new PIN');
  await eventually(async () =>
    expect(JSON.stringify(await school.smsTo(guardian))).toContain('band needs a new PIN'),
  );

  expect(await guardian.ok(wristbandApi.setPin, about(ward, { pin: '7777' }))).toEqual({
    serial: ward.serial,
    status: 'active',
  });
  expect((await school.buy(ward, 100, { pin: '7777' })).status).toBe(200);
  expect(await school.balanceOf(ward)).toBe(1600);
});
