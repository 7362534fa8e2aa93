import { plus, SECOND_MS, SESSION_IDLE_MS, type Instant } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { StaffCaller, TokenHolder, UserCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { defineStatement, type Placeholder } from '../../platform/database/statements';

const sessionsWithTokens = defineStatement((input: Placeholder<{ hashes: string[]; now: Instant }>) => {
  const now = input.get('now');
  const ago = (ms: number) => now.map((instant) => plus(instant, -ms));
  // Losing one note of activity does no harm, so the note waits neither for the disk nor for a locked session.
  return sql<TokenHolder<UserCaller | StaffCaller>>`
    with live as (
      select token.access_hash, session.id, user_id, staff_id, device_id, last_seen_at
      from session_tokens token join sessions session on session.id = token.session_id
      where token.access_hash = any(${input.get('hashes')}) and token.access_expires_at > ${now}
        and session.ends_at > ${now} and session.last_seen_at > ${ago(SESSION_IDLE_MS)}
    ), touched as (
      update sessions set last_seen_at = ${now} where id = any(array(
        select id from sessions where id = any(array(select id from live where last_seen_at < ${ago(SECOND_MS)}))
        for no key update skip locked))
      returning set_config('synchronous_commit', 'off', true)
    )
    select live.access_hash as hash, coalesce(
      (select json_build_object(
          'kind', 'user', 'id', users.id, 'sessionId', live.id, 'deviceId', device_id, 'accountId', account_id, 'role', role,
          'fullName', full_name, 'schoolId', school_id, 'walletId', wallets.id, 'mustChangePassword', must_change_password)
        from users join wallets on owner_id = users.id where users.id = live.user_id and closed_at is null),
      (select json_build_object(
          'kind', 'staff', 'id', id, 'sessionId', live.id, 'deviceId', device_id, 'username', username, 'role', role,
          'schoolId', school_id)
        from staff where id = live.staff_id and disabled_at is null)
    ) as caller from live`;
});

/** The user or staff member behind each live access token. It also notes that their sessions were used. */
export async function findSessions({ db, clock }: Context, hashes: string[]) {
  return (await db.executeQuery(sessionsWithTokens({ hashes, now: clock.now() }))).rows;
}
