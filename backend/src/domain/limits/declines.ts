import { periodsAt, type Decline, type Instant } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../common/context';
import { found } from '../../common/errors';
import { mapPage, pageBySeq } from '../../common/paging';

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
