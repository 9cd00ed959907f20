import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../contexts/palette';
import { entryInks } from '../../theme/entryInks';
import { radius, TOUCH_SIZE } from '../../theme/scales';
import type { ShownEntry } from '../../utils/shownEntry';
import { dayLabel, DayNumber } from './DayNumber';

function DayDots({ colours, isAside }: { colours: string[]; isAside: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View style={isAside ? styles.dotsAside : styles.dots}>
      {colours.map((colour, place) => (
        <View key={place} style={[styles.dot, { backgroundColor: entryInks(palette, colour).mark }]} />
      ))}
    </View>
  );
}

/** A word or two under a day's number. */
export interface DayNote {
  text: string;
  /** The same in full, for screen readers. */
  label: string;
  isStrong: boolean;
}

interface Props {
  day: string;
  entries: ShownEntry[];
  role: 'checkbox' | 'radio';
  chosen: boolean;
  isToday: boolean;
  /** Set on a day inside a range of several. */
  band?: { starts: boolean; ends: boolean };
  /** Null for a day without one, among days that have. */
  note?: DayNote | null;
  disabled?: boolean;
  onPress(day: string): void;
}

const MAX_DOTS = 3;

/** A day to choose, with a dot for each of its first few entries. */
export const DottedDay = memo(function DottedDay({
  day,
  entries,
  role,
  chosen,
  isToday,
  band,
  note,
  disabled,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { accent, accentWash } = usePalette();
  return (
    <Touchable
      role={role}
      label={dayLabel(day, entries.length, t) + (note ? `, ${note.label}` : '')}
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPress(day)}
      style={[
        styles.day,
        note !== undefined && styles.withNote,
        band && [
          styles.band,
          { backgroundColor: accentWash, borderColor: accent, paddingTop: note === undefined ? 0 : 2 },
          !band.starts && styles.joinsPrevious,
          !band.ends && styles.joinsNext,
        ],
      ]}
    >
      <DayNumber day={day} size={note === undefined ? 'large' : 'small'} chosen={chosen} isToday={isToday} />
      {note && (
        <Text
          variant={note.isStrong ? 'tag' : 'meta'}
          tone={note.isStrong ? 'good' : 'muted'}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.note}
        >
          {note.text}
        </Text>
      )}
      {entries.length > 0 && (
        <DayDots
          isAside={note !== undefined}
          colours={entries.slice(0, MAX_DOTS).map(({ colour }) => colour)}
        />
      )}
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  day: { flex: 1, height: TOUCH_SIZE, alignItems: 'center', paddingTop: 1, borderRadius: radius.sm },
  // A note must stand nearer to its own number than to next week's.
  withNote: { height: 48, marginBottom: 4, paddingTop: 3 },
  band: { borderWidth: 1 },
  joinsPrevious: { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  joinsNext: { borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  dots: { flexDirection: 'row', gap: 3, marginTop: 2 },
  dotsAside: { position: 'absolute', top: 6, left: '50%', marginLeft: 14, gap: 2 },
  note: { marginTop: 1, fontSize: 10.5, lineHeight: 12 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
});
