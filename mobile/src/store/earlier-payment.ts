import type { Attempt, TopUp, Transaction } from '@school-wallet/contract';
import { create } from 'zustand';

export type Payment = TopUp | Transaction;

/** What is saved with a payment's key, so that the payment can be named before its outcome is known. */
export interface PaymentNote {
  kind: 'topup' | 'transfer' | 'purchase';
  amountMinor: number;
  /** A ward's or merchant's name. Null for the payer's own wallet. */
  recipient: string | null;
}

/** Version 0.1.0 saved no note. */
export type SavedPayment = Attempt<PaymentNote | null>;

/** A payment whose answer was lost, and what has been learned of it since. */
export type EarlierPayment = SavedPayment & { userId: string } & (
    { state: 'done'; payment: Payment } | { state: 'refused' | 'unknown'; error: unknown }
  );

/** Held until the user has seen its outcome. */
export const useEarlierPaymentStore = create<{ earlier: EarlierPayment | null }>(() => ({ earlier: null }));
