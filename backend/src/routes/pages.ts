import { legalApi } from '@porchlight/common/contracts/legal';
import { nearestLanguage, type Language } from '@porchlight/common/locales/languages';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { drawLegalPage, legalPages, ownPageUrl } from '../services/legal';
import { serve } from './serve';

export const sendPage = (reply: FastifyReply, html: string): FastifyReply =>
  reply
    .type('text/html; charset=utf-8')
    .headers({
      'content-security-policy':
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'",
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex',
    })
    .send(html);

export const browserLanguage = ({ headers }: FastifyRequest): Language =>
  nearestLanguage(...(headers['accept-language']?.split(/[,;]/) ?? []));

export function legalRoutes(app: FastifyInstance, { settings }: Context): void {
  for (const name of legalPages) {
    serve(app, legalApi[name], async ({ query }, reply, request) => {
      const ownPage = ownPageUrl(settings, name);
      if (ownPage) return reply.redirect(ownPage, 302);
      const language = query.language ? nearestLanguage(query.language) : browserLanguage(request);
      return sendPage(reply, await drawLegalPage(settings, name, language));
    });
  }
}
