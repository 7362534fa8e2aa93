import { formatDate, TRANSACTION_TYPE_NAMES, TRANSACTION_TYPES, walletApi } from '@school-wallet/contract';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import type { TransactionFilter } from '@/api/wallets';
import { Button, PickerField, Sheet } from '@/components/common';
import { Field } from '@/components/common/Field';
import { useZodForm } from '@/hooks/common/forms';
import { DateInput } from './DateInput';

export type Filter = Pick<TransactionFilter, 'type' | 'from' | 'to'>;

const schema = z
  .object({ type: z.enum(['', ...TRANSACTION_TYPES]), from: z.string(), to: z.string() })
  .transform(({ type, from, to }): TransactionFilter => ({
    type: type || undefined,
    from: from || undefined,
    to: to || undefined,
  }))
  .pipe(walletApi.transactions.query);

const TYPE_OPTIONS = [
  { value: '', label: 'All types' },
  ...TRANSACTION_TYPES.map((type) => ({ value: type, label: TRANSACTION_TYPE_NAMES[type] })),
];
const DATES = [
  { name: 'from', label: 'From' },
  { name: 'to', label: 'To' },
] as const;

/** "Purchase · 1 Feb 2027 to 5 Feb 2027", or empty when nothing is filtered out. */
export function describeFilter({ type, from, to }: Filter): string {
  const dates =
    from && to
      ? `${formatDate(from)} to ${formatDate(to)}`
      : from
        ? `From ${formatDate(from)}`
        : to && `Until ${formatDate(to)}`;
  return [type && TRANSACTION_TYPE_NAMES[type], dates].filter(Boolean).join(' · ');
}

interface Props {
  filter: Filter;
  onApply: (filter: Filter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter: { type, from = '', to = '' }, onApply, onClose }: Props) {
  const { control, handleSubmit } = useZodForm(schema, { type: type ?? '', from, to });
  const apply = handleSubmit((filter) => {
    onApply(filter);
    onClose();
  });

  return (
    <Sheet visible title="Filter history" onClose={onClose}>
      <PickerField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      {DATES.map(({ name, label }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <Field label={label} error={fieldState.error?.message}>
              <DateInput label={label} value={field.value} onChange={field.onChange} />
            </Field>
          )}
        />
      ))}
      <Button label="Show results" onPress={apply} />
    </Sheet>
  );
}
