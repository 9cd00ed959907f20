import formBody from '@fastify/formbody';
import type { Context } from '@porchlight/backend/context';
import type { FastifyInstance } from 'fastify';
import { clockRoutes } from './routes/clock';
import { demoLoginRoutes } from './routes/demoLogins';
import { pageRoutes } from './routes/page';
import { pushRoutes } from './routes/pushes';
import { storeRoutes } from './routes/store';
import type { StandIns } from './standIns';

/** The routes under /dev, through which the dev app and the dev page reach the stand-ins. */
export function addDevRoutes(app: FastifyInstance, context: Context, standIns: StandIns): void {
  void app.register(async (scope) => {
    await scope.register(formBody);
    for (const addRoutes of [clockRoutes, demoLoginRoutes, pageRoutes, pushRoutes, storeRoutes])
      addRoutes(scope, context, standIns);
  });
}
