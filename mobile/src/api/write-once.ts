// Gives each write its Idempotency-Key, so that one sent again after no answer takes effect once.
import { PayOnce, walletApi, type Attempt, type Payer } from '@school-wallet/contract';
import { randomUUID } from 'expo-crypto';
import { MESSAGES } from '@/constants/messages';
import type { Credentials } from './credentials';
import { ApiError, errorFromAnswer, hasCode, isFinalRefusal, isRefusal } from './errors';
import { send } from './transport';

type SendUnder = (key: string) => Promise<unknown>;

export function payOnceFor<Note>(session: Credentials, saved: Payer<Note>['saved']): PayOnce<Note> {
  async function settle(key: string) {
    // Keys belong to an account. Under another one, the server would say that this was never sent.
    session.assertCurrent();
    const answer = await session.authorise((token) =>
      send(walletApi.settlePayment, { body: { key } }, { token }),
    );
    session.assertCurrent();
    return answer;
  }
  return new PayOnce({ saved, settle, newKey: randomUUID, errorOf: errorFromAnswer, isRefusal });
}

function inMemory(kept: Attempt<string> | null = null) {
  return {
    read: () => kept,
    write: (attempt: Attempt<string>) => void (kept = attempt),
    remove: () => void (kept = null),
  };
}

/** Ends as the write would have, had its answer arrived. */
export type Replay = () => Promise<unknown>;

/** A write got no answer, and settling it failed too. `learn` asks again, and answers null while that is still so. */
export class Unanswered extends ApiError {
  constructor(
    { code, message, status, details }: ApiError,
    readonly learn: () => Promise<Replay | null>,
  ) {
    super(code, message, status, details);
  }
}

/** The server's words for a write that never arrived speak of a payment. */
const reworded = (error: unknown) =>
  hasCode(error, 'payment_cancelled') ? new ApiError('unreachable', MESSAGES.neverArrived) : error;

function createWriter(session: Credentials) {
  const saved = inMemory();
  const writes = payOnceFor(session, saved);

  async function learn(attempt: Attempt<string>): Promise<Replay | null> {
    // Asked by its own key, since a later write may have taken its place in `saved`.
    const outcome = await payOnceFor(session, inMemory(attempt)).learn();
    if (!outcome || outcome.state === 'unknown') return null;
    return async () => {
      await writes.acknowledge(attempt.key);
      if (outcome.state !== 'done') throw reworded(outcome.error);
      return outcome.answer;
    };
  }

  return (asked: string, sendUnder: SendUnder) =>
    writes.submit(asked, sendUnder).catch((error: unknown) => {
      const attempt = saved.read();
      if (attempt?.note !== asked || !(error instanceof ApiError)) throw reworded(error);
      throw new Unanswered(error, () => learn(attempt));
    });
}

const writers = new WeakMap<Credentials, ReturnType<typeof createWriter>>();

/** For a write that moves no money. `asked` may hold a PIN, so it is never stored and goes with the session. */
export function submitOnce(session: Credentials, asked: string, sendUnder: SendUnder): Promise<unknown> {
  const submit = writers.get(session) ?? createWriter(session);
  writers.set(session, submit);
  return submit(asked, sendUnder);
}

let unanswered: Attempt<string> | null = null;

/** For a caller who may not settle keys. The same write is sent under the same key until it has an answer. */
export async function repeatUnderOneKey(asked: string, sendUnder: SendUnder): Promise<unknown> {
  const attempt = unanswered?.note === asked ? unanswered : { key: randomUUID(), note: asked };
  unanswered = attempt;
  try {
    const answer = await sendUnder(attempt.key);
    if (unanswered === attempt) unanswered = null;
    return answer;
  } catch (error) {
    if (unanswered === attempt && isFinalRefusal(error)) unanswered = null;
    throw error;
  }
}
