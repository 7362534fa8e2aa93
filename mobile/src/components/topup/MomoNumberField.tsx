import { networkOfPrefix, normalisePhone, type Network } from '@school-wallet/contract';
import { useWatch, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/common/TextField';

type Props<Values extends FieldValues, Parsed> = Omit<TextFieldProps<Values, Parsed>, 'label'> & {
  network: Network | undefined;
};

/** Warns of another network's prefix without refusing it, since numbers move between networks. */
export function MomoNumberField<Values extends FieldValues, Parsed>({
  network,
  ...field
}: Props<Values, Parsed>) {
  const number = normalisePhone(useWatch({ control: field.control, name: field.name }));
  return (
    <TextField
      label="MoMo number"
      inputMode="tel"
      autoComplete="tel"
      placeholder="024 123 4567"
      warning={number && networkOfPrefix(number) !== network ? 'Number may not match network' : undefined}
      {...field}
    />
  );
}
