import { hash, verify } from '@node-rs/argon2';
import { passwordFormProblem } from '@school-wallet/contract';
import { dictionary } from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';
import { ApiError } from '../../platform/errors';
import { newToken, readableCode } from '../../platform/random';

const COMMON_PASSWORDS = new Set(dictionary.passwords);

// Node has four threads for such work. One is left free, because compressing an answer needs it too.
const HASHING_THREADS = 3;
const onHashingThread = pLimit(HASHING_THREADS);

/** argon2id, with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string) => onHashingThread(() => hash(password));

const decoyHash = hashPassword(newToken());

/** With no hash it checks a decoy, so that an unknown account takes as long as a real one. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  const against = passwordHash ?? (await decoyHash);
  return onHashingThread(() => verify(against, password));
}

// Sign-ins and a roster's passwords each wait in a line of their own. So neither holds up the other for long, nor a
// parent who is confirming a payment.
const signingIn = pLimit(2 * HASHING_THREADS);
const issuing = pLimit(HASHING_THREADS);
const MOST_SIGN_INS_WAITING = 200;

export function inSignInLine<Result>(signIn: () => Promise<Result>): Promise<Result> {
  if (signingIn.pendingCount >= MOST_SIGN_INS_WAITING)
    throw new ApiError('rate_limited', 'Many people are logging in just now. Try again in a moment.', {
      retry_after_s: 2,
    });
  return signingIn(signIn);
}

export function weakPassword(message: string): ApiError {
  return new ApiError('weak_password', message, { field: 'new_password' });
}

/** The whole password rule except "not the current one", which needs the account. */
export function requireStrongPassword(password: string, accountId: string): void {
  const problem = passwordFormProblem(password, accountId);
  if (problem) throw weakPassword(problem);
  if (COMMON_PASSWORDS.has(password.toLowerCase())) {
    throw weakPassword('That password is too common and easy to guess. Choose another.');
  }
}

export interface IssuedPassword {
  password: string;
  hash: string;
}

/** Random, and easy to copy from a slip: four letters, four digits, four letters. */
export function issuePassword(): Promise<IssuedPassword> {
  const letters = () => readableCode(4, 'abcdefghjkmnpqrstuvwxyz');
  const password = letters() + readableCode(4, '23456789') + letters();
  return issuing(async () => ({ password, hash: await hashPassword(password) }));
}
