import { z } from 'zod';
import { NETWORKS } from '../rules/vocabulary';
import { id, instant } from './fields';

export const network = z.enum(NETWORKS, 'Choose MTN, Telecel or AirtelTigo.');

export const TOPUP_FAILURES = {
  declined: 'The prompt was declined.',
  not_approved_in_time: 'The prompt was not approved in time.',
  insufficient_funds: 'There is not enough money in that Mobile Money account.',
  low_funds_or_limit: 'The Mobile Money account may be short of money or at its limit.',
  payer_limit: 'That Mobile Money account has reached its limit.',
  payer_not_found: 'That number has no active Mobile Money account on this network.',
  not_received: 'The network never received the request.',
  service_problem: 'The network cannot take payments for School Wallet just now.',
  other: 'The network refused the payment.',
} as const;
export type TopUpFailure = keyof typeof TOPUP_FAILURES;

export const topUp = z.object({
  id,
  payer_id: id,
  target_wallet_id: id,
  network,
  msisdn: z.string(),
  amount_minor: z.int(),
  status: z.enum(['initiated', 'awaiting_approval', 'success', 'failed', 'expired']),
  provider_ref: z.string(),
  /** Ours, and the Transaction's too once the top-up succeeds. */
  reference: z.string(),
  /** What the network says was paid, when that is not the amount asked for. A successful top-up credited this. */
  paid_minor: z.int().nullable(),
  /** Not credited, and left to the school: the network gave no outcome in 24 hours, or reports another payment. */
  left_to_staff: z.boolean(),
  failure_message: z.string().nullable(),
  transaction_id: id.nullable(),
  expires_in_s: z.int(),
  created_at: instant,
  updated_at: instant,
});
export type TopUp = z.infer<typeof topUp>;

export const savedMomo = z.object({ id, network, msisdn: z.string(), label: z.string() });
export type SavedMomo = z.infer<typeof savedMomo>;
