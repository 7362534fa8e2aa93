import { sql } from 'kysely';
import { systemClock } from '../../platform/clock';
import type { Database, Db } from '../../platform/database/database';
import { prepareDatabase } from '../../platform/database/migrate';
import { MIGRATIONS } from '../../platform/database/migrations';
import { openPostgres } from '../../platform/database/postgres';
import { isOwnSecret, stampOnce } from '../../platform/database/stamps';
import { createLog } from '../../platform/log';
import { createSecrets } from '../../platform/secrets';
import type { DatabaseSettings } from '../../platform/settings/settings';
import { StartupError } from '../../platform/startup-error';

const WRONG_SECRET =
  'SECRET_KEY is not the one this database has been used with. Put that one back, or, if it is lost, see "school-wallet adopt-secret --help".';

async function requireConnection({ pool }: Database): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot reach the database at DATABASE_URL: ${message || code}`);
  }
}

/** Opens and migrates a live database. */
export async function openLive(settings: DatabaseSettings, { anySecret = false } = {}) {
  const log = createLog(settings.LOG_LEVEL);
  const secrets = createSecrets(settings.SECRET_KEY);
  const database = openPostgres(settings.DATABASE_URL, log);
  const { db } = database;
  try {
    await requireConnection(database);
    await prepareDatabase(database, log, 'live');
    if (!(await isOwnSecret(db, secrets)) && !anySecret) throw new StartupError(WRONG_SECRET);
  } catch (error) {
    await database.close();
    throw error;
  }
  return { database, secrets, log, clock: systemClock };
}

async function appliedMigrations(db: Db): Promise<string[]> {
  const table = await sql`select 1 where to_regclass('migrations') is not null`.execute(db);
  if (table.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from migrations`.execute(db);
  return rows.map(({ name }) => name);
}

/** Throws if `openLive` would refuse this database, but leaves it exactly as it is. */
export async function inspectLive(settings: DatabaseSettings): Promise<{ migrationsDue: number }> {
  const database = openPostgres(settings.DATABASE_URL, createLog(settings.LOG_LEVEL));
  try {
    await requireConnection(database);
    const applied = await appliedMigrations(database.db);
    if (applied.some((name) => !(name in MIGRATIONS)))
      throw new StartupError(
        'The database at DATABASE_URL belongs to a newer version, or to another program.',
      );
    if (applied.length > 0) {
      // Reading a stamp sets it if it is missing, so this is undone.
      const trial = await database.db.startTransaction().execute();
      try {
        if ((await stampOnce(trial, 'mode', 'live')) !== 'live')
          throw new StartupError('The database at DATABASE_URL was made in demo mode.');
        if (!(await isOwnSecret(trial, createSecrets(settings.SECRET_KEY))))
          throw new StartupError(WRONG_SECRET);
      } finally {
        await trial.rollback().execute();
      }
    }
    return { migrationsDue: Object.keys(MIGRATIONS).length - applied.length };
  } finally {
    await database.close();
  }
}
