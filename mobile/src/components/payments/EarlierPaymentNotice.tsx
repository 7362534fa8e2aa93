import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@school-wallet/contract';
import { Button, Inline, Notice } from '@/components/common';
import { useKnownWallets } from '@/hooks/account/wallets';
import { resultRoute, useEarlierPayment, useSettleOnFocus } from '@/hooks/payments/payment';
import { isTopUp } from '@/services/payments';
import type { Payment } from '@/store/earlier-payment';

/** On a guardian's or student's Home, tells what became of a payment whose answer was lost. */
export function EarlierPaymentNotice() {
  useSettleOnFocus();
  const { earlier, acknowledge } = useEarlierPayment();
  if (!earlier) return null;
  if ('payment' in earlier) return <Arrived payment={earlier.payment} onSeen={acknowledge} />;
  return (
    <Notice title="Your last payment did not go through" message={earlier.failure}>
      <Inline>
        <Button label="Dismiss" variant="link" compact onPress={acknowledge} />
      </Inline>
    </Notice>
  );
}

/** On a payment form, warns that an earlier payment went through. The form sends nothing until it is dismissed. */
export function HeldBackNotice() {
  const { earlier, acknowledge } = useEarlierPayment();
  if (!earlier || !('payment' in earlier)) return null;
  return <Arrived payment={earlier.payment} onSeen={acknowledge} holdsForm />;
}

interface ArrivedProps {
  payment: Payment;
  onSeen: () => void;
  holdsForm?: boolean;
}

function Arrived({ payment, onSeen, holdsForm }: ArrivedProps) {
  const navigation = useNavigation();
  const wallets = useKnownWallets();
  const target = isTopUp(payment) ? wallets.find(payment.target_wallet_id) : undefined;
  const amount = formatMoney(payment.amount_minor);
  const what = isTopUp(payment)
    ? `top-up of ${amount}${target?.wardId ? ` for ${target.shortName}` : ''}`
    : `payment of ${amount} to ${payment.counterparty}`;
  const open = isTopUp(payment) && payment.status !== 'success';
  const advice = open ? 'View it before you start another.' : 'There is no need to send it again.';

  function view() {
    onSeen();
    navigation.navigate(...resultRoute(payment));
  }

  return (
    <Notice
      tone={holdsForm ? 'warning' : 'info'}
      title={`Your earlier ${what} ${open ? 'reached us' : 'went through'}`}
      message={
        holdsForm ? 'Nothing new has been sent. To send this one as well, dismiss this first.' : advice
      }
    >
      <Inline gap="base" wrap>
        <Button label="View it" variant="link" compact onPress={view} />
        <Button label="Dismiss" variant="link" compact onPress={onSeen} />
      </Inline>
    </Notice>
  );
}
