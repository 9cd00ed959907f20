import { HOUR, MINUTE } from '@porchlight/common/durations';
import type { Span } from '@porchlight/common/rules/clash';
import { clamp } from 'react-native-reanimated';
import type { ShownEntry } from '../../../utils/shownEntry';
import type { Grab, Point } from '../drag/DragTracker';
import { withSpan, type Move } from '../drag/useMoveEvent';
import { instantOf, offsetAt, wallOf, type Column, type Timeline } from './timelineLayout';

export const STEP = 15 * MINUTE;
/** So much of a block's end resizes it, unless that is over a third of the block. */
const GRIP_HEIGHT = 20;

/** An event's new times, or those of a new one. */
export type TimelineTarget = Move | { span: Span };

const snap = (offset: number, round = Math.round): number => round(offset / STEP) * STEP;

export function columnAt({ columns, labels, columnWidth }: Timeline, x: number): Column {
  return columns[clamp(Math.floor((x - labels) / columnWidth), 0, columns.length - 1)] as Column;
}

/** Keeps the length that it is drawn with. A series keeps its length by the wall clock, as the server counts it. */
function moved(entry: ShownEntry, source: Column, target: Column, by: number): ShownEntry {
  const [top, bottom] = [source.offsetOf(entry.from), source.offsetOf(entry.to)];
  const keepsHour = snap(by) === 0;
  if (keepsHour && source === target) return entry;
  const earliest = top < 0 ? snap(top - bottom + STEP) : 0;
  const offset = keepsHour ? top : clamp(snap(top + by), earliest, target.length - STEP);
  const from = target.instantAt(offset);
  const to = entry.repeats
    ? instantOf(wallOf(from) + wallOf(entry.to) - wallOf(entry.from))
    : target.instantAt(target.offsetOf(from) + bottom - top);
  return withSpan(entry, from, to > from ? to : from + entry.to - entry.from);
}

function resized(entry: ShownEntry, column: Column, by: number): ShownEntry {
  if (snap(by) === 0) return entry;
  const to = column.instantAt(Math.min(snap(column.offsetOf(entry.to) + by), column.length));
  return withSpan(entry, entry.from, Math.max(to, entry.from + STEP));
}

/** An hour, until the drag gives it another length. */
function created(column: Column, pressed: number, by: number): Span {
  const anchor = clamp(snap(pressed, Math.floor), 0, column.length - STEP);
  const end = clamp(snap(by) === 0 ? anchor + HOUR : snap(pressed + by), 0, column.length);
  const [top, bottom] = end > anchor ? [anchor, end] : [end, anchor + STEP];
  const from = column.instantAt(top);
  const to = column.instantAt(bottom);
  // A start that the clocks skip moves on, and may pass the end.
  return { from, to: to > from ? to : from + bottom - top };
}

/** An event's end resizes it, the rest of it moves it, and empty time makes a new one. */
export const grabOn =
  (timeline: Timeline, canMove: (entry: ShownEntry) => boolean): Grab<TimelineTarget> =>
  ({ x, y }, sideways) => {
    const column = columnAt(timeline, x);
    const pressed = offsetAt(timeline, y);
    const byOf = (point: Point): number => offsetAt(timeline, point.y) - pressed;
    const block = timeline.blocks.findLast(
      ({ box }) =>
        x >= box.left - 1 &&
        x <= box.left + box.width + 1 &&
        y >= box.top - 1 &&
        y <= box.top + box.height + 1,
    );
    if (!block) return sideways ? undefined : (point) => ({ span: created(column, pressed, byOf(point)) });

    const [entry, ...others] = block.entries;
    if (!entry || others.length > 0 || !canMove(entry)) return undefined;
    const { top, height } = block.box;
    const isOnEnd = entry.lastDay === column.day && y > top + height - Math.min(GRIP_HEIGHT, height / 3);
    return (point) => {
      const target = columnAt(timeline, point.x);
      const by = byOf(point);
      // A finger easily lands on a small block's end, so a drag to another day always moves it.
      return {
        entry,
        moved: isOnEnd && target === column ? resized(entry, column, by) : moved(entry, column, target, by),
      };
    };
  };
