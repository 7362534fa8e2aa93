import { z } from 'zod';
import { CATEGORIES, OUTSIDE_REASONS, TRANSACTION_TYPES } from '../rules/vocabulary';
import { id, instant } from './fields';

export const wallet = z.object({
  id,
  owner_id: id,
  balance_minor: z.int(),
  currency: z.literal('GHS'),
  status: z.enum(['active', 'frozen']),
});
export type Wallet = z.infer<typeof wallet>;

export const transaction = z.object({
  id,
  wallet_id: id,
  type: z.enum(TRANSACTION_TYPES),
  amount_minor: z.int(),
  fee_minor: z.int(),
  balance_after_minor: z.int(),
  status: z.enum(['pending', 'success', 'failed', 'reversed']),
  counterparty: z.string(),
  merchant_id: id.nullable(),
  /** The merchant's. */
  category: z.enum(CATEGORIES).nullish(),
  outside_limits: z.enum(OUTSIDE_REASONS).nullish(),
  channel: z.enum(['app', 'wristband', 'momo']),
  reference: z.string(),
  note: z.string().nullable(),
  created_at: instant,
});
export type Transaction = z.infer<typeof transaction>;

/** A top-up's payer keeps its receipt after the ward is unlinked, but no longer sees the balance. */
export const receipt = transaction.extend({ balance_after_minor: z.int().nullable() });
export type Receipt = z.infer<typeof receipt>;

export const merchant = z.object({ id, name: z.string(), category: z.enum(CATEGORIES) });
export type Merchant = z.infer<typeof merchant>;
