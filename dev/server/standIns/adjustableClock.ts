import type { Clock } from '@porchlight/backend/context';

/** Runs at real speed, some way ahead of or behind real time. */
export class AdjustableClock implements Clock {
  constructor(public offset = 0) {}

  now(): Date {
    return new Date(Date.now() + this.offset);
  }

  advance(milliseconds: number): void {
    this.offset += milliseconds;
  }

  set(moment: Date | string): void {
    this.offset = new Date(moment).getTime() - Date.now();
  }
}
