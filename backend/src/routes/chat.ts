import { chatApi } from '@porchlight/common/contracts/chat';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { listMessages } from '../services/chat/history';
import { markRead } from '../services/chat/readMarkers';
import { sendMessage } from '../services/chat/sending';
import { serve } from './serve';

export function chatRoutes(app: FastifyInstance, context: Context): void {
  serve(app, chatApi.list, ({ viewer, params, query }) => listMessages(context, viewer, params.id, query));
  serve(app, chatApi.send, ({ viewer, params, body }) => sendMessage(context, viewer, params.id, body));
  serve(app, chatApi.markRead, ({ viewer, params, body }) =>
    markRead(context, viewer, params.id, body.sequence),
  );
}
