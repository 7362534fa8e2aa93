import { walletApi } from '@school-wallet/contract';
import { staffAccountApi } from '@school-wallet/contract/staff';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { about, payOut, reverse } from '../staff/office';
import { times } from '../support/backend';
import { spawnBackends } from '../support/process';
import { createSchool } from '../support/school';

const ROUNDS = 20;
let cluster;
const at = (index) => ({ url: cluster.urls[index % 2] });
const passed = (answers) => answers.filter(({ status }) => status < 300).length;

beforeAll(async () => void (cluster = await spawnBackends(2)));
afterAll(() => cluster.stop());

test('of a refund and two reversals of one purchase at once, one passes', async () => {
  const school = await createSchool(at(0).url);
  const { staff, ward } = school;
  await school.equip(ward, 1000);
  await staff.session();
  for (let round = 0; round < ROUNDS; round++) {
    const { reference } = (await school.buy(ward, 300)).body;
    const answers = await Promise.all([
      reverse(staff, ward, reference, at(0)),
      reverse(staff, ward, reference, at(1)),
      school.refund(reference, 300),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  }
  expect(await school.balanceOf(ward)).toBe(1000);
  expect((await school.reconcile()).problems).toEqual([]);
});

test('payouts and purchases at once take no more than the wallet holds, and a repeated payout counts once', async () => {
  const school = await createSchool(at(0).url);
  const { staff, ward } = school;
  await school.equip(ward, 2500);
  const repeats = await times(10, (index) => payOut(staff, ward, 500, { ...at(index), key: 'same' }));
  expect(new Set(repeats.map(({ body }) => body.reference)).size).toBe(1);

  const answers = await times(20, (index) =>
    index % 4 < 2 ? payOut(staff, ward, 600, at(index)) : school.buy(ward, 600, at(index)),
  );
  expect(answers.filter(({ code }) => code === 'insufficient_balance')).toHaveLength(17);
  expect(await school.balanceOf(ward)).toBe(200);
  expect((await school.reconcile()).problems).toEqual([]);
});

test('an account is never closed over money that arrives at the same moment', async () => {
  const school = await createSchool(at(0).url, { wards: ROUNDS });
  const { staff, guardian } = school;
  await school.fund(guardian, 10_000);
  await staff.session();
  const { device_key } = await guardian.session();
  for (const [round, ward] of school.wards.entries()) {
    const body = { ward_id: ward.id, amount_minor: 100, device_key };
    const answers = await Promise.all([
      round % 2 ? school.startTopUp(ward, 100) : guardian.call(walletApi.transfer, { body }),
      staff.call(staffAccountApi.close, about(ward, undefined, at(1))),
    ]);
    expect(passed(answers), JSON.stringify(answers)).toBe(1);
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  }
});
