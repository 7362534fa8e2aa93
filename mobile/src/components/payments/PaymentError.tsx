import { ErrorNotice, Notice } from '@/components/common';
import { useEarlierPayment } from '@/hooks/payments/earlier-payment';
import { UnknownOutcome } from '@/services/payments';
import { describeEarlier } from './wording';

/** Says why confirming failed. After no answer it follows the saved payment, whose outcome may yet be learned. */
export function PaymentError({ error }: { error: Error | null }) {
  const earlier = useEarlierPayment();
  if (error instanceof UnknownOutcome && earlier) return <Notice {...describeEarlier(earlier)} />;
  return <ErrorNotice error={error} />;
}
