import type {} from '@fastify/websocket';
import type { Context } from '@porchlight/backend/context';
import { catchUp } from '@porchlight/backend/tasks/worker';
import { closeCodes } from '@porchlight/common/contracts/realtime';
import { MINUTE } from '@porchlight/common/durations';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { StandIns } from '../standIns';

const step = z.object({ minutes: z.coerce.number().int().min(1).max(1_000_000) });

export function clockRoutes(app: FastifyInstance, context: Context, { clock }: StandIns): void {
  app.post('/dev/clock', { config: { open: true } }, async ({ body }, reply) => {
    clock.advance(step.parse(body).minutes * MINUTE);
    await catchUp(context);
    // Reconnecting tells open apps the new time.
    for (const socket of app.websocketServer.clients) socket.close(closeCodes.tryAgain);
    return reply.redirect('/dev', 303);
  });
}
