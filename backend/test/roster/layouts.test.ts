import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CHART, workbook } from './files';
import { read } from './read';

// An invented school. The Tettehs share a phone, and two mothers are called Adwoa Quaye.
const adult = (first, surname, phone) => ({ first, surname, phone });
const quayes = { father: adult('Yaw', 'Quaye', '0204100202'), mother: adult('Adwoa', 'Quaye', '0244100201') };
const tettehs = {
  father: adult('Nii', 'Tetteh', '0554100203'),
  mother: adult('Naa', 'Tetteh', '0554100203'),
};
const SCHOOL = [
  { number: 'J201', first: 'Esi', middle: 'Nhyira', surname: 'Quaye', class: 'JHS 1', ...quayes },
  { number: 'J202', first: 'Aba', middle: '', surname: 'Quaye', class: 'JHS 1', ...quayes },
  { number: 'J203', first: 'Esi', middle: '', surname: 'Tetteh', class: 'JHS 1', ...tettehs },
  { number: 'J204', first: 'Kojo', middle: '', surname: 'Quaye', class: 'BS 4', ...quayes },
  {
    number: 'J205',
    first: 'Sɛlɔm',
    middle: 'Kɔku',
    surname: "D'Almeida",
    class: 'BS 4',
    mother: adult('Adwoa', 'Quaye', '0274100204'),
  },
  {
    number: 'J206',
    first: 'Issah',
    middle: '',
    surname: 'Issah',
    class: 'BS 4',
    father: adult('Fuseini', 'Issah', null),
  },
];
const CLASSES = ['JHS 1', 'BS 4'];
const PARENTS = ['father', 'mother'];

const given = ({ first, middle }) => `${first} ${middle}`.trim();
const wholeName = (student) => `${given(student)} ${student.surname}`;
const part = (name) => (student) => student[name];

// A column is its heading, what it should be taken for, and how its cell is written.
const STUDENT_NAMES = [
  [['Name of Pupil', 'student_name', wholeName]],
  [
    ['Surname', 'student_surname', part('surname')],
    ['Name', 'student_name', given],
  ],
  [
    ['Surname', 'student_surname', part('surname')],
    ['Other Names', 'student_other_names', given],
  ],
  [
    ['First Name', 'student_first_name', part('first')],
    ['Middle Name', 'student_other_names', part('middle')],
    ['Last Name', 'student_surname', part('surname')],
  ],
];
const SPELLINGS = [
  ({ first, surname }) => `${first} ${surname}`,
  ({ first, surname }) => `${surname} ${first}`.toUpperCase(),
  ({ first, surname }, parent) => `${parent === 'father' ? 'Mr.' : 'Madam'} ${first}  ${surname}`,
  ({ first, surname }) => `${surname}, ${first}`,
];
const PHONES = [
  (phone) => phone,
  (phone) => phone.slice(1),
  (phone) => `+233 ${phone.slice(1, 3)} ${phone.slice(3)}`,
  (phone) => `${phone} (MoMo)`,
  (phone) => `${phone}/0594100299`,
];

function guardianColumns({ side, spelling, phone }) {
  return PARENTS.map((parent, index) => {
    const [title, owner] =
      side === 'parents'
        ? [`${parent}'s`, parent]
        : [`${side} ${index + 1}`, ['guardian', 'guardian2'][index]];
    const varied = (ways, seed, student) => ways[(seed * SCHOOL.indexOf(student)) % ways.length];
    return [
      [
        `${title} Name`,
        `${owner}_name`,
        (s) => (s[parent] ? varied(SPELLINGS, spelling, s)(s[parent], parent) : ''),
      ],
      [
        `${title} Mobile No.`,
        `${owner}_phone`,
        (s) => (s[parent]?.phone ? varied(PHONES, phone, s)(s[parent].phone) : 'NIL'),
      ],
      ...(side === 'parents'
        ? []
        : [[`${title} Relation`, `${owner}_relationship`, (s) => (s[parent] ? parent : '')]]),
    ];
  }).flat();
}

