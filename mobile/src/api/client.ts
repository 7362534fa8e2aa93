import { MINUTE_MS, type Endpoint, type InputOf, type ResponseOf } from '@school-wallet/contract';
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

const RETRY_WINDOW_MS = 10 * MINUTE_MS;

// Only the latest is kept: after suspend, resume and suspend again, the third is a new wish, not a retry.
let unanswered: { request: string; session: Credentials | null; key: string; until: number } | undefined;

/** Makes one call of the contract. Rejects with an ApiError. */
export function call<E extends Endpoint>(endpoint: E, ...rest: Arguments<E>): Promise<ResponseOf<E>> {
  const [input = {}, { key } = {}] = rest as [Input?, Options?];
  return endpoint.method === 'GET' || key ? sendAsUser(endpoint, input, key) : submit(endpoint, input);
}

/** A write sent again after no answer keeps its key, so it takes effect once. */
async function submit<E extends Endpoint>(endpoint: E, input: Input): Promise<ResponseOf<E>> {
  const request = JSON.stringify([endpoint.method, endpoint.path, input]);
  const session = Credentials.current;
  if (unanswered?.request !== request || unanswered.session !== session || unanswered.until < Date.now()) {
    unanswered = { request, session, key: randomUUID(), until: Date.now() + RETRY_WINDOW_MS };
  }
  const attempt = unanswered;
  const answered = () => {
    if (unanswered === attempt) unanswered = undefined;
  };
  try {
    const answer = await sendAsUser(endpoint, input, attempt.key);
    answered();
    return answer;
  } catch (error) {
    if (isRefusal(error)) answered();
    throw error;
  }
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
