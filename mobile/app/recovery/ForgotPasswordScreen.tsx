import { recoveryApi } from '@school-wallet/contract';
import { useState } from 'react';
import { hasCode } from '@/api/errors';
import { Button, Column, ErrorNotice, Notice, Screen, TextField, WriteButton } from '@/components/common';
import { HelpSheet } from '@/components/recovery/HelpSheet';
import { NoticeAction } from '@/components/recovery/NoticeAction';
import { Question } from '@/components/recovery/Question';
import { useZodForm } from '@/hooks/common/forms';
import { useSendCode } from '@/hooks/recovery/send-code';
import type { ScreenProps } from '@/navigation/routes';
import { awaitCode } from '@/services/recovery';
import { whenOnline } from '@/store/connection';

export function ForgotPasswordScreen({ navigation, route: { params } }: ScreenProps<'ForgotPassword'>) {
  const form = useZodForm(recoveryApi.forgot.body, { account_id: params?.accountId ?? '' });
  const [helpOpen, setHelpOpen] = useState(false);
  const { mutate, reset: forgetAttempt, error, isPending } = useSendCode();

  const enterCode: typeof awaitCode = (accountId, deadlines) => {
    awaitCode(accountId, deadlines);
    navigation.navigate('ResetPassword', { accountId });
  };
  const send = whenOnline(
    form.handleSubmit(({ account_id }) => {
      if (!isPending) mutate(account_id, { onSuccess: (deadlines) => enterCode(account_id, deadlines) });
    }),
  );

  return (
    <Screen>
      <Question title="Which account?">
        We will send a 6-digit code to the phone number that the school has for it.
      </Question>
      <TextField
        control={form.control}
        name="account_id"
        label="Account ID"
        hint="It is on the slip from your school."
        autoFocus={!params?.accountId}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="send"
        onChangeText={() => error && forgetAttempt()}
        onSubmitEditing={send}
      />
      {hasCode(error, 'too_many_codes', 'too_many_tries') ? (
        <Notice tone="danger" message={error.message}>
          <NoticeAction label="What the school can do" onPress={() => setHelpOpen(true)} />
        </Notice>
      ) : (
        <ErrorNotice error={error} />
      )}
      <Column gap="sm">
        <WriteButton label="Send code" loading={isPending} onPress={send} />
        <Button
          label="I already have a code"
          variant="link"
          onPress={form.handleSubmit(({ account_id }) => enterCode(account_id))}
        />
        <Button label="No ID or no phone?" variant="link" onPress={() => setHelpOpen(true)} />
      </Column>
      <HelpSheet visible={helpOpen} onClose={() => setHelpOpen(false)} />
    </Screen>
  );
}
