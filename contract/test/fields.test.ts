import { expect, test } from 'vitest';
import { fields, networkOfPrefix, normalisePhone, passwordFormProblem } from '../src';

test.each([
  '0241234567',
  '024 123 4567',
  '024-123-4567',
  '241234567',
  '233241234567',
  '+233241234567',
  '00233241234567',
  '+233 (0)24 123 4567',
  '+2330241234567',
  '\u202a+233 24 123 4567\u202c',
])('%j is 0241234567', (typed) => expect(normalisePhone(typed)).toBe('0241234567'));

test('numbers that a strict library refuses are kept, and a local 023 is no country code', () => {
  expect(['0250000001', '0590000001', '0233123456'].map(normalisePhone)).toEqual([
    '0250000001',
    '0590000001',
    '0233123456',
  ]);
});

test.each(['', '024123456', '02412345678', '+447700900123', '2.33E+11', 'call 0241234567'])(
  '%j is not a number',
  (typed) => {
    expect(normalisePhone(typed)).toBeNull();
  },
);

test('a prefix hints at a network', () => {
  expect(['0531111111', '0501111111', '0571111111', '0301111111'].map(networkOfPrefix)).toEqual([
    'mtn',
    'telecel',
    'airteltigo',
    undefined,
  ]);
});

test('printed codes ignore case, spaces and dashes, and a reset code keeps its zeros', () => {
  expect(fields.accountId.parse(' abcd-efgh 23 ')).toBe('ABCDEFGH23');
  expect(fields.bandSerial.parse('abcde-12345')).toBe('ABCDE12345');
  expect(fields.resetCode.parse('004 217 ')).toBe('004217');
  expect(fields.resetCode.safeParse('4217').success).toBe(false);
});

test('text is counted in characters, and refuses what cannot be stored', () => {
  const accepted = (value) => fields.text('A note', 3).safeParse(value).success;
  expect(['😀😀😀', 'abcd', 'a\0', '\ud83d'].map(accepted)).toEqual([true, false, false, false]);
});

test.each([
  ['abcdef1', 'at least 8'],
  ['abcdefgh', 'digit'],
  ['12345678', 'letter'],
  [`1${'a'.repeat(128)}`, 'at most 128'],
  ['abcdefgh23', 'account ID'],
])('the password %j is refused', (password, problem) => {
  expect(passwordFormProblem(password, 'ABCDEFGH23')).toContain(problem);
});

test('a password may use any letters, and spaces', () => {
  expect(passwordFormProblem(' ɛɔɛɔ ɛ7')).toBeUndefined();
});
