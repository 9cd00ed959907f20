import pLimit, { type LimitFunction } from 'p-limit';
import { Refusal } from './refusal';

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
    if (this.lengthOf(userId) >= this.maxLength) throw new Refusal(429, 'tooFast');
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
