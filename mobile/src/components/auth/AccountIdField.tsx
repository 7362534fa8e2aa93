import { formatPhone, normalisePhone } from '@school-wallet/contract';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Button, Column } from '@/components/common';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { useFindId } from '@/hooks/recovery/text-id';

/** Many people try their phone number here, so that leads to having the ID texted to it. */
export function AccountIdField<Values extends FieldValues, Parsed>(
  field: Omit<TextFieldProps<Values, Parsed>, 'label'>,
) {
  const phone = normalisePhone(useWatch({ control: field.control, name: field.name }));
  const findId = useFindId();
  return (
    <Column gap="sm">
      <TextField
        label="Account ID"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="username"
        warning={phone ? 'That looks like a phone number.' : undefined}
        {...field}
      />
      {!!phone && (
        <Button
          label={`Text my ID to ${formatPhone(phone)}`}
          icon="message-square"
          variant="secondary"
          compact
          onPress={() => findId(phone)}
        />
      )}
    </Column>
  );
}
