// Where a phone behaves differently from a browser.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE_MS } from '@school-wallet/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { accountCalls } from '@/api/account';
import { screenLock } from '@/device/screen-lock';
import { sharePdf } from '@/device/share-pdf';
import { navigationRef } from '@/navigation/navigation-ref';
import { endSession } from '@/services/session';
import { goTo, openApp, press, restartApp, serve, startApp, submitLogin, type } from './support/app';
import { sharing } from './support/files';
import { phone } from './support/phone';
import { queryClient } from './support/process';
import { guardian, page, student } from './support/samples';
import { refusal, server } from './support/server';

const BALANCE = 'GHS 731.00';
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const sleep = (minutes) => jest.setSystemTime(Date.now() + minutes * MINUTE_MS);

describe('a sheet', () => {
  beforeEach(async () => {
    await openApp(guardian, () => server.on('GET /momo-numbers', page([])));
    await goTo('SavedNumbers');
    await press('Add a number');
    await type('MoMo number', '024');
  });

  test('and its dialog use no native modal, and Back closes the top one alone', async () => {
    await act(async () => phone.pressBack());
    await screen.findByText('Discard what you entered?');
    expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
    expect(screen.queryByLabelText('MoMo number')).toBeNull();

    await act(async () => phone.pressBack());
    expect(screen.getByLabelText('MoMo number')).toHaveDisplayValue('024');
    await act(async () => phone.pressBack());
    await press('Discard');
    expect(screen.getByRole('button', { name: 'Add a number' })).toBeEnabled();
  });

  test('waits, with what was typed, behind a screen that a notification opens', async () => {
    await goTo('ChangePassword');
    expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
    await act(async () => navigationRef.goBack());
    expect(screen.getByLabelText('MoMo number')).toHaveDisplayValue('024');
  });

  test('lies under the cover, which is up before the app switcher shows', async () => {
    await act(async () => phone.setAppState('inactive'));
    const drawn = screen.UNSAFE_root.findAll(
      ({ props }) => props.testID === 'cover' || props.value === '024',
    );
    expect([drawn[0].props.value, drawn.at(-1).props.testID]).toEqual(['024', 'cover']);
  });
});

test.each([
  ['returns to the app', () => act(async () => phone.setAppState('active'))],
  ['waits a few seconds', () => wait(5000)],
  ['gets an answer', () => act(() => accountCalls.me())],
])('with no event for the connection coming back, a user who %s is online', async (_, next) => {
  await openApp();
  await wait(1);
  await act(async () => phone.setOnline(false));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  phone.online = true;
  await next();
  expect(screen.queryByText("You're offline")).toBeNull();
});

describe('a root that is rebuilt while JavaScript lives on', () => {
  async function rebuildAfter(minutes) {
    await openApp();
    await act(async () => phone.setAppState('background'));
    screen.unmount();
    sleep(minutes);
    phone.setAppState('active');
    await startApp();
  }

  test('keeps Home up to date', async () => {
    await rebuildAfter(1);
    await screen.findByText(BALANCE);
    server.on('GET /me', { ...guardian, wallet: { ...guardian.wallet, balance_minor: 99_00 } });
    await wait(MINUTE_MS + 1000);
    expect(screen.getByText('GHS 99.00')).toBeOnTheScreen();
    expect(queryClient().getQueryData(['me']).wallet.balance_minor).toBe(99_00);
  });

  test('applies the idle rule at once', async () => {
    await rebuildAfter(31);
    expect(screen.getByText(/logged out after 30 minutes/)).toBeOnTheScreen();
  });
});

test("TalkBack's press, which is a click with no touch, counts as activity", async () => {
  await openApp();
  sleep(20);
  await act(async () => fireEvent(screen.getByText(BALANCE), 'clickCapture'));
  sleep(20);
  await wait(5000);
  expect(screen.getByText(BALANCE)).toBeOnTheScreen();
});

test("VoiceOver is told a field's error and a refusal", async () => {
  server.on('POST /auth/login', refusal('invalid_credentials'));
  await startApp();
  await submitLogin('short');
  await submitLogin();
  await screen.findByText('The account ID or password is not right.');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words)).toEqual(
    Platform.select({
      ios: ['An account ID has 8 to 12 characters.', 'The account ID or password is not right.'],
      android: [],
    }),
  );
});

test('VoiceOver is told nothing by a screen that lies under another', async () => {
  server.on('POST /auth/login', refusal('locked', { retry_after_s: 900 }));
  await startApp();
  await submitLogin();
  await press('Reset your password now');
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  await wait(MINUTE_MS + 1000);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});

test('a new install takes nothing from the keychain that the last one left', async () => {
  await openApp();
  await wait(2000);
  await AsyncStorage.clear();
  await restartApp();
  expect(await screen.findByLabelText('Account ID')).toHaveDisplayValue('');
  expect(screen.queryByText(/logged out/)).toBeNull();
  expect(phone.keychain.size).toBe(0);
});

test("a camera's face check does not confirm a payment on Android", async () => {
  phone.screenLock = true;
  phone.lockCheckBy = 'camera';
  expect(await screenLock.check('Pay')).toBe(Platform.OS === 'ios');
});

test('Android 10 takes a fingerprint, and with only a PIN keeps no device key', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  phone.screenLock = true;
  expect(await screenLock.isSet()).toBe(Platform.OS === 'ios');
  phone.lockCheckBy = 'fingerprint';
  expect([await screenLock.isSet(), await screenLock.check('Pay')]).toEqual([true, true]);
  version.mockRestore();
});

test.each([
  ['logout', () => act(() => endSession('logout'))],
  [
    "another account's login",
    async () => {
      await act(() => endSession('idle'));
      serve(student);
      await submitLogin(student.account_id);
      await screen.findByText('Hello, Kofi');
    },
  ],
])('a receipt is shared from our own cache under its reference, until %s', async (_, leave) => {
  await openApp();
  await sharePdf('<p>First</p>', 'Receipt SW7K2M9QX4');
  await sharePdf('<p>Again</p>', 'Receipt SW7K2M9QX4');
  const [uri] = sharing.shareAsync.mock.lastCall;
  expect([uri, phone.files.get(uri)]).toEqual(['file:///cache/app/receipts/Receipt-SW7K2M9QX4.pdf', '%PDF']);
  await leave();
  expect(phone.files.size).toBe(0);
});
