import { formatMoney, type Transaction } from '@school-wallet/contract';
import type { Account } from '@school-wallet/contract/staff';
import { Ledger } from '../../domain/ledger/ledger';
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
