import { fields, formatMoney, type Confirmation } from '@school-wallet/contract';
import { useState } from 'react';
import { z } from 'zod';
import { hasCode, isRefusal, type ApiError } from '@/api/errors';
import { Button, Column, Notice, PasswordField, Sheet, Text, WriteButton } from '@/components/common';
import { useZodForm } from '@/hooks/common/forms';
import { usePayment } from '@/hooks/payments/payment';
import { deviceKey } from '@/services/device-key';
import type { Payment } from '@/services/payments';
import { useAccount } from '@/store/session';
import { PaymentError } from './PaymentError';

interface Props {
  verb: 'Send' | 'Pay';
  amountMinor: number;
  recipient: string;
  send: (confirmation: Confirmation, key: string) => Promise<Payment>;
  onClose: () => void;
  /** The server said no for a reason that confirming again will not cure. Close the sheet and show it. */
  onRefused: (refusal: ApiError) => void;
}

const schema = z.object({ password: fields.password });

/** Confirms a payment with the phone's lock or the password, sends it and opens the receipt. Mount it to open it. */
export function ConfirmPaymentSheet({ verb, amountMinor, recipient, send, onClose, onRefused }: Props) {
  const form = useZodForm(schema, { password: '' });
  const payment = usePayment();
  const [method, setMethod] = useState(useAccount()?.hasDeviceKey ? 'device' : 'password');
  const [deviceFailed, setDeviceFailed] = useState(false);
  const label = `${verb} ${formatMoney(amountMinor)}`;

  function confirmWith(confirmation: Confirmation) {
    payment.start(
      (key) => send(confirmation, key),
      (error) => {
        if (hasCode(error, 'wrong_password')) {
          setMethod('password');
          if (confirmation.password)
            form.setError('password', { message: error.message }, { shouldFocus: true });
        } else if (isRefusal(error) && !hasCode(error, 'payment_cancelled')) {
          onRefused(error as ApiError);
        }
      },
    );
  }

  async function confirmWithDevice() {
    const key = await deviceKey.unlock(`${label} to ${recipient}`).catch(() => null);
    setDeviceFailed(!key);
    if (key) confirmWith({ device_key: key });
    else setMethod('password');
  }
  const confirmWithPassword = form.handleSubmit(confirmWith);

  return (
    <Sheet
      visible={!payment.isSuccess}
      title="Confirm payment"
      onClose={() => payment.isPending || onClose()}
    >
      <Column gap="xs">
        <Text variant="display" center>
          {formatMoney(amountMinor)}
        </Text>
        <Text color="muted" center>
          to {recipient}
        </Text>
      </Column>
      {deviceFailed && (
        <Notice message="Your phone's lock did not confirm it. Enter your password instead." />
      )}
      {method === 'password' && (
        <PasswordField
          control={form.control}
          name="password"
          label="Your password"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => confirmWithPassword()}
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
