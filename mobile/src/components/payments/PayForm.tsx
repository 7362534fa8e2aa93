import { CATEGORY_NAMES, nameOf, type Limits, type Merchant } from '@school-wallet/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { ApiError } from '@/api/errors';
import { AmountField, ErrorNotice, Notice, PickerField, WriteButton } from '@/components/common';
import { DeclineCard } from '@/components/limits/DeclineCard';
import { typedPayment, useLeaveGuard, useZodForm } from '@/hooks/common/forms';
import type { Student } from '@/hooks/limits/ward';
import { useEmptyWhenPaid } from '@/hooks/payments/earlier-payment';
import { useForecast } from '@/hooks/payments/forecast';
import { ConfirmPaymentSheet } from './ConfirmPaymentSheet';
import { EarlierPaymentNotice } from './EarlierPaymentNotice';
import { withAmount } from './wording';

const schema = z.object({ merchant_id: z.string().min(1, 'Choose who to pay.'), amount_minor: typedPayment });
type Purchase = z.output<typeof schema>;

interface Props {
  student: Student;
  merchants: Merchant[];
  limits?: Limits;
}

export function PayForm({ student, merchants, limits }: Props) {
  const form = useZodForm(schema, { merchant_id: '', amount_minor: '' });
  const typed = useWatch({ control: form.control });
  const [purchase, setPurchase] = useState<Purchase | null>(null);
  const [refused, setRefused] = useState<(Purchase & { error: ApiError }) | null>(null);

  const merchant = merchants.find(({ id }) => id === typed.merchant_id);
  const amount = typedPayment.safeParse(typed.amount_minor).data;
  // A refusal is about one purchase, so it is hidden once the merchant or the amount changes.
  const refusal =
    refused?.merchant_id === merchant?.id && refused?.amount_minor === amount ? refused?.error : undefined;
  const { hint, warning, matter } = useForecast(student, limits, merchant, amount);
  useLeaveGuard(Boolean(typed.amount_minor) && !refusal);
  useEmptyWhenPaid({ kind: 'purchase', amountMinor: amount, recipient: merchant?.name }, () => {
    setPurchase(null);
    form.reset();
  });

  const options = merchants.map(({ id, name, category }) => ({
    value: id,
    label: limits?.blocked_categories.includes(category)
      ? `${name} (${nameOf(category, CATEGORY_NAMES)}, blocked)`
      : name,
  }));
  return (
    <>
      <PickerField
        control={form.control}
        name="merchant_id"
        label="Pay to"
        options={[{ value: '', label: 'Choose a merchant' }, ...options]}
      />
      <AmountField large control={form.control} name="amount_minor" label="Amount" hint={hint} />
      {warning && !refusal && !matter && (
        <Notice tone="warning" title="This will be declined" message={warning} />
      )}
      {matter && (
        <DeclineCard key={matter.matter_id} studentId={student.id} decline={matter} standing={student} />
      )}
      {!(matter && refusal?.details.decline_id) && <ErrorNotice error={refusal} />}
      <EarlierPaymentNotice holdsForm />
      <WriteButton
        label={withAmount('Pay', amount)}
        onPress={form.handleSubmit((values) => setPurchase(values))}
      />
      {purchase && merchant && (
        <ConfirmPaymentSheet
          order={purchase}
          recipient={merchant.name}
          onClose={() => setPurchase(null)}
          onRefused={(error) => {
            setRefused({ ...purchase, error });
            setPurchase(null);
          }}
        />
      )}
    </>
  );
}
