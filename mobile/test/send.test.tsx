import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { walletCalls } from '@/api/wallets';
import { navigationRef } from '@/navigation/navigation-ref';
import { pay, settleEarlierPayment } from '@/services/payments';
import { endSession, logIn } from '@/services/session';
import { goTo, openApp, press, restartApp, serve, type } from './support/app';
import { localAuthentication, phone, secureStore } from './support/phone';
import { guardian, student, transaction, ward } from './support/samples';
import { noAnswer, refusal, server } from './support/server';

const TRANSFER = 'POST /transfers';
const SETTLE = 'POST /payments/settle';
const sent = transaction({ type: 'transfer_out', amount_minor: 1250, counterparty: ward.full_name });
const WENT_THROUGH = 'Your earlier payment of GHS 12.50 to Kofi Mensah went through';
const MAY_HAVE_BEEN_SENT = 'Your payment of GHS 12.50 to Kofi Mensah may have been sent';
const NOTE = { kind: 'transfer', amountMinor: 1250, recipient: ward.full_name };
const savedPayment = async () => JSON.parse(await AsyncStorage.getItem(`payment:${guardian.id}`));
const savedKey = async () => (await savedPayment())?.key ?? null;

async function openConfirmation() {
  await openApp();
  server.on(`GET /transactions/${sent.id}`, sent);
  await press('Send');
  await type('Amount', '12,50');
  await press('Send GHS 12.50');
}

const confirmButton = () => screen.getAllByRole('button', { name: 'Send GHS 12.50' }).at(-1);
async function confirmWithPassword() {
  await type('Your password', 'secret123');
  await act(async () => fireEvent.press(confirmButton()));
}

describe('confirming', () => {
  beforeEach(() => server.on(TRANSFER, sent));

  test('a phone with no screen lock keeps no device key and asks for the password', async () => {
    await openConfirmation();
    await confirmWithPassword();

    await screen.findByText(sent.reference);
    expect(phone.keychain.has('device_key')).toBe(false);
    expect(server.requests(TRANSFER).map(({ body }) => body)).toEqual([
      { ward_id: ward.id, amount_minor: 1250, password: 'secret123' },
    ]);
    expect(await savedKey()).toBeNull();
  });

  test("the phone's lock releases the device key", async () => {
    phone.screenLock = true;
    await openConfirmation();
    await press('Confirm with phone lock');

    await screen.findByText(sent.reference);
    expect(localAuthentication.authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Send GHS 12.50 to Kofi Mensah',
      biometricsSecurityLevel: 'strong',
      disableDeviceFallback: false,
      cancelLabel: 'Cancel',
    });
    expect(server.requests(TRANSFER)[0].body).toEqual({
      ward_id: ward.id,
      amount_minor: 1250,
      device_key: 'device-key',
    });
  });

  test('a failed lock check never reads the key, and falls back to the password', async () => {
    Object.assign(phone, { screenLock: true, passesLockCheck: false });
    await openConfirmation();
    await press('Confirm with phone lock');

    await screen.findByLabelText('Your password');
    expect(secureStore.getItemAsync.mock.calls.map(([name]) => name)).not.toContain('device_key');
    expect(server.requests(TRANSFER)).toEqual([]);
  });

  test('a device key that the server refuses says why', async () => {
    phone.screenLock = true;
    server.on(TRANSFER, refusal('wrong_password', {}, 'Use your password.'));
    await openConfirmation();
    await press('Confirm with phone lock');
    expect(await screen.findByText('Use your password.')).toBeOnTheScreen();
  });

  test('offline, the return key sends nothing', async () => {
    await openConfirmation();
    await type('Your password', 'secret123');
    await act(async () => phone.setOnline(false));
    await act(async () => fireEvent(screen.getByLabelText('Your password'), 'submitEditing'));
    expect(server.requests(TRANSFER)).toEqual([]);
  });

  test('the receipt replaces the form, not a screen opened over it meanwhile', async () => {
    let reply;
    server.on(TRANSFER, () => new Promise((resolve) => (reply = resolve)));
    await openConfirmation();
    await confirmWithPassword();
    await goTo('Notifications');
    await act(async () => reply(sent));
    const stack = () => navigationRef.getRootState().routes.map(({ name }) => name);
    await waitFor(() => expect(stack()).toEqual(['Tabs', 'Receipt', 'Notifications']));
  });

  test('a double tap sends once', async () => {
    await openConfirmation();
    await type('Your password', 'secret123');
    const confirm = confirmButton();
    await act(async () => {
      fireEvent.press(confirm);
      fireEvent.press(confirm);
    });

    await screen.findByText(sent.reference);
    expect(server.requests(TRANSFER)).toHaveLength(1);
  });

  test('a wrong password stays in the sheet; another refusal returns to the form as typed', async () => {
    server.on(TRANSFER, refusal('wrong_password'));
    await openConfirmation();
    await confirmWithPassword();
    await screen.findByText('That password is not right.');

    server.on(TRANSFER, refusal('insufficient_balance'));
    await confirmWithPassword();
    await screen.findByText('Insufficient balance');
    expect(screen.queryByLabelText('Your password')).toBeNull();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,50');
  });
});

