import { DAY_MS } from '@school-wallet/contract';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigation-ref';
import { POLL_MS } from '@/services/push/server-push';
import { endSession } from '@/services/session';
import '../index';
import { leaveFor, openApp, press, serve, startApp, submitLogin } from './support/app';
import { news } from './support/news';
import { backgroundTasks, notifications, phone } from './support/phone';
import { killApp } from './support/process';
import { guardian, notification, student } from './support/samples';
import { noAnswer, server } from './support/server';

const { Success, Failed } = backgroundTasks.BackgroundTaskResult;
const everShown = () =>
  notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);
const poll = () => act(() => jest.advanceTimersByTimeAsync(POLL_MS));

function closeForTwoDays() {
  screen.unmount();
  killApp();
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
}

async function logInAgain(user = guardian) {
  serve(user);
  await submitLogin(user.account_id);
  await poll();
}

beforeEach(async () => {
  phone.allowsNotifications = true;
  await openApp(guardian, () => server.on('POST /notifications/read', undefined));
  await poll();
});

describe('two days after the session ended', () => {
  beforeEach(async () => {
    await leaveFor(31 * 60);
    await screen.findByText(/logged out after 30 minutes/);
    closeForTwoDays();
    news.add(notification(1));
  });

  test('the task shows a new alert once, with the push token alone, and the app does not repeat it', async () => {
    const before = server.requests().length;
    expect(await Promise.all([phone.runBackgroundTask(), phone.runBackgroundTask()])).toEqual([
      Success,
      Success,
    ]);
    expect(server.requests().slice(before)).toMatchObject(
      Array(2).fill({ route: 'GET /push/messages', token: news.token }),
    );

    await startApp();
    await logInAgain();
    expect(everShown()).toEqual(['News 1']);
    const withPushToken = server.requests().filter(({ token }) => token === news.token);
    expect(new Set(withPushToken.map(({ route }) => route))).toEqual(new Set(['GET /push/messages']));
  });

  test('a tap leads through Login to what it is about', async () => {
    await phone.runBackgroundTask();
    phone.tapNotification(...phone.tray.values());
    await startApp();
    await logInAgain();
    expect(navigationRef.getCurrentRoute().name).toBe('Receipt');
  });

  test('a run that fails, at the server or at the tray, loses nothing', async () => {
    phone.setOnline(false);
    expect(await phone.runBackgroundTask()).toBe(Failed);
    phone.setOnline(true);
    notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Unavailable'));
    expect(await phone.runBackgroundTask()).toBe(Failed);
    await phone.runBackgroundTask();
    expect(phone.tray.size).toBe(1);
  });

  test('with permission taken away, the news waits for a banner', async () => {
    phone.allowsNotifications = false;
    await phone.runBackgroundTask();
    await startApp();
    await submitLogin();
    expect(await screen.findByText('News 1')).toBeOnTheScreen();
  });

  test('a forgotten device stops asking, and catches up after the next login', async () => {
    news.endToken();
    const before = server.requests().length;
    await phone.runBackgroundTask();
    await phone.runBackgroundTask();
    expect(server.requests()).toHaveLength(before + 1);

    await startApp();
    await logInAgain();
    expect(everShown()).toEqual(['News 1']);
  });

  test.each([
    ['another account signs in', () => logInAgain(student)],
    ['the account is removed from Login', () => press('Remove Akosua Mensah').then(() => press('Remove'))],
  ])('the token ends and the tray empties when %s', async (_, leave) => {
    const { token } = news;
    await phone.runBackgroundTask();
    await startApp();
    await leave();
    await poll();
    expect(server.requests('DELETE /push/token')).toMatchObject([{ token }]);
    expect(phone.tray.size).toBe(0);
    expect([...phone.keychain.values()].join()).not.toContain(`"${token}"`);
  });
});

test.each([true, false])('after logout the task sees nothing (server told: %s)', async (told) => {
  if (!told) for (const route of ['POST /auth/logout', 'DELETE /push/token']) server.on(route, noAnswer);
  await act(() => endSession('logout'));
  closeForTwoDays();
  news.add(notification(1));
  expect(phone.scheduledTask).toBeNull();

  // The system may already have begun a run.
  phone.scheduledTask = 'fetch-news';
  expect(await phone.runBackgroundTask()).toBe(Success);
  expect(everShown()).toEqual([]);
  expect(phone.keychain.size).toBe(0);
});

test('an answer that arrives after logout is neither shown nor saved', async () => {
  let answer;
  server.on('GET /push/messages', () => new Promise((resolve) => (answer = resolve)));
  const run = phone.runBackgroundTask();
  await act(() => jest.advanceTimersByTimeAsync(1));
  phone.locked = false;
  await act(() => endSession('logout'));
  answer({ items: [notification(1)], after: '1' });
  await run;
  expect(everShown()).toEqual([]);
  expect(phone.keychain.size).toBe(0);
});

test.each([
  ['stays when Android closes the screen', () => screen.unmount(), 2],
  ['stays when the session lapses', () => endSession('idle'), 2],
  ['goes at logout', () => endSession('logout'), 0],
])('news on its way to the tray, like what is there, %s', async (_, leave, left) => {
  news.add(notification(1));
  await poll();
  let finish;
  const schedule = notifications.scheduleNotificationAsync.getMockImplementation();
  notifications.scheduleNotificationAsync.mockImplementationOnce((request) =>
    new Promise((resolve) => (finish = resolve)).then(() => schedule(request)),
  );
  news.add(notification(2));
  await poll();
  await act(async () => leave());
  await act(async () => finish());
  await poll();
  expect(phone.tray.size).toBe(left);
});

test('a tap that wakes an idle app is kept until after Login', async () => {
  await act(async () => phone.setAppState('background'));
  jest.setSystemTime(Date.now() + DAY_MS);
  news.add(notification(1));
  await phone.runBackgroundTask();
  await act(async () => phone.tapNotification(...phone.tray.values()));
  await act(async () => phone.setAppState('active'));
  await logInAgain();
  expect(navigationRef.getCurrentRoute().name).toBe('Receipt');
});
