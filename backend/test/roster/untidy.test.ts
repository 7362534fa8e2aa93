import { describe, expect, test } from 'vitest';
import { workbook } from './files';
import { read } from './read';

const messagesOf = (findings) => findings.map(({ row, message }) => `${row}: ${message}`).join('\n');
const PLAIN = 'Adm No,Name,Parent,Contact';

describe('a mark for "the same"', () => {
  const withRow = (second, row) =>
    read([
      `Adm No,Name,Father,Father Phone,${second},${second} Phone`,
      'J1,Esi Quaye,Yaw Quaye,0204100202,Araba Quaye,0244100201',
      `J2,Ama Sam,${row}`,
    ]);

  test.each([
    ['Guardian', 'Kofi Sam,0204100203,SAME,SAME'],
    ['Guardian', 'Kofi Sam,0204100203,As above,'],
    ['Mother', 'Kofi Sam,0204100203,Efua Sam,same'],
    ['Mother', 'Kofi Sam,0204100203,Efua Sam,-do-'],
  ])('never brings in the family above: %s in %s', async (second, row) => {
    expect(messagesOf((await withRow(second, row)).problems)).toMatch(/^3: .* could mean row 2/);
  });

  test.each([
    ['Guardian', '-do-,-do-,-do-,-do-'],
    ['Guardian', 'Mr Yaw Quaye,0204100202,same,same'],
    ['Mother', 'Kofi Sam,0204100203,-do-,-do-'],
  ])('is the row above where nothing else can be meant: %s in %s', async (second, row) => {
    const { problems, families } = await withRow(second, row);
    expect([problems, families[1]]).toEqual([[], expect.stringContaining('Araba Quaye 0244100201')]);
  });

  test.each(['Same as father,', 'Father,0204100203'])('%s under Guardian is the father', async (cells) => {
    const { families } = await withRow('Guardian', `Kofi Sam,0204100203,${cells}`);
    expect(families[1]).toBe('Ama Sam; Kofi Sam 0204100203 father');
  });
});

test.each(['Emergency Contact Name', 'Class Teacher'])(
  "a phone after %s is not the parent's",
  async (who) => {
    const file = [`Adm No,Name,Parent,${who},Phone`, 'J1,Esi Quaye,Yaw Quaye,Kofi Mensah,0204100202'];
    expect(messagesOf((await read(file)).problems)).toContain('no column headed "Guardian phone"');
    expect((await read(file, '1E:guardian_phone')).problems).toEqual([]);
  },
);

test('a part of a name under a short heading is read, or noted', async () => {
  const { students, notes } = await read([
    'Adm No,Surname,First Name,Middle,Suffix,Parent,Contact',
    'J1,Quaye,Ato,Nhyira,Jnr,Yaw Quaye,0204100202',
  ]);
  expect(students[0].full_name).toBe('Ato Nhyira Quaye');
  expect(messagesOf(notes)).toContain('Not read: "Suffix"');
});

describe.each([
  ['CSV', (lines) => lines],
  ['a workbook', (lines) => workbook({ Pupils: lines.map((line) => line.split(',')) })],
])('formulas in %s', (_, save) => {
  const HEADINGS = 'Adm No,Surname,First Name,Middle Name,Other Names,Parent,Contact,Relation,Parent Account';

  test.each(['#REF!,', 'Naa,#SPILL!'])('an error in a part of a name is a problem: %s', async (cells) => {
    const { problems } = await read(save([HEADINGS, `J1,Quaye,Esi,${cells},Yaw Quaye,0204100202`]));
    expect(messagesOf(problems)).toContain("2: The student's name is the formula error");
  });

  test('a look-up that found nothing stops no student', async () => {
    const rows = ['J1,Quaye,Sɛlɔm,0,0,Yaw Quaye,0204100202,#N/A,#N/A', '#N/A,#N/A,#N/A,,,#N/A'];
    const { problems, notes, families } = await read(save([HEADINGS, ...rows]));
    expect([problems, families]).toEqual([[], ['Sɛlɔm Quaye; Yaw Quaye 0204100202 guardian']]);
    expect(notes.map(({ row }) => row)).toEqual([2, 2, 3]);
  });
});

test.each([
  ['JHS 2,BOYS', 'JHS 2'],
  ['JHS 2,Class teacher: Mr Mensah', 'JHS 2'],
  ['CLASS:,JHS 2,TEACHER:,Mr Mensah', 'JHS 2'],
  ['JHS 2 (Mr Mensah)', 'JHS 2'],
  ['Class: JHS 2   Term: 2   Year: 2026/27', 'JHS 2'],
  ['Total boys: 12,Girls: 3', 'JHS 1'],
  ['GIRLS', 'JHS 1'],
  ['LITTLE STARS', null],
])('the divider %s is no student, and the class below it is %s', async (divider, name) => {
  const { students } = await read([PLAIN, 'JHS 1', 'P1,Esi Quaye', divider, 'P2,Ato Sam']);
  expect(students.map((student) => student.class)).toEqual(['JHS 1', name]);
});

test('a Section that names a whole class is the class', async () => {
  const { students } = await read([`${PLAIN},Section`, 'J1,Esi Quaye,,,JHS 1A', 'J2,Ato Sam,,,Red']);
  expect(students.map((student) => student.class)).toEqual(['JHS 1A', null]);
});
