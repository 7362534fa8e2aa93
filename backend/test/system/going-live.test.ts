import {
  accountApi,
  authApi,
  limitApi,
  NETWORKS,
  tillApi,
  topUpApi,
  wristbandApi,
} from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { rosterApi, staffBandApi, staffMerchantApi, staffSchoolApi } from '@school-wallet/contract/staff';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { deliver, startSimulators } from '../networks/simulators';
import { about } from '../staff/office';
import { eventually } from '../support/backend';
import { createClient } from '../support/client';
import { startKannel } from '../support/kannel';
import { liveEnvironment, restoredCopyOf, runCommand, runPostgresProgram } from '../support/live';
import { query } from '../support/postgres';
import { spawnBackend } from '../support/process';
import { codeIn, NEW_PASSWORD, otherThan, recoveryOf } from '../support/recovery';
import { PASSWORD, PIN, staffAt, userAt } from '../support/school';

// One school's story from an empty database, so each test builds on those before it. The people are invented.
const PHONE = '0240000101';
const SERIAL = 'LIVE234567';
const ROSTER = `admission_number,student_name,guardian_name,guardian_phone,relationship
A1,Abena Invented,Esi Invented,${PHONE},mother
`;

let simulators, kannel, env, server, school, staff, slip, guardian, ward, tillKey;

const everyTable = async () => (await runPostgresProgram('pg_dump', '--data-only', env.DATABASE_URL)).stdout;
const buy = (amount_minor, url = server.url) =>
  createClient(url, tillKey).call(tillApi.purchase, { body: { serial: SERIAL, pin: PIN, amount_minor } });
const wardNow = async () => (await guardian.ok(accountApi.wards)).items[0];

beforeAll(async () => {
  [simulators, kannel] = await Promise.all([startSimulators(), startKannel()]);
  env = await liveEnvironment({ ...simulators.env, ...kannel.env, LOG_LEVEL: 'debug' });
  server = await spawnBackend(env, 'serve');
});
afterAll(() => Promise.all([server?.kill(), kannel?.stop(), simulators?.close()]));

afterEach(async () => {
  for (const endpoint of Object.values(demoApi)) {
    const { status } = await createClient(server.url).call(endpoint, {
      params: { topup_id: crypto.randomUUID() },
    });
    expect(status, endpoint.path).toBe(404);
  }
});

test('the operator creates a school and its staff, and nothing is seeded', async () => {
  school = { id: (await runCommand(env, 'school', 'create', 'Invented Basic School')).field('School id') };
  const created = await runCommand(env, 'staff', 'create', 'bursar', '--school', school.id);
  staff = staffAt(server.url, { username: 'bursar', password: created.field('Password') });
  expect(await staff.ok(staffSchoolApi.reconcile, about(school))).toMatchObject({ wallets_checked: 0 });
  expect(await query(env.DATABASE_URL, 'select name from schools')).toEqual([
    { name: 'Invented Basic School' },
  ]);
});

test('staff import a roster and set up a canteen, and a parent signs in with her slip', async () => {
  const file = about(school, Buffer.from(ROSTER), { headers: { 'content-type': 'text/csv' } });
  slip = (await staff.ok(rosterApi.upload, file)).slips.find(({ role }) => role === 'guardian');
  const canteen = await staff.ok(
    staffMerchantApi.add,
    about(school, { name: 'Canteen', category: 'meals', approved: true }),
  );
  tillKey = (await staff.ok(staffMerchantApi.issueKey, about(canteen, { label: 'Till 1' }))).key;
  await staff.ok(staffBandApi.load, about(school, { serials: [SERIAL] }));

  guardian = userAt(server.url, slip);
  expect(await guardian.session()).toMatchObject({ must_change_password: true });
  ward = await wardNow();
  expect(ward).toMatchObject({ full_name: 'Abena Invented', wallet: { balance_minor: 0 } });
});

test('she tops up on each network', async () => {
  for (const network of NETWORKS) {
    const simulator = simulators[network];
    const body = { target_wallet_id: ward.wallet.id, network, msisdn: PHONE, amount_minor: 1999 };
    const topUp = await guardian.ok(topUpApi.start, { body });
    await eventually(() => expect(simulator.prompts()).toHaveLength(1));
    simulator.settle(topUp.provider_ref, 'paid');
    const callback = simulator.callbackFor(topUp.provider_ref);
    expect(callback.url ?? server.url).toContain(server.url);
    await deliver(callback, server.url, network);
    await eventually(async () =>
      expect((await guardian.ok(topUpApi.get, about(topUp))).status).toBe('success'),
    );
  }
  expect((await wardNow()).wallet.balance_minor).toBe(5997);
});

