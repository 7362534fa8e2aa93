import { MINUTE_MS } from '@school-wallet/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { tray } from '@/device/tray';
import { activity } from '@/services/activity';
import { createServerPush, POLL_MS } from '@/services/push/server-push';
import { logIn } from '@/services/session';
import { serve } from './support/app';
import { news } from './support/news';
import { notifications, phone } from './support/phone';
import { guardian, notification, student } from './support/samples';
import { server } from './support/server';

const MESSAGES = 'GET /push/messages';
let heard, stop;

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
  expect([await push.register(), await push.register()]).toEqual([news.token, news.token]);
  expect(server.requests('POST /push/register')).toHaveLength(1);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('what was unread at the start is not replayed, and news comes once, in order', async () => {
  news.add(...numbered(1, 2));
  await listen();
  news.add(...numbered(3, 4));
  await wait(3 * POLL_MS);
  expect(heard).toEqual(['News 3', 'News 4']);
});

test.each([
  ['in the background', (back) => focusManager.setFocused(back)],
  ['offline', (back) => onlineManager.setOnline(back)],
])('it asks nothing %s, and then announces what it missed', async (_, setBack) => {
  await listen();
  setBack(false);
  news.add(...numbered(1, 2, 3));
  await wait(5 * MINUTE_MS);
  expect(server.requests(MESSAGES)).toHaveLength(1);
  setBack(true);
  await wait(0);
  expect(heard).toEqual(['News 1', 'News 2', 'News 3']);
});

test('a failed poll loses nothing', async () => {
  await listen();
  news.add(notification(1));
  phone.online = false;
  await wait();
  phone.online = true;
  await wait();
  expect(heard).toEqual(['News 1']);
});

test('an answer that arrives after the listener has gone is left for the next', async () => {
  await listen();
  let answer;
  server.on(MESSAGES, () => new Promise((resolve) => (answer = resolve)));
  await wait();
  stop();
  answer({ items: numbered(1), after: '1' });
  await listen();
  expect(heard).toEqual([]);
  expect(server.requests(MESSAGES).map(({ query }) => query.after)).toEqual(['0', '0', '0']);
});

test('polling is not activity', async () => {
  await listen();
  await wait(30 * MINUTE_MS);
  expect(server.requests(MESSAGES).length).toBeGreaterThan(100);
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
