import { toDecimal, toInternationalDigits } from '@school-wallet/contract';
import { z } from 'zod';
import { HttpClient } from '../http-client';
import { notKnown, PAYMENT_DESCRIPTION, withoutTrailingZeros } from './answers';
import {
  claimOf,
  CURRENCY,
  isAbsent,
  linkedPath,
  readOutcome,
  refusal,
  refusedIn,
  requestState,
  statusOfTransaction,
  transaction,
  undecided,
} from './gsma';
import { callbackPath, type MomoProvider, type PaymentStatus } from './provider';
import {
  basicAuthorization,
  credentialsRefused,
  outcomeOfUnsent,
  readOAuthGrant,
  Session,
  statusOfUnsent,
} from './session';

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
  queriesPerSecond: number;
  timeoutMs?: number;
}

const CLIENT = ['AIRTELTIGO_CLIENT_ID', 'AIRTELTIGO_CLIENT_SECRET'];

/** AirtelTigo publishes no API, so this speaks the GSMA Mobile Money API 1.2. */
export function createAirtelTigoProvider(options: AirtelTigoOptions): MomoProvider {
  const http = new HttpClient(options.baseUrl, options.timeoutMs);
  const tokenHttp = new HttpClient(options.tokenUrl, options.timeoutMs);
  const headers: Record<string, string> = options.apiKey ? { 'X-API-Key': options.apiKey } : {};
  const session = new Session(http, {
    async signIn() {
      const answer = await tokenHttp.call('', {
        method: 'POST',
        headers: {
          Authorization: basicAuthorization(options.clientId, options.clientSecret),
          'Content-Type': 'application/x-www-form-urlencoded',
        },
        body: 'grant_type=client_credentials',
      });
      if (!answer.answered) return answer;
      return refusedIn(answer) === 'bearer'
        ? credentialsRefused(answer, CLIENT)
        : readOAuthGrant(answer, CLIENT);
    },
    refusedIn,
    sentWithBearer: ['AIRTELTIGO_API_KEY'],
  });

  async function read<T>(
    path: string,
    schema: z.ZodType<T | undefined>,
    judge: (found: T) => PaymentStatus | Promise<PaymentStatus>,
    whenAbsent?: PaymentStatus,
  ): Promise<PaymentStatus> {
    const answer = await session.call(`/${path}`, { headers });
    if (!answer.answered) return statusOfUnsent(answer);
    if (whenAbsent && isAbsent(answer)) return whenAbsent;
    const found = answer.status === 200 ? schema.safeParse(answer.json).data : undefined;
    return found === undefined ? undecided(answer) : judge(found);
  }

  const readTransaction = (path: string, providerRef: string) =>
    read(path, transaction, (found) => statusOfTransaction(found, providerRef));

  const readRequestState = (path: string, providerRef: string) =>
    read(path, requestState, ({ status, objectReference, error }) => {
      if (status === 'failed') return refusal(error?.errorCode, error?.errorCode ?? status);
      if (status !== 'completed') return { state: 'pending' };
      // A completed request is not yet proof of payment: the transaction holds its status and amount.
      return objectReference
        ? readTransaction(`transactions/${encodeURIComponent(objectReference)}`, providerRef)
        : notKnown('completed, but no transaction is named');
    });

  const readResponse = (providerRef: string) =>
    read(
      `responses/${providerRef}`,
      linkedPath,
      (path) => (/^transactions/i.test(path) ? readTransaction : readRequestState)(path, providerRef),
      { state: 'not_found' },
    );

  return {
    queriesPerSecond: options.queriesPerSecond,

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
      return answer.answered ? readOutcome(answer, providerRef) : outcomeOfUnsent(answer);
    },

    async queryStatus({ providerRef, networkRequestId }) {
      if (!networkRequestId) return readResponse(providerRef);
      // A declined payment may create no transaction, and then only its request state tells of it.
      const status = await readRequestState(
        `requeststates/${encodeURIComponent(networkRequestId)}`,
        providerRef,
      );
      if (status.state !== 'unknown' || status.setUpFault) return status;
      // A request state can lapse or reach its poll limit while its transaction lives on.
      const linked = await readResponse(providerRef);
      return linked.state === 'not_found' ? status : linked;
    },

    readCallback: ({ headers: received, body }) => ({
      providerRef: z.uuid().safeParse(received['x-correlationid']).data,
      claim: claimOf(body),
      reply: { status: 204 },
    }),

    close() {
      http.close();
      tokenHttp.close();
    },
  };
}
