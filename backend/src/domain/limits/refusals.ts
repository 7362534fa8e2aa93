import { periodsAt, type Decline, type Instant, type Refusal } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/sql';
import { found } from '../../platform/errors';
import { mapPage, pageBySeq } from '../../platform/paging';

/** The condition on `declines` for a request that still waits for its answer. */
export function isOpenRequest(now: Instant) {
  return sql<boolean>`asked_at >= ${periodsAt(now).daily.startsAt} and allowed_by is null and refused_at is null`;
}

const declinesOf = ({ db }: Context, studentId: string) =>
  db
    .selectFrom('declines')
    .innerJoin('merchants', 'merchants.id', 'merchant_id')
    .leftJoin('users', 'users.id', 'allowed_by')
    .select(['declines.id', 'reason', 'message', 'periods', 'amount_minor', 'channel', 'declines.created_at'])
    .select(['merchants.name as merchant', 'users.full_name as allowed_by_name', 'asked_at', 'refused_at'])
    .where('student_id', '=', studentId);

type DeclineRow = Awaited<ReturnType<ReturnType<typeof declinesOf>['execute']>>[number];

export function refusedTodayByLimit(decline: Pick<Decline, 'reason' | 'created_at'>, now: Instant): boolean {
  return decline.reason === 'limit_exceeded' && decline.created_at >= periodsAt(now).daily.startsAt;
}

function toDecline({ asked_at, refused_at, ...row }: DeclineRow, now: Instant): Decline {
  const canAllow = refusedTodayByLimit(row, now) && row.allowed_by_name === null;
  const requestStatus = () => {
    if (row.allowed_by_name !== null) return 'approved';
    if (refused_at !== null) return 'refused';
    return canAllow ? 'open' : 'lapsed';
  };
  return { ...row, can_allow: canAllow, request_status: asked_at === null ? null : requestStatus() };
}

export async function listDeclines(context: Context, studentId: string, cursor: string | undefined) {
  const page = await pageBySeq(declinesOf(context, studentId), 'declines', cursor);
  const now = context.clock.now();
  return mapPage(page, (row) => toDecline(row, now));
}

export async function getDecline(
  context: Context,
  studentId: string,
  id: string,
  now: Instant,
): Promise<Decline> {
  return toDecline(
    found(await declinesOf(context, studentId).where('declines.id', '=', id).executeTakeFirst()),
    now,
  );
}

export interface RefusalRecord extends Refusal {
  id: string;
  student_id: string;
  merchant_id: string;
  channel: 'app' | 'wristband';
  amount_minor: number;
}

/** Stores refused purchases. Answers the students for whom this is the day's first refusal. */
export async function recordRefusals(
  { db }: Context,
  rows: readonly RefusalRecord[],
  now: Instant,
): Promise<Set<string>> {
  // A statement cannot see the rows that it adds, so the subquery finds each student's previous refusal.
  const first = await sql<{ student_id: string }>`
    with added as (
      insert into declines (id, student_id, merchant_id, channel, amount_minor, reason, message, periods, created_at)
      select id, student_id, merchant_id, channel, amount_minor, reason, message, periods, ${now}
      from json_populate_recordset(null::declines, ${asJson(rows)}) returning student_id)
    select student_id from added where coalesce(
      (select created_at from declines where student_id = added.student_id order by seq desc limit 1), '-infinity'
    ) < ${periodsAt(now).daily.startsAt}`.execute(db);
  return new Set(first.rows.map((row) => row.student_id));
}
