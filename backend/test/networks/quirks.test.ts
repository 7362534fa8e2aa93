import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { connect, holdTime, newRequest, prompted } from './connect';
import { gsmaError } from './simulators/airteltigo';
import { startServer } from './simulators/server';
import { telecelAnswer } from './simulators/telecel';

/** The failure's reason, or else the state. */
async function resultOfRequestAnswered(network, answer, simulate = {}) {
  const { simulator, provider, request } = await connect(network, { simulate });
  simulator.inject('request', answer);
  const { state, reason } = await provider.requestPayment(request);
  expect(simulator.callsOf('request')).toHaveLength(1);
  return reason ?? state;
}

/** The network's own reply with some fields changed. */
const altered = (changes) => async (proceed) => {
  const { status, body } = await proceed();
  return { status, body: { ...body, ...changes } };
};

test.each([
  ['mtn', { status: 500, body: { code: 'NOT_ALLOWED_TARGET_ENVIRONMENT' } }, 'failed'],
  ['mtn', { status: 403, body: { statusCode: 403, message: 'Forbidden' } }, 'unknown'],
  ['telecel', telecelAnswer(400, 'INS-997'), 'failed'],
  ['telecel', telecelAnswer(400, 'INS-13'), 'failed'],
  ['airteltigo', gsmaError(400, 'validation', 'formatError'), 'failed'],
])(
  '%s answering %j shows a fault in our set-up, which never fails a query',
  async (network, answer, state) => {
    const { simulator, provider, request } = await connect(network);
    for (const kind of ['request', 'status']) simulator.inject(kind, answer);
    expect(await provider.requestPayment(request)).toMatchObject({ state, setUpFault: true });
    expect(await provider.queryStatus(request)).toMatchObject({ state: 'unknown', setUpFault: true });
  },
);

describe('MTN', () => {
  test.each([
    ['NOT_ENOUGH_FUNDS', 'insufficient_funds'],
    [{ code: 'PAYER_LIMIT_REACHED', message: 'Limit' }, 'payer_limit'],
    ['COULD_NOT_PERFORM_TRANSACTION', 'not_approved_in_time'],
    ['INTERNAL_PROCESSING_ERROR', 'low_funds_or_limit'],
    ['LOW_BALANCE_OR_PAYEE_LIMIT_REACHED_OR_NOT_ALLOWED', 'low_funds_or_limit'],
    ['SENDER_ACCOUNT_NOT_ACTIVE', 'payer_not_found'],
    ['PAYEE_NOT_FOUND', 'service_problem'],
    ['A_CODE_ADDED_NEXT_YEAR', 'other'],
    [{ message: 'no code' }, 'other'],
  ])('reads the reason %j as %s', async (given, reason) => {
    const { statusAfter } = await prompted('mtn');
    expect(await statusAfter('failed', { reason: given })).toMatchObject({ state: 'failed', reason });
  });

  test.each([
    [400, undefined, 'service_problem'],
    [400, 'PAYER_NOT_FOUND', 'payer_not_found'],
    [403, undefined, 'unknown'],
    [500, 'INVALID_CALLBACK_URL_HOST', 'service_problem'],
    [500, 'INTERNAL_PROCESSING_ERROR', 'unknown'],
    [503, 'SERVICE_UNAVAILABLE', 'unknown'],
  ])('a request answered %i %s is %s', async (status, code, result) => {
    expect(await resultOfRequestAnswered('mtn', { status, body: code && { code } })).toBe(result);
  });

  test('a refused merchant account is our fault, and an outage is not', async () => {
    const { statusAfter } = await prompted('mtn');
    expect((await statusAfter('failed', { reason: 'PAYEE_NOT_FOUND' })).setUpFault).toBe(true);
    expect((await statusAfter('failed', { reason: 'SERVICE_UNAVAILABLE' })).setUpFault).toBeUndefined();
  });

  test('CREATED is pending, and an id may be a number', async () => {
    const { statusAfter } = await prompted('mtn');
    expect(await statusAfter('created')).toEqual({ state: 'pending' });
    expect(await statusAfter('paid', { id: 23503452 })).toEqual({
      state: 'success',
      networkTransactionId: '23503452',
      amountMinor: 5000,
    });
  });

  test('the sandbox is paid in euros', async () => {
    const { simulator, statusAfter } = await prompted('mtn', { simulate: { sandbox: true } });
    expect(simulator.prompts()).toMatchObject([{ currency: 'EUR' }]);
    expect(await statusAfter('paid')).toEqual({
      state: 'success',
      networkTransactionId: expect.any(String),
      amountMinor: 5000,
    });
  });
});

