import { DAY } from '@porchlight/common/durations';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../../../components/Icon';
import { LinkedText } from '../../../components/LinkedText';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { Text } from '../../../components/Text';
import { usePalette } from '../../../contexts/palette';
import { useWords } from '../../../contexts/words';
import { hoursOf, originOf, whenOf } from '../../../features/calendarEntries/entryWords';
import { paintOf } from '../../../theme/entryInks';
import { radius, space } from '../../../theme/scales';
import { dateWords } from '../../../utils/dates';
import { lengthOf } from '../../../utils/days';
import { translator } from '../../../utils/language';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';

function dateAndTimeOf(entry: ShownEntry): [date: string, time: string] {
  const dates = dateWords();
  const days = lengthOf(entry);
  if (entry.allDay && days === 1) return [dates.day(entry.from), translator.t('calendar.allDay')];
  if (entry.allDay || entry.to - entry.from >= DAY)
    return [whenOf(entry), translator.t('calendar.entry.days', { count: days })];
  return [dates.day(entry.from), hoursOf(entry)];
}

/** What, when and where, in the entry's colour. */
export function EntryCover({ entry }: { entry: ShownEntry }): ReactNode {
  const { t } = useWords();
  const { backgroundColor, color } = paintOf(usePalette(), entry, useNow());
  const [date, time] = dateAndTimeOf(entry);
  const facts: [Glyph, string][] = [
    [CalendarDays, date],
    [Clock, time],
    [MapPin, entry.place],
  ];
  return (
    <View style={[styles.cover, { backgroundColor }]}>
      <Text kind="label" style={{ color }}>
        {originOf(entry) || t('calendar.entry.personal')}
      </Text>
      <ScreenTitle kind="title" selectable style={{ color }}>
        {entry.title}
      </ScreenTitle>
      <View style={styles.facts}>
        {facts.map(
          ([glyph, text], index) =>
            !!text && (
              <View key={index} style={styles.fact}>
                <View style={styles.glyph}>
                  <Icon glyph={glyph} size={18} colour={color} />
                </View>
                <LinkedText text={text} selectable style={[styles.words, { color }]} />
              </View>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { gap: 2, padding: space.gutter, borderRadius: radius.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.sm, marginTop: 12 },
  fact: { maxWidth: '100%', flexDirection: 'row', gap: space.sm },
  glyph: { paddingTop: 2 },
  words: { flexShrink: 1 },
});
