import { Migrator, sql } from 'kysely';
import { StartupError } from '../../common/startup-error';
import type { Db } from './database';
import { MIGRATIONS } from './migrations';

export type Mode = 'demo' | 'live';

/** Applies, in order of name and in one transaction, the SQL scripts that `recordTable` does not list yet. */
export async function applyMigrations(
  db: Db,
  scripts: Record<string, string>,
  recordTable: string,
): Promise<void> {
  const migrations = Object.entries(scripts).map(([name, script]) => [
    name,
    { up: async (transaction: Db) => void (await sql.raw(script).execute(transaction)) },
  ]);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
    migrationTableName: recordTable,
    migrationLockTableName: `${recordTable}_lock`,
  }).migrateToLatest();
  if (error) throw error;
}

/** Brings the database up to date. Its first use stamps it with a mode, so play money never becomes real. */
export async function prepareDatabase(db: Db, mode: Mode): Promise<void> {
  await applyMigrations(db, MIGRATIONS, 'migrations');
  const stamped = await stampOnce(db, 'mode', mode);
  if (stamped !== mode) {
    throw new StartupError(`This database was made in ${stamped} mode and cannot be used in ${mode} mode.`);
  }
}

/** Records a fact about the database unless it has one by that name, and answers the one that stands. */
export async function stampOnce(db: Db, name: string, value: string): Promise<string> {
  const stamp = await db
    .insertInto('stamps')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return stamp.value;
}
