import type { Transaction } from '@school-wallet/contract';
import type { SchoolMerchant } from '../../platform/callers';
import type { ApiError } from '../../platform/errors';
import type { Claim, Repeat } from '../../platform/idempotency/keys';

/** One purchase to decide. A till's merchant is read with the wallet, so a revoked key stops a sale that is waiting. */
export type Order = { claim: Claim; amountMinor: number } & (
  | { channel: 'wristband'; tillKeyHash: string; serial: string; pin: string }
  | { channel: 'app'; merchant: SchoolMerchant; studentId: string }
);

export interface Sale extends Pick<Order, 'amountMinor' | 'channel'> {
  merchant: SchoolMerchant;
}

/** The contract decides how much of this each caller is shown: a till never learns the balance. */
export interface PaidPurchase extends Transaction {
  student_name: string;
}

export type Outcome = PaidPurchase | ApiError | Repeat;
