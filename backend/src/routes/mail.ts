import { mailApi } from '@porchlight/common/contracts/mail';
import { nearestLanguage } from '@porchlight/common/locales/languages';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Context } from '../context';
import { HttpError } from '../lib/errors';
import { drawPage, unsubscribe, unsubscribePage } from '../notifications/mail/unsubscribing';
import { serve } from './serve';

const sendPage = (reply: FastifyReply, html: string): FastifyReply =>
  reply
    .type('text/html; charset=utf-8')
    .headers({
      'content-security-policy':
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'",
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex',
    })
    .send(html);

export function unsubscribeRoutes(app: FastifyInstance, context: Context): void {
  // Mail services post a form in either encoding (RFC 8058), and the address says all that is needed.
  app.addContentTypeParser(
    ['application/x-www-form-urlencoded', 'multipart/form-data'],
    { parseAs: 'buffer' },
    (_request, _form, done) => done(null),
  );
  app.setErrorHandler(async (error, { headers }, reply) => {
    const isBadLink = error instanceof HttpError && [400, 404].includes(error.status);
    if (!isBadLink || !headers.accept?.includes('text/html')) throw error;
    const language = nearestLanguage(...(headers['accept-language']?.split(/[,;]/) ?? []));
    return sendPage(reply.code(404), await drawPage(context, language, 'unknown'));
  });

  serve(app, mailApi.unsubscribePage, async ({ params }, reply) =>
    sendPage(reply, await unsubscribePage(context, params.token)),
  );
  serve(app, mailApi.unsubscribe, async ({ params }, reply) => {
    await unsubscribe(context, params.token);
    return sendPage(reply, await unsubscribePage(context, params.token));
  });
}
