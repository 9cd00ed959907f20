import { mediaLimits } from '@porchlight/common/contracts/media';
import { MINUTE } from '@porchlight/common/durations';
import type { FastifyRequest } from 'fastify';
import type { ArrivingFile } from '../services/media/upload';
import { Refusal, refusedField } from '../services/refusal';

const FORM_OVERHEAD_BYTES = 64 * 1024;
const LONGEST_SILENCE = MINUTE;
const formLimits = { fileSize: mediaLimits.bytes, files: 1, fields: 10, fieldSize: 1024 };

const tooLarge = (): Refusal => new Refusal(413, 'photoTooLarge', { limit: mediaLimits.megabytes });

/** The multipart field `file`. Nothing is read until its chunks are asked for. */
export function arrivingFile(request: FastifyRequest): ArrivingFile {
  const { socket, headers } = request;

  function checkStillWanted(): void {
    if (socket.destroyed) throw new Refusal(400, 'unreadable');
  }

  async function* chunks(): AsyncIterable<Uint8Array> {
    checkStillWanted();
    if (Number(headers['content-length']) > mediaLimits.bytes + FORM_OVERHEAD_BYTES) throw tooLarge();
    const silence = setTimeout(() => socket.destroy(), LONGEST_SILENCE);
    try {
      const part = await request.file({ limits: formLimits });
      if (part?.fieldname !== 'file') throw refusedField('file', 'required');
      part.file.once('limit', () => part.file.destroy(tooLarge()));
      for await (const chunk of part.file) {
        silence.refresh();
        yield chunk;
      }
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal(400, 'unreadable');
    } finally {
      clearTimeout(silence);
      // A sender that is stuck writing the rest would never read the answer.
      request.raw.unpipe().resume();
    }
  }

  return { chunks, checkStillWanted };
}
