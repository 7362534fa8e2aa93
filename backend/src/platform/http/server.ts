import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { MINUTE_MS } from '@school-wallet/contract';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { collectBodies } from './bodies';
import { handleError } from './error-handler';
import { createGate, type CallerLookups } from './gate';
import { addHealthCheck } from './health';
import { pages, type PageFolders } from './pages';
import { Router, type RouterHooks } from './router';

export interface ServerOptions {
  rateLimitPerMinute: number;
  trustProxy: FastifyServerOptions['trustProxy'];
  pageFolders: PageFolders;
  appLink: string;
  /** What the server needs from the domains, which it may not import. */
  hooks: CallerLookups & Omit<RouterHooks, 'gate'>;
  routes: ((router: Router) => void)[];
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

  addHealthCheck(app, context);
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
    const gate = await createGate(api, options.rateLimitPerMinute, options.hooks);
    await api.register(compress, {
      threshold: 1024,
      encodings: ['gzip'],
      zlibOptions: { level: 3 },
      globalDecompression: false,
    });
    const router = new Router(api, context, { ...options.hooks, gate });
    for (const addRoutes of options.routes) addRoutes(router);
  });
  return app;
}
