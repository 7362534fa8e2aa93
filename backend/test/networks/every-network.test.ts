import { NETWORKS } from '@school-wallet/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { connect, holdTime, newRequest, prompted } from './connect';
import { arrivesBut, HANG_UP, HTML_PAGE, NEVER, page, startServer } from './simulators/server';

const MINUTE = 60_000;
const WRONG_KEYS = { MTN: 'MTN_API_KEY', TELECEL: 'TELECEL_API_KEY', AIRTELTIGO: 'AIRTELTIGO_CLIENT_SECRET' };
const UNCLEAR_ANSWERS = [
  ['an HTML page', HTML_PAGE],
  ['a 500 without a code', { status: 500 }],
  ['a 502 page', { ...HTML_PAGE, status: 502 }],
  ['a 429', { status: 429 }],
  ['JSON of another shape', { status: 200, body: [null] }],
  ['a dropped connection', HANG_UP],
];

/** What firewalls, proxies and API gateways say, at every status that means something to some network. */
const IN_FRONT = [200, 201, 202, 400, 401, 403, 404, 408, 409, 422, 500, 503]
  .flatMap((status) => [
    page(status),
    { status, body: { code: status, status: 'FAILED', message: 'Blocked' } },
    { status, body: { code: 'NOT_FOUND', errorCode: 'NoRoute', error: 'Forbidden', status: 'SUCCESSFUL' } },
  ])
  .concat(
    { status: 403 },
    { status: 404 },
    { status: 409 },
    { status: 404, body: { statusCode: 404, message: 'Resource not found' } },
  );

