import { limits } from '@porchlight/common/limits';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from './context';
import { serialize } from './lib/serializable';
import { ErrorsOnly } from './log';
import { requireSessions } from './plugins/auth';
import { acceptBurstsFirst } from './plugins/connectionBursts';
import { handleClientError, registerErrorHandler, sendError } from './plugins/errors';
import { readInput } from './plugins/input';
import { registerRateLimit } from './plugins/rateLimit';
import { limitSlowClients, clientLimits } from './plugins/slowClients';
import { serveSockets } from './realtime/socketRoute';
import * as routes from './routes';
import { trustedProxies, type Settings } from './settings';

/** On every answer. Photos and the browser app replace those that they need otherwise. */
const securityHeaders = ({ PUBLIC_URL }: Settings): Record<string, string> => ({
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  ...(PUBLIC_URL.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
});

/** Adds an entry point's own pages or hooks, ahead of the API's routes. */
export type Extension = (app: FastifyInstance) => Promise<void> | void;

export async function buildApp(context: Context, extend?: Extension): Promise<FastifyInstance> {
  const log: FastifyBaseLogger = context.log;
  const headers = securityHeaders(context.settings);
  const app = Fastify({
    loggerInstance: log,
    childLoggerFactory: () => log,
    logController: new ErrorsOnly(),
    exposeHeadRoutes: false,
    bodyLimit: limits.jsonBodyBytes,
    trustProxy: trustedProxies(context.settings) ?? false,
    http: { headersTimeout: clientLimits.headers },
    connectionTimeout: clientLimits.idle,
    requestTimeout: clientLimits.wholeRequest,
    frameworkErrors: (error, request, reply) => sendError(error, request, reply.headers(headers)),
    clientErrorHandler: handleClientError,
  });
  // Services select exactly the contract's fields, and the tests hold every reply to its contract.
  app.setSerializerCompiler(() => serialize);
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(headers);
    done();
  });
  app.decorate('context', context);
  acceptBurstsFirst(app);
  registerErrorHandler(app);
  readInput(app);
  limitSlowClients(app);
  await extend?.(app);
  await registerRateLimit(app, context);
  await serveSockets(app, context);
  requireSessions(app, context);

  for (const addRoutes of Object.values(routes))
    await app.register(async (scope) => addRoutes(scope, context));
  return app;
}
