import type { Transaction } from '@school-wallet/contract';
import type { Seller } from '../../common/callers';
import type { Claim } from '../../common/idempotency';

/** One purchase to decide, from a till or from the app. */
export interface Order {
  claim: Claim;
  merchant: Seller;
  amountMinor: number;
  payer: { channel: 'wristband'; serial: string; pin: string } | { channel: 'app'; studentId: string };
}

/** A till is never told the balance. */
export function receiptFor(order: Order, transaction: Transaction, studentName: string) {
  if (order.payer.channel === 'app') return transaction;
  return {
    reference: transaction.reference,
    amount_minor: transaction.amount_minor,
    student_name: studentName,
  };
}
