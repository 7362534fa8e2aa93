import { plus, RESET_CODE_LIFE_MS } from '@school-wallet/contract';
import type { Context, TransactionContext } from '../../../platform/context';
import { lockName } from '../../../platform/database/sql';
import { notify } from '../../notification/notify';
import { cancelWaitingSms, queueSms } from '../../notification/sms-outbox';
import { smsName } from '../../notification/sms-text';
import { CODES_PER_PHONE } from './caps';
import type { RecoveringUser, Recovery } from './records';

const CODE_KIND = 'reset_code';
/** An id that matches no row. An unknown account runs the same statement with it, and so takes the same time. */
const NOBODY = '00000000-0000-0000-0000-000000000000';

/** Letters only: a digit in a name would give the phone's autofill a second code to choose from. */
function whosePassword(fullName = ''): string {
  const firstName = /[a-z][a-z'-]*/i.exec(smsName(fullName))?.[0];
  return firstName ? `${firstName}'s password` : 'your password';
}

/**
 * Why no code may go to this account's phone now, or undefined if one may. It locks the number, so that
 * siblings who ask at the same moment cannot pass its daily cap together.
 */
export async function reasonToWithhold({ db }: TransactionContext, { subject, user, now }: Recovery) {
  const phone = user?.phone ?? subject;
  await lockName(db, `codes to ${phone}`);
  const { sent } = await db
    .selectFrom('sms_messages')
    .select(({ fn }) => fn.countAll<number>().as('sent'))
    .where('phone', '=', phone)
    .where('created_at', '>', plus(now, -CODES_PER_PHONE.withinMs))
    .where('kind', '=', CODE_KIND)
    .where('status', '<>', 'withheld')
    .executeTakeFirstOrThrow();
  if (!user?.phone) return 'No phone number to send it to.';
  return sent < CODES_PER_PHONE.most
    ? undefined
    : `This number was already sent ${CODES_PER_PHONE.most} codes in 24 hours.`;
}

export async function queueCode(context: Context, { user, now }: Recovery, code: string, withheld?: string) {
  await queueSms(context, {
    userId: user?.id ?? null,
    phone: user?.phone ?? null,
    kind: CODE_KIND,
    text: `${code} is the School Wallet code to reset ${whosePassword(user?.full_name)}. It works for ten minutes. Never share it, even with the school.`,
    urgent: true,
    expiresAt: plus(now, RESET_CODE_LIFE_MS),
    withheld,
  });
}

export const cancelWaitingCode = (context: Context, userId = NOBODY) =>
  cancelWaitingSms(context, userId, CODE_KIND);

/** Sent whether or not SMS alerts are on, since it is how an owner learns of a takeover. */
export async function announceReset(context: Context, user: RecoveringUser): Promise<void> {
  await queueSms(context, {
    userId: user.id,
    phone: user.phone,
    kind: 'password_reset',
    text: `School Wallet: ${whosePassword(user.full_name)} was just reset with a code. If you did not expect this, tell the school at once.`,
  });
  if (user.role !== 'student') return;
  await notify(context, {
    to: { guardiansOf: user.id },
    kind: 'password_reset',
    title: `${user.full_name}'s password was reset`,
    body: 'It was done with a code sent by SMS. If you did not expect this, tell the school.',
    subject: { ward_id: user.id },
  });
}
