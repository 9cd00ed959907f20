import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { nearestLanguage } from '@porchlight/common/locales/languages';
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { found, HttpError } from '../lib/errors';
import { translatorFor } from '../lib/i18n';
import type { Settings } from '../settings';

/** Expo puts a hash of the content in the names under these folders. */
const hashedFile = /[\\/](_expo|assets)[\\/]/;

const PREVIEW_PICTURE = '/app/link-preview.jpg';

/** What a chat app shows for a link. It says only whether that is an invite, and reads no record. */
function previewTags({ url, headers }: FastifyRequest, { PUBLIC_URL }: Settings): string {
  const t = translatorFor(nearestLanguage(...(headers['accept-language']?.split(/[,;]/, 20) ?? [])));
  const isInvite = /^\/app\/join\b/.test(url);
  const description = t('signIn.tagline');
  const properties = {
    'og:type': 'website',
    'og:site_name': t('general.appName'),
    'og:title': t(isInvite ? 'browser.invitePreview' : 'general.appName'),
    'og:description': description,
    'og:image': PUBLIC_URL + PREVIEW_PICTURE,
    'og:image:width': '1200',
    'og:image:height': '630',
  };
  const tags = (attribute: string, values: Record<string, string>): string =>
    Object.entries(values)
      .map(([key, value]) => `<meta ${attribute}="${key}" content="${escapeHtml(value)}" />`)
      .join('');
  return tags('property', properties) + tags('name', { description, 'twitter:card': 'summary_large_image' });
}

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
          manifestSrc: ["'self'"],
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
      if (request.url === PREVIEW_PICTURE) reply.header('cross-origin-resource-policy', 'cross-origin');
      // So that the bare address opens offline too.
      if (request.url === '/app/service-worker.js') reply.header('service-worker-allowed', '/');
    });
    pages.get('/', (_, reply) => reply.redirect('/app/'));
    pages.get('/app', (_, reply) => reply.redirect('/app/'));
    pages.get('/app/*', async (request, reply) => {
      if (hashedFile.test(request.url)) throw new HttpError(404, 'notFound');
      const page = found(await readFile(join(root, 'index.html'), 'utf8').catch(() => undefined));
      return reply
        .type('text/html; charset=utf-8')
        .header('vary', 'accept-language')
        .send(page.replace('</title>', (end) => end + previewTags(request, settings)));
    });
  });
}
