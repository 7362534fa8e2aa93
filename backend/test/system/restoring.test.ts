import { NETWORKS, topUpApi } from '@school-wallet/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { deliver, startSimulators } from '../networks/simulators';
import { about, inboxOf } from '../staff/office';
import { eventually, times } from '../support/backend';
import { addInventedSchool, liveEnvironment, restoredCopyOf, runCommand } from '../support/live';
import { query } from '../support/postgres';
import { spawnBackend } from '../support/process';
import { schoolAt } from '../support/school';

// One story that follows "Backup and restore" in docs/operating.md, so each test builds on those before it.
let simulators, env, server, school, openAtBackup, declined, unanswered;
const lost = {};

const callBack = ({ network, provider_ref }) =>
  deliver(simulators[network].callbackFor(provider_ref), server.url, network);
const balance = () => school.balanceOf(school.ward);
const refusal = (why) => ({ code: 1, stderr: expect.stringMatching(`^Nothing was credited. .*${why}`) });

async function start(network, amountMinor) {
  const { body: topUp } = await school.startTopUp(school.ward, amountMinor, { network });
  await eventually(() => expect(simulators[network].promptFor(topUp.provider_ref)).toBeDefined());
  return topUp;
}

async function answer(topUp, outcome) {
  simulators[topUp.network].settle(topUp.provider_ref, outcome);
  await callBack(topUp);
  await eventually(async () =>
    expect((await school.guardian.ok(topUpApi.get, about(topUp))).status).toMatch(/success|failed/),
  );
  return topUp;
}

/** The request ID is typed as that network knows it, which for Telecel is without hyphens. */
function credit({ network, provider_ref }, ...more) {
  const request = simulators[network].promptFor(provider_ref)?.ref ?? provider_ref;
  return runCommand(
    env,
    'credit-lost-topup',
    `--network=${network}`,
    `--request=${request}`,
    `--account=${school.ward.account_id}`,
    ...more,
  );
}

beforeAll(async () => {
  simulators = await startSimulators();
  env = await liveEnvironment(simulators.env);
  const made = await addInventedSchool(env, 1);
  server = await spawnBackend(env, 'serve');
  school = schoolAt(server.url, made);
});
afterAll(() => Promise.all([server?.kill(), simulators?.close()]));

test('a restore loses the top-ups since the backup, but one that was open in it arrives by itself', async () => {
  openAtBackup = await start('mtn', 500);
  const DATABASE_URL = await restoredCopyOf(env.DATABASE_URL);
  await answer(openAtBackup, 'paid');
  for (const network of NETWORKS) lost[network] = await answer(await start(network, 1999), 'paid');
  declined = await answer(await start('mtn', 700), 'declined');
  unanswered = await start('telecel', 900);
  expect(await balance()).toBe(500 + 3 * 1999);

  await server.kill();
  env = { ...env, DATABASE_URL };
  expect((await runCommand(env, 'reconcile')).code).toBe(0);
  server = await spawnBackend(env, 'serve');
  await eventually(async () => expect(await balance()).toBe(500));
});

test('a late callback credits nothing, and leaves the request ID in the log', async () => {
  for (const network of NETWORKS) await callBack(lost[network]);
  const logged = () =>
    server
      .output()
      .match(/^.*callback for an unknown top-up.*$/gm)
      .map((line) => JSON.parse(line));
  await eventually(() =>
    expect(logged()).toMatchObject(
      NETWORKS.map((network) => ({ network, provider_ref: lost[network].provider_ref, claim: 'success' })),
    ),
  );
  expect(await balance()).toBe(500);
});

test('nothing is credited that the network does not confirm, or that is here already', async () => {
  const attempts = [
    [credit(declined), 'says failed'],
    [credit(unanswered, '--amount=9'), 'says pending'],
    [credit({ network: 'airteltigo', provider_ref: crypto.randomUUID() }), 'no such request'],
    [credit(lost.mtn, '--amount=199.90'), '19.99 was paid'],
    [credit(lost.telecel), 'reports no amount'],
    [credit(openAtBackup), 'here already'],
  ];
  for (const [attempt, why] of attempts) expect(await attempt).toMatchObject(refusal(why));
  expect(await balance()).toBe(500);
});

test.each(NETWORKS)(
  'the lost %s payment is credited once, though the command is run twice at once',
  async (network) => {
    const before = await balance();
    const runs = await times(2, () =>
      credit(lost[network], ...(network === 'telecel' ? ['--amount=19.99'] : [])),
    );
    expect(runs.sort((a, b) => a.code - b.code)).toMatchObject([
      { code: 0, stdout: expect.stringMatching(/^Credited GHS.19\.99/) },
      refusal('here already'),
    ]);
    await callBack(lost[network]);
    expect(await balance()).toBe(before + 1999);
  },
);

test('the books balance, the guardian is told, and each credit is audited', async () => {
  expect((await runCommand(env, 'reconcile')).code).toBe(0);
  expect(
    (await inboxOf(school.guardian)).filter(({ body }) => /missing from our records/.test(body)),
  ).toHaveLength(3);
  expect(
    await query(env.DATABASE_URL, `select 1 from audit_events where action = 'credited a lost top-up'`),
  ).toHaveLength(3);
});
