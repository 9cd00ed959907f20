import type { Span } from './clash';

/** `left` and `width` are shares of the day's width. */
interface Block<Item> {
  item: Item;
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

/** Sets overlapping spans side by side. Each widens over the columns beside it that are free for its whole time. */
export function layOutOverlaps<Item extends Span>(items: Item[]): Block<Item>[] {
  return clustersOf(items)
    .flatMap((columns) =>
      columns.flatMap((column, place) =>
        column.map((item) => {
          const blocked = columns.findIndex(
            (others, index) =>
              index > place && others.some(({ from, to }) => from < item.to && item.from < to),
          );
          const reach = blocked < 0 ? columns.length : blocked;
          return { item, left: place / columns.length, width: (reach - place) / columns.length };
        }),
      ),
    )
    .sort((a, b) => a.item.from - b.item.from);
}
