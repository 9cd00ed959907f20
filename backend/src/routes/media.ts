import multipart from '@fastify/multipart';
import { mediaApi, mediaLimits } from '@porchlight/common/contracts/media';
import { MINUTE } from '@porchlight/common/durations';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { HttpError, invalidField } from '../lib/errors';
import { fetchPhoto } from '../services/media/fetch';
import { uploadPhoto, type IncomingFile } from '../services/media/upload';
import { serve } from './serve';

const FORM_OVERHEAD_BYTES = 64 * 1024;
const IDLE_TIMEOUT = MINUTE;
const formLimits = { fileSize: mediaLimits.bytes, files: 1, fields: 10, fieldSize: 1024 };

const tooLarge = (): HttpError => new HttpError(413, 'photoTooLarge', { limit: mediaLimits.megabytes });

/** The multipart field `file`. Nothing is read until its chunks are asked for. */
function incomingFile(request: FastifyRequest): IncomingFile {
  const { socket, headers } = request;

  function checkStillWanted(): void {
    if (socket.destroyed) throw new HttpError(400, 'unreadable');
  }

  async function* chunks(): AsyncIterable<Uint8Array> {
    checkStillWanted();
    if (Number(headers['content-length']) > mediaLimits.bytes + FORM_OVERHEAD_BYTES) throw tooLarge();
    const idleTimer = setTimeout(() => socket.destroy(), IDLE_TIMEOUT);
    try {
      const part = await request.file({ limits: formLimits });
      if (part?.fieldname !== 'file') throw invalidField('file', 'required');
      part.file.once('limit', () => part.file.destroy(tooLarge()));
      for await (const chunk of part.file) {
        idleTimer.refresh();
        yield chunk;
      }
    } catch (error) {
      throw error instanceof HttpError ? error : new HttpError(400, 'unreadable');
    } finally {
      clearTimeout(idleTimer);
      // A sender that is stuck writing the rest would never read the answer.
      request.raw.unpipe().resume();
    }
  }

  return { chunks, checkStillWanted };
}

export async function mediaRoutes(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(async (uploads) => {
    await uploads.register(multipart);
    serve(uploads, mediaApi.upload, ({ viewer, query }, _, request) =>
      uploadPhoto(context, viewer, query, incomingFile(request)),
    );
  });
  serve(app, mediaApi.get, async ({ viewer, params, query }, reply) => {
    const { type, isEphemeral, content } = await fetchPhoto(context, viewer, params.id, query.width);
    // The app keeps what it has seen in a cache that it can empty. No other may answer without asking.
    const caching = isEphemeral ? 'private, no-store' : 'private, no-cache';
    return reply.type(type).header('cache-control', caching).send(content);
  });
}
