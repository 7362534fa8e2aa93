import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { TRANSACTION_TYPES } from '../rules/vocabulary';
import { amountMinor, byId, day, id, listOf, paged, password, text, TEXT_LIMITS } from '../schemas/fields';
import { schoolPolicy } from '../schemas/schools';
import { merchant, receipt, transaction, wallet } from '../schemas/wallets';

const confirmation = z.object({ password: password.optional(), device_key: z.string().max(200).optional() });
export type Confirmation = z.infer<typeof confirmation>;

export const idempotencyKey = z
  .string('This call needs an Idempotency-Key header.')
  .regex(/^[ -~]{1,200}$/, 'An Idempotency-Key is 1 to 200 plain characters.');

export const walletApi = defineEndpoints({
  wallet: {
    method: 'GET',
    path: '/wallets/:id',
    summary: 'One wallet',
    access: 'user',
    params: byId,
    response: wallet,
  },
  policy: {
    method: 'GET',
    path: '/policy',
    summary: "The policy for a ward's wallet, or the caller's own",
    access: 'user',
    query: z.object({ ward: id.optional() }),
    response: schoolPolicy,
  },
  transactions: {
    method: 'GET',
    path: '/transactions',
    summary: 'History of one wallet, or of all the caller may see',
    access: 'user',
    query: paged
      .extend({
        wallet: id.optional(),
        type: z.enum(TRANSACTION_TYPES).optional(),
        from: day.optional(),
        to: day.optional(),
        limit: z.coerce.number<number>().int().min(1).max(50, 'A page holds at most 50 rows.').optional(),
      })
      .refine(({ from, to }) => !from || !to || from <= to, {
        path: ['to'],
        error: 'The end date is before the start.',
      }),
    response: listOf(transaction),
  },
  transaction: {
    method: 'GET',
    path: '/transactions/:id',
    summary: 'One receipt',
    access: 'user',
    params: byId,
    response: receipt,
  },
  transfer: {
    method: 'POST',
    path: '/transfers',
    summary: "Send money from the guardian's wallet to a ward",
    access: 'guardian',
    movesMoney: true,
    body: confirmation.extend({
      ward_id: id,
      amount_minor: amountMinor,
      note: text('A note', TEXT_LIMITS.note).nullish(),
    }),
    response: transaction,
  },
  merchants: {
    method: 'GET',
    path: '/merchants',
    summary: "The approved merchants of the student's school, by name",
    access: 'student',
    response: listOf(merchant),
  },
  purchase: {
    method: 'POST',
    path: '/purchases',
    summary: 'Pay a merchant from the app',
    access: 'student',
    movesMoney: true,
    body: confirmation.extend({ merchant_id: id, amount_minor: amountMinor }),
    response: transaction,
  },
  settlePayment: {
    method: 'POST',
    path: '/payments/settle',
    summary:
      'Learn the first answer under an idempotency key. A payment that has not arrived is cancelled for good',
    access: 'user',
    body: z.object({ key: idempotencyKey }),
    response: z.object({ status: z.int(), body: z.unknown() }),
  },
});
