import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useDates } from '../../utils/dates';
import { weekOf } from '../../utils/days';

const ANY_DAY = '2024-01-10';

export function WeekdayLetters({ firstWeekday }: { firstWeekday: number }): ReactNode {
  const dates = useDates();
  return (
    <View aria-hidden style={styles.row}>
      {weekOf(ANY_DAY, firstWeekday).map((day) => (
        <Text
          key={day}
          variant="meta"
          centred
          selectable={false}
          maxFontSizeMultiplier={1.3}
          style={styles.letter}
        >
          {dates.weekdayLetter(day)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', paddingBottom: 2 }, letter: { flex: 1 } });
