import type { authApi, ParsedInputOf } from '@school-wallet/contract';
import type { staffSessionApi } from '@school-wallet/contract/staff';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { admittingStaff, admittingUser } from '../account/credentials';
import { audit, staffActor } from '../audit/events';
import { deviceIdOf, knownOrNewDevice } from './devices';
import { lockSubject, tryPassword } from './lock';
import { inSignInLine } from './passwords';
import { openStaffSession, openUserSession } from './sessions';

async function admitUser(
  context: Context,
  { account_id: accountId, password, known_device_token: token }: ParsedInputOf<typeof authApi.login>['body'],
) {
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'role', 'password_hash', 'must_change_password', 'temporary_password_lapses_at'])
    .select(deviceIdOf('users', token, context.clock.now()))
    .where('account_id', '=', accountId)
    .where('closed_at', 'is', null)
    .executeTakeFirst();
  const right = await tryPassword(
    context,
    lockSubject(context, 'user', accountId, user?.device_id),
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
  const session = await openUserSession(
    context,
    admittingUser(user.id, user.password_hash, now),
    knownOrNewDevice(user.device_id, token),
  );
  if (!session) throw new ApiError('invalid_credentials');
  return { ...session, user_id: user.id, role: user.role, must_change_password: user.must_change_password };
}

async function admitStaff(
  context: Context,
  { username, password, known_device_token: token }: ParsedInputOf<typeof staffSessionApi.login>['body'],
) {
  const refusal = () => new ApiError('invalid_credentials', 'The username or password is not right.');
  const staff = await context.db
    .selectFrom('staff')
    .select(['id', 'school_id', 'password_hash'])
    .select(deviceIdOf('staff', token, context.clock.now()))
    .where('username', '=', username)
    .where('disabled_at', 'is', null)
    .executeTakeFirst();
  const right = await tryPassword(
    context,
    lockSubject(context, 'staff', username, staff?.device_id),
    staff?.password_hash,
    password,
  );
  if (!right || !staff) throw refusal();

  const session = await openStaffSession(
    context,
    admittingStaff(staff.id, staff.password_hash),
    knownOrNewDevice(staff.device_id, token),
  );
  if (!session) throw refusal();
  await audit(context, { actor: staffActor({ username }), action: 'logged in', schoolId: staff.school_id });
  return session;
}

export const logInUser: typeof admitUser = (...login) => inSignInLine(() => admitUser(...login));
export const logInStaff: typeof admitStaff = (...login) => inSignInLine(() => admitStaff(...login));