const layouts = fc
  .record({
    number: fc.constantFrom('Admission Number', 'Adm. No', 'Student ID', 'Index No'),
    names: fc.constantFrom(...STUDENT_NAMES),
    classIn: fc.constantFrom('Class', 'Form', undefined),
    side: fc.constantFrom('parents', 'Guardian', 'Parent', 'Parent/Guardian'),
    spelling: fc.nat(3),
    phone: fc.nat(4),
    style: fc.constantFrom(
      (text) => text,
      (text) => text.toUpperCase(),
      (text) => text.toLowerCase().replace(/\W+/g, '_'),
    ),
    title: fc.constantFrom([], [['Invented Basic School'], ['']]),
    delimiter: fc.constantFrom(',', ';', '\t'),
    /** The position of a column under a heading that nobody could know. */
    unknown: fc.option(fc.nat(5), { freq: 2 }),
  })
  .chain((layout) => {
    const columns = [
      [layout.number, 'admission_number', part('number')],
      ...layout.names,
      ...(layout.classIn ? [[layout.classIn, 'class', part('class')]] : []),
      ...guardianColumns(layout),
      ["Father's Occupation", 'ignored', () => 'Trader'],
    ];
    return fc
      .shuffledSubarray(columns, { minLength: columns.length })
      .map((order) => ({ ...layout, columns: order }));
  });

const isUnknown = ({ unknown, columns }, index) =>
  index === unknown && !/ignored|class|relationship/.test(columns[index][1]);

function write(layout, format) {
  const { columns, style, title, delimiter } = layout;
  const headings = columns.map(([heading], index) =>
    isUnknown(layout, index) ? 'Name on card' : style(heading),
  );
  const rowsOf = (name) =>
    SCHOOL.filter((student) => student.class === name).map((student) =>
      columns.map(([, , cell]) => cell(student)),
    );
  if (format === 'csv')
    return stringify([...title, headings, ...CLASSES.flatMap((name) => [[name], ...rowsOf(name)])], {
      delimiter,
    });
  return workbook({
    Chart: CHART,
    ...Object.fromEntries(CLASSES.map((name) => [name, [...title, headings, ...rowsOf(name)]])),
  });
}

/** Guardians are numbered as they first appear, so that a wrong merge or a missed one shows. */
function numbered(students) {
  const people = [...new Set(students.flatMap(({ ties }) => ties.map(({ guardian }) => guardian)))];
  return students.map(({ admission_number, full_name, class: name, ties }) => [
    admission_number,
    full_name,
    name,
    ties.map(({ guardian, relationship }) => [people.indexOf(guardian), guardian.phone, relationship]),
  ]);
}

const ACCOUNTS = numbered(
  SCHOOL.map((student) => ({
    admission_number: student.number,
    full_name: wholeName(student),
    class: student.class,
    ties: PARENTS.filter((parent) => student[parent]).map((parent) => ({
      guardian: student[parent],
      relationship: parent,
    })),
  })),
);

test.each([
  ['csv', 400],
  ['xlsx', 6],
])(
  'one school in many %s layouts gives the same accounts, or names the column that it lacks',
  async (format, numRuns) => {
    const property = fc.asyncProperty(layouts, async (layout) => {
      const file = write(layout, format);
      let roster = await read(file);
      if (isUnknown(layout, layout.unknown ?? -1)) {
        const messages = [...roster.problems, ...roster.notes].map(({ message }) => message);
        expect(messages.join()).toMatch(/no column headed|Not read: "Name on card"/);
        const choices = roster.columns.map(
          ({ headings }) => `${headings[layout.unknown].key}:${layout.columns[layout.unknown][1]}`,
        );
        roster = await read(file, choices.join());
      }
      expect(roster.problems).toEqual([]);
      expect(numbered(roster.students)).toEqual(ACCOUNTS);
    });
    await fc.assert(property, { seed: 20270109, numRuns });
  },
);
