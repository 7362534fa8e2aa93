import type { Transaction } from '@school-wallet/contract';
import type { SchoolMerchant } from '../../platform/callers';
import type { ApiError } from '../../platform/errors';
import type { Claim, Repeat } from '../../platform/idempotency/keys';

/** One purchase to decide, from a till or from the app. */
export interface Order {
  claim: Claim;
  merchant: SchoolMerchant;
  amountMinor: number;
  payer: { channel: 'wristband'; serial: string; pin: string } | { channel: 'app'; studentId: string };
}

/** The contract decides how much of this each caller is shown: a till never learns the balance. */
export interface PaidPurchase extends Transaction {
  student_name: string;
}

export type Outcome = PaidPurchase | ApiError | Repeat;
