import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../../contexts/device';
import { WeekdayLetters } from '../../../features/monthGrid/WeekdayLetters';
import { space, TOUCH_SIZE } from '../../../theme/scales';
import { usePainted } from '../../../utils/afterPaint';
import { addMonths, canShow, monthOf } from '../../../utils/days';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { Swipeable } from '../Swipeable';
import { ChosenDayEntries } from './ChosenDayEntries';
import { MonthGrid } from './MonthGrid';

interface Props {
  day: string;
  shown: boolean;
  onChoose(day: string): void;
  onStep(months: number): void;
  onWrite(entry: ShownEntry): void;
}

/** The window heights from which one more lane of bars still leaves room for the chosen day below. */
const LANE_THRESHOLDS = [0, 700, 920];

/** Three grids take the months in turn. Those either side are drawn ahead, so a step has only to show one. */
function useGrids(month: string, shown: boolean): [grid: number, month: string][] {
  // Out of sight they would only slow the way back.
  const painted = usePainted(useIsFocused() && shown && month);
  const ready = painted ? [-1, 0, 1].map((step) => addMonths(painted, step)).filter(canShow) : [];
  return [...new Map([...ready, month].map((one) => [Number(one.slice(5)) % 3, one]))].sort(
    ([a], [b]) => a - b,
  );
}

export const MonthView = memo(function MonthView({
  day,
  shown,
  onChoose,
  onStep,
  onWrite,
}: Props): ReactNode {
  const firstWeekday = useDevice().firstWeekday();
  const { width, height } = useWindowDimensions();
  const now = useNow();
  const grids = useGrids(monthOf(day), shown);
  // The grid answers first, and the list below follows it.
  const listed = useDeferredValue(day);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Swipeable onSwipe={onStep}>
        <View style={{ marginHorizontal: Math.max(0, Math.min(12, (width - 7 * TOUCH_SIZE) / 2)) }}>
          <WeekdayLetters firstWeekday={firstWeekday} />
          {grids.map(([grid, month]) => (
            <MonthGrid
              key={grid}
              month={month}
              firstWeekday={firstWeekday}
              chosen={month === monthOf(day) ? day : undefined}
              lanes={LANE_THRESHOLDS.filter((least) => height >= least).length}
              now={now}
              onChoose={onChoose}
            />
          ))}
        </View>
      </Swipeable>
      <ChosenDayEntries day={listed} now={now} onWrite={onWrite} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({ content: { paddingBottom: space.md } });
