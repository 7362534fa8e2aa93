import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, plus, SECOND_MS, SESSION_IDLE_MS, type Tokens } from '@school-wallet/contract';
import { inTransaction, type Context } from '../../common/context';
import { ApiError } from '../../common/errors';
import { hashToken, newToken } from '../../common/random';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const SESSION_LIFE_MS = 12 * HOUR_MS;

async function openSession(
  { db, clock }: Context,
  owner: { user_id: string; device_key_hash: string } | { staff_id: string },
) {
  const now = clock.now();
  const session = { id: randomUUID(), last_seen_at: now, ends_at: plus(now, SESSION_LIFE_MS), ...owner };
  await db.insertInto('sessions').values(session).execute();
  return session;
}

async function issueTokens(
  { db, clock }: Context,
  sessionId: string,
  parentHash: string | null,
): Promise<Tokens> {
  const tokens = {
    access_token: newToken(),
    expires_in_s: ACCESS_LIFE_MS / SECOND_MS,
    refresh_token: newToken(),
  };
  await db
    .insertInto('session_tokens')
    .values({
      session_id: sessionId,
      access_hash: hashToken(tokens.access_token),
      access_expires_at: plus(clock.now(), ACCESS_LIFE_MS),
      refresh_hash: hashToken(tokens.refresh_token),
      parent_refresh_hash: parentHash,
    })
    .execute();
  return tokens;
}

export async function openUserSession(context: Context, userId: string) {
  const deviceKey = newToken();
  const session = await openSession(context, { user_id: userId, device_key_hash: hashToken(deviceKey) });
  return { ...(await issueTokens(context, session.id, null)), device_key: deviceKey };
}

/** Staff have no refresh token: their one token lives as long as the session. */
export async function openStaffSession(context: Context, staffId: string): Promise<string> {
  const [session, token] = [await openSession(context, { staff_id: staffId }), newToken()];
  await context.db
    .insertInto('session_tokens')
    .values({ session_id: session.id, access_hash: hashToken(token), access_expires_at: session.ends_at })
    .execute();
  return token;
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

    // The token used last still works, in case its reply was lost. An older one has been copied.
    if (hash !== session.last_refresh_hash && session.parent_refresh_hash !== session.last_refresh_hash) {
      await endSession(context, session.id);
      return new ApiError('unauthorised');
    }
    await context.db
      .updateTable('sessions')
      .set({ last_refresh_hash: hash, last_seen_at: now })
      .where('id', '=', session.id)
      .execute();
    return issueTokens(context, session.id, hash);
  });
}

export async function endSession({ db }: Context, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function endUserSessions(
  { db }: Context,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  const all = db.deleteFrom('sessions').where('user_id', '=', userId);
  await (exceptSessionId ? all.where('id', '<>', exceptSessionId) : all).execute();
}

export async function pruneSessions({ db, clock }: Context): Promise<void> {
  // A session past its twelve hours is no longer touched, so it too falls idle.
  await db.deleteFrom('sessions').where('last_seen_at', '<', plus(clock.now(), -SESSION_IDLE_MS)).execute();
}
