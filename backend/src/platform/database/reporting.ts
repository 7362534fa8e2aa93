import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { ApiError } from '../errors';

/** Makes a line in which reports of one kind take turns, so that they leave connections for other long work. */
export function createReportLine() {
  const inTurn = pLimit(1);

  /** Once `unwanted` is aborted, a report that is waiting never starts, and one that is running is cancelled. */
  return <Report>(
    context: Context,
    unwanted: AbortSignal | undefined,
    make: (context: Context) => Promise<Report>,
  ) =>
    inTurn(() =>
      context.longWorkDb.connection().execute(async (db) => {
        const { rows } = await sql<{ pid: number }>`select pg_backend_pid() as pid`.execute(db);
        if (unwanted?.aborted) throw new ApiError('unavailable');

        let cancelling: Promise<unknown> | undefined;
        const cancel = () => {
          cancelling = sql`select pg_cancel_backend(${rows[0]?.pid})`
            .execute(context.db)
            .catch(() => undefined);
        };
        // The embedded database has no second connection to cancel from.
        if (context.db !== context.longWorkDb) unwanted?.addEventListener('abort', cancel);
        try {
          return await make({ ...context, db, longWorkDb: db });
        } finally {
          unwanted?.removeEventListener('abort', cancel);
          // The connection is kept until then, or the cancellation could hit its next user.
          await cancelling;
        }
      }),
    );
}
