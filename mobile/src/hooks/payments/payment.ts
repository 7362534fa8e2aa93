import { StackActions, useNavigation } from '@react-navigation/native';
import type { Confirmation } from '@school-wallet/contract';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { queryKeys } from '@/api/query-keys';
import { walletCalls } from '@/api/wallets';
import { haptics } from '@/device/haptics';
import { actOnOwnScreen } from '@/navigation/own-screen';
import { isTopUp, pay, type SendPayment } from '@/services/payments';
import { cacheStartedTopUp } from '@/services/topup-cache';
import type { Payment, PaymentNote } from '@/store/earlier-payment';

/** The screen that shows a payment's result. */
export function resultRoute(payment: Payment) {
  return isTopUp(payment)
    ? (['TopUpStatus', { topUpId: payment.id }] as const)
    : (['Receipt', { transactionId: payment.id, after: 'paying' }] as const);
}

function cache(queryClient: QueryClient, payment: Payment | null): void {
  if (!payment) return;
  if (isTopUp(payment)) cacheStartedTopUp(queryClient, payment);
  else queryClient.setQueryData(queryKeys.receipt(payment.id), payment);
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

  /** The key of the last try, if that had the same `details`. Any other details make a new payment. */
  const keyOfTry = (details: object) =>
    lastTry.current?.asked === JSON.stringify(details) ? lastTry.current.key : undefined;

  function start(details: object, note: PaymentNote, send: SendPayment, { onError, onHeldBack }: Callbacks) {
    if (sending.current) return;
    sending.current = true;
    const sendAndRemember: SendPayment = (key) => {
      lastTry.current = { asked: JSON.stringify(details), key };
      return send(key);
    };
    mutate([note, sendAndRemember, keyOfTry(details)], {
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

  return { start, keyOfTry, isPending, isPaid: Boolean(data), error };
}

/** A transfer to a ward or a purchase from a merchant. */
export type Order = { amount_minor: number } & ({ ward_id: string; note?: string } | { merchant_id: string });

export function useOrderPayment(order: Order, recipient: string) {
  const { start, ...state } = usePayment();
  const confirm = (confirmation: Confirmation, callbacks: Callbacks) => {
    const body = { ...order, ...confirmation };
    const send: SendPayment = (key) =>
      'ward_id' in body ? walletCalls.transfer(body, key) : walletCalls.purchase(body, key);
    const kind = 'ward_id' in order ? 'transfer' : 'purchase';
    start(order, { kind, amountMinor: order.amount_minor, recipient }, send, callbacks);
  };
  return { ...state, confirm };
}
