import { accountCalls } from '@/api/account';
import { authCalls } from '@/api/auth';
import { notificationCalls } from '@/api/notifications';
import { wristbandCalls } from '@/api/wristbands';
import { apiUrl } from '@/constants/api-url';
import { MAX_READS } from '@/services/reads';
import { endSession, logIn } from '@/services/session';
import { serve } from './support/app';
import { queryClient } from './support/process';
import { ward } from './support/samples';
import { noAnswer, outsideContract, refusal, server } from './support/server';

const SUSPEND = `POST /wards/${ward.id}/wristband/suspend`;
const SETTLE = 'POST /payments/settle';
const band = (status) => ({ serial: 'BAND234567', status });
const suspend = () => wristbandCalls.act(ward.id, 'suspend', 'BAND234567').catch(() => {});
const keys = () => server.requests(SUSPEND).map(({ key }) => key);

beforeEach(async () => {
  serve();
  await logIn('GUARD2345', 'secret123');
  server.on(SUSPEND, noAnswer);
});

test('a write sent again after no answer gets its first answer, however much later', async () => {
  await suspend();
  jest.setSystemTime(Date.now() + 11 * 60_000);
  server.on(SETTLE, { status: 200, body: band('suspended') });
  expect(await suspend()).toEqual(band('suspended'));
  expect(keys()).toHaveLength(1);

  await suspend();
  expect(new Set(keys()).size).toBe(2);
});

test('the same write after a different one is new, not a retry', async () => {
  server.on(`POST /wards/${ward.id}/wristband/resume`, band('active'));
  await suspend();
  server.on(SETTLE, { status: 200, body: band('suspended') });
  await wristbandCalls.act(ward.id, 'resume', 'BAND234567');
  await suspend();

  const writes = server.requests().filter(({ route }) => route.includes('wristband'));
  expect(new Set(writes.map(({ key }) => key)).size).toBe(3);
});

test('a write that never arrived is not called a payment', async () => {
  server.on(SETTLE, { ...refusal('payment_cancelled') });
  await expect(wristbandCalls.act(ward.id, 'suspend', 'BAND234567')).rejects.toThrow(
    'That did not reach us, so nothing changed. Try again.',
  );
});

test('a write that hangs holds up neither background writes, logout nor the next session', async () => {
  server.on(SUSPEND, () => new Promise(() => {}));
  server.on('POST /notifications/read', undefined);
  void suspend();
  await jest.advanceTimersByTimeAsync(1);
  await notificationCalls.markRead();
  await endSession('logout');
  await logIn('GUARD2345', 'secret123');
  server.on(SUSPEND, band('suspended'));

  expect(await suspend()).toEqual(band('suspended'));
  expect(server.requests('POST /auth/logout')).toHaveLength(1);
});

test('a password change, which a first login cannot settle, keeps its key through a 429', async () => {
  const CHANGE = 'POST /auth/change-password';
  for (const reply of [noAnswer, refusal('rate_limited'), undefined]) {
    server.on(CHANGE, reply);
    await authCalls
      .changePassword({ current_password: 'secret123', new_password: 'my own 42 words' })
      .catch(() => {});
  }
  const sent = server.requests(CHANGE).map(({ key }) => key);
  expect(sent).toEqual([sent[0], sent[0], sent[0]]);
  expect(server.requests(SETTLE)).toEqual([]);
});

test.each([200, 401, 502])("someone else's page with status %i is no answer", async (status) => {
  server.on('GET /me', outsideContract(status, '<html>Buy a data bundle</html>'));
  await expect(accountCalls.me()).rejects.toMatchObject({ code: 'unreachable' });
});

test("the cache drops its oldest reads, but never Home's", () => {
  queryClient().setQueryData(['me'], {}, { updatedAt: 1 });
  for (let n = 2; n < 300; n++) queryClient().setQueryData(['receipt', n], {}, { updatedAt: n });

  expect(queryClient().getQueryCache().getAll()).toHaveLength(MAX_READS);
  expect(queryClient().getQueryData(['me'])).toBeDefined();
  expect(queryClient().getQueryData(['receipt', 299])).toBeDefined();
});

test('the address must be https outside development', () => {
  const https = process.env.EXPO_PUBLIC_API_URL;
  try {
    process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:3000/';
    expect(apiUrl()).toBe('http://127.0.0.1:3000');
    globalThis.__DEV__ = false;
    expect(apiUrl).toThrow('must start with https://');
  } finally {
    globalThis.__DEV__ = true;
    process.env.EXPO_PUBLIC_API_URL = https;
  }
});
