import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { createContext, type Context } from '../platform/context';
import type { Database } from '../platform/database/database';
import { closerOf } from '../platform/http/closing';
import type { Router } from '../platform/http/router';
import { createServer, type ServerOptions } from '../platform/http/server';
import { JobRunner, type Job } from '../platform/jobs';
import type { Settings } from '../platform/settings/settings';
import { createJobs } from './jobs';
import { routerHooks, ROUTES } from './routes';

/** What demo mode and live mode each supply in their own way. */
export interface BackendParts extends Pick<Context, 'clock' | 'secrets' | 'log' | 'momo' | 'sms'> {
  /** Already migrated. The backend closes it when it stops. */
  database: Database;
  trustProxy?: ServerOptions['trustProxy'];
  /** Adds the routes and hooks that only this mode has. */
  extend(router: Router): void;
  extraJobs?(app: FastifyInstance): Job[];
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

export async function startBackend(settings: Settings, parts: BackendParts): Promise<Backend> {
  const { database, clock, secrets, log, momo, sms } = parts;
  const jobs = new JobRunner();
  const context = createContext({
    db: database.db,
    salesDb: database.salesDb,
    longWorkDb: database.longWorkDb,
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
    appLink: settings.APP_LINK,
    trustProxy: parts.trustProxy ?? false,
    hooks: routerHooks(context),
    routes: [parts.extend, ...ROUTES],
  });
  const followUpsDone = trackFollowUps(context);
  const closeServer = closerOf(app);
  const stop = async () => {
    await closeServer();
    // Payment requests on their way to a network get a moment to arrive. Polling later settles any that are cut
    // off.
    await Promise.race([followUpsDone(), sleep(FOLLOW_UP_GRACE_MS, undefined, { ref: false })]);
    Object.values(momo).forEach((provider) => provider.close?.());
    await jobs.stop();
    await followUpsDone();
    await database.close();
  };
  try {
    await parts.beforeListening?.(context);
    jobs.start([...createJobs(), ...(parts.extraJobs?.(app) ?? [])], context);
    return { url: await app.listen({ host: settings.HOST, port: settings.PORT }), app, context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
