import { accountApi, authApi, MINUTE_MS, pushApi, wristbandApi } from '@school-wallet/contract';
import { expect, test } from 'vitest';
import { times, useBackend } from '../support/backend';

const RATE = 20;
const backend = useBackend({ RATE_LIMIT_PER_MINUTE: String(RATE) });

test('an address past its rate stops only calls without a token, and each caller has a rate of their own', async () => {
  const school = await backend.school();
  const { nobody, guardian, ward } = school;
  await school.equip(ward, 5000);
  const { access_token, refresh_token } = await guardian.session();
  const { push_token } = await guardian.ok(pushApi.register);

  const flood = await times(RATE, () => backend.client('no-such-token').call(accountApi.me));
  const { body, headers } = flood.find(({ status }) => status === 429);
  expect(Number(headers.get('retry-after'))).toBe(body.error.details.retry_after_s);
  expect((await nobody.call(authApi.refresh, { body: { refresh_token: 'wrong' } })).status).toBe(429);
  expect((await fetch(`${backend.url}/health`)).status).toBe(204);

  const sales = await times(RATE + 2, () => school.buy(ward, 1));
  expect(sales.filter(({ status }) => status === 200)).toHaveLength(RATE);
  expect((await school.buy(ward, 1, { till: school.bookshop })).status).toBe(200);
  await guardian.ok(wristbandApi.suspend, { params: ward });
  await backend.client(push_token).ok(pushApi.messages);

  backend.advance(16 * MINUTE_MS);
  expect((await backend.client(access_token).call(accountApi.me)).status).toBe(401);
  await nobody.ok(authApi.refresh, { body: { refresh_token } });
});
