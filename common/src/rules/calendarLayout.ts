import type { Span } from './clash';

/** One item, or several that had no room to stand side by side. */
interface Pile<Item> extends Span {
  items: Item[];
}

/** `left` and `width` are shares of the day's width. */
interface Block<Item> extends Pile<Item> {
  left: number;
  width: number;
}

/** Splits spans into runs that hang together by overlap, each as columns in which nothing overlaps. */
function clustersOf<Item extends Span>(items: Item[]): Item[][][] {
  const clusters: Item[][][] = [];
  let columns: Item[][] = [];
  let clusterEnd = -Infinity;
  for (const item of [...items].sort((a, b) => a.from - b.from || b.to - a.to)) {
    if (item.from >= clusterEnd) clusters.push((columns = []));
    const free = columns.find((column) => (column.at(-1)?.to ?? 0) <= item.from);
    if (free) free.push(item);
    else columns.push([item]);
    clusterEnd = Math.max(clusterEnd, item.to);
  }
  return clusters;
}

const pileOf = <Item extends Span>(items: Item[]): Pile<Item> => ({
  items: items.sort((a, b) => a.from - b.from),
  from: Math.min(...items.map(({ from }) => from)),
  to: Math.max(...items.map(({ to }) => to)),
});

/** The last column that fits also takes those beyond it, piling up whatever overlaps there. */
function narrowedTo<Item extends Span>(most: number, columns: Item[][]): Pile<Item>[][] {
  const singles = columns.slice(0, most - 1).map((column) => column.map((item) => pileOf([item])));
  const piles = clustersOf(columns.slice(most - 1).flat()).map((cluster) => pileOf(cluster.flat()));
  return piles.length ? [...singles, piles] : singles;
}

/** Sets overlapping spans side by side. Each widens over the columns beside it that are free for its whole time. */
export function layOutOverlaps<Item extends Span>(items: Item[], maxColumns: number): Block<Item>[] {
  return clustersOf(items)
    .map((columns) => narrowedTo(maxColumns, columns))
    .flatMap((columns) =>
      columns.flatMap((column, place) =>
        column.map((pile) => {
          const blocked = columns.findIndex(
            (others, index) =>
              index > place && others.some(({ from, to }) => from < pile.to && pile.from < to),
          );
          const reach = blocked < 0 ? columns.length : blocked;
          return { ...pile, left: place / columns.length, width: (reach - place) / columns.length };
        }),
      ),
    )
    .sort((a, b) => a.from - b.from);
}

/** Dates as YYYY-MM-DD, both inclusive. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

interface Bar<Item> {
  item: Item;
  lane: number;
  column: number;
  length: number;
}

interface WeekBars<Item> {
  bars: Bar<Item>[];
  /** For each day, how many of its items found no lane. */
  leftOut: number[];
}

/** Gives each item one lane across its days of the week. Longer ones choose first, so that spans stay whole. */
export function layOutWeek<Item extends DayRange>(
  week: string[],
  items: Item[],
  lanes: number,
): WeekBars<Item> {
  const [opening = '', closing = ''] = [week[0], week.at(-1)];
  const stretches = items
    .filter(({ firstDay, lastDay }) => firstDay <= closing && opening <= lastDay)
    .map((item) => ({
      item,
      column: week.findIndex((day) => day >= item.firstDay),
      length: week.filter((day) => day >= item.firstDay && day <= item.lastDay).length,
    }))
    .sort((a, b) => b.length - a.length);

  const bars: Bar<Item>[] = [];
  let leftOut = week.map(() => 0);
  const taken = Array.from({ length: lanes }, () => week.map(() => false));
  for (const stretch of stretches) {
    const [first, end] = [stretch.column, stretch.column + stretch.length];
    const lane = taken.findIndex((days) => !days.slice(first, end).includes(true));
    taken[lane]?.fill(true, first, end);
    if (lane >= 0) bars.push({ ...stretch, lane });
    else leftOut = leftOut.map((count, column) => (column >= first && column < end ? count + 1 : count));
  }
  return { bars, leftOut };
}

export interface TallBar<Item> extends Bar<Item> {
  lanes: number;
}

/**
 * Grows one-day bars, from the top, towards the lanes that they want. They push the day's later bars down,
 * but no longer bar, and stay within the day's `room` in lanes.
 */
export function stretchBars<Item>(
  placed: Bar<Item>[],
  room: number[],
  lanesWanted: (item: Item) => number,
): TallBar<Item>[] {
  const bars = placed.map((bar) => ({ ...bar, lanes: 1 })).sort((a, b) => a.lane - b.lane);
  room.forEach((lanes, day) => {
    const own = bars.filter(({ column, length }) => column <= day && day < column + length);
    own.forEach((bar, place) => {
      if (bar.length > 1) return;
      const floor = own.slice(place).find(({ length }) => length > 1)?.lane ?? lanes;
      const pushed = own.slice(place + 1).filter(({ lane }) => lane < floor);
      bar.lanes = Math.min(lanesWanted(bar.item), floor - bar.lane - pushed.length);
      pushed.forEach((other, index) => (other.lane = bar.lane + bar.lanes + index));
    });
  });
  return bars;
}
