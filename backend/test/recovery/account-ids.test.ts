import { DAY_MS, MINUTE_MS, recoveryApi } from '@school-wallet/contract';
import { expect, test } from 'vitest';
import { eventually, useBackend } from '../support/backend';

const backend = useBackend();
const ask = (phone) => backend.client().call(recoveryApi.accountIds, { body: { phone } });

async function textsAfterAsking(school, phone) {
  await ask(phone.replace(/^0/, '+233 '));
  await eventually(async () =>
    expect(await backend.sql`select from sms_messages where status = 'waiting'`).toEqual([]),
  );
  return (await school.smsTo({ phone })).map(({ body }) => body);
}

test("a phone is texted its guardians' IDs, and not those of the students who share it", async () => {
  const school = await backend.school();
  const { guardian, otherGuardian } = school;
  await backend.sql`update users set phone = ${guardian.phone} where school_id = ${school.id}`;
  expect(await textsAfterAsking(school, guardian.phone)).toEqual([
    `School Wallet account IDs. Efua: ${guardian.account_id}. Kwame: ${otherGuardian.account_id}.`,
  ]);
});

test.each([
  [12, 2, false],
  [30, 3, true],
])("%i students' IDs come whole in %i messages", async (wards, messages, someLeftOut) => {
  const school = await backend.school({ wards });
  const { phone } = school.ward;
  await backend.sql`update users set phone = ${phone} where school_id = ${school.id} and role = 'student'`;
  const texts = await textsAfterAsking(school, phone);
  expect(texts).toEqual(
    Array(messages).fill(
      expect.stringMatching(
        /^School Wallet account IDs\.( \w+: \w{10}\.)+( Ask the school for the rest\.)?$/,
      ),
    ),
  );
  const leftOut = school.wards.filter(({ account_id }) => !texts.join().includes(account_id));
  expect([leftOut.length > 0, texts.join().includes('the rest')]).toEqual([someLeftOut, someLeftOut]);
});

test('a number with no account gets the same answers and caps, and no SMS', async () => {
  const school = await backend.school();
  const answers = [];
  for (const wait of [0, MINUTE_MS - 1, 1, MINUTE_MS, MINUTE_MS, DAY_MS - 3 * MINUTE_MS]) {
    backend.advance(wait);
    const [real, unknown] = [await ask(school.guardian.phone), await ask('0209999999')];
    expect([unknown.status, unknown.body]).toEqual([real.status, real.body]);
    answers.push(real.code ?? real.body.resend_in_s);
  }
  expect(answers).toEqual([60, 'too_soon', 60, 60, 'too_many_codes', 60]);
  expect(await backend.sql`select from sms_messages where phone = '0209999999'`).toEqual([]);
});
