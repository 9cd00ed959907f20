import cookies from '@fastify/cookie';
import { READABLE_SESSION_COOKIE, signInApi } from '@porchlight/common/contracts/signIn';
import { DAY, SECOND } from '@porchlight/common/durations';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { sessionTokenOf } from '../plugins/auth';
import { wasAccountDeleted } from '../services/accountDeletion';
import { endSession, findViewer, signOut } from '../services/sessions';
import { signInWithApple } from '../services/signIn/apple';
import { previewLink, requestLink, verify } from '../services/signIn/links';
import { networkOf, serve } from './serve';

export function signInRoutes(app: FastifyInstance, context: Context): void {
  serve(app, signInApi.requestLink, ({ body }, _, request) => requestLink(context, networkOf(request), body));
  serve(app, signInApi.previewLink, ({ body }) => previewLink(context, body));
  serve(app, signInApi.verify, ({ body }, _, request) => verify(context, networkOf(request), body));
  serve(app, signInApi.apple, ({ body }) => signInWithApple(context, body));
  serve(app, signInApi.signOut, ({ viewer, body }) => signOut(context, viewer, body?.where ?? 'here'));
  serve(app, signInApi.endSession, ({ body }) => endSession(context, body.tokenHash));
  serve(app, signInApi.accountStatus, async ({ body }) => ({
    deleted: await wasAccountDeleted(context, body.idHash),
  }));
}

const HIDDEN_SESSION_COOKIE = 'porchlight-session';
/** The longest that browsers allow. The session's own end is checked on restoring. */
const LIFETIME = 400 * DAY;

/**
 * Safari clears what scripts stored after seven days away, but keeps a server's cookies. The token is split over
 * two: scripts cannot read the first half, and can delete the second, so signing out works offline.
 */
export async function sessionCookieRoutes(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(cookies);
  const secure = context.settings.PUBLIC_URL.startsWith('https:');
  const readable = { path: '/', sameSite: 'strict', secure, maxAge: LIFETIME / SECOND } as const;
  const hidden = { ...readable, path: signInApi.setCookie.path, httpOnly: true };

  serve(app, signInApi.setCookie, async (_, reply, request) => {
    const token = sessionTokenOf(request) ?? '';
    const middle = Math.ceil(token.length / 2);
    reply.setCookie(HIDDEN_SESSION_COOKIE, token.slice(0, middle), hidden);
    // The page must see this one when it is reached by a link from another site.
    reply.setCookie(READABLE_SESSION_COOKIE, token.slice(middle), { ...readable, sameSite: 'lax' });
  });

  serve(app, signInApi.restoreSession, async (_call, _reply, request) => {
    const halves = [request.cookies[HIDDEN_SESSION_COOKIE], request.cookies[READABLE_SESSION_COOKIE]];
    const token = halves.join('');
    const viewer = halves.every(Boolean) && (await findViewer(context, token));
    return { session: viewer ? { token, userId: viewer.id } : null };
  });

  serve(app, signInApi.clearCookie, async (_, reply) => {
    reply.clearCookie(HIDDEN_SESSION_COOKIE, hidden).clearCookie(READABLE_SESSION_COOKIE, readable);
  });
}
