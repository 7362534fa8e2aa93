import { Migrator, sql } from 'kysely';
import { StartupError } from '../../common/startup-error';
import type { Secrets } from '../secrets';
import type { Db } from './database';
import { MIGRATIONS } from './migrations';
import { allowLongWork } from './sql';

export type Mode = 'demo' | 'live';

/** Applies, in order of name and in one transaction, the SQL scripts that `recordTable` does not list yet. */
export async function applyMigrations(
  db: Db,
  scripts: Record<string, string>,
  recordTable: string,
): Promise<void> {
  const migrations = Object.entries(scripts).map(([name, script]) => [
    name,
    {
      async up(transaction: Db) {
        await allowLongWork(transaction);
        await sql.raw(script).execute(transaction);
      },
    },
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

/** Under another secret than the database's own, every band PIN would be wrong. `adopt` makes this one its own. */
export async function isOwnSecret(db: Db, secrets: Secrets, adopt = false): Promise<boolean> {
  const fingerprint = secrets.digest('stamp', 'secret');
  if (adopt) await db.deleteFrom('stamps').where('name', '=', 'secret').execute();
  return (await stampOnce(db, 'secret', fingerprint)) === fingerprint;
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
