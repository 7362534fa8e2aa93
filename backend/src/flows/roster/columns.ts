import { MAX_ROWS_ABOVE_HEADINGS, type SheetRow } from './sheet';

const STUDENT = '(students?|pupils?|wards?|childs?|learners?)';
const GUARDIAN = '((guardians?|parents?){1,2}1?|parentorguardians?)';
const NUMBER = '(number|no|num)';
const NAME = '(full)?names?';
const PHONE = `(phone|telephone|tel|mobile|mobilephone|contact|cell)${NUMBER}?`;

const heading = (pattern: string) => new RegExp(`^(${pattern})$`);

/** Each pattern is matched against a heading with everything but its letters and digits removed, in lower case. */
const COLUMNS = {
  admission_number: {
    title: 'Admission number',
    pattern: heading(`${STUDENT}?(admissions?|adm|admn)(${NUMBER}|id)?`),
    fallback: heading(`${STUDENT}(id|id${NUMBER})|(index|reg|registration)${NUMBER}`),
  },
  student_name: {
    title: 'Student name',
    pattern: heading(`${STUDENT}${NAME}|${NAME}of${STUDENT}`),
    fallback: heading(`${NAME}|${STUDENT}`),
  },
  student_phone: { title: 'Student phone', pattern: heading(`${STUDENT}${PHONE}|${PHONE}of${STUDENT}`) },
  guardian_name: {
    title: 'Guardian name',
    pattern: heading(`${GUARDIAN}${NAME}|${NAME}of${GUARDIAN}`),
    fallback: heading(GUARDIAN),
  },
  guardian_phone: {
    title: 'Guardian phone',
    pattern: heading(`${GUARDIAN}${PHONE}|${PHONE}of${GUARDIAN}`),
    fallback: heading(`${GUARDIAN}${NUMBER}`),
  },
  guardian_account_id: { title: 'Guardian account ID', pattern: heading(`${GUARDIAN}account(id)?`) },
  relationship: {
    title: 'Relationship',
    pattern: heading(`${GUARDIAN}?relation(ship)?((to|with)${STUDENT})?`),
  },
} satisfies Record<string, { title: string; pattern: RegExp; fallback?: RegExp }>;

export type Column = keyof typeof COLUMNS;
const COLUMN_NAMES = Object.keys(COLUMNS) as Column[];
const REQUIRED: Column[] = ['admission_number', 'student_name', 'guardian_name', 'guardian_phone'];
const SECOND_GUARDIAN = new RegExp(`(guardian|parent)s?(name)?2|(second|2nd)(guardian|parent)`);
const LONGEST_HEADING = 100;
const MOST_COLUMNS = 500;

export interface Headings extends SheetRow {
  positions: Partial<Record<Column, number>>;
  recognised: number;
  problems: string[];
}

/** "Guardian's Phone No. (MoMo)" is "guardiansphoneno". */
const simplify = (text: string) =>
  text
    .slice(0, LONGEST_HEADING)
    .toLowerCase()
    .replace(/\(.*?\)|[^a-z\d]/g, '');

function asHeadings(row: SheetRow): Headings {
  const names = row.cells.slice(0, MOST_COLUMNS).map(simplify);
  const matching = (pattern?: RegExp) => names.flatMap((name, index) => (pattern?.test(name) ? [index] : []));
  const positions: Headings['positions'] = {};
  const problems: string[] = [];

  for (const column of COLUMN_NAMES) {
    const { title, pattern, fallback } = { fallback: undefined, ...COLUMNS[column] };
    const [first, second] = [matching(pattern), matching(fallback)].find((found) => found.length > 0) ?? [];
    if (first !== undefined) positions[column] = first;
    else if (REQUIRED.includes(column)) problems.push(`There is no column headed "${title}".`);
    if (second !== undefined) problems.push(`Two columns could be "${title}". Rename or remove one.`);
  }
  // Passing over such a column would silently leave a parent out.
  const [extra] = matching(SECOND_GUARDIAN);
  if (extra !== undefined) {
    problems.push(
      `The column "${row.cells[extra]}" cannot be read. Give a second guardian a second row, and remove the column.`,
    );
  }
  return { ...row, positions, recognised: Object.keys(positions).length, problems };
}

/** The row near the top that looks most like the headings, or undefined for a sheet with no rows. */
export function findHeadings(rows: readonly SheetRow[]): Headings | undefined {
  return rows
    .slice(0, MAX_ROWS_ABOVE_HEADINGS)
    .map(asHeadings)
    .sort((a, b) => b.recognised - a.recognised)[0];
}
