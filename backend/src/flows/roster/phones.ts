import { formatPhone, isMobile, normalisePhone } from '@school-wallet/contract';
import { CellProblem, quoted, refuseRoundedPhone } from './cells';

const LONGEST_CELL = 120;
const GHANA_NUMBER = /(?:233|0)[235]\d{8}/g;

export interface Contact {
  /** A Ghana mobile, since codes go to an account's phone by SMS. */
  phone: string | null;
  /** The phone, or else a landline or a number abroad. Any of them tells one guardian from another. */
  number?: string;
  /** The rest of a sentence that starts with the person's name. */
  remark?: string;
}

const digitsOf = (text: string) => text.replace(/\D/g, '');

export const looksLikePhone = (text: string) =>
  /^(\+?233|0)?[235]\d{8}(?!\d)/.test(text.replace(/[\s()'-]/g, ''));

/** A cell may hold several numbers, and words such as "(MTN)". */
function numbersIn(text: string): string[] {
  return text
    .split(/[\p{L}/\\,;:&|]+/u)
    .map((piece) => piece.replace(/^[^\d+]+|\D+$/g, ''))
    .filter(Boolean)
    .flatMap((piece) => {
      const several = digitsOf(piece).match(GHANA_NUMBER) ?? [];
      return several.length > 1 && several.join('') === digitsOf(piece) ? several : [piece];
    });
}

/** A spreadsheet drops the plus sign, so a long number that starts unlike Ghana's counts too. */
function isAbroad(number: string): boolean {
  const digits = digitsOf(number).replace(/^00/, '');
  if (digits.length < 8 || digits.length > 15 || /^(233|0[235])/.test(digits)) return false;
  return /^(\+|00)/.test(number) || digits.length >= (/^[235]/.test(digits) ? 11 : 10);
}

function readCell(text: string): { written: string; phone: string | null }[] {
  // A column formatted as numbers may add decimals and thousands separators.
  const plain = text
    .slice(0, LONGEST_CELL)
    .replace(/^(\d[\d,.]{7,}?)[.,]00?$/, '$1')
    .replace(/,(?=\d{3}(?!\d))/g, '');
  const phone = normalisePhone(plain.replace(/,(?=\d{3})/g, ''));
  if (phone) return [{ written: text, phone }];
  return numbersIn(plain)
    .filter((written) => /[1-9]/.test(written))
    .map((written) => ({ written, phone: normalisePhone(written) }));
}

/** The first mobile number in a person's phone cells. A mistyped number is a problem, since the clerk can mend it. */
export function readContact(what: string, texts: string[]): Contact {
  const cells = texts.filter(Boolean).map((text) => ({ text, numbers: readCell(text) }));
  for (const { text, numbers } of cells) {
    refuseRoundedPhone(what, text);
    const phone = numbers.find((number) => number.phone && isMobile(number.phone))?.phone;
    if (!phone) continue;
    const passedOver = numbers.length > 1 || text !== cells[0]?.text;
    return passedOver
      ? { phone, number: phone, remark: `has more than one number. ${formatPhone(phone)} is used.` }
      : { phone, number: phone };
  }

  const numbers = cells.flatMap((cell) => cell.numbers);
  const landline = numbers.find(({ phone }) => phone)?.phone;
  if (landline)
    return {
      phone: null,
      number: landline,
      remark: `has no mobile number: ${formatPhone(landline)} is a landline.`,
    };
  const abroad = numbers.find(({ written }) => isAbroad(written))?.written;
  if (abroad) {
    const remark = `has no Ghana number: ${quoted(abroad)} is abroad.`;
    return { phone: null, number: digitsOf(abroad).replace(/^00/, ''), remark };
  }
  const mistyped = cells.find((cell) => cell.numbers.length > 0 || /^##+$/.test(cell.text));
  if (mistyped)
    throw new CellProblem(
      `${what} ${quoted(mistyped.text)} is not one Ghana number. Write it like 024 123 4567.`,
    );
  return { phone: null, remark: cells[0] && `has no phone number, only ${quoted(cells[0].text)}.` };
}
