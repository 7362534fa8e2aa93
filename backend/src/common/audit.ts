import { sql } from 'kysely';
import type { Context } from './context';

export interface AuditEvent {
  /** "staff:" and a username, "user:" and an id, or what else acted. */
  actor: string;
  action: string;
  schoolId?: string | null;
  subjectId?: string | null;
  /** Never a password, code or key. */
  details?: Record<string, unknown>;
}

/** So that a change made by support shows in the trail of the school it concerns. */
export async function schoolOfSubject({ db }: Context, id: string): Promise<string | undefined> {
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
