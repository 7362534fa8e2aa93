import type { Invitation, Me, School, Wallet, Ward } from '@school-wallet/contract';
import { sql } from 'kysely';
import { visibleOwnerIds } from '../domain/account/access';
import { isOpenRequest } from '../domain/limits/refusals';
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
    select id, account_id, role, full_name, phone, must_change_password, sms_alerts, created_at, ${SCHOOL} as school,
      (select to_json(wallets) from wallets where owner_id = users.id) as wallet,
      ${user.role === 'student' ? sql`${BAND} as wristband` : sql`${INVITATIONS} as invitations`}
    from users where id = ${user.id}`.execute(context.db);
  const me = found(rows[0]);
  if (user.role === 'guardian') return me;

  const now = context.clock.now();
  const { standing } = await standingAt(context, user.id, now);
  // The wallet is taken from the standing, so that the balance and what can be spent were read at the same moment.
  return { ...me, wallet: standing.wallet, spending: spendingOf(standing, now) };
}

/** One statement, however many wards there are. */
export async function listWards(context: Context, guardian: UserCaller): Promise<Ward[]> {
  const now = context.clock.now();
  const ids = visibleOwnerIds(guardian);
  const query = sql<Omit<Ward, 'wallet' | 'spending'>>`
    select id, full_name, ${SCHOOL} as school, ${BAND} as wristband, (
      select json_build_object('decline_id', declines.id, 'amount_minor', amount_minor, 'merchant', name)
      from declines join merchants on merchants.id = merchant_id
      where student_id = users.id and ${isOpenRequest(now)} limit 1) as open_request
    from users where id = any(${ids}) and role = 'student' order by full_name, id`;
  const [wards, standings] = await readTogether(
    context.db,
    defineRead(query, (rows) => rows),
    standingsOf(ids, now),
  );
  return wards.map((ward) => {
    const standing = found(standings.get(ward.id));
    return { ...ward, wallet: standing.wallet, spending: spendingOf(standing, now) };
  });
}
