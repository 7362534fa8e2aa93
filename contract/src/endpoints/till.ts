import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { amountMinor, bandPin, bandSerial, id, instant, listOf, paged, reference } from '../schemas/fields';
import { walletApi } from './wallets';

const sale = z.object({
  id,
  reference: z.string(),
  student_name: z.string(),
  amount_minor: z.int(),
  refunded_minor: z.int(),
  channel: z.enum(['app', 'wristband', 'momo']),
  reversed: z.boolean(),
  created_at: instant,
});
export type Sale = z.infer<typeof sale>;

export const tillApi = defineEndpoints({
  purchase: {
    method: 'POST',
    path: '/terminal/purchases',
    summary: 'Charge a band',
    access: 'till',
    movesMoney: true,
    body: z.object({ serial: bandSerial, pin: bandPin, amount_minor: amountMinor }),
    response: z.object({ reference: z.string(), amount_minor: z.int(), student_name: z.string() }),
  },
  refund: {
    method: 'POST',
    path: '/terminal/refunds',
    summary: "Refund all or part of one of this merchant's purchases",
    access: 'till',
    movesMoney: true,
    body: z.object({ reference, amount_minor: amountMinor }),
    response: z.object({ reference: z.string(), amount_minor: z.int() }),
  },
  settle: { ...walletApi.settlePayment, path: '/terminal/settle', access: 'till' },
  sales: {
    method: 'GET',
    path: '/terminal/sales',
    summary: "This merchant's sales today, by band and app",
    access: 'till',
    query: paged,
    response: listOf(sale).extend({
      /** Stays the same when the till's key is replaced. */
      till_id: id,
      merchant_name: z.string(),
      /** Leaves out sales that have been reversed. */
      sales_minor: z.int(),
      refunds_minor: z.int(),
      /** Today's net on the statement. It also counts today's reversals of earlier sales. */
      net_minor: z.int(),
    }),
  },
});
