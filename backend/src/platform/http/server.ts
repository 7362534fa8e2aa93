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
import type { Context } from '../context';
import { ApiError } from '../errors';
import { collectBodies } from './bodies';
import { handleError } from './error-handler';
import { pages, type PageFolders } from './pages';
import { Router, type RouterHooks } from './router';

export interface ServerOptions {
  rateLimitPerMinute: number;
  trustProxy: FastifyServerOptions['trustProxy'];
  pageFolders: PageFolders;
  appLink: string;
  hooks: RouterHooks;
  routes: ((router: Router) => void)[];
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
  // Answers reach Fastify already written (see `presenterOf`). It keeps their schemas only for the OpenAPI page.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  collectBodies(app);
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
  await app.register(pages(options.pageFolders, options.appLink));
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
    const router = new Router(api, context, options.hooks);
    for (const addRoutes of options.routes) addRoutes(router);
  });
  return app;
}
