// Runs payments through `PayOnce`, and keeps the store that the notices read in step with the saved payment.
import { formatMoney, type AttemptOutcome, type PayOnce, type TopUp } from '@school-wallet/contract';
import { Credentials } from '@/api/credentials';
import { ApiError, hasCode, messageOf, signedOut } from '@/api/errors';
import { topUpCalls } from '@/api/topups';
import { payOnceFor } from '@/api/write-once';
import {
  useEarlierPaymentStore,
  type EarlierPayment,
  type Payment,
  type PaymentNote,
} from '@/store/earlier-payment';
import { useSession } from '@/store/session';
import { saved } from './saved/saved';

export type SendPayment = (key: string) => Promise<Payment>;

export const isTopUp = (payment: Payment): payment is TopUp => 'target_wallet_id' in payment;
export const isFailedTopUp = (payment: Payment): payment is TopUp & { status: 'failed' } =>
  isTopUp(payment) && payment.status === 'failed';

/** As in "payment of GHS 9.00 to Ama Owusu". */
export function describePayment(note: PaymentNote | null): string {
  if (!note) return 'last payment';
  const [noun, link] = note.kind === 'topup' ? ['top-up', 'for'] : ['payment', 'to'];
  return `${noun} of ${formatMoney(note.amountMinor)}${note.recipient ? ` ${link} ${note.recipient}` : ''}`;
}

/** A payment got no answer, and settling it failed too. It may or may not have gone through. */
export class UnknownOutcome extends ApiError {
  constructor(cause: unknown) {
    super('unreachable', messageOf(cause));
  }
}

const routines = new WeakMap<Credentials, PayOnce<PaymentNote | null>>();

function currentPayer() {
  const session = Credentials.current;
  const userId = useSession.getState().account?.userId;
  if (!session || !userId) throw signedOut();
  const payOnce = routines.get(session) ?? payOnceFor(session, saved.payment(userId));
  routines.set(session, payOnce);
  return { session, userId, payOnce };
}

const told = () => useEarlierPaymentStore.getState().earlier;

function tell(earlier: EarlierPayment | null): void {
  // An outcome that has been learned stays known when the connection drops again.
  if (earlier?.state === 'unknown' && told()?.key === earlier.key) return;
  useEarlierPaymentStore.setState({ earlier });
}

/** A top-up's first answer says only that it started, so the server is asked how it stands now. */
async function upToDate(
  userId: string,
  outcome: AttemptOutcome<PaymentNote | null>,
): Promise<EarlierPayment> {
  const attempt = { userId, key: outcome.key, note: outcome.note };
  if (outcome.state !== 'done') return { ...attempt, state: outcome.state, error: outcome.error };
  const first = outcome.answer as Payment;
  try {
    return { ...attempt, state: 'done', payment: isTopUp(first) ? await topUpCalls.get(first.id) : first };
  } catch (error) {
    return { ...attempt, state: 'unknown', error };
  }
}

/** Learns what became of a payment whose answer never came. It stays saved until the user has been told. */
export async function settleEarlierPayment(): Promise<EarlierPayment | null> {
  const { session, userId, payOnce } = currentPayer();
  // Told before the server is asked, which is slow on a weak signal.
  const attempt = await saved.payment(userId).read();
  if (attempt) tell({ ...attempt, userId, state: 'unknown', error: null });
  const outcome = await payOnce.learn();
  const earlier = outcome && (await upToDate(userId, outcome));
  session.assertCurrent();
  tell(earlier);
  return earlier;
}

/** The user has seen the outcome, so the next payment is meant as a new one. */
export async function acknowledgeEarlierPayment(key: string): Promise<void> {
  tell(null);
  await currentPayer().payOnce.acknowledge(key);
  if (told()?.key === key) tell(null);
}

/**
 * Settles any earlier payment, then sends this one. When the user is trying the same payment again, `retriedKey`
 * is the key of the last try. If a different payment went through and the user has not yet seen that, this sends
 * nothing and resolves with null.
 */
export async function pay(
  note: PaymentNote,
  send: SendPayment,
  retriedKey?: string,
): Promise<Payment | null> {
  const { session, userId, payOnce } = currentPayer();
  const outcome = await payOnce.pay(note, async (key) => {
    session.assertCurrent();
    tell(null);
    return send(key);
  });
  if (outcome.state === 'done' && !outcome.isEarlier) return outcome.answer as Payment;
  if (outcome.state === 'refused') throw naming(note, outcome.error);

  const earlier = await upToDate(userId, outcome);
  session.assertCurrent();
  if (earlier.state === 'done' && (earlier.key === retriedKey || isFailedTopUp(earlier.payment))) {
    await acknowledgeEarlierPayment(earlier.key);
    session.assertCurrent();
    return isFailedTopUp(earlier.payment) ? pay(note, send) : earlier.payment;
  }
  tell(earlier);
  if (earlier.state === 'done') return null;
  // If the earlier outcome had already been learned, it is only the connection that failed.
  throw told()?.state === 'unknown' ? new UnknownOutcome(earlier.error) : earlier.error;
}

/** The server cannot name a payment that never reached it. */
function naming(note: PaymentNote, refusal: unknown): unknown {
  if (!hasCode(refusal, 'payment_cancelled')) return refusal;
  const message = `Your ${describePayment(note)} did not go through. No money moved.`;
  return new ApiError(refusal.code, message, refusal.status);
}
