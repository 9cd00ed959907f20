import { mediaLimits } from '@porchlight/common/contracts/media';
import pLimit, { type LimitFunction } from 'p-limit';
import { Refusal } from '../refusal';

const RUNNING_PER_USER = 4;

const lines = new Map<string, { run: LimitFunction; length: number }>();

/** Runs a few of one user's uploads at a time, so that nobody fills the disk or holds up the others. */
export async function inTurn<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
  const line = lines.get(userId) ?? { run: pLimit(RUNNING_PER_USER), length: 0 };
  if (line.length >= mediaLimits.uploadsAtOnce) throw new Refusal(429, 'tooFast');
  lines.set(userId, line);
  line.length += 1;
  try {
    return await line.run(work);
  } finally {
    line.length -= 1;
    if (!line.length) lines.delete(userId);
  }
}
