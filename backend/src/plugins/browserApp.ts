import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { HttpError } from '../lib/errors';
import type { Settings } from '../settings';

/** Expo puts a hash of the content in the names under these folders. */
const hashedFile = /[\\/](_expo|assets)[\\/]/;

/** Serves the exported browser app under /app/. Any path that is no file is one of its screens. */
export async function serveBrowserApp(app: FastifyInstance, settings: Settings, root: string): Promise<void> {
  const crashReports = settings.SENTRY_DSN ? [new URL(settings.SENTRY_DSN).origin] : [];
  await app.register(async (pages) => {
    pages.addHook('onRoute', (route) => {
      route.config = { ...route.config, open: true };
    });
    // The API's policy allows nothing, and would win over helmet's.
    pages.addHook('onRequest', async (_, reply) => void reply.removeHeader('content-security-policy'));
    await pages.register(helmet, {
      hsts: false,
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'none'"],
          scriptSrc: ["'self'"],
          // react-native-web and the editor write their styles at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'blob:', 'data:'],
          fontSrc: ["'self'", 'data:'],
          connectSrc: ["'self'", 'blob:', settings.PUBLIC_URL.replace(/^http/, 'ws'), ...crashReports],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
        },
      },
    });
    await pages.register(staticFiles, {
      root,
      prefix: '/app/',
      wildcard: false,
      index: false,
      preCompressed: true,
      cacheControl: false,
    });
    pages.addHook('onSend', async (request, reply) => {
      const lasting = reply.statusCode < 400 && hashedFile.test(request.url);
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      reply.header('permissions-policy', 'camera=(), microphone=(), geolocation=()');
    });
    pages.get('/', (_, reply) => reply.redirect('/app/'));
    pages.get('/app', (_, reply) => reply.redirect('/app/'));
    pages.get('/app/*', (request, reply) => {
      if (hashedFile.test(request.url)) throw new HttpError(404, 'notFound');
      return reply.sendFile('index.html');
    });
  });
}
