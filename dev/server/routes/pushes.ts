import type { Context } from '@porchlight/backend/context';
import { serve } from '@porchlight/backend/routes/serve';
import type { FastifyInstance } from 'fastify';
import { readPushLog } from '../../app/pushLogApi';
import type { StandIns } from '../standIns';

export function pushRoutes(app: FastifyInstance, _context: Context, { push: { pushes } }: StandIns): void {
  serve(app, readPushLog, async ({ viewer, query }) => ({
    next: pushes.length,
    pushes: pushes
      .slice(query.from ?? pushes.length)
      .filter(({ userId }) => userId === viewer.id)
      .map(({ text, batch }) => ({ text, path: batch.path })),
  }));
}
