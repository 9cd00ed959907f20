import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { answerParent } from '../childProcess';
import { Refusal } from '../refusal';
import { decodePhoto } from './darkroom/decode';
import { inspectPhoto } from './darkroom/inspect';
import { print } from './darkroom/print';
import type { Prints } from './files';

export interface ImageJob {
  file: Buffer;
  /** The memory that this process may take for it. */
  maxBytes: number;
}

type Outcome = Prints | Pick<Refusal, 'status' | 'code' | 'details'> | { neededBytes: number };

export interface DarkroomAnswer {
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
    return neededBytes > maxBytes ? { neededBytes } : await print(await decodePhoto(file, inspection));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, code: error.code, details: error.details };
  }
}

answerParent(async (job: ImageJob): Promise<DarkroomAnswer> => {
  const outcome = await outcomeOf(job);
  // Pixels lie outside the heap, so several photos' worth would pile up before V8 collected any.
  globalThis.gc?.();
  await setImmediate();
  return { outcome, restingBytes: process.memoryUsage.rss() };
});
