import {
  ROSTER_COLUMNS,
  ROSTER_GUARDIANS,
  type RosterColumn,
  type RosterGuardian,
} from '@school-wallet/contract/staff';
import { namesAnOutsider, readHeading, type Heading } from './headings';

export type Owner = 'student' | RosterGuardian;

export const NAME_PARTS = ['name', 'first_name', 'other_names', 'surname'] as const;
export const isParent = (owner?: string) => owner === 'father' || owner === 'mother';
const NUMBERED_GUARDIANS = ROSTER_GUARDIANS.filter((guardian) => !isParent(guardian));

export const isColumn = (text: string): text is RosterColumn => Object.hasOwn(ROSTER_COLUMNS, text);
export const guardianOf = (column?: RosterColumn) =>
  ROSTER_GUARDIANS.find((guardian) => column?.startsWith(`${guardian}_`));
/** A person may have several phones and several middle names. */
const mayRepeat = (column: RosterColumn) => /^ignored$|_phone$|_other_names$/.test(column);

const isName = ({ field }: Heading) => NAME_PARTS.some((part) => part === field);
const isBare = (heading?: Heading): heading is Heading & { field: 'phone' | 'relationship' } =>
  (heading?.field === 'phone' || heading?.field === 'relationship') && !heading.person;

/** Tells apart "Guardian 1" and "Guardian 2", or a "Parent" and a "Guardian" who each have a name. */
function numberGuardians(headings: Heading[]): Map<Heading, RosterGuardian | undefined> {
  const theirs = headings.filter(({ person }) => person === 'parent' || person === 'guardian');
  const names = theirs.filter(isName);
  const leastDoubt = Math.min(...names.map(({ doubt }) => doubt));
  const hasPhone = (name: Heading) =>
    theirs.some(({ person, field, doubt }) => person === name.person && field === 'phone' && doubt === 0);
  const allHavePhones = names.every(hasPhone);
  const called = [
    ...new Set(
      names.filter((name) => name.doubt === leastDoubt || allHavePhones).map(({ person }) => person),
    ),
  ];
  const numberOf = ({ personNumber, lastNumber }: Heading) => personNumber ?? lastNumber ?? 1;
  const keyOf = (heading: Heading) => {
    const countsPeople = heading.personNumber || names.some((name) => numberOf(name) === numberOf(heading));
    return `${countsPeople ? numberOf(heading) : 1} ${Math.max(0, called.indexOf(heading.person))}`;
  };
  const keys = [...new Set(theirs.map(keyOf))].sort();
  return new Map(theirs.map((heading) => [heading, NUMBERED_GUARDIANS[keys.indexOf(keyOf(heading))]]));
}

/** What each heading means wherever it stands. A bare "Phone" or "Relationship" is left for `byPosition`. */
function byWords(headings: (Heading | undefined)[]): RosterColumn[] {
  const numbered = numberGuardians(headings.filter((heading) => heading !== undefined));
  const guesses = headings.map((heading) => {
    if (!heading || (!heading.person && heading.field === 'phone')) return undefined;
    const owner = numbered.get(heading) ?? heading.person ?? 'student';
    return { column: [heading.field, `${owner}_${heading.field}`].find(isColumn), doubt: heading.doubt };
  });
  const hasWholeName = guesses.some((guess) => guess?.column === 'student_name' && guess.doubt === 0);
  return guesses.map((guess) => {
    if (!guess?.column) return 'ignored';
    const { column, doubt } = guess;
    const alike = guesses.filter((other) => other?.column === column);
    if (alike.some((other) => other && other.doubt < doubt)) return 'ignored';
    // A heading that comes twice is left for the clerk only if the accounts depend on it.
    const equals = alike.filter((other) => other?.doubt === doubt);
    if (column === 'class' || column === 'stream') return guess === equals[0] ? column : 'ignored';
    const isSpare = hasWholeName && (column === 'student_first_name' || column === 'student_surname');
    return isSpare && equals.length > 1 ? 'ignored' : column;
  });
}

