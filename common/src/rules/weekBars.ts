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
