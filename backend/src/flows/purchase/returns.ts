import { formatMoney, type Transaction } from '@school-wallet/contract';
import { definePosting, Ledger } from '../../domain/ledger/ledger';
import { findPurchase, markReversed, type Purchase } from '../../domain/ledger/purchases';
import { lockWallets, type LockedWallets } from '../../domain/ledger/wallet-locks';
import { addingToSpend, spendChange, type SpendChange } from '../../domain/limits/spend-rows';
import { notify } from '../../domain/notification/notify';
import type { TransactionContext } from '../../platform/context';
import { ApiError, found } from '../../platform/errors';

const WITH_SPEND = definePosting<SpendChange[]>((changes) => [addingToSpend(changes)]);

/** Locks the wallet and reads the purchase again, so that two returns at once cannot give back too much. */
async function lockPurchase(context: TransactionContext, { owner_id, reference }: Purchase) {
  const wallets = await lockWallets(context, [owner_id]);
  const purchase = found(await findPurchase(context, reference));
  if (purchase.closed_at !== null) {
    throw new ApiError('not_possible', "This student's account is closed, so no money can go back into it.");
  }
  return { wallets, purchase };
}

async function giveBack(
  context: TransactionContext,
  { wallets, purchase }: { wallets: LockedWallets; purchase: Purchase },
  type: 'refund' | 'reversal',
  amountMinor: number,
  note: string,
) {
  const ledger = new Ledger(context, wallets);
  const [transaction] = ledger.add({
    amountMinor,
    note,
    channel: purchase.channel,
    originalId: purchase.id,
    sides: [{ ownerId: purchase.owner_id, type, counterparty: purchase.counterparty }],
    outside: { type: 'merchant', id: purchase.merchant_id },
  });
  await ledger.postWith(WITH_SPEND, [spendChange(purchase, type, amountMinor)]);
  return transaction;
}

export async function refundPurchase(
  context: TransactionContext,
  merchantId: string,
  reference: string,
  amountMinor: number,
) {
  const sale = await findPurchase(context, reference);
  if (sale?.merchant_id !== merchantId)
    throw new ApiError('not_found', 'This merchant has no sale with that reference.');
  const locked = await lockPurchase(context, sale);
  const { purchase } = locked;
  const left = purchase.amount_minor - purchase.returned_minor;
  if (amountMinor > left) {
    throw new ApiError('refund_too_large', `${formatMoney(left)} is left to refund on this purchase.`, {
      left_minor: left,
    });
  }
  return giveBack(context, locked, 'refund', amountMinor, `Refund of ${reference}`);
}

export async function reversePurchase(
  context: TransactionContext,
  studentId: string,
  reference: string,
  reason: string,
): Promise<Transaction> {
  const sale = await findPurchase(context, reference);
  if (sale?.owner_id !== studentId) {
    throw new ApiError('not_found', 'This account has no purchase with that reference.', {
      field: 'reference',
    });
  }
  const locked = await lockPurchase(context, sale);
  const { purchase } = locked;
  if (purchase.returned_minor > 0) {
    const why =
      purchase.status === 'reversed' ? 'is already reversed' : 'has a refund, so it cannot be reversed';
    throw new ApiError('not_possible', `This purchase ${why}.`);
  }
  const reversal = await giveBack(context, locked, 'reversal', purchase.amount_minor, reason);
  await markReversed(context, purchase.id);
  await notify(context, {
    to: { user: purchase.owner_id, guardiansOf: purchase.owner_id },
    kind: 'wallet_changed',
    title: `${formatMoney(purchase.amount_minor)} returned to ${purchase.full_name}'s wallet`,
    body: `The school reversed a purchase at ${purchase.counterparty}: ${reason}`,
    subject: { ward_id: purchase.owner_id, transaction_id: reversal.id },
  });
  return reversal;
}
