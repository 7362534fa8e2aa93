import {
  HOUR_MS,
  MINUTE_MS,
  plus,
  SECOND_MS,
  SESSION_IDLE_MS,
  type Instant,
  type Tokens,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { hashToken, newToken } from '../../platform/random';
import type { Admission, PasswordHolder } from '../account/credentials';
import { rememberingDevice, type Device } from './devices';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const SESSION_LIFE_MS = 12 * HOUR_MS;

function newTokens(now: Instant) {
  const tokens: Tokens = {
    access_token: newToken(),
    expires_in_s: ACCESS_LIFE_MS / SECOND_MS,
    refresh_token: newToken(),
  };
  const stored = {
    access_hash: hashToken(tokens.access_token),
    access_expires_at: plus(now, ACCESS_LIFE_MS),
    refresh_hash: hashToken(tokens.refresh_token),
  };
  return { tokens, stored };
}

interface Hashes {
  access_hash: string;
  access_expires_at: Instant;
  refresh_hash?: string;
  device_key_hash?: string;
}

async function openSession(
  { db }: Context,
  admission: Admission,
  device: Device,
  now: Instant,
  hashes: Hashes,
): Promise<boolean> {
  const { rows } = await sql`
    with owner as (${admission}), ${rememberingDevice(device, now)}, session as (
      insert into sessions (id, user_id, staff_id, device_id, device_key_hash, last_seen_at, ends_at)
      select gen_random_uuid(), user_id, staff_id, ${device.id}, ${hashes.device_key_hash}, ${now}, ${plus(now, SESSION_LIFE_MS)}
      from owner returning id)
    insert into session_tokens (session_id, access_hash, access_expires_at, refresh_hash)
    select id, ${hashes.access_hash}, ${hashes.access_expires_at}, ${hashes.refresh_hash} from session
    returning session_id`.execute(db);
  return rows.length > 0;
}

export async function openUserSession(context: Context, admission: Admission, device: Device) {
  const [now, deviceKey] = [context.clock.now(), newToken()];
  const { tokens, stored } = newTokens(now);
  const opened = await openSession(context, admission, device, now, {
    ...stored,
    device_key_hash: hashToken(deviceKey),
  });
  return opened ? { ...tokens, device_key: deviceKey, known_device_token: device.token } : undefined;
}

/** Staff have no refresh token: their one token lives as long as the session. */
export async function openStaffSession(context: Context, admission: Admission, device: Device) {
  const [now, token] = [context.clock.now(), newToken()];
  const hashes = { access_hash: hashToken(token), access_expires_at: plus(now, SESSION_LIFE_MS) };
  return (await openSession(context, admission, device, now, hashes))
    ? { access_token: token, known_device_token: device.token }
    : undefined;
}

export async function refreshSession(outer: Context, refreshToken: string): Promise<Tokens | ApiError> {
  const hash = hashToken(refreshToken);
  return inTransaction(outer, async (context) => {
    const now = context.clock.now();
    const session = await context.db
      .selectFrom('session_tokens')
      .innerJoin('sessions', 'sessions.id', 'session_id')
      .select(['sessions.id', 'last_refresh_hash', 'parent_refresh_hash'])
      .where('refresh_hash', '=', hash)
      .where('last_seen_at', '>', plus(now, -SESSION_IDLE_MS))
      .where('ends_at', '>', now)
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!session) return new ApiError('unauthorised');

    // The token used last still works, in case its reply was lost, and so do the tokens that it produced. Use of
    // any older token means that someone has a copy, so the session ends.
    if (hash !== session.last_refresh_hash && session.parent_refresh_hash !== session.last_refresh_hash) {
      await endSession(context, session.id);
      return new ApiError('unauthorised');
    }
    await context.db
      .updateTable('sessions')
      .set({ last_refresh_hash: hash, last_seen_at: now })
      .where('id', '=', session.id)
      .execute();
    const { tokens, stored } = newTokens(now);
    await context.db
      .insertInto('session_tokens')
      .values({ ...stored, session_id: session.id, parent_refresh_hash: hash })
      .execute();
    return tokens;
  });
}

export async function sessionOwnerOf({ db, clock }: Context, token: string): Promise<string | undefined> {
  const hash = hashToken(token);
  const session = await db
    .selectFrom('session_tokens')
    .innerJoin('sessions', 'sessions.id', 'session_id')
    .select('user_id')
    .where(({ or }) => or({ access_hash: hash, refresh_hash: hash }))
    .where('last_seen_at', '>', plus(clock.now(), -SESSION_IDLE_MS))
    .executeTakeFirst();
  return session?.user_id ?? undefined;
}

export async function endSession({ db }: Context, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function endSessionsOf(
  { db }: Context,
  holder: Pick<PasswordHolder, 'kind' | 'id'>,
  exceptSessionId?: string,
): Promise<void> {
  const all = db.deleteFrom('sessions').where(`${holder.kind}_id`, '=', holder.id);
  await (exceptSessionId ? all.where('id', '<>', exceptSessionId) : all).execute();
}

export async function pruneSessions({ db, clock }: Context): Promise<void> {
  // Checking for idleness is enough: a session that is past its twelve hours cannot be used, so it falls idle.
  await db.deleteFrom('sessions').where('last_seen_at', '<', plus(clock.now(), -SESSION_IDLE_MS)).execute();
}
