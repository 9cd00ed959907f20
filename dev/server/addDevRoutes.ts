import formBody from '@fastify/formbody';
import type { Context } from '@porchlight/backend/context';
import type { FastifyInstance } from 'fastify';
import * as routes from './routes';
import type { StandIns } from './standIns';

/** The routes under /dev, through which the dev app and the dev page reach the stand-ins. */
export function addDevRoutes(app: FastifyInstance, context: Context, standIns: StandIns): void {
  void app.register(async (scope) => {
    await scope.register(formBody);
    for (const addRoutes of Object.values(routes)) addRoutes(scope, context, standIns);
  });
}
