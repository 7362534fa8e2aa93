import { MINUTE_MS, NETWORKS, notificationApi, TOPUP_FAILURES } from '@school-wallet/contract';
import { describe, expect, test } from 'vitest';
import { callbackPath } from '../../src/platform/momo/provider';
import { eventually } from '../support/backend';
import { useNetworks } from './scene';
import { deliver } from './simulators';
import { HANG_UP, HTML_PAGE, NEVER } from './simulators/server';

const {
  simulators,
  backend,
  school,
  start,
  read,
  reaches,
  attentionOf,
  noted,
  prompted,
  callBack,
  expectCreditedOnce,
} = await useNetworks();
const { mtn } = simulators;

describe.each(NETWORKS)('%s', (network) => {
  const simulator = simulators[network];

  test('only the network’s own answer credits, once, and no name reaches it', async () => {
    await backend.sql`update users set full_name = 'Ama & N''Dour' where id = ${school.ward.id}`;
    const topUp = await prompted(network);
    expect((await callBack(topUp, 'paid')).ok).toBe(true);
    await noted(topUp, /says pending/);
    expect(await school.balanceOf(school.ward)).toBe(0);

    simulator.settle(topUp.provider_ref, 'paid');
    await Promise.all([callBack(topUp), callBack(topUp), callBack(topUp)]);
    await expectCreditedOnce(topUp);
    expect(simulator.callsOf('request').at(-1).raw).not.toMatch(/Ama|Dour|[&']/);
  });

  test('a late failure notice is checked with the network, and only its word reaches staff', async () => {
    const topUp = await prompted(network);
    simulator.settle(topUp.provider_ref, 'paid');
    await callBack(topUp);
    await expectCreditedOnce(topUp);
    await callBack(topUp, 'declined');
    await noted(topUp, /callback reported failure/);
    expect(await attentionOf(topUp)).toBeUndefined();

    simulator.settle(topUp.provider_ref, 'declined');
    await callBack(topUp);
    await eventually(async () => expect(await attentionOf(topUp)).toBe('conflict'));
    await expectCreditedOnce(topUp);
  });

  test('POST /topups answers while the network is still silent', async () => {
    const calls = simulator.callsOf('request').length;
    simulator.inject('request', NEVER);
    const topUp = await start(network);
    await eventually(() => expect(simulator.callsOf('request')).toHaveLength(calls + 1));
    expect(topUp.status).toBe('awaiting_approval');
    expect(await backend.sql`select description from topup_events where topup_id = ${topUp.id}`).toEqual([
      { description: 'Initiated by the payer' },
    ]);
  });

  test('a request lost on its way is sent again, and polling outlives a dead token', async () => {
    const [prompts, tokens] = [simulator.prompts().length, () => simulator.callsOf('token').length];
    simulator.inject('request', HANG_UP);
    const topUp = await start(network);
    await noted(topUp, /^No usable answer/);
    backend.advance(5000);
    await noted(topUp, /^Accepted/);

    const tokensBefore = tokens();
    simulator.expireTokens();
    simulator.settle(topUp.provider_ref, 'paid');
    backend.advance(5000);
    await expectCreditedOnce(topUp);
    expect(tokens()).toBe(tokensBefore + 1);
    expect(simulator.prompts()).toHaveLength(prompts + 1);
  });

  test('a declined prompt is told in plain words', async () => {
    const topUp = await prompted(network);
    simulator.settle(topUp.provider_ref, 'declined');
    await callBack(topUp);
    await reaches(topUp, { status: 'failed', failure_message: TOPUP_FAILURES.declined });
  });
});

test.each([
  ['mtn', { amount: '1.99' }],
  ['mtn', { currency: 'EUR' }],
  ['airteltigo', { amount: '199.9' }],
  ['airteltigo', { currency: 'USD' }],
])('%s reporting %j credits nothing and goes to staff', async (network, changes) => {
  const topUp = await prompted(network);
  simulators[network].settle(topUp.provider_ref, 'paid', changes);
  await deliver(simulators[network].callbackFor(topUp.provider_ref), backend.url, network);
  await eventually(async () => expect(await attentionOf(topUp)).toBe('mismatch'));
  expect(await school.balanceOf(school.ward)).toBe(0);
});

test('an HTML page is not acceptance: the top-up is unknown, then failed after 15 minutes', async () => {
  mtn.inject('request', HTML_PAGE, Infinity);
  const topUp = await start();
  await noted(topUp, /^No usable answer.*HTTP 200/);
  backend.advance(15 * MINUTE_MS - 1000);
  await noted(topUp, /no such request/);
  expect((await read(topUp)).status).toBe('expired');
  backend.advance(1000);
  await reaches(topUp, { status: 'failed', failure_message: TOPUP_FAILURES.not_received });
});

test('202, 404, 404, SUCCESSFUL is credited once, from one prompt', async () => {
  const topUp = await prompted();
  const requests = mtn.callsOf('request').length;
  mtn.settle(topUp.provider_ref, 'paid');
  mtn.inject('status', { status: 404, body: { code: 'RESOURCE_NOT_FOUND' } }, 2);
  for (const times of [1, 2]) {
    backend.advance(5000);
    await noted(topUp, /no such request/, times);
  }
  backend.advance(5000);
  await expectCreditedOnce(topUp);
  expect(mtn.callsOf('request')).toHaveLength(requests);
});

test('every form of MTN’s callback leads to a status query', async () => {
  const topUp = await prompted();
  const { provider_ref: externalId } = topUp;
  const forms = ['PUT', 'POST'].flatMap((method) => [
    {
      method,
      url: callbackPath('mtn', externalId),
      body: { status: 'FAILED', reason: 'EXPIRED', extra: [1] },
    },
    { method, url: callbackPath('mtn'), body: { externalId, status: 'FAILED', reason: { code: 'EXPIRED' } } },
  ]);
  for (const form of forms) {
    const asked = mtn.callsOf('status').length;
    expect((await deliver(form, backend.url, 'mtn')).status).toBe(200);
    await eventually(() => expect(mtn.callsOf('status').length).toBeGreaterThan(asked));
  }
});

test('wrong credentials fail the top-up clearly, and nothing is retried', async () => {
  mtn.expireTokens();
  mtn.inject('token', { status: 500, body: { error: 'login_failed' } }, Infinity);
  const topUp = await start();
  await reaches(topUp, { status: 'failed', failure_message: TOPUP_FAILURES.service_problem });
  await noted(topUp, /credentials refused: HTTP 500 login_failed/);
  expect(await attentionOf(topUp)).toBe('set_up');
  expect((await school.guardian.ok(notificationApi.list)).items).toMatchObject([{ title: 'Top-up failed' }]);
  expect(await backend.sql`select next_poll_at from topups where id = ${topUp.id}`).toEqual([
    { next_poll_at: null },
  ]);
});
