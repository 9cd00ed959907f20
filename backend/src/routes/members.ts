import { membersApi } from '@porchlight/common/contracts/members';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { listMembers, makeOwner, removeMember } from '../services/groups/members';
import { serve } from './serve';

export function memberRoutes(app: FastifyInstance, context: Context): void {
  serve(app, membersApi.list, ({ viewer, params }) => listMembers(context, viewer, params.id));
  serve(app, membersApi.remove, ({ viewer, params }) =>
    removeMember(context, viewer, params.id, params.userId),
  );
  serve(app, membersApi.makeOwner, ({ viewer, params, body }) =>
    makeOwner(context, viewer, params.id, body.userId),
  );
}
