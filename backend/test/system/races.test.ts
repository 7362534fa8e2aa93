import { limitApi, topUpApi, walletApi } from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { times } from '../support/backend';
import { createClient } from '../support/client';
import { spawnBackends } from '../support/process';
import { createSchool, PASSWORD } from '../support/school';

let cluster;
const urlOf = (index) => cluster.urls[index % 2];
const passed = (answers) => answers.filter(({ status }) => status === 200);

beforeAll(async () => {
  cluster = await spawnBackends(2);
  // Mid-morning, so that no round straddles midnight.
  await createClient(urlOf(0)).ok(demoApi.moveClock, {
    body: { now: `${new Date().getFullYear() + 1}-03-10T09:00:00Z` },
  });
});
afterAll(() => cluster.stop());

/** Half by band and half in the app, each half spread over both processes. */
async function rush(school, ward, amounts) {
  const { device_key } = await ward.session();
  return times(amounts.length, (index) => {
    const [url, amount_minor] = [urlOf(index), amounts[index]];
    if (index % 4 < 2) return school.buy(ward, amount_minor, { url });
    return ward.call(walletApi.purchase, {
      url,
      body: { merchant_id: school.canteen.id, amount_minor, device_key },
    });
  });
}

test('of twenty purchases of 3 at once under a daily 10, three pass', async () => {
  const school = await createSchool(urlOf(0));
  await school.equip(school.ward, 10_000, { daily_minor: 1000 });
  expect(passed(await rush(school, school.ward, Array(20).fill(300)))).toHaveLength(3);
  expect(await school.balanceOf(school.ward)).toBe(9100);
});

test('an approval passes one of twenty purchases at once, and leaves the limit whole', async () => {
  const school = await createSchool(urlOf(0));
  const { ward } = school;
  await school.equip(ward, 50_000, { daily_minor: 1000 });
  const { decline_id } = (await school.buy(ward, 1500)).body.error.details;
  await school.guardian.ok(limitApi.allowDecline, { params: { id: ward.id, decline_id } });
  expect(passed(await rush(school, ward, Array(20).fill(1500)))).toHaveLength(1);
  expect((await school.spendingOf(ward)).daily).toMatchObject({ remaining_minor: 1000, outside_minor: 1500 });
});

test('200 purchases at once never pass a limit by a pesewa, round after round', async () => {
  const school = await createSchool(urlOf(0), { wards: 6 });
  for (const [round, ward] of school.wards.entries()) {
    const limit = 1000 + 377 * round;
    await school.equip(ward, 100_000, {
      [['daily_minor', 'weekly_minor', 'monthly_minor'][round % 3]]: limit,
    });
    const amounts = Array.from({ length: 200 }, (_, index) => 1 + ((index * 37 + round) % 90));
    const answers = await rush(school, ward, amounts);
    const spent = passed(answers).reduce((sum, { body }) => sum + body.amount_minor, 0);
    const refusedAmounts = amounts.filter((_, index) => answers[index].code === 'limit_exceeded');

    expect(spent).toBeLessThanOrEqual(limit);
    expect(refusedAmounts.length + passed(answers).length).toBe(200);
    expect(Math.min(...refusedAmounts)).toBeGreaterThan(limit - spent);
    expect(await school.balanceOf(ward)).toBe(100_000 - spent);
  }
  expect((await school.reconcile()).problems).toEqual([]);
});

test('a saved limit binds the very next purchase on the other process', async () => {
  const school = await createSchool(urlOf(0));
  await school.equip(school.ward, 10_000);
  for (let round = 0; round < 10; round += 1) {
    await school.guardian.ok(limitApi.save, {
      params: school.ward,
      body: { daily_minor: round % 2 ? null : 0 },
    });
    expect((await school.buy(school.ward, 1, { url: urlOf(1) })).status).toBe(round % 2 ? 200 : 422);
  }
});

test('one key sent to both processes at once moves money once, whichever band it names', async () => {
  const school = await createSchool(urlOf(0));
  for (const ward of school.wards) await school.equip(ward, 1000);
  for (let round = 0; round < 5; round += 1) {
    const answers = await times(8, (index) =>
      school.buy(school.wards[(index >> 1) % 2], 100, { key: `k${round}`, url: urlOf(index) }),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 409, 409, 409, 409]);
  }
  expect((await school.balanceOf(school.wards[0])) + (await school.balanceOf(school.wards[1]))).toBe(1500);

  await times(10, (index) => school.startTopUp(school.guardian, 500, { key: 'top-up', url: urlOf(index) }));
  expect(
    (await school.guardian.ok(topUpApi.list)).items.filter(({ amount_minor }) => amount_minor === 500),
  ).toHaveLength(1);
});

test('callbacks to both processes credit once, and of ten sends of 15 from 20 one passes', async () => {
  const school = await createSchool(urlOf(0));
  const { body: topUp } = await school.startTopUp(school.guardian, 2000);
  const approve = { params: { topup_id: topUp.id }, body: { outcome: 'approve', callbacks: 10 } };
  await times(2, (index) => createClient(urlOf(index)).ok(demoApi.answerPrompt, approve));
  expect(await school.historyOf(school.guardian)).toMatchObject([{ amount_minor: 2000 }]);

  const body = { ward_id: school.ward.id, amount_minor: 1500, password: PASSWORD };
  const answers = await times(10, (index) =>
    school.guardian.call(walletApi.transfer, { url: urlOf(index), body }),
  );
  expect(answers.map(({ code }) => code ?? 'ok').sort()).toEqual([
    ...Array(9).fill('insufficient_balance'),
    'ok',
  ]);
});

test('a payment racing its own settling either happens and is reported, or is cancelled', async () => {
  const school = await createSchool(urlOf(0));
  const { ward, canteen } = school;
  await school.fund(ward, 1000);
  const body = { merchant_id: canteen.id, amount_minor: 1, device_key: (await ward.session()).device_key };
  let paid = 0;
  for (let round = 0; round < 30; round += 1) {
    const key = `race-${round}`;
    const settleSoon = new Promise((resolve) => setTimeout(resolve, round % 10));
    const [payment, settled] = await Promise.all([
      ward.call(walletApi.purchase, { key, body }),
      settleSoon.then(() => ward.ok(walletApi.settlePayment, { url: urlOf(1), body: { key } })),
    ]);
    expect(settled).toEqual({ status: payment.status, body: payment.body });
    if (payment.status === 200) paid += 1;
  }
  expect(await school.balanceOf(ward)).toBe(1000 - paid);
});
