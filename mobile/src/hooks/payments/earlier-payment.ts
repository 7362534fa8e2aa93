import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { acknowledgeEarlierPayment, isFailedTopUp, settleEarlierPayment } from '@/services/payments';
import { useOnline } from '@/store/connection';
import { useEarlierPaymentStore, type PaymentNote } from '@/store/earlier-payment';
import { useAccount } from '@/store/session';

export function useEarlierPayment() {
  const userId = useAccount()?.userId;
  return useEarlierPaymentStore(({ earlier }) => (earlier?.userId === userId ? earlier : null));
}

/** If this fails the payment stays saved, and its notice comes back. */
export const acknowledge = (key: string) => void acknowledgeEarlierPayment(key).catch(() => {});

/** Looks for a saved payment and asks what became of it, when the screen is shown or the connection changes. */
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
  return { settle, isSettling: isPending };
}

/** Empties a form that still holds a payment when that one turns out to have gone through after all. */
export function useEmptyWhenPaid(typed: Partial<PaymentNote>, empty: () => void): void {
  useEffect(() =>
    useEarlierPaymentStore.subscribe(({ earlier }, before) => {
      const justLearned = earlier?.state === 'done' && before.earlier?.state === 'unknown';
      if (justLearned && !isFailedTopUp(earlier.payment) && shallow(earlier.note, typed)) empty();
    }),
  );
}
