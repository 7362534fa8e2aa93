import { formatMoney, type Transaction } from '@school-wallet/contract';
import type { Account } from '@school-wallet/contract/staff';
import { Ledger } from '../../domain/ledger/ledger';
import { findPayout, obstacleToCancelling } from '../../domain/ledger/payouts';
import { markReversed } from '../../domain/ledger/purchases';
import { lockWallets } from '../../domain/ledger/wallet-locks';
import { tellFamily } from '../../domain/ledger/wallets';
import type { TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';

/** Allowed from a frozen or closed wallet too: that is how a leaver's money gets out. */
export async function payOut(
  context: TransactionContext,
  account: Account,
  amountMinor: number,
  reason: string,
): Promise<Transaction> {
  const wallets = await lockWallets(context, [account.id]);
  const wallet = wallets.of(account.id);
  if (wallet.balance_minor < amountMinor) {
    const message = `This wallet holds only ${formatMoney(wallet.balance_minor)}.`;
    throw new ApiError('insufficient_balance', message, { field: 'amount_minor' });
  }
  const ledger = new Ledger(context, wallets);
  const [payout] = ledger.add({
    amountMinor,
    channel: 'app',
    isPayout: true,
    note: reason,
    sides: [{ ownerId: account.id, type: 'transfer_out', counterparty: account.school_name }],
    outside: { type: 'school', id: account.school_id },
  });
  await ledger.post();
  const title = (whose: string) => `${formatMoney(amountMinor)} was paid out of ${whose}`;
  await tellFamily(context, account, title, `${account.school_name} recorded a payout: ${reason}`, payout.id);
  return payout;
}

/** Puts a payout's money back, dated today. The caller must have locked the account, so that it cannot close. */
export async function cancelPayout(
  context: TransactionContext,
  account: Account,
  reference: string,
  reason: string,
): Promise<Transaction> {
  const wallets = await lockWallets(context, [account.id]);
  const payout = await findPayout(context, wallets.of(account.id).id, reference);
  if (!payout)
    throw new ApiError('not_found', 'This account has no payout with that reference.', {
      field: 'reference',
    });
  const obstacle = obstacleToCancelling(payout, account, wallets.now);
  if (obstacle) throw new ApiError('not_possible', obstacle);

  const ledger = new Ledger(context, wallets);
  const [reversal] = ledger.add({
    amountMinor: payout.amount_minor,
    channel: 'app',
    isPayout: true,
    note: reason,
    originalId: payout.id,
    sides: [{ ownerId: account.id, type: 'reversal', counterparty: account.school_name }],
    outside: { type: 'school', id: account.school_id },
  });
  await ledger.post();
  await markReversed(context, payout.id);
  const title = (whose: string) => `${formatMoney(payout.amount_minor)} was put back into ${whose}`;
  await tellFamily(
    context,
    account,
    title,
    `${account.school_name} cancelled a payout: ${reason}`,
    reversal.id,
  );
  return reversal;
}
