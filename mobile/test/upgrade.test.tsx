import AsyncStorage from '@react-native-async-storage/async-storage';
import { forEachPeriod, MINUTE_MS } from '@school-wallet/contract';
import { screen } from '@testing-library/react-native';
import { upgradeRead } from '@/services/saved/upgrade-read';
import { goTo, press, startApp, submitLogin, type } from './support/app';
import { phone } from './support/phone';
import { queryClient } from './support/process';
import { install, paymentSlotOf, readsOf, recorded, serveAsRecorded, userOf } from './support/released';
import { page, transaction } from './support/samples';
import { noAnswer, server } from './support/server';

const { guardian, student, recovering, firstLogin } = recorded;
const [SETTLE, TRANSFER] = ['POST /payments/settle', 'POST /transfers'];
const GUARDIANS_PAYMENT = 'Your earlier payment of GHS 12.50 to Ama Sample went through';
const paymentKeyOf = (saved) => saved.asyncStorage[paymentSlotOf(saved)];
const settledKeys = () => [...new Set(server.requests(SETTLE).map(({ body }) => body.key))];

async function upgrade(saved, script = () => {}) {
  await install(saved);
  if (saved.asyncStorage.reads) serveAsRecorded(saved);
  script();
  await startApp();
}
const offline = () => phone.setOnline(false);

async function logInAs(saved) {
  serveAsRecorded(saved);
  await submitLogin(userOf(saved).account_id);
}

const withTopUpFields = (topUp) => ({ ...topUp, paid_minor: null, left_to_staff: false });
const plus = (fields) => (old) => ({ ...old, ...fields });
const onEachPage = (list, change) => ({
  ...list,
  pages: list.pages.map((each) => ({ ...each, items: each.items.map(change) })),
});

/** The recorded family has only a daily limit. */
function withSpendingFields({ spending, ...rest }) {
  if (!spending) return rest;
  const periods = forEachPeriod((period) => ({
    ...spending[period],
    set_by: spending[period].limit_minor === 1000 ? 'guardian' : null,
    default_minor: null,
    outside_minor: 0,
  }));
  return { ...rest, spending: { ...spending, ...periods } };
}

const EXPECTED = {
  topups: (data) => (Array.isArray(data) ? data.map(withTopUpFields) : withTopUpFields(data)),
  me: (me) => ({ ...withSpendingFields(me), sms_over_half: false }),
  wards: (wards) =>
    wards
      .map(withSpendingFields)
      .map(plus({ account_id: '', low_balance_minor: 2000, days_left: null, refusals_today: [] })),
  policy: plus({ default_daily_minor: null, default_weekly_minor: null, default_monthly_minor: null }),
  limits: (limits) => ({
    ...withSpendingFields(limits),
    exempt_categories: [],
    blocked_categories: ['fees'],
  }),
  'limit-history': (list) => onEachPage(list, plus({ exempt: null, merchant: null })),
  'spend-days': (days) => days.map(plus({ outside_minor: 0 })),
  'spend-events': (events) => events.map(plus({ category: 'other', outside_limits: null })),
  declines: (list) =>
    onEachPage(list, (old) => ({
      ...old,
      matter_id: old.id,
      merchant_id: '00000000-0000-0000-0000-000000000000',
      category: 'other',
      times: 1,
      state: 'refused',
      answered_by_name: null,
      answered_at: null,
      still_refused_by: 'limit_exceeded',
      can_ask: true,
    })),
};
const upToDate = ([name, , ofWard], data) => EXPECTED[name === 'ward' ? ofWard : name]?.(data) ?? data;

test.each([
  [{ request_status: 'open', allowed_by_name: null }, 'asked'],
  [{ request_status: 'refused', allowed_by_name: null }, 'denied'],
  [{ request_status: null, allowed_by_name: 'Efua Sample' }, 'allowed'],
])('a refusal saved with %j is %s', (old, state) => {
  const { pages } = upgradeRead(['ward', 'a', 'declines'], { pages: [page([old])] });
  expect(pages[0].items).toMatchObject([{ state, answered_by_name: old.allowed_by_name }]);
});

test('a saved read gains the fields that it lacks, and keeps those that it has', () => {
  const current = { id: 'b', paid_minor: 4950, left_to_staff: true };
  expect(upgradeRead(['topups', 'open'], [{ id: 'a' }, current, null])).toEqual([
    withTopUpFields({ id: 'a' }),
    current,
    null,
  ]);
  expect(upgradeRead(['topups', 'open'], 'damaged')).toBe('damaged');
});

