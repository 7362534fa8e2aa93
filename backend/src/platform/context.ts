import type { Transaction } from 'kysely';
import type { Clock } from './clock';
import type { Db } from './database/database';
import type { Tables } from './database/tables';
import type { Log } from './log';
import type { MomoProviders } from './momo/provider';
import type { Secrets } from './secrets';
import type { SmsGateway } from './sms/gateway';

/** What a service works with. */
export interface Context {
  db: Db;
  /** See `forSales`. */
  salesDb: Db;
  /** See `forLongWork`. */
  longWorkDb: Db;
  clock: Clock;
  secrets: Secrets;
  log: Log;
  momo: MomoProviders;
  sms: SmsGateway;
  wakeJob(name: string): void;
  /** Starts work in the background once the open transaction has committed, or at once if there is none. */
  afterCommit(work: (context: Context) => void | Promise<void>): void;
}

/**
 * A context whose `db` is an open transaction, so no query can slip outside it. Whatever takes a lock or moves
 * money asks for this type: outside a transaction, a lock would be let go as soon as it was won.
 */
export interface TransactionContext extends Context {
  db: Transaction<Tables>;
}

const isInTransaction = (context: Context): context is TransactionContext => context.db.isTransaction;

/** Joins the open transaction if there is one. */
export async function inTransaction<T>(
  context: Context,
  work: (context: TransactionContext) => Promise<T>,
): Promise<T> {
  if (isInTransaction(context)) return work(context);
  const pending: Parameters<Context['afterCommit']>[0][] = [];
  const result = await context.db
    .transaction()
    .execute((db) =>
      work({ ...context, db, salesDb: db, longWorkDb: db, afterCommit: (later) => pending.push(later) }),
    );
  pending.forEach((later) => context.afterCommit(later));
  return result;
}

/** The context for a sale, which has connections of its own. */
export const forSales = (context: Context): Context => ({ ...context, db: context.salesDb });

/** The context for work that may read whole tables and take its time, such as a report. */
export const forLongWork = (context: Context): Context => ({ ...context, db: context.longWorkDb });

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
