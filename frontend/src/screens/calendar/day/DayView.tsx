import { HOUR } from '@porchlight/common/durations';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDevice } from '../../../contexts/device';
import { themedStyles, usePalette } from '../../../contexts/palette';
import { DottedDay } from '../../../features/calendar/DottedDay';
import { factsOnDay, fillsDay } from '../../../features/calendar/entryLabels';
import { UnknownMonth } from '../../../features/calendar/UnknownMonth';
import { WeekdayLetters } from '../../../features/calendar/WeekdayLetters';
import { useMonth } from '../../../services/calendar';
import { paintOf } from '../../../theme/entryInks';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';
import { dayOf } from '../../../utils/dates';
import { monthOf, onDay, spanOfDay, useToday, weekOf } from '../../../utils/days';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/text';
import { HiddenByFilters } from '../EmptyDay';
import { useFilters } from '../FilterChips';
import { Swipeable, unlessSwiped } from '../Swipeable';
import { useOpenEntry } from '../useOpenEntry';
import { HourGrid } from './HourGrid';
import { blocksOn, hourHeightFor, LABEL_WIDTH } from './hourScale';

interface AllDayRowProps {
  day: string;
  entries: ShownEntry[];
  now: number;
  onOpen(entry: ShownEntry): void;
}

function AllDayRow({ day, entries, now, onOpen }: AllDayRowProps): ReactNode {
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
            <Text
              variant="label"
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

interface WeekStripProps {
  day: string;
  entries: ShownEntry[];
  onChoose(day: string): void;
  onStep(days: number): void;
}

function WeekStrip({ day: chosen, entries, onChoose, onStep }: WeekStripProps): ReactNode {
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

interface Props {
  day: string;
  onChoose(day: string): void;
  onStep(days: number): void;
  onWrite(entry: ShownEntry): void;
}

/** A day opens an hour before now, or before its first entry, or else in the morning. */
function openingHour(day: string, timed: ShownEntry[], now: number): number {
  const { from } = spanOfDay(day);
  const first = timed.find(({ firstDay }) => firstDay === day) ?? timed[0];
  const focus = day === dayOf(now) ? now : (first?.from ?? from + 9 * HOUR);
  return Math.max(0, Math.floor((focus - from) / HOUR) - 1);
}

export function DayView({ day, onChoose, onStep, onWrite }: Props): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const month = useMonth(monthOf(day));
  const passes = useFilters();
  const filtered = month.entries.filter(passes);
  const shown = onDay(filtered, day);
  const timed = shown.filter((entry) => !fillsDay(entry, day));
  const blocks = blocksOn(day, timed);
  const hourHeight = hourHeightFor(blocks);
  const open = useOpenEntry(onWrite);

  const scroller = useRef<ScrollView>(null);
  const gridHeight = useRef(0);
  const scrollToOpening = useLatestCallback(() =>
    scroller.current?.scrollTo({ y: openingHour(day, timed, now) * hourHeight, animated: false }),
  );
  useLayoutEffect(() => void scrollToOpening(), [scrollToOpening, day, month.known]);

  function noteHeight(height: number): void {
    if (!height || height === gridHeight.current) return;
    gridHeight.current = height;
    scrollToOpening();
  }

  return (
    <>
      <View style={styles.top}>
        <WeekStrip day={day} entries={filtered} onChoose={onChoose} onStep={onStep} />
        <AllDayRow
          day={day}
          entries={shown.filter((entry) => !timed.includes(entry))}
          now={now}
          onOpen={open}
        />
        <View style={styles.notices}>
          {!month.known && <UnknownMonth error={month.error} skeleton={[28]} />}
          <HiddenByFilters count={onDay(month.entries, day).length - shown.length} />
        </View>
      </View>
      <ScrollView
        ref={scroller}
        onContentSizeChange={(_, height) => noteHeight(Math.round(height))}
        contentContainerStyle={styles.hours}
      >
        <Swipeable onSwipe={onStep}>
          <HourGrid day={day} blocks={blocks} hourHeight={hourHeight} now={now} onOpen={open} />
        </Swipeable>
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  top: { paddingBottom: 2, borderBottomWidth: 1, borderColor: palette.hairline },
  notices: { paddingHorizontal: space.gutter },
  hours: { paddingVertical: space.md },
}));

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 6 },
  days: { flexDirection: 'row' },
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
