import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDevice } from '../../../contexts/device';
import { usePalette } from '../../../contexts/palette';
import { DottedDay } from '../../../features/calendar/DottedDay';
import { factsOnDay } from '../../../features/calendar/entryLabels';
import { WeekdayLetters } from '../../../features/calendar/WeekdayLetters';
import { paintOf } from '../../../theme/entryInks';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';
import { onDay, useToday, weekOf } from '../../../utils/days';
import type { ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/text';
import { BirthdayBar } from '../BirthdayBar';
import { Swipeable, unlessSwiped } from '../Swipeable';
import { measures } from './timelineLayout';

interface AllDayRowProps {
  day: string;
  entries: ShownEntry[];
  now: number;
  onOpen(entry: ShownEntry): void;
}

export function AllDayRow({ day, entries, now, onOpen }: AllDayRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!entries.length) return null;
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Text variant="meta" allowFontScaling={false} style={styles.labelText}>
          {t('calendar.allDay')}
        </Text>
      </View>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.entries}>
        {entries.map((entry) => (
          <Touchable
            key={entry.key}
            label={joinFacts(entry.title, factsOnDay(entry, day, now, t))}
            onPress={() => onOpen(entry)}
            style={styles.target}
          >
            {entry.kind === 'birthday' ? (
              <BirthdayBar entry={entry} height={34} fontSize={14} style={styles.birthday} />
            ) : (
              <Text
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={[styles.bar, paintOf(palette, entry, now)]}
              >
                {entry.title}
              </Text>
            )}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

interface WeekStripProps {
  day: string;
  entries: ShownEntry[];
  onChoose(day: string): void;
  onStep(days: number): void;
}

export function WeekStrip({ day: chosen, entries, onChoose, onStep }: WeekStripProps): ReactNode {
  const firstWeekday = useDevice().firstWeekday();
  const today = useToday();
  const stepWeeks = (weeks: number): void => onStep(weeks * 7);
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

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 6 },
  days: { flexDirection: 'row' },
  row: { flexDirection: 'row' },
  label: { width: measures.day.labels, height: TOUCH_SIZE, justifyContent: 'center', paddingRight: space.sm },
  labelText: { fontSize: 12, lineHeight: 14, textAlign: 'right' },
  scroller: { maxHeight: 2.5 * TOUCH_SIZE },
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, paddingRight: space.gutter },
  target: { flexBasis: '40%', flexGrow: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  birthday: { gap: 6, paddingLeft: 10, borderRadius: radius.sm },
  bar: {
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
