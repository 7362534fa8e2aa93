// A push token lets a phone's background task read one account's new notifications after its session has lapsed.
import { sql } from 'kysely';
import type { PushCaller, TokenHolder, UserCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { hashToken, newToken } from '../../platform/random';
import { isDeviceLive } from './devices';

/**
 * The token goes when its device is forgotten, so a session that has no known device is given one. The session's row
 * is locked meanwhile, so that a reset at the same moment cannot miss that device.
 */
export async function issuePushToken({ db, clock }: Context, user: UserCaller): Promise<string> {
  const token = newToken();
  const { rows } = await sql`
    with session as (
      update sessions set device_id = coalesce(device_id, gen_random_uuid()) where id = ${user.sessionId} returning device_id
    ), device as (
      insert into known_devices (id, holder_id, token_hash, last_login_at)
      select device_id, ${user.id}, ${hashToken(newToken())}, ${clock.now()} from session on conflict (id) do nothing
    )
    insert into push_tokens (device_id, token_hash) select device_id, ${hashToken(token)} from session
    on conflict (device_id) do update set token_hash = excluded.token_hash returning device_id`.execute(db);
  if (rows.length === 0) throw new ApiError('unauthorised');
  return token;
}

export async function endPushToken({ db }: Context, deviceId: string | null): Promise<void> {
  await db.deleteFrom('push_tokens').where('device_id', '=', deviceId).execute();
}

export async function findPushTokens({ db, clock }: Context, hashes: string[]) {
  const { rows } = await sql<TokenHolder<PushCaller>>`
    select push.token_hash as hash, json_build_object('kind', 'push', 'id', device_id, 'userId', holder_id) as caller
    from push_tokens push join known_devices on known_devices.id = device_id
    where push.token_hash = any(${hashes}) and ${isDeviceLive(clock.now())}`.execute(db);
  return rows;
}
