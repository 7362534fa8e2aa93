import { toDecimal, toInternationalDigits } from '@school-wallet/contract';
import { z } from 'zod';
import { HttpClient, type HttpAnswer } from '../http-client';
import {
  describe,
  failed,
  notKnown,
  optionalWord,
  PAYMENT_DESCRIPTION,
  reasonsByCode,
  succeeded,
  withoutTrailingZeros,
  word,
} from './answers';
import { callbackPath, type MomoProvider, type PaymentStatus } from './provider';
import { basicAuthorization, outcomeOfUnsent, readOAuthGrant, Session } from './session';

interface AirtelTigoOptions {
  /** Up to and including the version and `/mm`. */
  baseUrl: string;
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
  apiKey?: string;
  merchantAccount: string;
  /** Where the network reaches this server. Without it no callback is asked for. */
  publicUrl?: string;
  timeoutMs?: number;
}

const CURRENCY = 'GHS';

const reasonOf = reasonsByCode({
  declined: ['requestDeclined'],
  insufficient_funds: ['insufficientFunds'],
  payer_not_found: ['identifierError', 'incorrectState'],
  payer_limit: [
    'greaterThanTransactionMaxValue',
    ...['daily', 'weekly', 'monthly'].flatMap((period) => [
      `${period}ValueLimitExceeded`,
      `${period}VolumeLimitExceeded`,
    ]),
  ],
  service_problem: [
    'formatError',
    'lengthError',
    'negativeValue',
    'currencyNotSupported',
    'mandatoryValueNotSupplied',
  ],
});
const reasonOfStatus = reasonsByCode({
  declined: ['declined', 'rejected', 'cancelled'],
  not_approved_in_time: ['expired'],
  other: ['failed'],
});

// The standard's two documents differ in their capitals.
const lowerWord = word.transform((text) => text.toLowerCase());
const errorCode = z.object({ errorCode: word }).transform((error) => error.errorCode);
const codeOf = (answer: HttpAnswer) => errorCode.safeParse(answer.json).data;
const hasCode = (answer: HttpAnswer, code: string) => codeOf(answer)?.toLowerCase() === code.toLowerCase();

const transaction = z.object({
  transactionReference: optionalWord,
  transactionStatus: lowerWord,
  amount: z.unknown().optional(),
  currency: z.unknown().optional(),
});
const requestState = z.object({
  status: lowerWord,
  objectReference: optionalWord,
  error: errorCode.optional().catch(undefined),
});
/** Only the link's last two parts are used, under our own base URL, so our token goes to no other host. */
const linkedPath = z
  .object({ link: z.string() })
  .transform(({ link }) => /(?:^|\/)((?:transactions|requeststates)\/\w[\w.%-]*)$/i.exec(link)?.[1]);

/** AirtelTigo publishes no API, so this speaks the GSMA Mobile Money API 1.2. */
export function createAirtelTigoProvider(options: AirtelTigoOptions): MomoProvider {
  const http = new HttpClient(options.baseUrl, options.timeoutMs);
  const tokenHttp = new HttpClient(options.tokenUrl, options.timeoutMs);
  const headers: Record<string, string> = options.apiKey ? { 'X-API-Key': options.apiKey } : {};
  const session = new Session(http, {
    signIn: () =>
      tokenHttp
        .call('', {
          method: 'POST',
          headers: {
            Authorization: basicAuthorization(options.clientId, options.clientSecret),
            'Content-Type': 'application/x-www-form-urlencoded',
          },
          body: 'grant_type=client_credentials',
        })
        .then(readOAuthGrant),
    isBearerRefused: (answer) => answer.status === 401 && !hasCode(answer, 'requestDeclined'),
  });

  async function read<T>(
    path: string,
    schema: z.ZodType<T | undefined>,
    judge: (found: T) => PaymentStatus | Promise<PaymentStatus>,
    whenAbsent?: PaymentStatus,
  ): Promise<PaymentStatus> {
    const answer = await session.call(`/${path}`, { headers });
    if (!answer.answered) return notKnown(answer.detail);
    if (answer.status === 404 && whenAbsent) return whenAbsent;
    const found = answer.status === 200 ? schema.safeParse(answer.json).data : undefined;
    return found === undefined ? notKnown(describe(answer, codeOf(answer))) : judge(found);
  }

  const readTransaction = (path: string) =>
    read(path, transaction, ({ transactionStatus, transactionReference, ...paid }) => {
      if (transactionStatus === 'completed') {
        return succeeded({ ...paid, networkTransactionId: transactionReference }, CURRENCY);
      }
      const reason = reasonOfStatus(transactionStatus);
      return reason ? failed(reason, transactionStatus) : { state: 'pending' };
    });

  const readRequestState = (path: string) =>
    read(path, requestState, ({ status, objectReference, error }) => {
      if (status === 'failed') return failed(reasonOf(error) ?? 'other', error ?? status);
      if (status !== 'completed') return { state: 'pending' };
      // A completed request is not yet proof of payment: the transaction holds its status and amount.
      return objectReference
        ? readTransaction(`transactions/${encodeURIComponent(objectReference)}`)
        : notKnown('completed, but no transaction is named');
    });

  return {
    // No rate is published, and one query takes up to three calls.
    queriesPerSecond: 3,

    async requestPayment({ providerRef, msisdn, amountMinor }) {
      const answer = await session.call('/transactions/type/merchantpay', {
        method: 'POST',
        headers: {
          ...headers,
          'Content-Type': 'application/json',
          'X-CorrelationID': providerRef,
          ...(options.publicUrl && {
            'X-Callback-URL': options.publicUrl + callbackPath('airteltigo', providerRef),
          }),
        },
        body: JSON.stringify({
          amount: withoutTrailingZeros(toDecimal(amountMinor)),
          currency: CURRENCY,
          debitParty: [{ key: 'msisdn', value: `+${toInternationalDigits(msisdn)}` }],
          creditParty: [{ key: 'accountid', value: options.merchantAccount }],
          requestingOrganisationTransactionReference: providerRef,
          descriptionText: PAYMENT_DESCRIPTION,
        }),
      });
      if (!answer.answered) return outcomeOfUnsent(answer);
      if ([201, 202].includes(answer.status) || hasCode(answer, 'duplicateRequest'))
        return { state: 'accepted' };

      const code = codeOf(answer);
      const isRefusal = code && [400, 401, 404].includes(answer.status) && !hasCode(answer, 'rateLimitError');
      const detail = describe(answer, code);
      return isRefusal ? failed(reasonOf(code) ?? 'other', detail) : notKnown(detail);
    },

    queryStatus: ({ providerRef }) =>
      read(
        `responses/${providerRef}`,
        linkedPath,
        (path) => (/^transactions/i.test(path) ? readTransaction : readRequestState)(path),
        { state: 'not_found' },
      ),

    readCallback({ headers: received, body }) {
      const status = transaction.safeParse(body).data?.transactionStatus;
      const isFailure = errorCode.safeParse(body).success || reasonOfStatus(status) !== undefined;
      return {
        providerRef: z.uuid().safeParse(received['x-correlationid']).data,
        claim: status === 'completed' ? 'success' : isFailure ? 'failure' : undefined,
        reply: { status: 204 },
      };
    },

    close() {
      http.close();
      tokenHttp.close();
    },
  };
}
