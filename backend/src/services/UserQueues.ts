import pLimit, { type LimitFunction } from 'p-limit';

/** Runs only so much of each user's work at a time, on this server. */
export class UserQueues {
  private readonly queues = new Map<string, { run: LimitFunction; length: number }>();

  constructor(private readonly atOnce: number) {}

  /** Running and waiting. */
  lengthOf(userId: string): number {
    return this.queues.get(userId)?.length ?? 0;
  }

  async run<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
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
}
