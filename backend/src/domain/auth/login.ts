import { sql } from 'kysely';
import { audit } from '../../common/audit';
import { inTransaction, type Context } from '../../common/context';
import { ApiError } from '../../common/errors';
import { lockSubject, tryPassword } from './lock';
import { openStaffSession, openUserSession } from './sessions';

export async function logInUser(outer: Context, accountId: string, password: string) {
  const user = await outer.db
    .selectFrom('users')
    .select(['id', 'role', 'password_hash', 'must_change_password', 'temporary_password_lapses_at'])
    .where('account_id', '=', accountId)
    .where('closed_at', 'is', null)
    .executeTakeFirst();
  const right = await tryPassword(
    outer,
    lockSubject(outer, 'user', accountId),
    user?.password_hash,
    password,
  );
  if (!right || !user) throw new ApiError('invalid_credentials');

  const now = outer.clock.now();
  if (user.temporary_password_lapses_at !== null && user.temporary_password_lapses_at <= now) {
    const message =
      'This temporary password has lapsed. Use "Forgot password", or ask your school for a new one.';
    throw new ApiError('invalid_credentials', message);
  }
  return inTransaction(outer, async (context) => {
    // A reset may have committed while the old password was being checked; that password must open nothing.
    const unchanged = await context.db
      .updateTable('users')
      .set({ first_login_at: sql`coalesce(first_login_at, ${now})` })
      .where('id', '=', user.id)
      .where('password_hash', '=', user.password_hash)
      .returning('id')
      .executeTakeFirst();
    if (!unchanged) throw new ApiError('invalid_credentials');
    const session = await openUserSession(context, user.id);
    return { ...session, user_id: user.id, role: user.role, must_change_password: user.must_change_password };
  });
}

export async function logInStaff(outer: Context, username: string, password: string) {
  const refusal = () => new ApiError('invalid_credentials', 'The username or password is not right.');
  const selectStaff = ({ db }: Context) =>
    db
      .selectFrom('staff')
      .select(['id', 'school_id', 'password_hash'])
      .where('username', '=', username)
      .where('disabled_at', 'is', null);
  const staff = await selectStaff(outer).executeTakeFirst();
  const right = await tryPassword(
    outer,
    lockSubject(outer, 'staff', username),
    staff?.password_hash,
    password,
  );
  if (!right || !staff) throw refusal();

  return inTransaction(outer, async (context) => {
    const current = await selectStaff(context).forShare().executeTakeFirst();
    if (current?.password_hash !== staff.password_hash) throw refusal();
    await audit(context, { actor: `staff:${username}`, action: 'logged in', schoolId: staff.school_id });
    return { access_token: await openStaffSession(context, staff.id) };
  });
}
