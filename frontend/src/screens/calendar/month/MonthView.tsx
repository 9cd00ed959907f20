import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../../contexts/device';
import { WeekdayLetters } from '../../../features/monthGrid/WeekdayLetters';
import { useMonth } from '../../../services/calendar';
import { TOUCH_SIZE } from '../../../theme/scales';
import { monthOf, weeksOf } from '../../../utils/days';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { Swipeable } from '../Swipeable';
import { TODAY_BUTTON_ROOM } from '../TodayButton';
import { useFilters } from '../useFilters';
import { ChosenDayEntries } from './ChosenDayEntries';
import { WeekRow } from './WeekRow';

interface Props {
  day: string;
  onChoose(day: string): void;
  onStep(months: number): void;
  onWrite(entry: ShownEntry): void;
}

/** The window heights from which one more lane of bars still leaves room for the chosen day below. */
const LANE_THRESHOLDS = [0, 700, 920];

export function MonthView({ day, onChoose, onStep, onWrite }: Props): ReactNode {
  const firstWeekday = useDevice().firstWeekday();
  const { width, height } = useWindowDimensions();
  const now = useNow();
  const month = monthOf(day);
  const mine = useMonth(month);
  const passes = useFilters();
  const entries = useMemo(() => mine.entries.filter(passes), [mine.entries, passes]);
  const weeks = useMemo(() => weeksOf(month, firstWeekday), [month, firstWeekday]);
  // The grid answers first, and the list below follows it.
  const listed = useDeferredValue(useMemo(() => ({ day, month: mine }), [day, mine]));

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Swipeable onSwipe={onStep}>
        <View
          role="radiogroup"
          style={{ paddingHorizontal: Math.max(0, Math.min(12, (width - 7 * TOUCH_SIZE) / 2)) }}
        >
          <WeekdayLetters firstWeekday={firstWeekday} />
          {weeks.map((week, row) => (
            // Keys are places, so another month redraws these views instead of making new ones.
            <WeekRow
              key={row}
              week={week}
              month={month}
              entries={entries}
              lanes={LANE_THRESHOLDS.filter((least) => height >= least).length}
              chosen={week.includes(day) ? day : undefined}
              now={now}
              onChoose={onChoose}
            />
          ))}
        </View>
      </Swipeable>
      <ChosenDayEntries {...listed} now={now} onWrite={onWrite} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: TODAY_BUTTON_ROOM } });
