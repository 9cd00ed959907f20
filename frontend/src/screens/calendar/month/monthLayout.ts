import {
  layOutWeek,
  stretchBars,
  type DayRange,
  type TallBar,
} from '@porchlight/common/rules/calendarLayout';
import type { CalendarMonth } from '../../../services/calendar';
import { TOUCH_SIZE } from '../../../theme/scales';
import { onDay, onDays } from '../../../utils/days';
import type { ShownEntry } from '../../../utils/shownEntry';
import { roughEmsOf } from '../../../utils/text';
import type { Box } from '../drag/DragLabel';

export const NUMBER_HEIGHT = 31;
export const LANE_HEIGHT = 17;
export const BAR_FONT_SIZE = 11;
const COVER_LANES = { least: 2, most: 5 };

interface Item extends DayRange {
  entry: ShownEntry;
  isCover?: boolean;
}
export type MonthBar = TallBar<Item>;

type MonthContent = Pick<CalendarMonth, 'entries' | 'posts'>;

export interface GridSize {
  /** A row has one lane more, for a day's "+n" or else for its bars to grow into. */
  lanes: number;
  dayWidth: number;
  /** In a wide window, the rows fill its height. */
  rowHeight?: number;
}

export interface MonthRow {
  week: string[];
  top: number;
  bars: MonthBar[];
  /** Each day's entries, and how many of them have no bar. */
  entries: ShownEntry[][];
  leftOut: number[];
  hasPost: boolean[];
  height: number;
}

export const boxOfBar = ({ lane, lanes, column, length }: MonthBar, dayWidth: number): Box => ({
  top: NUMBER_HEIGHT + lane * LANE_HEIGHT,
  height: lanes * LANE_HEIGHT - 1,
  left: column * dayWidth + 1,
  width: length * dayWidth - 2,
});

const itemOf = (entry: ShownEntry): Item => ({ entry, firstDay: entry.firstDay, lastDay: entry.lastDay });

/**
 * A day's one-day entries. A cover leads them and stands for its entry, and those it has no room for are dropped.
 * The cover of a post that has no entry takes only room that is free.
 */
function itemsOn(day: string, entries: ShownEntry[], post: ShownEntry | undefined, lanes: number): Item[] {
  const short = entries.filter(({ firstDay, lastDay }) => firstDay === lastDay);
  const room = lanes + 1 - COVER_LANES.least - (entries.length - short.length);
  const covered =
    entries.find((entry) => entry.post?.cover && entry.firstDay === day) ?? (short.length <= room && post);
  if (!covered) return short.slice(0, lanes).map(itemOf);
  const others = short.filter((entry) => entry !== covered);
  const kept = others.length <= room ? others : others.slice(0, Math.max(0, room - 1));
  return [{ entry: covered, firstDay: day, lastDay: day, isCover: true }, ...kept.map(itemOf)];
}

function layOutRow(week: string[], top: number, month: MonthContent, size: GridSize): MonthRow {
  const entries = onDays(month.entries, week);
  const byDay = week.map((day) => ({ day, own: onDay(entries, day), post: onDay(month.posts, day)[0] }));
  const hasCover = byDay.some(({ own, post }) => post || own.some((entry) => entry.post?.cover));
  const lanes = hasCover ? Math.max(size.lanes, COVER_LANES.least) : size.lanes;
  const items = [
    ...entries.filter(({ firstDay, lastDay }) => firstDay !== lastDay).map(itemOf),
    ...byDay.flatMap(({ day, own, post }) => itemsOn(day, own, post, lanes)),
  ];
  const placed = layOutWeek(week, items, lanes).bars;
  const drawn = placed.map(({ item }) => item).filter(({ entry }) => entry.kind !== 'post');
  const leftOut = byDay.map(
    ({ day, own }) => own.length - new Set(onDay(drawn, day).map(({ entry }) => entry)).size,
  );

  // On a short phone, the chosen day's entries need the room that a quiet week can spare.
  const rowLanes = lanes > 1 || leftOut.some(Boolean) ? lanes + 1 : lanes;
  const fits = (text: string): boolean => roughEmsOf(text) * BAR_FONT_SIZE <= size.dayWidth - 8;
  const lanesWanted = ({ isCover, entry: { title } }: Item): number => {
    if (isCover) return Math.min(COVER_LANES.most, Math.round(size.dayWidth / LANE_HEIGHT));
    // A first word that would be split reads better cut short. Japanese and Korean may break anywhere.
    const [firstWord = ''] = title.split(/[\s\u2e80-\uffff]/, 1);
    return !fits(title) && fits(firstWord) ? 2 : 1;
  };
  return {
    week,
    top,
    bars: stretchBars(
      placed,
      leftOut.map((count) => (count ? lanes : rowLanes)),
      lanesWanted,
    ),
    entries: byDay.map(({ own }) => own),
    leftOut,
    hasPost: byDay.map(({ own, post }) => !!post || own.some(({ hasStory }) => hasStory)),
    height: Math.max(
      size.rowHeight ?? TOUCH_SIZE,
      NUMBER_HEIGHT + rowLanes * LANE_HEIGHT + (size.rowHeight ? 0 : 3),
    ),
  };
}

export function layOutMonth(weeks: string[][], month: MonthContent, size: GridSize): MonthRow[] {
  let top = 0;
  return weeks.map((week) => {
    const row = layOutRow(week, top, month, size);
    top += row.height;
    return row;
  });
}
