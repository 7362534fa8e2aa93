import { DAY_MS, MINUTE_MS, plus, secondsUntil, type Instant } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../common/context';
import { ApiError } from '../../common/errors';
import { verifyPassword } from './passwords';

const FAILURES_BEFORE_LOCK = 5;
const LOCK_MS = 15 * MINUTE_MS;
const REMEMBER_FAILURES_MS = 30 * DAY_MS;

/** Counts are kept by what was typed, so an unknown name locks like a real one; hashed, as it may be a password. */
export function lockSubject({ secrets }: Context, kind: 'user' | 'staff', name: string): string {
  return secrets.digest(`${kind} lock`, name);
}

function refuseWhileLocked(guard: { locked_until: Instant | null } | undefined, now: Instant): void {
  if (!guard?.locked_until || guard.locked_until <= now) return;
  const seconds = secondsUntil(guard.locked_until, now);
  const minutes = Math.ceil(seconds / 60);
  const wait = `${minutes} minute${minutes === 1 ? '' : 's'}`;
  throw new ApiError('locked', `Too many wrong passwords. Try again in ${wait}.`, { retry_after_s: seconds });
}

function recordFailure({ db }: Context, subject: string, now: Instant) {
  return db
    .insertInto('login_guards')
    .values({ subject, failures: 1, failed_at: now })
    .onConflict((conflict) =>
      conflict.column('subject').doUpdateSet({
        failed_at: now,
        failures: sql`case when login_guards.locked_until <= ${now} then 1 else login_guards.failures + 1 end`,
        locked_until: sql`case
          when login_guards.locked_until > ${now} then login_guards.locked_until
          when login_guards.locked_until is null and login_guards.failures + 1 >= ${FAILURES_BEFORE_LOCK}
            then ${plus(now, LOCK_MS)}::timestamptz
        end`,
      }),
    )
    .returning('locked_until')
    .executeTakeFirst();
}

function recordSuccess({ db }: Context, subject: string, now: Instant) {
  return db
    .updateTable('login_guards')
    .set({ failures: 0, locked_until: sql`case when locked_until > ${now} then locked_until end` })
    .where('subject', '=', subject)
    .returning('locked_until')
    .executeTakeFirst();
}

/**
 * Checks a password under the 15-minute lock, which it throws. Call it outside a transaction, so that a refusal
 * cannot undo the count. The lock is read as the result is recorded: of many guesses made at once, those
 * that land after the fifth wrong one learn nothing.
 */
export async function tryPassword(
  context: Context,
  subject: string,
  hash: string | undefined,
  password: string,
) {
  const right = await verifyPassword(hash, password);
  const now = context.clock.now();
  refuseWhileLocked(await (right ? recordSuccess : recordFailure)(context, subject, now), now);
  return right;
}

export async function clearLock({ db }: Context, subject: string): Promise<void> {
  await db.deleteFrom('login_guards').where('subject', '=', subject).execute();
}

export async function pruneLocks({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('login_guards')
    .where('failed_at', '<', plus(clock.now(), -REMEMBER_FAILURES_MS))
    .execute();
}
