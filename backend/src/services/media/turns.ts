import { mediaLimits } from '@porchlight/common/contracts/media';
import { UserQueues } from '../UserQueues';

const RUNNING_PER_USER = 4;

const uploads = new UserQueues(RUNNING_PER_USER, mediaLimits.uploadsAtOnce);

/** Runs a few of one user's uploads at a time, so that nobody fills the disk or holds up the others. */
export const inTurn = <Result>(userId: string, work: () => Promise<Result>): Promise<Result> =>
  uploads.run(userId, work);
