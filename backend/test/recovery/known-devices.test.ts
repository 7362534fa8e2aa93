import { authApi, DAY_MS, HOUR_MS, MINUTE_MS, walletApi } from '@school-wallet/contract';
import { staffSessionApi, staffSignInApi } from '@school-wallet/contract/staff';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { about } from '../staff/office';
import { useBackend } from '../support/backend';
import { inventedAccount, NEW_PASSWORD, otherThan, recoveryOf } from '../support/recovery';
import { PASSWORD } from '../support/school';

const backend = useBackend();
let school, guardian, stranger;
beforeEach(async () => {
  school = await backend.school({ wards: 1 });
  ({ guardian } = school);
  await guardian.session();
  stranger = recoveryOf(backend.url, guardian);
});

async function newDevice(person = guardian) {
  const { body } = await recoveryOf(backend.url, person).logIn(person.password);
  return { ...body, ...recoveryOf(backend.url, { ...person, known_device_token: body.known_device_token }) };
}
async function lockOut(caller = stranger) {
  for (let wrong = 0; wrong < 5; wrong += 1) await caller.logIn('not-it-1');
}
/** Only a known device gets past the lock that strangers have set. */
async function areKnown(...devices) {
  await lockOut();
  return Promise.all(devices.map(async (device) => (await device.logIn('not-it-1')).code !== 'locked'));
}

test('each known device has a lock of its own, and keeps its token', async () => {
  const [phone, tablet] = [await newDevice(), await newDevice()];
  await lockOut();
  await lockOut(tablet);
  expect((await phone.logIn(PASSWORD)).body.known_device_token).toBe(phone.known_device_token);
  expect([(await stranger.logIn(PASSWORD)).code, (await tablet.logIn(PASSWORD)).code]).toEqual([
    'locked',
    'locked',
  ]);
});

test("a wrong password inside a session counts against that session's device alone", async () => {
  const phone = await newDevice();
  const send = async (password) =>
    (
      await backend
        .client(phone.access_token)
        .call(walletApi.transfer, { body: { ward_id: school.ward.id, amount_minor: 1, password } })
    ).code;
  await lockOut();
  expect(await send(PASSWORD)).toBe('insufficient_balance');
  for (let wrong = 0; wrong < 5; wrong += 1) await send('not-it-1');
  expect((await phone.logIn(PASSWORD)).code).toBe('locked');
});

test("a token that is wrong, another account's, a year old or the eleventh newest counts as none", async () => {
  const withToken = (known_device_token) => recoveryOf(backend.url, { ...guardian, known_device_token });
  const [usedAgain, oldest] = [await newDevice(), await newDevice()];
  await usedAgain.logIn(PASSWORD);
  for (let more = 0; more < 9; more += 1) await newDevice();
  const wards = withToken((await newDevice(school.ward)).known_device_token);
  expect(await areKnown(usedAgain, oldest, wards, withToken('wrong'))).toEqual([true, false, false, false]);
  backend.advance(365 * DAY_MS);
  expect(await areKnown(usedAgain)).toEqual([false]);
});

test.each([
  [
    'a change',
    true,
    (phone) =>
      backend
        .client(phone.access_token)
        .ok(authApi.changePassword, { body: { current_password: PASSWORD, new_password: NEW_PASSWORD } }),
  ],
  ['a reset', true, async (phone) => phone.reset(await phone.getCode())],
  ['a reissue', false, () => school.staff.ok(staffSignInApi.reissue, about(guardian))],
  [
    'a new number',
    false,
    () => school.staff.ok(staffSignInApi.changePhone, about(guardian, { phone: '0551230000' })),
  ],
])('%s forgets the other devices; the one in use stays: %s', async (_, stays, act) => {
  const [phone, tablet] = [await newDevice(), await newDevice()];
  await act(phone);
  expect(await areKnown(phone, tablet)).toEqual([stays, false]);
});

test("a reset cancels the other code too, and a full phone still gets a known device's code", async () => {
  const phone = await newDevice();
  const strangersCode = await stranger.getCode();
  await backend.sql`insert into sms_messages (id, phone, kind, urgent, status, next_attempt_at, expires_at, created_at)
    select gen_random_uuid(), phone, kind, urgent, 'sent', next_attempt_at, expires_at, created_at
    from sms_messages, generate_series(1, 20) where user_id = ${guardian.id} and kind = 'reset_code'`;
  expect((await phone.reset(await phone.getCode())).status).toBe(204);
  expect((await stranger.check(strangersCode)).code).toBe('code_expired');
});

