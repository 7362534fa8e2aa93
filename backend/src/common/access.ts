import { sql } from 'kysely';
import type { StaffCaller, UserCaller } from './callers';
import type { Context } from './context';
import { ApiError, found } from './errors';

/** The one rule for who sees what: users see their own, and a guardian also sees each actively linked ward's. */
export function visibleOwnerIds(user: Pick<UserCaller, 'id'>) {
  return sql<string[]>`array(
    select student_id from guardian_links where guardian_id = ${user.id} and active union all select ${user.id}::uuid)`;
}

export function visibleWallets({ db }: Context, user: Pick<UserCaller, 'id'>) {
  return db.selectFrom('wallets').where('wallets.owner_id', '=', sql<string>`any(${visibleOwnerIds(user)})`);
}

export async function visibleWallet(context: Context, user: Pick<UserCaller, 'id'>, walletId: string) {
  return found(await visibleWallets(context, user).selectAll().where('id', '=', walletId).executeTakeFirst());
}

/** Answers 404 unless the student is the caller, or the caller's ward. */
export async function visibleStudent(context: Context, user: Pick<UserCaller, 'id'>, studentId: string) {
  return found(
    await visibleWallets(context, user)
      .innerJoin('users', 'users.id', 'wallets.owner_id')
      .select(['users.id', 'users.full_name', 'users.school_id', 'wallets.id as wallet_id'])
      .where('users.id', '=', studentId)
      .where('users.role', '=', 'student')
      .executeTakeFirst(),
  );
}

/** School staff act within one school; to them, another's things do not exist. */
export function requireSchool(staff: StaffCaller, schoolId: string): void {
  if (staff.schoolId !== null && staff.schoolId !== schoolId) throw new ApiError('not_found');
}
