import { SECOND_MS } from '@school-wallet/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../context';

/**
 * Locking a row is a write, but one that needs no new space and so works on a full disk. So this also makes a list that is too
 * long for the memory allowed, which PostgreSQL must then keep in a new file.
 */
const tryWriting = (outer: Context) =>
  inTransaction(outer, async ({ db }) => {
    await sql`set local work_mem = '64kB'`.execute(db);
    await sql`select count(*) from generate_series(1, 10000)`.execute(db);
    await sql`select from stamps for key share`.execute(db);
  });

export function addHealthCheck(app: FastifyInstance, context: Context): void {
  // Every phone asks, so a write that worked stands for all who ask in the next second.
  let latest: { write: Promise<void>; at: number } | undefined;
  const schema = { summary: 'Answers 204 while the database can be read and written' };
  app.get('/health', { schema }, async (_, reply) => {
    if (!latest || performance.now() - latest.at > SECOND_MS)
      latest = { write: tryWriting(context), at: performance.now() };
    await Promise.all([latest.write, sql`select 1`.execute(context.db)]).catch((error: unknown) => {
      latest = undefined;
      throw error;
    });
    return reply.code(204).header('cache-control', 'no-store').send();
  });
}
