import type { UserCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { found } from '../../common/errors';

export async function setAlerts(
  { db }: Context,
  user: UserCaller,
  alerts: { sms_alerts?: boolean; push_token?: string | null },
) {
  if (Object.keys(alerts).length > 0)
    await db.updateTable('users').set(alerts).where('id', '=', user.id).execute();
}

export async function answerInvitation(
  { db }: Context,
  guardian: UserCaller,
  wardId: string,
  accept: boolean,
) {
  found(
    await db
      .updateTable('guardian_links')
      .set({ status: accept ? 'active' : 'removed' })
      .where('guardian_id', '=', guardian.id)
      .where('student_id', '=', wardId)
      .where('status', '=', 'invited')
      .returning('status')
      .executeTakeFirst(),
  );
}
