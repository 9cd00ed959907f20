import { endpoint } from '@porchlight/common/contracts/endpoint';
import { instant } from '@porchlight/common/contracts/fields';
import { z } from 'zod';

/** How the local Billing reaches the dev server's store. */
export const storeApi = {
  entitlement: endpoint({
    method: 'GET',
    path: '/dev/store',
    summary: 'What the local store holds for me',
    response: z.object({
      entitlement: z.object({ kind: z.enum(['trial', 'paid']), endsAt: instant }).nullable(),
    }),
  }),
  startTrial: endpoint({
    method: 'POST',
    path: '/dev/store/trial',
    summary: 'Start a trial in the local store',
  }),
  purchase: endpoint({
    method: 'POST',
    path: '/dev/store/purchase',
    summary: 'Subscribe in the local store',
  }),
};