describe.each(NETWORKS)('%s', (network) => {
  test('prompts the payer, and reports success only once they have paid', async () => {
    const { simulator, provider, request } = await connect(network);
    expect(await provider.queryStatus(request)).toEqual({ state: 'not_found' });
    expect(await provider.requestPayment(request)).toEqual({
      state: 'accepted',
      networkRequestId: simulator.prompts()[0].serverId,
    });
    expect(simulator.prompts()).toMatchObject([{ msisdn: '233241234567' }]);
    expect(await provider.queryStatus(request)).toEqual({ state: 'pending' });

    simulator.settle(request.providerRef, 'paid');
    expect(await provider.queryStatus(request)).toEqual({
      state: 'success',
      networkTransactionId: simulator.prompts()[0].id,
      amountMinor: network === 'telecel' ? undefined : 5000,
    });
  });

  test('reports a declined prompt', async () => {
    const { statusAfter } = await prompted(network);
    expect(await statusAfter('declined')).toMatchObject({ state: 'failed', reason: 'declined' });
  });

  test('sends every amount to the pesewa', async () => {
    const { simulator, provider } = await connect(network);
    for (const minor of [1999, 820, 435, 115, 5, 1000, 150_000])
      await provider.requestPayment(newRequest(minor));
    expect(simulator.prompts().map(({ amount }) => amount)).toEqual(
      network === 'airteltigo'
        ? ['19.99', '8.2', '4.35', '1.15', '0.05', '10', '1500']
        : ['19.99', '8.20', '4.35', '1.15', '0.05', '10.00', '1500.00'],
    );
  });

  test('a repeat after a lost answer prompts nobody twice', async () => {
    const { simulator, provider, request } = await connect(network);
    simulator.inject('request', arrivesBut(HANG_UP));
    expect(await provider.requestPayment(request)).toMatchObject({ state: 'unknown' });
    expect(await provider.requestPayment(request)).toEqual({ state: 'accepted' });
    expect(simulator.prompts()).toHaveLength(1);
  });

  test.each(UNCLEAR_ANSWERS)('%s settles nothing', async (_, answer) => {
    const { simulator, provider, request } = await connect(network);
    for (const kind of ['token', 'request', 'status']) simulator.inject(kind, answer);
    expect(await provider.requestPayment(request)).toMatchObject({ state: 'unknown' });
    expect(await provider.requestPayment(request)).toMatchObject({ state: 'unknown' });
    expect(await provider.queryStatus(request)).toMatchObject({ state: 'unknown' });
    expect(await provider.requestPayment(request)).toEqual({
      state: 'accepted',
      networkRequestId: simulator.prompts()[0].serverId,
    });
  });

  test.each(['token', 'request', 'status'])(
    'nothing that stands in front of its %s call decides anything',
    async (kind) => {
      const { simulator, provider, request } = await connect(network);
      const call = kind === 'status' ? provider.queryStatus : provider.requestPayment;
      for (const answer of IN_FRONT) {
        simulator.inject(kind, answer);
        expect(await call(request), JSON.stringify(answer)).toEqual({
          state: 'unknown',
          detail: expect.stringContaining(`HTTP ${answer.status}`),
        });
      }
      expect(simulator.callsOf(kind)).toHaveLength(IN_FRONT.length);
    },
  );

  test('a token that only a page refuses is replaced for the next call', async () => {
    const { simulator, provider, request } = await prompted(network);
    simulator.inject('status', page(401));
    await provider.queryStatus(request);
    expect(await provider.queryStatus(request)).toEqual({ state: 'pending' });
    expect(simulator.callsOf('token')).toHaveLength(2);
  });

  test.each(['token', 'request'])('a %s call that times out is not a failure', async (kind) => {
    const { simulator, provider, request } = await connect(network, { timeoutMs: 100 });
    simulator.inject(kind, NEVER);
    expect(await provider.requestPayment(request)).toEqual({
      state: 'unknown',
      detail: 'no answer: timed out',
    });
  });

  test('a network that is down is not a failure', async () => {
    const { simulator, provider, request } = await connect(network);
    await simulator.close();
    expect(await provider.requestPayment(request)).toEqual({
      state: 'unknown',
      detail: 'no answer: ECONNREFUSED',
    });
  });

  test('follows no redirect', async () => {
    const { simulator, provider, request } = await connect(network);
    const elsewhere = await startServer(() => ({ status: 202 }));
    onTestFinished(elsewhere.close);
    simulator.inject('request', { status: 307, headers: { location: elsewhere.url } });
    expect(await provider.requestPayment(request)).toMatchObject({ state: 'unknown' });
    expect(elsewhere.calls).toEqual([]);
  });

  test('closing ends a call in flight', async () => {
    const { simulator, provider, request } = await connect(network);
    simulator.inject('request', NEVER);
    const outcome = provider.requestPayment(request);
    await vi.waitUntil(() => simulator.callsOf('request').length, 10_000);
    provider.close();
    expect(await outcome).toEqual({ state: 'unknown', detail: 'no answer: shutting down' });
  });

  test('calls at once share one token, which is renewed ten minutes early', async () => {
    const advance = holdTime();
    const { simulator, provider, request } = await connect(network);
    await Promise.all(Array.from({ length: 10 }, () => provider.requestPayment(newRequest())));
    advance(49 * MINUTE);
    await provider.queryStatus(request);
    expect(simulator.callsOf('token')).toHaveLength(1);

    advance(2 * MINUTE);
    await provider.queryStatus(request);
    await vi.waitUntil(() => simulator.callsOf('token').length === 2, 10_000);
    advance(10 * MINUTE);
    expect(await provider.queryStatus(request)).toEqual({ state: 'not_found' });
    expect(simulator.callsOf('token')).toHaveLength(2);
    expect(simulator.callsOf('status')).toHaveLength(3);
  });

  test('a token that dies early is renewed once, without a second prompt', async () => {
    const { simulator, statusAfter } = await prompted(network);
    simulator.expireTokens();
    const statuses = await Promise.all([1, 2, 3].map(() => statusAfter('paid')));
    expect(statuses.map(({ state }) => state)).toEqual(['success', 'success', 'success']);
    expect(simulator.callsOf('token')).toHaveLength(2);
    expect(simulator.callsOf('request')).toHaveLength(1);
  });

  test('a network that refuses every token is not asked without end', async () => {
    const { simulator, provider, request } = await connect(network);
    simulator.inject('request', { status: 401 }, Infinity);
    expect(await provider.requestPayment(request)).toMatchObject({
      state: 'failed',
      reason: 'service_problem',
      setUpFault: true,
    });
    expect(simulator.callsOf('request')).toHaveLength(2);
  });

  test('wrong credentials fail a request clearly, but say nothing of a payment', async () => {
    const env = { [WRONG_KEYS[network.toUpperCase()]]: 'a-wrong-secret' };
    const { simulator, provider, request } = await connect(network, { env });
    const outcome = await provider.requestPayment(request);
    expect(outcome).toMatchObject({ state: 'failed', reason: 'service_problem', setUpFault: true });
    expect(outcome.detail).toMatch(/^credentials refused: HTTP \d{3}( login_failed| INS-989)?$/);
    expect(simulator.calls).toHaveLength(1);
    expect(await provider.queryStatus(request)).toMatchObject({
      state: 'unknown',
      setUpFault: true,
      settings: expect.arrayContaining(Object.keys(env)),
    });
  });

  test.each([
    ['paid', 'success'],
    ['declined', 'failure'],
  ])('reads whose a %s callback is and what it claims', async (outcome, claim) => {
    const { simulator, provider, request } = await prompted(network);
    const reading = provider.readCallback(simulator.callbackFor(request.providerRef, outcome));
    expect(reading).toMatchObject({ providerRef: request.providerRef, claim });
  });

  test.each([
    undefined,
    null,
    'text',
    [],
    { status: {}, externalId: '\0', input_ThirdPartyConversationID: 7 },
  ])('acknowledges the callback %j and learns nothing from it', async (body) => {
    const { provider } = await connect(network);
    const { reply, ...reading } = provider.readCallback({ headers: { 'x-correlationid': 'x' }, body });
    expect(reading).toEqual({});
    expect([200, 204]).toContain(reply.status);
  });
});

