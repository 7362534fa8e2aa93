import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TopUp, Transaction } from '@school-wallet/contract';
import { randomUUID } from 'expo-crypto';
import { Credentials } from '@/api/credentials';
import { ApiError, errorFromAnswer, isRefusal, messageOf, signedOut } from '@/api/errors';
import { walletCalls } from '@/api/wallets';
import { useSession } from '@/store/session';

export type Payment = TopUp | Transaction;
export type SendPayment = (key: string) => Promise<Payment>;
export type Outcome = { payment: Payment } | { refusal: ApiError };

export const isTopUp = (payment: Payment): payment is TopUp => 'target_wallet_id' in payment;

/** The payment was sent, and neither it nor the question about it was answered. */
export class UnknownOutcome extends ApiError {
  constructor(cause: unknown) {
    super('unreachable', messageOf(cause));
  }
}

let queue: Promise<unknown> = Promise.resolve();

/**
 * Runs a job on the signed-in account's slot, which holds the key of its one unsettled payment and outlives
 * logout. Jobs take turns, since settling a payment that is still on its way would cancel it.
 */
function withSlot<Result>(job: (slot: string) => Promise<Result>): Promise<Result> {
  const userId = useSession.getState().account?.userId;
  const result = queue.then(() => {
    if (!userId || userId !== useSession.getState().account?.userId) throw signedOut();
    return job(`payment:${userId}`);
  });
  queue = result.catch(() => {});
  return result;
}

async function settle(slot: string, key: string): Promise<Outcome> {
  const { status, body } = await walletCalls.settle(key);
  await AsyncStorage.removeItem(slot);
  return status < 300 ? { payment: body as Payment } : { refusal: errorFromAnswer(status, body) };
}

async function settleSaved(slot: string): Promise<Outcome | null> {
  const key = await AsyncStorage.getItem(slot);
  return key ? settle(slot, key) : null;
}

/** What became of a payment whose answer never came, or null when there is none. */
export const settleEarlierPayment = () => withSlot(settleSaved);

/** Sends a payment at most once. If an earlier one turns out to have gone through, answers with that instead. */
export function pay(send: SendPayment): Promise<{ payment: Payment; earlier: boolean }> {
  return withSlot(async (slot) => {
    const session = Credentials.current;
    const unknown = (cause: unknown) => Promise.reject(new UnknownOutcome(cause));
    const earlier = await settleSaved(slot).catch(unknown);
    if (earlier && 'payment' in earlier) return { ...earlier, earlier: true };

    const key = randomUUID();
    await AsyncStorage.setItem(slot, key);
    let outcome: Outcome;
    try {
      outcome = { payment: await send(key) };
      await AsyncStorage.removeItem(slot);
    } catch (error) {
      if (isRefusal(error)) {
        await AsyncStorage.removeItem(slot);
        throw error;
      }
      // Asked under another account, the key would read as never sent.
      session?.assertCurrent();
      outcome = await settle(slot, key).catch(unknown);
    }
    if ('refusal' in outcome) throw outcome.refusal;
    return { ...outcome, earlier: false };
  });
}
