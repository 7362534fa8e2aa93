import { accountApi, authApi, DAY_MS, HOUR_MS, MINUTE_MS, walletApi } from '@school-wallet/contract';
import { staffSessionApi } from '@school-wallet/contract/staff';
import { beforeEach, describe, expect, test } from 'vitest';
import { eventually, times, useBackend } from '../support/backend';
import { PASSWORD } from '../support/school';

const backend = useBackend();
let school, user;
beforeEach(async () => {
  school = await backend.school({ wards: 1 });
  user = school.guardian;
});

const logIn = (password = user.password, account_id = user.account_id) =>
  school.nobody.call(authApi.login, { body: { account_id, password } });
const newSession = async () => (await logIn()).body;
const refresh = ({ refresh_token }) => school.nobody.call(authApi.refresh, { body: { refresh_token } });
const statusOf = async ({ access_token }, endpoint = accountApi.me) =>
  (await backend.client(access_token).call(endpoint)).status;
const change = ({ access_token }, current_password, new_password) =>
  backend.client(access_token).call(authApi.changePassword, { body: { current_password, new_password } });
async function inTurn(count, act) {
  const answers = [];
  while (answers.length < count) answers.push(await act());
  return answers;
}

describe('passwords', () => {
  test('a temporary one opens only /me until it is changed, which ends the other sessions', async () => {
    const [session, other] = [
      (await logIn(user.password, ` ${user.account_id.toLowerCase()} `)).body,
      await newSession(),
    ];
    expect(session).toMatchObject({ role: 'guardian', must_change_password: true });
    expect([await statusOf(session), await statusOf(session, accountApi.wards)]).toEqual([200, 403]);

    expect((await change(session, user.password, PASSWORD)).status).toBe(204);
    expect([
      await statusOf(session, accountApi.wards),
      await statusOf(other),
      (await refresh(other)).status,
    ]).toEqual([200, 401, 401]);
    expect([
      (await logIn(user.password)).status,
      (await logIn(`${PASSWORD} `)).status,
      (await logIn(PASSWORD)).status,
    ]).toEqual([401, 401, 200]);
  });

  test('a temporary one lapses in 30 days', async () => {
    backend.advance(30 * DAY_MS - 1);
    expect((await logIn()).status).toBe(200);
    backend.advance(1);
    expect((await logIn()).body.error).toMatchObject({
      code: 'invalid_credentials',
      message: expect.stringContaining('lapsed'),
    });
  });

  test('a new one may not be short, common, the account ID or the current one', async () => {
    const session = await newSession();
    for (const weak of ['abc1', 'onlyletters', 'Password1', user.account_id, user.password]) {
      expect((await change(session, user.password, weak)).code).toBe('weak_password');
    }
    expect((await change(session, 'not-mine-1', PASSWORD)).code).toBe('wrong_password');
  });
});

