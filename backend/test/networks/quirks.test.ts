import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { connect, holdTime, newRequest, prompted } from './connect';
import { gsmaError } from './simulators/airteltigo';
import { startServer } from './simulators/server';
import { telecelAnswer } from './simulators/telecel';

/** The failure's reason, or else the state. */
async function resultOfRequestAnswered(network, answer) {
  const { simulator, provider, request } = await connect(network);
  simulator.inject('request', answer);
  const { state, reason } = await provider.requestPayment(request);
  expect(simulator.callsOf('request')).toHaveLength(1);
  return reason ?? state;
}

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
    [403, undefined, 'service_problem'],
    [500, 'INVALID_CALLBACK_URL_HOST', 'service_problem'],
    [500, 'INTERNAL_PROCESSING_ERROR', 'unknown'],
    [503, 'SERVICE_UNAVAILABLE', 'unknown'],
  ])('a request answered %i %s is %s', async (status, code, result) => {
    expect(await resultOfRequestAnswered('mtn', { status, body: code && { code } })).toBe(result);
  });

  test('CREATED is pending, and an id may be a number', async () => {
    const { statusAfter } = await prompted('mtn');
    expect(await statusAfter('created')).toEqual({ state: 'pending' });
    expect(await statusAfter('paid', { id: 23503452 })).toEqual({
      state: 'success',
      networkTransactionId: '23503452',
    });
  });

  test('the sandbox is paid in euros', async () => {
    const { simulator, statusAfter } = await prompted('mtn', { simulate: { sandbox: true } });
    expect(simulator.prompts()).toMatchObject([{ currency: 'EUR' }]);
    expect(await statusAfter('paid')).toEqual({ state: 'success', networkTransactionId: expect.any(String) });
  });
});

describe('Telecel', () => {
  test.each([
    ['paid', { state: 'accepted' }],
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

  test('a transaction that is linked but missing is not known, rather than never received', async () => {
    const { statusAfter } = await prompted('airteltigo');
    expect(await statusAfter('paid', { link: '/transactions/1' })).toMatchObject({ state: 'unknown' });
  });

  test('reads a link to another host from its own', async () => {
    const { simulator, statusAfter } = await prompted('airteltigo');
    const elsewhere = await startServer(() => ({ status: 404 }));
    onTestFinished(elsewhere.close);
    const link = `${elsewhere.url}/mm/transactions/${simulator.prompts()[0].id}`;
    expect(await statusAfter('paid', { link })).toMatchObject({ state: 'success' });
    expect(elsewhere.calls).toEqual([]);
  });
});
