import { MINUTE } from '@porchlight/common/durations';

/** Counts what each caller does on this server, and starts afresh every minute. */
export class MinuteTally {
  private readonly counts = new Map<string, number>();
  private startedAt = 0;

  get isEmpty(): boolean {
    if (this.counts.size > 0 && performance.now() - this.startedAt >= MINUTE) this.counts.clear();
    return this.counts.size === 0;
  }

  of(caller: string): number {
    return this.isEmpty ? 0 : (this.counts.get(caller) ?? 0);
  }

  /** Gives the caller's new count. */
  add(caller: string): number {
    if (this.isEmpty) this.startedAt = performance.now();
    const count = (this.counts.get(caller) ?? 0) + 1;
    this.counts.set(caller, count);
    return count;
  }
}
