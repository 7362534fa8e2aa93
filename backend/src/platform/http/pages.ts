import { existsSync } from 'node:fs';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors';

export interface PageFolders {
  app: string;
  console: string;
}

/** Bundlers put a hash of the content in these names, so they never change. */
const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;

function singlePageApp(root: string) {
  return async (site: FastifyInstance) => {
    await site.register(serveStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const hashed = HASHED_FILE.test(path.slice(root.length));
        void reply.header('vary', 'Accept-Encoding');
        void reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
    site.setNotFoundHandler((request, reply) => {
      // Any other address is one of the page's own screens.
      if (request.method !== 'GET' || HASHED_FILE.test(request.url)) throw new ApiError('not_found');
      return reply.sendFile('index.html');
    });
  };
}

/** The app's web build, the console and the OpenAPI page. A part that has not been built is left out. */
export function pages(folders: PageFolders, appLink: string) {
  return async (scope: FastifyInstance) => {
    await scope.register(helmet, {
      // TLS belongs to the proxy in front, and demo mode has none.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    });
    await scope.register(swaggerUi, { routePrefix: '/docs' });
    for (const [name, root] of Object.entries(folders)) {
      if (!existsSync(root)) continue;
      scope.get(`/${name}`, { schema: { hide: true } }, (_, reply) => reply.redirect(`/${name}/`));
      await scope.register(singlePageApp(root), { prefix: `/${name}` });
    }
    // Printed on slips, so it must go on working when the app moves.
    scope.get('/get', { schema: { hide: true } }, (_, reply) => reply.redirect(appLink));
    scope.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  };
}
