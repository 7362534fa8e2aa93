import { constants, generateKeyPairSync, privateDecrypt } from 'node:crypto';
import { bearerOf, startNetwork } from './network';

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const RESULTS = { paid: [201, 'INS-0'], declined: [401, 'INS-6'], short: [422, 'INS-2006'] };
const STATUSES = { pending: 'Pending', paid: 'Completed', declined: 'Cancelled', short: 'Failed' };
const FIELD_RULES = [
  ['input_Amount', /^\d+(\.\d\d?)?$/, 'INS-15'],
  ['input_CustomerMSISDN', /^\d{12,14}$/, 'INS-2051'],
  ['input_Country', /^GHA$/, 'INS-998'],
  ['input_Currency', /^GHS$/, 'INS-26'],
  ['input_ServiceProviderCode', /^171717$/, 'INS-13'],
  ['input_TransactionReference', /^[A-Za-z\d ]{1,20}$/, 'INS-17'],
  ['input_ThirdPartyConversationID', /^[A-Za-z\d]{1,40}$/, 'INS-28'],
  ['input_PurchasedItemsDesc', /^[A-Za-z\d ]{1,256}$/, 'INS-30'],
];

export const telecelAnswer = (status, code, more = {}) => ({
  status,
  body: { output_ResponseCode: code, output_ResponseDesc: code, ...more },
});

// Node refuses to remove PKCS#1 v1.5 padding itself.
function decrypt(bearer) {
  try {
    const block = privateDecrypt(
      { key: privateKey, padding: constants.RSA_NO_PADDING },
      Buffer.from(bearer, 'base64'),
    );
    return block[0] === 0 && block[1] === 2 ? block.subarray(block.indexOf(0, 2) + 1).toString() : '';
  } catch {
    return '';
  }
}

export function startTelecel({ sandbox = false, synchronous = false, warmUpMs = 0 } = {}) {
  const base = `/${sandbox ? 'sandbox' : 'openapi'}/ipg/v2/vodafoneGHA`;
  const keys = { TELECEL_API_KEY: 'telecel-api-key', TELECEL_ORIGIN: 'wallet.example' };
  const isOurs = ({ headers }) =>
    headers.origin === keys.TELECEL_ORIGIN && headers['content-type'] === 'application/json';

  return startNetwork((state) => {
    const signedIn = (handle) => (call) => {
      const age = state.ageOf(decrypt(bearerOf(call)));
      const isLive = age >= warmUpMs && age < 3_600_000;
      return isOurs(call) && isLive ? handle(call) : { status: 401, body: { output_error: 'Bad session' } };
    };

    return {
      env: (url) => ({
        ...keys,
        TELECEL_ENVIRONMENT: sandbox ? 'sandbox' : 'production',
        TELECEL_URL: `${url}${base}/`,
        TELECEL_PUBLIC_KEY: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
        TELECEL_SHORT_CODE: '171717',
      }),

      kindOf: ({ method, path }) =>
        ({
          [`GET ${base}/getSession/`]: 'token',
          [`POST ${base}/c2bPayment/singleStage/`]: 'request',
          [`GET ${base}/queryTransactionStatus/`]: 'status',
        })[`${method} ${path}`],

      token: (call) =>
        isOurs(call) && decrypt(bearerOf(call)) === keys.TELECEL_API_KEY
          ? telecelAnswer(200, 'INS-0', { output_SessionID: state.issueToken() })
          : telecelAnswer(400, 'INS-989'),

      request: signedIn(async ({ body }) => {
        if (FIELD_RULES.some(([field]) => typeof body[field] !== 'string'))
          return telecelAnswer(400, 'INS-20');
        const broken = FIELD_RULES.find(([field, rule]) => !rule.test(body[field]));
        if (broken) return telecelAnswer(400, broken[2]);
        const ref = body.input_ThirdPartyConversationID;
        if (state.find(ref)) return telecelAnswer(409, 'INS-10');

        const payment = state.prompt(ref, { msisdn: body.input_CustomerMSISDN, amount: body.input_Amount });
        const ids = { output_ConversationID: `c${payment.id}`, output_ThirdPartyConversationID: ref };
        if (!synchronous) return telecelAnswer(201, 'INS-0', ids);
        await payment.answered.promise;
        return telecelAnswer(...RESULTS[payment.outcome], { ...ids, output_TransactionID: payment.id });
      }),

      status: signedIn(({ query }) => {
        if (query.input_ServiceProviderCode !== '171717') return telecelAnswer(400, 'INS-13');
        const ids = [query.input_QueryReference, query.input_ThirdPartyConversationID];
        if (query.input_Country !== 'GHA' || !ids.every((id) => /^[A-Za-z\d]{1,32}$/.test(id ?? '')))
          return telecelAnswer(400, 'INS-21');
        const payment = state.find(query.input_QueryReference);
        if (!payment) return telecelAnswer(400, 'INS-23');
        return telecelAnswer(200, 'INS-0', {
          output_ResponseTransactionStatus: STATUSES[payment.outcome] ?? payment.outcome,
          output_OriginalTransactionID: payment.id,
          output_Reversed: payment.reversed ?? 'false',
        });
      }),

      // The request carries no callback URL: it is set in the portal.
      callbackFor: ({ ref, id, outcome }) => ({
        method: 'POST',
        headers: {},
        body: {
          input_OriginalConversationID: `c${id}`,
          input_TransactionID: id,
          input_ResultCode: RESULTS[outcome][1],
          input_ResultDesc: outcome,
          input_ThirdPartyConversationID: ref,
        },
      }),
    };
  });
}
