import { randomUUID } from 'node:crypto';
import { basic, bearerOf, startNetwork } from './network';

const BASE = '/v1.2/mm';
const ERRORS = {
  declined: { errorCategory: 'authorisation', errorCode: 'requestDeclined', errordescription: 'Declined' },
  short: { errorCategory: 'BusinessRule', errorCode: 'InsufficientFunds', errorDescription: 'No funds' },
};

export const gsmaError = (status, errorCategory, errorCode) => ({
  status,
  body: { errorCategory, errorCode },
});

const transactionOf = ({ id, ref, echoed = ref, amount, currency, transactionStatus = 'completed' }) => ({
  transactionReference: id,
  requestingOrganisationTransactionReference: echoed,
  transactionStatus,
  type: 'merchantpay',
  amount,
  currency,
});

const stateOf = ({ serverId, id, outcome }) => ({
  serverCorrelationId: serverId,
  notificationMethod: 'callback',
  status: { pending: 'pending', paid: 'completed' }[outcome] ?? 'failed',
  ...(outcome === 'paid' ? { objectReference: id } : { error: ERRORS[outcome] }),
});

/** A payment that is refused creates nothing to link to. */
function responseOf({ serverId, id, outcome, link }) {
  link ??= { pending: `/requeststates/${serverId}`, paid: `/transactions/${id}` }[outcome];
  return link && { link };
}

export function startAirtelTigo({ sandbox = false, answersAtOnce = false } = {}) {
  const keys = {
    AIRTELTIGO_CLIENT_ID: 'airteltigo-client',
    AIRTELTIGO_CLIENT_SECRET: 'airteltigo-secret',
    AIRTELTIGO_API_KEY: 'airteltigo-api-key',
    AIRTELTIGO_MERCHANT_ACCOUNT: '2999',
  };
  const unauthorised = gsmaError(401, 'authorisation', 'clientAuthorisationError');

  return startNetwork((state) => {
    const signedIn = (handle) => (call) =>
      state.ageOf(bearerOf(call)) < 3_600_000 && call.headers['x-api-key'] === keys.AIRTELTIGO_API_KEY
        ? handle(call)
        : unauthorised;
    const lookUp = (field, show) =>
      signedIn(({ path }) => {
        const payment = state.all().find((candidate) => path.endsWith(`/${candidate[field]}`));
        const body = payment && show(payment);
        return body ? { status: 200, body } : gsmaError(404, 'identification', 'identifierError');
      });

    return {
      env: (url) => ({
        ...keys,
        AIRTELTIGO_ENVIRONMENT: sandbox ? 'sandbox' : 'production',
        AIRTELTIGO_URL: url + BASE,
        AIRTELTIGO_TOKEN_URL: `${url}/v1/oauth/accesstoken`,
      }),

      kindOf: ({ method, path }) =>
        ({
          'POST /v1/oauth/accesstoken': 'token',
          [`POST ${BASE}/transactions/type/merchantpay`]: 'request',
          [`GET ${BASE}/responses`]: 'status',
          [`GET ${BASE}/requeststates`]: 'requestState',
          [`GET ${BASE}/transactions`]: 'transaction',
        })[`${method} ${method === 'GET' ? path.replace(/\/[^/]*$/, '') : path}`],

      token: ({ headers, raw }) =>
        headers.authorization === basic(keys.AIRTELTIGO_CLIENT_ID, keys.AIRTELTIGO_CLIENT_SECRET) &&
        raw === 'grant_type=client_credentials'
          ? { status: 200, body: { access_token: state.issueToken(), expires_in: '3600' } }
          : unauthorised,

      request: signedIn(({ headers, body }) => {
        const ref = headers['x-correlationid'];
        const msisdn = body.debitParty?.find(({ key }) => key === 'msisdn')?.value;
        // As in the standard's OpenAPI file, trailing zeros are refused.
        if (typeof body.amount !== 'string' || !/^(0|[1-9]\d*)(\.\d{0,3}[1-9])?$/.test(body.amount)) {
          return gsmaError(400, 'validation', 'formatError');
        }
        if (body.currency !== 'GHS') return gsmaError(400, 'validation', 'currencyNotSupported');
        if (!/^\+233\d{9}$/.test(msisdn) || body.creditParty[0].value !== keys.AIRTELTIGO_MERCHANT_ACCOUNT) {
          return gsmaError(404, 'identification', 'identifierError');
        }
        if (state.find(ref)) return gsmaError(400, 'businessRule', 'duplicateRequest');

        const payment = state.prompt(ref, {
          msisdn: msisdn.slice(1),
          amount: body.amount,
          currency: body.currency,
          serverId: randomUUID(),
          callbackUrl: headers['x-callback-url'],
        });
        if (!answersAtOnce) return { status: 202, body: stateOf(payment) };
        return { status: 201, body: transactionOf(Object.assign(payment, { outcome: 'paid' })) };
      }),

      status: lookUp('ref', responseOf),
      requestState: lookUp('serverId', stateOf),
      transaction: lookUp('id', transactionOf),

      callbackFor: (payment) => ({
        url: payment.callbackUrl,
        method: 'PUT',
        headers: { 'x-correlationid': payment.ref },
        body: payment.outcome === 'paid' ? transactionOf(payment) : ERRORS[payment.outcome],
      }),
    };
  });
}
