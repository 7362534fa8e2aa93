import { accountApi, authApi, MINUTE_MS, plus, recoveryApi } from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { staffAccountApi, staffSignInApi } from '@school-wallet/contract/staff';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { eventually, times } from '../support/backend';
import { createClient } from '../support/client';
import { query } from '../support/postgres';
import { spawnBackends } from '../support/process';
import { inventedAccount, NEW_PASSWORD, otherThan, recoveryOf } from '../support/recovery';
import { createSchool, PASSWORD } from '../support/school';

let cluster, school, guardian;
const urlOf = (index) => cluster.urls[index % 2];
const on = (index, person = guardian) => recoveryOf(urlOf(index), person);
const sql = (text, values) => query(cluster.env.DATABASE_URL, text, values);

function tally(answers) {
  const counts = {};
  for (const { code = 'ok' } of answers) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

async function waitAMinute() {
  const now = (await school.nobody.call(demoApi.sms)).headers.get('x-server-time');
  await school.nobody.ok(demoApi.moveClock, { body: { now: plus(now, MINUTE_MS) } });
}

beforeAll(async () => {
  cluster = await spawnBackends(2, { LOG_LEVEL: 'debug' });
});
afterAll(() => cluster.stop());
beforeEach(async () => {
  school = await createSchool(urlOf(0));
  guardian = school.guardian;
});

test('of fifty wrong codes at once five are compared, and then the right one is refused', async () => {
  const code = await on(0).getCode();
  const invented = inventedAccount();
  await on(0, invented).forgot();

  for (const person of [guardian, invented]) {
    const answers = await times(50, (index) => on(index, person).reset(otherThan(code, index)));
    expect(tally(answers)).toEqual({ invalid_code: 5, too_many_tries: 45 });
    expect(answers.flatMap(({ body }) => body.error.details.tries_left ?? []).sort()).toEqual([
      0, 1, 2, 3, 4,
    ]);
    expect((await on(1, person).reset(code)).code).toBe('too_many_tries');
  }
});

test('checks at once get five guesses on each code, and strangers use none of a known device', async () => {
  const owner = { ...guardian, known_device_token: (await guardian.session()).known_device_token };
  const [strangersCode, code] = [await on(0).getCode(), await on(1, owner).getCode()];
  const [strangers, owners] = await Promise.all([
    times(30, (index) => on(index).check(otherThan(strangersCode, index))),
    times(14, (index) => on(index, owner).check(index < 4 ? otherThan(code, index) : code)),
    times(10, (index) => on(index).logIn('not-it-1')),
  ]);
  expect([tally(strangers), tally(owners)]).toEqual([
    { invalid_code: 5, too_many_tries: 25 },
    { invalid_code: 4, ok: 10 },
  ]);
  expect((await on(0, owner).logIn(PASSWORD)).status).toBe(200);
});

test("of twenty requests at once for a phone's IDs, one is answered", async () => {
  const body = { phone: guardian.phone };
  const answers = await times(20, (index) =>
    createClient(urlOf(index)).call(recoveryApi.accountIds, { body }),
  );
  expect(tally(answers)).toEqual({ ok: 1, too_soon: 19 });
});

test("unlinking one guardian while the other's number changes leaves no student on a lost SIM", async () => {
  const { staff, guardian: leaving, otherGuardian, wards, id } = await createSchool(urlOf(0), { wards: 8 });
  await sql(`update users set phone = $1 where school_id = $2 and role = 'student'`, [leaving.phone, id]);
  await staff.session();
  await Promise.all([
    ...wards.map((ward) =>
      staff.ok(staffAccountApi.unlink, { params: { id: ward.id, guardian_id: leaving.id } }),
    ),
    staff.ok(staffSignInApi.changePhone, {
      url: urlOf(1),
      params: otherGuardian,
      body: { phone: '0551230002' },
    }),
  ]);
  expect(
    await sql(`select distinct phone from users where school_id = $1 and role = 'student'`, [id]),
  ).toEqual([{ phone: '0551230002' }]);
});

test("guesses at once stop at the day's tenth", async () => {
  for (let round = 0; round < 2; round++) {
    await on(0).guessWrong(4, await on(1).getCode());
    await waitAMinute();
  }
  const code = await on(0).getCode();
  const answers = await times(30, (index) => on(index).reset(otherThan(code, index)));
  expect(tally(answers)).toEqual({ invalid_code: 2, too_many_tries: 28 });
});

test('of twenty requests at once, one sends a code', async () => {
  for (const person of [guardian, inventedAccount()]) {
    expect(tally(await times(20, (index) => on(index, person).forgot()))).toEqual({ ok: 1, too_soon: 19 });
  }
  expect(await sql('select from sms_messages where user_id = $1', [guardian.id])).toHaveLength(1);
});

test('forty accounts on one phone, asking at once, are sent twenty codes', async () => {
  const { id, wards } = await createSchool(urlOf(0), { wards: 40 });
  const { phone } = wards[0];
  await sql('update users set phone = $1 where school_id = $2', [phone, id]);
  expect(tally(await times(40, (index) => on(index, wards[index]).forgot()))).toEqual({ ok: 40 });
  expect(
    await sql(`select from sms_messages where phone = $1 and status <> 'withheld'`, [phone]),
  ).toHaveLength(20);
});

test('the right code, used ten times at once, sets one password', async () => {
  const code = await on(0).getCode();
  const answers = await times(10, (index) => on(index).reset(code, `${NEW_PASSWORD}-${index}`));
  expect(tally(answers)).toEqual({ ok: 1, code_expired: 9 });
  const winner = answers.findIndex(({ status }) => status === 204);
  expect((await on(0).logIn(`${NEW_PASSWORD}-${winner}`)).status).toBe(200);
});

test('one reset, repeated at once under its key, succeeds each time and happens once', async () => {
  const code = await on(0).getCode();
  const answers = await times(10, (index) => on(index).reset(code, NEW_PASSWORD, { key: 'the-same-key' }));
  expect(tally(answers)).toEqual({ ok: 10 });
  expect(
    await sql(`select from sms_messages where user_id = $1 and kind = 'password_reset'`, [guardian.id]),
  ).toHaveLength(1);
});

test('a reset racing logins, a refresh and a password change leaves one winner and no old session', async () => {
  const { wards } = await createSchool(urlOf(0), { wards: 12 });
  for (const [round, ward] of wards.entries()) {
    const { access_token, refresh_token } = await ward.session();
    const code = await on(round, ward).getCode();
    const change = createClient(urlOf(round + 1), access_token).call(authApi.changePassword, {
      body: { current_password: PASSWORD, new_password: 'the-other-5-one' },
    });
    const logins = times(3, (index) => on(index, ward).logIn(PASSWORD));
    // A change hashes twice before it writes, so the reset starts later each round to meet it at every stage.
    await new Promise((resolve) => setTimeout(resolve, round * 10));
    const [reset, changed, refreshed, loggedIn] = await Promise.all([
      on(round, ward).reset(code),
      change,
      school.nobody.call(authApi.refresh, { body: { refresh_token } }),
      logins,
    ]);

    expect([reset, changed, refreshed, ...loggedIn].filter(({ status }) => status >= 500)).toEqual([]);
    expect(tally([reset, changed]).ok).toBe(1);
    const ended = reset.status === 204 ? [...loggedIn, refreshed] : loggedIn;
    for (const { body } of ended.filter(({ status }) => status === 200))
      expect((await createClient(urlOf(0), body.access_token).call(accountApi.me)).status).toBe(401);
  }
});

test('no table, waiting message or log holds a code or a password', async () => {
  async function everythingKept() {
    const tables = await sql(`
      select format('%I.%I', schemaname, tablename) as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema')`);
    expect(tables.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['public.sms_messages', 'public.recoveries', 'public.demo_sms']),
    );
    const rows = await sql(
      tables.map(({ name }) => `select kept::text from ${name} kept`).join(' union all '),
    );
    return [...rows.map(({ kept }) => kept), ...cluster.backends.map((backend) => backend.output())].join(
      '\n',
    );
  }

  // With the demo phone refusing, the first SMS stays in the outbox and its failure reaches the log.
  await sql('alter table demo_sms add constraint broken check (false) not valid');
  await on(0).forgot();
  await eventually(async () => expect(await everythingKept()).toContain('background work failed'));
  expect(
    await sql(`select from sms_messages where user_id = $1 and status = 'waiting'`, [guardian.id]),
  ).toHaveLength(1);
  const whileWaiting = await everythingKept();
  await sql('alter table demo_sms drop constraint broken');
  const replaced = await on(0).codeAfter(waitAMinute);

  const code = await on(1).getCode();
  const whileLive = await everythingKept();
  await on(0).reset(replaced);
  await on(1).reset(code, 'password1');
  await on(0).reset(`${code}x`);
  await sql(`alter table users add constraint broken check (false) not valid`);
  expect((await on(1).reset(code)).status).toBe(500);
  await sql('alter table users drop constraint broken');
  expect((await on(0).reset(code)).status).toBe(204);
  expect((await on(1).logIn(NEW_PASSWORD)).status).toBe(200);

  const kept = [whileWaiting, whileLive, await everythingKept()].join('\n');
  expect(kept).toContain(guardian.account_id);
  expect(kept).toContain('request failed');
  // Six digits also occur by chance inside hashes, ids and fractions of a second.
  const secret = new RegExp(`(?<![\\w.-])(${code}|${replaced})x?\\b|${NEW_PASSWORD}|password1`);
  expect(kept.split('\n').filter((line) => secret.test(line))).toEqual([]);
});
