import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { navigationRef } from '@/navigation/navigation-ref';
import { createLocalPush } from '@/services/push/local-push';
import { endSession } from '@/services/session';
import { goTo, openApp, press, type } from './support/app';
import { notifications, phone } from './support/phone';
import { guardian, notification, page, student, uuid, ward } from './support/samples';
import { server } from './support/server';

let mockPush;
jest.mock('@/services/push/server-push', () => ({ createServerPush: () => mockPush }));

async function start(user, permitted, script = () => {}) {
  mockPush = createLocalPush(permitted);
  await openApp(user, () => {
    server.on('POST /notifications/read', undefined);
    script();
  });
}
const emit = (event) => act(async () => mockPush.emit(event));
const shownInTray = () => notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

const wardId = ward.id;
const RECEIPT = { name: 'Receipt', params: { transactionId: uuid(200) } };
const TICKET = { name: 'Ticket', params: { ticketId: uuid(500) } };
const HOME = { name: 'Home' };
const about = (name) => ({ name, params: { wardId } });
const SCREENS = {
  guardian: {
    topup_result: { name: 'TopUpStatus', params: { topUpId: uuid(400) } },
    purchase_over_half_daily: RECEIPT,
    band_suspended: about('Wristband'),
    band_reported_missing: about('Wristband'),
    ticket_answered: TICKET,
    purchase_declined: about('Declines'),
    extra_requested: about('Declines'),
    limits_changed: about('LimitHistory'),
    policy_changed: about('WardDetail'),
    password_reset: about('WardDetail'),
    ward_invitation: HOME,
    a_kind_from_a_newer_server: HOME,
  },
  student: {
    transfer_received: RECEIPT,
    wallet_changed: RECEIPT,
    band_suspended: HOME,
    band_changed: HOME,
    ticket_answered: TICKET,
    extra_answered: about('Declines'),
    limits_changed: about('LimitHistory'),
  },
};

describe.each([
  ['given', true],
  ['refused', false],
])('with permission %s', (_, permitted) => {
  test.each([guardian, student])(
    'each kind is shown once and opens its screen for a $role',
    async (user) => {
      await start(user, permitted);
      for (const [n, [kind, route]] of Object.entries(SCREENS[user.role]).entries()) {
        await goTo('ChangePassword');
        const event = notification(n, { kind });
        await emit(event);
        expect(shownInTray().filter(({ identifier }) => identifier === event.id)).toHaveLength(
          permitted ? 1 : 0,
        );
        expect(screen.queryAllByText(event.title)).toHaveLength(permitted ? 0 : 1);

        await (permitted ? act(async () => mockPush.open(event)) : press(new RegExp(event.title)));
        expect([kind, navigationRef.getCurrentRoute()]).toMatchObject([kind, route]);
        expect(server.requests('POST /notifications/read').at(-1).body).toEqual({ ids: [event.id] });
        await act(async () => navigationRef.reset({ routes: [{ name: 'Tabs' }] }));
      }
    },
    180_000,
  );

  test('an event refreshes the balance and the bell', async () => {
    await start(student, permitted);
    server.on('GET /me', { ...student, wallet: { ...student.wallet, balance_minor: 99_00 } });
    server.on('GET /notifications/unread', { count: 3, latest: [] });
    await emit(notification(1));
    expect(await screen.findAllByText(/GHS 99.00/)).not.toHaveLength(0);
    expect(await screen.findByRole('button', { name: 'Notifications, 3 unread' })).toBeTruthy();
  });
});

test('the tray shows it at once, in front too, on the channel that Android needs', async () => {
  await start(guardian, true);
  await emit(notification(1, { title: 'Kɔfi <b>"🙂"</b>' }));
  expect(shownInTray()).toMatchObject([
    { content: { title: 'Kɔfi <b>"🙂"</b>' }, trigger: { channelId: 'wallet' } },
  ]);
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(await phone.notificationHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('a banner stands in when the tray fails', async () => {
  await start(guardian, true);
  notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Unavailable'));
  await emit(notification(1));
  expect(screen.getByText('News 1')).toBeTruthy();
});

// The last is Jest's own text size.
test.each([
  [1, ['News 3', 'News 4']],
  [2, ['News 4']],
])('of four banners at text size %i, %j are seen and the rest lead to the list', async (fontScale, seen) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await start(guardian, false);
  const reads = server.requests('GET /me').length;
  await act(async () => [1, 2, 3, 4].forEach((n) => mockPush.emit(notification(n))));
  expect(screen.getAllByText(/^News/).map(({ props }) => props.children)).toEqual(seen);
  expect(server.requests('GET /me')).toHaveLength(reads + 1);

  await press(`${4 - seen.length} more in Notifications`);
  expect(navigationRef.getCurrentRoute().name).toBe('Notifications');
  expect(screen.queryByText(/^News/)).toBeNull();
});

test('a banner that has faded does not come back with the next', async () => {
  await start(guardian, false);
  await emit(notification(1));
  await act(() => jest.advanceTimersByTimeAsync(6000));
  await emit(notification(2));
  expect(screen.getByText(/^News/)).toHaveTextContent('News 2');
});

test('logging out clears the banner and the tray, and later events show nowhere', async () => {
  await start(guardian, false);
  await emit(notification(1));
  notifications.dismissAllNotificationsAsync.mockClear();
  await act(() => endSession('logout'));
  await emit(notification(2));
  expect(screen.queryByText(/^News/)).toBeNull();
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('opening one keeps a half-written form for the way back', async () => {
  await start(guardian, false);
  await goTo('NewTicket');
  await type('Subject', 'Half written');
  await act(async () => mockPush.open(notification(1)));
  await act(async () => navigationRef.goBack());
  expect(screen.getByDisplayValue('Half written')).toBeTruthy();
});

test('the answer to the ticket on screen needs no banner', async () => {
  await start(guardian, false);
  await goTo('Ticket', TICKET.params);
  await emit(notification(1, { kind: 'ticket_answered' }));
  expect(screen.queryByText('News 1')).toBeNull();
  expect(server.requests('POST /notifications/read')).toHaveLength(1);
});

test('the list behind the bell marks what is new, and marks all read', async () => {
  await start(guardian, false, () => {
    server.on('GET /notifications/unread', { count: 100, latest: [] });
    server.on('GET /notifications', page([notification(2), notification(1, { read: true })]));
  });
  await press('Notifications, 99+ unread');
  expect(await screen.findAllByText('New')).toHaveLength(1);
  server.on('GET /notifications/unread', { count: 0, latest: [] });
  await press('Mark all as read');
  expect(server.requests('POST /notifications/read')).toMatchObject([{ body: {} }]);
  await waitFor(() => expect(screen.queryByText('Mark all as read')).toBeNull());
});
