import { MINUTE_MS, plus, type Instant, type Notification } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/sql';

const FOLD_WITHIN_MS = 10 * MINUTE_MS;

/** One ward's latest refusal, and how many refusals it stands for. */
export interface RefusalNotice extends Pick<Notification, 'body' | 'subject'> {
  student_id: string;
  name: string;
  times: number;
}

/**
 * Tells each ward's guardians. A child may try the till many times, so refusals within ten minutes of a
 * notification rewrite that one, and bring it back to the top, instead of adding another.
 */
export async function notifyOfRefusals(
  { db }: Context,
  notices: readonly RefusalNotice[],
  now: Instant,
): Promise<void> {
  if (notices.length === 0) return;
  await sql`
    with wanted as (
      select name, body, subject, guardian_id, earlier.id as earlier_id, notice.times + coalesce(earlier.times, 0) as total
      from json_to_recordset(${asJson(notices)}) as notice(student_id uuid, name text, times integer, body text, subject jsonb)
      join guardian_links on guardian_links.student_id = notice.student_id and active
      left join lateral (
        select id, times from notifications
        where user_id = guardian_id and kind = 'purchase_declined' and created_at > ${plus(now, -FOLD_WITHIN_MS)}
          and subject -> 'ward_id' = notice.subject -> 'ward_id' limit 1) earlier on true
    )
    insert into notifications (id, user_id, kind, title, body, subject, times, created_at)
    select coalesce(earlier_id, gen_random_uuid()), guardian_id, 'purchase_declined',
      case when total = 1 then name || '''s payment was refused' else total || ' of ' || name || '''s payments were refused' end,
      body, subject, total, ${now} from wanted
    on conflict (id) do update set
      title = excluded.title, body = excluded.body, subject = excluded.subject, times = excluded.times, read = false,
      created_at = excluded.created_at, seq = default
  `.execute(db);
}
