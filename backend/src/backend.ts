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

export async function startBackend(settings: Settings, parts: BackendParts): Promise<Backend> {
  const { database, clock, secrets, log, momo, sms } = parts;
  const jobs = new JobRunner(database.pool, log);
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
  const stop = async () => {
    await app.close();
    Object.values(momo).forEach((provider) => provider.close?.());
    await jobs.stop();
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
