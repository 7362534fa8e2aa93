import { DAY_MS, plus } from '@school-wallet/contract';
import { sql } from 'kysely';
import { audit } from '../../common/audit';
import type { Context } from '../../common/context';
import type { RecoveryState } from '../../infrastructure/database/tables/recovery';
import { spentAt, UNTOUCHED } from './caps';

const ACTOR = 'recovery';
const KEEP_UNKNOWN_EVENTS_MS = 30 * DAY_MS;

/** Hashed, as the login lock's is: what was typed as an ID may be a password. */
export const recoverySubject = ({ secrets }: Context, accountId: string) =>
  secrets.digest('recovery', accountId);

/**
 * Locks an account ID's recovery until the transaction ends. The user's row is locked first, as login,
 * change-password and the staff calls do, so none of them can deadlock with this or change the phone under it.
 * An unknown or closed account has no `user`, and goes through the same statements.
 */
export async function openRecovery(context: Context, accountId: string) {
  const { db, clock } = context;
  const subject = recoverySubject(context, accountId);
  const user = await db
    .selectFrom('users')
    .select(['id', 'role', 'full_name', 'phone', 'school_id', 'password_hash'])
    .where('account_id', '=', accountId)
    .where('closed_at', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const { state } = await db
    .insertInto('recoveries')
    .values({ subject, state: UNTOUCHED, prune_at: clock.now() })
    .onConflict((conflict) => conflict.column('subject').doUpdateSet({ state: sql`recoveries.state` }))
    .returning('state')
    .executeTakeFirstOrThrow();
  // Read after the wait for the locks, so that a request which queued before 10:00 cannot act after it.
  return { subject, user, state, now: clock.now() };
}

export type Recovery = Awaited<ReturnType<typeof openRecovery>>;
export type RecoveringUser = NonNullable<Recovery['user']>;

export async function saveRecovery({ db }: Context, { subject, now }: Recovery, state: RecoveryState) {
  await db
    .updateTable('recoveries')
    .set({ state, prune_at: spentAt(state, now) })
    .where('subject', '=', subject)
    .execute();
}

/** Bound to the account and its number: a code stops matching if the number changes by any route. */
export function hashCode({ secrets }: Context, { subject, user }: Recovery, code: string): string {
  return secrets.digest('reset code', `${subject} ${user?.phone} ${code}`);
}

export function auditStep(context: Context, { user }: Recovery, action: string, details = {}): Promise<void> {
  return audit(context, { actor: ACTOR, action, schoolId: user?.school_id, subjectId: user?.id, details });
}

export async function pruneRecoveries({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('recoveries').where('prune_at', '<=', now).execute();
  // Anyone can cause these without an account, so they are not kept for good.
  await db
    .deleteFrom('audit_events')
    .where('subject_id', 'is', null)
    .where('actor', '=', ACTOR)
    .where('created_at', '<', plus(now, -KEEP_UNKNOWN_EVENTS_MS))
    .execute();
}
