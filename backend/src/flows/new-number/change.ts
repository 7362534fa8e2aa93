import type { Account } from '@school-wallet/contract/staff';
import { warnOwner } from '../../domain/account/owner-warning';
import { setPhone } from '../../domain/account/users';
import { cancelResetCode } from '../../domain/auth/recovery/cancel';
import type { TransactionContext } from '../../platform/context';

export async function changePhone(
  context: TransactionContext,
  account: Account,
  phone: string | null,
): Promise<void> {
  if (phone === account.phone) return;
  await setPhone(context, account.id, phone);
  await cancelResetCode(context, account.account_id);
  await warnOwner(context, account, 'phone_changed', 'changed the phone number');
}
