import { flashApi } from '@porchlight/common/contracts/flash';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { listFlashByUploader, listFlashForPosts, listFlashPhotos } from '../services/flash/lists';
import { getQuota } from '../services/flash/quota';
import { markFlashSeen } from '../services/flash/readMarker';
import { allowPosts, keepFlashPhoto, removeFlashPhoto } from '../services/flash/sharing';
import { serve } from './serve';

export function flashRoutes(app: FastifyInstance, context: Context): void {
  serve(app, flashApi.list, ({ viewer, query }) => listFlashPhotos(context, viewer, query));
  serve(app, flashApi.grid, ({ viewer, query }) => listFlashByUploader(context, viewer, query));
  serve(app, flashApi.forPosts, ({ viewer, query }) => listFlashForPosts(context, viewer, query));
  serve(app, flashApi.quota, ({ viewer }) => getQuota(context, viewer));
  serve(app, flashApi.markSeen, ({ viewer, body }) => markFlashSeen(context, viewer, body));
  serve(app, flashApi.keep, ({ viewer, params, body }) =>
    keepFlashPhoto(context, viewer, params.id, body.id),
  );
  serve(app, flashApi.allowPosts, ({ viewer, params, body }) =>
    allowPosts(context, viewer, params.id, body.allowsPosts),
  );
  serve(app, flashApi.remove, ({ viewer, params }) => removeFlashPhoto(context, viewer, params.id));
}
