import type { TransactionContext } from '../../../platform/context';
import { ApiError } from '../../../platform/errors';
import { hashPassword, requireStrongPassword, verifyPassword, weakPassword } from '../passwords';
import { replacePassword } from '../replace-password';
import { triesLeft, withGuess } from './caps';
import { announceReset, cancelWaitingCode } from './messages';
import { auditStep, hashCode, openRecovery, saveRecovery } from './records';
import { noTriesLeft, wrongCode } from './refusals';

interface Reset {
  account_id: string;
  code: string;
  new_password: string;
}

/**
 * A wrong code is returned rather than thrown, so that the transaction commits and the guess stays counted.
 * Every other refusal is thrown, and so costs no guess.
 */
export async function resetPassword(
  context: TransactionContext,
  reset: Reset,
): Promise<ApiError | undefined> {
  const { account_id: accountId, new_password: password } = reset;
  requireStrongPassword(password, accountId);

  const recovery = await openRecovery(context, accountId);
  const { user, state, now } = recovery;
  if (triesLeft(state, now) <= 0) throw noTriesLeft(state, now);
  if (!state.code || state.code.expiresAt <= now) throw new ApiError('code_expired');

  const counted = withGuess(state, now);
  await saveRecovery(context, recovery, counted);
  // Both sides are keyed hashes, so the time a comparison takes tells a caller nothing.
  const hash = hashCode(context, recovery, reset.code);
  if (hash !== state.code.hash || !user) {
    const left = triesLeft(counted, now);
    if (left === 0) await cancelWaitingCode(context, user?.id);
    await auditStep(context, recovery, 'tried a wrong reset code', { tries_left: left });
    return wrongCode(counted, hash, now);
  }

  const [isCurrent, passwordHash] = await Promise.all([
    verifyPassword(user.password_hash, password),
    hashPassword(password),
  ]);
  if (isCurrent) throw weakPassword('That is your current password. Log in with it, or choose another.');

  await replacePassword(
    context,
    { kind: 'user', id: user.id, loginName: accountId },
    { by: 'reset', hash: passwordHash },
  );
  await announceReset(context, user);
  await auditStep(context, recovery, 'reset password with a code');
  return undefined;
}
