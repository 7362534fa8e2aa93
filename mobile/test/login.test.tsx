import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press, restartApp, serve, startApp, type } from './support/app';
import { notifications } from './support/phone';
import { guardian } from './support/samples';
import { noAnswer, refusal, server } from './support/server';

async function submitLogin() {
  await type('Account ID', ' guard-2345 ');
  await type('Password', 'secret123');
  await press('Log in');
}

beforeEach(async () => {
  serve();
  await startApp();
});

test('an unreachable server keeps what was typed', async () => {
  server.on('POST /auth/login', noAnswer);
  await submitLogin();

  await screen.findByText("Can't connect, try again");
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret123');
  expect(server.requests('POST /auth/login')[0].body.account_id).toBe('GUARD2345');
});

test('a lock counts down for its own account and no other', async () => {
  server.on('POST /auth/login', refusal('locked', { retry_after_s: 900 }));
  await submitLogin();
  expect(await screen.findByRole('button', { name: 'Try again in 15:00' })).toBeDisabled();

  await type('Account ID', 'STUDE2345');
  expect(screen.getByRole('button', { name: 'Log in' })).toBeEnabled();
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

  test('cannot be skipped by a restart, which asks for the temporary password again', async () => {
    await screen.findByText('Choose your password');
    await restartApp();

    expect(await screen.findByLabelText('Temporary password')).toHaveDisplayValue('');
  });
});
