import { formatMoney, type Transaction } from '@school-wallet/contract';
import { visibleStudent } from '../../domain/account/access';
import { Ledger } from '../../domain/ledger/ledger';
import { lockWallets } from '../../domain/ledger/wallet-locks';
import { notify } from '../../domain/notification/notify';
import type { UserCaller } from '../../platform/callers';
import type { TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';

interface Transfer {
  ward_id: string;
  amount_minor: number;
  note?: string | null;
}

export async function sendToWard(
  context: TransactionContext,
  guardian: Pick<UserCaller, 'id' | 'fullName'>,
  { ward_id, amount_minor, note }: Transfer,
): Promise<Transaction> {
  const ward = await visibleStudent(context, guardian, ward_id);
  const wallets = await lockWallets(context, [guardian.id, ward.id]);
  const [from, to] = [wallets.of(guardian.id), wallets.of(ward.id)];
  if (from.status === 'frozen')
    throw new ApiError('wallet_frozen', 'Your wallet is frozen. Ask the school about it.');
  if (to.status === 'frozen') {
    throw new ApiError('wallet_frozen', `${ward.full_name}'s wallet is frozen. Ask the school about it.`);
  }
  if (from.balance_minor < amount_minor) throw new ApiError('insufficient_balance');

  const ledger = new Ledger(context, wallets);
  const [sent, received] = ledger.add({
    amountMinor: amount_minor,
    channel: 'app',
    note,
    sides: [
      { ownerId: guardian.id, type: 'transfer_out', counterparty: ward.full_name },
      { ownerId: ward.id, type: 'transfer_in', counterparty: guardian.fullName },
    ],
  });
  await ledger.post();
  await notify(context, {
    to: { user: ward.id },
    kind: 'transfer_received',
    title: `You received ${formatMoney(amount_minor)}`,
    body: note ? `From ${guardian.fullName}: ${note}` : `From ${guardian.fullName}.`,
    subject: { ward_id: ward.id, transaction_id: received.id },
  });
  return sent;
}
