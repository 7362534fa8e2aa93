import { CATEGORY_NAMES, nameOf, REFUSAL_REASONS, type Limits, type Merchant } from '@school-wallet/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { hasCode } from '@/api/errors';
import { AmountField, ErrorNotice, Notice, PickerField, WriteButton } from '@/components/common';
import { DeclineCard } from '@/components/limits/DeclineCard';
import { typedPayment, useLeaveGuard, useZodForm } from '@/hooks/common/forms';
import type { Student } from '@/hooks/limits/ward';
import { useSentPayment } from '@/hooks/payments/earlier-payment';
import { useForecast } from '@/hooks/payments/forecast';
import { useRefusal } from '@/hooks/payments/refusal';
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

  const merchant = merchants.find(({ id }) => id === typed.merchant_id);
  const amount = typedPayment.safeParse(typed.amount_minor).data;
  const { hint, warning, matter, obstacle } = useForecast(student, limits, merchant, amount);
  const [refusal, setRefusal] = useRefusal([typed.merchant_id, amount], obstacle ? { [obstacle]: true } : {});
  const sent = useSentPayment({ kind: 'purchase', amountMinor: amount, recipient: merchant?.name }, () => {
    setPurchase(null);
    form.reset();
  });
  useLeaveGuard(Boolean(typed.amount_minor) && !refusal && !sent.isSent);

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
      {!(matter && hasCode(refusal, ...REFUSAL_REASONS)) && <ErrorNotice error={refusal} />}
      <EarlierPaymentNotice inForm={sent} />
      <WriteButton
        label={withAmount('Pay', amount)}
        onPress={form.handleSubmit((values) => {
          setRefusal(null);
          setPurchase(values);
        })}
      />
      {purchase && merchant && (
        <ConfirmPaymentSheet
          order={purchase}
          recipient={merchant.name}
          onClose={() => setPurchase(null)}
          onRefused={(error) => {
            setRefusal(error);
            setPurchase(null);
          }}
        />
      )}
    </>
  );
}
