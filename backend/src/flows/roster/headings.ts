// The words that schools put above their columns. Each pattern is matched against a heading in lower case, with
// everything but its letters and digits removed.

const PEOPLE = {
  student: '(student|pupil|ward|child|learner|candidate)s?',
  father: 'fathers?((or|male)?guardians?)?',
  mother: 'mothers?((or|female)?guardians?)?',
  parent: 'parents?|fathers?(or)?mothers?(or)?(guardians?)?|mothers?(or)?fathers?(or)?(guardians?)?',
  guardian: '(parents?(or|and)?|legal)?(guardian|gaurdian)s?((or)?parents?)?|caregivers?',
};
const ORDINALS = ['first|1st|primary|main', 'second|2nd|secondary|other', 'third|3rd', 'fourth|4th'];

const NUMBER = '(numbers?|nos?|num)';
const PHONE = `(phone|telephone|tel|mobile|mob|contact|cell){1,2}s?${NUMBER}?`;
const WHICH_PHONE = '(primary|main|home|work|office|alt|alternate|alternative|other|second|secondary|2nd)';

/** For each field, its headings from the surest to the least sure. */
const FIELDS = {
  admission_number: [
    `${PEOPLE.student}(admissions?|adm|admn)(${NUMBER}|id)?|(admissions?|adm|admn)(${NUMBER}|id)?`,
    `${PEOPLE.student}id${NUMBER}?|(index|reg|registration)${NUMBER}`,
    `${PEOPLE.student}((index|reg|registration)?${NUMBER}|code)|(admin|enroll?ment|id)${NUMBER}`,
  ],
  class: [
    '(current|present)?class(name|room)?|classform|formclass|classgrade|gradeclass',
    'form',
    'grade(level)?|level|stage|yeargroup',
  ],
  stream: ['(class)?(stream|arm|section)(name)?'],
  name: ['(full|official)?names?|namesinfull|nameinfull'],
  first_name: ['(first|given|fore|christian|f)names?'],
  other_names: ['(middle|other|second|middleother|m)names?|middle(initials?)?'],
  surname: ['(sur|last|family|l)names?'],
  phone: [PHONE, `${WHICH_PHONE}${PHONE}|(whatsapp|momo)${NUMBER}?`],
  relationship: [`relation(ship)?(type)?((to|with)(the)?${PEOPLE.student})?`],
  account_id: ['account(id)?'],
};

type Field = keyof typeof FIELDS;
type Person = keyof typeof PEOPLE;

/** What a heading says by itself. */
export interface Heading {
  field: Field;
  person?: Person;
  /** The 2 of "Guardian 2 phone". */
  personNumber?: number;
  /** The 2 of "Guardian phone 2", which may count guardians or phones. */
  lastNumber?: number;
  /** Of two headings for one thing, the one with less doubt is read. */
  doubt: number;
}

const LONGEST_HEADING = 100;
const whole = (pattern: string) => new RegExp(`^(?:${pattern})$`);

const PERSON = `(?<ordinal>${ORDINALS.join('|')})?(?<person>${Object.values(PEOPLE).join('|')})((?<number>\\d)s?)?`;
const PERSON_PATTERNS = (Object.keys(PEOPLE) as Person[]).map((person) => ({
  person,
  pattern: whole(PEOPLE[person]),
}));
const ORDINAL_PATTERNS = ORDINALS.map(whole);

const FORMS = [
  // "Parent No." is a phone, though "Student No." is not.
  { field: 'phone' as const, doubt: 0.5, pattern: whole(`(?!${PEOPLE.student})${PERSON}${NUMBER}`) },
  { field: 'name' as const, doubt: 1, pattern: whole(PERSON) },
  ...(Object.keys(FIELDS) as Field[]).flatMap((field) =>
    FIELDS[field].flatMap((words, doubt) =>
      [`(${PERSON})?(${words})(?<last>\\d)?`, `(${words})(of|with|for)?(the)?${PERSON}`].map((form) => ({
        field,
        doubt,
        pattern: whole(form),
      })),
    ),
  ),
];
const ONLY_OF_STUDENTS: Field[] = ['admission_number', 'class', 'stream'];

function match(text: string): Heading | undefined {
  const letters = text.replace(/[^a-z\d]/g, '');
  const form = letters && FORMS.find(({ pattern }) => pattern.test(letters));
  if (!form) return undefined;
  const { field, pattern, doubt } = form;
  const { ordinal = '', person: who = '', number, last } = pattern.exec(letters)?.groups ?? {};
  const person = PERSON_PATTERNS.find((known) => known.pattern.test(who))?.person;
  const ofGuardian = (person ?? 'student') !== 'student';
  const isSparePhone = field === 'phone' && (doubt === 1 || Number(last) > 1);
  if (ofGuardian ? ONLY_OF_STUDENTS.includes(field) : field === 'account_id') return undefined;
  // "Form 1" is a title, and "Name 2" could be anyone's.
  if (!ofGuardian && last && field !== 'phone' && field !== 'relationship') return undefined;
  // A student's codes go to their guardian rather than to a number that may not be theirs.
  if (person === 'student' && isSparePhone) return undefined;
  return {
    field,
    person,
    personNumber:
      Number(number) || ORDINAL_PATTERNS.findIndex((known) => known.test(ordinal)) + 1 || undefined,
    lastNumber: Number(last) || undefined,
    doubt: isSparePhone || (field === 'name' && !person) ? 1 : doubt,
  };
}

/** Brackets hold a remark, as in "Name (surname first)", unless they say whose it is, as in "Phone (father)". */
export function readHeading(cell: string): Heading | undefined {
  const text = cell.slice(0, LONGEST_HEADING).toLowerCase();
  const plain = match(text.replace(/\(.*?\)/g, ''));
  const owned = plain && !plain.person ? match(text) : undefined;
  return owned?.person ? owned : plain;
}

const OF_PEOPLE = /name|guardian|parent|father|mother|sponsor|\bkin\b|phone|mobile|contact/i;
const PART_OF_A_NAME = /^(first|last|others?|initials?|m\.?i\.?|suffix)$/i;
const OF_OUTSIDERS = /emergency|\bkin\b|teacher|doctor|physician|sponsor|driver|contact person|pick.?up/i;
const OF_OTHER_THINGS =
  /mail|address|occupation|profession|employ|school|house|teacher|user|tongue|town|religion|signature|education/i;

/** Whether the clerk should hear that a column with this heading is not read. */
export const mayNamePeople = (cell: string) =>
  PART_OF_A_NAME.test(cell) || (OF_PEOPLE.test(cell) && !OF_OTHER_THINGS.test(cell));

/** Whether the heading is about someone who is neither the student nor a guardian. */
export const namesAnOutsider = (cell: string) => OF_OUTSIDERS.test(cell.slice(0, LONGEST_HEADING));
