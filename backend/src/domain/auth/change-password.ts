import type { StaffCaller, UserCaller } from '../../platform/callers';
import type { Context, TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { audit } from '../audit/events';
import { queueSms } from '../notification/sms-outbox';
import { smsName } from '../notification/sms-text';
import { confirmPassword, holderOf, selectPasswordHash } from './confirm';
import { hashPassword, requireStrongPassword, weakPassword } from './passwords';
import { replacePassword } from './replace-password';

interface PasswordChange {
  oldHash: string;
  newHash: string;
}

export async function preparePasswordChange(
  context: Context,
  caller: UserCaller | StaffCaller,
  current: string,
  next: string,
) {
  const oldHash = await confirmPassword(context, caller, current);
  if (caller.kind === 'staff' && next.toLowerCase() === caller.username)
    throw weakPassword('Your password cannot be your username.');
  requireStrongPassword(next, holderOf(caller).loginName);
  if (next === current) throw weakPassword('Choose a password that is different from your current one.');
  return { oldHash, newHash: await hashPassword(next) } satisfies PasswordChange;
}

export async function changePassword(
  context: TransactionContext,
  caller: UserCaller | StaffCaller,
  { oldHash, newHash }: PasswordChange,
): Promise<void> {
  // A reset may have replaced the password since it was checked. Whoever knew only the old one must not undo that.
  const stored = await selectPasswordHash(context, caller).forNoKeyUpdate().executeTakeFirstOrThrow();
  if (stored.password_hash !== oldHash) throw new ApiError('wrong_password');
  await replacePassword(context, holderOf(caller), {
    by: 'change',
    hash: newHash,
    inSession: caller.sessionId,
    onDevice: caller.deviceId,
  });
}

export async function changeUserPassword(
  context: TransactionContext,
  user: UserCaller,
  change: PasswordChange,
) {
  const before = await context.db
    .selectFrom('users')
    .select(['phone', 'must_change_password'])
    .where('id', '=', user.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await changePassword(context, user, change);
  // Slips go home in children's bags, and whoever sets up a guardian's account controls their limits.
  if (before.must_change_password && user.role === 'guardian') {
    const text = `School Wallet: ${smsName(user.fullName)}'s account was set up with its slip. Not you? Use Forgot password in the app, or call the school.`;
    await queueSms(context, { userId: user.id, phone: before.phone, kind: 'account_set_up', text });
  }
  await audit(context, {
    actor: `user:${user.id}`,
    action: 'changed password',
    schoolId: user.schoolId,
    subjectId: user.id,
  });
}
