import { hash, randomBytes, randomInt, randomUUID } from 'node:crypto';
import type { Instant } from '@school-wallet/contract';

/** No O, 0, I or 1, which people confuse. */
const READABLE = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function readableCode(length: number, alphabet = READABLE): string {
  let code = '';
  while (code.length < length) code += alphabet.charAt(randomInt(alphabet.length));
  return code;
}

export const newReference = () => readableCode(12);

/** A version 7 UUID, which begins with the time. New ids then go at the end of an index, which is cheaper. */
export function timeOrderedId(now: Instant): string {
  const time = Date.parse(now).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

export const newToken = () => randomBytes(32).toString('base64url');

/** A token is too random to guess from its hash, so a fast, unkeyed one serves. */
export const hashToken = (token: string) => hash('sha256', token, 'base64url');
