import { memo, useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../../contexts/device';
import { WeekdayLetters } from '../../../features/monthGrid/WeekdayLetters';
import { space, TOUCH_SIZE } from '../../../theme/scales';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { Swipeable } from '../Swipeable';
import { ChosenDayEntries } from './ChosenDayEntries';
import { MonthGrids } from './MonthGrids';

interface Props {
  day: string;
  shown: boolean;
  onChoose(day: string): void;
  onStep(months: number): void;
  onWrite(entry: ShownEntry): void;
}

/** The window heights from which one more lane of bars still leaves room for the chosen day below. */
const LANE_THRESHOLDS = [0, 700, 920];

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
  // The grid answers first, and the list below follows it.
  const listed = useDeferredValue(day);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Swipeable onSwipe={onStep}>
        <View style={{ marginHorizontal: Math.max(0, Math.min(12, (width - 7 * TOUCH_SIZE) / 2)) }}>
          <WeekdayLetters firstWeekday={firstWeekday} />
          <MonthGrids
            day={day}
            shown={shown}
            firstWeekday={firstWeekday}
            lanes={LANE_THRESHOLDS.filter((least) => height >= least).length}
            now={now}
            onChoose={onChoose}
          />
        </View>
      </Swipeable>
      <ChosenDayEntries day={listed} now={now} onWrite={onWrite} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({ content: { paddingBottom: space.md } });
