import {
  dayOf,
  daysMoneyLasts,
  type Instant,
  type Invitation,
  type Me,
  type School,
  type Ward,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import { wardLinksOf } from '../domain/account/access';
import { isOpenMatter, refusalsToday } from '../domain/limits/refusals';
import { spentByDay } from '../domain/limits/spend-rows';
import { readStandings, spendingOf, standingsOf } from '../domain/limits/standing';
import { currentBandOf } from '../domain/wristband/bands';
import { shareRead } from '../platform/batcher';
import type { Context } from '../platform/context';
import { combineReads, defineRead } from '../platform/database/reads';
import { defineStatement, type Placeholder } from '../platform/database/statements';
import { found } from '../platform/errors';

const SCHOOL = sql<School>`(
  select json_build_object('id', id, 'name', name, 'phone', phone) from schools where id = users.school_id)`;
const BAND = currentBandOf(sql.ref('users.id'));
const INVITATIONS = sql<Invitation[]>`(
  select coalesce(json_agg(json_build_object(
    'ward_id', ward.id, 'ward_name', ward.full_name, 'school_name', schools.name, 'relationship', relationship)), '[]')
  from guardian_links join users ward on ward.id = student_id join schools on schools.id = ward.school_id
  where guardian_id = users.id and status = 'invited')`;

const wasRefused = (now: Placeholder<Instant>) =>
  sql`exists (select from matters where student_id = users.id and ${isOpenMatter(now.map(dayOf))})`;

const usersWithIds = defineStatement(
  (userIds: Placeholder<string[]>) => sql<Me>`
    select id, account_id, role, full_name, phone, must_change_password, sms_alerts, sms_over_half, created_at,
      ${SCHOOL} as school, (select to_json(wallets) from wallets where owner_id = users.id) as wallet,
      case when role = 'student' then ${BAND} end as wristband, case when role = 'guardian' then ${INVITATIONS} end as invitations
    from users where id = any(${userIds})`,
);

async function describeUsers(context: Context, userIds: string[]): Promise<Me[]> {
  const { rows } = await context.db.executeQuery(usersWithIds(userIds));
  const now = context.clock.now();
  const studentIds = rows.filter(({ role }) => role === 'student').map(({ id }) => id);
  const [standings] = studentIds.length > 0 ? await readStandings(context.db, { ids: studentIds, now }) : [];
  const refusalsOf = await refusalsToday(context, studentIds, now);
  return userIds.map((userId) => {
    const { wristband, invitations, ...me } = found(rows.find(({ id }) => id === userId));
    const standing = standings?.get(userId);
    if (!standing) return { ...me, invitations };
    // The wallet is taken from the standing, so that the balance and what can be spent were read at the same moment.
    return {
      ...me,
      wristband,
      wallet: standing.wallet,
      spending: spendingOf(standing, now),
      refusals_today: refusalsOf(standing),
    };
  });
}

type WardRow = Pick<Ward, 'id' | 'account_id' | 'full_name' | 'school' | 'wristband'> & {
  guardian_id: string;
  was_refused: boolean;
  spent: number[];
};

const readWards = combineReads((input: Placeholder<{ guardianIds: string[]; now: Instant }>) => {
  const [now, links] = [input.get('now'), wardLinksOf(input.get('guardianIds'))];
  const query = sql<WardRow>`
    select guardian_id, users.id, account_id, full_name, ${SCHOOL} as school, ${BAND} as wristband,
      ${spentByDay(now)} as spent, ${wasRefused(now)} as was_refused
    from ${links} join users on users.id = student_id join wallets on owner_id = users.id order by full_name, users.id`;
  return [defineRead(query, (all) => all), standingsOf(sql`array(select student_id from ${links})`, now)];
});

async function listWards(context: Context, guardianIds: string[]): Promise<Ward[][]> {
  const now = context.clock.now();
  const [rows, standings] = await readWards(context.db, { guardianIds, now });
  const refusalsOf = await refusalsToday(
    context,
    rows.filter((row) => row.was_refused).map(({ id }) => id),
    now,
  );
  const describe = (row: WardRow): Ward => {
    const standing = found(standings.get(row.id));
    const refusals = refusalsOf(standing);
    const request = refusals.find(({ state }) => state === 'asked');
    // Copied by name, because a spread is slow on Node 20.
    return {
      id: row.id,
      account_id: row.account_id,
      full_name: row.full_name,
      school: row.school,
      wristband: row.wristband,
      wallet: standing.wallet,
      spending: spendingOf(standing, now),
      low_balance_minor: standing.lowBalance.thresholdMinor,
      days_left: daysMoneyLasts(standing.wallet.balance_minor, row.spent),
      refusals_today: refusals,
      open_request: request ? { ...request, decline_id: request.id } : null,
    };
  };
  return guardianIds.map((id) => rows.filter(({ guardian_id }) => guardian_id === id).map(describe));
}

/** Each takes a user's id. */
export const createHomeReads = (context: Context) => ({
  me: shareRead((ids) => describeUsers(context, ids)),
  wards: shareRead((ids) => listWards(context, ids)),
});
