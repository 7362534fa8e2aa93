import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../../platform/database/database';

/** Labels come from fixed lists only, so no id, number or name reaches a metric. */
export function createMetrics({ db, pool }: Database) {
  const registry = new Registry();
  const named = (name: string, help: string) => ({
    name: `school_wallet_${name}`,
    help,
    registers: [registry],
  });

  // A database that is away must not hide the other metrics.
  const gauge = (name: string, help: string, read: () => Promise<number>) =>
    new Gauge({
      ...named(name, help),
      async collect() {
        this.set(await read().catch(() => NaN));
      },
    });
  const count = sql<number>`count(*)`.as('count');

  gauge('database_waiting', 'Queries waiting for a connection', async () => pool.waitingCount);
  gauge('topups_needing_staff', 'Top-ups on the unresolved list', async () => {
    const topUps = db.selectFrom('topups').select(count).where('attention', 'is not', null);
    return (await topUps.executeTakeFirstOrThrow()).count;
  });
  gauge('sms_waiting', 'Messages not yet taken by the gateway', async () => {
    const messages = db
      .selectFrom('sms_messages')
      .select(count)
      .where(sql<boolean>`status = 'waiting'`);
    return (await messages.executeTakeFirstOrThrow()).count;
  });

  return {
    requests: new Histogram({
      ...named('request_seconds', 'Time to answer a request'),
      labelNames: ['method', 'route', 'status'] as const,
      buckets: [0.01, 0.05, 0.25, 1, 5],
    }),
    outsideCalls: new Counter({
      ...named('outside_calls_total', 'Calls to a network or the SMS gateway, by result'),
      labelNames: ['service', 'call', 'result'] as const,
    }),

    /** On a port of its own, so that nothing which forwards the API can expose it. */
    async listen(host: string, port: number): Promise<FastifyInstance> {
      collectDefaultMetrics({ register: registry });
      const server = Fastify();
      server.get('/metrics', async (_, reply) =>
        reply.type(registry.contentType).send(await registry.metrics()),
      );
      await server.listen({ host, port });
      return server;
    },
  };
}
export type Metrics = ReturnType<typeof createMetrics>;
