import { NETWORKS } from '@school-wallet/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { connect, holdTime, newRequest, prompted } from './connect';
import { HANG_UP, HTML_PAGE, NEVER, startServer } from './simulators/server';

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

describe.each(NETWORKS)('%s', (network) => {
  test('prompts the payer, and reports success only once they have paid', async () => {
    const { simulator, provider, request } = await connect(network);
    expect(await provider.queryStatus(request)).toEqual({ state: 'not_found' });
    expect(await provider.requestPayment(request)).toEqual({ state: 'accepted' });
    expect(simulator.prompts()).toMatchObject([{ msisdn: '233241234567' }]);
    expect(await provider.queryStatus(request)).toEqual({ state: 'pending' });

    simulator.settle(request.providerRef, 'paid');
    expect(await provider.queryStatus(request)).toEqual({
      state: 'success',
      networkTransactionId: simulator.prompts()[0].id,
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
    simulator.inject('request', async (proceed) => (await proceed()) && HANG_UP);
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
    expect(await provider.requestPayment(request)).toEqual({ state: 'accepted' });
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
    });
    expect(simulator.callsOf('request')).toHaveLength(2);
  });

  test('wrong credentials fail a request clearly, but say nothing of a payment', async () => {
    const env = { [WRONG_KEYS[network.toUpperCase()]]: 'a-wrong-secret' };
    const { simulator, provider, request } = await connect(network, { env });
    const outcome = await provider.requestPayment(request);
    expect(outcome).toMatchObject({ state: 'failed', reason: 'service_problem' });
    expect(outcome.detail).toMatch(/^credentials refused: HTTP \d{3}( login_failed| INS-989)?$/);
    expect(simulator.calls).toHaveLength(1);
    expect(await provider.queryStatus(request)).toMatchObject({ state: 'unknown' });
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
    });
  });

  test.each([
    [{ amount: '5' }, 'GHS 5'],
    [{ amount: '500' }, 'GHS 500'],
    [{ amount: '49.99' }, 'GHS 49.99'],
    [{ amount: '50.001' }, 'GHS 50.001'],
    [{ amount: { value: 50 } }, 'GHS (unreadable)'],
    [{ amount: '50', currency: 'EUR' }, 'EUR 50'],
  ])('flags %j', async (changes, reported) => {
    const { statusAfter } = await prompted(network);
    expect((await statusAfter('paid', changes)).mismatch).toBe(
      `Asked for GHS 50.00; the network reports ${reported}`,
    );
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
