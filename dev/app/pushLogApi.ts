import { endpoint } from '@porchlight/common/contracts/endpoint';
import { z } from 'zod';

export const readPushLog = endpoint({
  method: 'GET',
  path: '/dev/pushes',
  summary: 'My pushes from a place in the log on, and the place to ask from next',
  query: z.object({ from: z.coerce.number().int().min(0).optional() }),
  response: z.object({ next: z.int(), pushes: z.array(z.object({ text: z.string(), path: z.string() })) }),
});
