import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePalette } from '../../../contexts/palette';
import { useWords } from '../../../contexts/words';
import { factsOnDay } from '../../../features/calendarEntries/entryWords';
import { paintOf } from '../../../theme/entryInks';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';
import type { ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/words';
import { LABEL_WIDTH } from './hourScale';

interface Props {
  day: string;
  entries: ShownEntry[];
  now: number;
  onOpen(entry: ShownEntry): void;
}

export function AllDayRow({ day, entries, now, onOpen }: Props): ReactNode {
  const { t } = useWords();
  const palette = usePalette();
  if (!entries.length) return null;
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Text kind="meta" allowFontScaling={false} style={styles.labelText}>
          {t('calendar.allDay')}
        </Text>
      </View>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.entries}>
        {entries.map((entry) => (
          <Touchable
            key={entry.key}
            label={joinFacts(entry.title, factsOnDay(entry, day))}
            onPress={() => onOpen(entry)}
            style={styles.target}
          >
            <Text
              kind="label"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={[styles.bar, paintOf(palette, entry, now)]}
            >
              {entry.title}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { width: LABEL_WIDTH, height: TOUCH_SIZE, justifyContent: 'center', paddingRight: space.sm },
  labelText: { fontSize: 12, lineHeight: 14, textAlign: 'right' },
  scroller: { maxHeight: 2.5 * TOUCH_SIZE },
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, paddingRight: space.gutter },
  target: { flexBasis: '40%', flexGrow: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  bar: {
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
