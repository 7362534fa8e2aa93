import { toPlainLetters, toPlainName } from '@school-wallet/contract';

export const SMS_LENGTH = 160;
const NAME_LENGTH = 36;

const PLAIN_MARKS: Record<string, string> = { '“': '"', '”': '"', '–': '-', '—': '-' };

/** Everything but the plain ASCII characters of GSM-7, the alphabet of a 160-character SMS. */
const BEYOND_GSM_7 = /[^ -Z_a-z]/gu;

/** A gateway would turn anything but GSM-7 into question marks, or split the message at 70 characters. */
function toGsm7(text: string): string {
  return toPlainLetters(text)
    .replace(/\s/g, ' ')
    .replace(BEYOND_GSM_7, (character) => PLAIN_MARKS[character] ?? '')
    .replace(/ +/g, ' ')
    .trim();
}

export const toSmsText = (text: string) => toGsm7(text).slice(0, SMS_LENGTH);

/** One message, with each further sentence that fits whole. */
export function fitSms(first: string, more: string[]): string {
  const add = (text: string, sentence: string) =>
    text.length + 1 + sentence.length > SMS_LENGTH ? text : `${text} ${sentence}`;
  return more.map(toGsm7).reduce(add, toSmsText(first));
}

/**
 * The whole name, unless that would crowd out the rest of its message. Then its longest words lose their last letters,
 * because any word may be the one that tells two siblings apart.
 */
export function smsName(name: string, ifUnwritable = 'Someone'): string {
  const words = toGsm7(toPlainName(name)).split(' ');
  for (let over = words.join(' ').length - NAME_LENGTH; over > 0; over -= 1) {
    const longest = words.reduce((found, word) => (word.length >= found.length ? word : found));
    words[words.lastIndexOf(longest)] = longest.slice(0, -1);
  }
  return words.join(' ').slice(0, NAME_LENGTH).trim() || ifUnwritable;
}
