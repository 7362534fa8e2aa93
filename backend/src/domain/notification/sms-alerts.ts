import { dayOf } from '@school-wallet/contract';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../../platform/context';
import { lockName } from '../../platform/database/sql';
import { queueSms, type SmsDraft } from './sms-outbox';

export const MAX_ALERTS_A_DAY = 10;

/** Texts one guardian, or all of a student's, unless they have turned alerts off. */
export async function queueSmsAlert(
  context: Context,
  to: { user: string } | { guardiansOf: string },
  alert: Pick<SmsDraft, 'kind' | 'text'>,
): Promise<void> {
  const { db } = context;
  const willing = db
    .selectFrom('users')
    .select(['id', 'phone'])
    .where('sms_alerts', '=', true)
    .where('closed_at', 'is', null);
  const guardiansOf = (studentId: string) =>
    db
      .selectFrom('guardian_links')
      .select('guardian_id')
      .where('student_id', '=', studentId)
      .where('active', '=', true);
  const readers =
    'user' in to ? willing.where('id', '=', to.user) : willing.where('id', 'in', guardiansOf(to.guardiansOf));
  for (const { id, phone } of await readers.execute())
    await queueSms(context, { ...alert, userId: id, phone, isAlert: true });
}

/**
 * Counts an alert toward its reader's day, or answers false if the day is full. This is done when it is sent rather
 * than when it is queued, so that no sale ever waits for a guardian's count.
 */
export function countAlert(
  outer: Context,
  { id, user_id }: { id: string; user_id: string | null },
): Promise<boolean> {
  return inTransaction(outer, async ({ db, clock }) => {
    await lockName(db, `alerts to ${user_id}`);
    const today = dayOf(clock.now());
    const { rows } = await sql`
      update sms_messages set counted_on = ${today} where id = ${id} and ${MAX_ALERTS_A_DAY} > (
        select count(*) from sms_messages where user_id = ${user_id} and counted_on = ${today} and id <> ${id})
      returning id`.execute(db);
    return rows.length > 0;
  });
}
