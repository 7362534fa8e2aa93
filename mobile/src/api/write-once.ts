// Gives each write its Idempotency-Key, so that one sent again after no answer takes effect once.
import { PayOnce, walletApi, type Attempt, type Payer } from '@school-wallet/contract';
import { randomUUID } from 'expo-crypto';
import type { Credentials } from './credentials';
import { errorFromAnswer, hasCode, isFinalRefusal, isRefusal, unreachable } from './errors';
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

function inMemory(): Payer<string>['saved'] {
  let kept: Attempt<string> | null = null;
  return { read: () => kept, write: (attempt) => void (kept = attempt), remove: () => void (kept = null) };
}

const writers = new WeakMap<Credentials, PayOnce<string>>();

/** For a write that moves no money. `asked` may hold a PIN, so it is never stored and goes with the session. */
export function submitOnce(session: Credentials, asked: string, sendUnder: SendUnder): Promise<unknown> {
  const writer = writers.get(session) ?? payOnceFor(session, inMemory());
  writers.set(session, writer);
  return writer.submit(asked, sendUnder).catch((error: unknown) => {
    // The write never arrived, and the server's words for that speak of a payment.
    throw hasCode(error, 'payment_cancelled') ? unreachable() : error;
  });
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
