import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, space, TOUCH_SIZE } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { firstDayOf, monthOf } from '../../utils/days';

export function MonthHeading({ month }: { month: string }): ReactNode {
  return <Caption style={styles.heading}>{useDates().month(firstDayOf(month))}</Caption>;
}

/** The heading of a year's latest month, which also leads to that year's page. */
export function YearHeading({ groupId, month }: { groupId: string; month: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const year = month.slice(0, 4);
  return (
    <Row spread wrap>
      <MonthHeading month={month} />
      <Touchable onPress={() => navigation.navigate('Year', { groupId, year })} style={styles.link}>
        <Text variant="label" tone="accent">
          {t('year.title', { year })}
        </Text>
        <Icon icon={ChevronRight} size={16} tone="accent" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm, paddingBottom: 12 },
  link: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingBottom: space.xs,
    borderRadius: radius.sm,
  },
});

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
