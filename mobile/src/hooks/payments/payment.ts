import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { haptics } from '@/services/haptics';
import {
  isTopUp,
  pay,
  settleEarlierPayment,
  type Outcome,
  type Payment,
  type SendPayment,
} from '@/services/payments';
import { toast } from '@/services/toast';
import { useOnline } from '@/store/connection';

/** The screen that shows a payment's result. */
export function resultRoute(payment: Payment) {
  return isTopUp(payment)
    ? (['TopUpStatus', { topUpId: payment.id }] as const)
    : (['Receipt', { transactionId: payment.id, after: 'paying' }] as const);
}

/** Sends a top-up, transfer or purchase under a saved key, then puts its result in place of the form. */
export function usePayment() {
  const navigation = useNavigation();
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: pay });
  // State comes a render too late to stop a double tap.
  const sending = useRef(false);

  function start(send: SendPayment, onError?: (error: Error) => void) {
    if (sending.current) return;
    sending.current = true;
    mutate(send, {
      onError: (failure) => {
        sending.current = false;
        onError?.(failure);
      },
      onSuccess: ({ payment, earlier }) => {
        if (earlier) toast('Your earlier payment had already reached us. Nothing new was sent.');
        else haptics.success();
        // An earlier answer may be days old, so only a new one is fit to cache.
        const key = isTopUp(payment) ? queryKeys.topUp(payment.id) : queryKeys.receipt(payment.id);
        if (!earlier) queryClient.setQueryData(key, payment);
        const [name, params] = resultRoute(payment);
        navigation.dispatch(StackActions.replace(name, params));
      },
    });
  }

  return { start, isPending, isSuccess, error };
}

/** For Home: learns what became of a payment whose answer never came. */
export function useEarlierPayment() {
  const online = useOnline();
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!online) return;
      settleEarlierPayment().then(
        (settled) => {
          if (!settled) return;
          setOutcome(settled);
          void queryClient.invalidateQueries();
        },
        // The key stays saved, and is asked about again at the next visit or payment.
        () => {},
      );
    }, [online]),
  );

  return { outcome, dismiss: () => setOutcome(null) };
}
