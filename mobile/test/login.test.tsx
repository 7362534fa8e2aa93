import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { endSession } from '@/services/session';
import { leaveFor, press, restartApp, serve, startApp, submitLogin, type } from './support/app';
import { notifications, phone } from './support/phone';
import { guardian, student } from './support/samples';
import { noAnswer, refusal, server } from './support/server';

const LOGIN = 'POST /auth/login';
const lastBody = (route) => server.requests(route).at(-1).body;

async function visit(user, ending = 'logout') {
  serve(user);
  await submitLogin(user.account_id);
  await screen.findByText(/^Hello, /);
  // Long enough for Home's reads to be saved.
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await act(() => endSession(ending));
}

beforeEach(async () => {
  serve();
  await startApp();
});

test('an unreachable server keeps what was typed', async () => {
  server.on('POST /auth/login', noAnswer);
  await submitLogin(' guard-2345 ');

  await screen.findByText("Can't connect, try again");
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret123');
  expect(server.requests('POST /auth/login')[0].body.account_id).toBe('GUARD2345');
});

describe('a lock', () => {
  beforeEach(async () => {
    server.on(LOGIN, refusal('locked', { retry_after_s: 900 }));
    await submitLogin();
    await screen.findByText(/Try again in 15 minutes/);
  });

  test('runs down, then goes', async () => {
    await leaveFor(11 * 60);
    expect(screen.getByText(/Try again in 4 minutes/)).toBeOnTheScreen();
    await leaveFor(4 * 60);
    expect(screen.queryByText(/Too many wrong passwords/)).toBeNull();
  });

  test("is not shown under another account's ID", async () => {
    await type('Account ID', student.account_id);
    expect(screen.queryByText(/Too many wrong passwords/)).toBeNull();
  });

  test('does not stop the password that the school has just reissued', async () => {
    serve({ ...guardian, must_change_password: true });
    await submitLogin();
    expect(await screen.findByText('Choose your password')).toBeOnTheScreen();
  });
});

describe('the accounts that have used this phone', () => {
  beforeEach(async () => {
    await visit(guardian);
    await visit(student, 'idle');
    await restartApp();
  });

  test('log in with a tap and a password, each with its own token', async () => {
    expect(screen.getByRole('radio', { name: /^Kofi Mensah/ })).toBeChecked();
    serve(guardian);
    await press(/^Akosua Mensah/, 'radio');
    await type('Password', 'secret123');
    await press('Log in');

    await screen.findByText('Hello, Akosua');
    expect(server.requests(LOGIN).map(({ body }) => [body.account_id, body.known_device_token])).toEqual([
      ['GUARD2345', undefined],
      ['STUDE2345', undefined],
      ['GUARD2345', 'known-guardian'],
    ]);
  });

  test("keep a name, an ID, a token and the school's number, and nothing else", async () => {
    expect(JSON.parse(await AsyncStorage.getItem('known_accounts'))).toEqual(
      [student, guardian].map(({ id, account_id, role, full_name, school }) => ({
        userId: id,
        accountId: account_id,
        deviceToken: `known-${role}`,
        name: full_name,
        school,
      })),
    );
    await press('Help logging in');
    expect(screen.getByText('030 200 0000')).toBeOnTheScreen();
  });

  test('send their token at each step of a reset', async () => {
    const steps = ['POST /auth/forgot', 'POST /auth/check-code', 'POST /auth/reset'];
    for (const step of steps) server.on(step, undefined);
    server.on(steps[0], { expires_in_s: 600, resend_in_s: 60 });
    await press('Forgot password');
    await press('Send code');
    await type('6-digit code', '004217');
    await type('New password', 'my own 77');
    await press('Save password');

    await screen.findByText(/^Your password was changed/);
    expect(steps.map((step) => lastBody(step).known_device_token)).toEqual(Array(3).fill('known-student'));
  });

  test('can be removed, with their token and saved figures', async () => {
    expect(await AsyncStorage.getItem('reads')).toContain(student.id);
    await press('Remove Kofi Mensah');
    await press('Remove');
    await restartApp();
    expect(screen.queryByText('Kofi Mensah')).toBeNull();
    expect(await AsyncStorage.getItem('reads')).toBeNull();

    await submitLogin(student.account_id);
    await screen.findByText('Hello, Kofi');
    expect(lastBody(LOGIN).known_device_token).toBeUndefined();
  });

  test('say whose password is asked for, since the ticked name may be out of sight', async () => {
    await press(/^Akosua Mensah/, 'radio');
    expect(screen.getByText('For Akosua Mensah')).toBeOnTheScreen();
  });

  test('offer to type a new ID when the listed one is refused', async () => {
    server.on(LOGIN, refusal('invalid_credentials'));
    await type('Password', 'secret123');
    await press('Log in');
    await press('The school gave me a new ID');
    expect(screen.getByLabelText('Account ID')).toHaveDisplayValue('');
  });

  test('keep a new ID while only the profile saved under the old one can be read', async () => {
    serve({ ...student, account_id: 'FRESH2345' });
    server.on('GET /me', noAnswer);
    await submitLogin('FRESH2345');
    await act(() => jest.advanceTimersByTimeAsync(2000));
    await act(() => endSession('logout'));
    expect(screen.getByRole('radio', { name: /^Kofi Mensah/ })).toHaveTextContent(/FRESH2345/);
  });

  test('are listed once after the school gives a new ID', async () => {
    await visit({ ...guardian, account_id: 'FRESH2345' });
    expect(screen.getByRole('radio', { name: /^Akosua Mensah/ })).toHaveTextContent(/FRESH2345/);
  });
});

