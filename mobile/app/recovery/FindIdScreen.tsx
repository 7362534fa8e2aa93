import { fields, formatPhone } from '@school-wallet/contract';
import { z } from 'zod';
import { Screen, Text, TextField, WriteButton } from '@/components/common';
import { HelpButton, RecoveryError } from '@/components/recovery/Help';
import { Question } from '@/components/recovery/Question';
import { useZodForm } from '@/hooks/common/forms';
import { useTextAccountIds } from '@/hooks/recovery/text-id';
import type { ScreenProps } from '@/navigation/routes';
import { whenOnline } from '@/store/connection';
import { useIdText } from '@/store/recovery';

const schema = z.object({ phone: fields.mobilePhone });

export function FindIdScreen({ navigation }: ScreenProps<'FindId'>) {
  const carried = useIdText(({ phone }) => phone);
  const form = useZodForm(schema, { phone: formatPhone(carried ?? '') });
  const texting = useTextAccountIds();
  const send = whenOnline(
    form.handleSubmit(({ phone }) => {
      if (!texting.isPending) texting.mutate(phone, { onSuccess: () => navigation.navigate('EnterId') });
    }),
  );

  return (
    <Screen footer={<HelpButton label="Lost your phone or SIM?" />}>
      <Question title="What is your phone number?">
        Give the one that the school has for you. We will text your account ID to it.
      </Question>
      <TextField
        control={form.control}
        name="phone"
        label="Phone number"
        placeholder="024 123 4567"
        inputMode="tel"
        autoComplete="tel"
        autoFocus={!carried}
        returnKeyType="send"
        onChangeText={() => texting.error && texting.reset()}
        onSubmitEditing={send}
      />
      <RecoveryError error={texting.error} />
      <WriteButton label="Send my ID" loading={texting.isPending} onPress={send} />
      <Text variant="small" color="muted">
        {"A student who uses a parent's number? Your ID is on your page in their app."}
      </Text>
    </Screen>
  );
}
