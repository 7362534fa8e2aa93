import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigation-ref';
import { leaveFor, press, restartApp, serve, startApp, type } from './support/app';
import { phone } from './support/phone';
import { noAnswer, refusal, server } from './support/server';

const [IDS, FORGOT, CHECK, RESET] = [
  'POST /auth/account-ids',
  'POST /auth/forgot',
  'POST /auth/check-code',
  'POST /auth/reset',
];
const [CODE, PASSWORD] = ['6-digit code', 'my own 77'];
const button = (name) => screen.getByRole('button', { name });
const goBack = () => act(async () => navigationRef.goBack());
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function save(code = '004217') {
  await type(CODE, code);
  await type('New password', PASSWORD);
  await press('Save password');
}

beforeEach(async () => {
  serve();
  server.on(FORGOT, { expires_in_s: 600, resend_in_s: 60 });
  server.on(IDS, { resend_in_s: 60 });
  server.on(CHECK, undefined);
  server.on(RESET, undefined);
  await startApp();
  await type('Account ID', 'guard-2345');
  await press('Forgot password');
});

test('a code sent a moment ago is awaited with its own deadlines', async () => {
  server.on(FORGOT, refusal('too_soon', { retry_after_s: 20 }));
  await press('Send code');
  await screen.findByText('Expires in 9:20');
  expect(button('Resend in 0:20')).toBeDisabled();
});

describe('asking again after no answer', () => {
  const keys = () => server.requests(FORGOT).map(({ key }) => key);
  async function askAgainAfter(seconds) {
    server.on(FORGOT, noAnswer);
    await press('Send code');
    await screen.findByText("Can't connect, try again");
    jest.setSystemTime(Date.now() + seconds * 1000);
    server.on(FORGOT, { expires_in_s: 600, resend_in_s: 60 });
    await press('Send code');
    await screen.findByLabelText(CODE);
  }

  test('keeps the key, and shows no countdown for a code whose age is not known', async () => {
    await askAgainAfter(120);
    expect(keys()).toEqual([keys()[0], keys()[0]]);
    expect(screen.queryByText(/^Expires in/)).toBeNull();
    expect(button('Resend')).toBeEnabled();
  });

  test("goes on to a new code when the first try's would have expired", async () => {
    await askAgainAfter(660);
    expect(new Set(keys()).size).toBe(2);
    expect(screen.getByText('Expires in 10:00')).toBeOnTheScreen();
  });
});

test('"I already have a code" sends nothing, and works offline', async () => {
  await act(async () => phone.setOnline(false));
  expect(button('Send code')).toBeDisabled();
  await press('I already have a code');
  await screen.findByText('A code works for 10 minutes');
  expect(button('Resend')).toBeDisabled();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(server.requests(FORGOT)).toEqual([]);
});

