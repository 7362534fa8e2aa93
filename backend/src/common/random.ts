import { hash, randomBytes, randomInt } from 'node:crypto';

/** No O, 0, I or 1, which people confuse. */
const READABLE = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function readableCode(length: number, alphabet = READABLE): string {
  let code = '';
  while (code.length < length) code += alphabet.charAt(randomInt(alphabet.length));
  return code;
}

export const newReference = () => readableCode(12);

export const newToken = () => randomBytes(32).toString('base64url');

/** A token is too random to guess from its hash, so a fast, unkeyed one serves. */
export const hashToken = (token: string) => hash('sha256', token, 'base64url');
