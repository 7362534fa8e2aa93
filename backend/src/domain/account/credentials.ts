import { DAY_MS, plus, type Instant } from '@school-wallet/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context';

const TEMPORARY_LIFE_MS = 30 * DAY_MS;

/** Someone who signs in. `loginName` is a user's account ID or a staff member's username. */
export interface PasswordHolder {
  kind: 'user' | 'staff';
  id: string;
  loginName: string;
}

export const temporaryPasswordLapse = (issuedAt: Instant) => plus(issuedAt, TEMPORARY_LIFE_MS);

/** Only stores the hash. To replace a password, call `replacePassword`, which also ends what the old one opened. */
export async function storePassword(
  { db, clock }: Context,
  holder: PasswordHolder,
  { hash, temporary, byCode }: { hash: string; temporary: boolean; byCode?: boolean },
): Promise<void> {
  if (holder.kind === 'staff') {
    await db.updateTable('staff').set({ password_hash: hash }).where('id', '=', holder.id).execute();
    return;
  }
  await db
    .updateTable('users')
    .set({
      password_hash: hash,
      must_change_password: temporary,
      temporary_password_lapses_at: temporary ? temporaryPasswordLapse(clock.now()) : null,
      password_reset_at: byCode ? clock.now() : undefined,
    })
    .where('id', '=', holder.id)
    .execute();
}

/**
 * A statement that lets someone in if their password is still the one that was checked. It answers one row of
 * `user_id` and `staff_id`, or none. It also locks their row, so a reset cannot slip in before the session exists.
 */
export type Admission = RawBuilder<{ user_id: string | null; staff_id: string | null }>;

export const admittingUser = (id: string, checkedHash: string, now: Instant): Admission => sql`
  update users set first_login_at = coalesce(first_login_at, ${now})
  where id = ${id} and password_hash = ${checkedHash} returning id as user_id, null::uuid as staff_id`;

export const admittingStaff = (id: string, checkedHash: string): Admission => sql`
  select null::uuid as user_id, id as staff_id from staff
  where id = ${id} and password_hash = ${checkedHash} and disabled_at is null for share`;
