import { basic, bearerOf, startNetwork } from './network';
import { HTML_PAGE } from './server';

const REQUESTS = '/collection/v1_0/requesttopay';
const UUID_V4 = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
const REASONS = { declined: 'APPROVAL_REJECTED', short: 'NOT_ENOUGH_FUNDS' };
const error = (status, code) => ({ status, body: { code, message: code } });

function statusOf({ outcome, amount, currency, id, sent, reason, echoed = sent.externalId }) {
  const status = { pending: 'PENDING', created: 'CREATED', paid: 'SUCCESSFUL' }[outcome] ?? 'FAILED';
  return {
    ...sent,
    externalId: echoed,
    amount,
    currency,
    status,
    ...(status === 'SUCCESSFUL' && { financialTransactionId: id }),
    ...(status === 'FAILED' && { reason: reason ?? REASONS[outcome] }),
  };
}

export function startMtn({ sandbox = false } = {}) {
  const keys = {
    MTN_SUBSCRIPTION_KEY: 'mtn-subscription-key',
    MTN_API_USER: 'mtn-api-user',
    MTN_API_KEY: 'mtn-api-key',
  };
  const isSubscribed = (call) => call.headers['ocp-apim-subscription-key'] === keys.MTN_SUBSCRIPTION_KEY;

  return startNetwork((state) => {
    const signedIn = (handle) => (call) => {
      if (!isSubscribed(call) || !(state.ageOf(bearerOf(call)) < 3_600_000)) return { status: 401 };
      if (call.headers['x-target-environment'] !== (sandbox ? 'sandbox' : 'mtnghana')) {
        return error(500, 'NOT_ALLOWED_TARGET_ENVIRONMENT');
      }
      return handle(call);
    };

    return {
      env: (url) => ({ ...keys, MTN_URL: url, MTN_ENVIRONMENT: sandbox ? 'sandbox' : 'production' }),

      kindOf({ method, path }) {
        if (method === 'POST') return { '/collection/token/': 'token', [REQUESTS]: 'request' }[path];
        return path.startsWith(`${REQUESTS}/`) ? 'status' : undefined;
      },

      token(call) {
        if (!isSubscribed(call)) return { status: 401, body: { statusCode: 401, message: 'Access denied' } };
        if (call.raw) return { status: 400 };
        if (call.headers.authorization !== basic(keys.MTN_API_USER, keys.MTN_API_KEY)) {
          return { status: 500, body: { error: 'login_failed' } };
        }
        return {
          status: 200,
          body: { access_token: state.issueToken(), token_type: 'access_token', expires_in: 3600 },
        };
      },

      request: signedIn(({ headers, body }) => {
        const ref = headers['x-reference-id'];
        const texts = [body.payerMessage, body.payeeNote];
        if (!UUID_V4.test(ref) || headers['x-callback-url'] === '') return { status: 400 };
        if (typeof body.amount !== 'string' || !/^\d+(\.\d\d?)?$/.test(body.amount)) return { status: 400 };
        if (texts.some((text) => !text)) return error(500, 'INTERNAL_PROCESSING_ERROR');
        if (texts.some((text) => text.length > 160 || /['&]/.test(text))) return { status: 400 };
        if (texts.some((text) => /[^\w .,:/+=@-]/.test(text))) return HTML_PAGE;
        if (body.currency !== (sandbox ? 'EUR' : 'GHS')) return error(500, 'INVALID_CURRENCY');
        if (state.find(ref)) return error(409, 'RESOURCE_ALREADY_EXIST');

        const isPayer = body.payer.partyIdType === 'MSISDN' && /^233\d{9}$/.test(body.payer.partyId);
        state.prompt(ref, {
          msisdn: body.payer.partyId,
          amount: body.amount,
          currency: body.currency,
          sent: body,
          callbackUrl: headers['x-callback-url'],
          ...(!isPayer && { outcome: 'failed', reason: 'PAYER_NOT_FOUND' }),
        });
        return { status: 202 };
      }),

      status: signedIn(({ path }) => {
        const payment = state.find(path.split('/').pop());
        return payment ? { status: 200, body: statusOf(payment) } : error(404, 'RESOURCE_NOT_FOUND');
      }),

      callbackFor: (payment) => ({
        url: payment.callbackUrl,
        method: 'PUT',
        headers: {},
        body: statusOf(payment),
      }),
    };
  });
}
