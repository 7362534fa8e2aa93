import type { Confirmation } from '@school-wallet/contract';
import type { StaffCaller, UserCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { hashToken } from '../../platform/random';
import type { PasswordHolder } from '../account/credentials';
import { lockSubject, tryPassword } from './lock';

export const holderOf = (caller: UserCaller | StaffCaller): PasswordHolder => ({
  kind: caller.kind,
  id: caller.id,
  loginName: caller.kind === 'user' ? caller.accountId : caller.username,
});

export const selectPasswordHash = ({ db }: Context, { kind, id }: UserCaller | StaffCaller) =>
  db
    .selectFrom(kind === 'user' ? 'users' : 'staff')
    .select('password_hash')
    .where('id', '=', id);

/** Answers the hash that the password matched. A wrong one counts toward the login lock. */
export async function confirmPassword(
  context: Context,
  caller: UserCaller | StaffCaller,
  password: string,
): Promise<string> {
  const { password_hash } = await selectPasswordHash(context, caller).executeTakeFirstOrThrow();
  const right = await tryPassword(
    context,
    lockSubject(context, caller.kind, holderOf(caller).loginName, caller.deviceId),
    password_hash,
    password,
  );
  if (!right) throw new ApiError('wrong_password');
  return password_hash;
}

/** Send and Pay need the password, or the key that this session's phone keeps behind its screen lock. */
export async function confirmPayment(
  context: Context,
  user: UserCaller,
  { password, device_key }: Confirmation,
) {
  if (password !== undefined) return void (await confirmPassword(context, user, password));
  if (device_key === undefined) {
    throw new ApiError('invalid_request', 'Confirm this payment with your password.', { field: 'password' });
  }
  const session = await context.db
    .selectFrom('sessions')
    .select('device_key_hash')
    .where('id', '=', user.sessionId)
    .executeTakeFirst();
  if (session?.device_key_hash !== hashToken(device_key)) {
    throw new ApiError('wrong_password', 'This phone could not confirm the payment. Use your password.');
  }
}
