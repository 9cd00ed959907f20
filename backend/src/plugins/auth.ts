import { realtimeProtocol } from '@porchlight/common/contracts/realtime';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { HttpError } from '../lib/errors';
import { FairQueue } from '../lib/queues';
import { networkOf } from '../routes/serve';
import { findViewer, type Viewer } from '../services/sessions';
import { RateCounter } from './rateLimit';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null on open routes. */
    viewer: Viewer | null;
  }
  interface FastifyContextConfig {
    open?: boolean;
  }
}

const MAX_THROTTLED_WAITING = 200;
/** One client's burst waits here, and not ahead of everyone else in the line for a database connection. */
const LOOKUPS_PER_TOKEN = 6;

const offeredToken = new RegExp(`^${realtimeProtocol}, *(\\S+)$`);

export const sessionTokenOf = ({ headers }: FastifyRequest): string | undefined =>
  headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ??
  headers['sec-websocket-protocol']?.match(offeredToken)?.[1];

/**
 * Networks that keep sending bad tokens have theirs looked up one at a time, which leaves the database to
 * everyone else. They are not shut out, since friends with good tokens may share the network.
 */
function tokenChecker(context: Context): (request: FastifyRequest, token: string) => Promise<Viewer> {
  const badTokens = new RateCounter();
  const oneAtATime = pLimit(1);
  const byToken = new FairQueue({ budgetPerUser: LOOKUPS_PER_TOKEN });
  return async (request, token) => {
    const isThrottled =
      !badTokens.isEmpty && badTokens.of(networkOf(request)) >= context.settings.WRITES_PER_MINUTE;
    if (isThrottled && oneAtATime.pendingCount >= MAX_THROTTLED_WAITING) throw new HttpError(429, 'tooFast');
    const lookUp = (): Promise<Viewer | undefined> => findViewer(context, token);
    const viewer = await (isThrottled ? oneAtATime(lookUp) : byToken.run(token, lookUp));
    if (viewer) return viewer;
    badTokens.add(networkOf(request));
    throw isThrottled ? new HttpError(429, 'tooFast') : new HttpError(401, 'signedOut');
  };
}

/** Every route needs a session, unless its config says `open`. */
export function requireSessions(app: FastifyInstance, context: Context): void {
  const viewerOf = tokenChecker(context);
  app.decorateRequest('viewer', null);
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.open) return;
    const token = sessionTokenOf(request);
    if (!token) throw new HttpError(401, 'signedOut');
    request.viewer = await viewerOf(request, token);
  });
}
