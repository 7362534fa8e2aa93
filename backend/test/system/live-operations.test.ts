import { connect } from 'node:net';
import { rmSync } from 'node:fs';
import { authApi } from '@school-wallet/contract';
import { staffSessionApi } from '@school-wallet/contract/staff';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { eventually } from '../support/backend';
import { createClient } from '../support/client';
import { liveEnvironment, runCommand } from '../support/live';
import { query } from '../support/postgres';
import { spawnBackend, testEnvironment } from '../support/process';

const refusal = (sentence) => ({ code: 1, stderr: expect.stringMatching(sentence) });

test('serve names every missing setting at once', async () => {
  const { code, stderr } = await runCommand({ MTN_API_KEY: 'hidden', SECRET_KEY: 'hidden' }, 'serve');
  expect(code).toBe(1);
  expect([...stderr.matchAll(/^ {2}(\w+) is missing$/gm)].map(([, name]) => name)).toEqual([
    ...['MTN_ENVIRONMENT', 'MTN_URL', 'MTN_SUBSCRIPTION_KEY', 'MTN_API_USER'],
    ...['DATABASE_URL', 'PUBLIC_URL', 'KANNEL_URL', 'KANNEL_PASSWORD', 'SMS_SENDER'],
  ]);
  expect(stderr).toContain('SECRET_KEY must be at least 32 random characters');
  expect(stderr).not.toContain('hidden');
});

test('a database that is away gets a sentence, without its password', async () => {
  const env = await liveEnvironment();
  const DATABASE_URL = env.KANNEL_URL.replace('http://', 'postgres://wallet:hidden@');
  const { code, stderr } = await runCommand({ ...env, DATABASE_URL }, 'serve');
  expect(code).toBe(1);
  expect(stderr).toMatch(/^Cannot reach the database at DATABASE_URL: connect ECONNREFUSED [\d.:]+\n$/);
});

test('live mode refuses a demo database', async () => {
  const demo = await testEnvironment();
  onTestFinished(() => rmSync(demo.DATA_DIR, { recursive: true }));
  await (await spawnBackend(demo)).stop();
  const env = await liveEnvironment({ DATABASE_URL: demo.DATABASE_URL });
  expect(await runCommand(env, 'serve')).toMatchObject(refusal('made in demo mode'));
  expect((await runCommand(env, 'check')).field('Database')).toMatch(
    /^FAULT.*DATABASE_URL was made in demo mode/,
  );
});

