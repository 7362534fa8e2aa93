import type { Clock } from '../infrastructure/clock';
import type { Db } from '../infrastructure/database/database';
import { allowLongWork } from '../infrastructure/database/sql';
import type { Log } from '../infrastructure/log';
import type { MomoProviders } from '../infrastructure/momo/provider';
import type { Secrets } from '../infrastructure/secrets';
import type { SmsGateway } from '../infrastructure/sms/gateway';

/** What a service works with. Inside a transaction, `db` is that transaction, so no query can slip outside it. */
export interface Context {
  db: Db;
  clock: Clock;
  secrets: Secrets;
  log: Log;
  momo: MomoProviders;
  sms: SmsGateway;
  wakeJob(name: string): void;
  /** Starts work, without waiting for it, once the open transaction has committed, or at once if there is none. */
  afterCommit(work: (context: Context) => void | Promise<void>): void;
}

/** Joins the open transaction if there is one. */
export async function inTransaction<T>(context: Context, work: (context: Context) => Promise<T>): Promise<T> {
  if (context.db.isTransaction) return work(context);
  const pending: Parameters<Context['afterCommit']>[0][] = [];
  const result = await context.db
    .transaction()
    .execute((db) => work({ ...context, db, afterCommit: (later) => pending.push(later) }));
  pending.forEach((later) => context.afterCommit(later));
  return result;
}

/** A transaction that may read whole tables and take its time, such as a report. */
export function asLongWork<T>(outer: Context, work: (context: Context) => Promise<T>): Promise<T> {
  return inTransaction(outer, async (context) => {
    await allowLongWork(context.db);
    return work(context);
  });
}

export function createContext(parts: Omit<Context, 'afterCommit'>): Context {
  const context: Context = {
    ...parts,
    afterCommit(work) {
      (async () => work(context))().catch((err: unknown) =>
        parts.log.error({ err }, 'follow-up work failed'),
      );
    },
  };
  return context;
}
