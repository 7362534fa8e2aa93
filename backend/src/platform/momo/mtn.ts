import { toDecimal, toInternationalDigits } from '@school-wallet/contract';
import { z } from 'zod';
import { HttpClient, type HttpAnswer } from '../http-client';
import {
  ABOUT_ANOTHER,
  describe,
  failed,
  isAnothers,
  notKnown,
  optionalWord,
  ourFault,
  PAYMENT_DESCRIPTION,
  reasonsByCode,
  succeeded,
  word,
} from './answers';
import { callbackPath, type MomoProvider, type PaymentStatus, type RequestOutcome } from './provider';
import {
  basicAuthorization,
  credentialsRefused,
  outcomeOfUnsent,
  readOAuthGrant,
  Session,
  statusOfUnsent,
} from './session';

interface MtnOptions {
  baseUrl: string;
  sandbox: boolean;
  subscriptionKey: string;
  apiUser: string;
  apiKey: string;
  /** Where MTN reaches this server. Without it no callback is asked for. */
  publicUrl?: string;
  queriesPerSecond: number;
  timeoutMs?: number;
}

const REQUESTS = '/collection/v1_0/requesttopay';

const SUBSCRIPTION = ['MTN_SUBSCRIPTION_KEY'];
const API_USER = ['MTN_API_USER', 'MTN_API_KEY'];

/** Each with the settings that it points to. They are the only codes that make a 500 a definite refusal. */
const SET_UP_FAULTS = new Map([
  ['NOT_ALLOWED', ['MTN_API_USER']],
  ['NOT_ALLOWED_TARGET_ENVIRONMENT', ['MTN_ENVIRONMENT', 'MTN_URL']],
  ['INVALID_CALLBACK_URL_HOST', ['PUBLIC_URL']],
  ['INVALID_CURRENCY', ['MTN_ENVIRONMENT']],
  ['PAYEE_NOT_FOUND', ['MTN_API_USER']],
  ['PAYEE_NOT_ALLOWED_TO_RECEIVE', []],
  ['PAYEE_LIMIT_REACHED', []],
]);

const reasonOf = reasonsByCode({
  declined: ['APPROVAL_REJECTED', 'PAYMENT_NOT_APPROVED', 'TRANSACTION_CANCELED'],
  not_approved_in_time: ['COULD_NOT_PERFORM_TRANSACTION', 'EXPIRED'],
  insufficient_funds: ['NOT_ENOUGH_FUNDS'],
  low_funds_or_limit: ['INTERNAL_PROCESSING_ERROR', 'LOW_BALANCE_OR_PAYEE_LIMIT_REACHED_OR_NOT_ALLOWED'],
  payer_limit: ['PAYER_LIMIT_REACHED'],
  payer_not_found: ['PAYER_NOT_FOUND', 'SENDER_ACCOUNT_NOT_ACTIVE'],
  service_problem: [...SET_UP_FAULTS.keys(), 'SERVICE_UNAVAILABLE'],
});

const errorCode = z.object({ code: word }).transform(({ code }) => code);
const codeOf = (answer: HttpAnswer) => errorCode.safeParse(answer.json).data ?? '';

/** How MTN refuses a subscription key or a token (401), or this server's address (403). */
const denial = z.object({ statusCode: z.number(), message: z.string() });
const isDenied = (answer: HttpAnswer, status: number) =>
  answer.status === status && denial.safeParse(answer.json).data?.statusCode === status;

const payment = z
  .object({
    status: word,
    externalId: optionalWord,
    amount: z.unknown().optional(),
    currency: z.unknown().optional(),
    financialTransactionId: optionalWord,
    // An object in MTN's specification, a string in its real answers.
    reason: z.union([word, errorCode]).optional().catch(undefined),
  })
  // A gateway's own JSON often has a `status` too.
  .refine((found) => found.externalId ?? found.amount ?? reasonOf(found.reason));

const callback = z
  .object({ status: optionalWord, externalId: z.uuid().optional().catch(undefined) })
  .catch({});

function refusal(code: string | undefined, detail: string) {
  const [failure, settings] = [failed(reasonOf(code) ?? 'other', detail), SET_UP_FAULTS.get(code ?? '')];
  return settings ? ourFault(failure, settings) : failure;
}

function undecided(answer: HttpAnswer) {
  const code = codeOf(answer);
  const [unknown, settings] = [notKnown(describe(answer, code)), SET_UP_FAULTS.get(code)];
  return settings || isDenied(answer, 403) ? ourFault(unknown, settings) : unknown;
}

function readOutcome(answer: HttpAnswer): RequestOutcome {
  const [{ status, text }, code] = [answer, codeOf(answer)];
  // The code means that an earlier attempt under this reference arrived.
  if ((status === 202 && !text) || code === 'RESOURCE_ALREADY_EXIST') return { state: 'accepted' };
  // MTN's answer to a request that it cannot read.
  if (status === 400 && !text) return ourFault(failed('service_problem', describe(answer)));
  const isRefusal = SET_UP_FAULTS.has(code) || ([400, 403, 404].includes(status) && reasonOf(code));
  return isRefusal ? refusal(code, describe(answer, code)) : undecided(answer);
}

function readStatus(answer: HttpAnswer, providerRef: string, currency: string): PaymentStatus {
  if (answer.status === 404 && codeOf(answer) === 'RESOURCE_NOT_FOUND') return { state: 'not_found' };
  const found = answer.status === 200 ? payment.safeParse(answer.json).data : undefined;
  if (!found) return undecided(answer);
  if (isAnothers(found.externalId, providerRef)) return ABOUT_ANOTHER;
  if (found.status === 'FAILED') return refusal(found.reason, found.reason ?? 'FAILED');
  if (found.status !== 'SUCCESSFUL') return { state: 'pending' };
  return succeeded({ ...found, networkTransactionId: found.financialTransactionId }, currency);
}

/** MTN MoMo Collections. */
export function createMtnProvider(options: MtnOptions): MomoProvider {
  const http = new HttpClient(options.baseUrl, options.timeoutMs);
  const currency = options.sandbox ? 'EUR' : 'GHS';
  const subscription = { 'Ocp-Apim-Subscription-Key': options.subscriptionKey };
  const headers = { ...subscription, 'X-Target-Environment': options.sandbox ? 'sandbox' : 'mtnghana' };
  const session = new Session(http, {
    async signIn() {
      const answer = await http.call('/collection/token/', {
        method: 'POST',
        headers: { ...subscription, Authorization: basicAuthorization(options.apiUser, options.apiKey) },
      });
      if (!answer.answered) return answer;
      return isDenied(answer, 401)
        ? credentialsRefused(answer, SUBSCRIPTION)
        : readOAuthGrant(answer, API_USER);
    },
    refusedIn: (answer) => (isDenied(answer, 401) ? 'bearer' : undefined),
    sentWithBearer: SUBSCRIPTION,
  });

  return {
    queriesPerSecond: options.queriesPerSecond,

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
      return answer.answered ? readOutcome(answer) : outcomeOfUnsent(answer);
    },

    async queryStatus({ providerRef }) {
      const answer = await session.call(`${REQUESTS}/${providerRef}`, { headers });
      return answer.answered ? readStatus(answer, providerRef, currency) : statusOfUnsent(answer);
    },

    readCallback({ body }) {
      const { status, externalId } = callback.parse(body);
      const claim = status === 'SUCCESSFUL' ? 'success' : status === 'FAILED' ? 'failure' : undefined;
      return { providerRef: externalId, claim, reply: { status: 200 } };
    },

    close: () => http.close(),
  };
}
