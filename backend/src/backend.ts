import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { createContext, type Context } from './common/context';
import type { Settings } from './config/settings';
import { createJobs } from './domain/jobs';
import { createServer, type ServerOptions } from './http/server';
import type { Database } from './infrastructure/database/database';
import { JobRunner, type Job } from './infrastructure/jobs';

/** What demo mode and live mode each supply in their own way. */
export interface BackendParts extends Pick<Context, 'clock' | 'secrets' | 'log' | 'momo' | 'sms'> {
  /** Already migrated. The backend closes it when it stops. */
  database: Database;
  trustProxy?: ServerOptions['trustProxy'];
  extend?: ServerOptions['extend'];
  extraJobs?(app: FastifyInstance): Job<Context>[];
  /** Runs once everything is wired, before the first request. */
  beforeListening?(context: Context): Promise<void>;
}

export interface Backend {
  url: string;
  app: FastifyInstance;
  context: Context;
  /** Finishes the requests and jobs in flight, then lets go of the database. */
  stop(): Promise<void>;
}

const FOLLOW_UP_GRACE_MS = 2000;

/** Answers a function that waits for the work which `afterCommit` has started. */
function trackFollowUps(context: Context): () => Promise<void> {
  const running = new Set<Promise<void>>();
  const start = context.afterCommit;
  context.afterCommit = (work) =>
    start((outside) => {
      const done = Promise.resolve(work(outside));
      running.add(done);
      return done.finally(() => running.delete(done));
    });
  return async () => {
    while (running.size > 0) await Promise.allSettled(running);
  };
}

/** Node closes only the connections that are idle at first. The others would stay open long after their answer. */
async function closeServer(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  await app.close().finally(() => clearInterval(sweep));
}

export async function startBackend(settings: Settings, parts: BackendParts): Promise<Backend> {
  const { database, clock, secrets, log, momo, sms } = parts;
  const jobs = new JobRunner<Context>(database.pool, log);
  const context = createContext({
    db: database.db,
    clock,
    secrets,
    log,
    momo,
    sms,
    wakeJob: (name) => jobs.wake(name),
  });
  const app = await createServer(context, {
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    pageFolders: { app: settings.APP_DIR, console: settings.CONSOLE_DIR },
    trustProxy: parts.trustProxy ?? false,
    extend: parts.extend,
  });
  const followUpsDone = trackFollowUps(context);
  const stop = async () => {
    await closeServer(app);
    // A request to a network gets a moment to land. One that is cut off is settled later by polling.
    await Promise.race([followUpsDone(), sleep(FOLLOW_UP_GRACE_MS, undefined, { ref: false })]);
    Object.values(momo).forEach((provider) => provider.close?.());
    await jobs.stop();
    await followUpsDone();
    await database.close();
  };
  try {
    await parts.beforeListening?.(context);
    await jobs.start([...createJobs(), ...(parts.extraJobs?.(app) ?? [])], context);
    return { url: await app.listen({ host: settings.HOST, port: settings.PORT }), app, context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
