import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@school-wallet/contract';
import { Migrator, sql } from 'kysely';
import type { Log } from '../log';
import { StartupError } from '../startup-error';
import type { Database, Db } from './database';
import { isLockTimeout } from './failures';
import { MIGRATIONS } from './migrations';
import { stampOnce } from './stamps';

export type Mode = 'demo' | 'live';

/** While a migration waits for a table's lock, every sale queues behind it. So it waits only this long at a time. */
const LOCK_WAIT_MS = 200;
const RETRY_AFTER_MS = 2 * SECOND_MS;
const MOST_TRIES = 300;

/**
 * An autovacuum gives up its table only to someone who has waited a whole second. This lock makes it do so, and
 * can safely be waited for, because it stops no reading or writing.
 */
const STOP_AUTOVACUUM = sql`do $$ begin
  set local lock_timeout = '5s';
  execute (select 'lock table ' || string_agg(quote_ident(tablename), ', ') || ' in share update exclusive mode'
    from pg_tables where schemaname = current_schema and tableowner = current_user);
end $$`;

async function runScript(transaction: Db, script: string): Promise<void> {
  await STOP_AUTOVACUUM.execute(transaction);
  await sql`set local lock_timeout = ${sql.lit(LOCK_WAIT_MS)}`.execute(transaction);
  await sql.raw(script).execute(transaction);
}

/** Applies, in order of name and in one transaction, the SQL scripts that `recordTable` does not list yet. */
export async function applyMigrations(
  { longWorkDb }: Database,
  log: Log,
  scripts: Record<string, string>,
  recordTable: string,
): Promise<void> {
  const migrations = Object.entries(scripts).map(
    ([name, script]) => [name, { up: (transaction: Db) => runScript(transaction, script) }] as const,
  );
  const migrator = new Migrator({
    db: longWorkDb,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
    migrationTableName: recordTable,
    migrationLockTableName: `${recordTable}_lock`,
  });
  for (let tries = 1; tries <= MOST_TRIES; tries += 1) {
    const { error } = await migrator.migrateToLatest();
    if (!error) return;
    if (!isLockTimeout(error)) throw error;
    log.warn({ tries }, 'a table is in use, so the migration will be tried again');
    await sleep(RETRY_AFTER_MS);
  }
  throw new StartupError(
    'The database was not updated, because something such as a report or a backup has held a table for ten minutes. Try again when it has finished.',
  );
}

/** Brings the database up to date. Its first use stamps it with a mode, so play money never becomes real. */
export async function prepareDatabase(database: Database, log: Log, mode: Mode): Promise<void> {
  await applyMigrations(database, log, MIGRATIONS, 'migrations');
  const stamped = await stampOnce(database.db, 'mode', mode);
  if (stamped !== mode) {
    throw new StartupError(`This database was made in ${stamped} mode and cannot be used in ${mode} mode.`);
  }
}
