import type { TopUp, Transaction } from '@school-wallet/contract';
import { create } from 'zustand';

export type Payment = TopUp | Transaction;

/** What became of a payment whose answer was lost. */
export type EarlierPayment = { userId: string; key: string } & ({ payment: Payment } | { failure: string });

/** Held until the user has viewed or dismissed it. */
export const useEarlierPaymentStore = create<{ earlier: EarlierPayment | null }>(() => ({ earlier: null }));
