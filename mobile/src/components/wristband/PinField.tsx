import type { FieldValues } from 'react-hook-form';
import { PasswordField } from '@/components/common';
import type { TextFieldProps } from '@/components/common/TextField';

export function PinField<Values extends FieldValues, Parsed>({
  wearer,
  ...field
}: TextFieldProps<Values, Parsed> & { wearer: string }) {
  return (
    <PasswordField
      inputMode="numeric"
      autoComplete="off"
      returnKeyType="done"
      hint={`4 digits, which ${wearer} types at the till.`}
      {...field}
    />
  );
}
