import { ErrorNotice, Notice } from '@/components/common';
import { UnknownOutcome } from '@/services/payments';

export function PaymentError({ error }: { error: Error | null }) {
  if (!(error instanceof UnknownOutcome)) return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="danger"
      title={error.message}
      message="We don't know yet if this went through. Trying again is safe: we check first, so you won't pay twice."
    />
  );
}
