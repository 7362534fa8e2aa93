import { DAY_MS, describeWait, MINUTE_MS, plus, secondsUntil, type Instant } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { PasswordHolder } from '../account/credentials';
import { verifyPassword } from './passwords';

const FAILURES_BEFORE_LOCK = 5;
const LOCK_MS = 15 * MINUTE_MS;
const REMEMBER_FAILURES_MS = 30 * DAY_MS;

/**
 * The key under which wrong passwords are counted. A known device has its own. All others share one that comes from
 * the name that was typed, so an unknown name locks just like a real one. That is hashed because people sometimes
 * type their password there.
 */
export function lockSubject(
  { secrets }: Context,
  kind: 'user' | 'staff',
  name: string,
  deviceId?: string | null,
): string {
  return deviceId ?? secrets.digest(`${kind} lock`, name);
}

function refuseWhileLocked(guard: { locked_until: Instant | null } | undefined, now: Instant): void {
  if (!guard?.locked_until || guard.locked_until <= now) return;
  const seconds = secondsUntil(guard.locked_until, now);
  throw new ApiError('locked', `Too many wrong passwords. Try again in ${describeWait(seconds)}.`, {
    retry_after_s: seconds,
  });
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
 * Checks a password, counts a wrong one, and throws `locked` during the 15-minute lock. Call it outside a
 * transaction, so that a refusal cannot undo the count. The lock is read in the statement that records the
 * result. So if many guesses are made at once, those recorded after the fifth wrong one are all refused.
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

export async function clearLocks(
  context: Context,
  { kind, loginName }: PasswordHolder,
  deviceId: string | null,
): Promise<void> {
  await context.db
    .deleteFrom('login_guards')
    .where('subject', 'in', [
      lockSubject(context, kind, loginName),
      lockSubject(context, kind, loginName, deviceId),
    ])
    .execute();
}

export async function pruneLocks({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('login_guards')
    .where('failed_at', '<', plus(clock.now(), -REMEMBER_FAILURES_MS))
    .execute();
}
