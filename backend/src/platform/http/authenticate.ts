import type { Endpoint } from '@school-wallet/contract';
import { createBatcher } from '../batcher';
import type { Caller, TokenHolder } from '../callers';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { hashToken } from '../random';

/** Answers the caller that a bearer token names, or throws a 401 or 403. */
export type Authenticate = (endpoint: Endpoint, authorization: string | undefined) => Promise<Caller>;

type FindHolders = (context: Context, tokenHashes: string[]) => Promise<TokenHolder<Caller>[]>;

/**
 * Every request looks its token up afresh, so a revoked one stops at once. Requests that arrive together
 * share one query.
 */
function createLookup(context: Context, find: FindHolders) {
  return createBatcher({
    lanes: 1,
    maxSize: 200,
    async run(hashes: string[]) {
      const callers = new Map(
        (await find(context, [...new Set(hashes)])).map((row) => [row.hash, row.caller]),
      );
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
  push: 'push',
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
  if ('role' in caller && access !== caller.kind && access !== caller.role) throw new ApiError('forbidden');
  return caller;
}

export function createAuthenticator(
  context: Context,
  find: { sessions: FindHolders; tills: FindHolders; pushTokens: FindHolders },
): Authenticate {
  const sessionOf = createLookup(context, find.sessions);
  const tillOf = createLookup(context, find.tills);
  const pushHolderOf = createLookup(context, find.pushTokens);
  return async (endpoint, authorization = '') => {
    const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
    const lookUp =
      endpoint.access === 'till' ? tillOf : endpoint.access === 'push' ? pushHolderOf : sessionOf;
    return admit(endpoint, token === undefined ? undefined : await lookUp(hashToken(token)));
  };
}
