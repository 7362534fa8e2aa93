import { ROSTER_COLUMNS, type RosterColumn, type RosterGuardian } from '@school-wallet/contract/staff';
import {
  attempt,
  CellProblem,
  isFormulaError,
  quoted,
  readAccountId,
  readCode,
  readLabel,
  readName,
  readText,
} from './cells';
import { withStream } from './classes';
import { isParent, NAME_PARTS, type Owner } from './columns';
import type { Place, Report } from './findings';
import { joinName, namesNobody } from './names';
import { readContact, type Contact } from './phones';

/** A guardian as one row gives them. */
export interface Mention extends Contact {
  place: Place;
  full_name: string;
  accountId: string | null;
  relationship: string;
}

/** One student's row. */
export interface Entry {
  place: Place;
  admission_number: string;
  full_name: string;
  class: string | null;
  phone: string | null;
  guardians: Mention[];
}

interface Row {
  place: Place;
  report: Report;
  /** The row's tidied cells under each kind of column. */
  textsOf(column: RosterColumn): string[];
  /** It has more cells than there are headings, as when a comma in a name has pushed the rest along. */
  spills: boolean;
}

const DEAD = /^(the )?late\b|\(late\)|\b(deceased|dead)\b/i;
/** What a formula gives when the cell that it copies is empty. */
const COPIED_BLANK = '0';

const whose = (owner: Owner) =>
  /\d/.test(owner) ? ROSTER_COLUMNS[`${owner}_name`].replace(' name', "'s") : `The ${owner}'s`;
const textOf = (row: Row, column: RosterColumn) => row.textsOf(column).filter(Boolean).join(' ');

function checked<Value>({ report }: Row, read: () => Value): Value | undefined {
  const value = attempt(read);
  return value instanceof CellProblem ? report.problem(value.message) : value;
}

/** For a cell that an account can do without, which a failed look-up must not stop. */
function optionalTextOf(row: Row, column: RosterColumn): string {
  const text = textOf(row, column);
  if (!isFormulaError(text)) return text;
  row.report.note('left_out', `"${ROSTER_COLUMNS[column]}" is the formula error ${text}, and is left out.`);
  return '';
}

function nameOf(row: Row, owner: Owner): string {
  const what = `${whose(owner)} name`;
  const parts = NAME_PARTS.map((part) =>
    row.textsOf(`${owner}_${part}`).filter((text) => text && text !== COPIED_BLANK),
  );
  const name = checked(row, () =>
    readName(what, joinName(parts.map((texts) => texts.map((text) => readText(what, text)).join(' ')))),
  );
  return name ?? parts.join('');
}

function contactOf(row: Row, owner: Owner): Contact {
  const [what, texts] = [`${whose(owner)} phone`, row.textsOf(`${owner}_phone`)];
  const words = row.spills && texts.find((text) => text && !/\d/.test(text));
  if (words) row.report.problem(`${what} ${quoted(words)} is not a number.`);
  return checked(row, () => readContact(what, texts)) ?? { phone: null };
}

function readGuardian(row: Row, owner: RosterGuardian): Mention | undefined {
  const { place, report } = row;
  const full_name = nameOf(row, owner);
  const phoneText = textOf(row, `${owner}_phone`);
  const accountId =
    checked(row, () =>
      readAccountId(`${whose(owner)} account ID`, optionalTextOf(row, `${owner}_account_id`)),
    ) || null;
  if (!full_name && !accountId) {
    if (phoneText)
      report.note(
        'left_out',
        `${whose(owner)} phone ${quoted(phoneText)} has no name beside it, so it gets no account.`,
      );
    return undefined;
  }
  if (DEAD.test(full_name) || DEAD.test(phoneText))
    return report.note('left_out', `${quoted(full_name)} is marked as deceased, and gets no account.`);

  const contact = contactOf(row, owner);
  if (!contact.number && !accountId && namesNobody(full_name))
    return report.note(
      'left_out',
      `${whose(owner)} name ${quoted(full_name)} names nobody, so it gets no account.`,
    );
  const given = checked(row, () =>
    readLabel('The relationship', optionalTextOf(row, `${owner}_relationship`)),
  );
  const relationship = given?.toLowerCase().replace(/\.$/, '') || (isParent(owner) ? owner : 'guardian');
  return { place, full_name, accountId, relationship, ...contact };
}

/** "Father" under Guardian, beside the father's own phone, is not one more person. */
function readGuardians(row: Row, owners: RosterGuardian[]): Mention[] {
  const mentions = owners.flatMap((owner) => readGuardian(row, owner) ?? []);
  return mentions.filter(({ full_name, number, accountId }) => {
    if (accountId || !namesNobody(full_name)) return true;
    const meant = mentions.find((other) => other.number === number && !namesNobody(other.full_name));
    if (meant)
      row.report.note('merge', `"${full_name}" is taken to be this student's guardian "${meant.full_name}".`);
    else row.report.note('reading', `"${full_name}" is all that this row gives of a guardian's name.`);
    return !meant;
  });
}

/** An account works without a class, so a damaged one stops nothing. */
function classOf(row: Row, classOfSection = ''): string | null {
  const name = attempt(() => {
    const own = textOf(row, 'class');
    return readCode(
      'The class',
      withStream(own ? readCode('The class', own) : classOfSection, textOf(row, 'stream')),
    );
  });
  if (!(name instanceof CellProblem)) return name || null;
  row.report.note('left_out', `${name.message} Until then the class is left out.`);
  return null;
}

/** Reports whatever is wrong with the row. The entry is of use only if that was nothing. */
export function readRow(row: Row, guardians: RosterGuardian[], classOfSection?: string): Entry {
  const { place, report } = row;
  const admission_number = textOf(row, 'admission_number');
  checked(row, () => readCode('The admission number', admission_number));
  if (!admission_number) report.problem('The admission number is missing.');

  const full_name = nameOf(row, 'student');
  if (!full_name) report.problem("The student's name is missing.");
  else if (!full_name.includes(' ') && row.textsOf('student_surname').length > 0)
    report.note('reading', `${quoted(full_name)} is all that this row gives of the student's name.`);

  const { phone, remark } = contactOf(row, 'student');
  if (remark) report.note('contact', `${full_name} ${remark}`);
  return {
    place,
    admission_number,
    full_name,
    class: classOf(row, classOfSection),
    phone,
    guardians: readGuardians(row, guardians),
  };
}
