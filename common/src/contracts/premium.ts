import { z } from 'zod';
import { endpoint } from './endpoint';
import { instant } from './fields';
import type { Topic } from './realtime';

export const plan = z.object({
  /** `granted` is premium given by whoever runs the server. */
  kind: z.enum(['free', 'trial', 'paid', 'granted']),
  /** Null when the plan has no end. */
  endsAt: instant.nullable(),
  renews: z.boolean(),
  trialUsed: z.boolean(),
});
export type PremiumStatus = z.infer<typeof plan>;

/** The data that reads differently with and without premium. */
export const premiumTopics: Topic[] = ['me', 'groups', 'members', 'profiles', 'flash', 'search'];

export const premiumApi = {
  get: endpoint({ method: 'GET', path: '/premium', summary: 'My plan', response: plan }),
  refresh: endpoint({
    method: 'POST',
    path: '/premium/refresh',
    summary: 'Have the server ask the store about my plan',
    response: plan,
  }),
};
