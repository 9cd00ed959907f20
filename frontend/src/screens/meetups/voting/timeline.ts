import { HOUR } from '@porchlight/common/durations';
import type { Span } from '@porchlight/common/rules/clash';
import dayjs from 'dayjs';

export interface Timeline extends Span {
  /** Whole hours. Each is the middle of an equal share of the width. */
  ticks: number[];
}

/** A stretch of the day with the option in its middle, and at least an hour to either side. */
export function timelineAround(option: Span, tickCount: number): Timeline {
  const hourBefore = dayjs(option.from - HOUR)
    .startOf('hour')
    .valueOf();
  const hoursNeeded = Math.ceil((option.to + HOUR - hourBefore) / HOUR);
  const step = Math.ceil(hoursNeeded / (tickCount - 1));
  const first = hourBefore - Math.ceil((step * (tickCount - 1) - hoursNeeded) / 2) * HOUR;
  const at = (index: number): number => first + index * step * HOUR;
  return {
    from: at(-0.5),
    to: at(tickCount - 0.5),
    ticks: Array.from({ length: tickCount }, (_, index) => at(index)),
  };
}

/** How much time two spans share. Below zero, it is the gap between them. */
export const overlapOf = (a: Span, b: Span): number => Math.min(a.to, b.to) - Math.max(a.from, b.from);

/** Where a moment falls, from 0 to 1. */
export const shareOf = (moment: number, { from, to }: Span): number =>
  Math.min(1, Math.max(0, (moment - from) / (to - from)));
