import { audit } from '../../common/audit';
import type { UserCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { ApiError } from '../../common/errors';
import { cancelResetCode } from '../recovery/cancel';
import { confirmPassword } from './confirm';
import { chosenPasswordColumns, hashPassword, requireStrongPassword, weakPassword } from './passwords';
import { endUserSessions } from './sessions';

interface PasswordChange {
  oldHash: string;
  newHash: string;
}

export async function preparePasswordChange(
  context: Context,
  user: UserCaller,
  current: string,
  next: string,
) {
  const oldHash = await confirmPassword(context, user, current);
  requireStrongPassword(next, user.accountId);
  if (next === current) throw weakPassword('Choose a password that is different from your current one.');
  return { oldHash, newHash: await hashPassword(next) } satisfies PasswordChange;
}

export async function changePassword(
  context: Context,
  user: UserCaller,
  { oldHash, newHash }: PasswordChange,
) {
  const changed = await context.db
    .updateTable('users')
    .set(chosenPasswordColumns(newHash))
    .where('id', '=', user.id)
    // Whoever knew only the old password must not overwrite a reset that has just committed.
    .where('password_hash', '=', oldHash)
    .returning('id')
    .executeTakeFirst();
  if (!changed) throw new ApiError('wrong_password');
  await endUserSessions(context, user.id, user.sessionId);
  await cancelResetCode(context, user.accountId);
  await audit(context, {
    actor: `user:${user.id}`,
    action: 'changed password',
    schoolId: user.schoolId,
    subjectId: user.id,
  });
}
