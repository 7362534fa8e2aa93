import { useWatch } from 'react-hook-form';
import { hasCode } from '@/api/errors';
import { ErrorNotice, PasswordChecklist, PasswordField, Text, WriteButton } from '@/components/common';
import type { Reset } from '@/hooks/recovery/reset';
import { Question } from './Question';

export function PasswordStep({ reset }: { reset: Reset }) {
  const { accountId, form, saving, save } = reset;
  const password = useWatch({ control: form.control, name: 'new_password' });
  return (
    <>
      <Question title="Choose a new password">
        The code is right. Saving a new password logs <Text variant="strong">{accountId}</Text> out on every
        phone.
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
      {!hasCode(saving.error, 'weak_password') && <ErrorNotice error={saving.error} />}
      <WriteButton label="Save password" loading={saving.isPending} onPress={save} />
    </>
  );
}
