// Refusals as every screen reads them: each with the one state of its matter.
import {
  dayOf,
  judgePurchase,
  type Day,
  type Decline,
  type Instant,
  type RefusalReason,
} from '@school-wallet/contract';
import { sql, type Expression, type InferResult } from 'kysely';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { found } from '../../platform/errors';
import { mapPage, pageBySeq } from '../../platform/paging';
import { attemptBy, type Standing, type StandingNow } from './standing';

const MOST_ON_HOME = 10;

const BAND_WORKS = sql<boolean>`exists (
  select from wristbands where wristbands.student_id = matters.student_id and status = 'active' and pin_hash is not null)`;

const selectDeclines = ({ db }: Context) =>
  db
    .selectFrom('declines')
    .innerJoin('matters', 'matters.id', 'matter_id')
    .innerJoin('merchants', 'merchants.id', 'matters.merchant_id')
    .leftJoin('users', 'users.id', 'answered_by')
    .select(['declines.id', 'reason', 'message', 'periods', 'channel', 'declines.created_at', 'matter_id'])
    .select(['matters.amount_minor', 'matters.merchant_id', 'day', 'over_limit', 'times', 'paid', 'asked_at'])
    .select(['answer', 'answered_by', 'answered_at', 'users.full_name as answered_by_name'])
    .select(BAND_WORKS.as('band_works'))
    .select(['merchants.name as merchant', 'category', 'approved', 'merchants.school_id']);

const declinesOf = (context: Context, { standing }: StandingNow) =>
  selectDeclines(context).where('declines.student_id', '=', standing.id);

type DeclineRow = InferResult<ReturnType<typeof selectDeclines>>[number];

/** The verdict if the student tried again now. */
function verdictNow(row: DeclineRow, { standing, now }: StandingNow): RefusalReason | null {
  if (row.channel === 'wristband' && !row.band_works) return 'band_not_active';
  const merchant = { category: row.category, approved: row.approved && row.school_id === standing.schoolId };
  const purchase = { amountMinor: row.amount_minor, merchant, hasApproval: row.answer === 'allowed' };
  return judgePurchase(attemptBy(standing, purchase, now))?.reason ?? null;
}

const AFTER_ITS_DAY: Partial<Record<Decline['state'], Decline['state']>> = {
  asked: 'unanswered',
  allowed: 'unused',
};

function describe(row: DeclineRow, current: StandingNow): Decline & DeclineRow {
  const isOpen = !row.paid && row.day >= dayOf(current.now);
  const still_refused_by = isOpen ? verdictNow(row, current) : null;
  const byExtra = still_refused_by === 'limit_exceeded' ? null : 'allowed';
  const answer = row.answer === 'extra' ? byExtra : row.answer;
  const latest = row.paid ? 'paid' : (answer ?? (row.asked_at ? 'asked' : 'refused'));
  const state = isOpen ? latest : (AFTER_ITS_DAY[latest] ?? latest);
  const can_allow = isOpen && row.over_limit && answer !== 'allowed';
  const requestStatus = answer === 'allowed' ? 'approved' : answer ? 'refused' : isOpen ? 'open' : 'lapsed';
  return {
    ...row,
    state,
    still_refused_by,
    can_allow,
    can_ask: can_allow && row.asked_at === null,
    allowed_by_name: answer === 'allowed' ? row.answered_by_name : null,
    request_status: row.asked_at === null ? null : requestStatus,
  };
}

const IS_LATEST = sql<boolean>`declines.id = latest_decline_id`;

export async function listDeclines(
  context: Context,
  current: StandingNow,
  { folded, cursor }: { folded?: boolean; cursor?: string },
) {
  const all = declinesOf(context, current);
  return mapPage(await pageBySeq(folded ? all.where(IS_LATEST) : all, 'declines', cursor), (row) =>
    describe(row, current),
  );
}

export async function getDecline(context: Context, current: StandingNow, id: string) {
  return describe(
    found(await declinesOf(context, current).where('declines.id', '=', id).executeTakeFirst()),
    current,
  );
}

/** The condition on `matters` for one of today's that is not paid. */
export const isOpenMatter = (today: Day | Expression<Day>) => sql<boolean>`(day = ${today} and not paid)`;

/**
 * Reads these students' open matters, and answers a function that lists one student's, newest first. If there are too
 * many, those that were asked about or answered are kept.
 */
export async function refusalsToday(context: Context, studentIds: string[], now: Instant) {
  const query = () =>
    selectDeclines(context)
      .select(['declines.seq', 'matters.student_id'])
      .where('matters.student_id', '=', anyOf(studentIds))
      .where(IS_LATEST)
      .where(isOpenMatter(dayOf(now)))
      .orderBy(sql`coalesce(answered_at, asked_at) desc nulls last, declines.seq desc`);
  const rows = studentIds.length > 0 ? await query().execute() : [];
  return (standing: Standing): Decline[] =>
    rows
      .filter(({ student_id }) => student_id === standing.id)
      .slice(0, MOST_ON_HOME)
      .sort((first, second) => second.seq - first.seq)
      .map((row) => describe(row, { standing, now }));
}
