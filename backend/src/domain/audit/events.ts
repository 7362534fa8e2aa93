import type { Instant } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { StaffCaller, StaffChange } from '../../platform/callers';
import type { Context } from '../../platform/context';

export interface AuditEvent {
  /** Who acted: "staff:" and a username, "user:" and an id, or a word such as "operator". */
  actor: string;
  action: string;
  schoolId?: string | null;
  subjectId?: string | null;
  /** Never a password, code or key. */
  details?: Record<string, unknown>;
}

/** The school that an id belongs to. A change made by support is shown in that school's trail. */
async function schoolOfSubject({ db }: Context, id: string): Promise<string | undefined> {
  const { rows } = await sql<{ school_id: string }>`
    select id as school_id from schools where id = ${id}
    union all select school_id from users where id = ${id}
    union all select school_id from merchants where id = ${id}
    union all select school_id from tickets where id = ${id}
    union all select school_id from topups join wallets on wallets.id = target_wallet_id
      join users on users.id = owner_id where topups.id = ${id}`.execute(db);
  return rows[0]?.school_id;
}

export async function audit({ db, clock }: Context, event: AuditEvent): Promise<void> {
  await db
    .insertInto('audit_events')
    .values({
      actor: event.actor,
      action: event.action,
      school_id: event.schoolId,
      subject_id: event.subjectId,
      details: event.details ?? {},
      created_at: clock.now(),
    })
    .execute();
}

export const staffActor = ({ username }: Pick<StaffCaller, 'username'>) => `staff:${username}`;

const withoutPasswords = (body: unknown) =>
  Object.fromEntries(Object.entries(body ?? {}).filter(([name]) => !name.endsWith('password')));

export async function auditStaffChange(
  context: Context,
  { staff, endpoint, params, body }: StaffChange,
): Promise<void> {
  await audit(context, {
    actor: staffActor(staff),
    action: `${endpoint.method} ${endpoint.path}`,
    schoolId: staff.schoolId ?? (params.id && (await schoolOfSubject(context, params.id))),
    subjectId: params.id,
    details: { params, body: endpoint.body && withoutPasswords(body) },
  });
}

export async function pruneEventsAboutNobody({ db }: Context, actor: string, before: Instant): Promise<void> {
  await db
    .deleteFrom('audit_events')
    .where('subject_id', 'is', null)
    .where('actor', '=', actor)
    .where('created_at', '<', before)
    .execute();
}
