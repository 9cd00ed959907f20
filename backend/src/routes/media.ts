import multipart from '@fastify/multipart';
import { mediaApi } from '@porchlight/common/contracts/media';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { fetchPhoto } from '../services/media/fetch';
import { uploadPhoto } from '../services/media/upload';
import { arrivingFile } from './arrivingFile';
import { serve } from './serve';

export async function mediaRoutes(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(async (uploads) => {
    await uploads.register(multipart);
    serve(uploads, mediaApi.upload, ({ viewer, query }, _, request) =>
      uploadPhoto(context, viewer, query, arrivingFile(request)),
    );
  });
  serve(app, mediaApi.get, async ({ viewer, params, query }, reply) => {
    const { type, isFleeting, content } = await fetchPhoto(context, viewer, params.id, query.width);
    // The app keeps what it has seen in a cache that it can empty. No other may answer without asking.
    const caching = isFleeting ? 'private, no-store' : 'private, no-cache';
    return reply.type(type).header('cache-control', caching).send(content);
  });
}
