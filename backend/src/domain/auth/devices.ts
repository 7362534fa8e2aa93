// A known device is one on which an account has logged in. Its token opens nothing. It only gives the device its own
// login lock and reset code, so that a stranger who has the account ID cannot keep the owner out.
import { randomUUID } from 'node:crypto';
import { DAY_MS, plus, type Instant } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { hashToken, newToken } from '../../platform/random';

const MOST_DEVICES = 10;
const DEVICE_LIFE_MS = 365 * DAY_MS;

export interface Device {
  id: string;
  token: string;
}

export const isDeviceLive = (now: Instant) => sql<boolean>`(last_login_at > ${plus(now, -DEVICE_LIFE_MS)})`;

/** A column for a query on `users` or `staff`: the id of their known device that has this token, or null. */
export function deviceIdOf(table: 'users' | 'staff', token: string | null | undefined, now: Instant) {
  return sql<string | null>`(
    select id from known_devices where token_hash = ${hashToken(token ?? '')}
      and holder_id = ${sql.ref(`${table}.id`)} and ${isDeviceLive(now)})`.as('device_id');
}

export const knownOrNewDevice = (id: string | null, token: string | null | undefined): Device =>
  id && token ? { id, token } : { id: randomUUID(), token: newToken() };

/** Parts of the statement that opens a session for `owner`. They note the login, and drop the oldest device over the cap. */
export const rememberingDevice = ({ id, token }: Device, now: Instant) => sql`
  remembered as (
    insert into known_devices (id, holder_id, token_hash, last_login_at)
    select ${id}, coalesce(user_id, staff_id), ${hashToken(token)}, ${now} from owner
    on conflict (id) do update set last_login_at = excluded.last_login_at, seq = default
  ), forgotten as (
    delete from known_devices where id = any(array(
      select id from known_devices where holder_id = (select coalesce(user_id, staff_id) from owner) and id <> ${id}
      order by seq desc offset ${sql.lit(MOST_DEVICES - 1)})))`;

export async function forgetDevices(
  { db }: Context,
  holderId: string,
  keptId: string | null = null,
): Promise<void> {
  await db
    .deleteFrom('known_devices')
    .where('holder_id', '=', holderId)
    .where(sql<boolean>`id is distinct from ${keptId}`)
    .execute();
}

export async function pruneDevices({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('known_devices')
    .where(({ not }) => not(isDeviceLive(clock.now())))
    .execute();
}
