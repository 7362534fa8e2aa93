import { withRetryKeys, type Endpoint, type InputOf, type ResponseOf } from '@school-wallet/contract';
import { randomUUID } from 'expo-crypto';
import { Credentials } from './credentials';
import { isRefusal, signedOut } from './errors';
import { send, type Input } from './transport';

interface Options {
  /** The Idempotency-Key, for a caller that keeps its own or whose write is not a user's submission. */
  key?: string;
}
type Arguments<E extends Endpoint> = keyof InputOf<E> extends never
  ? []
  : [input: InputOf<E>, options?: Options];

const submit = withRetryKeys({ newKey: randomUUID, now: () => Date.now(), isRefusal });

/** Makes one call of the contract. Rejects with an ApiError. */
export function call<E extends Endpoint>(endpoint: E, ...rest: Arguments<E>): Promise<ResponseOf<E>> {
  const [input = {}, { key } = {}] = rest as [Input?, Options?];
  const sendUnder = (chosen?: string) => sendAsUser(endpoint, input, chosen);
  if (endpoint.method === 'GET' || key) return sendUnder(key);
  return submit([endpoint.method, endpoint.path, input], Credentials.current, sendUnder);
}

async function sendAsUser<E extends Endpoint>(
  endpoint: E,
  input: Input,
  key?: string,
): Promise<ResponseOf<E>> {
  if (endpoint.access === 'public') return send(endpoint, input, { key });
  const session = Credentials.current;
  if (!session) throw signedOut();
  const answer = await session.authorise((token) => send(endpoint, input, { token, key }));
  // An answer for the last user must not reach the next one's screen or cache.
  session.assertCurrent();
  return answer;
}

/** For a write the app makes by itself, which must not displace the user's unanswered one. */
export const inBackground = (): Options => ({ key: randomUUID() });

export type BodyOf<E extends Endpoint> = InputOf<E> extends { body: infer Body } ? Body : never;
