import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@school-wallet/contract';
import { beforeEach, expect, test } from 'vitest';
import { staffSignInApi } from '@school-wallet/contract/staff';
import { inTransaction } from '../../src/platform/context';
import { cancelResetCodes } from '../../src/domain/auth/recovery/cancel';
import { pruneRecoveries } from '../../src/domain/auth/recovery/records';
import { useBackend } from '../support/backend';
import { inventedAccount, otherThan, recoveryOf } from '../support/recovery';

const backend = useBackend();
let school, recovery;

beforeEach(async () => {
  school = await backend.school({ wards: 5 });
  recovery = recoveryOf(backend.url, school.guardian);
});

const triesLeftIn = (answers) => answers.map(({ body }) => body.error.details.tries_left);

function expectWait(answer, code, seconds) {
  expect(answer).toMatchObject({ status: 429, code });
  expect(answer.body.error.details.retry_after_s).toBe(seconds);
  expect(answer.headers.get('retry-after')).toBe(`${seconds}`);
}

/** A minute on, asks for a code and guesses wrong. */
async function burn(guesses) {
  backend.advance(MINUTE_MS);
  const code = await recovery.getCode();
  return { code, answers: await recovery.guessWrong(guesses, code) };
}

test('codes are 60 seconds apart, and a refused request leaves the code alive', async () => {
  const code = await recovery.getCode();
  backend.advance(59 * SECOND_MS);
  expectWait(await recovery.forgot(), 'too_soon', 1);
  expect((await recovery.reset(code)).status).toBe(204);
  backend.advance(SECOND_MS);
  expect((await recovery.forgot()).status).toBe(200);
});

test('an account gets five codes in any 24 hours', async () => {
  for (let sent = 0; sent < 5; sent++) {
    expect((await recovery.forgot()).status).toBe(200);
    backend.advance(HOUR_MS);
  }
  expectWait(await recovery.forgot(), 'too_many_codes', 19 * 3600);
  backend.advance(19 * HOUR_MS);
  expect((await recovery.forgot()).status).toBe(200);
  backend.advance(MINUTE_MS);
  expectWait(await recovery.forgot(), 'too_many_codes', 59 * 60);
});

test('a code takes five guesses, and then not even the right one', async () => {
  const { code, answers } = await burn(5);
  expect(answers.map((answer) => answer.code)).toEqual(Array(5).fill('invalid_code'));
  expect(triesLeftIn(answers)).toEqual([4, 3, 2, 1, 0]);
  expectWait(await recovery.reset(code), 'too_many_tries', 60);
  backend.advance(HOUR_MS);
  expect((await recovery.reset(code)).code).toBe('too_many_tries');
  expect((await recovery.reset(await recovery.getCode())).status).toBe(204);
});

test('a replaced code on the last try says that none is left', async () => {
  const { code: replaced } = await burn(0);
  await burn(4);
  expect((await recovery.reset(replaced)).body.error).toMatchObject({
    code: 'invalid_code',
    details: { tries_left: 0 },
  });
});

test('a try with no live code is not counted', async () => {
  const before = await recovery.guessWrong(6);
  const { code } = await burn(0);
  backend.advance(10 * MINUTE_MS);
  const after = await recovery.guessWrong(6, code);
  expect([...before, ...after].map((answer) => answer.code)).toEqual(Array(12).fill('code_expired'));
  expect(triesLeftIn((await burn(1)).answers)).toEqual([4]);
});

test('an account takes ten guesses in any 24 hours, however often it resends', async () => {
  await burn(4);
  await burn(4);
  const { code, answers } = await burn(2);
  const wait = (DAY_MS - 2 * MINUTE_MS) / SECOND_MS;
  expect(answers.map(({ body }) => body.error.details)).toEqual([
    { tries_left: 1 },
    { tries_left: 0, retry_after_s: wait },
  ]);
  expectWait(await recovery.reset(code), 'too_many_tries', wait);

  backend.advance((wait - 1) * SECOND_MS);
  expectWait(await recovery.forgot(), 'too_many_tries', 1);
  backend.advance(SECOND_MS);
  expect(triesLeftIn(await recovery.guessWrong(1, await recovery.getCode()))).toEqual([3]);
});

