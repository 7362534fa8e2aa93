// A scripted backend under axios. The browser tests run the same screens against the real one.
import { ERRORS } from '@school-wallet/contract';

class Answer {
  constructor(
    readonly status,
    readonly body,
  ) {}
}

export const answer = (status, body) => new Answer(status, body);

export const refusal = (code, details = {}, message = ERRORS[code].message) =>
  answer(ERRORS[code].status, { error: { code, message, details } });

export const noAnswer = () => Promise.reject(new Error('Network Error'));

const handlers = new Map();
let requests = [];

export const server = {
  /** `route` is like "GET /me". `reply` is a body, `answer()`, `refusal()` or a function of the request. */
  on: (route, reply) => void handlers.set(route, reply),
  requests: (route) => requests.filter((request) => !route || request.route === route),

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
    const handler = handlers.has(request.route) ? handlers.get(request.route) : refusal('not_found');
    const reply = typeof handler === 'function' ? await handler(request) : handler;
    const { status, body } = reply instanceof Answer ? reply : answer(reply === undefined ? 204 : 200, reply);
    return { status, data: JSON.stringify(body), headers: {}, config };
  },
};
