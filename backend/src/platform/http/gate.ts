import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS, type Endpoint } from '@school-wallet/contract';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { endOfTurn } from '../batcher';
import type { Caller } from '../callers';
import { isDatabaseAway } from '../database/failures';
import { ApiError } from '../errors';
import { admit, bearerIn, type Identify } from './authenticate';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
    /** The till key, account or staff member whose rate this request counts toward. */
    countedAs: string;
  }
}

const MOST_CALLERS_COUNTED = 50_000;

export interface CallerLookups {
  identify: Identify;
  /** The account whose live session has this refresh token, or had this access token until it lapsed. */
  sessionOwnerOf(token: string): Promise<string | undefined>;
}

interface RouteGuard extends Pick<RouteOptions, 'errorHandler'> {
  /** Counts a request, and sets its `caller`. Throws a 401, 403 or 429. */
  check: (request: FastifyRequest) => Promise<void>;
}

export interface Gate {
  /** Looks the token up on every call. */
  asking(endpoint: Endpoint): RouteGuard;
  /**
   * Takes the caller from an earlier call, which spares a round trip, so its details may be days old. It is only for
   * a handler that looks the token up again along with its own reads, and throws a 401 if it has been revoked.
   */
  recalling(endpoint: Endpoint): RouteGuard;
}

function tokenOf({ access, tokenInBody }: Endpoint, { headers, body }: FastifyRequest): string | undefined {
  if (!tokenInBody) return access === 'public' ? undefined : bearerIn(headers.authorization);
  const token = (Object(body) as Record<string, unknown>)[tokenInBody];
  return typeof token === 'string' ? token : undefined;
}

/** A till is counted by its key, so that whoever kept a replaced key cannot use up the new one's rate. */
const counterOf = (caller: Caller) => (caller.kind === 'till' ? caller.keyHash : caller.id);

/** A whole school can share one address, so only calls without a token are counted by address. */
export async function createGate(
  app: FastifyInstance,
  perMinute: number,
  lookups: CallerLookups,
): Promise<Gate> {
  await app.register(rateLimit, { global: false, cache: MOST_CALLERS_COUNTED });
  const rate = { max: perMinute, timeWindow: MINUTE_MS };
  const countAddress = app.createRateLimit(rate);
  const countCaller = app.createRateLimit({ ...rate, keyGenerator: ({ countedAs }) => countedAs });
  app.decorateRequest('caller');
  app.decorateRequest('countedAs', '');

  async function check(endpoint: Endpoint, request: FastifyRequest, identify: Identify): Promise<void> {
    const isPublic = endpoint.access === 'public';
    const token = tokenOf(endpoint, request);
    const caller = token && !isPublic ? await identify(endpoint, token) : undefined;
    // A phone whose access token has lapsed must get its 401 and be able to refresh, however busy its address is.
    request.countedAs =
      (caller && counterOf(caller)) ?? (token && (await lookups.sessionOwnerOf(token))) ?? '';
    const count = await (request.countedAs ? countCaller : countAddress)(request);
    if (!count.isAllowed && count.isExceeded)
      throw new ApiError('rate_limited', undefined, { retry_after_s: count.ttlInSeconds });
    if (!isPublic) request.caller = admit(endpoint, caller);
  }

  function recalling(endpoint: Endpoint): RouteGuard {
    const known = new Map<string, Caller>();
    async function lookUp(token: string) {
      const caller = await lookups.identify(endpoint, token);
      if (caller) known.set(token, caller);
      else known.delete(token);
      return caller;
    }
    async function recall(_: Endpoint, token: string) {
      // Only for speed: requests that go on together take each later step in a row, which suits the CPU's cache.
      await endOfTurn();
      return known.get(token) ?? lookUp(token);
    }
    return {
      check: (request) => check(endpoint, request, recall),
      // Whatever else is wrong with its call, a revoked token is told only that, and is forgotten.
      errorHandler(error, request, reply) {
        const token = tokenOf(endpoint, request);
        if (!token || !request.countedAs || isDatabaseAway(error)) throw error;
        lookUp(token)
          .then((caller) => admit(endpoint, caller))
          .then(
            () => void reply.send(error),
            (refusal: unknown) => void reply.send(refusal),
          );
      },
    };
  }

  return {
    asking: (endpoint) => ({ check: (request) => check(endpoint, request, lookups.identify) }),
    recalling,
  };
}
