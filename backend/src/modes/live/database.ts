import { systemClock } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
import { prepareDatabase } from '../../platform/database/migrate';
import { openPostgres } from '../../platform/database/postgres';
import { isOwnSecret } from '../../platform/database/stamps';
import { createLog } from '../../platform/log';
import { createSecrets } from '../../platform/secrets';
import type { DatabaseSettings } from '../../platform/settings/settings';
import { StartupError } from '../../platform/startup-error';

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
    if (!(await isOwnSecret(db, secrets)) && !anySecret) {
      throw new StartupError(
        'SECRET_KEY is not the one this database has been used with. Put that one back, or, if it is lost, see "school-wallet adopt-secret --help".',
      );
    }
  } catch (error) {
    await database.close();
    throw error;
  }
  return { database, secrets, log, clock: systemClock };
}
