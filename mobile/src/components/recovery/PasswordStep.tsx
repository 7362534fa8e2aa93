import { useWatch } from 'react-hook-form';
import {
  Button,
  Column,
  ErrorNotice,
  PasswordChecklist,
  PasswordField,
  Text,
  WriteButton,
} from '@/components/common';
import type { Reset } from '@/hooks/recovery/reset';
import { Question } from './Question';

export function PasswordStep({ reset }: { reset: Reset }) {
  const { accountId, form, saving, save } = reset;
  const password = useWatch({ control: form.control, name: 'new_password' });
  return (
    <>
      <Question title="Choose a new password">
        Saving it logs <Text variant="strong">{accountId}</Text> out on every phone.
      </Question>
      <PasswordField
        control={form.control}
        name="new_password"
        label="New password"
        isNew
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <PasswordChecklist password={password} />
      <ErrorNotice error={saving.error} />
      <Column gap="sm">
        <WriteButton label="Save password" loading={saving.isPending} onPress={save} />
        <Button label="Change the code" variant="link" onPress={reset.backToCode} />
      </Column>
    </>
  );
}
