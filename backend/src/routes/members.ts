import { membersApi } from '@porchlight/common/contracts/members';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { listMembers } from '../services/groups/members';
import { serve } from './serve';

export function memberRoutes(app: FastifyInstance, context: Context): void {
  serve(app, membersApi.list, ({ viewer, params }) => listMembers(context, viewer, params.id));
}
