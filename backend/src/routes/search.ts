import { searchApi } from '@porchlight/common/contracts/search';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { search } from '../services/search/search';
import { serve } from './serve';

export function searchRoutes(app: FastifyInstance, context: Context): void {
  serve(app, searchApi.search, ({ viewer, body, query }) => search(context, viewer, body, query.cursor));
}
