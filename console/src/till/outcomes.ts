import { formatMoney, type AttemptOutcome, type ResponseOf, type tillApi } from '@school-wallet/contract';
import type { Failure } from '../api/client';
import type { Tone } from '../parts/Layout';
import type { Payment } from './payments';

type Receipt = ResponseOf<typeof tillApi.refund> & { student_name?: string };

/** What the seller is told. */
export interface Outcome {
  tone: Tone;
  headline: string;
  detail: string;
  /** While the outcome is open, the till takes no other payment. */
  open?: true;
  isOnItsWay?: true;
  wrongPin?: boolean;
}

const WORDS = {
  purchase: { noun: 'sale', done: 'Paid', refused: 'Not paid' },
  refund: { noun: 'refund', done: 'Refunded', refused: 'Not refunded' },
};

/** "sale of GHS 5.00" */
export const describePayment = ({ kind, amountMinor }: Payment) =>
  `${WORDS[kind].noun} of ${formatMoney(amountMinor)}`;

export const waiting = (payment?: Payment): Outcome => ({
  tone: 'quiet',
  headline: 'One moment…',
  detail: payment ? formatMoney(payment.amountMinor) : '',
  open: true,
  isOnItsWay: true,
});

export const notReady = ({ status, message }: Failure): Outcome => ({
  tone: 'bad',
  headline: 'Not ready',
  detail: status ? message : "Can't connect. The till keeps trying.",
  open: true,
});

export const notMade = ({ kind, amountMinor }: Payment, detail: string): Outcome => ({
  tone: 'bad',
  headline: `${WORDS[kind].refused}: ${formatMoney(amountMinor)}`,
  detail,
});

function adviceAfter({ status, message }: Failure): string {
  if (status === 401)
    return "It may have gone through, and this till's key no longer works. To find out, ask the school to replace the key, then change it here.";
  const advice = 'It may have gone through. The till keeps asking, and will say as soon as it knows.';
  return status ? `${message} ${advice}` : advice;
}

/** `heldBack` is a newer payment that was not sent, and which must not read as paid when the earlier one was. */
export function describeOutcome(attempt: AttemptOutcome<Payment>, heldBack?: Payment): Outcome {
  const { note } = attempt;
  const amount = formatMoney(note.amountMinor);
  const unknown = { tone: 'warning', headline: `No answer for ${amount}` } as const;
  const earlier = (ending: string) => `Enter it again. An earlier ${describePayment(note)} ${ending}.`;
  if (attempt.state === 'done') {
    const { student_name, reference } = attempt.answer as Receipt;
    const detail = [student_name, `Reference ${reference}`].filter(Boolean).join(' · ');
    return heldBack
      ? notMade(heldBack, earlier(`went through: ${detail}`))
      : { tone: 'good', headline: `${WORDS[note.kind].done} ${amount}`, detail };
  }
  const failure = attempt.error as Failure;
  if (attempt.state === 'unknown') return { ...unknown, detail: adviceAfter(failure), open: true };
  if (heldBack) return notMade(heldBack, earlier('did not go through'));
  if (note.tillUnknown && failure.code === 'payment_cancelled')
    return { ...unknown, detail: "It was sent under an earlier key. Look for it in that merchant's sales." };
  return { ...notMade(note, failure.message), wrongPin: failure.code === 'wrong_pin' };
}
