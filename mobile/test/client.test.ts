import { accountCalls } from '@/api/account';
import { notificationCalls } from '@/api/notifications';
import { wristbandCalls } from '@/api/wristbands';
import { apiUrl } from '@/constants/api-url';
import { MAX_READS } from '@/services/reads';
import { logIn } from '@/services/session';
import { serve } from './support/app';
import { queryClient } from './support/process';
import { ward } from './support/samples';
import { noAnswer, outsideContract, server } from './support/server';

const SUSPEND = `POST /wards/${ward.id}/wristband/suspend`;
const band = (status) => ({ serial: 'BAND234567', status });
const suspend = () => wristbandCalls.suspend(ward.id).catch(() => {});
const keys = () => server.requests(SUSPEND).map(({ key }) => key);

beforeEach(async () => {
  serve();
  await logIn('GUARD2345', 'secret123');
  server.on(SUSPEND, noAnswer);
});

test('a write sent again after no answer keeps its key, until it is answered', async () => {
  await suspend();
  await notificationCalls.markRead().catch(() => {});
  server.on(SUSPEND, band('suspended'));
  await suspend();
  await suspend();

  const [first, retry, next] = keys();
  expect(retry).toBe(first);
  expect(next).not.toBe(first);
});

test('the same write after a different one is new, not a retry', async () => {
  server.on(`POST /wards/${ward.id}/wristband/resume`, band('active'));
  await suspend();
  await wristbandCalls.resume(ward.id);
  await suspend();

  const writes = server.requests().filter(({ route }) => route.includes('wristband'));
  expect(new Set(writes.map(({ key }) => key)).size).toBe(3);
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
