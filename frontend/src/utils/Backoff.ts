import { SECOND } from '@porchlight/common/durations';

/** Schedules one retry at a time, each about twice as late as the last. */
export class Backoff {
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly longestWait = 10 * SECOND) {}

  schedule(retry: () => void): void {
    const wait = this.longestWait * Math.min(1, 2 ** (this.failures++ - 4));
    clearTimeout(this.timer);
    // Spread out, so that a server that comes back is not met by everyone at once.
    this.timer = setTimeout(retry, wait * (0.5 + Math.random() / 2));
  }

  /** Drops the waiting retry, and starts again from the shortest wait. */
  reset(): void {
    clearTimeout(this.timer);
    this.failures = 0;
  }
}
