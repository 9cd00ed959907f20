import { realtimeProtocol } from '@porchlight/common/contracts/realtime';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../services/refusal';
import { findViewer, type Viewer } from '../services/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null on open routes. */
    viewer: Viewer | null;
  }
  interface FastifyContextConfig {
    open?: boolean;
  }
}

const offeredToken = new RegExp(`^${realtimeProtocol}, *(\\S+)$`);

export const sessionTokenOf = ({ headers }: FastifyRequest): string | undefined =>
  headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ??
  headers['sec-websocket-protocol']?.match(offeredToken)?.[1];

/** Every route needs a session, unless its config says `open`. */
export function requireSessions(app: FastifyInstance, context: Context): void {
  app.decorateRequest('viewer', null);
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.open) return;
    const token = sessionTokenOf(request);
    const viewer = token && (await findViewer(context, token));
    if (!viewer) throw new Refusal(401, 'signedOut');
    request.viewer = viewer;
  });
}
