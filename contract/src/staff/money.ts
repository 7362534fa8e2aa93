import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { amountMinor, id, instant, listOf, paged, reference } from '../schemas/fields';
import { topUp } from '../schemas/topups';
import { transaction, wallet } from '../schemas/wallets';
import { actOnOne, readOne, reason, searchedList } from './scope';

const walletEntry = transaction.extend({
  returned_minor: z.int(),
  /** A payout, or the reversal that cancels one. */
  is_payout: z.boolean(),
  /** A payout of the last 7 days that still stands, from an open account. */
  can_cancel: z.boolean(),
});
export type WalletEntry = z.infer<typeof walletEntry>;

export const staffWalletApi = defineEndpoints({
  transactions: {
    ...readOne,
    path: '/admin/accounts/:id/transactions',
    summary: "An account's transactions",
    query: paged.extend({ reference: reference.optional() }),
    response: listOf(walletEntry),
  },
  setStatus: {
    ...actOnOne,
    method: 'PUT',
    path: '/admin/accounts/:id/wallet',
    summary: 'Freeze or unfreeze a wallet',
    body: wallet.pick({ status: true }),
  },
  payOut: {
    ...actOnOne,
    path: '/admin/accounts/:id/payouts',
    summary: 'Record a payout',
    movesMoney: true,
    body: z.object({ amount_minor: amountMinor, reason }),
    response: transaction,
  },
  cancelPayout: {
    ...actOnOne,
    path: '/admin/accounts/:id/payouts/cancel',
    summary: 'Cancel a payout',
    movesMoney: true,
    body: z.object({ reference, reason }),
    response: transaction,
  },
  reverse: {
    ...actOnOne,
    path: '/admin/accounts/:id/reversals',
    summary: 'Reverse a purchase',
    movesMoney: true,
    body: z.object({ reference, reason }),
    response: transaction,
  },
});

/**
 * Of a number that another school's guardian paid from, `msisdn` shows only the last three digits. It is empty for
 * a payment that the operator credited after a restore, whose payer is not known.
 */
export const staffTopUp = topUp.extend({
  /**
   * No outcome in 24 hours, answers that disagree, another payment than was asked, a fault in our set-up, or a credit
   * to an account that has been closed.
   */
  attention: z.enum(['unknown', 'conflict', 'mismatch', 'set_up', 'closed']).nullable(),
  network_transaction_id: z.string().nullable(),
  payer_name: z.string(),
  owner_id: id,
  owner_name: z.string(),
  school_name: z.string(),
});
export type StaffTopUp = z.infer<typeof staffTopUp>;

const topUpStory = staffTopUp.extend({
  /** Oldest first. A repeat is counted on its first line. */
  timeline: z.array(
    z.object({ description: z.string(), times: z.int(), first_at: instant, last_at: instant }),
  ),
});
export type TopUpStory = z.infer<typeof topUpStory>;

export const staffTopUpApi = defineEndpoints({
  find: {
    method: 'GET',
    path: '/admin/topups',
    summary:
      "Top-ups by our reference, the network's, the paying number or the wallet owner's name, or the unresolved ones",
    access: 'staff',
    query: searchedList.extend({ show: z.enum(['all', 'unresolved']).optional() }),
    response: listOf(staffTopUp),
  },
  get: { ...readOne, path: '/admin/topups/:id', summary: 'A top-up with its timeline', response: topUpStory },
  askAgain: {
    ...actOnOne,
    path: '/admin/topups/:id/ask',
    summary: 'Ask the network about a top-up again',
    response: topUpStory.extend({ network_answered: z.boolean() }),
  },
  credit: {
    ...actOnOne,
    path: '/admin/topups/:id/credit',
    summary: 'Credit the amount that the network says was paid',
    movesMoney: true,
    body: z.object({ amount_minor: amountMinor, reason }),
    response: topUpStory,
  },
  markLookedInto: {
    ...actOnOne,
    path: '/admin/topups/:id/looked-into',
    summary: 'Mark a top-up as looked into',
    body: z.object({ reason }),
    response: topUpStory,
  },
});
