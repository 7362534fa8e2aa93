import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MINUTE_MS } from '@school-wallet/contract';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { Context } from '../common/context';
import { ApiError } from '../common/errors';
import { Router } from '../common/router';
import { createAuthenticator } from '../domain/auth/authenticate';
import { ROUTES } from '../domain/routes';
import { handleError } from './error-handler';
import { pages, type PageFolders } from './pages';

export interface ServerOptions {
  rateLimitPerMinute: number;
  trustProxy: FastifyServerOptions['trustProxy'];
  pageFolders: PageFolders;
  /** Routes and hooks that only one mode has. */
  extend?(router: Router): void;
}

/** Clients send a content type even with no body, and a call whose fields are all optional needs none. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    ['application/json', '*'],
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') done(null, {});
      else if (request.headers['content-type']?.includes('json')) void parseJson(request, text, done);
      else done(new ApiError('invalid_request', 'Send JSON, as application/json.'));
    },
  );
}

async function limitRate(app: FastifyInstance, max: number): Promise<void> {
  await app.register(rateLimit, { global: false });
  const check = app.createRateLimit({ max, timeWindow: MINUTE_MS });
  app.addHook('onRequest', async (request) => {
    const limit = await check(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw new ApiError('rate_limited', undefined, { retry_after_s: limit.ttlInSeconds });
    }
  });
}

export async function createServer(context: Context, options: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (log) => log,
    bodyLimit: 64 * 1024,
    requestTimeout: 2 * MINUTE_MS,
    trustProxy: options.trustProxy,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  app.decorateRequest('caller');
  app.setValidatorCompiler(validatorCompiler);
  // The compiler checks answers against the contract, and so do the tests; a third check would only cost time.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  acceptEmptyBodies(app);
  await app.register(swagger, {
    openapi: {
      info: { title: 'School Wallet API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  app.get('/health', { schema: { summary: 'Answers 204 while the database does' } }, async (_, reply) => {
    await sql`select 1`.execute(context.db);
    return reply.code(204).header('cache-control', 'no-store').send();
  });
  await app.register(pages(options.pageFolders));
  await app.register(async (api) => {
    api.addHook('onRequest', (_, reply, done) => {
      // The app takes "today" from this header, because a phone's own clock may be wrong.
      void reply.headers({
        'x-server-time': context.clock.now(),
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      });
      done();
    });
    await limitRate(api, options.rateLimitPerMinute);
    await api.register(compress, { threshold: 1024, encodings: ['gzip'], globalDecompression: false });
    const router = new Router(api, context, createAuthenticator(context));
    options.extend?.(router);
    for (const addRoutes of ROUTES) addRoutes(router);
  });
  return app;
}