describe('a lost reply', () => {
  let keyWhenSent;

  beforeEach(async () => {
    server.on(TRANSFER, async () => {
      keyWhenSent = await savedKey();
      return noAnswer();
    });
    server.on(SETTLE, noAnswer);
    await openConfirmation();
    await confirmWithPassword();
    await screen.findAllByText(MAY_HAVE_BEEN_SENT);
  });

  test('is named on Home and the form while unknown, even offline, and when it did not go through', async () => {
    expect(await savedPayment()).toEqual({ key: keyWhenSent, note: NOTE });
    await act(() => jest.advanceTimersByTimeAsync(2000));
    await act(async () => phone.setOnline(false));
    await restartApp();
    await screen.findByText(MAY_HAVE_BEEN_SENT);
    await press('Send');
    await screen.findByLabelText('Amount');
    expect(screen.getByText(MAY_HAVE_BEEN_SENT)).toBeOnTheScreen();

    server.on(SETTLE, { ...refusal('payment_cancelled') });
    await act(async () => phone.setOnline(true));
    await screen.findByText('Your payment of GHS 12.50 to Kofi Mensah did not go through');
    expect(screen.queryByText(MAY_HAVE_BEEN_SENT)).toBeNull();
  });

  test('leaves an empty form when it went through after all, and stays known offline', async () => {
    await press('Close');
    server.on(SETTLE, { status: 200, body: sent });
    await press('Check again');
    await screen.findByText(WENT_THROUGH);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');

    server.on(SETTLE, noAnswer);
    await act(async () => phone.setOnline(false));
    expect(screen.getByText(WENT_THROUGH)).toBeOnTheScreen();
  });

  test('is not offered to be discarded when the form is left', async () => {
    await press('Close');
    await act(async () => navigationRef.goBack());
    expect(screen.queryByText('Discard')).toBeNull();
    expect(screen.getByText('Hello, Akosua')).toBeOnTheScreen();
    expect(screen.getByText(MAY_HAVE_BEEN_SENT)).toBeOnTheScreen();
  });

  test('typed again and then opened, it leaves an empty form after Done', async () => {
    server.on(SETTLE, { status: 200, body: sent });
    await restartApp();
    await screen.findByText(WENT_THROUGH);
    await press('Send');
    await type('Amount', '12,50');
    await press('View it');
    await press('Done');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('trying again finds the first payment and sends no second', async () => {
    expect(keyWhenSent).toBe(server.requests(TRANSFER)[0].key);
    server.on(SETTLE, { status: 200, body: sent });
    await confirmWithPassword();

    await screen.findByText(sent.reference);
    expect(server.requests(TRANSFER)).toHaveLength(1);
  });

  test('trying again sends nothing while the first is unknown, and a new payment once it is cancelled', async () => {
    await confirmWithPassword();
    expect(server.requests(TRANSFER)).toHaveLength(1);

    server.on(SETTLE, { ...refusal('payment_cancelled') });
    server.on(TRANSFER, sent);
    await confirmWithPassword();
    await screen.findByText(sent.reference);
    expect(new Set(server.requests(TRANSFER).map(({ key }) => key)).size).toBe(2);
  });

  test("its key outlives a logout, another user's session and a restart, and Home tells the outcome", async () => {
    await act(() => endSession('logout'));
    server.on(SETTLE, { status: 200, body: sent });
    serve(student);
    await act(() => logIn(student.account_id, 'secret123'));
    await screen.findByText('Hello, Kofi');
    await act(() => endSession('logout'));
    expect(await savedKey()).toBe(keyWhenSent);

    await restartApp();
    serve(guardian);
    await act(() => logIn(guardian.account_id, 'secret123'));
    await screen.findByText(WENT_THROUGH);
    await press('Dismiss');
    expect(await savedKey()).toBeNull();
  });

  test('until it is acknowledged, restarts keep the notice and a form sends nothing and keeps its input', async () => {
    server.on(SETTLE, { status: 200, body: sent });
    await restartApp();
    await screen.findByText(WENT_THROUGH);
    await restartApp();
    await screen.findByText(WENT_THROUGH);

    await press('Send');
    await type('Amount', '12,50');
    await press('Send GHS 12.50');
    await confirmWithPassword();
    expect(server.requests(TRANSFER)).toHaveLength(1);
    await waitFor(() => expect(screen.queryByLabelText('Your password')).toBeNull());
    expect(screen.getByText(/^Nothing new has been sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,50');

    await press('Dismiss');
    await press('Send GHS 12.50');
    server.on(TRANSFER, sent);
    await confirmWithPassword();
    await screen.findByText(sent.reference);
    expect(server.requests(TRANSFER)).toHaveLength(2);
  });
});

describe('a payment still on its way', () => {
  let reply;
  let paying;

  beforeEach(async () => {
    serve();
    await logIn(guardian.account_id, 'secret123');
    await new Promise((arrived) => {
      server.on(TRANSFER, () => new Promise((resolve) => arrived((reply = resolve))));
      paying = pay(NOTE, (key) =>
        walletCalls.transfer({ ward_id: ward.id, amount_minor: 1250, password: 'secret123' }, key),
      );
    });
  });

  test('is not settled, which would cancel it', async () => {
    const settling = settleEarlierPayment();
    await jest.advanceTimersByTimeAsync(20);
    reply(sent);

    expect(await settling).toBeNull();
    expect(server.requests(SETTLE)).toEqual([]);
  });

  test("is not asked about under the next user's session", async () => {
    await endSession('logout');
    serve(student);
    await logIn(student.account_id, 'secret123');
    reply(sent);

    await expect(paying).rejects.toMatchObject({ code: 'signed_out' });
    expect(server.requests(SETTLE)).toEqual([]);
    expect(await savedKey()).not.toBeNull();
  });
});
