import { HOUR } from '@porchlight/common/durations';
import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { themedStyles } from '../../../contexts/palette';
import { fillsDay } from '../../../features/calendarEntries/entryWords';
import { UnknownMonth } from '../../../features/calendarEntries/UnknownMonth';
import { useMonth } from '../../../services/calendar';
import { space } from '../../../theme/scales';
import { dayOf } from '../../../utils/dates';
import { monthOf, onDay, spanOfDay } from '../../../utils/days';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { HiddenByFilters } from '../HiddenByFilters';
import { Swipeable } from '../Swipeable';
import { useFilters } from '../useFilters';
import { useOpenEntry } from '../useOpenEntry';
import { AllDayRow } from './AllDayRow';
import { HourGrid } from './HourGrid';
import { blocksOn, hourHeightFor } from './hourScale';
import { WeekStrip } from './WeekStrip';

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

export const DayView = memo(function DayView({ day, onChoose, onStep, onWrite }: Props): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const month = useMonth(monthOf(day));
  const filtered = month.entries.filter(useFilters());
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
});

const useStyles = themedStyles((palette) => ({
  top: { paddingBottom: 2, borderBottomWidth: 1, borderColor: palette.hairline },
  notices: { paddingHorizontal: space.gutter },
  hours: { paddingVertical: space.md },
}));
