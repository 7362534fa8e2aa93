import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AccountIdField } from '@/components/auth/AccountIdField';
import { Button, Column, WriteButton } from '@/components/common';
import { typedAccountId } from '@/hooks/auth/account-id';
import { useZodForm } from '@/hooks/common/forms';
import { useSendCode } from '@/hooks/recovery/send-code';
import { awaitCode } from '@/services/recovery';
import { whenOnline } from '@/store/connection';
import { RecoveryError } from './Help';

const schema = z.object({ account_id: typedAccountId });

interface Props {
  accountId?: string;
  hint: string;
  /** Another way on with the ID, which sends nothing. */
  otherWay: { label: string; take: (accountId: string) => void };
  /** More links, given what the field holds. */
  children: (typedId: string) => ReactNode;
}

/** Takes an account ID, sends its code and goes on to the code step. */
export function SendCodeForm({ accountId = '', hint, otherWay, children }: Props) {
  const { navigate } = useNavigation();
  const form = useZodForm(schema, { account_id: accountId });
  const typedId = useWatch({ control: form.control, name: 'account_id' });
  const { mutate, reset: forgetAttempt, error, isPending } = useSendCode();

  const send = whenOnline(
    form.handleSubmit(({ account_id }) => {
      if (isPending) return;
      mutate(account_id, {
        onSuccess({ deadlines }) {
          awaitCode(account_id, deadlines);
          navigate('ResetPassword', { accountId: account_id });
        },
      });
    }),
  );

  return (
    <>
      <AccountIdField
        control={form.control}
        name="account_id"
        hint={hint}
        autoFocus={!accountId}
        returnKeyType="send"
        onChangeText={() => error && forgetAttempt()}
        onSubmitEditing={send}
      />
      <RecoveryError error={error} />
      <Column gap="sm">
        <WriteButton label="Send code" loading={isPending} onPress={send} />
        <Button
          label={otherWay.label}
          variant="link"
          onPress={form.handleSubmit(({ account_id }) => otherWay.take(account_id))}
        />
        {children(typedId)}
      </Column>
    </>
  );
}
