import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { List } from '../../../components/List';
import { useMonths } from '../../../services/calendar';
import { space } from '../../../theme/scales';
import { dayOf } from '../../../utils/dates';
import { addDays, addMonths, canShow, firstDayOf, monthOf } from '../../../utils/days';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { useFilters } from '../FilterChips';
import { useOpenEntry } from '../useOpenEntry';
import { AgendaLine } from './AgendaLine';
import { rowsOfMonth } from './agendaRows';

interface Props {
  /** Read once: give the list a new key to start it elsewhere. */
  startDay: string;
  onJump(day: string): void;
  /** Reports the month at the top of the list. */
  onReach(month: string): void;
  onWrite(entry: ShownEntry): void;
}

const viewability = { minimumViewTime: 50, itemVisiblePercentThreshold: 50 };

export function AgendaView({ startDay, onJump, onReach, onWrite }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const today = dayOf(now);
  const passes = useFilters();
  const open = useOpenEntry(onWrite);
  const [from] = useState(startDay);
  const [count, setCount] = useState(2);
  const months = useMonths(
    Array.from({ length: count }, (_, index) => addMonths(monthOf(from), index)).filter(canShow),
  );
  const rows = useMemo(
    () =>
      months.flatMap((month, index) =>
        rowsOfMonth(addMonths(monthOf(from), index), month, { from, today, passes }),
      ),
    [months, from, today, passes],
  );
  const earlier = firstDayOf(monthOf(addDays(from, -1)));

  return (
    <List
      data={rows}
      extraData={now}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <AgendaLine row={item} now={now} onOpen={open} onWrite={onWrite} />}
      viewabilityConfig={viewability}
      onViewableItemsChanged={({ viewableItems: [top] }) => top?.item && onReach(monthOf(top.item.day))}
      onEndReachedThreshold={0.6}
      onEndReached={() => months.at(-1)?.known && setCount(months.length + 1)}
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

const styles = StyleSheet.create({ earlier: { marginBottom: -space.sm } });
