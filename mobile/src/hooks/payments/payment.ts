import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import type { Confirmation, TopUp } from '@school-wallet/contract';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { queryKeys } from '@/api/query-keys';
import { walletCalls } from '@/api/wallets';
import { haptics } from '@/device/haptics';
import { actOnOwnScreen } from '@/navigation/own-screen';
import {
  acknowledgeEarlierPayment,
  isTopUp,
  pay,
  settleEarlierPayment,
  type SendPayment,
} from '@/services/payments';
import { useOnline } from '@/store/connection';
import { useEarlierPaymentStore, type Payment } from '@/store/earlier-payment';
import { useAccount } from '@/store/session';

/** The screen that shows a payment's result. */
export function resultRoute(payment: Payment) {
  return isTopUp(payment)
    ? (['TopUpStatus', { topUpId: payment.id }] as const)
    : (['Receipt', { transactionId: payment.id, after: 'paying' }] as const);
}

function cache(queryClient: QueryClient, payment: Payment | null): void {
  if (!payment) return;
  if (!isTopUp(payment)) return void queryClient.setQueryData(queryKeys.receipt(payment.id), payment);
  queryClient.setQueryData(queryKeys.topUp(payment.id), payment);
  if (payment.status === 'success' || payment.status === 'failed') return;
  // Listed as open at once, so that the form warns before a second top-up even if the next refresh fails.
  queryClient.setQueryData<TopUp[]>(queryKeys.openTopUps, (open = []) => [
    payment,
    ...open.filter(({ id }) => id !== payment.id),
  ]);
}

interface Callbacks {
  onError: (error: Error) => void;
  /** Nothing was sent, because of an earlier payment that the form's notice now shows. */
  onHeldBack?: () => void;
}

/** Sends a top-up, transfer or purchase under a saved key, then puts its result in place of the form. */
export function usePayment() {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: (attempt: Parameters<typeof pay>) => pay(...attempt),
    onSuccess: (payment) => cache(queryClient, payment),
  });
  // A ref, because state would change one render too late to stop a double tap.
  const sending = useRef(false);
  const lastTry = useRef<{ asked: string; key: string }>(null);

  /** A call with the same `details` as the last is a retry of that payment. Any other is a new payment. */
  function start(details: object, send: SendPayment, { onError, onHeldBack }: Callbacks) {
    if (sending.current) return;
    sending.current = true;
    const asked = JSON.stringify(details);
    const sendAndNote: SendPayment = (key) => {
      lastTry.current = { asked, key };
      return send(key);
    };
    mutate([sendAndNote, lastTry.current?.asked === asked ? lastTry.current.key : undefined], {
      onError: (failure) => {
        sending.current = false;
        onError(failure);
      },
      onSuccess: (payment) => {
        if (!payment) {
          sending.current = false;
          return onHeldBack?.();
        }
        haptics.success();
        const [name, params] = resultRoute(payment);
        actOnOwnScreen(navigation, StackActions.replace(name, params));
      },
    });
  }

  return { start, isPending, isPaid: Boolean(data), error };
}

/** A transfer to a ward or a purchase from a merchant. */
export type Order = { amount_minor: number } & ({ ward_id: string; note?: string } | { merchant_id: string });

export function useOrderPayment(order: Order) {
  const { start, ...state } = usePayment();
  const confirm = (confirmation: Confirmation, callbacks: Callbacks) => {
    const body = { ...order, ...confirmation };
    const send: SendPayment = (key) =>
      'ward_id' in body ? walletCalls.transfer(body, key) : walletCalls.purchase(body, key);
    start(order, send, callbacks);
  };
  return { ...state, confirm };
}

/** For Home: asks what became of a payment whose answer never came. */
export function useSettleOnFocus(): void {
  const queryClient = useQueryClient();
  const online = useOnline();
  useFocusEffect(
    useCallback(() => {
      if (!online) return;
      settleEarlierPayment().then(
        (settled) => settled && queryClient.invalidateQueries(),
        // The key stays saved, and is asked about again at the next visit or payment.
        () => {},
      );
    }, [online, queryClient]),
  );
}

export function useEarlierPayment() {
  const userId = useAccount()?.userId;
  const earlier = useEarlierPaymentStore((store) =>
    store.earlier?.userId === userId ? store.earlier : null,
  );
  // If this fails the key stays, and the notice comes back.
  const acknowledge = () => earlier && acknowledgeEarlierPayment(earlier.key).catch(() => {});
  return { earlier, acknowledge };
}
