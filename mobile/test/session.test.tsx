import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE_MS } from '@school-wallet/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { accountCalls } from '@/api/account';
import { endSession, logIn } from '@/services/session';
import { useSession } from '@/store/session';
import { openApp, restartApp, serve, tokens } from './support/app';
import { netInfo, phone, secureStore } from './support/phone';
import { queryClient } from './support/process';
import { guardian, student } from './support/samples';
import { noAnswer, refusal, server } from './support/server';

const BALANCE = 'GHS 731.00';

/** All but Login's list of accounts, whose exact content login.test.tsx checks. */
async function everythingStored() {
  const keys = await AsyncStorage.getAllKeys();
  const pairs = await AsyncStorage.multiGet(keys.filter((key) => key !== 'known_accounts'));
  return JSON.stringify([pairs, [...phone.keychain]]);
}
const untilSaved = (words) =>
  waitFor(async () => expect(await everythingStored()).toContain(words), { timeout: 5000 });

/** Moves the phone's clock with no timer firing, as sleep does. */
const sleep = (minutes) => jest.setSystemTime(Date.now() + minutes * MINUTE_MS);

describe('a shared phone', () => {
  test('keeps nothing of a guardian who logs out with a read in flight', async () => {
    await openApp();
    await untilSaved('Akosua');
    let deliver;
    server.on('GET /me', () => new Promise((resolve) => (deliver = resolve)));
    await act(() => queryClient().invalidateQueries({ queryKey: ['wards'] }));
    const inFlight = accountCalls.me().catch((error) => error.code);
    await waitFor(() => expect(deliver).toBeDefined());

    await act(() => endSession('logout'));
    // Longer than the cache's throttle, so that a save queued before logout falls due.
    await act(() => jest.advanceTimersByTimeAsync(1200));
    expect(await everythingStored()).not.toMatch(/Akosua|Kofi|73100|refresh-/);

    serve(student);
    await act(() => logIn(student.account_id, 'secret123'));
    await screen.findByText('Hello, Kofi');
    deliver(guardian);
    expect(await inFlight).toBe('signed_out');
    act(() => phone.setOnline(false));

    await screen.findByText(/^Last updated \d\d:\d\d$/);
    expect(screen.queryByText(/Akosua|731/)).toBeNull();
    expect(await everythingStored()).not.toMatch(/Akosua|73100|GUARD2345/);
  });

  test("shows and saves nothing that reaches the last account's cache late", async () => {
    await openApp();
    const guardians = queryClient();
    await act(() => endSession('logout'));
    serve(student);
    await act(() => logIn(student.account_id, 'secret123'));
    await screen.findByText('Hello, Kofi');

    await act(async () => guardians.setQueryData(['me'], guardian));
    await act(async () => queryClient().setQueryData(['marker'], 'saved since'));
    await untilSaved('saved since');
    expect(screen.getByText('Hello, Kofi')).toBeOnTheScreen();
    expect(await everythingStored()).not.toContain('Akosua');
  });

  test("erases an expired session's cache when another account signs in", async () => {
    await openApp();
    await untilSaved('Akosua');
    await act(() => endSession('idle'));

    serve(student);
    server.on('GET /me', noAnswer);
    await act(() => logIn(student.account_id, 'secret123'));

    await screen.findAllByText("Can't connect, try again");
    expect(screen.queryByText(/Akosua/)).toBeNull();
    expect(await everythingStored()).not.toContain('Akosua');
  });
});

describe('refresh', () => {
  beforeEach(async () => {
    serve();
    await logIn(guardian.account_id, 'secret123');
    server.on('GET /me', ({ token }) => (token === 'access-2' ? guardian : refusal('unauthorised')));
  });

  test('five reads turned down together share one', async () => {
    expect(await Promise.all(Array.from({ length: 5 }, accountCalls.me))).toEqual(Array(5).fill(guardian));
    expect(server.requests('POST /auth/refresh')).toHaveLength(1);
    expect(phone.keychain.get('refresh_token')).toBe('refresh-2');
  });

  test('a lost reply signs nobody out, and the same token is tried again', async () => {
    server.on('POST /auth/refresh', noAnswer);
    await expect(accountCalls.me()).rejects.toThrow("Can't connect, try again");
    expect(useSession.getState().account).not.toBeNull();

    server.on('POST /auth/refresh', tokens(2));
    expect(await accountCalls.me()).toEqual(guardian);
    expect(server.requests('POST /auth/refresh').map(({ body }) => body.refresh_token)).toEqual([
      'refresh-1',
      'refresh-1',
    ]);
  });

  test('a refusal ends the session and empties the keychain', async () => {
    server.on('POST /auth/refresh', refusal('unauthorised'));
    await expect(accountCalls.me()).rejects.toThrow('Please log in again.');
    expect(useSession.getState()).toMatchObject({ account: null, ended: { reason: 'refused' } });
    expect(phone.keychain.size).toBe(0);
  });

  test('only the refresh token is stored, and only in the keychain of this phone', async () => {
    expect(await everythingStored()).not.toMatch(/access-1|secret123/);
    expect(secureStore.setItemAsync).toHaveBeenCalledWith('refresh_token', 'refresh-1', {
      keychainAccessible: secureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  });
});

describe('the idle rule', () => {
  const returns = {
    'from the background': async (minutes) => {
      act(() => phone.setAppState('background'));
      expect(screen.getByTestId('cover')).toBeOnTheScreen();
      sleep(minutes);
      await act(async () => phone.setAppState('active'));
    },
    'after the app was killed': async (minutes) => {
      sleep(minutes);
      await restartApp();
    },
  };

  describe.each(Object.keys(returns))('on return %s', (how) => {
    test('31 minutes lead to Login with no balance drawn or asked for', async () => {
      await openApp();
      const reads = server.requests('GET /me').length;
      await returns[how](31);

      expect(screen.queryByText(BALANCE)).toBeNull();
      await screen.findByText(/logged out after 30 minutes/);
      expect(server.requests('GET /me')).toHaveLength(reads);
      expect([...phone.keychain.keys()]).toEqual(['news_feed']);
    });

    test('29 minutes keep the session', async () => {
      await openApp();
      await returns[how](29);

      expect(await screen.findByText(BALANCE)).toBeOnTheScreen();
    });
  });

  test('a touch is activity and polling is not', async () => {
    const touch = () => act(async () => fireEvent(screen.getByTestId('app'), 'touchStart'));
    await openApp();
    sleep(20);
    await touch();
    sleep(20);
    await touch();
    expect(screen.getByText(BALANCE)).toBeOnTheScreen();

    sleep(20);
    await act(() => queryClient().invalidateQueries());
    sleep(11);
    await touch();
    expect(screen.queryByText(BALANCE)).toBeNull();
  });
});

describe('with no server', () => {
  test('a read is tried three times, then the saved figures show with their time, also after a restart', async () => {
    await openApp();
    await untilSaved('Kofi');
    const before = server.requests('GET /me').length;
    server.on('GET /me', noAnswer);
    await act(async () => void queryClient().invalidateQueries());

    await screen.findByText(/^Last updated \d\d:\d\d$/);
    expect(server.requests('GET /me')).toHaveLength(before + 3);

    await act(() => queryClient().setQueryData(['marker'], 'saved after the failure'));
    await untilSaved('saved after the failure');
    act(() => phone.setOnline(false));
    await restartApp();
    expect(await screen.findByText(BALANCE)).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('the connection is judged by our own server', async () => {
    await openApp();
    expect(netInfo.configure.mock.calls[0][0].reachabilityUrl).toBe('https://wallet.test/health');
  });
});