test('a right code costs nothing to check and stays usable, and a wrong one answers as for an unknown ID', async () => {
  const [code, unknown] = [
    await stranger.getCode(),
    recoveryOf(backend.url, { ...inventedAccount(), known_device_token: 'wrong' }),
  ];
  await unknown.forgot();
  for (let guess = 0; guess < 4; guess += 1) {
    expect((await stranger.check(code)).status).toBe(204);
    const { body } = await stranger.check(otherThan(code));
    expect([body.error.details.tries_left, (await unknown.check(code)).body]).toEqual([4 - guess, body]);
  }
  expect((await stranger.reset(code)).status).toBe(204);
});

test('staff have known devices too', async () => {
  const { username, password } = school.staff;
  const { known_device_token } = await school.staff.session();
  const logIn = (more) =>
    school.nobody.call(staffSessionApi.login, { body: { username, password, ...more } });
  await lockOut({ logIn: (wrong) => logIn({ password: wrong }) });
  expect([(await logIn()).status, (await logIn({ known_device_token })).status]).toEqual([423, 200]);
});

test('staff can give an account a new ID, and the old one and its code then open nothing', async () => {
  const code = await stranger.getCode();
  const slip = await school.staff.ok(staffSignInApi.reissue, about(guardian, { new_account_id: true }));
  expect([(await stranger.logIn(slip.password)).status, (await stranger.reset(code)).status]).toEqual([
    401, 422,
  ]);
  await lockOut();
  expect((await recoveryOf(backend.url, slip).logIn(slip.password)).body.user_id).toBe(guardian.id);
});

test("whatever a stranger does, no cap is passed and the owner's known device is never stopped", async () => {
  const step = fc.record({
    by: fc.constantFrom('stranger', 'stranger', 'stranger', 'owner'),
    act: fc.constantFrom('logIn', 'send', 'send', 'check', 'reset'),
    waitMs: fc.constantFrom(0, 0, MINUTE_MS, MINUTE_MS, MINUTE_MS, 4 * HOUR_MS),
  });
  async function play(steps) {
    const person = (await backend.school({ wards: 0 })).guardian;
    const callers = { owner: await newDevice(person), stranger: recoveryOf(backend.url, person) };
    const happened = { owner: [], stranger: [], guesses: [] };
    const within = (name, ms) =>
      happened[name].filter((at) => Date.parse(backend.now()) - Date.parse(at) < ms).length;
    let [{ password }, code] = [person, undefined];

    for (const [index, { by, act, waitMs }] of steps.entries()) {
      backend.advance(waitMs);
      const caller = callers[by];
      if (act === 'send') {
        // Each side is held by its own sends alone, and the stranger by their own guesses too.
        const hasRoom =
          within(by, MINUTE_MS) === 0 &&
          within(by, DAY_MS) < 5 &&
          (by === 'owner' || within('guesses', DAY_MS) < 10);
        if (!hasRoom) expect((await caller.forgot()).status).toBe(429);
        else {
          const sent = await caller.getCode();
          happened[by].push(backend.now());
          if (by === 'owner') code = sent;
        }
      } else if (by === 'stranger') {
        const wrong = act === 'logIn' ? 'not-it-1' : otherThan((await caller.codes())[0] ?? '000000');
        for (let again = 0; again < 3; again += 1)
          if (['invalid_code', 'code_replaced'].includes((await caller[act](wrong)).code))
            happened.guesses.push(backend.now());
        expect(within('guesses', DAY_MS)).toBeLessThanOrEqual(10);
      } else if (act === 'logIn') expect((await caller.logIn(password)).status).toBe(200);
      else if (code && within('owner', 10 * MINUTE_MS) > 0) {
        expect((await caller[act](code, `${NEW_PASSWORD}-${index}`)).status).toBe(204);
        if (act === 'reset') [password, code, happened.guesses] = [`${NEW_PASSWORD}-${index}`, undefined, []];
      }
    }
  }
  const steps = fc.noBias(fc.array(step, { minLength: 60, maxLength: 70 }));
  await fc.assert(fc.asyncProperty(steps, play), { seed: 13, numRuns: 3, endOnFailure: true });
});
