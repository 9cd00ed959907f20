import { z } from 'zod';
import { endpoint } from './endpoint';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answers when the database does',
  open: true,
  response: z.object({ ok: z.literal(true) }),
});
