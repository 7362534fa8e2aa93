import { fields, formatMoney, type Confirmation } from '@school-wallet/contract';
import { useState } from 'react';
import { z } from 'zod';
import { hasCode, isRefusal, type ApiError } from '@/api/errors';
import { Button, Column, Notice, PasswordField, Sheet, Text, WriteButton } from '@/components/common';
import { useZodForm } from '@/hooks/common/forms';
import { useOrderPayment, type Order } from '@/hooks/payments/payment';
import { deviceKey } from '@/services/device-key';
import { whenOnline } from '@/store/connection';
import { useAccount } from '@/store/session';
import { PaymentError } from './PaymentError';

interface Props {
  order: Order;
  recipient: string;
  onClose: () => void;
  /** The server said no for a reason that confirming again will not cure. Close the sheet and show it. */
  onRefused: (refusal: ApiError) => void;
}

const LOCK_FAILED = "Your phone's lock did not confirm it. Enter your password instead.";
const schema = z.object({ password: fields.password });

/** Confirms a payment with the phone's lock or the password, sends it and opens the receipt. Open while rendered. */
export function ConfirmPaymentSheet({ order, recipient, onClose, onRefused }: Props) {
  const form = useZodForm(schema, { password: '' });
  const payment = useOrderPayment(order, recipient);
  const [method, setMethod] = useState(useAccount()?.hasDeviceKey ? 'device' : 'password');
  const [deviceProblem, setDeviceProblem] = useState<string>();
  const amount = formatMoney(order.amount_minor);
  const label = `${'ward_id' in order ? 'Send' : 'Pay'} ${amount}`;

  function confirmWith(confirmation: Confirmation) {
    payment.confirm(confirmation, {
      onHeldBack: onClose,
      onError: (error) => {
        if (hasCode(error, 'wrong_password')) {
          setMethod('password');
          if (confirmation.password)
            form.setError('password', { message: error.message }, { shouldFocus: true });
          else setDeviceProblem(error.message);
        } else if (isRefusal(error) && !hasCode(error, 'payment_cancelled')) {
          onRefused(error as ApiError);
        }
      },
    });
  }

  async function confirmWithDevice() {
    const key = await deviceKey.unlock(`${label} to ${recipient}`).catch(() => null);
    setDeviceProblem(key ? undefined : LOCK_FAILED);
    if (key) confirmWith({ device_key: key });
    else setMethod('password');
  }
  const confirmWithPassword = whenOnline(form.handleSubmit(confirmWith));

  return (
    <Sheet visible={!payment.isPaid} title="Confirm payment" busy={payment.isPending} onClose={onClose}>
      <Column gap="xs">
        <Text variant="display" center>
          {amount}
        </Text>
        <Text color="muted" center>
          to {recipient}
        </Text>
      </Column>
      {!!deviceProblem && <Notice message={deviceProblem} />}
      {method === 'password' && (
        <PasswordField
          control={form.control}
          name="password"
          label="Your password"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={confirmWithPassword}
        />
      )}
      {!hasCode(payment.error, 'wrong_password') && <PaymentError error={payment.error} />}
      {method === 'password' ? (
        <WriteButton label={label} loading={payment.isPending} onPress={confirmWithPassword} />
      ) : (
        <Column gap="sm">
          <WriteButton
            label="Confirm with phone lock"
            icon="lock"
            loading={payment.isPending}
            onPress={confirmWithDevice}
          />
          <Button label="Use password instead" variant="link" onPress={() => setMethod('password')} />
        </Column>
      )}
    </Sheet>
  );
}