describe.each(['mtn', 'airteltigo'])('%s, which reports what was paid', (network) => {
  test.each(['50', '50.0', '50.000', 50])('takes %j for 50.00', async (amount) => {
    const { statusAfter } = await prompted(network);
    expect(await statusAfter('paid', { amount })).toEqual({
      state: 'success',
      networkTransactionId: expect.any(String),
      amountMinor: 5000,
    });
  });

  test.each([
    [{ amount: '5' }, { amountMinor: 500 }],
    [{ amount: '500' }, { amountMinor: 50_000 }],
    [{ amount: '49.99' }, { amountMinor: 4999 }],
    [{ amount: '50.001' }, { uncreditable: 'GHS 50.001' }],
    [{ amount: { value: 50 } }, { uncreditable: 'GHS (unreadable)' }],
    [{ amount: '50', currency: 'EUR' }, { uncreditable: 'EUR 50' }],
  ])('reports %j as %j', async (changes, reported) => {
    const { statusAfter } = await prompted(network);
    expect(await statusAfter('paid', changes)).toEqual({
      state: 'success',
      networkTransactionId: expect.any(String),
      ...reported,
    });
  });

  test('takes no answer about another request for its own', async () => {
    const { statusAfter } = await prompted(network);
    expect(await statusAfter('paid', { echoed: crypto.randomUUID() })).toMatchObject({ state: 'unknown' });
  });

  test('asks for callbacks only when this server has an address', async () => {
    const reachable = await prompted(network);
    expect(reachable.simulator.prompts()[0].callbackUrl).toBe(
      `http://127.0.0.1:9/callbacks/momo/${network}/${reachable.request.providerRef}`,
    );
    const unreachable = await prompted(network, { publicUrl: undefined });
    expect(unreachable.simulator.prompts()[0].callbackUrl).toBeUndefined();
  });
});
