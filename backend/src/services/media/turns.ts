import { mediaLimits } from '@porchlight/common/contracts/media';
import { Refusal } from '../refusal';
import { UserQueues } from '../UserQueues';

const RUNNING_PER_USER = 4;

const uploads = new UserQueues(RUNNING_PER_USER);

/** Runs a few of one user's uploads at a time, so that nobody fills the disk or holds up the others. */
export async function inTurn<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
  if (uploads.lengthOf(userId) >= mediaLimits.uploadsAtOnce) throw new Refusal(429, 'tooFast');
  return uploads.run(userId, work);
}
