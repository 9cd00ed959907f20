interface Run<Item> {
  key: string;
  items: Item[];
}

/** Gathers neighbours that share a key. */
export function runsOf<Item>(items: Item[], keyOf: (item: Item, index: number) => string): Run<Item>[] {
  const runs: Run<Item>[] = [];
  items.forEach((item, index) => {
    const key = keyOf(item, index);
    const last = runs.at(-1);
    if (last?.key === key) last.items.push(item);
    else runs.push({ key, items: [item] });
  });
  return runs;
}

/** Each run's key is its month, as YYYY-MM. */
export const byMonth = <Item extends { date: string }>(items: Item[]): Run<Item>[] =>
  runsOf(items, ({ date }) => date.slice(0, 7));