describe('once a code is sent', () => {
  beforeEach(async () => {
    await press('Send code');
    await screen.findByText('Enter the code');
  });

  test('a reset keeps leading zeros and returns to Login with the ID', async () => {
    await save();
    await screen.findByText(/^Your password was changed/);
    expect(screen.getByLabelText('Account ID')).toHaveDisplayValue('GUARD2345');
    expect(server.requests(RESET).map(({ body }) => body)).toEqual([
      { account_id: 'GUARD2345', code: '004217', new_password: PASSWORD },
    ]);
    expect(await stored()).not.toContain('GUARD2345');
  });

  test('the one input takes autofill, and a paste whole', async () => {
    server.on(CHECK, refusal('invalid_code', { tries_left: 4 }));
    expect(screen.getByLabelText(CODE).props).toMatchObject({
      autoComplete: 'one-time-code',
      inputMode: 'numeric',
    });
    for (const [typed, held] of [
      ['004217', '004217'],
      ['004 217 ', '004217'],
      ['004217111 222', '111222'],
      ['11', '11'],
      ['11004217', '004217'],
    ]) {
      await type(CODE, typed);
      await act(() => jest.advanceTimersByTimeAsync(1));
      expect(screen.getByLabelText(CODE)).toHaveDisplayValue(held);
    }
  });

  test('the countdowns catch up after time in the background', async () => {
    await leaveFor(45);
    expect(button('Resend in 0:15')).toBeDisabled();
    expect(screen.getByText('Expires in 9:15')).toBeOnTheScreen();
    await leaveFor(555);
    expect(screen.getByText(/^No code works/)).toBeOnTheScreen();
    expect(button('Send a new code')).toBeEnabled();
  });

  test('a phone whose clock jumped ahead can still try its code', async () => {
    await leaveFor(3600);
    await save();
    await screen.findByText(/^Your password was changed/);
  });

  test('a wrong code is refused at its sixth digit, costs one guess, and typing starts over', async () => {
    server.on(CHECK, refusal('invalid_code', { tries_left: 4 }));
    await type(CODE, '99999');
    expect(server.requests(CHECK)).toEqual([]);
    await type(CODE, '999999');
    await screen.findByText('That code is not right.');
    expect(screen.queryByLabelText('New password')).toBeNull();

    await type(CODE, '999999 ');
    await type(CODE, '9999990');
    expect(screen.getByLabelText(CODE)).toHaveDisplayValue('0');
    expect(server.requests(CHECK)).toHaveLength(1);
  });

  test('a check with no answer is repeated under its key', async () => {
    server.on(CHECK, noAnswer);
    await type(CODE, '004217');
    await screen.findByText("Can't connect, try again");
    server.on(CHECK, undefined);
    await press('Check the code');
    await screen.findByText('Choose a new password');
    const [first, second] = server.requests(CHECK);
    expect(second).toEqual(first);
  });

  test('a code that lapses at the password step costs a new code, but not the password', async () => {
    server.on(RESET, refusal('code_expired'));
    await save();
    await leaveFor(60);
    await press('Send a new code');
    await screen.findByText(/^A new code is on its way/);
    await type(CODE, '111222');
    expect(await screen.findByLabelText('New password')).toHaveDisplayValue(PASSWORD);
  });

  test("a used code, or a sibling's, is not called expired", async () => {
    server.on(CHECK, refusal('code_expired'));
    await type(CODE, '004217');
    await screen.findByText(/^No code works for this account now/);
    expect(screen.queryByText(/expire/i)).toBeNull();
  });

  test('Resend promises no new code when the server sent none', async () => {
    server.on(FORGOT, refusal('too_soon', { retry_after_s: 20 }));
    await leaveFor(60);
    await press('Resend');
    await screen.findByText(/^A code was sent a moment ago/);
    expect(screen.queryByText(/on its way/)).toBeNull();
  });

  test("a cap's time runs down, then it goes", async () => {
    server.on(FORGOT, refusal('too_many_codes', { retry_after_s: 7200 }, 'Too many. Try again in 2 hours.'));
    await leaveFor(60);
    await press('Resend');
    await screen.findByText('Too many. Try again in 2 hours.');
    await leaveFor(5400);
    expect(screen.getByText('Too many. Try again in 30 minutes.')).toBeOnTheScreen();
    await leaveFor(1800);
    expect(screen.queryByText(/^Too many/)).toBeNull();
    expect(button('Send a new code')).toBeEnabled();
  });

  test('after the current password is refused, another is saved with the same code', async () => {
    server.on(RESET, refusal('weak_password', {}, 'Choose a different one.'));
    await save();
    await screen.findByText('Choose a different one.');
    server.on(RESET, undefined);
    await type('New password', 'a second 88');
    await press('Save password');
    await screen.findByText(/^Your password was changed/);
    expect(server.requests(CHECK)).toHaveLength(1);
  });

  test.each([
    ["another account's ID", () => type('Account ID', 'STUDE2345')],
    ['a restart', restartApp],
  ])('the news of a reset goes with %s', async (_, next) => {
    await save();
    await screen.findByText(/^Your password was changed/);
    await next();
    expect(screen.queryByText(/^Your password was changed/)).toBeNull();
  });

  test('a reached cap offers the school, not a new code', async () => {
    server.on(CHECK, refusal('too_many_tries', { retry_after_s: 86_400 }));
    await type(CODE, '004217');
    await screen.findByText(/^Too many wrong codes/);
    expect(screen.queryByText(/Send a new code|Resend/)).toBeNull();
    await press('What the school can do');
    await screen.findByText('Ask the school office');
  });

  test('too many codes stops Resend and leaves the last code usable', async () => {
    server.on(FORGOT, refusal('too_many_codes', { retry_after_s: 80_000 }));
    await leaveFor(60);
    await press('Resend');
    await screen.findByText(/^Too many codes/);
    expect(button('Resend')).toBeDisabled();
    await save();
    await screen.findByText(/^Your password was changed/);
  });

  test('a save with no answer is repeated under its key, and a changed one warns', async () => {
    server.on(RESET, noAnswer);
    await save();
    await screen.findByText("Can't connect, try again");
    await press('Save password');
    await screen.findByText("Can't connect, try again");
    expect(server.requests(RESET)).toHaveLength(2);
    expect(new Set(server.requests(RESET).map(({ key }) => key)).size).toBe(1);

    server.on(RESET, refusal('code_expired'));
    await type('New password', 'a second 88');
    await press('Save password');
    await screen.findByText('Your earlier try may have gone through');
  });

  test('a killed app reopens at the code step, until the code expires', async () => {
    await type(CODE, '004217');
    await type('New password', PASSWORD);
    expect((await stored()) + [...phone.keychain.values()]).not.toMatch(/\b004217\b|my own/);

    await leaveFor(30);
    await restartApp();
    await screen.findByText('Expires in 9:30');
    expect(screen.getByLabelText(CODE)).toHaveDisplayValue('');

    await leaveFor(570);
    await restartApp();
    expect(navigationRef.getCurrentRoute().name).toBe('Login');
    expect(await stored()).not.toContain('GUARD2345');
  });

  test('leaving forgets the account', async () => {
    expect(await stored()).toContain('GUARD2345');
    await goBack();
    expect(await stored()).not.toContain('GUARD2345');
  });
});

