import { useNavigation } from '@react-navigation/native';
import type { TopUp } from '@school-wallet/contract';
import { useEffect } from 'react';
import { Button, Inline, Notice } from '@/components/common';
import {
  acknowledge,
  useEarlierPayment,
  useSettleOnFocus,
  type SentPayment,
} from '@/hooks/payments/earlier-payment';
import { resultRoute } from '@/hooks/payments/payment';
import { useOnline } from '@/store/connection';
import { describeEarlier } from './wording';

interface Props {
  /** Above a payment form's button. The form sends nothing until a payment that went through is dismissed. */
  inForm?: SentPayment;
  /** The top-ups that have a row on this screen. A row tells more than the notice, and takes its place. */
  listed?: TopUp[];
}

/** Tells what is known of a payment whose answer was lost. */
export function EarlierPaymentNotice({ inForm, listed }: Props) {
  const navigation = useNavigation();
  const online = useOnline();
  const { settle, isSettling } = useSettleOnFocus();
  const earlier = useEarlierPayment();
  const payment = earlier?.state === 'done' ? earlier.payment : undefined;
  const keyOfRow = listed?.some(({ id }) => id === payment?.id) ? earlier?.key : undefined;
  useEffect(() => {
    if (keyOfRow) acknowledge(keyOfRow);
  }, [keyOfRow]);
  if (!earlier || keyOfRow) return null;

  return (
    <Notice {...describeEarlier(earlier, inForm !== undefined)}>
      <Inline gap="base" wrap>
        {payment && (
          <Button
            label="View it"
            variant="link"
            compact
            onPress={() => {
              inForm?.onOpened();
              acknowledge(earlier.key);
              navigation.navigate(...resultRoute(payment));
            }}
          />
        )}
        {earlier.state === 'unknown' ? (
          <Button
            label="Check again"
            variant="link"
            compact
            disabled={!online}
            loading={isSettling}
            onPress={settle}
          />
        ) : (
          <Button label="Dismiss" variant="link" compact onPress={() => acknowledge(earlier.key)} />
        )}
      </Inline>
    </Notice>
  );
}
