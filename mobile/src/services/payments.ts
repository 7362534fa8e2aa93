// Makes sure that a payment is made at most once. Its idempotency key is saved before it is sent. If no answer
// comes, the key is "settled": the server repeats its first answer, or cancels the key if it never saw it.
import { TOPUP_FAILURES, type TopUp } from '@school-wallet/contract';
import { randomUUID } from 'expo-crypto';
import { Credentials } from '@/api/credentials';
import { ApiError, errorFromAnswer, hasCode, isRefusal, messageOf, signedOut } from '@/api/errors';
import { topUpCalls } from '@/api/topups';
import { walletCalls } from '@/api/wallets';
import { useEarlierPaymentStore, type EarlierPayment, type Payment } from '@/store/earlier-payment';
import { useSession } from '@/store/session';
import { saved } from './saved/saved';

export type SendPayment = (key: string) => Promise<Payment>;
type Outcome = { payment: Payment } | { refusal: ApiError };

export const isTopUp = (payment: Payment): payment is TopUp => 'target_wallet_id' in payment;

/** A payment got no answer, and settling it failed too. It may or may not have gone through. */
export class UnknownOutcome extends ApiError {
  constructor(cause: unknown) {
    super('unreachable', messageOf(cause));
  }
}

let queue: Promise<unknown> = Promise.resolve();

/**
 * Runs a job for the signed-in user once every earlier job has ended. Jobs must not overlap, because settling a
 * payment that is still on its way would cancel it.
 */
function inTurn<Result>(job: (userId: string) => Promise<Result>): Promise<Result> {
  const userId = useSession.getState().account?.userId;
  const result = queue.then(() => {
    if (!userId || userId !== useSession.getState().account?.userId) throw signedOut();
    return job(userId);
  });
  queue = result.catch(() => {});
  return result;
}

/** Safe to repeat: a key's answer never changes. */
async function settle(key: string): Promise<Outcome> {
  const { status, body } = await walletCalls.settle(key);
  return status < 300 ? { payment: body as Payment } : { refusal: errorFromAnswer(status, body) };
}

async function settleSaved(userId: string): Promise<EarlierPayment | null> {
  const key = await saved.paymentKey(userId).read();
  if (!key) return null;
  const failed = (failure: string) => ({ userId, key, failure });
  const outcome = await settle(key);
  if ('refusal' in outcome) {
    const { refusal } = outcome;
    return failed(hasCode(refusal, 'payment_cancelled') ? 'No money moved.' : outcome.refusal.message);
  }
  // A top-up's first answer says only that it started.
  const payment = isTopUp(outcome.payment) ? await topUpCalls.get(outcome.payment.id) : outcome.payment;
  return isTopUp(payment) && payment.status === 'failed'
    ? failed(payment.failure_message ?? TOPUP_FAILURES.other)
    : { userId, key, payment };
}

const tell = (earlier: EarlierPayment | null) => useEarlierPaymentStore.setState({ earlier });

async function forget(userId: string): Promise<void> {
  await saved.paymentKey(userId).remove();
  tell(null);
}

/** Learns what became of a payment whose answer never came. Its key stays until the user has been told. */
export const settleEarlierPayment = () =>
  inTurn(async (userId) => {
    const earlier = await settleSaved(userId);
    tell(earlier);
    return earlier;
  });

/** The user has seen the outcome, so the next payment is meant as a new one. */
export function acknowledgeEarlierPayment(key: string): Promise<void> {
  tell(null);
  return inTurn(async (userId) => {
    if ((await saved.paymentKey(userId).read()) === key) await forget(userId);
  });
}

/**
 * Settles any earlier payment, then sends this one. When the user is trying the same payment again, `retriedKey`
 * is the key of the last try. If a different payment went through and the user has not yet seen that, this sends
 * nothing and resolves with null.
 */
export function pay(send: SendPayment, retriedKey?: string): Promise<Payment | null> {
  return inTurn(async (userId) => {
    const session = Credentials.current;
    const unknown = (cause: unknown) => Promise.reject(new UnknownOutcome(cause));
    const earlier = await settleSaved(userId).catch(unknown);
    if (earlier && 'payment' in earlier) {
      if (earlier.key !== retriedKey) {
        tell(earlier);
        return null;
      }
      await forget(userId);
      return earlier.payment;
    }

    const key = randomUUID();
    await saved.paymentKey(userId).write(key);
    tell(null);
    const outcome = await send(key).then(
      (payment): Outcome => ({ payment }),
      (error: ApiError) => {
        if (isRefusal(error)) return { refusal: error };
        // Keys belong to an account. Under another one, the server would say that this was never sent.
        session?.assertCurrent();
        return settle(key).catch(unknown);
      },
    );
    await forget(userId);
    if ('refusal' in outcome) throw outcome.refusal;
    return outcome.payment;
  });
}
