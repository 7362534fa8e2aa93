import { DAY_MS, plus } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context, TransactionContext } from '../../../platform/context';
import { audit, pruneEventsAboutNobody } from '../../audit/events';
import { deviceIdOf } from '../devices';
import type { RecoveryState } from '../tables';
import { spentAt, UNTOUCHED } from './caps';

const ACTOR = 'recovery';
const KEEP_UNKNOWN_EVENTS_MS = 30 * DAY_MS;

/** An account's known devices share one code and set of counts, and everyone else shares another. */
export const ASKERS = ['anyone', 'known_devices'] as const;
export type Askers = (typeof ASKERS)[number];

/** The key of a recovery row. It is hashed because people sometimes type their password as the ID. */
export const recoverySubject = ({ secrets }: Context, accountId: string, askers: Askers = 'anyone') =>
  secrets.digest(askers === 'anyone' ? 'recovery' : 'recovery on a known device', accountId);

/** Reads a row's counts, and locks them until the transaction ends. */
export async function lockCounts({ db, clock }: TransactionContext, subject: string) {
  const { state } = await db
    .insertInto('recoveries')
    .values({ subject, state: UNTOUCHED, prune_at: clock.now() })
    .onConflict((conflict) => conflict.column('subject').doUpdateSet({ state: sql`recoveries.state` }))
    .returning('state')
    .executeTakeFirstOrThrow();
  // The time is read after waiting for the lock, so a code that expired during the wait is refused.
  return { subject, state, now: clock.now() };
}

export interface Asking {
  account_id: string;
  known_device_token?: string | null;
}

/**
 * Locks an account ID's recovery until the transaction ends. The user's row is locked first, as everywhere
 * else, so nothing can deadlock with this or change the phone number meanwhile. An unknown or closed account
 * has no `user`, but runs the same statements, so its timing gives nothing away.
 */
export async function openRecovery(context: TransactionContext, { account_id, known_device_token }: Asking) {
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'role', 'full_name', 'phone', 'school_id', 'password_hash'])
    .select(deviceIdOf('users', known_device_token, context.clock.now()))
    .where('account_id', '=', account_id)
    .where('closed_at', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const askers: Askers = user?.device_id ? 'known_devices' : 'anyone';
  return { user, askers, ...(await lockCounts(context, recoverySubject(context, account_id, askers))) };
}

export type Recovery = Awaited<ReturnType<typeof openRecovery>>;
export type RecoveringUser = NonNullable<Recovery['user']>;

export async function saveRecovery(
  { db }: Context,
  { subject, now }: Pick<Recovery, 'subject' | 'now'>,
  state: RecoveryState,
) {
  await db
    .updateTable('recoveries')
    .set({ state, prune_at: spentAt(state, now) })
    .where('subject', '=', subject)
    .execute();
}

/** The hash includes the account and its phone number, so a code stops matching if that number changes. */
export function hashCode({ secrets }: Context, { subject, user }: Recovery, code: string): string {
  return secrets.digest('reset code', `${subject} ${user?.phone} ${code}`);
}

export function auditStep(context: Context, { user }: Recovery, action: string, details = {}): Promise<void> {
  return audit(context, { actor: ACTOR, action, schoolId: user?.school_id, subjectId: user?.id, details });
}

export async function pruneRecoveries(context: Context): Promise<void> {
  const now = context.clock.now();
  await context.db.deleteFrom('recoveries').where('prune_at', '<=', now).execute();
  // Anyone can cause audit events for unknown IDs, so those are not kept for good.
  await pruneEventsAboutNobody(context, ACTOR, plus(now, -KEEP_UNKNOWN_EVENTS_MS));
}
