import { formatMoney, SECOND_MS, tillApi, type InputOf, type ResponseOf } from '@school-wallet/contract';
import { useEffect, useState } from 'react';
import { call, Failure, isUncertain, newKey } from '../api/client';
import { queryClient } from '../api/queries';
import { unsettledPayment } from '../api/stored';
import type { Tone } from '../parts/Layout';

const PATIENCE_MS = 10 * SECOND_MS;

export type Purchase = InputOf<typeof tillApi.purchase>['body'];
type Refund = InputOf<typeof tillApi.refund>['body'];
type Receipt = ResponseOf<typeof tillApi.refund> & { student_name?: string };

/** What is saved before a payment is sent. The band's PIN is no part of it. */
interface Payment {
  key: string;
  kind: 'purchase' | 'refund';
  amountMinor: number;
}

export interface Outcome {
  tone: Tone;
  headline: string;
  detail: string;
  /** While the outcome is open, the till takes no other payment. */
  open?: true;
  retry?(): void;
  wrongPin?: boolean;
}

const WORDS = {
  purchase: { done: 'Paid', refused: 'Not paid' },
  refund: { done: 'Refunded', refused: 'Not refunded' },
};

const waiting = ({ amountMinor }: Payment): Outcome => ({
  tone: 'quiet',
  headline: 'One moment…',
  detail: formatMoney(amountMinor),
  open: true,
});

/** Learns what became of a payment from its key alone. One that never arrived is cancelled for good. */
async function settle({ key }: Payment): Promise<Receipt> {
  const { status, body } = await call(tillApi.settle, { body: { key } }, { patienceMs: PATIENCE_MS });
  if (status >= 300) throw Failure.of(status, body);
  return body as Receipt;
}

async function follow(
  payment: Payment,
  send: () => Promise<Receipt>,
  show: (outcome: Outcome) => void,
  repeated = false,
): Promise<void> {
  const [words, amount] = [WORDS[payment.kind], formatMoney(payment.amountMinor)];
  const unknown = { tone: 'warning', headline: `No answer for ${amount}` } as const;
  try {
    const { student_name, reference } = await send();
    const detail = [student_name, `Reference ${reference}`].filter(Boolean).join(' · ');
    show({ tone: 'good', headline: `${words.done} ${amount}`, detail });
  } catch (error) {
    if (isUncertain(error)) {
      const retry = () => {
        show(waiting(payment));
        void follow(payment, send, show, true);
      };
      const advice = 'It may have gone through. Try again to find out: it cannot be counted twice.';
      const unrecognised = error instanceof Failure && error.code === 'unrecognised';
      const detail = unrecognised ? `${error.message} ${advice}` : advice;
      return show({ ...unknown, detail, open: true, retry });
    }
    const { status, message, code } = error as Failure;
    show(
      repeated && status === 401
        ? { ...unknown, detail: `${message} Then look for this payment in today's sales.` }
        : {
            tone: 'bad',
            headline: `${words.refused}: ${amount}`,
            detail: message,
            wrongPin: code === 'wrong_pin',
          },
    );
  }
  // Another tab may have saved a payment of its own since.
  if (leftOver()?.key === payment.key) unsettledPayment.set(null);
  void queryClient.invalidateQueries();
}

const leftOver = () => JSON.parse(unsettledPayment.get() ?? 'null') as Payment | null;

export function usePayments() {
  const [interrupted] = useState(leftOver);
  const [outcome, setOutcome] = useState(interrupted && waiting(interrupted));
  const [lastPurchase, setLastPurchase] = useState<Omit<Purchase, 'pin'>>();
  useEffect(() => {
    if (interrupted) void follow(interrupted, () => settle(interrupted), setOutcome, true);
  }, [interrupted]);

  function start(kind: Payment['kind'], body: Purchase | Refund): void {
    const payment = { key: newKey(), kind, amountMinor: body.amount_minor };
    unsettledPayment.set(JSON.stringify(payment));
    setOutcome(waiting(payment));
    const options = { key: payment.key, patienceMs: PATIENCE_MS };
    void follow(payment, () => call(tillApi[kind], { body }, options), setOutcome);
  }

  return {
    outcome,
    clear: () => setOutcome(null),
    /** The sale to offer again, so that only the PIN is retyped. */
    needingPin: outcome?.wrongPin ? lastPurchase : undefined,
    charge({ pin, ...purchase }: Purchase) {
      setLastPurchase(purchase);
      start('purchase', { ...purchase, pin });
    },
    refund: (refund: Refund) => start('refund', refund),
  };
}
