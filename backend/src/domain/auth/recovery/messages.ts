import { plus, RESET_CODE_LIFE_MS } from '@school-wallet/contract';
import type { Context, TransactionContext } from '../../../platform/context';
import { lockName } from '../../../platform/database/sql';
import { notify } from '../../notification/notify';
import { cancelWaitingSms, queueSms } from '../../notification/sms-outbox';
import { smsName } from '../../notification/sms-text';
import { CODES_PER_PHONE } from './caps';
import type { Askers, RecoveringUser, Recovery } from './records';

const CODE_KINDS: Record<Askers, string> = { anyone: 'reset_code', known_devices: 'known_device_code' };
/** An id that matches no row. An unknown account runs the same statement with it, and so takes the same time. */
const NOBODY = '00000000-0000-0000-0000-000000000000';

/** With no digits, which would give the phone's autofill a second code to choose from. */
function whosePassword(fullName = ''): string {
  const name = smsName(fullName, '').replace(/\d/g, '').trim();
  return /[a-z]/i.test(name) ? `${name}'s password` : 'your password';
}

/**
 * Why no code may go to this account's phone now, or undefined if one may. It locks the number, so that
 * siblings who ask at the same moment cannot pass its daily cap together.
 */
export async function reasonToWithhold({ db }: TransactionContext, { subject, user, askers, now }: Recovery) {
  const phone = user?.phone ?? subject;
  await lockName(db, `codes to ${phone}`);
  const { sent } = await db
    .selectFrom('sms_messages')
    .select(({ fn }) => fn.countAll<number>().as('sent'))
    .where('phone', '=', phone)
    .where('created_at', '>', plus(now, -CODES_PER_PHONE.withinMs))
    .where('kind', '=', CODE_KINDS.anyone)
    .where('status', '<>', 'withheld')
    .executeTakeFirstOrThrow();
  if (!user?.phone) return 'No phone number to send it to.';
  // Strangers can fill a number's count, so it never holds back a known device.
  return askers === 'known_devices' || sent < CODES_PER_PHONE.most
    ? undefined
    : `This number was already sent ${CODES_PER_PHONE.most} codes in 24 hours.`;
}

export async function queueCode(
  context: Context,
  { user, askers, now }: Recovery,
  code: string,
  withheld?: string,
) {
  await queueSms(context, {
    userId: user?.id ?? null,
    phone: user?.phone ?? null,
    kind: CODE_KINDS[askers],
    text: `${code} is the School Wallet code to reset ${whosePassword(user?.full_name)}. It works for ten minutes. Never share it, even with the school.`,
    urgent: true,
    expiresAt: plus(now, RESET_CODE_LIFE_MS),
    withheld,
  });
}

export const cancelWaitingCode = (
  context: Context,
  { user, askers }: { user?: { id: string }; askers: Askers },
) => cancelWaitingSms(context, user?.id ?? NOBODY, CODE_KINDS[askers]);

function otherGuardiansOf({ db }: Context, guardian: RecoveringUser) {
  return db
    .selectFrom('guardian_links as own')
    .innerJoin('guardian_links as other', 'other.student_id', 'own.student_id')
    .innerJoin('users', 'users.id', 'other.guardian_id')
    .select(['users.id', 'phone'])
    .distinctOn('phone')
    .where('own.guardian_id', '=', guardian.id)
    .where('own.active', '=', true)
    .where('other.active', '=', true)
    .where('phone', '<>', guardian.phone)
    .execute();
}

/** Sent whether or not SMS alerts are on, since it is how an owner learns of a takeover. */
export async function announceReset(context: Context, user: RecoveringUser): Promise<void> {
  const text = `School Wallet: ${whosePassword(user.full_name)} was just reset with a code. If you did not expect this, tell the school at once.`;
  for (const { id, phone } of [user, ...(await otherGuardiansOf(context, user))])
    await queueSms(context, { userId: id, phone, kind: 'password_reset', text });
  await notify(context, {
    to: { guardiansOf: user.id },
    kind: 'password_reset',
    title: `${user.full_name}'s password was reset`,
    body: 'It was done with a code sent by SMS. If you did not expect this, tell the school.',
    subject: { ward_id: user.id },
  });
}