describe('Telecel', () => {
  test.each([
    ['paid', { state: 'success', networkTransactionId: '4100000' }],
    ['declined', { state: 'failed', reason: 'other', detail: 'HTTP 401 INS-6' }],
    ['short', { state: 'failed', reason: 'insufficient_funds', detail: 'HTTP 422 INS-2006' }],
  ])('a synchronous call waits for the payer, and is not sent again when %s', async (outcome, expected) => {
    const { simulator, provider, request } = await connect('telecel', { simulate: { synchronous: true } });
    const result = provider.requestPayment(request);
    await vi.waitUntil(() => simulator.prompts().length, 10_000);
    expect(await provider.queryStatus(request)).toEqual({ state: 'pending' });
    simulator.settle(request.providerRef, outcome);
    expect(await result).toEqual(expected);
    expect(simulator.callsOf('request')).toHaveLength(1);
  });

  test.each([
    [{ output_TransactionID: '' }, 'accepted'],
    [{ output_TransactionID: 'N/A' }, 'accepted'],
    [{ output_TransactionID: '77', output_ThirdPartyConversationID: undefined }, 'accepted'],
    [{ output_TransactionID: '77', output_ThirdPartyConversationID: 'a'.repeat(32) }, 'unknown'],
    [{ output_TransactionID: '77', output_ResponseCode: 'INS-10' }, 'accepted'],
    [{ output_TransactionID: '77' }, 'success'],
  ])('paid needs INS-0, a transaction and our reference: %j is %s', async (changes, result) => {
    expect(await resultOfRequestAnswered('telecel', altered(changes))).toBe(result);
  });

  test('a patient query waits for a new session to work', async () => {
    const advance = holdTime();
    const { simulator, provider, request } = await connect('telecel', {
      simulate: { warmUpMs: 300 },
      warmUpMs: 300,
    });
    simulator.inject('status', (proceed) => advance(100) && proceed(), 3);
    expect(await provider.queryStatus({ ...request, patient: true })).toEqual({ state: 'not_found' });
  });

  test.each([
    [400, 'INS-1', 'unknown'],
    [408, 'INS-9', 'unknown'],
    [400, 'INS-4242', 'unknown'],
    [400, 'INS-2051', 'payer_not_found'],
    [400, 'INS-990', 'payer_limit'],
    [400, 'INS-997', 'service_problem'],
  ])('a request answered %i %s is %s', async (status, code, result) => {
    expect(await resultOfRequestAnswered('telecel', telecelAnswer(status, code))).toBe(result);
  });

  test.each([
    ['paid', { reversed: 'true' }, 'failed'],
    ['paid', { reversed: true }, 'failed'],
    ['paid', { reversed: 'perhaps' }, 'unknown'],
    ['paid', { reversed: '' }, 'success'],
    ['Expired', {}, 'failed'],
    ['Authorised', {}, 'pending'],
  ])('the status %s with %j is %s', async (outcome, changes, state) => {
    const { statusAfter } = await prompted('telecel');
    expect(await statusAfter(outcome, changes)).toMatchObject({ state });
  });

  test('waits for a new session to work, and warms the next one up before it is needed', async () => {
    const advance = holdTime();
    const { simulator, provider, request } = await connect('telecel', {
      simulate: { warmUpMs: 300 },
      warmUpMs: 300,
    });
    expect(await provider.queryStatus(request)).toEqual({
      state: 'unknown',
      detail: 'the new session is not ready yet',
    });
    simulator.inject('request', (proceed) => advance(100) && proceed(), 3);
    expect(await provider.requestPayment(request)).toEqual({ state: 'accepted' });
    expect(simulator.callsOf('token')).toHaveLength(1);

    advance(51 * 60_000);
    for (let call = 0; call < 3; call++) {
      expect(await provider.requestPayment(newRequest())).toEqual({ state: 'accepted' });
    }
    expect(simulator.callsOf('token')).toHaveLength(2);
    expect(simulator.callsOf('request')).toHaveLength(3 + 3);
  });

  test('acknowledges a callback in the form that the network expects', async () => {
    const { simulator, provider, request } = await prompted('telecel');
    const callback = simulator.callbackFor(request.providerRef, 'paid');
    expect(provider.readCallback(callback).reply.body).toEqual({
      output_OriginalConversationID: callback.body.input_OriginalConversationID,
      output_ResponseCode: '0',
      output_ResponseDesc: 'Successfully Accepted Result',
      output_ThirdPartyConversationID: request.providerRef.replaceAll('-', ''),
    });
  });
});

