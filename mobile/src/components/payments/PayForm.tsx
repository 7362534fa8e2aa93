import {
  CATEGORY_NAMES,
  formatMoney,
  judgePurchase,
  nameOf,
  type Category,
  type Decline,
  type Merchant,
} from '@school-wallet/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { ApiError } from '@/api/errors';
import { AmountField, ErrorNotice, Notice, PickerField, WriteButton } from '@/components/common';
import { DeclineCard } from '@/components/limits/DeclineCard';
import { typedPayment, useLeaveGuard, useZodForm } from '@/hooks/common/forms';
import { useIsToday, type Student } from '@/hooks/limits/ward';
import { useEmptyWhenPaid } from '@/hooks/payments/earlier-payment';
import { ConfirmPaymentSheet } from './ConfirmPaymentSheet';
import { EarlierPaymentNotice } from './EarlierPaymentNotice';
import { withAmount } from './wording';

const schema = z.object({ merchant_id: z.string().min(1, 'Choose who to pay.'), amount_minor: typedPayment });
type Purchase = z.output<typeof schema>;

interface Props {
  student: Student;
  merchants: Merchant[];
  blocked?: Category[];
  declines?: Decline[];
}

export function PayForm({ student, merchants, blocked = [], declines }: Props) {
  const { spending, wallet } = student;
  const isToday = useIsToday(spending);
  const form = useZodForm(schema, { merchant_id: '', amount_minor: '' });
  const typed = useWatch({ control: form.control });
  const [purchase, setPurchase] = useState<Purchase | null>(null);
  const [refused, setRefused] = useState<(Purchase & { error: ApiError }) | null>(null);

  const merchant = merchants.find(({ id }) => id === typed.merchant_id);
  const amount = typedPayment.safeParse(typed.amount_minor).data;
  // A refusal is about one purchase, so it is hidden once the merchant or the amount changes.
  const refusal =
    refused?.merchant_id === merchant?.id && refused?.amount_minor === amount ? refused?.error : undefined;
  const decline = declines?.find(({ id }) => id === refusal?.details.decline_id);
  useLeaveGuard(Boolean(typed.amount_minor) && !refusal);
  useEmptyWhenPaid({ kind: 'purchase', amountMinor: amount, recipient: merchant?.name }, () => {
    setPurchase(null);
    form.reset();
  });

  // Only a warning: the figures may be old, and the server has the last word.
  const foreseen =
    isToday &&
    merchant &&
    amount !== undefined &&
    judgePurchase({
      amountMinor: amount,
      balanceMinor: wallet.balance_minor,
      spending,
      blockedCategories: blocked,
      merchant: { approved: true, category: merchant.category },
    });

  const options = merchants.map(({ id, name, category }) => ({
    value: id,
    label: blocked.includes(category) ? `${name} (${nameOf(category, CATEGORY_NAMES)}, blocked)` : name,
  }));
  return (
    <>
      <PickerField
        control={form.control}
        name="merchant_id"
        label="Pay to"
        options={[{ value: '', label: 'Choose a merchant' }, ...options]}
      />
      <AmountField
        large
        control={form.control}
        name="amount_minor"
        label="Amount"
        hint={
          isToday
            ? `You can spend ${formatMoney(spending.can_spend_now_minor)} now.`
            : `Your balance is ${formatMoney(wallet.balance_minor)}.`
        }
      />
      {foreseen && !refusal && (
        <Notice
          tone="warning"
          title="This will be declined"
          message={
            foreseen.reason === 'limit_exceeded'
              ? `${foreseen.message} If you try, you can then ask a guardian to allow it.`
              : foreseen.message
          }
        />
      )}
      {decline?.reason === 'limit_exceeded' ? (
        <DeclineCard key={decline.id} studentId={student.id} decline={decline} />
      ) : (
        <ErrorNotice error={refusal} />
      )}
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
