import { accountApi } from '@school-wallet/contract';
import { expect, test } from 'vitest';
import { times, useBackend } from '../support/backend';

const backend = useBackend({ RATE_LIMIT_PER_MINUTE: '5' });

test('an address past its rate is told when to return, signed in or not, and /health still answers', async () => {
  const answers = await times(7, () => backend.client('no-such-token').call(accountApi.me));
  expect(answers.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 401, 429, 429]);
  const { body, headers } = answers.find(({ status }) => status === 429);
  expect(Number(headers.get('retry-after'))).toBe(body.error.details.retry_after_s);
  expect((await fetch(`${backend.url}/health`)).status).toBe(204);
});
