import { meApi } from '@porchlight/common/contracts/me';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { deleteAccount } from '../services/accountDeletion';
import { getUser, updateUser } from '../services/users';
import { serve } from './serve';

export function meRoutes(app: FastifyInstance, context: Context): void {
  serve(app, meApi.get, ({ viewer }) => getUser(context, viewer.id));
  serve(app, meApi.update, ({ viewer, body }) => updateUser(context, viewer, body));
  serve(app, meApi.delete, ({ viewer, query }) => deleteAccount(context, viewer, query));
}
