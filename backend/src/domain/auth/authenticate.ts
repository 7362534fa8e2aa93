import { plus, SECOND_MS, SESSION_IDLE_MS, type Endpoint } from '@school-wallet/contract';
import { sql } from 'kysely';
import { createBatcher } from '../../common/batcher';
import type { Caller, StaffCaller, TillCaller, UserCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { ApiError } from '../../common/errors';
import { hashToken } from '../../common/random';
import type { Authenticate } from '../../common/router';

type Found<C> = { hash: string; caller: C }[];

async function findSessions({ db, clock }: Context, hashes: string[]) {
  const now = clock.now();
  // Noting the activity is not worth a wait for the disk or for another request's lock.
  const { rows } = await sql<Found<UserCaller | StaffCaller>[number]>`
    with live as (
      select token.access_hash, session.* from session_tokens token join sessions session on session.id = token.session_id
      where token.access_hash = any(${hashes}) and token.access_expires_at > ${now}
        and session.ends_at > ${now} and session.last_seen_at > ${plus(now, -SESSION_IDLE_MS)}
    ), touched as (
      update sessions set last_seen_at = ${now} where id = any(array(
        select id from sessions where id = any(array(select id from live where last_seen_at < ${plus(now, -SECOND_MS)}))
        for no key update skip locked))
      returning set_config('synchronous_commit', 'off', true)
    )
    select live.access_hash as hash, coalesce(
      (select json_build_object(
          'kind', 'user', 'id', users.id, 'sessionId', live.id, 'accountId', account_id, 'role', role,
          'fullName', full_name, 'schoolId', school_id, 'walletId', wallets.id, 'mustChangePassword', must_change_password)
        from users join wallets on owner_id = users.id where users.id = live.user_id and closed_at is null),
      (select json_build_object(
          'kind', 'staff', 'id', id, 'sessionId', live.id, 'username', username, 'role', role, 'schoolId', school_id)
        from staff where id = live.staff_id and disabled_at is null)
    ) as caller from live`.execute(db);
  return rows;
}

async function findTills({ db }: Context, hashes: string[]) {
  const { rows } = await sql<Found<TillCaller>[number]>`
    select key_hash as hash, json_build_object('kind', 'till', 'id', till_keys.id, 'merchant', merchants) as caller
    from till_keys join merchants on merchants.id = merchant_id
    where key_hash = any(${hashes}) and revoked_at is null`.execute(db);
  return rows;
}

/** Every request reads its token afresh, so a revoked one stops at once; requests that arrive together share a query. */
function createLookup<C>(find: (hashes: string[]) => Promise<Found<C>>) {
  return createBatcher({
    lanes: 1,
    maxSize: 200,
    async run(hashes: string[]) {
      const callers = new Map((await find([...new Set(hashes)])).map((row) => [row.hash, row.caller]));
      return hashes.map((hash) => callers.get(hash));
    },
  });
}

const KIND_NEEDED = {
  user: 'user',
  guardian: 'user',
  student: 'user',
  till: 'till',
  staff: 'staff',
  support: 'staff',
};

function admit({ access, duringSetup }: Endpoint, caller: Caller | undefined): Caller {
  if (access === 'public' || caller?.kind !== KIND_NEEDED[access]) {
    throw new ApiError(
      'unauthorised',
      access === 'till' ? 'This till key is not valid. Ask the school for one.' : undefined,
    );
  }
  if (caller.kind === 'user' && caller.mustChangePassword && !duringSetup)
    throw new ApiError('password_change_required');
  if (caller.kind !== 'till' && access !== caller.kind && access !== caller.role)
    throw new ApiError('forbidden');
  return caller;
}

export function createAuthenticator(context: Context): Authenticate {
  const sessionOf = createLookup((hashes) => findSessions(context, hashes));
  const tillOf = createLookup((hashes) => findTills(context, hashes));
  return async (endpoint, authorization = '') => {
    const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
    const lookUp = endpoint.access === 'till' ? tillOf : sessionOf;
    return admit(endpoint, token === undefined ? undefined : await lookUp(hashToken(token)));
  };
}
