import type { Endpoint, InputOf, ResponseOf } from '@school-wallet/contract';
import { randomUUID } from 'expo-crypto';
import { Credentials } from './credentials';
import { signedOut } from './errors';
import { send, type Input } from './transport';
import { repeatUnderOneKey, submitOnce } from './write-once';

interface Options {
  /** The Idempotency-Key, for a caller that keeps its own or whose write is not a user's submission. */
  key?: string;
}
type Arguments<E extends Endpoint> = keyof InputOf<E> extends never
  ? []
  : [input: InputOf<E>, options?: Options];

/** Makes one call of the contract. Rejects with an ApiError. */
export function call<E extends Endpoint>(endpoint: E, ...rest: Arguments<E>): Promise<ResponseOf<E>> {
  const [input = {}, { key } = {}] = rest as [Input?, Options?];
  // Taken now: a write may wait for its turn, and must not then be sent as the next user.
  const session = Credentials.current;
  const sendUnder = (chosen?: string) => sendAs(session, endpoint, input, chosen);
  if (endpoint.method === 'GET' || key) return sendUnder(key);
  const asked = JSON.stringify([endpoint.method, endpoint.path, input]);
  // The server settles keys only for a user who is signed in and has replaced their temporary password.
  const canSettle = session && endpoint.access !== 'public' && !endpoint.duringSetup;
  const answer = canSettle ? submitOnce(session, asked, sendUnder) : repeatUnderOneKey(asked, sendUnder);
  return answer as Promise<ResponseOf<E>>;
}

async function sendAs<E extends Endpoint>(
  session: Credentials | null,
  endpoint: E,
  input: Input,
  key?: string,
): Promise<ResponseOf<E>> {
  if (endpoint.access === 'public') return send(endpoint, input, { key });
  if (!session) throw signedOut();
  session.assertCurrent();
  const answer = await session.authorise((token) => send(endpoint, input, { token, key }));
  // An answer for the last user must not reach the next one's screen or cache.
  session.assertCurrent();
  return answer;
}

/** For a write the app makes by itself, which neither waits for the user's writes nor holds them up. */
export const inBackground = (): Options => ({ key: randomUUID() });

export type BodyOf<E extends Endpoint> = InputOf<E> extends { body: infer Body } ? Body : never;
