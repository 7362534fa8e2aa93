import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { admittingStaff, admittingUser } from '../account/credentials';
import { audit, staffActor } from '../audit/events';
import { lockSubject, tryPassword } from './lock';
import { openStaffSession, openUserSession } from './sessions';

export async function logInUser(context: Context, accountId: string, password: string) {
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'role', 'password_hash', 'must_change_password', 'temporary_password_lapses_at'])
    .where('account_id', '=', accountId)
    .where('closed_at', 'is', null)
    .executeTakeFirst();
  const right = await tryPassword(
    context,
    lockSubject(context, 'user', accountId),
    user?.password_hash,
    password,
  );
  if (!right || !user) throw new ApiError('invalid_credentials');

  const now = context.clock.now();
  if (user.temporary_password_lapses_at !== null && user.temporary_password_lapses_at <= now) {
    const message =
      'This temporary password has lapsed. Use "Forgot password", or ask your school for a new one.';
    throw new ApiError('invalid_credentials', message);
  }
  const session = await openUserSession(context, admittingUser(user.id, user.password_hash, now));
  if (!session) throw new ApiError('invalid_credentials');
  return { ...session, user_id: user.id, role: user.role, must_change_password: user.must_change_password };
}

export async function logInStaff(context: Context, username: string, password: string) {
  const refusal = () => new ApiError('invalid_credentials', 'The username or password is not right.');
  const staff = await context.db
    .selectFrom('staff')
    .select(['id', 'school_id', 'password_hash'])
    .where('username', '=', username)
    .where('disabled_at', 'is', null)
    .executeTakeFirst();
  const right = await tryPassword(
    context,
    lockSubject(context, 'staff', username),
    staff?.password_hash,
    password,
  );
  if (!right || !staff) throw refusal();

  const session = await openStaffSession(context, admittingStaff(staff.id, staff.password_hash));
  if (!session) throw refusal();
  await audit(context, { actor: staffActor({ username }), action: 'logged in', schoolId: staff.school_id });
  return session;
}
