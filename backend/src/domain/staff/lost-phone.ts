import { firstName, PAGE_SIZE } from '@school-wallet/contract';
import type { Account, Slip } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { Context } from '../../common/context';
import type { IssuedPassword } from '../auth/passwords';
import { notify } from '../notification/notify';
import { queueSms } from '../notification/sms-outbox';
import { smsName } from '../notification/sms-text';
import { cancelResetCode } from '../recovery/cancel';
import { accountsWithin } from './directory';
import type { Scope } from './scope';
import { reissueSlip } from './slips';

export async function describePhone(context: Context, scope: Scope, account: Account) {
  const messages = await context.db
    .selectFrom('sms_messages')
    // Not the message's own id, which is all that a delivery report needs to end its sending.
    .select(sql<string>`md5(id::text)::uuid`.as('id'))
    .select(['kind', 'phone', 'status', 'detail', 'created_at'])
    .where('user_id', '=', account.id)
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  const sharing = await accountsWithin(context, scope)
    .where('users.phone', '=', account.phone)
    .where('users.id', '<>', account.id)
    .where('closed_at', 'is', null)
    .execute();
  return { messages, sharing };
}

/** Goes to the number the account had, in case the person at the counter was not its owner. */
async function warnOwner(context: Context, account: Account, kind: string, what: string): Promise<void> {
  if (account.phone === null) return;
  const name = smsName(firstName(account.full_name));
  const text = `School Wallet: staff ${what} for ${name}'s account. If you did not ask for this, call the school.`;
  await queueSms(context, { userId: account.id, phone: account.phone, kind, text });
}

export async function changePhone(context: Context, account: Account, phone: string | null): Promise<void> {
  if (phone === account.phone) return;
  await context.db.updateTable('users').set({ phone }).where('id', '=', account.id).execute();
  await cancelResetCode(context, account.account_id);
  await warnOwner(context, account, 'phone_changed', 'changed the phone number');
}

export async function reissuePassword(
  context: Context,
  account: Account,
  temporary: IssuedPassword,
): Promise<Slip> {
  const slip = await reissueSlip(context, account.id, temporary);
  await warnOwner(context, account, 'password_reissued', 'issued a new temporary password');
  await notify(context, {
    to: { guardiansOf: account.id },
    kind: 'password_reset',
    title: `${firstName(account.full_name)}'s password was reset`,
    body: `${account.school_name} issued a new temporary password.`,
    subject: { ward_id: account.id },
  });
  return slip;
}
