import { constants, publicEncrypt, randomUUID, type KeyObject } from 'node:crypto';
import { toDecimal, toInternationalDigits } from '@school-wallet/contract';
import { z } from 'zod';
import { HttpClient, type HttpAnswer } from '../http-client';
import {
  ABOUT_ANOTHER,
  describe,
  failed,
  isAnothers,
  isOurs,
  notKnown,
  optionalWord,
  ourFault,
  PAYMENT_DESCRIPTION,
  reasonsByCode,
} from './answers';
import {
  providerRef as anyProviderRef,
  type MomoProvider,
  type PaymentStatus,
  type RequestOutcome,
  type Trouble,
} from './provider';
import {
  credentialsRefused,
  outcomeOfUnsent,
  Session,
  signInFailed,
  statusOfUnsent,
  type Grant,
  type Unsent,
} from './session';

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
  queriesPerSecond: number;
  warmUpMs?: number;
  timeoutMs?: number;
}

/** In synchronous mode the call stays open until the payer answers. Node's fetch gives up at five minutes. */
const PAYER_TIMEOUT_MS = 280_000;
const PROCESSED = 'INS-0';
const DUPLICATE = 'INS-10';
const NO_SUCH_PAYMENT = 'INS-23';
const SIGN_IN_REFUSED = 'INS-989';
const SIGN_IN_SETTINGS = ['TELECEL_API_KEY', 'TELECEL_PUBLIC_KEY', 'TELECEL_ORIGIN'];
const SETTINGS_BY_CODE = new Map([
  ['INS-13', ['TELECEL_SHORT_CODE']],
  ['INS-998', ['TELECEL_URL']],
]);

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
  other: ['Failed', 'Reversed'],
});

/** "N/A" stands where there is no transaction. */
const transactionId = optionalWord
  .transform((id) => (/^\s*(n\/a)?\s*$/i.test(id ?? '') ? undefined : id))
  .optional();

const output = z
  .object({
    output_ResponseCode: optionalWord,
    output_SessionID: z.string().min(1).max(200).optional().catch(undefined),
    output_ResponseTransactionStatus: optionalWord,
    output_ThirdPartyConversationID: optionalWord,
    output_TransactionID: transactionId,
    output_OriginalTransactionID: transactionId,
    output_Reversed: z.union([z.boolean(), z.stringbool(), z.literal('')]).nullish(),
  })
  .catch({});

/** How the platform refuses a key, a session or an origin, before any of its codes applies. */
const denial = z.object({ output_error: z.string() });

const callback = z
  .object({
    input_OriginalConversationID: optionalWord,
    input_ResultCode: optionalWord,
    input_ThirdPartyConversationID: optionalWord,
  })
  .catch({});

const withoutHyphens = (uuid: string) => uuid.replaceAll('-', '');

const blaming = <Outcome extends Trouble>(code: string | undefined, outcome: Outcome) =>
  reasonOf(code) === 'service_problem' ? ourFault(outcome, SETTINGS_BY_CODE.get(code ?? '')) : outcome;

function refusedIn(answer: HttpAnswer) {
  const code = output.parse(answer.json).output_ResponseCode;
  if (reasonOf(code)) return 'payment';
  return code || denial.safeParse(answer.json).success ? 'bearer' : undefined;
}

function readOutcome(answer: HttpAnswer, providerRef: string): RequestOutcome {
  const {
    output_ResponseCode: code,
    output_TransactionID: networkTransactionId,
    output_ThirdPartyConversationID: echoed,
  } = output.parse(answer.json);
  if (isAnothers(echoed, providerRef)) return ABOUT_ANOTHER;
  // Only a synchronous application is given a transaction here. Without one, INS-0 means no more than accepted.
  if (code === PROCESSED && networkTransactionId && isOurs(echoed, providerRef))
    return { state: 'success', networkTransactionId };
  if (code === PROCESSED || code === DUPLICATE) return { state: 'accepted' };
  const [reason, detail] = [reasonOf(code), describe(answer, code)];
  return blaming(code, reason ? failed(reason, detail) : notKnown(detail));
}

function readStatus(answer: HttpAnswer): PaymentStatus {
  const found = output.parse(answer.json);
  const { output_ResponseCode: code, output_ResponseTransactionStatus: status } = found;
  if (code === NO_SUCH_PAYMENT) return { state: 'not_found' };
  // INS-0 says only that the query worked.
  if (code !== PROCESSED) return blaming(code, notKnown(describe(answer, code)));
  if (found.output_Reversed) return failed('other', 'Reversed');
  if (!status) return ourFault(notKnown('INS-0 with no status: the status query is set to asynchronous'));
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
    const isRefused = code === SIGN_IN_REFUSED || (answer.status === 401 && refusedIn(answer));
    return isRefused ? credentialsRefused(answer, SIGN_IN_SETTINGS, code) : signInFailed(answer, code);
  }

  const session = new Session(http, {
    signIn,
    refusedIn,
    sentWithBearer: ['TELECEL_ORIGIN'],
    warmUpMs: options.warmUpMs ?? 30_000,
  });

  return {
    queriesPerSecond: options.queriesPerSecond,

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
      return answer.answered ? readOutcome(answer, providerRef) : outcomeOfUnsent(answer);
    },

    async queryStatus({ providerRef, patient }) {
      const query = new URLSearchParams({
        ...merchant,
        input_QueryReference: withoutHyphens(providerRef),
        // A query is a conversation of its own; an id used before could be refused as a duplicate.
        input_ThirdPartyConversationID: withoutHyphens(randomUUID()),
      });
      const answer = await session.call(`/queryTransactionStatus/?${query}`, { headers }, { patient });
      return answer.answered ? readStatus(answer) : statusOfUnsent(answer);
    },

    readCallback({ body }) {
      const result = callback.parse(body);
      const code = result.input_ResultCode;
      return {
        providerRef: anyProviderRef.safeParse(result.input_ThirdPartyConversationID).data,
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
