import { Semaphore } from 'async-mutex';
import pLimit, { type LimitFunction } from 'p-limit';
import { HttpError } from './errors';

interface FairQueueOptions {
  /** The total cost that may run at once: a number of jobs, or for example megabytes. */
  budget: number;
  /** How much of the budget one user may hold. All of it, unless given. */
  budgetPerUser?: number;
  /** With this many jobs running or waiting, a user's next is refused with 429. */
  maxJobsPerUser?: number;
}

interface UserState {
  share: Semaphore;
  /** Lets one job at a time into the shared line, which makes that line a round robin. */
  line: LimitFunction;
  length: number;
}

/** Shares a budget of this server user by user: a job waits for one turn of each busy user at most. */
export class FairQueue {
  private readonly users = new Map<string, UserState>();
  private readonly shared: Semaphore;
  private readonly budgetPerUser: number;
  private readonly maxJobsPerUser: number;

  constructor({ budget, budgetPerUser = budget, maxJobsPerUser = Infinity }: FairQueueOptions) {
    this.shared = new Semaphore(budget);
    this.budgetPerUser = Math.min(budgetPerUser, budget);
    this.maxJobsPerUser = maxJobsPerUser;
  }

  /** Running and waiting. */
  lengthOf(userId: string): number {
    return this.users.get(userId)?.length ?? 0;
  }

  /** Call it outside any transaction. A cost above a user's whole share counts as that share. */
  async run<Result>(userId: string, work: () => Promise<Result>, cost = 1): Promise<Result> {
    if (this.lengthOf(userId) >= this.maxJobsPerUser) throw new HttpError(429, 'tooFast');
    const weight = Math.min(Math.max(Math.ceil(cost), 1), this.budgetPerUser);
    const user = this.users.get(userId) ?? {
      share: new Semaphore(this.budgetPerUser),
      line: pLimit(1),
      length: 0,
    };
    this.users.set(userId, user);
    user.length += 1;
    try {
      return await user.share.runExclusive(async () => {
        const [, release] = await user.line(() => this.shared.acquire(weight));
        try {
          return await work();
        } finally {
          release();
        }
      }, weight);
    } finally {
      user.length -= 1;
      if (!user.length) this.users.delete(userId);
    }
  }
}

/** Runs only so much of each user's work at a time, on this server. */
export class UserQueues {
  private readonly queues = new Map<string, { run: LimitFunction; length: number }>();

  /** With `maxLength` jobs running or waiting, a user's next is refused with 429. */
  constructor(
    private readonly atOnce: number,
    private readonly maxLength = Infinity,
  ) {}

  /** Running and waiting. */
  lengthOf(userId: string): number {
    return this.queues.get(userId)?.length ?? 0;
  }

  async run<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    if (this.lengthOf(userId) >= this.maxLength) throw new HttpError(429, 'tooFast');
    const queue = this.queues.get(userId) ?? { run: pLimit(this.atOnce), length: 0 };
    this.queues.set(userId, queue);
    queue.length += 1;
    try {
      return await queue.run(work);
    } finally {
      queue.length -= 1;
      if (!queue.length) this.queues.delete(userId);
    }
  }

  /** For work that is not one call, such as a generator's. Gives the function that ends the turn. */
  acquire(userId: string): Promise<() => void> {
    return new Promise((resolve, reject) => {
      this.run(userId, () => new Promise<void>((release) => resolve(release))).catch(reject);
    });
  }
}
