import { describe, expect, test } from 'vitest';
import { csv } from './files';
import { read } from './read';

/** One student for each guardian, who is given as "name,phone,relationship". */
const withGuardians = (...guardians) =>
  read(csv(...guardians.map((cells, n) => `J${n},Pupil ${n},,${cells}`)));
const onOnePhone = (...names) => withGuardians(...names.map((name) => `"${name}",0244100201,`));

describe('who is one guardian', () => {
  test.each([
    'Mrs. Adwoa Quaye',
    'Madam Adwoa Quaye',
    'QUAYE ADWOA',
    'Quaye, Mrs Adwoa',
    'Dr. (Mrs) Adwoa Quaye',
    'Adwoa Quaye (Mrs)',
    'Adwɔa Quaye',
  ])('%s is Adwoa Quaye, and the merge is shown', async (name) => {
    expect(await onOnePhone('Adwoa Quaye', name, name)).toMatchObject({
      guardians: 1,
      notes: [{ row: 3, kind: 'merge', message: expect.stringContaining(name) }],
    });
  });

  test.each([
    ['Adwoa Quaye', 'Yaw Quaye'],
    ['Mr Quaye', 'Mrs Quaye', 'Dr Quaye', 'Quaye'],
    ['Mr John Quaye', 'Mrs John Quaye', 'John Quaye'],
    ['Kofi Quaye', 'Mrs Kofi Quaye'],
    ['Rev A. Quaye', 'Mrs A. Quaye', 'Adwoa Quaye'],
    ['Yaw Quaye', 'Yaw Quaye Jnr', 'Yaw Nii Quaye'],
  ])('%s and %s stay apart', async (...names) => {
    expect(await onOnePhone(...names)).toMatchObject({ guardians: names.length, notes: [] });
  });

  test('a father and a mother stay apart, though their names have the same words', async () => {
    const roster = await withGuardians('Sena Dela,0244100201,father', 'Dela Sena,0244100201,mother');
    expect(roster.guardians).toBe(2);
  });

  test.each([
    ['', '', 2],
    ['0244100201', '', 2],
    ['+44 7700 900123', '+44 7700 900124', 2],
    ['+44 7700 900123', '00447700900123', 1],
    ['0302100201', '030 210 0201', 1],
  ])('one name on %j and %j is %i', async (first, second, count) => {
    expect((await withGuardians(`Adwoa Quaye,${first},`, `Adwoa Quaye,${second},`)).guardians).toBe(count);
  });

  test("a student's guardian named again without a phone is the same", async () => {
    const { families } = await read(csv('J1,Esi,,Yaw Quaye,,', 'J1,Esi,,Yaw Quaye,0204100202,father'));
    expect(families).toEqual(['Esi; Yaw Quaye 0204100202 father']);
  });

  test.each(['-do-', 'Ditto', '""""', 'same as above'])('%s is the guardian above', async (mark) => {
    expect(await withGuardians('Adwoa Quaye,0244100201,', `${mark},${mark},`)).toMatchObject({
      guardians: 1,
      notes: [{ row: 3, message: expect.stringContaining('Ditto is read as "Adwoa Quaye"') }],
    });
  });
});

test.each([
  ['0244100201 (MTN)', '0244100201'],
  ['Tel: 024-410-0201', '0244100201'],
  ['0244100201/0204100202', '0244100201', 'more than one'],
  ['0244100201,0204100202', '0244100201', 'more than one'],
  ['024 410 0201\n020 410 0202', '0244100201', 'more than one'],
  ['0302100201 or +233 20 410 0202', '0204100202', 'more than one'],
  ['', null, 'no phone'],
  ['NIL', null, 'no phone'],
  ['0', null, 'no phone'],
  ['travelled', null, 'only "travelled"'],
  ['0302100201', null, 'landline'],
  ['+44 7700 900123', null, 'abroad'],
  ['447700900123', null, 'abroad'],
  ['+228 90 00 00 01', null, 'abroad'],
])('the phone %j is %s', async (cell, phone, ...words) => {
  expect(await withGuardians(`Adwoa Quaye,"${cell}",`)).toMatchObject({
    problems: [],
    families: [`Pupil 0; Adwoa Quaye ${phone} guardian`],
    notes: words.map((word) => ({ kind: 'contact', message: expect.stringContaining(word) })),
  });
});

test.each([
  ['Late Yaw Quaye,0204100202,', 'deceased'],
  ['Yaw Quaye,Deceased,', 'deceased'],
  ['Unknown,,', 'names nobody'],
  [',0204100202,', 'no name beside it'],
])('%s gets no account, and the student does', async (cells, words) => {
  const { families, notes } = await withGuardians(cells);
  expect(families).toEqual(['Pupil 0']);
  expect(notes.map(({ message }) => message)).toEqual(
    [words, 'no guardian'].map((text) => expect.stringContaining(text)),
  );
});
