import { commentsApi } from '@porchlight/common/contracts/comments';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { addComment, listComments, markCommentsSeen, removeComment } from '../services/comments';
import { serve } from './serve';

export function commentRoutes(app: FastifyInstance, context: Context): void {
  serve(app, commentsApi.create, ({ viewer, body }) => addComment(context, viewer, body));
  serve(app, commentsApi.list, ({ viewer, query }) => listComments(context, viewer, query));
  serve(app, commentsApi.markSeen, ({ viewer, body }) => markCommentsSeen(context, viewer, body));
  serve(app, commentsApi.remove, ({ viewer, params }) => removeComment(context, viewer, params.id));
}
