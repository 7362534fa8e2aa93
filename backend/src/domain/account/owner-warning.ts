import type { Account } from '@school-wallet/contract/staff';
import type { Context } from '../../platform/context';
import { queueSms } from '../notification/sms-outbox';
import { smsName } from '../notification/sms-text';

/**
 * Texts the account's number about a change that staff made, in case whoever asked them for it was not the
 * owner.
 */
export async function warnOwner(
  context: Context,
  account: Pick<Account, 'id' | 'full_name' | 'phone'>,
  kind: string,
  what: string,
): Promise<void> {
  if (account.phone === null) return;
  const name = smsName(account.full_name);
  const text = `School Wallet: staff ${what} for ${name}. If you did not expect this, call the school.`;
  await queueSms(context, { userId: account.id, phone: account.phone, kind, text });
}
