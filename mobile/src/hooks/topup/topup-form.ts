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
import type { NamedWallet } from '@/hooks/account/wallets';
import { typedPayment, useLeaveGuard, useZodForm } from '@/hooks/common/forms';
import { useEarlierPayment, useSentPayment } from '@/hooks/payments/earlier-payment';
import { usePayment } from '@/hooks/payments/payment';
import { useRefusal } from '@/hooks/payments/refusal';
import { isFailedTopUp, UnknownOutcome } from '@/services/payments';
import { confirm } from '@/store/dialog';
import { awaitsApproval, isOpen, useUndismissedTopUps } from './topups';

const schema = topUpApi.start.body.extend({
  target_wallet_id: z.string().min(1, 'Choose a wallet.'),
  amount_minor: typedPayment,
});

interface Start {
  walletId: string;
  me: Me;
  saved: SavedMomo[] | undefined;
  wallets: NamedWallet[];
  retryOf: string | undefined;
}

export function useTopUpForm({ walletId, me, saved, wallets, retryOf }: Start) {
  const queryClient = useQueryClient();
  const [retried] = useState(() =>
    retryOf ? queryClient.getQueryData<TopUp>(queryKeys.topUp(retryOf)) : undefined,
  );
  const amount_minor = retried ? toDecimal(retried.amount_minor) : '';
  const first = retried ?? saved?.[0];
  const msisdn = formatPhone(first?.msisdn ?? me.phone ?? '');
  const network: Network = first?.network ?? networkOfPrefix(me.phone ?? '') ?? 'mtn';
  const form = useZodForm(schema, { target_wallet_id: walletId, amount_minor, network, msisdn });
  const {
    control,
    resetField,
    formState: { dirtyFields },
  } = form;
  const payment = usePayment();

  // The saved numbers may arrive after the form is drawn. They never replace what the user has chosen.
  const { getFieldState } = form;
  useEffect(() => {
    if (getFieldState('msisdn').isDirty || getFieldState('network').isDirty) return;
    resetField('msisdn', { defaultValue: msisdn });
    resetField('network', { defaultValue: network });
  }, [msisdn, network, resetField, getFieldState]);

  const typed = useWatch({ control });
  const number = normalisePhone(typed.msisdn ?? '');
  const amount = typedPayment.safeParse(typed.amount_minor).data;
  const target = wallets.find(({ wallet }) => wallet.id === typed.target_wallet_id);
  const note = { kind: 'topup', recipient: target?.wardId ? target.shortName : null } as const;
  const sent = useSentPayment({ ...note, amountMinor: amount }, () =>
    form.reset({ ...form.getValues(), amount_minor: '' }),
  );
  useLeaveGuard(Boolean(dirtyFields.amount_minor ?? dirtyFields.msisdn) && !sent.isSent);

  const listed = useUndismissedTopUps().data;
  const earlier = useEarlierPayment();
  // "Try again" was pressed under the same warning, so that top-up is not asked about again.
  const open = listed?.find(
    (topUp) => isOpen(topUp) && topUp.target_wallet_id === typed.target_wallet_id && topUp.id !== retryOf,
  );
  const [error, setRefusal] = useRefusal([typed], {
    wallet_frozen: target?.wallet.status === 'frozen',
    too_many_open: listed?.some(awaitsApproval),
  });

  // Each school has its own range of amounts.
  const { clearErrors } = form;
  useEffect(() => clearErrors('amount_minor'), [typed.target_wallet_id, clearErrors]);

  const submit = form.handleSubmit(async (body) => {
    if (payment.isPending) return;
    // Neither of these starts another: the open top-up may be the very one whose answer was lost.
    const isRetry = earlier !== null && earlier.key === payment.keyOfTry(body);
    const isHeldBack = earlier?.state === 'done' && !isFailedTopUp(earlier.payment);
    if (open && !isRetry && !isHeldBack && !(await askToStartAnother(open))) return;
    setRefusal(null);
    payment.start(body, { ...note, amountMinor: body.amount_minor }, (key) => topUpCalls.start(body, key), {
      onError: (failure) => {
        if (hasCode(failure, 'amount_out_of_range'))
          form.setError('amount_minor', { message: failure.message }, { shouldFocus: true });
        // The earlier payment's notice tells of an outcome that is not known.
        else if (!(failure instanceof UnknownOutcome)) setRefusal(failure);
      },
    });
  });

  return { form, typed, target, amount, number, submit, isPending: payment.isPending, error, sent };
}

const askToStartAnother = ({ amount_minor, reference, status }: TopUp) =>
  confirm({
    title: 'Start another top-up?',
    message: `Your top-up of ${formatMoney(amount_minor)} (${reference}) ${status === 'expired' ? 'has expired. If you were charged, it will still arrive.' : 'is still open. If you approve both, you pay for both.'}`,
    confirmLabel: 'Start another',
  });
