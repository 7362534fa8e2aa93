import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigation-ref';
import { press, restartApp, serve, startApp, type } from './support/app';
import { phone } from './support/phone';
import { noAnswer, refusal, server } from './support/server';

const [FORGOT, RESET] = ['POST /auth/forgot', 'POST /auth/reset'];
const [CODE, PASSWORD] = ['6-digit code', 'my own 77'];
const button = (name) => screen.getByRole('button', { name });
const goBack = () => act(async () => navigationRef.goBack());
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Time passes in the background, where no timer fires. */
async function leaveFor(seconds) {
  await act(async () => phone.setAppState('background'));
  jest.setSystemTime(Date.now() + seconds * 1000);
  await act(async () => phone.setAppState('active'));
}

async function save(code = '004217') {
  await type(CODE, code);
  await press('Continue');
  await type('New password', PASSWORD);
  await press('Save password');
}

beforeEach(async () => {
  serve();
  server.on(FORGOT, { expires_in_s: 600, resend_in_s: 60 });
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
    expect(screen.getByLabelText(CODE).props).toMatchObject({
      autoComplete: 'one-time-code',
      inputMode: 'numeric',
    });
    for (const [typed, held] of [
      ['004217', '004217'],
      ['004 217 ', '004217'],
      ['0042179', '004217'],
      ['004217111 222', '111222'],
      ['11', '11'],
      ['11004217', '004217'],
    ]) {
      await type(CODE, typed);
      expect(screen.getByLabelText(CODE)).toHaveDisplayValue(held);
    }
  });

  test('the countdowns catch up after time in the background', async () => {
    await leaveFor(45);
    expect(button('Resend in 0:15')).toBeDisabled();
    expect(screen.getByText('Expires in 9:15')).toBeOnTheScreen();
    await leaveFor(555);
    expect(screen.getByText(/has expired/)).toBeOnTheScreen();
    expect(button('Send a new code')).toBeEnabled();
  });

  test('a phone whose clock jumped ahead can still try its code', async () => {
    await leaveFor(3600);
    await save();
    await screen.findByText(/^Your password was changed/);
  });

  test('after a wrong code, typing starts over and the password is kept', async () => {
    server.on(RESET, refusal('invalid_code', { tries_left: 4 }));
    await save('999999');
    await screen.findByText('That code is not right.');
    await type(CODE, '9999990');
    expect(screen.getByLabelText(CODE)).toHaveDisplayValue('0');

    await type(CODE, '004217');
    await press('Save password');
    expect(server.requests(RESET).at(-1).body).toMatchObject({ code: '004217', new_password: PASSWORD });
  });

  test('a reached cap offers the school, not a new code', async () => {
    server.on(RESET, refusal('too_many_tries', { retry_after_s: 86_400 }));
    await save();
    await press('What the school can do');
    await screen.findByText('Ask the school office');
    expect(screen.queryByText(/Send a new code|Resend/)).toBeNull();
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
    await press('Continue');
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

  test('Back goes one step, and leaving forgets the account', async () => {
    await type(CODE, '004217');
    await press('Continue');
    await goBack();
    expect(screen.getByLabelText(CODE)).toHaveDisplayValue('004217');
    expect(await stored()).toContain('GUARD2345');
    await goBack();
    expect(await stored()).not.toContain('GUARD2345');
  });
});