describe('a running server', () => {
  let env, server;
  const run = (...args) => runCommand(env, ...args);
  const logIn = (username, password) =>
    createClient(server.url).call(staffSessionApi.login, { body: { username, password } });

  beforeAll(async () => {
    env = await liveEnvironment({ METRICS_PORT: '0', LOG_LEVEL: 'info' });
    server = await spawnBackend(env, 'serve');
  });
  afterAll(() => server?.kill());

  test('its database refuses demo mode and another secret, and its port a second server', async () => {
    const demo = await testEnvironment({ DATABASE_URL: env.DATABASE_URL });
    onTestFinished(() => rmSync(demo.DATA_DIR, { recursive: true }));
    expect(
      await Promise.all([
        runCommand(demo, 'demo'),
        runCommand({ ...env, SECRET_KEY: `${env.SECRET_KEY}0` }, 'migrate'),
        run('serve'),
      ]),
    ).toMatchObject([
      refusal('made in live mode'),
      refusal('^SECRET_KEY is not the one'),
      refusal('^Cannot listen'),
    ]);
  });

  test('disabling and resetting staff end their sessions, and are audited', async () => {
    const first = (await run('staff', 'create', ' Efua ', '--support')).field('Password');
    const me = (session) => createClient(server.url, session.body.access_token).call(staffSessionApi.me);
    const session = await logIn('efua', first);
    expect((await me(session)).body).toMatchObject({ username: 'efua', role: 'support' });

    await run('staff', 'disable', 'EFUA');
    expect([(await me(session)).status, (await logIn('efua', first)).status]).toEqual([401, 401]);
    for (let tries = 0; tries < 5; tries++) await logIn('efua', 'wrong-password-1');

    const second = (await run('staff', 'reset', 'efua')).field('Password');
    expect([(await me(session)).status, (await logIn('efua', first)).status]).toEqual([401, 401]);
    expect((await logIn('efua', second)).status).toBe(200);
    expect(
      await query(env.DATABASE_URL, `select action from audit_events where actor = 'operator' order by seq`),
    ).toEqual(['created staff', 'disabled staff', 'reset staff'].map((action) => ({ action })));
  });

  test('a mistaken command says why and changes nothing', async () => {
    const id = (await run('school', 'create', 'Akwaaba Basic', '--phone', '+233 24 123 4567')).field(
      'School id',
    );
    const answers = await Promise.all([
      run('school', 'create', 'akwaaba basic'),
      run('staff', 'create', 'yaw'),
      run('staff', 'create', 'yaw', '--school', crypto.randomUUID()),
      run('staff', 'create', 'efua', '--school', id),
      run('staff', 'reset', 'yaw'),
    ]);
    expect(answers).toMatchObject(
      [
        'already a school',
        'Give --school',
        'No school has that id',
        'is taken',
        'Nobody has the username',
      ].map(refusal),
    );
    expect(await Promise.all([run('school', 'list'), run('staff', 'list')])).toMatchObject([
      { stdout: `${id}\tAkwaaba Basic\n` },
      { stdout: 'efua\tsupport\tactive\n' },
    ]);
  });

  test('metrics are on their own port only', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
    const metrics = await (await fetch(/Metrics: (\S+)/.exec(server.output())[1])).text();
    expect(metrics).toContain(
      'school_wallet_request_seconds_count{method="POST",route="/admin/login",status="200"} 2',
    );
    expect(metrics).toContain('school_wallet_topups_needing_staff 0');
    expect(metrics).toContain('school_wallet_sms_waiting 0');
  });

  test('on SIGTERM it finishes the request in flight, waits for no unused connection, and exits 0', async () => {
    connect(Number(new URL(server.url).port), '127.0.0.1').resume();
    const blocker = new pg.Client(env.DATABASE_URL);
    await blocker.connect();
    await blocker.query('begin; lock table staff');
    const inFlight = logIn('efua', 'wrong-password-1');
    const waiting = `select 1 from pg_locks where not granted and database = (select oid from pg_database where datname = current_database())`;
    await eventually(async () => expect(await query(env.DATABASE_URL, waiting)).toHaveLength(1));

    const exit = server.stop();
    await eventually(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
    await blocker.end();
    expect((await inFlight).code).toBe('invalid_credentials');
    expect(await exit).toBe(0);
  });

  test('a lost secret can be replaced, but only on purpose', async () => {
    const replaced = { ...env, SECRET_KEY: `${env.SECRET_KEY}0` };
    expect((await runCommand(replaced, 'adopt-secret')).code).toBe(1);
    expect((await runCommand(replaced, 'adopt-secret', '--every-band-needs-a-new-pin')).code).toBe(0);
    expect(await Promise.all([runCommand(replaced, 'migrate'), run('migrate')])).toMatchObject([
      { code: 0 },
      { code: 1 },
    ]);
  });
});

test.each([
  ['is the one that the proxy saw', '', [401, 429, 401]],
  ['cannot be claimed by a caller who is not the proxy', '192.0.2.1', [401, 429, 429]],
])('the client’s address %s', async (_, TRUST_PROXY, statuses) => {
  const server = await spawnBackend(
    await liveEnvironment({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY }),
    'serve',
  );
  onTestFinished(server.kill);
  const answers = [];
  for (const forwardedFor of ['198.51.100.1', '203.0.113.9, 198.51.100.1', '198.51.100.2']) {
    answers.push(
      await createClient(server.url).call(authApi.logout, { headers: { 'x-forwarded-for': forwardedFor } }),
    );
  }
  expect(answers.map(({ status }) => status)).toEqual(statuses);
});
