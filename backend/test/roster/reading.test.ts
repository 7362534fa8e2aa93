import { describe, expect, test } from 'vitest';
import { readRoster } from '../../src/flows/roster/review';
import { useBackend } from '../support/backend';
import {
  CELLS,
  CHART,
  CLEAN,
  csv,
  HEADINGS,
  manyRows,
  NEEDS_A_MESSAGE,
  SAVED_BY_EXCEL,
  STUDENTS,
  TYPED_WITH_SEMICOLONS,
  upload,
  workbook,
} from './files';

const backend = useBackend();
let made;
async function check(file, options = {}) {
  return upload(await (made ??= backend.school()), file, { dry_run: true, ...options });
}
const problemsOf = async (file) => (await check(file)).body.problems;
const problem = (row, words) => ({ row, message: expect.stringContaining(words) });

describe('ordinary files give the same students', () => {
  test.each(
    Object.entries({
      clean: CLEAN,
      'saved by Excel': SAVED_BY_EXCEL,
      'typed with semicolons': TYPED_WITH_SEMICOLONS,
      'tabs, with other columns in another order': CELLS.map((cells) => cells.join('\t')).join('\n'),
      'tabs around an empty cell': TYPED_WITH_SEMICOLONS.replaceAll(';', '\t'),
      'a ruled line, and a full stop after a word': `${CLEAN.replace('father', 'Father.')}\n=====`,
      'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
      'a space after each comma': CLEAN.replace(/,(?! )/g, ', '),
      'a repeated row, repeated headings and a total': `${CLEAN}\n${HEADINGS}\n${CLEAN.split('\n')[1]}\n\nTotal,3`,
      'phones forced to be text': CLEAN.replace('0204100202', "'0204100202").replace(
        '0554100203',
        '"=""0554100203"""',
      ),
      'phones formatted as numbers': CLEAN.replace('0204100202', '204100202.0').replace(
        '0554100203',
        '"554,100,203.00"',
      ),
      'a workbook': workbook({ Notes: [['Ask the office']], Pupils: [['Form 1'], [], ...CELLS] }),
      'a workbook with a chart tab and an empty one': workbook({ Chart1: CHART, Pupils: CELLS, Sheet3: [] }),
      'a workbook with a sheet for each class': workbook({
        '1A': CELLS.slice(0, 3),
        '2B': [CELLS[0], ...CELLS.slice(3)],
      }),
    }),
  )('%s', async (_, file) => {
    expect((await check(file)).body).toMatchObject({
      students: STUDENTS,
      problems: [],
      changes: { students: 3, guardians: 3, links: 4 },
    });
  });

  test('markup, formulas and quotes in a name stay as typed', async () => {
    const { body } = await check(csv('J1,=Ama <b>"Maame"</b> 🙂,,Efua,0244100201,'));
    expect(body.students).toMatchObject([
      { full_name: '=Ama <b>"Maame"</b> 🙂', guardians: [{ relationship: 'guardian' }] },
    ]);
  });
});

