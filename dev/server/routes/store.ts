import type { Context } from '@porchlight/backend/context';
import { serve } from '@porchlight/backend/routes/serve';
import { syncWithStore } from '@porchlight/backend/services/premium/status';
import { changeSubscription } from '@porchlight/backend/services/premium/subscriptions';
import { id } from '@porchlight/common/contracts/fields';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { storeApi } from '../../app/storeApi';
import type { StandIns } from '../standIns';

const premiumSwitch = z.object({ userId: id, on: z.union([z.boolean(), z.stringbool()]).default(false) });

export function storeRoutes(app: FastifyInstance, context: Context, { store }: StandIns): void {
  serve(app, storeApi.entitlement, async ({ viewer }) => ({
    entitlement: await store.entitlementOf(viewer.id),
  }));
  serve(app, storeApi.startTrial, async ({ viewer }) => store.startTrial(viewer.id));
  serve(app, storeApi.purchase, async ({ viewer }) => store.purchase(viewer.id));

  // A grant, unlike the store's memory, is still there after the dev server restarts.
  app.post('/dev/premium', { config: { open: true } }, async ({ body }, reply) => {
    const { userId, on } = premiumSwitch.parse(body);
    await changeSubscription(context, userId, (known) => ({ ...known, granted: on, grantedUntil: null }));
    store.refund(userId);
    await syncWithStore(context, userId);
    return reply.redirect('/dev', 303);
  });
}
