import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../contexts/device';
import { DottedDay } from '../../../features/monthGrid/DottedDay';
import { WeekdayLetters } from '../../../features/monthGrid/WeekdayLetters';
import { onDay, useToday, weekOf } from '../../../utils/days';
import type { ShownEntry } from '../../../utils/shownEntry';
import { Swipeable } from '../Swipeable';
import { unlessSwiped } from '../swipeGuard';

interface Props {
  day: string;
  entries: ShownEntry[];
  onChoose(day: string): void;
  onStep(days: number): void;
}

export function WeekStrip({ day: chosen, entries, onChoose, onStep }: Props): ReactNode {
  const firstWeekday = useDevice().firstWeekday();
  const today = useToday();
  const stepWeeks = useCallback((weeks: number) => onStep(weeks * 7), [onStep]);
  return (
    <Swipeable onSwipe={stepWeeks}>
      <View style={styles.strip}>
        <WeekdayLetters firstWeekday={firstWeekday} />
        <View role="radiogroup" style={styles.days}>
          {weekOf(chosen, firstWeekday).map((day, column) => (
            <DottedDay
              key={column}
              role="radio"
              day={day}
              entries={onDay(entries, day)}
              chosen={day === chosen}
              isToday={day === today}
              onPress={unlessSwiped(onChoose)}
            />
          ))}
        </View>
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: 6 }, days: { flexDirection: 'row' } });
