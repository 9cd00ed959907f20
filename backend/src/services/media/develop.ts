import { MINUTE, SECOND } from '@porchlight/common/durations';
import pLimit from 'p-limit';
import { KeptChildProcess } from '../keptChildProcess';
import { Refusal } from '../refusal';
import type { DarkroomAnswer } from './darkroom.process';
import type { Prints } from './files';

/** Decoders give little memory back, so a process that has grown past this is replaced. */
const MOST_RESTING_BYTES = 400e6;

const oneAtATime = pLimit(1);

const darkroom = new KeptChildProcess<DarkroomAnswer>({
  beside: import.meta.url,
  name: 'darkroom',
  heapMegabytes: 256,
  timeout: 2 * MINUTE,
  longestIdle: 20 * SECOND,
});

async function develop(file: Buffer): Promise<Prints> {
  const { outcome, restingBytes } = await darkroom.run(file);
  if (outcome === 'needsFreshProcess' || restingBytes > MOST_RESTING_BYTES) darkroom.stop();
  if (outcome === 'needsFreshProcess') return develop(file);
  if ('code' in outcome) throw new Refusal(outcome.status, outcome.code, outcome.details);
  return outcome;
}

/** Turns an uploaded file into its stored sizes. The file is read only when its turn has come. */
export const developPhoto = (read: () => Promise<Buffer>): Promise<Prints> =>
  oneAtATime(async () => develop(await read()));
