import { constants, publicEncrypt, randomUUID, type KeyObject } from 'node:crypto';
import { toDecimal, toInternationalDigits } from '@school-wallet/contract';
import { z } from 'zod';
import { HttpClient, type HttpAnswer } from '../http-client';
import { describe, failed, notKnown, optionalWord, PAYMENT_DESCRIPTION, reasonsByCode } from './answers';
import type { MomoProvider, PaymentStatus } from './provider';
import { outcomeOfUnsent, Session, signInFailure, type Grant, type Unsent } from './session';

interface TelecelOptions {
  /** Up to and including the market, `…/ipg/v2/vodafoneGHA`. */
  baseUrl: string;
  apiKey: string;
  publicKey: KeyObject;
  shortCode: string;
  /** The origin registered for the application. */
  origin: string;
  /** As set in the portal; the network does not report it. */
  sessionMinutes: number;
  warmUpMs?: number;
  timeoutMs?: number;
}

/** In synchronous mode the call stays open until the payer answers. Node's fetch gives up at five minutes. */
const PAYER_TIMEOUT_MS = 280_000;
const PROCESSED = 'INS-0';
const DUPLICATE = 'INS-10';
const NO_SUCH_PAYMENT = 'INS-23';
const SIGN_IN_REFUSED = 'INS-989';

const codes = (...numbers: number[]) => numbers.map((number) => `INS-${number}`);
const reasonOf = reasonsByCode({
  other: codes(6),
  insufficient_funds: codes(2006),
  payer_not_found: codes(2051),
  payer_limit: codes(990, 991),
  service_problem: codes(13, 15, 17, 20, 21, 26, 28, 30, 992, 993, 994, 995, 996, 997, 998),
});
const reasonOfStatus = reasonsByCode({
  declined: ['Cancelled'],
  not_approved_in_time: ['Expired'],
  other: ['Failed'],
});

const output = z
  .object({
    output_ResponseCode: optionalWord,
    output_SessionID: z.string().min(1).max(200).optional().catch(undefined),
    output_ResponseTransactionStatus: optionalWord,
    output_OriginalTransactionID: optionalWord,
    output_Reversed: z.union([z.boolean(), z.stringbool(), z.literal('')]).nullish(),
  })
  .catch({});
const codeOf = (answer: HttpAnswer) => output.parse(answer.json).output_ResponseCode;

const callback = z
  .object({
    input_OriginalConversationID: optionalWord,
    input_ResultCode: optionalWord,
    input_ThirdPartyConversationID: optionalWord,
  })
  .catch({});

const withoutHyphens = (uuid: string) => uuid.replaceAll('-', '');
const withHyphens = (id = '') =>
  z.uuid().safeParse(id.toLowerCase().replace(/^(.{8})(.{4})(.{4})(.{4})(.{12})$/, '$1-$2-$3-$4-$5')).data;

function readStatus(answer: HttpAnswer): PaymentStatus {
  const found = output.parse(answer.json);
  const status = found.output_ResponseTransactionStatus;
  if (found.output_ResponseCode === NO_SUCH_PAYMENT) return { state: 'not_found' };
  // INS-0 says only that the query worked.
  if (found.output_ResponseCode !== PROCESSED || !status) {
    return notKnown(describe(answer, found.output_ResponseCode));
  }
  if (found.output_Reversed) return failed('other', `${status}, then reversed`);
  if (status.toLowerCase() === 'completed') {
    return { state: 'success', networkTransactionId: found.output_OriginalTransactionID };
  }
  const reason = reasonOfStatus(status);
  return reason ? failed(reason, status) : { state: 'pending' };
}

/** Telecel Cash over the M-Pesa OpenAPI, in either its synchronous or its asynchronous mode. */
export function createTelecelProvider(options: TelecelOptions): MomoProvider {
  const http = new HttpClient(options.baseUrl, options.timeoutMs);
  const headers = { 'Content-Type': 'application/json', Origin: options.origin };
  const merchant = { input_Country: 'GHA', input_ServiceProviderCode: options.shortCode };
  const encrypt = (secret: string) =>
    publicEncrypt(
      { key: options.publicKey, padding: constants.RSA_PKCS1_PADDING },
      Buffer.from(secret),
    ).toString('base64');
  const signInHeaders = { ...headers, Authorization: `Bearer ${encrypt(options.apiKey)}` };

  async function signIn(): Promise<Grant | Unsent> {
    const answer = await http.call('/getSession/', { headers: signInHeaders });
    if (!answer.answered) return answer;
    const { output_ResponseCode: code, output_SessionID: sessionId } = output.parse(answer.json);
    if (code === PROCESSED && sessionId) {
      return { bearer: encrypt(sessionId), lifetimeMs: options.sessionMinutes * 60_000 };
    }
    return signInFailure(answer, code === SIGN_IN_REFUSED || [401, 403].includes(answer.status), code);
  }

  const session = new Session(http, {
    signIn,
    isBearerRefused: (answer) => answer.status === 401 && !reasonOf(codeOf(answer)),
    warmUpMs: options.warmUpMs ?? 30_000,
  });

  return {
    // No rate is published; this is half of MTN's.
    queriesPerSecond: 5,

    async requestPayment({ providerRef, msisdn, amountMinor }) {
      const conversationId = withoutHyphens(providerRef);
      const body = JSON.stringify({
        ...merchant,
        input_Amount: toDecimal(amountMinor),
        input_Currency: 'GHS',
        input_CustomerMSISDN: toInternationalDigits(msisdn),
        input_TransactionReference: conversationId.slice(0, 20),
        input_ThirdPartyConversationID: conversationId,
        input_PurchasedItemsDesc: PAYMENT_DESCRIPTION,
      });
      const answer = await session.call(
        '/c2bPayment/singleStage/',
        { method: 'POST', headers, body, timeoutMs: options.timeoutMs ?? PAYER_TIMEOUT_MS },
        { patient: true },
      );
      if (!answer.answered) return outcomeOfUnsent(answer);

      const code = codeOf(answer);
      if (code === PROCESSED || code === DUPLICATE) return { state: 'accepted' };
      const reason = reasonOf(code);
      return reason ? failed(reason, describe(answer, code)) : notKnown(describe(answer, code));
    },

    async queryStatus({ providerRef }) {
      const query = new URLSearchParams({
        ...merchant,
        input_QueryReference: withoutHyphens(providerRef),
        // A query is a conversation of its own; an id used before could be refused as a duplicate.
        input_ThirdPartyConversationID: withoutHyphens(randomUUID()),
      });
      const answer = await session.call(`/queryTransactionStatus/?${query}`, { headers });
      return answer.answered ? readStatus(answer) : notKnown(answer.detail);
    },

    readCallback({ body }) {
      const result = callback.parse(body);
      const code = result.input_ResultCode;
      return {
        providerRef: withHyphens(result.input_ThirdPartyConversationID),
        claim: code === PROCESSED || code === '0' ? 'success' : reasonOf(code) && 'failure',
        reply: {
          status: 200,
          body: {
            output_OriginalConversationID: result.input_OriginalConversationID ?? '',
            output_ResponseCode: '0',
            output_ResponseDesc: 'Successfully Accepted Result',
            output_ThirdPartyConversationID: result.input_ThirdPartyConversationID ?? '',
          },
        },
      };
    },

    close: () => http.close(),
  };
}
