import { fields } from '@school-wallet/contract';

/** What is wrong with a cell, in words for whoever keeps the spreadsheet. */
export class CellProblem extends Error {}

/** Answers what is wrong with a cell instead of throwing it. */
export function attempt<Value>(read: () => Value): Value | CellProblem {
  try {
    return read();
  } catch (error) {
    if (error instanceof CellProblem) return error;
    throw error;
  }
}

const NOTHING = /^([^\p{L}\p{N}?#]+|n\/?a|nil|none|null)$/iu;
const ROUNDED = /^\d([.,]\d+)?e\+\d+$/i;
// What a rounded number becomes when the spreadsheet is then told to show all its digits.
const ROUNDED_OUT = /^233\d{3}0{6}$/;
const WORKBOOK_DATE = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!|SPILL!|CALC!|FIELD!|#+)$/;
const DITTO = /^([-–—]{0,3} ?(do|ditto)\.? ?[-–—]{0,3}|same|(same )?as above|["“”〃]{1,2}|''|,,)$/i;
const AS_TEXT = 'Format the column as Text and type it again.';
const LONGEST_QUOTE = 40;

/** As the cell looks on screen: without invisible marks, stray spaces or a spreadsheet's ways of forcing text. */
export function tidy(cell: string): string {
  const text = cell
    .normalize()
    .replace(/\p{Cf}/gu, (mark) => (mark === '\u200d' ? mark : ''))
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'([+\d].*)$/, '$1$2');
  return NOTHING.test(text) ? '' : text;
}

/** A clerk's mark for "the same as above". */
export const isDitto = (cell: string) => DITTO.test(cell.trim());

export const isFormulaError = (text: string) => FORMULA_ERROR.test(text);

export const shortened = (text: string) =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE).toWellFormed()}…` : text;
export const quoted = (text: string) => `"${shortened(text)}"`;

/** Answers a reader of cells of at most `max` characters, which may be empty. */
function textOf(max: number) {
  const schema = fields.text('', max);
  return (what: string, text: string): string => {
    const issue = schema.safeParse(text).error?.issues[0];
    if (issue) throw new CellProblem(`${what}${issue.message}`);
    if (/\p{Cc}/u.test(text)) throw new CellProblem(`${what} holds a hidden character. Type it again.`);
    if (isFormulaError(text))
      throw new CellProblem(`${what} is the formula error ${text}. Type the value in.`);
    // Plain "CSV" stores a question mark for each letter that it lacks.
    if (/[?\ufffd]/.test(text)) {
      throw new CellProblem(
        `${what} ${quoted(text)} has lost a letter, such as ɛ or ɔ. Correct it, and save as "CSV UTF-8" or xlsx.`,
      );
    }
    return text;
  };
}

export const readLabel = textOf(fields.TEXT_LIMITS.label);
export const readText = textOf(fields.TEXT_LIMITS.name);

export function readName(what: string, text: string): string {
  if (text && !/\p{L}/u.test(text)) throw new CellProblem(`${what} ${quoted(text)} is not a name.`);
  return readText(what, text);
}

/** An admission number or a class, either of which a spreadsheet may take for a number or a date. */
export function readCode(what: string, text: string): string {
  if (ROUNDED.test(text))
    throw new CellProblem(`${what} was rounded to ${text} by the spreadsheet. ${AS_TEXT}`);
  if (WORKBOOK_DATE.test(text))
    throw new CellProblem(`${what} was turned into a date by the spreadsheet. ${AS_TEXT}`);
  return readLabel(what, text);
}

export function refuseRoundedPhone(what: string, text: string): void {
  if (ROUNDED.test(text) || ROUNDED_OUT.test(text))
    throw new CellProblem(`${what} was rounded to ${text} by the spreadsheet. ${AS_TEXT}`);
}

export function readAccountId(what: string, text: string): string {
  const accountId = text && fields.accountId.safeParse(text).data;
  if (accountId === undefined)
    throw new CellProblem(`${what} ${quoted(text)} should have 8 to 12 characters.`);
  return accountId;
}
