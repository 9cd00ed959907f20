import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/Text';
import { space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { firstDayOf, monthOf } from '../../utils/days';

export function MonthHeading({ month }: { month: string }): ReactNode {
  return <Caption style={styles.heading}>{useDates().month(firstDayOf(month))}</Caption>;
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm, paddingBottom: 12 } });

interface Run<Item> {
  key: string;
  items: Item[];
}

/** Gathers neighbours that share a key. */
function runsOf<Item>(items: Item[], keyOf: (item: Item) => string): Run<Item>[] {
  const runs: Run<Item>[] = [];
  for (const item of items) {
    const key = keyOf(item);
    const last = runs.at(-1);
    if (last?.key === key) last.items.push(item);
    else runs.push({ key, items: [item] });
  }
  return runs;
}

/** Each run's key is its month, as YYYY-MM. */
export const byMonth = <Item extends { date: string }>(items: Item[]): Run<Item>[] =>
  runsOf(items, ({ date }) => monthOf(date));
