import type { Page } from '@school-wallet/contract';
import type { AuditEntry } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import { within, type Scope } from '../domain/school/scope';
import type { Context } from '../platform/context';
import { pageBySeq } from '../platform/paging';

const ABOUT = sql<string | null>`coalesce(
  (select full_name from users where id = subject_id), (select name from merchants where id = subject_id),
  (select subject from tickets where id = subject_id), (select reference from topups where id = subject_id),
  (select name from schools where id = subject_id))`;

/** An unlinking records the guardian's internal id, which tells a reader nothing, so their account ID is added. */
const DETAILS = sql<AuditEntry['details']>`details || coalesce((
  select jsonb_build_object('guardian', account_id) from users where id = (details #>> '{params,guardian_id}')::uuid), '{}')`;

export function auditTrail(
  { db }: Context,
  scope: Scope,
  { subject, cursor }: { subject?: string; cursor?: string },
): Promise<Page<AuditEntry>> {
  const all = db
    .selectFrom('audit_events')
    .select(['actor', 'action', 'created_at', ABOUT.as('about'), DETAILS.as('details')])
    .where(within(scope, 'school_id'));
  return pageBySeq(subject ? all.where('subject_id', '=', subject) : all, 'audit_events', cursor);
}