test('an account takes a hundred guesses in any 365 days, and pruning forgets none', async () => {
  const firstGuessAt = Date.parse(backend.now()) + MINUTE_MS;
  for (let month = 0; month < 10; month++) {
    await burn(5);
    await burn(5);
    backend.advance(30 * DAY_MS);
    await pruneRecoveries(backend.context);
  }
  expect((await recovery.forgot()).body.error.message).toContain('Try again in 65 days');
  backend.setTime(firstGuessAt + 365 * DAY_MS - SECOND_MS);
  expectWait(await recovery.forgot(), 'too_many_tries', 1);
  backend.advance(SECOND_MS);
  expect((await recovery.reset(await recovery.getCode())).status).toBe(204);
});

test('a reset clears the guesses and keeps the sends', async () => {
  await burn(5);
  await recovery.reset((await burn(4)).code);
  expect(triesLeftIn((await burn(1)).answers)).toEqual([4]);
  await burn(0);
  await burn(0);
  backend.advance(MINUTE_MS);
  expect((await recovery.forgot()).code).toBe('too_many_codes');
});

test('cancelling a code keeps the counts, and a reissued password drops them', async () => {
  const staffDoes = (action) =>
    inTransaction(backend.context, (context) =>
      action(context, { id: school.guardian.id, loginName: school.guardian.account_id }),
    );
  await burn(5);
  const { code } = await burn(4);
  await staffDoes(cancelResetCodes);
  expect((await recovery.reset(code)).code).toBe('code_expired');
  expect(triesLeftIn((await burn(1)).answers)).toEqual([0]);

  await school.staff.ok(staffSignInApi.reissue, { params: school.guardian });
  expect(triesLeftIn([await recovery.reset(otherThan(await recovery.getCode()))])).toEqual([4]);
});

test('a phone gets twenty codes in any 24 hours; the next is withheld with the same reply', async () => {
  const { phone } = school.guardian;
  await backend.sql`update users set phone = ${phone} where school_id = ${school.id}`;
  const siblings = school.wards.map((ward) => recoveryOf(backend.url, { ...ward, phone }));
  for (let round = 0; round < 4; round++) {
    for (const sibling of siblings) await sibling.getCode();
    backend.advance(MINUTE_MS);
  }

  expect((await recovery.forgot()).body).toEqual({ expires_in_s: 600, resend_in_s: 60 });
  expect(
    await backend.sql`select status, detail, sealed_text from sms_messages where user_id = ${school.guardian.id}`,
  ).toEqual([{ status: 'withheld', detail: expect.stringContaining('20 codes'), sealed_text: null }]);
  expect(await recovery.codes()).toHaveLength(20);

  backend.advance(DAY_MS - 4 * MINUTE_MS);
  expect((await recovery.reset(await recovery.getCode())).status).toBe(204);
});

test('pruning drops real and unknown IDs alike, once their counts have lapsed', async () => {
  const rowsAfter = async (ms) => {
    backend.advance(ms);
    await pruneRecoveries(backend.context);
    return (await backend.sql`select from recoveries`).length;
  };
  expect(await rowsAfter(365 * DAY_MS)).toBe(0);
  const unknown = () => recoveryOf(backend.url, inventedAccount());
  for (const asker of [recoveryOf(backend.url, school.ward), unknown()]) await asker.forgot();
  for (const guesser of [recovery, unknown()]) {
    await guesser.forgot();
    await guesser.guessWrong(1);
  }

  expect(await rowsAfter(DAY_MS - 1)).toBe(4);
  expect(await rowsAfter(1)).toBe(2);
  expect(await rowsAfter(364 * DAY_MS)).toBe(0);
  const events = await backend.sql`select subject_id from audit_events where actor = 'recovery'`;
  expect(events).toContainEqual({ subject_id: school.guardian.id });
  expect(events).not.toContainEqual({ subject_id: null });
});
