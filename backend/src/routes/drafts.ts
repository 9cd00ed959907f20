import { draftsApi } from '@porchlight/common/contracts/drafts';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { getDraft, listDrafts, removeDraft, saveDraft } from '../services/drafts';
import { serve } from './serve';

export function draftRoutes(app: FastifyInstance, context: Context): void {
  serve(app, draftsApi.list, ({ viewer }) => listDrafts(context, viewer));
  serve(app, draftsApi.get, ({ viewer, params }) => getDraft(context, viewer, params.id));
  serve(app, draftsApi.save, ({ viewer, params, body }) => saveDraft(context, viewer, params.id, body));
  serve(app, draftsApi.remove, ({ viewer, params, query }) =>
    removeDraft(context, viewer, params.id, query.digest),
  );
}
