import { staffReportApi } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import pg from 'pg';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { applyMigrations } from '../../src/platform/database/migrate';
import { MIGRATIONS } from '../../src/platform/database/migrations';
import { openPostgres } from '../../src/platform/database/postgres';
import { eventually, times, useBackend } from '../support/backend';

const backend = useBackend();
let school, url;
beforeAll(async () => {
  school = await backend.school();
  await school.equip(school.ward, 10_000);
  const [{ name }] = await backend.sql`select current_database() as name`;
  url = new URL(name, process.env.TEST_POSTGRES_URL).href;
});

/** Runs a statement in a transaction that stays open. Answers the function that ends it. */
async function hold(statement) {
  const client = new pg.Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${statement}`);
  return () => client.query('commit');
}

const waitingFor = async (table) =>
  (
    await backend.sql`
    select from pg_locks where not granted and relation = ${sql.lit(table)}::regclass
      and database = (select oid from pg_database where datname = current_database())`
  ).length;

test('a migration that meets a long report steps aside for the tills, and is applied afterwards', async () => {
  const finishReport = await hold('select count(*) from wallets');
  const log = { warn: vi.fn() };
  const database = openPostgres(url, log);
  const scripts = { ...MIGRATIONS, '9999-next': 'alter table wallets add column added_later text' };
  const migrated = applyMigrations(database, log, scripts, 'migrations').finally(() => database.close());

  await eventually(async () => expect(await waitingFor('wallets')).toBeGreaterThan(0));
  expect((await school.buy(school.ward, 100)).status).toBe(200);
  expect(log.warn).toHaveBeenCalled();

  await finishReport();
  await migrated;
  expect(await backend.sql`select added_later from wallets limit 1`).toEqual([{ added_later: null }]);
  expect((await school.buy(school.ward, 100)).status).toBe(200);
});

test('a migration waits for a vacuum’s lock long enough to end an autovacuum, and sales pass meanwhile', async () => {
  const finishVacuum = await hold('lock table wallets in share update exclusive mode');
  const database = openPostgres(url, { warn: vi.fn() });
  const scripts = { later: 'alter table wallets add column added_after_vacuum text' };
  const migrated = applyMigrations(database, { warn: vi.fn() }, scripts, 'more').finally(() =>
    database.close(),
  );
  await eventually(async () =>
    expect(
      await backend.sql`
        select from pg_locks where relation = 'wallets'::regclass
          and database = (select oid from pg_database where datname = current_database())
          and waitstart < clock_timestamp() - current_setting('deadlock_timeout')::interval`,
    ).toHaveLength(1),
  );
  expect((await school.buy(school.ward, 100)).status).toBe(200);
  await finishVacuum();
  await migrated;
});

test('reconciliations that are stuck leave a connection for a statement', async () => {
  await school.staff.session();
  const release = await hold('lock table daily_spend');
  const reconciliations = times(4, () => school.reconcile());
  await eventually(async () => expect(await waitingFor('daily_spend')).toBeGreaterThan(0));
  const query = { from: '2027-03-01', to: '2027-03-01' };
  expect((await school.staff.call(staffReportApi.statement, { query })).status).toBe(200);
  expect(await waitingFor('daily_spend')).toBe(1);
  await release();
  await reconciliations;
});

test('reports that are stuck take no connection from tills or parents', async () => {
  await school.staff.session();
  // Statements read the top-ups, and a sale does not.
  const release = await hold('lock table topups');
  const query = { from: '2027-03-01', to: '2027-03-01' };
  const reports = times(20, () => school.staff.call(staffReportApi.statement, { query }));
  // One statement, and the job that polls each of the three networks.
  await eventually(async () => expect(await waitingFor('topups')).toBe(4));
  await school.historyOf(school.ward);
  expect((await school.buy(school.ward, 100)).status).toBe(200);
  await release();
  expect(new Set((await reports).map(({ status }) => status))).toEqual(new Set([200]));
});
