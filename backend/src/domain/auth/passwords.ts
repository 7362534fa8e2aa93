import { hash, verify } from '@node-rs/argon2';
import { passwordFormProblem } from '@school-wallet/contract';
import { dictionary } from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';
import { ApiError } from '../../platform/errors';
import { newToken, readableCode } from '../../platform/random';

const COMMON_PASSWORDS = new Set(dictionary.passwords);

/** argon2id, with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(password);

const decoyHash = hashPassword(newToken());

/** With no hash it checks a decoy, so that an unknown account takes as long as a real one. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  return verify(passwordHash ?? (await decoyHash), password);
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

// A roster's thousands of hashes would otherwise fill every hashing thread, and sign-ins would queue behind them.
const withSpareThread = pLimit(3);

/** Random, and easy to copy from a slip: four letters, four digits, four letters. */
export function issuePassword(): Promise<IssuedPassword> {
  const letters = () => readableCode(4, 'abcdefghjkmnpqrstuvwxyz');
  const password = letters() + readableCode(4, '23456789') + letters();
  return withSpareThread(async () => ({ password, hash: await hashPassword(password) }));
}
