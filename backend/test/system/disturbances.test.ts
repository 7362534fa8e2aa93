import { accountApi, authApi, wristbandApi } from '@school-wallet/contract';
import { staffMerchantApi } from '@school-wallet/contract/staff';
import pg from 'pg';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { inSignInLine } from '../../src/domain/auth/passwords';
import { eventually, times, useBackend } from '../support/backend';
import { query } from '../support/postgres';

const backend = useBackend({ LOG_LEVEL: 'error' });
let school, databaseUrl, database;
beforeEach(async () => {
  [{ database }] = await backend.sql`select current_database() as database`;
  databaseUrl = new URL(database, process.env.TEST_POSTGRES_URL).href;
  school = await backend.school({ wards: 3 });
  for (const ward of school.wards) await school.equip(ward, 1000);
});

/** Holds whatever this statement locks. Answers a function that lets go. */
async function hold(statement) {
  const holder = new pg.Client(databaseUrl);
  await holder.connect();
  await holder.query(`begin; ${statement}`);
  onTestFinished(() => holder.end());
  return () => holder.query('commit');
}
const holdWallet = ({ wallet_id }) => hold(`select from wallets where id = '${wallet_id}' for update`);
const expectWaitingForLocks = (count) =>
  eventually(async () =>
    expect(
      await query(
        databaseUrl,
        `select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'`,
        [database],
      ),
    ).toHaveLength(count),
  );

test("a wallet that stays locked holds up neither another's sale nor one that was busy for a moment", async () => {
  const [held, busy, free] = school.wards;
  const [freeHeld, freeBusy] = [await holdWallet(held), await holdWallet(busy)];
  const waiting = [];
  for (const ward of [held, held, held, held, busy]) {
    waiting.push(school.buy(ward, 1));
    expect((await school.buy(free, 1)).status).toBe(200);
  }
  await freeBusy();
  expect((await waiting.pop()).status).toBe(200);
  await freeHeld();
  expect((await Promise.all(waiting)).map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

test("a sale that is waiting for a wallet stops when its till's key is revoked", async () => {
  const [held, free] = school.wards;
  const letGo = await holdWallet(held);
  const waiting = school.buy(held, 1);
  await school.buy(free, 1);
  await school.staff.ok(staffMerchantApi.revokeKey, {
    params: { id: school.canteen.id, key_id: school.canteen.till_id },
  });
  await letGo();
  expect([(await waiting).status, await school.balanceOf(held)]).toEqual([401, 1000]);
});

test('a sale passes while other calls hold every one of their connections', async () => {
  const [held, free] = school.wards;
  const letGo = await holdWallet(held);
  const stuck = times(14, () => school.guardian.ok(wristbandApi.resume, { params: held }));
  await expectWaitingForLocks(12);
  expect((await school.buy(free, 1)).status).toBe(200);
  await letGo();
  await stuck;
});

test('reconciliations stop when their callers leave', async () => {
  const letGo = await hold('lock table ledger_entries');
  const tabs = new AbortController();
  const headers = { authorization: `Bearer ${(await school.staff.session()).access_token}` };
  const asked = times(4, () =>
    fetch(`${backend.url}/admin/schools/${school.id}/reconciliation`, { headers, signal: tabs.signal }).catch(
      () => {},
    ),
  );
  await expectWaitingForLocks(1);
  tabs.abort();
  await asked;
  await expectWaitingForLocks(0);
  await school.guardian.ok(accountApi.me);
  await expectWaitingForLocks(0);
  await letGo();
  expect((await school.reconcile()).balanced).toBe(true);
});

test('past 200 waiting sign-ins the next is told to try again, and those who are signed in go on', async () => {
  const { guardian, nobody } = school;
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  onTestFinished(() => finish());
  for (let taken = 0; taken < 206; taken += 1)
    await Promise.race([inSignInLine(() => finished), new Promise(setImmediate)]);

  const logIn = () =>
    nobody.call(authApi.login, { body: { account_id: guardian.account_id, password: guardian.password } });
  expect(await logIn()).toMatchObject({ status: 429, body: { error: { details: { retry_after_s: 2 } } } });
  await guardian.ok(accountApi.wards);
  await guardian.ok(authApi.changePassword, {
    body: { current_password: guardian.password, new_password: (guardian.password = 'another-pass-9') },
  });
  finish();
  expect((await logIn()).status).toBe(200);
});

test.each([
  ['has no room for a new file', 'temp_file_limit = 0'],
  ['takes no writes', 'default_transaction_read_only = on'],
])('/health fails while the database %s', async (_, setting) => {
  async function reconnectAfter(change, health) {
    await query(process.env.TEST_POSTGRES_URL, `alter database ${database} ${change}`);
    await query(
      process.env.TEST_POSTGRES_URL,
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [database],
    );
    await eventually(async () => {
      await backend.sql`select 1`;
      expect((await fetch(`${backend.url}/health`)).status).toBe(health);
    });
  }
  await reconnectAfter(`set ${setting}`, 503);
  await reconnectAfter('reset all', 204);
});
