import { describe, expect, test } from 'vitest';
import { CELLS, CLEAN, workbook } from './files';
import { read } from './read';

const said = (row, words, more = {}) => ({ row, message: expect.stringContaining(words), ...more });
const PARENTS = 'Esi Quaye; Yaw Quaye 0204100202 father; Adwoa Quaye 0244100201 mother';
const GUARDIANS = PARENTS.replace(/father|mother/g, 'guardian');
const BOTH = 'Yaw Quaye,0204100202,Adwoa Quaye,0244100201';
const PLAIN = 'Adm No,Name,Parent,Contact';

describe('guardians side by side', () => {
  test.each([
    [PARENTS, "Adm No,Name,Father's Name,Contact,Mother's Name,Contact", `J1,Esi Quaye,${BOTH}`],
    [PARENTS, 'Student ID,Pupil,Name (Father),Tel (Father),Mother/Guardian,Tel', `J1,Esi Quaye,${BOTH}`],
    [PARENTS, 'Adm No,Name,FATHER,,MOTHER,\n,,Name,Phone,Name,Phone', `J1,Esi Quaye,${BOTH}`],
    [
      PARENTS,
      'admissionNo,firstName,lastName,mother_tongue,father_name,mother_name,mother_phone,father_phone,guardian_name,guardian_phone',
      'J1,Esi,Quaye,Ga,Yaw Quaye,Adwoa Quaye,0244100201,0204100202,,',
    ],
    [
      PARENTS,
      'Student ID,Student Name,Guardian1 Name,Guardian1 Mobile No,Guardian2 Name,Guardian2 Mobile No,Relation with Guardian2,Relation with Guardian1',
      `J1,Esi Quaye,${BOTH},Mother,Father`,
    ],
    [
      GUARDIANS,
      'Index No,Name,Parent 1 First Name,Parent 1 Surname,Parent 1 Phone,Parent 2 First Name,Parent 2 Surname,Parent 2 Phone',
      'J1,Esi Quaye,Yaw,Quaye,0204100202,Adwoa,Quaye,0244100201',
    ],
    [
      GUARDIANS,
      'Adm No,Name,Guardian Name,Guardian Phone,Guardian Name 2,Guardian Phone 2',
      `J1,Esi Quaye,${BOTH}`,
    ],
    [GUARDIANS, 'Adm No,Name,Parent Name,Parent Phone,Guardian Name,Guardian Phone', `J1,Esi Quaye,${BOTH}`],
    [GUARDIANS, 'Adm No,Name,Guardian,Phone,Second Guardian,Phone', `J1,Esi Quaye,${BOTH}`],
    [
      'Esi Quaye; Yaw Quaye 0204100202 guardian',
      'Adm No,Name,Parent,Contact 1,Contact 2',
      'J1,Esi Quaye,Yaw Quaye,,0204100202',
    ],
  ])('%s from %j', async (family, ...lines) => {
    expect(await read(lines)).toMatchObject({ problems: [], families: [family] });
  });

  test("one phone after two names is nobody's until the clerk says", async () => {
    const file = ['Adm No,Name,Father,Mother,Contact', 'J1,Esi Quaye,Yaw Quaye,Adwoa Quaye,0244100201'];
    expect((await read(file)).problems).toEqual([said(1, 'Father phone')]);
    expect((await read(file, '1E:mother_phone')).families).toEqual([PARENTS.replace('0204100202', 'null')]);
  });

  test("a left-out mother's phone does not become the father's", async () => {
    const file = [
      'Adm No,Name,Father,Contact,Mother,Contact',
      'J1,Esi Quaye,Yaw Quaye,,Adwoa Quaye,0244100201',
    ];
    expect((await read(file, '1E:ignored')).problems).toEqual([said(1, 'Mother name')]);
  });

  test('where every student has a guardian, the parents get accounts only by choice', async () => {
    const file = [
      'Adm No,Name,Guardian Name,Guardian Phone,Mother Name,Mother Phone',
      `J1,Esi Quaye,${BOTH}`,
    ];
    expect(await read(file)).toMatchObject({
      guardians: 1,
      notes: [said(1, '"Mother Name", "Mother Phone"')],
    });
    expect(await read(file, '1E:mother_name')).toMatchObject({
      families: [PARENTS.replace('father', 'guardian')],
      notes: [],
    });
  });
});

test.each([
  ['Surname,Middle Name,First Name', 'Quaye,Nhyira,Esi', 'Esi Nhyira Quaye'],
  ['Surname,Other Names', 'Quaye,Esi Nhyira', 'Esi Nhyira Quaye'],
  ['First Name,Middle Name,Other Name(s),Last Name', 'Esi,Nhyira,Naa,Quaye', 'Esi Nhyira Naa Quaye'],
  ['Surname,Name', 'Quaye,Esi', 'Esi Quaye'],
  ['Surname,Name', 'Mohammed,Mohammed', 'Mohammed Mohammed'],
  ['Surname,Full Name,First Name', 'Quaye,QUAYE Esi Nhyira,Esi', 'QUAYE Esi Nhyira'],
  ['Name (surname first)', 'Quaye Esi', 'Quaye Esi'],
])('the name under %s, from %s, is %s', async (headings, cells, name) => {
  const { students } = await read([`Adm No,${headings},Parent,Contact`, `J1,${cells},Yaw Quaye,0204100202`]);
  expect(students).toMatchObject([{ full_name: name }]);
});

