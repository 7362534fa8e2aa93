import type { Notification } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/sql';

export interface Notice extends Pick<Notification, 'kind' | 'title' | 'body' | 'subject'> {
  /** A user, a student's guardians, or both; `except` leaves out whoever caused it. */
  to: { user?: string; guardiansOf?: string; except?: string };
}

/** Stores notifications in the caller's transaction, so they exist exactly when their cause does. */
export async function notify({ db, clock }: Context, notices: Notice | readonly Notice[]): Promise<void> {
  const rows = [notices].flat().map(({ to, ...notice }) => ({
    ...notice,
    user_id: to.user,
    student_id: to.guardiansOf,
    except_id: to.except,
  }));
  if (rows.length === 0) return;
  await sql`
    insert into notifications (user_id, kind, title, body, subject, created_at)
    select reader.id, kind, title, body, subject, ${clock.now()}
    from json_to_recordset(${asJson(rows)})
      as notice(user_id uuid, student_id uuid, except_id uuid, kind text, title text, body text, subject jsonb),
    lateral (
      select notice.user_id as id
      union all select guardian_id from guardian_links where student_id = notice.student_id and active
    ) reader
    where reader.id is not null and reader.id is distinct from notice.except_id`.execute(db);
}