describe('a new install', () => {
  beforeEach(() => AsyncStorage.clear());

  test('asks about notifications once, though the password is not temporary', async () => {
    await submitLogin();
    await press('Not now');
    await screen.findByText('Hello, Akosua');
    await act(() => endSession('logout'));
    await submitLogin();
    expect(await screen.findByText('Hello, Akosua')).toBeOnTheScreen();
  });

  test('does not ask where they are already allowed', async () => {
    phone.allowsNotifications = true;
    await submitLogin();
    expect(await screen.findByText('Hello, Akosua')).toBeOnTheScreen();
  });
});

test('a profile saved before a reissue does not skip the new password', async () => {
  await visit(guardian, 'idle');
  serve({ ...guardian, must_change_password: true });
  server.on('GET /me', noAnswer);
  await submitLogin();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('Choose your password')).toBeOnTheScreen();
});

describe('first login', () => {
  beforeEach(async () => {
    serve({ ...guardian, must_change_password: true });
    server.on('POST /auth/change-password', undefined);
    await submitLogin();
  });

  test('changes the password, asks about notifications, then shows Home', async () => {
    await type('New password', 'lettersonly');
    await press('Save password');
    await screen.findByText('Include at least one digit.');
    await type('New password', 'my own 77');
    await press('Save password');
    await press('Allow notifications');

    await screen.findByText('Hello, Akosua');
    expect(server.requests('POST /auth/change-password').map(({ body }) => body)).toEqual([
      { current_password: 'secret123', new_password: 'my own 77' },
    ]);
    expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(notifications.setNotificationChannelAsync.mock.calls.length > 0).toBe(Platform.OS === 'android');
  });

  test('goes on after a restart when only the reply to Save password was lost', async () => {
    await type('New password', 'my own 77');
    server.on('POST /auth/change-password', noAnswer);
    server.on('GET /me', noAnswer);
    await press('Save password');
    await screen.findByText("Can't connect, try again");
    serve(guardian);
    await restartApp();

    expect(await screen.findByText('Allow notifications?')).toBeOnTheScreen();
  });

  test('still asks about notifications when the session lapsed at that step', async () => {
    await type('New password', 'my own 77');
    await press('Save password');
    await screen.findByText('Allow notifications?');
    await leaveFor(31 * 60);
    await restartApp();
    serve(guardian);
    await submitLogin();

    expect(await screen.findByText('Allow notifications?')).toBeOnTheScreen();
  });

  test('cannot be skipped by a restart, which asks for the temporary password again', async () => {
    await screen.findByText('Choose your password');
    await restartApp();

    expect(await screen.findByLabelText('Temporary password')).toHaveDisplayValue('');
  });
});
