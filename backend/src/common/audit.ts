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
