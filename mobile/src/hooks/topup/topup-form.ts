import {
  formatMoney,
  formatPhone,
  networkOfPrefix,
  normalisePhone,
  toDecimal,
  topUpApi,
  type Me,
  type Network,
  type SavedMomo,
  type TopUp,
} from '@school-wallet/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { hasCode } from '@/api/errors';
import { queryKeys } from '@/api/query-keys';
import { topUpCalls } from '@/api/topups';
import { typedPayment, useLeaveGuard, useZodForm } from '@/hooks/common/forms';
import { usePayment } from '@/hooks/payments/payment';
import { confirm } from '@/store/dialog';

const schema = topUpApi.start.body.extend({
  target_wallet_id: z.string().min(1, 'Choose a wallet.'),
  amount_minor: typedPayment,
});

interface Start {
  walletId: string;
  me: Me;
  saved: SavedMomo[] | undefined;
  open: TopUp[] | undefined;
  retryOf: string | undefined;
}

export function useTopUpForm({ walletId, me, saved, open, retryOf }: Start) {
  const queryClient = useQueryClient();
  const [failed] = useState(() =>
    retryOf ? queryClient.getQueryData<TopUp>(queryKeys.topUp(retryOf)) : undefined,
  );
  const amount_minor = failed ? toDecimal(failed.amount_minor) : '';
  const first = failed ?? saved?.[0];
  const msisdn = formatPhone(first?.msisdn ?? me.phone ?? '');
  const network: Network = first?.network ?? networkOfPrefix(me.phone ?? '') ?? 'mtn';
  const form = useZodForm(schema, { target_wallet_id: walletId, amount_minor, network, msisdn });
  const {
    control,
    resetField,
    formState: { dirtyFields },
  } = form;
  const payment = usePayment();
  useLeaveGuard(Boolean(dirtyFields.amount_minor ?? dirtyFields.msisdn));

  // The saved numbers may arrive after the form is drawn. They never replace what the user has chosen.
  const { getFieldState } = form;
  useEffect(() => {
    if (getFieldState('msisdn').isDirty || getFieldState('network').isDirty) return;
    resetField('msisdn', { defaultValue: msisdn });
    resetField('network', { defaultValue: network });
  }, [msisdn, network, resetField, getFieldState]);

  const typed = useWatch({ control });
  const number = normalisePhone(typed.msisdn ?? '');

  const submit = form.handleSubmit(async (body) => {
    if (payment.isPending || (open?.[0] && !(await askToStartAnother(open[0])))) return;
    payment.start(body, (key) => topUpCalls.start(body, key), {
      onError: (error) => {
        if (hasCode(error, 'amount_out_of_range'))
          form.setError('amount_minor', { message: error.message }, { shouldFocus: true });
      },
    });
  });

  return {
    form,
    typed,
    number,
    submit,
    isPending: payment.isPending,
    error: hasCode(payment.error, 'amount_out_of_range') ? null : payment.error,
  };
}

const askToStartAnother = ({ amount_minor, reference }: TopUp) =>
  confirm({
    title: 'Start another top-up?',
    message: `Your top-up of ${formatMoney(amount_minor)} (${reference}) is still open. If you approve both, you pay for both.`,
    confirmLabel: 'Start another',
  });
