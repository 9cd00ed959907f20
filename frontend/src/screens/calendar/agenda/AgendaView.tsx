import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { List } from '../../../components/List';
import { Text } from '../../../components/Text';
import { useMonths } from '../../../services/calendar';
import { COLUMN_WIDTH, space } from '../../../theme/scales';
import { dayOf, useDates } from '../../../utils/dates';
import { addDays, addMonths, canShow, firstDayOf, monthOf } from '../../../utils/days';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { useFilters } from '../FilterSheet';
import { useOpenEntry } from '../useOpenEntry';
import { AgendaLine } from './AgendaLine';
import { agendaOf } from './agendaRows';

interface Props {
  /** Read once: give the list a new key to start it elsewhere. */
  startDay: string;
  onJump(day: string): void;
  /** Reports the month at the top of the list. */
  onReach(month: string): void;
  onWrite(entry: ShownEntry): void;
}

/** After so many free months in a row, it looks further only when asked. */
const LOOK_AHEAD = 6;

const viewability = { minimumViewTime: 50, itemVisiblePercentThreshold: 50 };

export function AgendaView({ startDay, onJump, onReach, onWrite }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow();
  const today = dayOf(now);
  const passes = useFilters();
  const open = useOpenEntry(onWrite);
  const [from] = useState(startDay);
  const [count, setCount] = useState(2);
  const months = useMonths(
    Array.from({ length: count }, (_, index) => addMonths(monthOf(from), index)).filter(canShow),
  );
  const { rows, freeMonths } = useMemo(
    () => agendaOf(months, { from, today, passes }),
    [months, from, today, passes],
  );
  // Free months add no rows, so the list's end cannot be what asks for more.
  if (freeMonths > 0 && freeMonths < LOOK_AHEAD && count === months.length)
    setCount(count + LOOK_AHEAD - freeMonths);
  const lastMonth = addMonths(monthOf(from), months.length - 1);
  const margin = Math.max(0, (useWindowDimensions().width - COLUMN_WIDTH) / 2);
  const earlier = firstDayOf(monthOf(addDays(from, -1)));

  return (
    <List
      data={rows}
      extraData={now}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <AgendaLine row={item} now={now} onOpen={open} />}
      viewabilityConfig={viewability}
      onViewableItemsChanged={({ viewableItems: [top] }) => top?.item && onReach(monthOf(top.item.day))}
      onEndReachedThreshold={0.6}
      onEndReached={() =>
        freeMonths === 0 && months.every(({ known }) => known) && setCount(months.length + 1)
      }
      contentContainerStyle={{ paddingHorizontal: margin + space.gutter }}
      ListFooterComponent={
        freeMonths >= LOOK_AHEAD ? (
          <View style={styles.end}>
            <Text variant="meta" centred>
              {t('calendar.agenda.end', {
                date: dates.date(addDays(firstDayOf(addMonths(lastMonth, 1)), -1)),
              })}
            </Text>
            <Button
              compact
              variant="plain"
              icon={ChevronDown}
              label={t('calendar.agenda.later')}
              onPress={() => setCount(months.length + LOOK_AHEAD)}
            />
          </View>
        ) : undefined
      }
      ListHeaderComponent={
        <Button
          compact
          variant="plain"
          icon={ChevronUp}
          label={t('calendar.agenda.earlier')}
          disabled={!canShow(earlier)}
          onPress={() => onJump(earlier)}
          style={styles.earlier}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ earlier: { marginBottom: -space.sm }, end: { paddingTop: space.md } });