describe('the class', () => {
  const classesOf = async (file) => (await read(file)).students.map((student) => student.class);

  test('joins its stream, and has one spelling', async () => {
    const rows = ['J1,Esi,,,JHS 1,A', 'J2,Ato,,,jhs1a,A', 'J3,Aba,,,JHS 2,', 'J4,Ebo,,,,'];
    expect(await classesOf([`${PLAIN},Class,Stream`, ...rows])).toEqual([
      'JHS 1 A',
      'JHS 1 A',
      'JHS 2',
      null,
    ]);
  });

  test('comes from a title or a divider when no column has it', async () => {
    const file = ['Class: KG 2', PLAIN, 'J1,Esi', 'BOYS', 'J2,Ato', 'Basic 4 Gold', 'J3,Aba'];
    expect(await classesOf(file)).toEqual(['KG 2', 'KG 2', 'Basic 4 Gold']);
    expect(await classesOf(['Form 1 admissions', PLAIN, 'J1,Esi'])).toEqual([null]);
  });
});

describe('nothing is dropped in silence', () => {
  test('rows that are not students', async () => {
    const { students, problems, notes } = await read([
      'J0,Aba Sam,Ekua Sam,0244100205',
      `${PLAIN},Remarks`,
      ',GIRLS',
      'J1,Esi Quaye,Yaw Quaye,0204100202',
      ',,,,Left in May',
      PLAIN,
      'Total,1',
      'Signed,Mr Mensah',
    ]);
    expect([students.length, problems]).toEqual([1, []]);
    expect(notes.map(({ row }) => row)).toEqual([1, 3, 5, 6, 7, 8]);
  });

  test('a second list with other headings', async () => {
    const { problems } = await read([PLAIN, 'J1,Esi,Yaw,0204100202', 'Adm No,Parent,Name,Contact']);
    expect(problems).toEqual([said(3, 'headings differ')]);
  });

  test('an unknown column that may hold a name or a phone', async () => {
    const file = [`${PLAIN},Day name,Sex,Line`, 'J1,Grace Quaye,Yaw Quaye,0204100202,Esi,F,0554100203'];
    expect((await read(file)).notes).toMatchObject([said(1, 'Not read: "Day name", "Line".')]);
    expect(await read(file, '1E:student_first_name,1G:student_phone')).toMatchObject({
      students: [{ full_name: 'Esi Grace Quaye', phone: '0554100203' }],
      notes: [],
    });
  });

  test('a sheet that is no roster is a note, and one that is nearly a roster a problem', async () => {
    const file = workbook({
      Pupils: CELLS,
      Fees: [
        ['Adm No', 'Name', 'Paid'],
        ['J201', 'Esi Quaye', 200],
      ],
      'JHS 3': [
        ['Adm No', 'Name', 'Sponsor', 'Tel'],
        ['J301', 'Ato Sam', 'Ekua Sam', 244100205],
      ],
    });
    expect(await read(file)).toMatchObject({
      problems: [said(1, 'Guardian name', { sheet: 'JHS 3' }), said(1, 'Guardian phone')],
      notes: [said(1, 'whole sheet is left out', { sheet: 'Fees' })],
      columns: [
        { read: true },
        { read: false },
        {
          headings: [
            {},
            {},
            { key: '3C', heading: 'Sponsor', example: 'Ekua Sam', taken_for: 'ignored' },
            {},
          ],
        },
      ],
    });
    expect(await read(file, '1:ignored,3C:guardian_name')).toMatchObject({
      problems: [],
      students: [{ class: 'JHS 3' }],
      families: ['Ato Sam; Ekua Sam 0244100205 guardian'],
    });
  });

  test.each(['Matricule;Nom;Tuteur;Portable;Lien\n', ''])(
    'unknown headings or none: %j',
    async (headings) => {
      const file = `${headings}J1;Esi;Yaw;0204100202;father\nJ2;Ato;Ekua;0244100205;mother`;
      expect((await read(file)).problems).toHaveLength(4);
      const chosen = '1A:admission_number,1B:student_name,1C:guardian_name,1D:guardian_phone';
      expect(await read(file, chosen)).toMatchObject({ problems: [], guardians: 2 });
    },
  );
});

test.each(['class', '2A:class', '0:read', '1Z:class', '1A:constructor', '1:class'])(
  'the choice %s is refused',
  (choice) =>
    expect(read(CLEAN, choice)).rejects.toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining(choice),
    }),
);
