import { signInApi } from '@porchlight/common/contracts/signIn';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { wasAccountDeleted } from '../services/accountDeletion';
import { endSession, signOut } from '../services/sessions';
import { signInWithApple } from '../services/signIn/apple';
import { previewLink, requestLink, verify } from '../services/signIn/links';
import { networkOf } from './networkOf';
import { serve } from './serve';

export function signInRoutes(app: FastifyInstance, context: Context): void {
  serve(app, signInApi.requestLink, ({ body }, _, request) => requestLink(context, networkOf(request), body));
  serve(app, signInApi.previewLink, ({ body }) => previewLink(context, body.token));
  serve(app, signInApi.verify, ({ body }, _, request) => verify(context, networkOf(request), body));
  serve(app, signInApi.apple, ({ body }) => signInWithApple(context, body));
  serve(app, signInApi.signOut, ({ viewer, body }) => signOut(context, viewer, body?.where ?? 'here'));
  serve(app, signInApi.endSession, ({ body }) => endSession(context, body.tokenHash));
  serve(app, signInApi.accountStatus, async ({ body }) => ({
    deleted: await wasAccountDeleted(context, body.idHash),
  }));
}
