// A scripted backend under axios. The browser tests run the same screens against the real one.
// A request or a scripted answer that breaks the contract fails the test in which it was sent.
import { ERRORS } from '@school-wallet/contract';
import { breachesInAnswer, breachesInRequest } from './contract';

class Answer {
  constructor(
    readonly status,
    readonly body,
  ) {}
}

class UncheckedAnswer extends Answer {}

const answer = (status, body) => new Answer(status, body);

/** An answer that is meant to be outside the contract: a proxy's page, or a newer server's words. */
export const outsideContract = (status, body) => new UncheckedAnswer(status, body);

export const refusal = (code, details = {}, message = ERRORS[code].message) =>
  answer(ERRORS[code].status, { error: { code, message, details } });

export const noAnswer = () => Promise.reject(new Error('Network Error'));

const handlers = new Map();
let requests = [];
const breaches = [];

export const server = {
  /** `route` is like "GET /me". `reply` is a body, `answer()`, `refusal()` or a function of the request. */
  on: (route, reply) => void handlers.set(route, reply),
  requests: (route) => requests.filter((request) => !route || request.route === route),
  takeBreaches: () => breaches.splice(0),

  reset() {
    handlers.clear();
    requests = [];
  },

  async adapter(config) {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params,
      body: config.data && JSON.parse(config.data),
      token: config.headers.get('Authorization')?.replace('Bearer ', ''),
      key: config.headers.get('Idempotency-Key'),
    };
    requests.push(request);
    // Noted rather than thrown, because the app would take an error for a lost connection.
    breaches.push(...breachesInRequest(request));
    const handler = handlers.has(request.route) ? handlers.get(request.route) : refusal('not_found');
    const reply = typeof handler === 'function' ? await handler(request) : handler;
    const { status, body } = reply instanceof Answer ? reply : answer(reply === undefined ? 204 : 200, reply);
    const settled = requests.find(({ key }) => key && key === request.body?.key);
    if (!(reply instanceof UncheckedAnswer))
      breaches.push(...breachesInAnswer(request, status, body, settled));
    return { status, data: JSON.stringify(body), headers: {}, config };
  },
};
