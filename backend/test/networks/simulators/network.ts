import { randomBytes } from 'node:crypto';
import { startServer } from './server';

/**
 * What the three simulators share: tokens, payments, a payer who answers prompts, and faults to inject.
 * They are written from the networks' documents, so they show that a client agrees with those, and no more.
 *
 * `describe(state)` gives a network's `kindOf(call)` (token, request, status or another name), a handler for
 * each kind, `callbackFor(payment, outcome)` and `env(url)`.
 */
export async function startNetwork(describe) {
  const payments = new Map();
  const tokens = new Map();
  const faults = [];
  const state = {
    find: (ref) => payments.get(ref.replaceAll('-', '').toLowerCase()),
    all: () => [...payments.values()],
    prompt(ref, details) {
      const answered = resolvers();
      const payment = { ref, outcome: 'pending', id: `${4100000 + payments.size}`, answered, ...details };
      payments.set(ref.replaceAll('-', '').toLowerCase(), payment);
      return payment;
    },
    issueToken() {
      const token = randomBytes(16).toString('hex');
      tokens.set(token, Date.now());
      return token;
    },
    /** Milliseconds since the token was issued; NaN for one that is not live. */
    ageOf: (token) => Date.now() - tokens.get(token),
  };
  const network = describe(state);

  const server = await startServer((call) => {
    const kind = (call.kind = network.kindOf(call));
    const proceed = () => (kind ? network[kind](call) : { status: 404 });
    const fault = faults.find((candidate) => candidate.kind === kind && candidate.times > 0);
    if (!fault) return proceed();
    fault.times -= 1;
    return typeof fault.answer === 'function' ? fault.answer(proceed, call) : fault.answer;
  });

  return {
    ...server,
    /** The backend's settings for this simulator. */
    env: network.env(server.url),
    /** One entry for each prompt that reached a phone. */
    prompts: state.all,
    promptFor: state.find,
    callsOf: (kind) => server.calls.filter((call) => call.kind === kind),
    expireTokens: () => tokens.clear(),

    /** Answers the next calls of a kind with `answer`, or with what `answer(proceed, call)` returns. */
    inject: (kind, answer, times = 1) => void faults.push({ kind, answer, times }),
    heal: () => void faults.splice(0),

    /** The payer's answer: `paid`, `declined` or `short`. `changes` alters what the network then reports. */
    settle(ref, outcome, changes = {}) {
      Object.assign(state.find(ref), { outcome }, changes).answered.resolve();
    },

    /** The callback that the network would send: `{ url, method, headers, body }`. */
    callbackFor: (ref, outcome) => network.callbackFor({ ...state.find(ref), ...(outcome && { outcome }) }),
  };
}

function resolvers() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}

export const basic = (user, password) => `Basic ${btoa(`${user}:${password}`)}`;
export const bearerOf = (call) => call.headers.authorization?.replace(/^Bearer /, '') ?? '';
