import type { Endpoint } from '@porchlight/common/contracts/endpoint';
import { FairQueue } from '../lib/queues';

/** What one user may have in flight on this server. The rest waits in memory, and past a limit gets 429. */
const queues = {
  read: new FairQueue({ budgetPerUser: 8, maxJobsPerUser: 2000 }),
  write: new FairQueue({ budgetPerUser: 2, maxJobsPerUser: 1000 }),
  /** A download that is made as it goes, which takes memory and processor time. */
  export: new FairQueue({ budgetPerUser: 2, maxJobsPerUser: 20 }),
  /** Counts until the client has taken the whole file. */
  download: new FairQueue({ budgetPerUser: 64, maxJobsPerUser: 2000 }),
  /** The service has a queue of its own. */
  queued: undefined,
};

export type RequestCost = keyof typeof queues;

export function defaultCostOf({ method, takes, gives }: Endpoint): RequestCost {
  if (takes) return 'queued';
  if (gives) return 'download';
  return method === 'GET' ? 'read' : 'write';
}

export const runAtCost = <Result>(
  cost: RequestCost,
  userId: string,
  work: () => Promise<Result>,
): Promise<Result> => queues[cost]?.run(userId, work) ?? work();