/** Gives each bare "Phone" or "Relationship" to the one guardian whom it can be about. */
function byPosition(headings: (Heading | undefined)[], worded: RosterColumn[]): RosterColumn[] {
  const columns = [...worded];
  const guardiansIn = (some: RosterColumn[]) => [
    ...new Set(some.flatMap((column) => guardianOf(column) ?? [])),
  ];
  const bare = headings.flatMap((heading, index) =>
    isBare(heading) && worded[index] === 'ignored'
      ? [{ field: heading.field, index, before: guardiansIn(worded.slice(0, index)) }]
      : [],
  );
  const lacking = (field: 'phone' | 'relationship', guardians: RosterGuardian[]) =>
    guardians.filter(
      (guardian) => !columns.includes(`${guardian}_${field}`) && (field === 'phone' || !isParent(guardian)),
    );

  for (const { field, index, before } of bare) {
    const [guardian, rival] = lacking(field, before);
    const previous = columns[index - 1];
    const isSpare = headings[index]?.lastNumber || worded[index - 1] === 'ignored';
    if (guardian && !rival && (field === 'relationship' || guardian === before.at(-1)))
      columns[index] = `${guardian}_${field}`;
    else if (field === 'phone' && isSpare && previous?.endsWith('_phone')) columns[index] = previous;
  }

  // A column that stands before every guardian whom it could be about.
  const everyone = guardiansIn(worded);
  const phonesFollowNames =
    !worded.some((column) => column.endsWith('_phone')) && lacking('phone', everyone).length === 0;
  for (const { field, index, before } of bare) {
    if (before.some((earlier) => field === 'phone' || !isParent(earlier))) continue;
    const [guardian] = lacking(field, everyone);
    if (guardian && (everyone.length === 1 || field === 'relationship'))
      columns[index] = `${guardian}_${field}`;
    else if (field === 'phone' && everyone.length > 0 && phonesFollowNames) columns[index] = 'student_phone';
  }
  return columns;
}

/** A bare "Phone" after "Emergency contact" or "Class teacher" may be theirs, so it is left for the clerk. */
function readHeadings(cells: string[], chosen: Map<number, RosterColumn>): (Heading | undefined)[] {
  let followsOutsider = false;
  return cells.map((cell, index) => {
    const heading = readHeading(cell);
    if (heading?.person || guardianOf(chosen.get(index))) followsOutsider = false;
    else if (namesAnOutsider(cell)) followsOutsider = true;
    return followsOutsider && isBare(heading) ? undefined : heading;
  });
}

/** What each column is taken for. `chosen` has the clerk's own choices, by position. */
export function takeColumns(cells: string[], chosen: Map<number, RosterColumn>): RosterColumn[] {
  const headings = readHeadings(cells, chosen);
  // A name that the clerk leaves out still owns the phone beside it, which must not pass to someone else.
  const worded = byWords(headings).map((guess, index) => {
    const choice = chosen.get(index) ?? 'ignored';
    return choice === 'ignored' ? guess : choice;
  });
  const taken = new Set(chosen.values());
  return byPosition(headings, worded).map(
    (guess, index) => chosen.get(index) ?? (taken.has(guess) && !mayRepeat(guess) ? 'ignored' : guess),
  );
}

/** Why a sheet with these columns cannot be read. */
export function problemsWithColumns(columns: RosterColumn[]): string[] {
  const has = (column: RosterColumn) => columns.includes(column);
  const namePartLacked = (owner: Owner): RosterColumn[] => {
    const [given, surname] = [
      has(`${owner}_first_name`) || has(`${owner}_other_names`),
      has(`${owner}_surname`),
    ];
    if (has(`${owner}_name`) || (given && surname)) return [];
    return [`${owner}_${given ? 'surname' : surname ? 'first_name' : 'name'}`];
  };
  const present = ROSTER_GUARDIANS.filter((guardian) =>
    columns.some((column) => guardianOf(column) === guardian),
  );
  const [first = 'guardian', ...others] = present;

  const missing: RosterColumn[] = has('admission_number') ? [] : ['admission_number'];
  missing.push(...namePartLacked('student'));
  missing.push(
    ...[first, ...others].filter((guardian) => !has(`${guardian}_account_id`)).flatMap(namePartLacked),
  );
  if (!present.some((guardian) => has(`${guardian}_phone`) || has(`${guardian}_account_id`)))
    missing.push(`${first}_phone`);

  const otherWay = (column: RosterColumn) => {
    const orphan = columns.find((other) => other === `${guardianOf(column)}_phone`);
    return orphan && column === `${guardianOf(column)}_name`
      ? `change the column taken for "${ROSTER_COLUMNS[orphan]}"`
      : 'add it to the file';
  };
  const doubled = new Set(
    columns.filter((column, index) => !mayRepeat(column) && columns.indexOf(column) < index),
  );
  return [
    ...missing.map(
      (column) =>
        `There is no column headed "${ROSTER_COLUMNS[column]}". Choose one under Columns, or ${otherWay(column)}.`,
    ),
    ...[...doubled].map(
      (column) => `Two columns could be "${ROSTER_COLUMNS[column]}". Change one under Columns.`,
    ),
  ];
}