describe('the lock', () => {
  test('starts at the fifth wrong password, is neither passed nor extended, and ends after 15 minutes', async () => {
    const session = await newSession();
    expect((await inTurn(5, () => logIn('wrong'))).map(({ status }) => status)).toEqual([
      401, 401, 401, 401, 423,
    ]);
    backend.advance(14 * MINUTE_MS);
    await logIn('wrong');
    const during = await logIn();
    expect([during.code, during.body.error.details.retry_after_s, during.headers.get('retry-after')]).toEqual(
      ['locked', 60, '60'],
    );
    expect([await statusOf(session), (await refresh(session)).status]).toEqual([200, 200]);
    backend.advance(MINUTE_MS);
    expect([(await logIn('wrong')).status, (await logIn()).status]).toEqual([401, 200]);
  });

  test('counts only wrong passwords in a row', async () => {
    await inTurn(4, () => logIn('wrong'));
    await logIn();
    expect((await inTurn(4, () => logIn('wrong'))).at(-1).status).toBe(401);
  });

  test('treats an unknown ID like a real one', async () => {
    const bodies = async (id) =>
      (await inTurn(6, () => logIn('wrong', id))).map(({ status, body }) => [status, body]);
    expect(await bodies('NBDYHASTHS')).toEqual(await bodies(user.account_id));
  });

  test('of twenty guesses at once, only four are told that they are wrong', async () => {
    const answers = await times(20, () => logIn('wrong'));
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(4);
  });

  test('counts wrong passwords at Send and change-password too', async () => {
    const session = await user.session();
    const body = { ward_id: school.ward.id, amount_minor: 1, password: 'wrong' };
    await inTurn(2, () => user.call(walletApi.transfer, { body }));
    await inTurn(2, () => change(session, 'wrong', 'another-pass-9'));
    const onThisDevice = {
      account_id: user.account_id,
      known_device_token: (await user.session()).known_device_token,
    };
    const fifth = await backend
      .client()
      .call(authApi.login, { body: { ...onThisDevice, password: 'wrong' } });
    expect(fifth.status).toBe(423);
    expect((await user.call(walletApi.transfer, { body: { ...body, password: PASSWORD } })).status).toBe(423);
  });

  test('binds staff as well', async () => {
    const attempt = (password) =>
      school.nobody.call(staffSessionApi.login, { body: { username: school.staff.username, password } });
    await inTurn(5, () => attempt('wrong'));
    expect((await attempt(school.staff.password)).status).toBe(423);
  });
});

describe('sessions', () => {
  test('a refresh token works again until its successor is used, and after that ends the session', async () => {
    const first = await newSession();
    await refresh(first);
    const second = (await refresh(first)).body;
    const third = (await refresh(second)).body;
    expect(await statusOf(third)).toBe(200);
    expect((await refresh(first)).status).toBe(401);
    expect([await statusOf(third), (await refresh(third)).status]).toEqual([401, 401]);
  });

  test('end after 30 minutes without a request, and a request puts that off', async () => {
    const [active, idle, staff] = [await newSession(), await newSession(), await school.staff.session()];
    backend.advance(10 * MINUTE_MS);
    await statusOf(active);
    backend.advance(20 * MINUTE_MS);
    expect([(await refresh(idle)).status, await statusOf(staff, staffSessionApi.me)]).toEqual([401, 401]);
    expect([await statusOf(active), (await refresh(active)).status]).toEqual([401, 200]);
  });

  test('end after 12 hours however busy', async () => {
    let session = await newSession();
    for (let elapsed = 20 * MINUTE_MS; elapsed < 12 * HOUR_MS; elapsed += 20 * MINUTE_MS) {
      backend.advance(20 * MINUTE_MS);
      session = (await refresh(session)).body;
    }
    backend.advance(20 * MINUTE_MS - 1);
    session = (await refresh(session)).body;
    expect(await statusOf(session)).toBe(200);
    backend.advance(1);
    expect([await statusOf(session), (await refresh(session)).status]).toEqual([401, 401]);
  });

  test('end at logout, and no token works as another kind', async () => {
    const session = await newSession();
    expect(await statusOf({ access_token: session.refresh_token })).toBe(401);
    expect((await refresh({ refresh_token: session.access_token })).status).toBe(401);
    await backend.client(session.access_token).ok(authApi.logout);
    expect([await statusOf(session), (await refresh(session)).status]).toEqual([401, 401]);
  });
});

test('pruning removes dead sessions, old counts and keys that moved no money, and keeps those that did', async () => {
  await school.equip(school.ward, 1000);
  await Promise.all([logIn('wrong'), school.buy(school.ward, 5000)]);
  const sale = await school.buy(school.ward, 100, { key: 'sale' });
  backend.advance(31 * DAY_MS);
  await eventually(async () => {
    expect(
      await backend.sql`select from sessions union all select from session_tokens union all select from login_guards`,
    ).toEqual([]);
    expect(
      await backend.sql`select from idempotency_keys where status <> 200 or prune_at is not null`,
    ).toEqual([]);
  });
  expect((await school.buy(school.ward, 100, { key: 'sale' })).body).toEqual(sale.body);
});