describe('AirtelTigo', () => {
  test.each([
    [401, 'authorisation', 'requestDeclined', 'declined'],
    [400, 'BusinessRule', 'InsufficientFunds', 'insufficient_funds'],
    [400, 'businessRule', 'weeklyVolumeLimitExceeded', 'payer_limit'],
    [400, 'BusinessRule', 'DuplicateRequest', 'accepted'],
    [400, 'businessRule', 'rateLimitError', 'unknown'],
    [400, 'businessRule', 'genericError', 'other'],
    [404, 'identification', 'identifierError', 'payer_not_found'],
    [500, 'internal', 'genericError', 'unknown'],
  ])('a request answered %i %s %s is %s', async (status, category, code, result) => {
    expect(await resultOfRequestAnswered('airteltigo', gsmaError(status, category, code))).toBe(result);
  });

  test('a completed request is pending while its transaction is', async () => {
    const { statusAfter } = await prompted('airteltigo');
    expect(await statusAfter('paid', { transactionStatus: 'pending' })).toEqual({ state: 'pending' });
    expect(await statusAfter('paid', { transactionStatus: 'Completed' })).toMatchObject({ state: 'success' });
  });

  test.each([
    [{}, 'success'],
    [{ transactionReference: undefined }, 'accepted'],
    [{ requestingOrganisationTransactionReference: undefined }, 'accepted'],
    [{ transactionStatus: 'pending' }, 'accepted'],
    [{ transactionStatus: 'Declined' }, 'declined'],
  ])('a request answered with its transaction and %j is %s', async (changes, result) => {
    expect(await resultOfRequestAnswered('airteltigo', altered(changes), { answersAtOnce: true })).toBe(
      result,
    );
  });

  test('a request state that has lapsed hides no payment, and is never taken for no request', async () => {
    const { simulator, statusAfter } = await prompted('airteltigo');
    simulator.inject('requestState', gsmaError(404, 'identification', 'identifierError'), Infinity);
    expect(await statusAfter('declined')).toMatchObject({ state: 'unknown' });
    expect(await statusAfter('paid')).toMatchObject({ state: 'success' });
  });

  test('a transaction that is linked but missing is not known, rather than never received', async () => {
    const { simulator, provider, request } = await prompted('airteltigo');
    simulator.settle(request.providerRef, 'paid', { link: '/transactions/1' });
    expect(await provider.queryStatus(request)).toMatchObject({ state: 'unknown' });
  });

  test('reads a link to another host from its own', async () => {
    const { simulator, provider, request } = await prompted('airteltigo');
    const elsewhere = await startServer(() => ({ status: 404 }));
    onTestFinished(elsewhere.close);
    const link = `${elsewhere.url}/mm/transactions/${simulator.prompts()[0].id}`;
    simulator.settle(request.providerRef, 'paid', { link });
    expect(await provider.queryStatus(request)).toMatchObject({ state: 'success' });
    expect(elsewhere.calls).toEqual([]);
  });
});
