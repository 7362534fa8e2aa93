import { z } from 'zod';
import { formatMoney, MAX_AMOUNT_MINOR } from '../rules/amounts';
import { isMobile, normalisePhone } from '../rules/phones';

export const PAGE_SIZE = 50;
export const TEXT_LIMITS = { note: 140, subject: 120, message: 4000, name: 120, label: 40 } as const;

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;

export const id = z.guid('That is not a valid id.').toLowerCase();
export const instant = z.iso.datetime();
export const day = z.iso
  .date('Give the date as YYYY-MM-DD.')
  .regex(/^(19|2\d)/, 'Give a date from 1900 to 2999.');

/** Free text, trimmed, and counted in characters as a person counts them rather than in UTF-16 units. */
export function text(what: string, max: number) {
  return z
    .string(`${what} must be text.`)
    .trim()
    .refine((value) => !UNSTORABLE.test(value), `${what} holds a character that cannot be saved.`)
    .refine(
      (value) => [...value].length <= max,
      `${what} can be at most ${max.toLocaleString('en')} characters.`,
    )
    .meta({ maxLength: max });
}

export function requiredText(what: string, max: number) {
  return text(what, max).min(1, `${what} cannot be empty.`);
}

/** Something read off a slip, band or receipt: case, spaces and dashes do not matter. */
function printedCode(pattern: RegExp, message: string) {
  return z
    .string(message)
    .overwrite((value) => value.replace(/[\s\p{Cf}-]/gu, '').toUpperCase())
    .refine((value) => pattern.test(value), message);
}

export const accountId = printedCode(/^[!-~]{8,12}$/, 'An account ID has 8 to 12 characters.');
export const bandSerial = printedCode(/^[A-Z\d]{10}$/, 'A band serial has 10 letters and digits.');
export const reference = printedCode(/^[A-Z\d]{1,40}$/, 'A reference has only letters and digits.');
export const resetCode = printedCode(/^\d{6}$/, 'The code has 6 digits.');
export const bandPin = z.string('A band PIN has 4 digits.').regex(/^\d{4}$/, 'A band PIN has 4 digits.');

/** Taken exactly as typed. */
export const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(1024, 'That is too long.');
/** The password rule is applied by the call itself, which answers `weak_password`. */
export const newPassword = z.string('Enter a new password.');

const PHONE_MESSAGE = 'Enter a 10-digit number starting with 0, like 024 123 4567.';
export const phone = z
  .string(PHONE_MESSAGE)
  .max(40, { error: PHONE_MESSAGE, abort: true })
  .transform(normalisePhone)
  .pipe(z.string(PHONE_MESSAGE));

export const mobilePhone = phone.refine(
  isMobile,
  'Enter a mobile number, starting with 02 or 05. Codes go to it by SMS.',
);

/** From an earlier login on this device. One that is wrong, lapsed or another account's counts as none. */
export const knownDeviceToken = z.string().max(200).nullish();

const pesewas = z
  .int('An amount is a whole number of pesewas.')
  .max(MAX_AMOUNT_MINOR, `An amount can be at most ${formatMoney(MAX_AMOUNT_MINOR)}.`);
export const amountMinor = pesewas.min(1, 'An amount must be more than zero.');
export const limitMinor = pesewas.min(0, 'A limit cannot be negative.');

/** A yes or no in a query string. */
export const flag = z.stringbool({ truthy: ['true'], falsy: ['false'] }).optional();

export const byId = z.object({ id });
export const paged = z.object({ cursor: z.string().max(100).optional() });

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}
export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
