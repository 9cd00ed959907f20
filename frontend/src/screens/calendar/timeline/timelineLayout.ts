import { DAY, HOUR, MINUTE } from '@porchlight/common/durations';
import { layOutOverlaps } from '@porchlight/common/rules/calendarLayout';
import type { Span } from '@porchlight/common/rules/clash';
import dayjs from 'dayjs';
import { fillsDay } from '../../../features/calendar/entryLabels';
import { COLUMN_WIDTH, space, TOUCH_SIZE } from '../../../theme/scales';
import { onDay, spanOfDay } from '../../../utils/days';
import type { ShownEntry } from '../../../utils/shownEntry';
import type { Box } from '../drag/DragLabel';

/** Between two blocks. */
const SEAM = 2;
/** A shorter entry is drawn this long. */
const SHORTEST_BLOCK = 30 * MINUTE;

/** A day's blocks take a thumb. A week's are smaller, so that a phone shows it from morning to evening. */
export const measures = {
  day: { labels: 62, margin: space.gutter, hour: 56, narrowest: 56, lowest: TOUCH_SIZE },
  week: { labels: 42, margin: space.xs, hour: 40, narrowest: 40, lowest: 18 },
};

/** An instant as this device's clock shows it, counted as if no clock ever changed. */
export const wallOf = (instant: number): number => instant - new Date(instant).getTimezoneOffset() * MINUTE;
export const instantOf = (wall: number): number => dayjs(new Date(wall).toISOString().slice(0, -1)).valueOf();

/** One day's hours. An offset is in milliseconds from its top. */
export interface Column {
  day: string;
  left: number;
  length: number;
  offsetOf(instant: number): number;
  instantAt(offset: number): number;
}

/** A day by itself shows elapsed time, so it has 23 or 25 rows when the clocks change. */
function elapsedColumn(day: string, left: number): Column {
  const { from, to } = spanOfDay(day);
  return {
    day,
    left,
    length: to - from,
    offsetOf: (instant) => instant - from,
    instantAt: (offset) => from + offset,
  };
}

/** A week's days share their rows, so they go by the clock on the wall. */
function wallColumn(day: string, left: number): Column {
  const top = Date.parse(day);
  return {
    day,
    left,
    length: DAY,
    offsetOf: (instant) => wallOf(instant) - top,
    instantAt: (offset) => instantOf(top + offset),
  };
}

/** One entry, or several that had no room to stand side by side. */
export interface Block {
  column: Column;
  entries: ShownEntry[];
  box: Box;
}

export interface Timeline {
  columns: Column[];
  width: number;
  columnWidth: number;
  hourHeight: number;
  labels: number;
  margin: number;
  blocks: Block[];
}

type Scale = Pick<Timeline, 'hourHeight' | 'columnWidth'>;

/** Room for the first hour's label. */
export const TOP_PADDING = space.md;

export const topOf = ({ hourHeight }: Scale, offset: number): number =>
  TOP_PADDING + (offset / HOUR) * hourHeight;
export const offsetAt = ({ hourHeight }: Scale, y: number): number => ((y - TOP_PADDING) / hourHeight) * HOUR;

function offsetsOf(column: Column, span: Span, shortest = SHORTEST_BLOCK): Span {
  const from = Math.min(Math.max(column.offsetOf(span.from), 0), column.length - shortest);
  return { from, to: Math.max(Math.min(column.offsetOf(span.to), column.length), from + shortest) };
}

const boxAt = (scale: Scale, column: Column, { from, to }: Span, left = 0, width = 1): Box => ({
  top: topOf(scale, from) + SEAM / 2,
  height: ((to - from) / HOUR) * scale.hourHeight - SEAM,
  left: column.left + left * scale.columnWidth + SEAM / 2,
  width: width * scale.columnWidth - SEAM,
});

/** A span's part of a column, across its whole width. */
export const boxOf = (scale: Scale, column: Column, span: Span, shortest: number): Box =>
  boxAt(scale, column, offsetsOf(column, span, shortest));

type Placed = Span & { left: number; width: number };

/** In a narrow column, a block lies over those beside it that began early enough to keep their titles clear. */
function cascaded(block: Placed, all: Placed[]): Placed {
  const beside = all.filter(({ from, to }) => from < block.to && block.from < to);
  const liesOver = beside.every(({ left, from }) => left >= block.left || from + HOUR <= block.from);
  const liesUnder = beside.every(({ left, from }) => left <= block.left || from >= block.from + HOUR);
  const left = liesOver ? block.left / 3 : block.left;
  return { ...block, left, width: (liesUnder ? 1 : block.left + block.width) - left };
}

/** Lays out one day or seven. Hours grow until the shortest block can be hit: stretching only it would fake an overlap. */
export function layOutTimeline(days: string[], entries: ShownEntry[], width: number): Timeline {
  const isWeek = days.length > 1;
  const { margin, hour, narrowest, lowest } = measures[isWeek ? 'week' : 'day'];
  const { labels } = measures[isWeek && width < COLUMN_WIDTH ? 'week' : 'day'];
  const columnWidth = (width - labels - margin) / days.length;
  const columns = days.map((day, place) =>
    (isWeek ? wallColumn : elapsedColumn)(day, labels + place * columnWidth),
  );
  const timed = columns.map((column) => ({
    column,
    spans: onDay(entries, column.day)
      .filter((entry) => (isWeek ? !isLong(entry) : !fillsDay(entry, column.day)))
      .map((entry) => ({ entry, ...offsetsOf(column, entry) })),
  }));
  const hourHeight = timed
    .flatMap(({ spans }) => spans)
    .reduce(
      (height, { from, to }) => Math.max(height, Math.ceil(((lowest + SEAM) * HOUR) / (to - from))),
      hour,
    );
  const sideBySide = Math.max(2, Math.floor(columnWidth / (narrowest + SEAM)));
  const blocks = timed.flatMap(({ column, spans }) =>
    layOutOverlaps(spans, sideBySide).map((block, _, all) => {
      const { left, width: share } = isWeek ? cascaded(block, all) : block;
      const box = boxAt({ hourHeight, columnWidth }, column, block, left, share);
      return { column, entries: block.items.map(({ entry }) => entry), box };
    }),
  );
  return { columns, width, columnWidth, hourHeight, labels, margin, blocks };
}

/** A week draws such an entry as one bar above its hours. */
export const isLong = ({ allDay, from, to }: ShownEntry): boolean => allDay || to - from >= DAY;
