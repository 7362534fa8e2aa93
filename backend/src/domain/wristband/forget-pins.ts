import type { TransactionContext } from '../../platform/context';
import { notify } from '../notification/notify';
import { queueSmsAlerts } from '../notification/sms-alerts';
import { smsName } from '../notification/sms-text';

/** No PIN can be checked under a new secret. This tells every family with a band in use, and answers how many. */
export async function forgetPins(context: TransactionContext): Promise<number> {
  const wearers = await context.db
    .updateTable('wristbands')
    .from('users')
    .set({ pin_hash: null, wrong_pins: 0 })
    .whereRef('users.id', '=', 'student_id')
    .where('status', 'in', ['active', 'suspended'])
    .returning(['users.id', 'full_name'])
    .execute();
  for (const { id, full_name: name } of wearers) {
    const body = 'It cannot pay until a guardian sets one in the app. The money in the wallet is safe.';
    const notice = { kind: 'band_changed', body, subject: { ward_id: id } } as const;
    await notify(context, [
      { ...notice, to: { user: id }, title: 'Your band needs a new PIN' },
      { ...notice, to: { guardiansOf: id }, title: `${name}'s band needs a new PIN` },
    ]);
    const sentences = [`${smsName(name)}'s band needs a new PIN.`, body];
    await queueSmsAlerts(context, { to: { guardiansOf: id }, kind: 'band_needs_pin', sentences });
  }
  return wearers.length;
}
