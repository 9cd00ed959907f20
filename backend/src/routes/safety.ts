import { blocksApi, reportsApi } from '@porchlight/common/contracts/safety';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { blockUser, listBlocked, unblockUser } from '../services/blocks';
import { createReport } from '../services/reports/reporting';
import { serve } from './serve';

export function safetyRoutes(app: FastifyInstance, context: Context): void {
  serve(app, reportsApi.create, ({ viewer, body }) => createReport(context, viewer, body));
  serve(app, blocksApi.list, ({ viewer }) => listBlocked(context, viewer));
  serve(app, blocksApi.block, ({ viewer, params }) => blockUser(context, viewer, params.userId));
  serve(app, blocksApi.unblock, ({ viewer, params }) => unblockUser(context, viewer, params.userId));
}
