import { accountApi, authApi, DAY_MS, MINUTE_MS, notificationApi, pushApi } from '@school-wallet/contract';
import { staffSignInApi } from '@school-wallet/contract/staff';
import { beforeEach, expect, test } from 'vitest';
import { notify } from '../../src/domain/notification/notify';
import { useBackend } from '../support/backend';
import { documentedRoutes, endpointOf } from '../support/examples';
import { recoveryOf } from '../support/recovery';

const backend = useBackend();
let school, guardian, session, phone, after;
beforeEach(async () => {
  school = await backend.school();
  ({ guardian } = school);
  await school.equip(school.ward, 5000, { daily_minor: 100 });
  session = backend.client((await guardian.session()).access_token);
  await register();
});

async function register() {
  const registered = await session.ok(pushApi.register);
  [phone, after] = [backend.client(registered.push_token), registered.after];
}

async function news() {
  const answer = await phone.ok(pushApi.messages, { query: { after } });
  after = answer.after;
  return answer.items.map(({ title }) => title);
}
const tell = (...titles) =>
  notify(
    backend.context,
    titles.map((title) => ({
      to: { user: guardian.id },
      kind: 'wallet_changed',
      title,
      body: '',
      subject: {},
    })),
  );

test('two days after the session ended, a new or rewritten alert is read once', async () => {
  backend.advance(2 * DAY_MS);
  await school.buy(school.ward, 200);
  expect([await news(), await news()]).toEqual([["Ama Sample's payment was refused"], []]);
  await school.buy(school.ward, 200);
  expect([await news(), await news()]).toEqual([["2 of Ama Sample's payments were refused"], []]);
});

test('a notification that commits after a later one is not missed', async () => {
  const [{ seq }] = await backend.sql`select nextval(pg_get_serial_sequence('notifications', 'seq')) as seq`;
  await tell('quick');
  expect(await news()).toEqual(['quick']);
  await backend.sql`insert into notifications (seq, user_id, kind, title, body, subject, created_at) overriding system value
    values (${seq}, ${guardian.id}, 'wallet_changed', 'slow', '', '{}', ${backend.now()})`;
  expect(await news()).toEqual(['slow']);
});

test('of a long backlog the newest twenty come, and reading them brings back no older ones', async () => {
  await tell(...Array.from({ length: 30 }, (_, index) => `news ${index}`));
  expect(await news()).toHaveLength(20);
  const { latest } = await session.ok(notificationApi.unread);
  await session.ok(notificationApi.markRead, { body: { ids: latest.map(({ id }) => id) } });
  expect(await news()).toEqual([]);
});

test('the token opens no other call, and keeps no session alive', async () => {
  for (const [route, { security }] of await documentedRoutes(backend.url)) {
    if (security?.length > 0 && !/^(GET|DELETE) \/push/.test(route))
      expect((await phone.call(endpointOf(route))).status, route).toBe(401);
  }
  for (const minutes of [20, 11]) {
    backend.advance(minutes * MINUTE_MS);
    await news();
  }
  expect((await session.call(accountApi.me)).status).toBe(401);
});

const resetElsewhere = async (recovery = recoveryOf(backend.url, guardian)) =>
  recovery.reset(await recovery.getCode());

test.each([
  ['logout', () => session.ok(authApi.logout)],
  ['its own request', () => phone.ok(pushApi.unregister)],
  ['a reissue', () => school.staff.ok(staffSignInApi.reissue, { params: guardian })],
  ['a reset on another phone', () => resetElsewhere()],
  ['a year without a login', () => backend.advance(365 * DAY_MS)],
  [
    'a reset, even if its session had no known device',
    async () => {
      await backend.sql`update sessions set device_id = null`;
      await register();
      await news();
      await resetElsewhere();
    },
  ],
])('the token ends at %s', async (_, end) => {
  await end();
  expect((await phone.call(pushApi.messages)).status).toBe(401);
});
