import type { UserCaller } from '../../platform/callers';
import type { Context, TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { audit } from '../audit/events';
import { queueSms } from '../notification/sms-outbox';
import { smsName } from '../notification/sms-text';
import { confirmPassword } from './confirm';
import { hashPassword, requireStrongPassword, weakPassword } from './passwords';
import { replacePassword } from './replace-password';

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
  context: TransactionContext,
  user: UserCaller,
  { oldHash, newHash }: PasswordChange,
) {
  // A reset may have replaced the password since it was checked. Whoever knew only the old one must not undo that.
  const unchanged = await context.db
    .selectFrom('users')
    .select(['id', 'phone', 'must_change_password'])
    .where('id', '=', user.id)
    .where('password_hash', '=', oldHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!unchanged) throw new ApiError('wrong_password');
  await replacePassword(
    context,
    { kind: 'user', id: user.id, loginName: user.accountId },
    { by: 'change', hash: newHash, inSession: user.sessionId, onDevice: user.deviceId },
  );
  // Slips go home in children's bags, and whoever sets up a guardian's account controls their limits.
  if (unchanged.must_change_password && user.role === 'guardian') {
    const text = `School Wallet: ${smsName(user.fullName)}'s account was set up with its slip. Not you? Use Forgot password in the app, or call the school.`;
    await queueSms(context, { userId: user.id, phone: unchanged.phone, kind: 'account_set_up', text });
  }
  await audit(context, {
    actor: `user:${user.id}`,
    action: 'changed password',
    schoolId: user.schoolId,
    subjectId: user.id,
  });
}
