import { formatMoney, TOPUP_FAILURES } from '@school-wallet/contract';
import { hasCode, messageOf } from '@/api/errors';
import type { Tone } from '@/constants/theme';
import { describePayment, isFailedTopUp, isTopUp } from '@/services/payments';
import type { EarlierPayment, PaymentNote } from '@/store/earlier-payment';

/** A button that moves money repeats the amount as soon as there is one. */
export const withAmount = (verb: string, minor: number | undefined) =>
  minor ? `${verb} ${formatMoney(minor)}` : verb;

/** Options for `setValue`, so that a tapped shortcut is treated as if it had been typed. */
export const AS_TYPED = { shouldDirty: true, shouldValidate: true };

/** The server's figures where there are some, since a network may have collected another amount. */
function factsOf(earlier: EarlierPayment): PaymentNote | null {
  if (earlier.state !== 'done') return earlier.note;
  const { payment, note } = earlier;
  if (isTopUp(payment))
    return {
      kind: 'topup',
      amountMinor: payment.paid_minor ?? payment.amount_minor,
      recipient: note?.recipient ?? null,
    };
  const kind = payment.type === 'purchase' ? 'purchase' : 'transfer';
  return { kind, amountMinor: payment.amount_minor, recipient: payment.counterparty };
}

/** What a notice says of a payment whose answer was lost. */
export function describeEarlier(
  earlier: EarlierPayment,
  holdsForm = false,
): { tone: Tone; title: string; message: string } {
  const what = describePayment(factsOf(earlier));
  const failed = (message: string) =>
    ({ tone: 'info', title: `Your ${what} did not go through`, message }) as const;
  if (earlier.state === 'refused')
    return failed(hasCode(earlier.error, 'payment_cancelled') ? 'No money moved.' : messageOf(earlier.error));
  if (earlier.state !== 'done') {
    const message = "We don't know yet. Trying again is safe: we check first, so you won't pay twice.";
    return { tone: 'warning', title: `Your ${what} may have been sent`, message };
  }

  const { payment } = earlier;
  if (isFailedTopUp(payment)) return failed(payment.failure_message ?? TOPUP_FAILURES.other);
  const open = isTopUp(payment) && payment.status !== 'success';
  const advice = open ? 'View it before you start another.' : 'There is no need to send it again.';
  return {
    tone: holdsForm ? 'warning' : 'info',
    title: `Your earlier ${what} ${open ? 'reached us' : 'went through'}`,
    message: holdsForm ? 'Nothing new has been sent. To send another, dismiss this first.' : advice,
  };
}
