import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { themedStyles } from '../../contexts/palette';
import { faces } from '../../theme/scales';
import { dateFormats } from '../../utils/dates';
import { numberOf } from '../../utils/days';

interface Props {
  day: string;
  size: keyof typeof sizes;
  chosen?: boolean;
  isToday: boolean;
  faint?: boolean;
}

const RING = 1.5;

const disc = (width: number, fontSize: number): TextStyle => ({
  width,
  height: width,
  borderRadius: width / 2,
  lineHeight: width - 2 * RING,
  fontSize,
});
const sizes = StyleSheet.create({ small: disc(26, 14.5), large: disc(32, 16) });

/** A day's number: ringed for today, and on a disc when chosen. It is a single view, as a grid has up to 42. */
export function DayNumber({ day, size, chosen, isToday, faint }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Text
      allowFontScaling={false}
      selectable={false}
      style={[
        styles.number,
        faint && styles.faint,
        isToday && styles.today,
        chosen && (isToday ? styles.chosenToday : styles.chosen),
        sizes[size],
      ]}
    >
      {numberOf(day)}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  number: {
    fontFamily: faces.regular,
    color: palette.text,
    textAlign: 'center',
    borderWidth: RING,
    borderColor: 'transparent',
  },
  faint: { color: palette.muted },
  today: { fontFamily: faces.bold, color: palette.accent, borderColor: palette.accent },
  chosen: {
    fontFamily: faces.bold,
    color: palette.ground,
    backgroundColor: palette.text,
    overflow: 'hidden',
  },
  chosenToday: { color: palette.onAccent, backgroundColor: palette.accent, overflow: 'hidden' },
}));

/** What a screen reader says of a day. */
export function dayLabel(day: string, count: number, t: TFunction): string {
  const date = dateFormats().longDay(day);
  return count ? `${date}, ${t('calendar.entries', { count })}` : date;
}
