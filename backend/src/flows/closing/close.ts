import { formatMoney } from '@school-wallet/contract';
import type { Account } from '@school-wallet/contract/staff';
import { lockBorrowersOf } from '../../domain/account/borrowed-numbers';
import { hasWardAtAnotherSchool, removeLinksOf } from '../../domain/account/links';
import { markClosed } from '../../domain/account/users';
import { endAccess } from '../../domain/auth/end-access';
import { lockWallets } from '../../domain/ledger/wallet-locks';
import { setWalletStatus } from '../../domain/ledger/wallets';
import { notify } from '../../domain/notification/notify';
import { topUpThatMayArrive } from '../../domain/topup/records';
import { retireBands } from '../../domain/wristband/bands';
import type { TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { takingNumberBack } from '../new-number/change';

async function obstacleToClosing(context: TransactionContext, account: Account): Promise<string | undefined> {
  // A top-up is started and credited under this lock, so none can slip in after the checks below.
  const wallet = (await lockWallets(context, [account.id])).of(account.id);
  if (wallet.balance_minor > 0) {
    return `This wallet still holds ${formatMoney(wallet.balance_minor)}. Record a payout first.`;
  }
  const topUp = await topUpThatMayArrive(context, wallet.id);
  if (topUp) {
    return `Top-up ${topUp.reference} may still arrive in this wallet. Freeze it for now, and close the account once that is resolved.`;
  }
  if (await hasWardAtAnotherSchool(context, account)) {
    return 'This account is still in use outside your school. Unlink its wards here and leave it open.';
  }
  return undefined;
}

/** Closing cannot be undone. */
export async function closeAccount(context: TransactionContext, account: Account): Promise<void> {
  // Users are locked before wallets, and closing may give these students a new number.
  await lockBorrowersOf(context, account.id);
  const obstacle = await obstacleToClosing(context, account);
  if (obstacle) throw new ApiError('not_possible', obstacle);

  // The guardians are told first, while they are still linked.
  await notify(context, {
    to: { guardiansOf: account.id },
    kind: 'wallet_changed',
    title: `${account.full_name}'s account was closed`,
    body: `${account.school_name} closed it. The wallet was empty.`,
    subject: {},
  });
  await markClosed(context, account.id);
  // Freezing stops a payment that passed its other checks a moment ago and is waiting for the wallet's lock.
  await setWalletStatus(context, account.id, 'frozen');
  await retireBands(context, account.id);
  await takingNumberBack(context, account.id, () => removeLinksOf(context, account));
  await endAccess(context, account);
}