describe('Text me my ID', () => {
  async function askForId() {
    await press('Text me my ID');
    await type('Phone number', '+233 24 123 4567');
    await press('Send my ID');
  }

  test.each(['other-2345', 'OTHER2345.', 'School Wallet account ID. Akosua: OTHER2345.'])(
    'leads on to the reset with "%s"',
    async (typed) => {
      await askForId();
      await screen.findByText('Enter the ID from the SMS');
      await type('Account ID', typed);
      await press('Send code');
      await screen.findByText('Enter the code');
      expect(server.requests(IDS)).toMatchObject([{ body: { phone: '0241234567' } }]);
      expect(server.requests(FORGOT)).toMatchObject([{ body: { account_id: 'OTHER2345' } }]);
    },
  );

  test('waits for the SMS of a moment ago, and leads to Login when the password is known', async () => {
    server.on(IDS, refusal('too_soon', { retry_after_s: 20 }));
    await askForId();
    expect(await screen.findByRole('button', { name: 'Text my ID again in 0:20' })).toBeDisabled();
    await type('Account ID', 'OTHER2345');
    await press('I know my password');
    expect(navigationRef.getCurrentRoute().name).toBe('Login');
    expect(screen.getByLabelText('Account ID')).toHaveDisplayValue('OTHER2345');
  });

  test.each([
    ['Send code', () => {}],
    ['Log in', goBack],
  ])('is offered when a phone number is typed above %s, which sends nothing', async (submit, open) => {
    await open();
    await type('Account ID', '0241234567');
    await press(submit);
    await screen.findByText('That is a phone number, not an account ID.');
    await press('Text my ID to 024 123 4567');
    expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue('024 123 4567');
    expect(server.requests()).toEqual([]);
  });
});
