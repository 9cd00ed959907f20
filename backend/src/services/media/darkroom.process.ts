import sharp from 'sharp';
import { answerParent } from '../childProcess';
import { Refusal } from '../refusal';
import { decodePhoto } from './darkroom/decode';
import { inspectPhoto } from './darkroom/inspect';
import { print } from './darkroom/print';
import type { Prints } from './files';

type Outcome = Prints | Pick<Refusal, 'status' | 'code' | 'details'> | 'needsFreshProcess';

export interface DarkroomAnswer {
  outcome: Outcome;
  restingBytes: number;
}

/** A decode that would take this process further starts in a new one. */
const MOST_BYTES = 650e6;

let isFresh = true;
sharp.cache(false);

async function outcomeOf(file: Buffer): Promise<Outcome> {
  try {
    const inspection = await inspectPhoto(file);
    if (!isFresh && process.memoryUsage.rss() + inspection.heldBytes > MOST_BYTES) return 'needsFreshProcess';
    isFresh = false;
    return await print(await decodePhoto(file, inspection.header));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, code: error.code, details: error.details };
  }
}

answerParent(async (file: Buffer): Promise<DarkroomAnswer> => ({
  outcome: await outcomeOf(file),
  restingBytes: process.memoryUsage.rss(),
}));
