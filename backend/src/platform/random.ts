import { hash, randomBytes, randomInt, randomUUID } from 'node:crypto';
import { MINUTE_MS, type Instant } from '@school-wallet/contract';

/** No O, 0, I or 1, which people confuse. */
const READABLE = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const REFERENCE_LENGTH = 12;

const readableDigit = (value: number) => READABLE.charAt(Math.floor(value) % READABLE.length);

export function readableCode(length: number, alphabet = READABLE): string {
  let code = '';
  while (code.length < length) code += alphabet.charAt(randomInt(alphabet.length));
  return code;
}

export const newReference = () => readableCode(REFERENCE_LENGTH);

/**
 * Makes ids and references that begin with the time. New ones then share a few pages of an index, which is cheaper
 * than a page each. An id is a version 7 UUID. A reference begins with two characters for the minute.
 */
export function namesAt(now: Instant) {
  const ms = Date.parse(now);
  const time = ms.toString(16).padStart(12, '0');
  const minute = Math.floor(ms / MINUTE_MS);
  const idStart = `${time.slice(0, 8)}-${time.slice(8)}-7`;
  const referenceStart = readableDigit(minute / READABLE.length) + readableDigit(minute);
  return {
    newId: () => idStart + randomUUID().slice(idStart.length),
    newReference: () => referenceStart + readableCode(REFERENCE_LENGTH - referenceStart.length),
  };
}

export const newToken = () => randomBytes(32).toString('base64url');

/** A token is too random to guess from its hash, so a fast, unkeyed one serves. */
export const hashToken = (token: string) => hash('sha256', token, 'base64url');
