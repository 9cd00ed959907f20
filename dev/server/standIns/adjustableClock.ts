import type { Clock } from '@porchlight/backend/context';

/** Runs at real speed, some way ahead of or behind real time. */
export class AdjustableClock implements Clock {
  offset = 0;
  onChange?: () => void;

  now(): Date {
    return new Date(Date.now() + this.offset);
  }

  advance(milliseconds: number): void {
    this.offset += milliseconds;
    this.onChange?.();
  }

  set(moment: Date | string): void {
    this.advance(new Date(moment).getTime() - this.now().getTime());
  }

  reset(): void {
    this.advance(-this.offset);
  }
}
