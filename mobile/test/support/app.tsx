import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigation-ref';
import { logIn } from '@/services/session';
import { App } from '../../app/App';
import { news } from './news';
import { phone } from './phone';
import { killApp } from './process';
import { guardian, page, policy, ward } from './samples';
import { server } from './server';

export const tokens = (n) => ({
  access_token: `access-${n}`,
  expires_in_s: 900,
  refresh_token: `refresh-${n}`,
});

/** Scripts the calls behind Login and Home for this user. */
export function serve(user = guardian) {
  server.on('POST /auth/login', {
    ...tokens(1),
    device_key: 'device-key',
    known_device_token: `known-${user.role}`,
    user_id: user.id,
    role: user.role,
    must_change_password: user.must_change_password,
  });
  server.on('POST /auth/refresh', tokens(2));
  server.on('POST /auth/logout', news.endToken);
  server.on('GET /me', user);
  server.on('PATCH /me', undefined);
  server.on('GET /wards', page([ward]));
  server.on('GET /policy', policy);
  server.on('GET /topups', page([]));
  server.on('GET /transactions', page([]));
  server.on('GET /notifications/unread', { count: 0, latest: [] });
}

/** A cold start, with whatever the phone has stored. */
export async function startApp() {
  render(<App />);
  await act(async () => {});
}

export async function restartApp() {
  screen.unmount();
  killApp();
  await startApp();
}

/** Starts the app signed in. `script` changes the server's answers before the first screen asks. */
export async function openApp(user = guardian, script = () => {}) {
  serve(user);
  script();
  await logIn(user.account_id, 'secret123');
  killApp();
  await startApp();
  await screen.findByText(/^Hello, /);
}

export const goTo = (name, params) => act(async () => navigationRef.navigate(name, params));

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // Not the handler's own promise, which may be waiting for the answer to a dialog.
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Types an ID at Login, whether or not the phone has accounts to list. */
export async function submitLogin(accountId = guardian.account_id) {
  await screen.findByLabelText('Password');
  if (!screen.queryByLabelText('Account ID')) await press('Another account', 'radio');
  await type('Account ID', accountId);
  await type('Password', 'secret123');
  await press('Log in');
}

/** Time passes in the background, where no timer fires. */
export async function leaveFor(seconds) {
  await act(async () => phone.setAppState('background'));
  jest.setSystemTime(Date.now() + seconds * 1000);
  await act(async () => phone.setAppState('active'));
}
