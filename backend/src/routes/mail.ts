import { mailApi } from '@porchlight/common/contracts/mail';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { HttpError } from '../lib/errors';
import { drawPage, unsubscribe, unsubscribePage } from '../notifications/mail/unsubscribing';
import { browserLanguage, sendPage } from './pages';
import { serve } from './serve';

export function unsubscribeRoutes(app: FastifyInstance, context: Context): void {
  // Mail services post a form in either encoding (RFC 8058), and the address says all that is needed.
  app.addContentTypeParser(
    ['application/x-www-form-urlencoded', 'multipart/form-data'],
    { parseAs: 'buffer' },
    (_request, _form, done) => done(null),
  );
  app.setErrorHandler(async (error, request, reply) => {
    const isBadLink = error instanceof HttpError && [400, 404].includes(error.status);
    if (!isBadLink || !request.headers.accept?.includes('text/html')) throw error;
    return sendPage(reply.code(404), await drawPage(context, browserLanguage(request), 'unknown'));
  });

  serve(app, mailApi.unsubscribePage, async ({ params }, reply) =>
    sendPage(reply, await unsubscribePage(context, params.token)),
  );
  serve(app, mailApi.unsubscribe, async ({ params }, reply) => {
    await unsubscribe(context, params.token);
    return sendPage(reply, await unsubscribePage(context, params.token));
  });
}