test('she sets a limit, and the till keeps to it', async () => {
  await guardian.ok(limitApi.save, about(ward, { daily_minor: 1000 }));
  await guardian.ok(wristbandApi.activate, about(ward, { serial: SERIAL, pin: PIN }));
  expect((await buy(800)).body).toMatchObject({ amount_minor: 800 });
  expect((await buy(500)).code).toBe('limit_exceeded');
});

test('she recovers her password through a link that was down, and no secret is left anywhere', async () => {
  const recovery = recoveryOf(server.url, slip);
  const codeMessage = async () =>
    (await query(env.DATABASE_URL, `select status, detail from sms_messages where kind = 'reset_code'`))[0];
  // The alert about the refused purchase goes out first.
  await kannel.messageTo(PHONE);
  await kannel.disconnect();
  expect((await recovery.forgot()).status).toBe(200);
  await eventually(async () =>
    expect(await codeMessage()).toEqual({ status: 'waiting', detail: 'HTTP 503 Temporal failure' }),
  );
  const tablesWhileWaiting = await everyTable();

  await kannel.connect();
  const code = codeIn((await kannel.messageTo(PHONE, /\d{6}/)).text);
  await eventually(async () => expect((await codeMessage()).status).toBe('delivered'));
  expect((await recovery.reset(otherThan(code))).code).toBe('invalid_code');
  expect((await recovery.reset(code)).code).toBeUndefined();
  await kannel.messageTo(PHONE, /was just reset/);
  expect((await recovery.logIn(PASSWORD)).status).toBe(401);
  const session = (await recovery.logIn(NEW_PASSWORD)).body;
  expect(session.role).toBe('guardian');
  guardian.password = NEW_PASSWORD;

  const places = {
    tablesWhileWaiting,
    tables: await everyTable(),
    backendLog: server.output(),
    kannelLog: kannel.logs(),
  };
  expect(places.tables).toContain('COPY public.sms_messages');
  expect(places.backendLog).toContain(`"route":"/auth/reset"`);
  expect(places.kannelLog).toContain('Message rejected by bearerbox');
  const secrets = [
    ...[
      NEW_PASSWORD,
      PASSWORD,
      slip.password,
      staff.password,
      tillKey,
      session.access_token,
      session.refresh_token,
    ],
    ...['SECRET_KEY', 'KANNEL_PASSWORD', 'MTN_API_KEY', 'TELECEL_API_KEY', 'AIRTELTIGO_CLIENT_SECRET'].map(
      (name) => env[name],
    ),
  ];
  for (const [place, text] of Object.entries(places)) {
    // Six digits can turn up by chance inside a hash or a time, so only a code that stands alone counts.
    expect(new RegExp(`(?<![\\w.])${code}(?!\\w)`).test(text), `the code in ${place}`).toBe(false);
    expect(
      secrets.filter((secret) => text.includes(secret)),
      place,
    ).toEqual([]);
  }
});

test('the books balance, also in a backup restored into an empty database', async () => {
  expect(await staff.ok(staffSchoolApi.reconcile, about(school))).toEqual({
    balanced: true,
    wallets_checked: 2,
    problems: [],
  });

  const restored = { ...env, DATABASE_URL: await restoredCopyOf(env.DATABASE_URL), PORT: '0' };
  expect(await runCommand(restored, 'reconcile')).toMatchObject({
    code: 0,
    stdout: 'Balanced. Wallets checked: 2.\n',
  });

  const second = await spawnBackend(restored, 'serve');
  onTestFinished(second.kill);
  expect((await buy(201, second.url)).code).toBe('limit_exceeded');
  expect((await buy(200, second.url)).body).toMatchObject({ amount_minor: 200 });
  const body = { account_id: slip.account_id, password: NEW_PASSWORD };
  expect((await createClient(second.url).call(authApi.login, { body })).status).toBe(200);

  await query(restored.DATABASE_URL, 'update wallets set balance_minor = balance_minor + 1');
  expect(await runCommand(restored, 'reconcile')).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/^NOT balanced/),
  });
});