describe('offline after an upgrade', () => {
  test.each(['guardian', 'student'])("each of a %s's saved reads is there, with its time", async (who) => {
    await upgrade(recorded[who], offline);
    await screen.findByText(/^Hello, /);

    expect(readsOf(recorded[who])).toHaveLength({ guardian: 21, student: 7 }[who]);
    for (const { queryKey, state } of readsOf(recorded[who])) {
      const { data, dataUpdatedAt } = queryClient().getQueryState(queryKey) ?? {};
      expect([queryKey, data, dataUpdatedAt]).toEqual([
        queryKey,
        upToDate(queryKey, state.data),
        state.dataUpdatedAt,
      ]);
    }
  });

  test("the figures show with the server's time of reading", async () => {
    await upgrade(guardian, offline);
    await screen.findByText('Hello, Efua');
    for (const words of ['GHS 73.00', 'GHS 3.50 left today', 'Last updated 09:43'])
      expect(screen.getByText(words)).toBeOnTheScreen();

    await goTo('Tabs', { screen: 'History' });
    expect(await screen.findByText('−GHS 8.00')).toBeOnTheScreen();
  });

  test("the old app's notification in the tray opens its receipt", async () => {
    server.on('POST /notifications/read', noAnswer);
    phone.tapNotification(guardian.tray);
    await upgrade(guardian, offline);
    expect(await screen.findByText('−GHS 8.00')).toBeOnTheScreen();
  });
});

test('the session carries on with its refresh token, and a saved list is read afresh', async () => {
  await upgrade(guardian, () => server.on('GET /transactions', page([transaction()])));
  await screen.findByText('Hello, Efua');
  await goTo('Tabs', { screen: 'History' });

  await screen.findByText('Main Canteen');
  expect(server.requests('POST /auth/refresh').map(({ body }) => body.refresh_token)).toEqual([
    guardian.keychain.refresh_token,
  ]);
});

describe('a payment whose outcome the old app never learned', () => {
  test('is settled under its own key, and seen, before another can start', async () => {
    await upgrade(guardian, () => server.on(SETTLE, noAnswer));
    server.on(TRANSFER, transaction({ type: 'transfer_out' }));
    await press('Send');
    await type('Amount', '12.50');
    await press('Send GHS 12.50');
    await press('Confirm with phone lock');
    await screen.findAllByText('Your last payment may have been sent');

    serveAsRecorded(guardian);
    await press('Confirm with phone lock');
    await screen.findByText(GUARDIANS_PAYMENT);
    expect(settledKeys()).toEqual([paymentKeyOf(guardian)]);
    expect(server.requests(TRANSFER)).toEqual([]);

    await press('Dismiss');
    await press('Send GHS 12.50');
    await press('Confirm with phone lock');
    await screen.findByText(transaction().reference);
    expect(server.requests(TRANSFER)).toMatchObject([{ body: { device_key: guardian.keychain.device_key } }]);
    expect(server.requests(TRANSFER)[0].key).not.toBe(paymentKeyOf(guardian));
    expect(await AsyncStorage.getItem(paymentSlotOf(student))).toBe(paymentKeyOf(student));
  });

  test.each([
    ['guardian', GUARDIANS_PAYMENT],
    ['student', 'Your earlier payment of GHS 1.50 to Canteen went through'],
  ])('is told to the %s who logs in after the session has lapsed', async (who, words) => {
    await upgrade(guardian, () => jest.setSystemTime(guardian.closedAt + 30 * MINUTE_MS));
    await screen.findByText(/logged out after 30 minutes/);
    await logInAs(recorded[who]);

    await screen.findByText(words);
    expect(settledKeys()).toEqual([paymentKeyOf(recorded[who])]);
  });
});

test('a recovery reopens at its code step, with the time that is left', async () => {
  await upgrade(recovering);
  expect(await screen.findByText('Expires in 9:00')).toBeOnTheScreen();
  expect(screen.getByText(/YMD8SAYW47/)).toBeOnTheScreen();
});

test('a first login still has to choose a password', async () => {
  await upgrade(firstLogin);
  expect(await screen.findByText('Choose your password')).toBeOnTheScreen();
});
