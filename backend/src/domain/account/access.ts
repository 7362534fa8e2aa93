import { sql, type Expression } from 'kysely';
import type { UserCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';

/** The one rule for who sees what: users see their own, and a guardian also sees each actively linked ward's. */
function visibleOwnerIds(user: Pick<UserCaller, 'id'>) {
  return sql<string[]>`array(
    select student_id from guardian_links where guardian_id = ${user.id} and active union all select ${user.id}::uuid)`;
}

/** The same rule for several guardians at once: a table of `guardian_id` and `student_id`. */
export const wardLinksOf = (guardianIds: Expression<string[]>) =>
  sql`(select guardian_id, student_id from guardian_links where guardian_id = any(${guardianIds}) and active) links`;

export function visibleWallets({ db }: Context, user: Pick<UserCaller, 'id'>) {
  return db.selectFrom('wallets').where('wallets.owner_id', '=', sql<string>`any(${visibleOwnerIds(user)})`);
}

export async function visibleWallet(context: Context, user: Pick<UserCaller, 'id'>, walletId: string) {
  return found(
    await visibleWallets(context, user)
      .select(['id', 'owner_id', 'balance_minor', 'currency', 'status'])
      .where('id', '=', walletId)
      .executeTakeFirst(),
  );
}

/** Throws `not_found` unless the student is the caller, or the caller's ward. */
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
