import { toDecimal, toInternationalDigits } from '@school-wallet/contract';
import { z } from 'zod';
import { HttpClient } from '../http-client';
import {
  describe,
  failed,
  notKnown,
  optionalWord,
  PAYMENT_DESCRIPTION,
  reasonsByCode,
  succeeded,
  word,
} from './answers';
import { callbackPath, type MomoProvider } from './provider';
import { basicAuthorization, outcomeOfUnsent, readOAuthGrant, Session } from './session';

interface MtnOptions {
  baseUrl: string;
  sandbox: boolean;
  subscriptionKey: string;
  apiUser: string;
  apiKey: string;
  /** Where MTN reaches this server. Without it no callback is asked for. */
  publicUrl?: string;
  timeoutMs?: number;
}

const REQUESTS = '/collection/v1_0/requesttopay';

/** The only codes that make a 500 a definite refusal. */
const SET_UP_FAULTS = [
  'NOT_ALLOWED',
  'NOT_ALLOWED_TARGET_ENVIRONMENT',
  'INVALID_CALLBACK_URL_HOST',
  'INVALID_CURRENCY',
];

const reasonOf = reasonsByCode({
  declined: ['APPROVAL_REJECTED', 'PAYMENT_NOT_APPROVED', 'TRANSACTION_CANCELED'],
  not_approved_in_time: ['COULD_NOT_PERFORM_TRANSACTION', 'EXPIRED'],
  insufficient_funds: ['NOT_ENOUGH_FUNDS'],
  low_funds_or_limit: ['INTERNAL_PROCESSING_ERROR', 'LOW_BALANCE_OR_PAYEE_LIMIT_REACHED_OR_NOT_ALLOWED'],
  payer_limit: ['PAYER_LIMIT_REACHED'],
  payer_not_found: ['PAYER_NOT_FOUND', 'SENDER_ACCOUNT_NOT_ACTIVE'],
  service_problem: [
    ...SET_UP_FAULTS,
    'PAYEE_NOT_FOUND',
    'PAYEE_NOT_ALLOWED_TO_RECEIVE',
    'PAYEE_LIMIT_REACHED',
    'SERVICE_UNAVAILABLE',
  ],
});

const errorCode = z.object({ code: word }).transform(({ code }) => code);

const payment = z.object({
  status: word,
  amount: z.unknown().optional(),
  currency: z.unknown().optional(),
  financialTransactionId: optionalWord,
  // An object in MTN's specification, a string in its real answers.
  reason: z.union([word, errorCode]).optional().catch(undefined),
});

const callback = z
  .object({ status: optionalWord, externalId: z.uuid().optional().catch(undefined) })
  .catch({});

/** MTN MoMo Collections. */
export function createMtnProvider(options: MtnOptions): MomoProvider {
  const http = new HttpClient(options.baseUrl, options.timeoutMs);
  const currency = options.sandbox ? 'EUR' : 'GHS';
  const subscription = { 'Ocp-Apim-Subscription-Key': options.subscriptionKey };
  const headers = { ...subscription, 'X-Target-Environment': options.sandbox ? 'sandbox' : 'mtnghana' };
  const session = new Session(http, {
    signIn: () =>
      http
        .call('/collection/token/', {
          method: 'POST',
          headers: { ...subscription, Authorization: basicAuthorization(options.apiUser, options.apiKey) },
        })
        .then(readOAuthGrant),
    isBearerRefused: ({ status }) => status === 401,
  });

  return {
    queriesPerSecond: 10,

    async requestPayment({ providerRef, msisdn, amountMinor }) {
      const answer = await session.call(REQUESTS, {
        method: 'POST',
        headers: {
          ...headers,
          'Content-Type': 'application/json',
          'X-Reference-Id': providerRef,
          ...(options.publicUrl && {
            'X-Callback-Url': options.publicUrl + callbackPath('mtn', providerRef),
          }),
        },
        body: JSON.stringify({
          amount: toDecimal(amountMinor),
          currency,
          externalId: providerRef,
          payer: { partyIdType: 'MSISDN', partyId: toInternationalDigits(msisdn) },
          payerMessage: PAYMENT_DESCRIPTION,
          payeeNote: PAYMENT_DESCRIPTION,
        }),
      });
      if (!answer.answered) return outcomeOfUnsent(answer);
      // 409: an earlier attempt under this reference arrived.
      if (answer.status === 202 || answer.status === 409) return { state: 'accepted' };

      const code = errorCode.safeParse(answer.json).data;
      const isRefusal = [400, 403, 404].includes(answer.status) || SET_UP_FAULTS.includes(code ?? '');
      const detail = describe(answer, code);
      return isRefusal ? failed(reasonOf(code) ?? 'service_problem', detail) : notKnown(detail);
    },

    async queryStatus({ providerRef }) {
      const answer = await session.call(`${REQUESTS}/${providerRef}`, { headers });
      if (!answer.answered) return notKnown(answer.detail);
      if (answer.status === 404) return { state: 'not_found' };
      const found = answer.status === 200 ? payment.safeParse(answer.json).data : undefined;
      if (!found) return notKnown(describe(answer, errorCode.safeParse(answer.json).data));

      if (found.status === 'FAILED')
        return failed(reasonOf(found.reason) ?? 'other', found.reason ?? 'FAILED');
      if (found.status !== 'SUCCESSFUL') return { state: 'pending' };
      return succeeded({ ...found, networkTransactionId: found.financialTransactionId }, currency);
    },

    readCallback({ body }) {
      const { status, externalId } = callback.parse(body);
      const claim = status === 'SUCCESSFUL' ? 'success' : status === 'FAILED' ? 'failure' : undefined;
      return { providerRef: externalId, claim, reply: { status: 200 } };
    },

    close: () => http.close(),
  };
}
