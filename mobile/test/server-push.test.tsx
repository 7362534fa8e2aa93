import { MINUTE_MS } from '@school-wallet/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { tray } from '@/device/tray';
import { activity } from '@/services/activity';
import { createServerPush, POLL_MS } from '@/services/push/server-push';
import { logIn } from '@/services/session';
import { serve } from './support/app';
import { notifications, phone } from './support/phone';
import { guardian, notification, student } from './support/samples';
import { noAnswer, server } from './support/server';

const UNREAD = 'GET /notifications/unread';
let heard, stop;

/** The server's unread notifications, given oldest first. */
const unread = (...all) => server.on(UNREAD, { count: all.length, latest: all.toReversed().slice(0, 5) });
const numbered = (...numbers) => numbers.map((n) => notification(n));
const wait = (ms = POLL_MS) => jest.advanceTimersByTimeAsync(ms);

async function listen() {
  stop = createServerPush(guardian.id).onMessage((event) => heard.push(event.title));
  await wait(0);
}

beforeEach(async () => {
  heard = [];
  serve();
  await logIn(guardian.account_id, 'secret123');
});
afterEach(() => stop?.());

test('register answers a token only with permission, and never prompts', async () => {
  const push = createServerPush(guardian.id);
  expect(await push.register()).toBeNull();
  phone.allowsNotifications = true;
  const token = await push.register();
  expect(await push.register()).toBe(token);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('what was unread at the start is not replayed, and news comes once, in order', async () => {
  unread(...numbered(1, 2));
  await listen();
  unread(...numbered(1, 2, 3, 4));
  await wait(3 * POLL_MS);
  expect(heard).toEqual(['News 3', 'News 4']);
});

test('reading the newest does not make older ones news', async () => {
  unread(...numbered(1, 2, 3, 4, 5, 6, 7));
  await listen();
  unread(...numbered(1, 2, 3, 8));
  await wait();
  expect(heard).toEqual(['News 8']);
});

test('a refusal folded into an earlier notification is news', async () => {
  unread(notification(1));
  await listen();
  unread(notification(1, { title: '2 payments were refused' }));
  await wait();
  expect(heard).toEqual(['2 payments were refused']);
});

test.each([
  ['in the background', (back) => focusManager.setFocused(back)],
  ['offline', (back) => onlineManager.setOnline(back)],
])('it asks nothing %s, and then announces only the newest of what it missed', async (_, setBack) => {
  await listen();
  setBack(false);
  unread(...numbered(1, 2, 3));
  await wait(5 * MINUTE_MS);
  expect(server.requests(UNREAD)).toHaveLength(1);
  setBack(true);
  await wait(0);
  expect(heard).toEqual(['News 3']);
});

test('a failed poll loses nothing', async () => {
  await listen();
  server.on(UNREAD, noAnswer);
  await wait();
  unread(notification(1));
  await wait();
  expect(heard).toEqual(['News 1']);
});

test('an answer that arrives after the listener has gone is dropped', async () => {
  await listen();
  let answer;
  server.on(UNREAD, () => new Promise((resolve) => (answer = resolve)));
  await wait();
  stop();
  answer({ count: 1, latest: numbered(1) });
  await wait();
  expect(heard).toEqual([]);
  expect(server.requests(UNREAD)).toHaveLength(2);
});

test('polling is not activity', async () => {
  await listen();
  await wait(30 * MINUTE_MS);
  expect(server.requests(UNREAD).length).toBeGreaterThan(100);
  expect(activity.isIdle()).toBe(true);
});

describe('a tap in the tray', () => {
  const opened = (user) => createServerPush(user.id).onOpen((event) => heard.push(event.title));
  async function tapOneFor(user) {
    await tray.show(user.id, notification(1));
    phone.tapNotification(notifications.scheduleNotificationAsync.mock.lastCall[0]);
  }

  test('reaches its own account alone', async () => {
    stop = opened(student);
    await tapOneFor(guardian);
    expect(heard).toEqual([]);
    await tapOneFor(student);
    expect(heard).toEqual(['News 1']);
  });

  test('made before Login is opened after it, once', async () => {
    await tapOneFor(guardian);
    opened(guardian)();
    opened(guardian)();
    expect(heard).toEqual(['News 1']);
  });
});
