import { DAY_MS } from '@school-wallet/contract';
import { act, screen } from '@testing-library/react-native';
import { queryKeys } from '@/api/query-keys';
import { useClock } from '@/store/clock';
import { goTo, openApp } from './support/app';
import { openWard, serveWard, wardWith } from './support/limits';
import { netInfo, phone } from './support/phone';
import { queryClient } from './support/process';
import { guardian, page } from './support/samples';
import { noAnswer, server } from './support/server';
import { wait } from './support/weak-signal';

const wardReads = () => server.requests('GET /wards').length;

test('old figures say their age while a refresh hangs', async () => {
  await openApp();
  await wait(1);
  server.on('GET /me', () => new Promise(() => {}));
  queryClient().setQueryData(queryKeys.me, guardian, { updatedAt: Date.now() - 3 * DAY_MS });
  void queryClient().invalidateQueries();
  await wait(1);
  expect(screen.queryByText(/^Last updated/)).toBeNull();
  await wait(3);
  expect(screen.getByText(/^Last updated \d\d:\d\d on /)).toBeOnTheScreen();
});

test('an open Home learns of a purchase within a minute, and asks nothing in the background', async () => {
  await openWard(null);
  await screen.findByText('GHS 2.00 left today');
  serveWard(wardWith({ daily: { purchasesMinor: 900 } }));
  await wait(61);
  expect(screen.getByText('GHS 1.00 left today')).toBeOnTheScreen();

  await act(async () => phone.setAppState('background'));
  const before = wardReads();
  await wait(130);
  expect(wardReads()).toBe(before);
});

test("offline, Home gives its balances' time, and not that of a list read earlier", async () => {
  await openApp();
  await wait(1);
  await wait(130);
  await act(async () => phone.setOnline(false));
  expect(screen.getByText('Last updated 10:02')).toBeOnTheScreen();
});

test.each([
  ['Home', 'GET /topups'],
  ['History', 'GET /transactions'],
])("%s's banner clears by itself after requests fail for a moment", async (tab, route) => {
  await openApp();
  for (const name of [tab, 'Profile']) {
    await goTo('Tabs', { screen: name });
    await wait(1);
  }
  server.on(route, noAnswer);
  await goTo('Tabs', { screen: tab });
  await wait(6);
  expect(screen.getByText("Can't connect, try again")).toBeOnTheScreen();
  server.on(route, page([]));
  await wait(10);
  expect(screen.queryByText("Can't connect, try again")).toBeNull();
});

test("yesterday's card on a hidden screen asks for nothing", async () => {
  await openWard(null);
  await screen.findByText('GHS 2.00 left today');
  await goTo('Tabs', { screen: 'Profile' });
  await wait(1);
  const before = server.requests('GET /me').length;
  await act(async () => useClock.setState({ offsetMs: DAY_MS }));
  await wait(20);
  expect(server.requests('GET /me')).toHaveLength(before);
});

test('an answer from /health outweighs what the phone thinks of its network', async () => {
  await openApp();
  await wait(1);
  await act(async () => phone.setOnline(false));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await act(() => netInfo.configure.mock.lastCall[0].reachabilityTest({ status: 200 }));
  expect(screen.queryByText("You're offline")).toBeNull();
});
