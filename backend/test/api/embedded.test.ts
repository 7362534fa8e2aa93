import fs, { rmSync } from 'node:fs';
import { authApi, MINUTE_MS, plus } from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { staffSchoolApi } from '@school-wallet/contract/staff';
import { afterAll, expect, test } from 'vitest';
import { openEmbedded } from '../../src/platform/database/embedded';
import { createLog } from '../../src/platform/log';
import { eventually, times } from '../support/backend';
import { spyOnBuiltin } from '../support/builtins';
import { createClient } from '../support/client';
import { freePorts } from '../support/ports';
import { spawnBackend, testEnvironment } from '../support/process';
import { createSchool, staffAt } from '../support/school';

const [port] = await freePorts(1);
const env = await testEnvironment({ DATABASE_URL: '', DEMO_SAMPLE: 'true', PORT: String(port) });
let backend;
afterAll(async () => {
  await backend?.kill();
  rmSync(env.DATA_DIR, { recursive: true, force: true });
});

test('demo mode on the embedded database survives kill -9 with nothing acknowledged lost', async () => {
  backend = await spawnBackend(env);
  const nobody = createClient(backend.url);
  const sample = await nobody.ok(demoApi.sample);
  const logins = await Promise.all(sample.users.map((body) => nobody.ok(authApi.login, { body })));
  expect(logins.filter((login) => login.must_change_password)).toHaveLength(1);
  await expect(spawnBackend({ ...env, PORT: '0' })).rejects.toMatchObject({
    code: 1,
    message: expect.stringContaining('Another School Wallet process'),
  });

  const school = await createSchool(backend.url);
  const [buyer, waiting] = school.wards;
  await school.equip(buyer, 10_000);
  const { body: topUp } = await school.startTopUp(waiting, 5000);
  const { now } = await nobody.ok(demoApi.moveClock, { body: { now: plus(topUp.created_at, MINUTE_MS) } });
  await school.answerPrompt(topUp, 'approve', 0);

  const acknowledged = new Map();
  await times(4, async (till) => {
    for (let sale = 0; sale < 100; sale += 1) {
      const answer = await school.buy(buyer, 1, { key: `${till}-${sale}` }).catch(() => undefined);
      if (!answer) return;
      if (acknowledged.set(`${till}-${sale}`, answer.body).size === 30) backend.kill();
    }
  });
  await backend.kill();

  backend = await spawnBackend(env);
  const references = (await school.historyOf(buyer)).map(({ reference }) => reference);
  expect(references).toEqual(
    expect.arrayContaining([...acknowledged.values()].map(({ reference }) => reference)),
  );
  for (const [key, receipt] of acknowledged)
    expect((await school.buy(buyer, 1, { key })).body).toEqual(receipt);
  await eventually(async () => expect(await school.balanceOf(waiting)).toBe(5000));
  expect((await nobody.call(demoApi.moveClock, { body: { now } })).status).toBe(400);
  expect(await nobody.ok(demoApi.sample)).toEqual(sample);
  const support = staffAt(
    backend.url,
    sample.staff.find(({ username }) => username === 'support'),
  );
  expect(await support.ok(staffSchoolApi.reconcileAll)).toMatchObject({ balanced: true, wallets_checked: 9 });
  expect(await backend.stop()).toBe(0);
}, 240_000);

test('a commit on the embedded database reaches the disk', async () => {
  const fsync = spyOnBuiltin(fs, 'fsyncSync');
  const database = await openEmbedded(env.DATA_DIR, createLog('silent'));
  fsync.mockClear();
  await database.pool.query('create table written ()');
  expect(fsync).toHaveBeenCalled();
  await database.close();
});
