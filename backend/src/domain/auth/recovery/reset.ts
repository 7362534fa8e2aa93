import type { TransactionContext } from '../../../platform/context';
import { ApiError } from '../../../platform/errors';
import { hashPassword, requireStrongPassword, verifyPassword, weakPassword } from '../passwords';
import { replacePassword } from '../replace-password';
import { triesLeft, withGuess } from './caps';
import { announceReset, cancelWaitingCode } from './messages';
import { auditStep, hashCode, openRecovery, saveRecovery, type Asking } from './records';
import { noTriesLeft, wrongCode } from './refusals';

type Guess = Asking & { code: string };

/**
 * A wrong code is returned rather than thrown, so that the transaction commits and the guess stays counted.
 * Every other refusal is thrown, and so costs no guess. The recovery is locked throughout, so however many guesses
 * are made at once, each is compared only if the ones before it have left a try.
 */
async function tryCode(context: TransactionContext, guess: Guess) {
  const recovery = await openRecovery(context, guess);
  const { user, state, now } = recovery;
  if (triesLeft(state, now) <= 0) throw noTriesLeft(state, now);
  if (!state.code || state.code.expiresAt <= now) throw new ApiError('code_expired');

  // Both sides are keyed hashes, so the time a comparison takes tells a caller nothing.
  const hash = hashCode(context, recovery, guess.code);
  const isRight = hash === state.code.hash && user !== undefined;
  // A right code is saved too. Otherwise a database that cannot write would still tell right from wrong, for free.
  const counted = isRight ? state : withGuess(state, now);
  await saveRecovery(context, recovery, counted);
  if (isRight) return { ...recovery, user };

  const left = triesLeft(counted, now);
  if (left === 0) await cancelWaitingCode(context, recovery);
  await auditStep(context, recovery, 'tried a wrong reset code', { tries_left: left });
  return wrongCode(counted, hash, now);
}

export async function checkCode(context: TransactionContext, guess: Guess): Promise<ApiError | undefined> {
  const recovery = await tryCode(context, guess);
  if (recovery instanceof ApiError) return recovery;
  await auditStep(context, recovery, 'entered the right reset code');
  return undefined;
}

export async function resetPassword(
  context: TransactionContext,
  reset: Guess & { new_password: string },
): Promise<ApiError | undefined> {
  const { account_id: accountId, new_password: password } = reset;
  requireStrongPassword(password, accountId);
  const recovery = await tryCode(context, reset);
  if (recovery instanceof ApiError) return recovery;

  const { user } = recovery;
  const [isCurrent, passwordHash] = await Promise.all([
    verifyPassword(user.password_hash, password),
    hashPassword(password),
  ]);
  if (isCurrent) throw weakPassword('That is your current password. Choose a different one.');

  await replacePassword(
    context,
    { kind: 'user', id: user.id, loginName: accountId },
    { by: 'reset', hash: passwordHash, onDevice: user.device_id },
  );
  await announceReset(context, user);
  await auditStep(context, recovery, 'reset password with a code');
  return undefined;
}
