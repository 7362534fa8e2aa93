import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { pay } from '@/services/payments';
import { upgradeRead } from '@/services/saved/upgrade-read';
import { logIn, restoreSession } from '@/services/session';
import { startApp } from './support/app';
import { phone, secureStore } from './support/phone';
import { queryClient } from './support/process';
import { install, paymentSlotOf, readsOf, recorded, serveAsRecorded, userOf } from './support/released';

const { guardian } = recorded;
const PAYMENT = paymentSlotOf(guardian);
const WENT_THROUGH = 'Your earlier payment of GHS 12.50 to Ama Sample went through';
const NOTE = { kind: 'transfer', amountMinor: 900, recipient: 'Ama' };

const readers = [AsyncStorage.getItem, secureStore.getItemAsync].map((mock) => ({
  mock,
  read: mock.getMockImplementation(),
}));
afterEach(() => readers.forEach(({ mock, read }) => mock.mockImplementation(read)));

function failToRead(keys) {
  for (const { mock, read } of readers)
    mock.mockImplementation((key) =>
      keys.includes(key) ? Promise.reject(new Error('I/O error')) : read(key),
    );
}

const overwriteWith = (text) => (keys) =>
  Promise.all(
    keys.map((key) =>
      phone.keychain.has(key) ? phone.keychain.set(key, text) : AsyncStorage.setItem(key, text),
    ),
  );

function saveReads(queries) {
  const reads = { ...JSON.parse(guardian.asyncStorage.reads), clientState: { queries } };
  return AsyncStorage.setItem('reads', JSON.stringify(reads));
}

beforeEach(async () => {
  await install(guardian);
  serveAsRecorded(guardian);
});

describe.each([
  ['cut short', overwriteWith('{"state":{"off')],
  ['of another shape', overwriteWith('{"state":{"offsetMs":1e300},"resumeUntil":"soon","userId":7}')],
  ['unreadable', failToRead],
])('values that are %s', (_, damage) => {
  test('cost neither the session nor an unsettled payment, when the app can do without them', async () => {
    await damage(['reads', 'clock', 'awaited_code', 'device_key']);
    await startApp();

    await screen.findByText(WENT_THROUGH);
    expect(await screen.findByText('GHS 73.00')).toBeOnTheScreen();
  });

  test.each(['account', 'last_touch'])(
    'lead to Login for %s, and the payment is told after it',
    async (key) => {
      await damage([key, 'awaited_code']);
      await startApp();
      await screen.findByRole('button', { name: 'Log in' });
      await act(() => logIn(userOf(guardian).account_id, 'secret123'));

      expect(await screen.findByText(WENT_THROUGH)).toBeOnTheScreen();
    },
  );
});

test("while a payment's key cannot be read, it is kept and nothing new is sent", async () => {
  failToRead([PAYMENT]);
  await restoreSession();
  const send = jest.fn(async () => ({}));

  await expect(pay(NOTE, send)).rejects.toThrow();
  expect(send).not.toHaveBeenCalled();
  expect(await AsyncStorage.multiGet([PAYMENT])).toEqual([[PAYMENT, guardian.asyncStorage[PAYMENT]]]);
});

test('a damaged payment key, which the server could never settle, does not stop payments for good', async () => {
  await AsyncStorage.setItem(PAYMENT, '\u0000\u0000');
  await restoreSession();
  const send = jest.fn(async () => ({ id: 'paid' }));

  expect(await pay(NOTE, send)).toEqual({ id: 'paid' });
});

test('a payment whose note is damaged is still settled', async () => {
  await AsyncStorage.setItem(PAYMENT, JSON.stringify({ key: guardian.asyncStorage[PAYMENT], note: 7 }));
  await startApp();
  expect(await screen.findByText(WENT_THROUGH)).toBeOnTheScreen();
});

test('storage that cannot be read is not taken for a new install', async () => {
  const keychain = new Map(phone.keychain);
  failToRead(['last_touch']);
  await restoreSession();

  expect(phone.keychain).toEqual(keychain);
});

test('a read that does not fit the contract is dropped, and the others show', async () => {
  const [me, wards, ...others] = readsOf(guardian);
  delete wards.state.data[0].spending;
  await saveReads([me, wards, 'not a read', ...others]);
  phone.setOnline(false);
  await startApp();

  expect(await screen.findByText('GHS 73.00')).toBeOnTheScreen();
  expect(screen.getByText('This will load when you are back online.')).toBeOnTheScreen();
});

test("a read that holds a newer server's words and fields is kept whole", async () => {
  const [, wards] = readsOf(guardian);
  wards.state.data = upgradeRead(wards.queryKey, wards.state.data);
  Object.assign(wards.state.data[0].wristband, { status: 'expired', colour: 'red' });
  await saveReads([wards]);
  await restoreSession();

  expect(queryClient().getQueryData(['wards'])).toEqual(wards.state.data);
});
