import { limits } from '@porchlight/common/limits';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from './context';
import { FaultsOnly } from './log';
import { acceptBurstsFirst } from './plugins/connectionBursts';
import { answerBrokenRequest, answerError, answerErrors } from './plugins/errors';
import { securityHeaders } from './plugins/headers';
import { readInput } from './plugins/input';
import { limitPace } from './plugins/pace';
import { requireSessions } from './plugins/signedIn';
import { limitSlowClients, patience } from './plugins/slowClients';
import { serveSockets } from './realtime/socketRoute';
import * as routes from './routes';
import { trustedProxies } from './settings';

/** Adds an entry point's own pages or hooks, ahead of the API's routes. */
export type Extension = (app: FastifyInstance) => Promise<void> | void;

export async function buildApp(context: Context, extend?: Extension): Promise<FastifyInstance> {
  const log: FastifyBaseLogger = context.log;
  const headers = securityHeaders(context.settings);
  const app = Fastify({
    loggerInstance: log,
    childLoggerFactory: () => log,
    logController: new FaultsOnly(),
    exposeHeadRoutes: false,
    bodyLimit: limits.jsonBodyBytes,
    trustProxy: trustedProxies(context.settings) ?? false,
    http: { headersTimeout: patience.headers },
    connectionTimeout: patience.silence,
    requestTimeout: patience.wholeRequest,
    frameworkErrors: (error, request, reply) => answerError(error, request, reply.headers(headers)),
    clientErrorHandler: answerBrokenRequest,
  });
  // Services select exactly the contract's fields, and the tests hold every reply to its contract.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(headers);
    done();
  });
  app.decorate('context', context);
  acceptBurstsFirst(app);
  answerErrors(app);
  readInput(app);
  limitSlowClients(app);
  await extend?.(app);
  await limitPace(app, context);
  await serveSockets(app, context);
  requireSessions(app, context);

  for (const addRoutes of Object.values(routes))
    await app.register(async (scope) => addRoutes(scope, context));
  return app;
}
