import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@school-wallet/contract';
import { hasCode } from '@/api/errors';
import { Button, Inline, Notice } from '@/components/common';
import { resultRoute, useEarlierPayment } from '@/hooks/payments/payment';
import { isTopUp } from '@/services/payments';

/** For both Homes: tells what became of a payment whose answer was lost. */
export function EarlierPaymentNotice() {
  const navigation = useNavigation();
  const { outcome, dismiss } = useEarlierPayment();
  if (!outcome) return null;
  const close = <Button label="Dismiss" variant="link" compact onPress={dismiss} />;

  if ('refusal' in outcome) {
    const { refusal } = outcome;
    return (
      <Notice
        title="Your last payment did not go through"
        message={hasCode(refusal, 'payment_cancelled') ? 'No money moved.' : outcome.refusal.message}
      >
        <Inline>{close}</Inline>
      </Notice>
    );
  }

  const { payment } = outcome;
  const amount = formatMoney(payment.amount_minor);
  return (
    <Notice
      title={
        isTopUp(payment)
          ? `Your top-up request for ${amount} reached us`
          : `Your payment of ${amount} went through`
      }
      message="There is no need to send it again."
    >
      <Inline gap="base" wrap>
        <Button
          label="View it"
          variant="link"
          compact
          onPress={() => navigation.navigate(...resultRoute(payment))}
        />
        {close}
      </Inline>
    </Notice>
  );
}
