import { endpoint } from '@porchlight/common/contracts/endpoint';
import { byId, id } from '@porchlight/common/contracts/fields';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { z } from 'zod';

export const DEMO_DOMAIN = 'demo.porchlight.test';

export const demoLoginsApi = {
  list: endpoint({
    method: 'GET',
    path: '/dev/logins',
    summary: 'The demo accounts, oldest first',
    open: true,
    response: z.array(z.object({ id, name: z.string() })),
  }),
  enter: endpoint({
    method: 'POST',
    path: '/dev/logins/:id',
    summary: 'Sign in to a demo account',
    open: true,
    params: byId,
    response: signInApi.verify.response,
  }),
};
