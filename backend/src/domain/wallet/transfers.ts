import { formatMoney, type Transaction } from '@school-wallet/contract';
import { visibleStudent } from '../../common/access';
import type { UserCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { ApiError } from '../../common/errors';
import { notify } from '../notification/notify';
import { Ledger } from './ledger';

interface Transfer {
  ward_id: string;
  amount_minor: number;
  note?: string | null;
}

export async function sendToWard(
  context: Context,
  guardian: Pick<UserCaller, 'id' | 'fullName'>,
  { ward_id, amount_minor, note }: Transfer,
): Promise<Transaction> {
  const ward = await visibleStudent(context, guardian, ward_id);
  const ledger = await Ledger.open(context, [guardian.id, ward.id]);
  const [from, to] = [ledger.walletOf(guardian.id), ledger.walletOf(ward.id)];
  if (from.status === 'frozen')
    throw new ApiError('wallet_frozen', 'Your wallet is frozen. Ask the school about it.');
  if (to.status === 'frozen') {
    throw new ApiError('wallet_frozen', `${ward.full_name}'s wallet is frozen. Ask the school about it.`);
  }
  if (from.balance_minor < amount_minor) throw new ApiError('insufficient_balance');

  const [sent, received] = ledger.add({
    amountMinor: amount_minor,
    channel: 'app',
    note,
    sides: [
      { wallet: from, type: 'transfer_out', counterparty: ward.full_name },
      { wallet: to, type: 'transfer_in', counterparty: guardian.fullName },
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
