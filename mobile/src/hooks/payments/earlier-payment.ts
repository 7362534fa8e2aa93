import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { useKeepAsking } from '@/hooks/common/writes';
import { acknowledgeEarlierPayment, isFailedTopUp, settleEarlierPayment } from '@/services/payments';
import { useOnline } from '@/store/connection';
import { useEarlierPaymentStore, type EarlierPayment, type PaymentNote } from '@/store/earlier-payment';
import { useAccount } from '@/store/session';

export function useEarlierPayment() {
  const userId = useAccount()?.userId;
  return useEarlierPaymentStore(({ earlier }) => (earlier?.userId === userId ? earlier : null));
}

/** If this fails the payment stays saved, and its notice comes back. */
export const acknowledge = (key: string) => void acknowledgeEarlierPayment(key).catch(() => {});

/** Looks for a saved payment and asks what became of it, when the screen is shown and until that is known. */
export function useSettleOnFocus() {
  const queryClient = useQueryClient();
  const online = useOnline();
  const { mutate, isPending } = useMutation({
    meta: { refreshes: false },
    async mutationFn(canRefresh: boolean) {
      const earlier = await settleEarlierPayment();
      if (canRefresh && earlier?.state === 'done') void queryClient.invalidateQueries();
    },
  });
  const settle = useCallback(() => mutate(online), [mutate, online]);
  useFocusEffect(settle);
  const isUnknown = useEarlierPayment()?.state === 'unknown';
  useKeepAsking(useIsFocused() && online && isUnknown && !isPending, settle);
  return { settle, isSettling: isPending };
}

/**
 * For a form that may still hold a payment whose answer was lost. It is emptied when that one turns out to have gone
 * through, or is opened, so that it does not stand ready to be paid again.
 */
export function useSentPayment(typed: Partial<PaymentNote>, empty: () => void) {
  const isTyped = (earlier: EarlierPayment | null) =>
    earlier !== null && !hasFailed(earlier) && shallow(earlier.note, typed);
  useEffect(() =>
    useEarlierPaymentStore.subscribe(({ earlier }, before) => {
      if (earlier?.state === 'done' && before.earlier?.state === 'unknown' && isTyped(earlier)) empty();
    }),
  );
  const isSent = isTyped(useEarlierPayment());
  return { isSent, onOpened: () => isSent && empty() };
}

export type SentPayment = ReturnType<typeof useSentPayment>;

const hasFailed = (earlier: EarlierPayment) =>
  earlier.state === 'done' ? isFailedTopUp(earlier.payment) : earlier.state === 'refused';
