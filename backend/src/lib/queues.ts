import { Mutex, Semaphore } from 'async-mutex';
import { HttpError } from './errors';

interface FairQueueOptions {
  /** The total cost that may run at once: a number of jobs, or for example megabytes. Unlimited, unless given. */
  budget?: number;
  /** How much one user may hold. The whole budget unless given, or without one a single job. */
  budgetPerUser?: number;
  /** With this many jobs running or waiting, a user's next is refused with 429. */
  maxJobsPerUser?: number;
}

interface UserState {
  share: Semaphore;
  /** Lets one job at a time into the shared line, which makes that line a round robin. */
  line: Mutex;
  length: number;
}

/** Shares a budget of this server user by user: a job waits for one turn of each busy user at most. */
export class FairQueue {
  private readonly users = new Map<string, UserState>();
  private readonly shared?: Semaphore;
  private readonly budgetPerUser: number;
  private readonly maxJobsPerUser: number;

  constructor({ budget, budgetPerUser = budget ?? 1, maxJobsPerUser = Infinity }: FairQueueOptions) {
    if (budget) this.shared = new Semaphore(budget);
    this.budgetPerUser = Math.min(budgetPerUser, budget ?? Infinity);
    this.maxJobsPerUser = maxJobsPerUser;
  }

  /** Running and waiting. */
  lengthOf(userId: string): number {
    return this.users.get(userId)?.length ?? 0;
  }

  /** Call it outside any transaction. A cost above a user's whole share counts as that share. */
  async run<Result>(userId: string, work: () => Promise<Result>, cost = 1): Promise<Result> {
    if (this.lengthOf(userId) >= this.maxJobsPerUser) throw new HttpError(429, 'tooFast');
    const { shared, budgetPerUser } = this;
    const weight = Math.min(Math.max(Math.ceil(cost), 1), budgetPerUser);
    const user = this.users.get(userId) ?? {
      share: new Semaphore(budgetPerUser),
      line: new Mutex(),
      length: 0,
    };
    this.users.set(userId, user);
    user.length += 1;
    await user.share.acquire(weight);
    if (shared) await user.line.runExclusive(() => shared.acquire(weight));
    try {
      return await work();
    } finally {
      shared?.release(weight);
      user.share.release(weight);
      user.length -= 1;
      if (!user.length) this.users.delete(userId);
    }
  }

  /** For work that is not one call, such as a generator's. Gives the function that ends the turn. */
  acquire(userId: string): Promise<() => void> {
    return new Promise((resolve, reject) => {
      this.run(userId, () => new Promise<void>((release) => resolve(release))).catch(reject);
    });
  }
}
