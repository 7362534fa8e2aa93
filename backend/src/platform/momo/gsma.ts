// What the answers of the GSMA Mobile Money API 1.2 mean.
import { z } from 'zod';
import type { HttpAnswer } from '../http-client';
import {
  ABOUT_ANOTHER,
  describe,
  failed,
  isAnothers,
  isOurs,
  notKnown,
  optionalWord,
  ourFault,
  reasonsByCode,
  succeeded,
  word,
} from './answers';
import type { CallbackReading, PaymentStatus, RequestOutcome } from './provider';

export const CURRENCY = 'GHS';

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
  other: ['failed', 'reversed'],
});

// The standard's two documents differ in their capitals.
const lowerWord = word.transform((text) => text.toLowerCase());

const STATUS_OF_CATEGORY = new Map([
  ['businessrule', 400],
  ['validation', 400],
  ['authorisation', 401],
  ['identification', 404],
]);
const coded = z.object({ errorCode: word });
const categorised = z.object({ errorCategory: lowerWord, errorCode: lowerWord });

/** A refusal in the standard's own form: a code, in a category that goes with the answer's status. */
function errorIn(answer: HttpAnswer) {
  const error = categorised.safeParse(answer.json).data;
  return error && STATUS_OF_CATEGORY.get(error.errorCategory) === answer.status ? error : undefined;
}

const detailOf = (answer: HttpAnswer) => describe(answer, coded.safeParse(answer.json).data?.errorCode);

export const transaction = z.object({
  transactionReference: optionalWord,
  requestingOrganisationTransactionReference: optionalWord,
  transactionStatus: lowerWord,
  amount: z.unknown().optional(),
  currency: z.unknown().optional(),
});

export const requestState = z.object({
  serverCorrelationId: word,
  status: lowerWord,
  objectReference: optionalWord,
  error: coded.optional().catch(undefined),
});

/** Only the link's last two parts are used, under our own base URL, so our token goes to no other host. */
export const linkedPath = z
  .object({ link: z.string() })
  .transform(({ link }) => /(?:^|\/)((?:transactions|requeststates)\/\w[\w.%-]*)$/i.exec(link)?.[1]);

export const isAbsent = (answer: HttpAnswer) => errorIn(answer)?.errorCategory === 'identification';

export function refusedIn(answer: HttpAnswer) {
  const error = errorIn(answer);
  if (error?.errorCategory !== 'authorisation') return undefined;
  return error.errorCode === 'requestdeclined' ? 'payment' : 'bearer';
}

export function refusal(code: string | undefined, detail: string) {
  const failure = failed(reasonOf(code) ?? 'other', detail);
  return failure.reason === 'service_problem' ? ourFault(failure) : failure;
}

export function undecided(answer: HttpAnswer) {
  const unknown = notKnown(detailOf(answer));
  return errorIn(answer)?.errorCategory === 'validation' ? ourFault(unknown) : unknown;
}

export function statusOfTransaction(found: z.output<typeof transaction>, providerRef: string): PaymentStatus {
  const { transactionStatus, transactionReference } = found;
  if (isAnothers(found.requestingOrganisationTransactionReference, providerRef)) return ABOUT_ANOTHER;
  if (transactionStatus === 'completed')
    return succeeded({ ...found, networkTransactionId: transactionReference }, CURRENCY);
  const reason = reasonOfStatus(transactionStatus);
  return reason ? failed(reason, transactionStatus) : { state: 'pending' };
}

function outcomeOfTransaction(made: z.output<typeof transaction>, providerRef: string): RequestOutcome {
  const status = statusOfTransaction(made, providerRef);
  if (status.state === 'failed' || status.state === 'unknown') return status;
  const isProof =
    made.transactionReference && isOurs(made.requestingOrganisationTransactionReference, providerRef);
  return status.state === 'success' && isProof ? status : { state: 'accepted' };
}

/** A payment request is answered with its transaction (201), its request state (202) or an error. */
export function readOutcome(answer: HttpAnswer, providerRef: string): RequestOutcome {
  const made = answer.status === 201 && transaction.safeParse(answer.json).data;
  if (made) return outcomeOfTransaction(made, providerRef);
  const queued = answer.status === 202 && requestState.safeParse(answer.json).data;
  if (queued) return { state: 'accepted', networkRequestId: queued.serverCorrelationId };

  const code = errorIn(answer)?.errorCode;
  if (code === 'duplicaterequest') return { state: 'accepted' };
  return code && code !== 'ratelimiterror' ? refusal(code, detailOf(answer)) : undecided(answer);
}

/** A callback's body is the transaction or an error. */
export function claimOf(body: unknown): CallbackReading['claim'] {
  const status = transaction.safeParse(body).data?.transactionStatus;
  if (status === 'completed') return 'success';
  return coded.safeParse(body).success || reasonOfStatus(status) ? 'failure' : undefined;
}
