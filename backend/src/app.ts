import type {} from '@fastify/swagger';
import { limits } from '@porchlight/common/limits';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { answerErrors } from './plugins/errors';
import { limitPace } from './plugins/pace';
import { requireSessions } from './plugins/signedIn';
import { serveSockets } from './realtime/socketRoute';
import * as routes from './routes';

const apiHeaders = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
};

/** Adds an entry point's own pages or hooks, ahead of the API's routes. */
export type Extension = (app: FastifyInstance) => Promise<void> | void;

export async function buildApp(context: Context, extend?: Extension): Promise<FastifyInstance> {
  const log: FastifyBaseLogger = context.log;
  const app = Fastify({
    loggerInstance: log,
    childLoggerFactory: () => log,
    logController: new LogController({ disableRequestLogging: true }),
    exposeHeadRoutes: false,
    bodyLimit: limits.jsonBodyBytes,
    trustProxy: context.settings.TRUST_PROXY ?? false,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Services select exactly the contract's fields, and the tests hold every reply to its contract.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(apiHeaders);
    done();
  });
  answerErrors(app);
  await extend?.(app);
  await serveSockets(app, context);
  requireSessions(app, context);
  await limitPace(app, context.settings);

  for (const addRoutes of Object.values(routes))
    await app.register(async (scope) => addRoutes(scope, context));
  return app;
}
