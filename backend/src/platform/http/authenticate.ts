import type { Endpoint } from '@school-wallet/contract';
import { createBatcher } from '../batcher';
import type { Caller, TokenHolder } from '../callers';
import { forSales, type Context } from '../context';
import { ApiError } from '../errors';
import { hashToken } from '../random';

/** The caller that a token names, if it is a live one of the kind that the endpoint takes. */
export type Identify = (endpoint: Endpoint, token: string) => Promise<Caller | undefined>;

export const bearerIn = (authorization = '') => /^Bearer +(\S+)$/i.exec(authorization)?.[1];

type FindHolders = (context: Context, tokenHashes: string[]) => Promise<TokenHolder<Caller>[]>;

/** Asks the database every time, so a revoked token stops at once. Requests that arrive together share one query. */
function createLookup(context: Context, find: FindHolders) {
  return createBatcher({
    lanes: 1,
    maxSize: 200,
    async run(tokens: string[]) {
      const hashes = new Map([...new Set(tokens)].map((token) => [token, hashToken(token)]));
      const callers = new Map(
        (await find(context, [...hashes.values()])).map((row) => [row.hash, row.caller]),
      );
      return tokens.map((token) => callers.get(hashes.get(token) ?? ''));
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

/** Throws a 401 or 403 unless this caller may make this call. */
export function admit({ access, duringSetup }: Endpoint, caller: Caller | undefined): Caller {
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

export function createIdentifier(
  context: Context,
  find: { sessions: FindHolders; tills: FindHolders; pushTokens: FindHolders },
): Identify {
  const sessionOf = createLookup(context, find.sessions);
  const tillOf = createLookup(forSales(context), find.tills);
  const pushHolderOf = createLookup(context, find.pushTokens);
  return ({ access }, token) =>
    (access === 'till' ? tillOf : access === 'push' ? pushHolderOf : sessionOf)(token);
}
