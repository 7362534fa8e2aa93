import { fields } from '@school-wallet/contract';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { hasCode } from '@/api/errors';
import { Column, ErrorNotice, PasswordChecklist, PasswordField, WriteButton } from '@/components/common';
import { typedNewPassword } from '@/hooks/auth/new-password';
import { useChangePassword } from '@/hooks/auth/session';
import { useZodForm } from '@/hooks/common/forms';
import { whenOnline } from '@/store/connection';
import { useAccount } from '@/store/session';

interface Props {
  currentLabel: string;
  /** Given when it was just typed at Login, so that it is not asked for again. */
  knownCurrent?: string | null;
  onChanged: () => void;
}

const schemaFor = (accountId?: string) =>
  z.object({
    current_password: fields.password,
    new_password: typedNewPassword(accountId),
  });

export function NewPasswordForm({ currentLabel, knownCurrent, onChanged }: Props) {
  const form = useZodForm(schemaFor(useAccount()?.accountId), {
    current_password: knownCurrent ?? '',
    new_password: '',
  });
  const { control } = form;
  const password = useWatch({ control, name: 'new_password' });
  const change = useChangePassword();

  const submit = whenOnline(
    form.handleSubmit((body) => {
      if (change.isPending) return;
      change.mutate(body, {
        onSuccess: onChanged,
        onError: (error) => {
          if (!hasCode(error, 'wrong_password', 'weak_password')) return;
          const field = error.code === 'weak_password' ? 'new_password' : 'current_password';
          form.setError(field, { message: error.message }, { shouldFocus: true });
        },
      });
    }),
  );

  return (
    <Column>
      {(!knownCurrent ||
        form.formState.errors.current_password ||
        form.formState.dirtyFields.current_password) && (
        <PasswordField
          control={control}
          name="current_password"
          label={currentLabel}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('new_password')}
        />
      )}
      <PasswordField
        control={control}
        name="new_password"
        label="New password"
        isNew
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <PasswordChecklist password={password} />
      {!hasCode(change.error, 'wrong_password', 'weak_password') && <ErrorNotice error={change.error} />}
      <WriteButton label="Save password" loading={change.isPending} onPress={submit} />
    </Column>
  );
}
