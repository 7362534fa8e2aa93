import {
  CURRENT_PERIOD_NAMES,
  formatMoney,
  spendingWithExtra,
  type Period,
  type Ward,
} from '@school-wallet/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  AmountField,
  Column,
  ErrorNotice,
  Notice,
  Segments,
  Sheet,
  Text,
  WriteButton,
} from '@/components/common';
import { QuickAmounts } from '@/components/payments/QuickAmounts';
import { AS_TYPED, withAmount } from '@/components/payments/wording';
import { useWardName } from '@/hooks/account/wallets';
import { typedPayment, unlessEdited, useZodForm } from '@/hooks/common/forms';
import { useServerNow } from '@/hooks/common/time';
import { useGrantExtra } from '@/hooks/limits/limits';
import { useIsToday } from '@/hooks/limits/ward';
import { toast } from '@/store/toast';
import { describeHold, limitedPeriods, PERIOD_UNITS, periodTitle } from './wording';

const QUICK_AMOUNTS = [200, 500, 1000, 2000];
const schema = z.object({ amount_minor: typedPayment });

/** Allows more for one period without touching its limit. Mount it to open it. */
export function ExtraSheet({ ward, onClose }: { ward: Ward; onClose: () => void }) {
  const { spending, wallet } = ward;
  const name = useWardName(ward);
  const now = useServerNow();
  const isToday = useIsToday(spending);
  const periods = limitedPeriods(spending);
  const suggested = periods.find((each) => each === spending.held_by) ?? periods[0];
  const [chosen, setPeriod] = useState<Period>(suggested ?? 'daily');
  // The school or another guardian can end the chosen limit while the sheet is open.
  const period = periods.includes(chosen) ? chosen : (suggested ?? chosen);
  const form = useZodForm(schema, { amount_minor: '' });
  const amount = typedPayment.safeParse(useWatch({ control: form.control, name: 'amount_minor' })).data;
  const after =
    amount && isToday && spendingWithExtra({ period, amount_minor: amount }, spending, wallet, now);
  const grant = useGrantExtra(ward.id);

  const submit = form.handleSubmit(({ amount_minor }) => {
    const onSuccess = unlessEdited(form, () => {
      toast(`${name} has ${formatMoney(amount_minor)} extra ${CURRENT_PERIOD_NAMES[period]}.`);
      onClose();
    });
    grant.mutate({ period, amount_minor }, { onSuccess });
  });

  const sheet = { visible: true, title: 'Allow a one-off extra', busy: grant.isPending, onClose };
  if (periods.length === 0)
    return (
      <Sheet {...sheet}>
        <Notice message={`${name} has no limit any more, so no extra is needed.`} />
      </Sheet>
    );
  return (
    <Sheet {...sheet}>
      {period !== chosen && <Notice tone="warning" message={`The ${chosen} limit no longer applies.`} />}
      <Text variant="small" color="muted">
        It raises the {period} limit until the {PERIOD_UNITS[period]} ends. It adds no money to the wallet.
      </Text>
      {periods.length > 1 && (
        <Segments
          label="Period"
          options={periods.map((value) => ({ value, label: periodTitle(value) }))}
          value={period}
          onChange={setPeriod}
        />
      )}
      <Column gap="sm">
        <AmountField large control={form.control} name="amount_minor" label="Extra amount" />
        <QuickAmounts
          amounts={QUICK_AMOUNTS}
          value={amount}
          onPick={(typed) => form.setValue('amount_minor', typed, AS_TYPED)}
        />
      </Column>
      {!!after && (
        <Notice
          tone={after.can_spend_now_minor - spending.can_spend_now_minor === amount ? 'info' : 'warning'}
          title={`${name} could then spend ${formatMoney(after.can_spend_now_minor)}`}
          message={describeHold(after)}
        />
      )}
      <ErrorNotice error={grant.error} />
      <WriteButton
        label={`${withAmount('Allow', amount)} extra`}
        loading={grant.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
