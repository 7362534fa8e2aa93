import { hash } from 'node:crypto';
import {
  errorBody,
  idempotencyKey,
  type Endpoint,
  type ParsedInputOf,
  type ResponseOf,
} from '@school-wallet/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { CallerWith, StaffChange } from '../callers';
import type { Context, TransactionContext } from '../context';
import { ApiError } from '../errors';
import { findReplay, runOnce, type Claim } from '../idempotency/keys';
import { presenterOf, send, type Answer, type Presenter } from './answer';
import { readBody, readJson, type BodyReader } from './bodies';
import type { Gate } from './gate';

interface Received {
  request: FastifyRequest;
  endpoint: Endpoint;
  present: Presenter;
}

type Call<E extends Endpoint> = Received & ParsedInputOf<E> & { caller: CallerWith<E['access']> };

type Result<E extends Endpoint> = Promise<ResponseOf<E> | Answer | ApiError>;

interface RouteOptions {
  bodyLimit?: number;
  /** For a call that takes something other than JSON. */
  bodyReader?: BodyReader;
  gate?: keyof Gate;
}

export interface RouterHooks {
  gate: Gate;
  /** Runs in the change's own transaction. */
  auditStaffChange(context: TransactionContext, change: StaffChange): Promise<void>;
}

/** A payment that is confirmed another way the second time is still the same payment. */
function withoutConfirmation(body: unknown): unknown {
  const { password, device_key, current_password, ...rest } = Object(body) as Record<string, unknown>;
  return (password ?? device_key ?? current_password) === undefined ? body : rest;
}

/** Kept short, because every sale stores one for good. */
const outlineOf = (asked: unknown) => hash('sha256', JSON.stringify(asked), 'base64url').slice(0, 16);

/** Turns the contract's endpoints into routes, with their access check, validation and idempotency. */
export class Router {
  constructor(
    readonly app: FastifyInstance,
    readonly context: Context,
    private readonly hooks: RouterHooks,
  ) {}

  /** A router for a plugin's scope, whose hooks then apply to its routes alone. */
  within(scope: FastifyInstance): Router {
    return new Router(scope, this.context, this.hooks);
  }

  /** For a read, or for a write that opens its own transaction and deals with its own Idempotency-Key. */
  handle<E extends Endpoint>(
    endpoint: E,
    handler: (context: Context, call: Call<E>) => Result<E>,
    { bodyLimit, bodyReader = readJson, gate = 'asking' }: RouteOptions = {},
  ): void {
    const { method, path, summary, access, params, query, body, response } = endpoint;
    const inputs = Object.entries({ params, querystring: query, body }).filter(([, schema]) => schema);
    const present = presenterOf(endpoint);
    const { check: checkCaller, errorHandler } = this.hooks.gate[gate](endpoint);
    const parseBody = (request: FastifyRequest, _: unknown, done: () => void) => {
      request.body = readBody(request, endpoint, bodyReader);
      done();
    };
    this.app.route({
      bodyLimit,
      errorHandler,
      method,
      url: path,
      compress: method === 'GET' ? undefined : false,
      schema: {
        summary,
        tags: [path.split('/')[1] ?? ''],
        security: access === 'public' ? [] : [{ bearer: [] }],
        description: `Access: ${access}.${endpoint.movesMoney ? ' Requires an Idempotency-Key header.' : ''}`,
        ...Object.fromEntries(inputs),
        response: { ...(response && { 200: response }), default: errorBody },
      },
      // The caller is checked before the body is read, so a stranger learns nothing from validation messages.
      ...(endpoint.tokenInBody
        ? { preValidation: [parseBody, checkCaller] }
        : { onRequest: checkCaller, preValidation: parseBody }),
      handler: async (request, reply) => {
        const call = {
          params: request.params,
          query: request.query,
          body: request.body,
          caller: request.caller,
          request,
          endpoint,
          present,
        };
        send(reply, present(await handler(this.context, call as unknown as Call<E>)));
        return reply;
      },
    });
  }

  /** For a write: one transaction, at most once per Idempotency-Key, and audited when staff make it. */
  mutate<E extends Endpoint>(
    endpoint: E,
    apply: (context: TransactionContext, call: Call<E>) => Result<E>,
  ): void {
    this.prepareAndMutate(endpoint, undefined, apply);
  }

  /**
   * Like `mutate`, with a slow step before the transaction opens, such as checking or hashing a password. A
   * repeated request skips that step, and an error from it is not stored as the key's answer.
   */
  prepareAndMutate<E extends Endpoint, Prepared>(
    endpoint: E,
    prepare: ((context: Context, call: Call<E>) => Promise<Prepared>) | undefined,
    apply: (context: TransactionContext, call: Call<E>, prepared: Prepared) => Result<E>,
  ): void {
    this.handle(endpoint, async (context, call) => {
      const claim = this.claimOf(call);
      const repeat = prepare && claim && (await findReplay(context, claim));
      if (repeat) return repeat;
      const prepared = (await prepare?.(context, call)) as Prepared;
      return runOnce(context, claim, async (inside) => {
        const result = await apply(inside, call, prepared);
        const { caller, params, body } = call.request;
        if (caller?.kind === 'staff' && !(result instanceof ApiError)) {
          await this.hooks.auditStaffChange(inside, {
            staff: caller,
            endpoint,
            params: params as StaffChange['params'],
            body,
          });
        }
        return result;
      });
    });
  }

  /** Undefined when the request has no key and needs none. A public call must say whose key it is, in `caller`. */
  claimOf(call: Received, caller = call.request.caller?.id): Claim | undefined {
    const keyed = call.endpoint.movesMoney || 'idempotency-key' in call.request.headers;
    return keyed && caller !== undefined ? this.requiredClaimOf(call, caller) : undefined;
  }

  requiredClaimOf({ request, endpoint, present }: Received, caller: string): Claim {
    const key = idempotencyKey.safeParse(request.headers['idempotency-key']);
    if (!key.success) throw new ApiError('invalid_request', key.error.issues[0]?.message);
    const { movesMoney = false } = endpoint;
    const asked = [request.method, endpoint.path, request.params, request.query];
    const body = withoutConfirmation(request.body);
    return {
      caller,
      key: key.data,
      fingerprint: this.context.secrets.digest('request', JSON.stringify([...asked, body])),
      outline: movesMoney ? outlineOf([...asked, { ...Object(body), pin: undefined }]) : null,
      movesMoney,
      sealed: request.caller?.kind === 'staff' && !movesMoney,
      present,
    };
  }
}
