import { availableParallelism } from 'node:os';
import { MINUTE, SECOND } from '@porchlight/common/durations';
import { ReusableChildProcess } from '../../lib/childProcess';
import { found, HttpError } from '../../lib/errors';
import { FairQueue } from '../../lib/queues';
import type { ImageVariants } from './files';
import type { ImageJob, ImageWorkerReply } from './imageWorker.process';

/** For all workers together. Each has an equal share. */
const MEMORY_BUDGET = 800e6;
const WORKERS = Math.min(availableParallelism(), 4);
const SHARE_BYTES = MEMORY_BUDGET / WORKERS;

const queue = new FairQueue({ budget: WORKERS });

/** The last to be used comes first, so that a quiet server runs one process. */
const idleWorkers = Array.from(
  { length: WORKERS },
  () =>
    new ReusableChildProcess<ImageWorkerReply>({
      beside: import.meta.url,
      name: 'imageWorker',
      heapMegabytes: 256,
      timeout: 2 * MINUTE,
      longestIdle: 20 * SECOND,
    }),
);

/** A photo that needs several shares of memory takes as many workers, and all but one are stopped. */
async function runInWorker(file: Buffer, shares: number): Promise<ImageWorkerReply['outcome']> {
  const taken = idleWorkers.splice(0, shares);
  const worker = found(taken[0]);
  for (const other of taken.slice(1)) other.stop();
  try {
    // The limits on pixels keep any one photo within the whole budget.
    const job: ImageJob = { file, maxBytes: shares < WORKERS ? shares * SHARE_BYTES : Infinity };
    const { outcome, restingBytes } = await worker.run(job);
    // Decoders give little memory back.
    if (restingBytes > SHARE_BYTES) worker.stop();
    return outcome;
  } finally {
    idleWorkers.unshift(...taken);
  }
}

/** Turns an uploaded file into its stored sizes, user by user. The file is read only when its turn has come. */
export async function processImage(
  userId: string,
  read: () => Promise<Buffer>,
  shares = 1,
): Promise<ImageVariants> {
  const outcome = await queue.run(userId, async () => runInWorker(await read(), shares), shares);
  if ('code' in outcome) throw new HttpError(outcome.status, outcome.code, outcome.details);
  if (!('neededBytes' in outcome)) return outcome;
  return processImage(userId, read, Math.min(Math.ceil(outcome.neededBytes / SHARE_BYTES), WORKERS));
}
