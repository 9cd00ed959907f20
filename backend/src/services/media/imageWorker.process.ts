import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { handleParentMessages } from '../../lib/childProcess';
import { HttpError } from '../../lib/errors';
import type { ImageVariants } from './files';
import { decodePhoto } from './imageWorker/decode';
import { encodeVariants } from './imageWorker/encode';
import { inspectPhoto } from './imageWorker/inspect';

export interface ImageJob {
  file: Buffer;
  /** The memory that this process may take for it. */
  maxBytes: number;
}

type Outcome = ImageVariants | Pick<HttpError, 'status' | 'code' | 'details'> | { neededBytes: number };

export interface ImageWorkerReply {
  outcome: Outcome;
  restingBytes: number;
}

/** Node, the libraries, and the stored sizes while they are made. */
const BASE_BYTES = 120e6;

sharp.cache(false);

async function outcomeOf({ file, maxBytes }: ImageJob): Promise<Outcome> {
  try {
    const inspection = await inspectPhoto(file);
    const neededBytes = BASE_BYTES + file.length + inspection.heldBytes;
    return neededBytes > maxBytes
      ? { neededBytes }
      : await encodeVariants(await decodePhoto(file, inspection));
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return { status: error.status, code: error.code, details: error.details };
  }
}

handleParentMessages(async (job: ImageJob): Promise<ImageWorkerReply> => {
  const outcome = await outcomeOf(job);
  // Pixels lie outside the heap, so several photos' worth would pile up before V8 collected any.
  globalThis.gc?.();
  await setImmediate();
  return { outcome, restingBytes: process.memoryUsage.rss() };
});
