import { groupsApi } from '@porchlight/common/contracts/groups';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { createGroup, getGroup, joinGroup } from '../services/groups/groups';
import { listGroups } from '../services/groups/summaries';
import { serve } from './serve';

export function groupRoutes(app: FastifyInstance, context: Context): void {
  serve(app, groupsApi.list, ({ viewer, query }) => listGroups(context, viewer, query.cursor));
  serve(app, groupsApi.create, ({ viewer, body }) => createGroup(context, viewer, body));
  serve(app, groupsApi.get, ({ viewer, params }) => getGroup(context, viewer, params.id));
  serve(app, groupsApi.join, ({ viewer, body }) => joinGroup(context, viewer, body.inviteCode));
}
