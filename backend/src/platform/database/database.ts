import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import { isTimeout } from './failures';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** A few connections of their own for reports, imports, pruning and migrations, so these never starve a till. */
  longWorkDb: Db;
  /** The pool behind `db`. */
  pool: pg.Pool;
  close(): Promise<void>;
}

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());

const MAX_PREPARED_STATEMENTS = 400;
const MAX_PREPARED_PARAMETERS = 30;

/**
 * When a query times out, the server may have vanished. The idle connections are then dropped too, since each
 * would otherwise make one more caller wait out the timeout.
 */
function watchForSilence(pool: pg.Pool) {
  const idle = new Set<pg.PoolClient>();
  pool.on('release', (_, client) => idle.add(client));
  pool.on('acquire', (client) => idle.delete(client));
  pool.on('remove', (client) => idle.delete(client));
  return (client: pg.PoolClient, error: unknown): never => {
    if (isTimeout(error)) for (const each of [client, ...idle]) each.connection.stream.destroy();
    throw error;
  };
}

/**
 * Gives each statement a name, which Kysely does not do. PostgreSQL plans a named statement once per
 * connection. It refuses one whose result has gained a column, which is why no query selects `*`.
 */
function forKysely(pool: pg.Pool): PostgresPool {
  const dropIfSilent = watchForSilence(pool);
  const names = new Map<string, string>();
  const nameOf = (text: string, values: readonly unknown[]) => {
    const reusable = values.length > 0 && values.length <= MAX_PREPARED_PARAMETERS;
    if (reusable && !names.has(text) && names.size < MAX_PREPARED_STATEMENTS)
      names.set(text, `s${names.size}`);
    return names.get(text);
  };
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client
          .query({ name: nameOf(text, values), text, values })
          .catch((error: unknown) => dropIfSilent(client, error));
      return {
        query,
        release: () => client.release(client.connection.stream.destroyed),
      } as unknown as PostgresPoolClient;
    },
  };
}

export function connect(config: pg.PoolConfig, log: Log): Pick<Database, 'db' | 'pool'> {
  const pool = new pg.Pool({ ...config, types });
  // Without listeners, a dropped connection would end the process. The query in flight reports the error itself.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (err) => log.warn({ err }, 'an idle database connection was lost'));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: forKysely(pool) }) });
  return { db, pool };
}
