// Kysely's driver for node-postgres, with two things that its own lacks: prepared statements, and sending ahead.
import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
  type Transaction,
  type TransactionSettings,
} from 'kysely';
import type pg from 'pg';
import { isTimeout } from './failures';
import type { Tables } from './tables';

const MAX_PREPARED_STATEMENTS = 600;
const MAX_PREPARED_PARAMETERS = 30;

interface AheadQuery extends CompiledQuery {
  ahead: true;
}

/** Copies by name, because every sale comes this way and a spread is slow on Node 20. */
const ahead = ({ sql, parameters, query, queryId }: CompiledQuery): AheadQuery => ({
  sql,
  parameters,
  query,
  queryId,
  ahead: true,
});

/**
 * Sends a statement without waiting for its answer, so that it shares a round trip with the transaction's next
 * statement or its commit. If it fails, so does that one.
 */
export async function sendAhead(db: Transaction<Tables>, query: CompiledQuery): Promise<void> {
  await db.executeQuery(ahead(query));
}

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
 * PostgreSQL plans a named statement once per connection. It refuses one whose result has gained a column, which is
 * why no query selects `*`.
 */
function createNamer() {
  const names = new Map<string, string>();
  return ({ sql, parameters }: CompiledQuery) => {
    const reusable = parameters.length > 0 && parameters.length <= MAX_PREPARED_PARAMETERS;
    if (reusable && !names.has(sql) && names.size < MAX_PREPARED_STATEMENTS) names.set(sql, `s${names.size}`);
    return names.get(sql);
  };
}

class Connection implements DatabaseConnection {
  private unanswered: Promise<unknown>[] = [];

  constructor(
    readonly client: pg.PoolClient,
    private readonly send: (query: CompiledQuery) => Promise<pg.QueryResult>,
  ) {}

  async executeQuery<Row>(query: CompiledQuery | AheadQuery): Promise<QueryResult<Row>> {
    if (!('ahead' in query)) {
      const earlier = this.unanswered.splice(0);
      const answer = this.send(query);
      await Promise.all([...earlier, answer]);
      const { rows, rowCount } = await answer;
      return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
    }
    if (!this.client.pipeline) {
      await this.send(query);
      return { rows: [] };
    }
    // Held back until the statements that follow it are ready too, so that they all leave in one packet.
    const { stream } = this.client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    const answer = this.send(query);
    // The next statement reports a failure. Until then it must not count as unhandled.
    answer.catch(() => undefined);
    this.unanswered.push(answer);
    return { rows: [] };
  }

  /** The transaction is being undone anyway, so it no longer matters whether what was sent ahead has failed. */
  async rollBack(): Promise<void> {
    this.unanswered = [];
    await this.send(CompiledQuery.raw('rollback'));
  }

  streamQuery(): never {
    throw new Error('Cursors are not supported. Read in pages.');
  }
}

const begin = ({ isolationLevel = 'read committed', accessMode }: TransactionSettings) =>
  ahead(CompiledQuery.raw(`begin isolation level ${isolationLevel} ${accessMode ?? ''}`));
const COMMIT = CompiledQuery.raw('commit');

export function createDriver(pool: pg.Pool): Driver {
  const [dropIfSilent, nameOf] = [watchForSilence(pool), createNamer()];
  return {
    init: async () => undefined,
    destroy: () => pool.end(),
    async acquireConnection() {
      const client = await pool.connect();
      return new Connection(client, (query) => {
        const name = nameOf(query);
        return client
          .query(name ? { name, text: query.sql } : query.sql, [...query.parameters])
          .catch((error: unknown) => dropIfSilent(client, error));
      });
    },
    releaseConnection: async ({ client }: Connection) => client.release(client.connection.stream.destroyed),
    beginTransaction: async (connection, settings) => void (await connection.executeQuery(begin(settings))),
    commitTransaction: async (connection) => void (await connection.executeQuery(COMMIT)),
    rollbackTransaction: (connection: Connection) => connection.rollBack(),
  };
}
