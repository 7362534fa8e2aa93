import {
  errorBody,
  idempotencyKey,
  type Endpoint,
  type ParsedInputOf,
  type ResponseOf,
} from '@school-wallet/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { Answer } from './answer';
import { audit, schoolOfSubject } from './audit';
import type { Caller, CallerWith } from './callers';
import type { Context } from './context';
import { ApiError } from './errors';
import { findReplay, runOnce, type Claim } from './idempotency';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

export type Call<E extends Endpoint> = ParsedInputOf<E> & {
  caller: CallerWith<E['access']>;
  request: FastifyRequest;
};
type Result<E extends Endpoint> = Promise<ResponseOf<E> | Answer | ApiError>;
type ExtraOptions = Pick<RouteOptions, 'bodyLimit'>;

/** Answers the caller that a bearer token names, or throws the 401 or 403 that the endpoint owes it. */
export type Authenticate = (endpoint: Endpoint, authorization: string | undefined) => Promise<Caller>;

function withoutConfirmation(body: unknown): unknown {
  const { password, device_key, current_password, ...rest } = Object(body) as Record<string, unknown>;
  return (password ?? device_key ?? current_password) === undefined ? body : rest;
}

function send(reply: FastifyReply, result: unknown): void {
  if (result instanceof ApiError) throw result;
  const { status, json, contentType } = Answer.of(result);
  if (json !== null) void reply.type(contentType);
  void reply.code(status).send(json ?? undefined);
}

/** Turns the contract's endpoints into routes, with their access check, validation and idempotency. */
export class Router {
  constructor(
    readonly app: FastifyInstance,
    readonly context: Context,
    private readonly authenticate: Authenticate,
  ) {}

  /** A router for a plugin's scope, whose parsers and hooks then apply to its routes alone. */
  within(scope: FastifyInstance): Router {
    return new Router(scope, this.context, this.authenticate);
  }

  /** For a read, or a write that manages its own transaction and repeats. */
  handle<E extends Endpoint>(
    endpoint: E,
    handler: (context: Context, call: Call<E>) => Result<E>,
    options: ExtraOptions = {},
  ): void {
    const { method, path, summary, access, params, query, body, response } = endpoint;
    const inputs = Object.entries({ params, querystring: query, body }).filter(([, schema]) => schema);
    this.app.route({
      ...options,
      method,
      url: path,
      config: { endpoint },
      compress: method === 'GET' ? undefined : false,
      schema: {
        summary,
        tags: [path.split('/')[1] ?? ''],
        security: access === 'public' ? [] : [{ bearer: [] }],
        description: `Access: ${access}.${endpoint.movesMoney ? ' Requires an Idempotency-Key header.' : ''}`,
        ...Object.fromEntries(inputs),
        response: { ...(response && { 200: response }), default: errorBody },
      },
      // Before the body is read, so a stranger learns nothing from validation.
      onRequest: async (request) => {
        if (body) request.body = {};
        if (access !== 'public')
          request.caller = await this.authenticate(endpoint, request.headers.authorization);
      },
      handler: async (request, reply) => {
        const call = {
          params: request.params,
          query: request.query,
          body: request.body,
          caller: request.caller,
          request,
        };
        send(reply, await handler(this.context, call as unknown as Call<E>));
        return reply;
      },
    });
  }

  /** For a write: one transaction, at most once per Idempotency-Key, and audited when staff make it. */
  mutate<E extends Endpoint>(endpoint: E, apply: (context: Context, call: Call<E>) => Result<E>): void {
    this.prepareAndMutate(endpoint, undefined, apply);
  }

  /**
   * The same, after a step outside the transaction, such as checking or hashing a password. A repeat skips that
   * step, and what it throws is not stored.
   */
  prepareAndMutate<E extends Endpoint, Prepared>(
    endpoint: E,
    prepare: ((context: Context, call: Call<E>) => Promise<Prepared>) | undefined,
    apply: (context: Context, call: Call<E>, prepared: Prepared) => Result<E>,
  ): void {
    this.handle(endpoint, async (context, call) => {
      const claim = this.claimOf(call.request);
      const repeat = prepare && claim && (await findReplay(context, claim));
      if (repeat) return repeat;
      const prepared = (await prepare?.(context, call)) as Prepared;
      return runOnce(context, claim, async (inside) => {
        const result = await apply(inside, call, prepared);
        if (!(result instanceof ApiError)) await auditStaffChange(inside, endpoint, call.request);
        return result;
      });
    });
  }

  /** Undefined when the request has no key and needs none. A public call names its own `caller`. */
  claimOf(request: FastifyRequest, caller = request.caller?.id): Claim | undefined {
    const keyed = request.routeOptions.config.endpoint?.movesMoney || 'idempotency-key' in request.headers;
    return keyed && caller !== undefined ? this.requiredClaimOf(request, caller) : undefined;
  }

  requiredClaimOf(request: FastifyRequest, caller: string): Claim {
    const key = idempotencyKey.safeParse(request.headers['idempotency-key']);
    if (!key.success) throw new ApiError('invalid_request', key.error.issues[0]?.message);
    const { endpoint } = request.routeOptions.config;
    const asked = JSON.stringify([
      request.method,
      endpoint?.path,
      request.params,
      request.query,
      withoutConfirmation(request.body),
    ]);
    return {
      caller,
      key: key.data,
      fingerprint: this.context.secrets.digest('request', asked),
      movesMoney: endpoint?.movesMoney ?? false,
      sealed: request.caller?.kind === 'staff',
    };
  }
}

async function auditStaffChange(
  context: Context,
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<void> {
  const { caller } = request;
  if (caller?.kind !== 'staff') return;
  const params = request.params as Record<string, string | undefined>;
  await audit(context, {
    actor: `staff:${caller.username}`,
    action: `${endpoint.method} ${endpoint.path}`,
    schoolId: caller.schoolId ?? (params.id && (await schoolOfSubject(context, params.id))),
    subjectId: params.id,
    details: { params, body: endpoint.body && request.body },
  });
}
