import {
  daysMoneyLasts,
  type Invitation,
  type Me,
  type School,
  type Wallet,
  type Ward,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import { visibleOwnerIds } from '../domain/account/access';
import { isOpenMatter, refusalsToday } from '../domain/limits/refusals';
import { spentByDay } from '../domain/limits/spend-rows';
import { spendingOf, standingAt, standingsOf } from '../domain/limits/standing';
import { currentBandOf } from '../domain/wristband/bands';
import type { UserCaller } from '../platform/callers';
import type { Context } from '../platform/context';
import { defineRead, readTogether } from '../platform/database/reads';
import { found } from '../platform/errors';

const SCHOOL = sql<School>`(
  select json_build_object('id', id, 'name', name, 'phone', phone) from schools where id = users.school_id)`;
const BAND = currentBandOf(sql.ref('users.id'));
const INVITATIONS = sql<Invitation[]>`(
  select coalesce(json_agg(json_build_object(
    'ward_id', ward.id, 'ward_name', ward.full_name, 'school_name', schools.name, 'relationship', relationship)), '[]')
  from guardian_links join users ward on ward.id = student_id join schools on schools.id = ward.school_id
  where guardian_id = users.id and status = 'invited')`;

export async function describeMe(context: Context, user: UserCaller): Promise<Me> {
  const { rows } = await sql<Me & { wallet: Wallet }>`
    select id, account_id, role, full_name, phone, must_change_password, sms_alerts, sms_over_half, created_at, ${SCHOOL} as school,
      (select to_json(wallets) from wallets where owner_id = users.id) as wallet,
      ${user.role === 'student' ? sql`${BAND} as wristband` : sql`${INVITATIONS} as invitations`}
    from users where id = ${user.id}`.execute(context.db);
  const me = found(rows[0]);
  if (user.role === 'guardian') return me;

  const now = context.clock.now();
  const { standing } = await standingAt(context, user.id, now);
  // The wallet is taken from the standing, so that the balance and what can be spent were read at the same moment.
  return {
    ...me,
    wallet: standing.wallet,
    spending: spendingOf(standing, now),
    refusals_today: await refusalsToday(context, { standing, now }),
  };
}

type WardRow = Pick<Ward, 'id' | 'account_id' | 'full_name' | 'school' | 'wristband'> & {
  was_refused: boolean;
  spent: number[];
};

/** One statement, however many wards there are, and one more for each who was refused today. */
export async function listWards(context: Context, guardian: UserCaller): Promise<Ward[]> {
  const now = context.clock.now();
  const ids = visibleOwnerIds(guardian);
  const query = sql<WardRow>`
    select users.id, account_id, full_name, ${SCHOOL} as school, ${BAND} as wristband, ${spentByDay(now)} as spent,
      exists (select from matters where student_id = users.id and ${isOpenMatter(now)}) as was_refused
    from users join wallets on owner_id = users.id
    where users.id = any(${ids}) and role = 'student' order by full_name, users.id`;
  const [rows, standings] = await readTogether(
    context.db,
    defineRead(query, (all) => all),
    standingsOf(ids, now),
  );
  const wards = rows.map(async ({ was_refused, spent, ...ward }): Promise<Ward> => {
    const standing = found(standings.get(ward.id));
    const refusals = was_refused ? await refusalsToday(context, { standing, now }) : [];
    const request = refusals.find(({ state }) => state === 'asked');
    return {
      ...ward,
      wallet: standing.wallet,
      spending: spendingOf(standing, now),
      low_balance_minor: standing.lowBalance.thresholdMinor,
      days_left: daysMoneyLasts(standing.wallet.balance_minor, spent),
      refusals_today: refusals,
      open_request: request ? { ...request, decline_id: request.id } : null,
    };
  });
  return Promise.all(wards);
}
