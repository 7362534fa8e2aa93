import { Kysely } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import { postgresDialect } from './dialect';
import { createDriver } from './driver';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** Connections for sales alone, so that nothing else can keep a till waiting for one. */
  salesDb: Db;
  /** Connections for reports, imports, pruning and migrations. */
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

export function connect(config: pg.PoolConfig, log: Log): Pick<Database, 'db' | 'pool'> {
  const pool = new pg.Pool({ ...config, types });
  // Without listeners, a dropped connection would end the process. The query in flight reports the error itself.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (err) => log.warn({ err }, 'an idle database connection was lost'));
  return { db: new Kysely<Tables>({ dialect: postgresDialect(createDriver(pool)) }), pool };
}
