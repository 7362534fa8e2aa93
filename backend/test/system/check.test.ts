import { NETWORKS } from '@school-wallet/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSimulators } from '../networks/simulators';
import { telecelAnswer } from '../networks/simulators/telecel';
import { startKannel } from '../support/kannel';
import { liveEnvironment, runCommand } from '../support/live';
import { query } from '../support/postgres';

const PARTS = ['Database', 'MTN', 'Telecel', 'AirtelTigo', 'Kannel'];
let simulators, kannel, bare, env;

beforeAll(async () => {
  [simulators, kannel, bare] = await Promise.all([startSimulators(), startKannel(), liveEnvironment()]);
  env = { ...bare, ...simulators.env, ...kannel.env };
});
afterAll(() => Promise.all([kannel?.stop(), simulators?.close()]));

/** The settings that each part's line names, when every part is at fault. */
async function blamedWith(changes) {
  const { code, stdout, stderr, field } = await runCommand({ ...env, ...changes }, 'check');
  expect([code, ...PARTS.map(field)]).toEqual([1, ...PARTS.map(() => expect.stringMatching(/^FAULT/))]);
  expect(stdout + stderr).not.toContain('hidden');
  return PARTS.map((part) =>
    field(part)
      .match(/\b[A-Z]+_[A-Z_]+/g)
      .join(' '),
  );
}

test('right settings pass, and nothing is migrated, charged or sent', async () => {
  const { code, field } = await runCommand(env, 'check');
  expect([code, ...PARTS.map(field)]).toEqual([0, ...PARTS.map(() => expect.stringMatching(/^ok/))]);
  expect(field('Database')).toMatch(/will apply: \d+/);
  expect(await query(env.DATABASE_URL, `select 1 from pg_tables where schemaname = 'public'`)).toEqual([]);
  for (const network of NETWORKS)
    expect(simulators[network].calls.map(({ kind }) => kind)).toEqual(['token', 'status']);
  expect(kannel.messages()).toEqual([]);
});

test('wrong secrets are named and never quoted', async () => {
  await runCommand(env, 'migrate');
  expect(
    await blamedWith({
      SECRET_KEY: `${env.SECRET_KEY}hidden`,
      MTN_API_KEY: 'hidden',
      TELECEL_API_KEY: 'hidden',
      AIRTELTIGO_CLIENT_SECRET: 'hidden',
      KANNEL_PASSWORD: 'hidden',
    }),
  ).toEqual([
    'SECRET_KEY',
    'MTN_API_USER MTN_API_KEY',
    'TELECEL_API_KEY TELECEL_PUBLIC_KEY TELECEL_ORIGIN',
    'AIRTELTIGO_CLIENT_ID AIRTELTIGO_CLIENT_SECRET',
    'KANNEL_USERNAME KANNEL_PASSWORD',
  ]);
});

test('so are the settings that go with each call', async () => {
  const changes = {
    DATABASE_URL: `${env.DATABASE_URL}_absent`,
    MTN_SUBSCRIPTION_KEY: 'hidden',
    TELECEL_SHORT_CODE: '999999',
    AIRTELTIGO_API_KEY: 'hidden',
    KANNEL_URL: `${env.KANNEL_URL}/elsewhere`,
  };
  expect(await blamedWith(changes)).toEqual(Object.keys(changes));
});

test('an address where nothing, or something else, answers is named', async () => {
  const closed = bare.KANNEL_URL;
  expect(
    await blamedWith({
      DATABASE_URL: closed.replace('http://', 'postgres://wallet:hidden@'),
      MTN_URL: closed,
      TELECEL_URL: env.MTN_URL,
      AIRTELTIGO_URL: env.MTN_URL,
      KANNEL_URL: closed,
    }),
  ).toEqual(['DATABASE_URL', 'MTN_URL', 'TELECEL_URL', 'AIRTELTIGO_URL AIRTELTIGO_TOKEN_URL', 'KANNEL_URL']);
});

test('a status query that Telecel has not enabled is a fault of the account', async () => {
  simulators.telecel.inject('status', telecelAnswer(400, 'INS-997'));
  const { code, field } = await runCommand(env, 'check');
  expect([code, field('Database')]).toEqual([1, 'ok. It is up to date.']);
  expect(field('Telecel')).toMatch(/^FAULT.*your account.*INS-997/);
});

test('a network may be left out, but not all three', async () => {
  const [one, none] = await Promise.all(
    [simulators.mtn.env, {}].map((network) => runCommand({ ...bare, ...kannel.env, ...network }, 'check')),
  );
  expect([one.code, one.field('Telecel')]).toEqual([0, expect.stringMatching(/^off/)]);
  expect([none.code, none.field('Networks')]).toEqual([1, expect.stringMatching(/nobody can top up/)]);
});