describe('problems name the row as a spreadsheet numbers it', () => {
  test('a rounded phone, and one admission number with two names', async () => {
    expect(await problemsOf(NEEDS_A_MESSAGE)).toEqual([
      problem(3, 'rounded to 2.33E+11'),
      problem(4, 'J201 has two names'),
    ]);
  });

  test('titles and empty rows count, and a line break in a cell does not', async () => {
    const file = `Form 1\n\n${csv('J1,"Esi\nQuaye",,Adwoa,0244100201,', '', ',,,', 'J2,Kojo,,Adwoa,024,')}`;
    expect(await problemsOf(file)).toEqual([problem(7, '"024" is not one Ghana number')]);
  });

  test('in a workbook, with the sheet when there are several', async () => {
    const dated = ['2B', 244100201, 'Ama', new Date('2027-01-01'), 'Adwoa'];
    expect(await problemsOf(workbook({ '1A': CELLS, '2B': [[], CELLS[0], [], dated] }))).toEqual([
      { ...problem(4, 'turned into a date'), sheet: '2B' },
    ]);
  });

  test.each([
    [',Esi,,Adwoa,0244100201,', 'admission number is missing'],
    ['2.03E+11,Esi,,Adwoa,0244100201,', 'admission number was rounded'],
    ['J1,Esi,,Adwoa,233244000000,', 'was rounded'],
    ['J1,Esi,,Adwoa,024410020/020410020,', 'not one Ghana number'],
    ['J1,S?l?m,,Adwoa,0244100201,', 'lost a letter'],
    ['J1,\x1b[32mEsi,,Adwoa,0244100201,', 'hidden character'],
    ['J1,#N/A,,Adwoa,0244100201,', 'formula error'],
    ['J1,0244100201,,Adwoa,0244100201,', 'is not a name'],
    ['J1,Es\0i,,Adwoa,0244100201,', 'cannot be saved'],
    [`J1,${'a'.repeat(121)},,Adwoa,0244100201,`, 'at most 120'],
    ['J1,Esi,,Agbo, Snr,0244100201,father', 'in quotes'],
    ['J1,"Esi,,Adwoa,0244100201,\nJ2,Kojo,,Adwoa,0244100201,', 'never closed'],
    ['J1,Esi,,-do-,-do-,', 'no student just above'],
  ])('%j', async (row, words) => {
    expect(await problemsOf(csv(row))).toEqual([problem(2, words)]);
  });

  test('one student with two phones', async () => {
    expect(
      await problemsOf(csv('J1,Esi,0554100203,Adwoa,0244100201,', 'J1,Esi,0554100204,Yaw,0204100202,')),
    ).toEqual([problem(3, 'two phone numbers')]);
  });

  test.each([
    ['', 'lists no students'],
    [HEADINGS, 'lists no students'],
    [CLEAN.replace('guardian_phone', 'class'), 'no column headed "Guardian phone"'],
    [CLEAN.replace('relationship', 'Pupil Name'), 'Two columns could be "Student name"'],
    [CLEAN.replace('student_name', 'First name'), 'no column headed "Student surname"'],
    [CLEAN.replace('relationship', 'Guardian 2 phone'), 'no column headed "Guardian 2 name"'],
  ])('headings %#', async (file, words) => {
    expect(await problemsOf(file)).toEqual([problem(1, words)]);
  });
});

describe('files that cannot be read', () => {
  const refusal = (status, words) => ({
    status,
    body: { error: { message: expect.stringContaining(words) } },
  });

  test.each(['latin1', 'utf16le'])('%s text is told how to be saved', async (encoding) => {
    const file = Buffer.from(
      `${encoding === 'utf16le' ? '\ufeff' : ''}${csv('J1,Renée,,Adwoa,0244100201,')}`,
      encoding,
    );
    expect(await check(file, { type: 'text/csv' })).toMatchObject(refusal(400, 'CSV UTF-8'));
  });

  test('a workbook that is cut short, empty or not one at all', async () => {
    const whole = workbook({ Pupils: CELLS });
    for (const file of [
      whole.subarray(0, 300),
      whole.subarray(0, 2),
      Buffer.alloc(0),
      workbook({}),
      workbook({ Chart1: CHART }),
      Buffer.from(CLEAN),
      workbook({ Pupils: '<row><c></row>' }),
    ]) {
      expect(await check(file)).toMatchObject(refusal(400, 'could not be opened'));
    }
  });

  test('a workbook of odd cells lists no students', async () => {
    const odd = '<row r="1"><c r="A1" t="b"><v>1</v></c><c r="C1" t="e"><v>#REF!</v></c></row>';
    expect(await check(workbook({ Odd: odd }))).toMatchObject({
      status: 200,
      body: { imported: false, students: [] },
    });
  });

  test('10,000 rows are read, and one more is refused', async () => {
    const rows = manyRows(10_001);
    expect((await readRoster(Buffer.from(csv(...rows.slice(1))), 'csv')).students).toHaveLength(10_000);
    expect(await check(csv(...rows))).toMatchObject(refusal(413, '10,000 rows'));
  });

  test('more than 5 MB', async () => {
    expect(await check(CLEAN.padEnd(5 * 1024 ** 2 + 1))).toMatchObject(refusal(413, '5 MB'));
  });

  test('a small workbook that unpacks to a huge one', async () => {
    expect(
      await check(workbook({ Pupils: CELLS }, { 'padding.xml': ' '.repeat(52 * 1024 ** 2) })),
    ).toMatchObject(refusal(413, 'too large once opened'));
  });

  test('the same with a false size in its directory', async () => {
    const file = Buffer.from(workbook({ Pupils: ' '.repeat(52 * 1024 ** 2) }));
    file.writeUInt32LE(1000, file.lastIndexOf('PK\x01\x02') + 24);
    expect(await check(file)).toMatchObject(refusal(400, 'could not be opened'));
  });

  test("a stray value in a workbook's last cell costs the server nothing", async () => {
    const file = workbook({ Pupils: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' });
    expect(await check(file)).toMatchObject(refusal(413, 'too large once opened'));
  });
});
