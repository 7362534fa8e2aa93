import { dayOf, firstName, formatMoney, type Transaction } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../common/context';
import { ApiError, found } from '../../common/errors';
import { addingToSpend } from '../limits/spend-rows';
import { notify } from '../notification/notify';
import { Ledger } from '../wallet/ledger';

/** What has been given back of the purchase that the outer query calls `transactions`. */
export const RETURNED_MINOR = sql<number>`(
  select coalesce(sum(amount_minor), 0) from transactions given_back where given_back.original_id = transactions.id)`;

export function findPurchase({ db }: Context, reference: string) {
  return db
    .selectFrom('transactions')
    .innerJoin('wallets', 'wallets.id', 'wallet_id')
    .innerJoin('users', 'users.id', 'owner_id')
    .selectAll('transactions')
    .select(['owner_id', 'users.full_name', 'closed_at', RETURNED_MINOR.as('returned_minor')])
    .where('reference', '=', reference)
    .where('type', '=', 'purchase')
    .$narrowType<{ merchant_id: string }>()
    .executeTakeFirst();
}
type Purchase = NonNullable<Awaited<ReturnType<typeof findPurchase>>>;

/** Refunds and reversals take the same lock, and only then look at what has been given back. */
async function lockPurchase(context: Context, { owner_id, reference }: Purchase) {
  const ledger = await Ledger.open(context, [owner_id]);
  const purchase = found(await findPurchase(context, reference));
  if (purchase.closed_at !== null) {
    throw new ApiError('not_possible', "This student's account is closed, so no money can go back into it.");
  }
  return { ledger, purchase };
}

async function giveBack(
  ledger: Ledger,
  purchase: Purchase,
  type: 'refund' | 'reversal',
  amountMinor: number,
  note: string,
) {
  const [transaction] = ledger.add({
    amountMinor,
    note,
    channel: purchase.channel,
    originalId: purchase.id,
    sides: [{ wallet: ledger.walletOf(purchase.owner_id), type, counterparty: purchase.counterparty }],
    outside: { type: 'merchant', id: purchase.merchant_id },
  });
  // A refund counts on its own day. A reversed purchase stops counting on the day it was made.
  const change =
    type === 'refund'
      ? { day: dayOf(ledger.now), refunds_minor: amountMinor }
      : { day: dayOf(purchase.created_at), purchases_minor: -amountMinor };
  await ledger.post(addingToSpend([{ wallet_id: purchase.wallet_id, ...change }]));
  return transaction;
}

export async function refundPurchase(
  context: Context,
  merchantId: string,
  reference: string,
  amountMinor: number,
) {
  const sale = await findPurchase(context, reference);
  if (sale?.merchant_id !== merchantId)
    throw new ApiError('not_found', 'This merchant has no sale with that reference.');
  const { ledger, purchase } = await lockPurchase(context, sale);
  const left = purchase.amount_minor - purchase.returned_minor;
  if (amountMinor > left) {
    throw new ApiError('refund_too_large', `${formatMoney(left)} is left to refund on this purchase.`, {
      left_minor: left,
    });
  }
  return giveBack(ledger, purchase, 'refund', amountMinor, `Refund of ${reference}`);
}

/** The caller has checked that the purchase, from `findPurchase`, is theirs to reverse. */
export async function reversePurchase(
  context: Context,
  sale: Purchase,
  reason: string,
): Promise<Transaction> {
  const { ledger, purchase } = await lockPurchase(context, sale);
  if (purchase.returned_minor > 0) {
    const why =
      purchase.status === 'reversed' ? 'is already reversed' : 'has a refund, so it cannot be reversed';
    throw new ApiError('not_possible', `This purchase ${why}.`);
  }
  const reversal = await giveBack(ledger, purchase, 'reversal', purchase.amount_minor, reason);
  await context.db
    .updateTable('transactions')
    .set({ status: 'reversed' })
    .where('id', '=', purchase.id)
    .execute();
  await notify(context, {
    to: { user: purchase.owner_id, guardiansOf: purchase.owner_id },
    kind: 'wallet_changed',
    title: `${formatMoney(purchase.amount_minor)} returned to ${firstName(purchase.full_name)}'s wallet`,
    body: `The school reversed a purchase at ${purchase.counterparty}: ${reason}`,
    subject: { ward_id: purchase.owner_id, transaction_id: reversal.id },
  });
  return reversal;
}
