import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../contexts/palette';
import { entryInks } from '../../theme/entryInks';
import { radius, TOUCH_SIZE } from '../../theme/scales';
import type { ShownEntry } from '../../utils/shownEntry';
import { dayLabel } from './dayLabel';
import { DayNumber } from './DayNumber';

interface Props {
  day: string;
  entries: ShownEntry[];
  role: 'checkbox' | 'radio';
  chosen: boolean;
  isToday: boolean;
  disabled?: boolean;
  onPress(day: string): void;
}

const MOST_DOTS = 3;

/** A day to choose, with a dot for each of its first few entries. */
export function DottedDay({ day, entries, role, chosen, isToday, disabled, onPress }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      role={role}
      label={dayLabel(day, entries.length)}
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPress(day)}
      style={styles.day}
    >
      <DayNumber day={day} size="large" chosen={chosen} isToday={isToday} />
      <View style={styles.dots}>
        {entries.slice(0, MOST_DOTS).map(({ key, colour }) => (
          <View key={key} style={[styles.dot, { backgroundColor: entryInks(palette, colour).mark }]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, height: TOUCH_SIZE, alignItems: 'center', paddingTop: 1, borderRadius: radius.sm },
  dots: { flexDirection: 'row', gap: 3, marginTop: 2 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
});
