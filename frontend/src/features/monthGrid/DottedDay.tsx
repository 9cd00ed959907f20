import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { radius, TOUCH_SIZE } from '../../theme/scales';
import type { ShownEntry } from '../../utils/shownEntry';
import { DayDots } from './DayDots';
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
export const DottedDay = memo(function DottedDay({
  day,
  entries,
  role,
  chosen,
  isToday,
  disabled,
  onPress,
}: Props): ReactNode {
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
      {entries.length > 0 && <DayDots colours={entries.slice(0, MOST_DOTS).map(({ colour }) => colour)} />}
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  day: { flex: 1, height: TOUCH_SIZE, alignItems: 'center', paddingTop: 1, borderRadius: radius.sm },
});
