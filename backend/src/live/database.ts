import { StartupError } from '../common/startup-error';
import type { DatabaseSettings } from '../config/settings';
import { systemClock } from '../infrastructure/clock';
import { openPostgres, type Database } from '../infrastructure/database/database';
import { prepareDatabase, stampOnce } from '../infrastructure/database/migrate';
import { createLog } from '../infrastructure/log';
import { createSecrets } from '../infrastructure/secrets';

const SECRET_STAMP = 'secret';

async function requireConnection({ pool }: Database): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot reach the database at DATABASE_URL: ${message || code}`);
  }
}

/** Opens and migrates a live database. Under another secret than its own every band PIN would fail, so that is refused. */
export async function openLive(settings: DatabaseSettings, { adoptSecret = false } = {}) {
  const log = createLog(settings.LOG_LEVEL);
  const secrets = createSecrets(settings.SECRET_KEY);
  const database = openPostgres(settings.DATABASE_URL, log);
  const { db } = database;
  const fingerprint = secrets.digest('stamp', SECRET_STAMP);
  try {
    await requireConnection(database);
    await prepareDatabase(db, 'live');
    if (adoptSecret) {
      await db.updateTable('stamps').set({ value: fingerprint }).where('name', '=', SECRET_STAMP).execute();
    }
    if ((await stampOnce(db, SECRET_STAMP, fingerprint)) !== fingerprint) {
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
