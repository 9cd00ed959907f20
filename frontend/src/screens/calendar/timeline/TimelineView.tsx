import { HOUR } from '@porchlight/common/durations';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useDevice } from '../../../contexts/device';
import { themedStyles } from '../../../contexts/palette';
import { fillsDay } from '../../../features/calendar/entryLabels';
import { UnknownMonth } from '../../../features/calendar/UnknownMonth';
import { useMonth } from '../../../services/calendar';
import { space } from '../../../theme/scales';
import { dayOf, timeOf } from '../../../utils/dates';
import { monthOf, onDay, onDays, weekOf } from '../../../utils/days';
import type { TimeSlot } from '../../../utils/routes';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { DragScroller } from '../drag/DragScroller';
import { useMoveEvent } from '../drag/useMoveEvent';
import { HiddenByFilters } from '../EmptyDay';
import { useFilters } from '../FilterSheet';
import { useOpenEntry } from '../useOpenEntry';
import { AllDayRow, WeekStrip } from './DayHead';
import { DraggedBlock } from './DraggedBlock';
import { HourGrid } from './HourGrid';
import { grabOn, type TimelineTarget } from './timelineDrag';
import { layOutTimeline, type Timeline } from './timelineLayout';
import { LongEntries, WeekDays } from './WeekHead';

const MORNING = 8;

/** A week opens by the morning. A day opens an hour before now, or before its first entry. */
function openingHour({ columns: [first, second], blocks }: Timeline, now: number): number {
  const starts = blocks
    .flatMap(({ column, entries }) => entries.map(({ from }) => Math.floor(column.offsetOf(from) / HOUR)))
    .filter((hour) => hour >= 0);
  if (second) return Math.min(MORNING, ...starts);
  if (first?.day === dayOf(now)) return Math.max(0, Math.floor(first.offsetOf(now) / HOUR) - 1);
  return blocks.length > 0 ? Math.max(0, (starts[0] ?? 0) - 1) : MORNING;
}

interface Props {
  period: 'day' | 'week';
  day: string;
  onChoose(day: string): void;
  onStep(days: number): void;
  onCreate(slot: TimeSlot): void;
  onWrite(entry: ShownEntry): void;
}

/** The Day and Week views. */
export function TimelineView({ period, day, onChoose, onStep, onCreate, onWrite }: Props): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const { width } = useWindowDimensions();
  const firstWeekday = useDevice().firstWeekday();
  const days = period === 'week' ? weekOf(day, firstWeekday) : [day];
  const [firstDay = day] = days;
  const month = useMonth(monthOf(day));
  const all = onDays(month.entries, days);
  const passes = useFilters();
  const moves = useMoveEvent(all.filter(passes));
  const timeline = layOutTimeline(days, moves.entries, width);
  const open = useOpenEntry(onWrite);
  const turn = (by: number): void => onStep(by * days.length);

  const scroller = useRef<ScrollView>(null);
  // In hours, so that it holds when they change their height.
  const topHour = useRef(0);
  const gridHeight = useRef(0);
  const scrollTo = (hour: number): void =>
    scroller.current?.scrollTo({ y: hour * timeline.hourHeight, animated: false });
  const scrollToOpening = useLatestCallback(() => scrollTo((topHour.current = openingHour(timeline, now))));
  useLayoutEffect(() => scrollToOpening(), [scrollToOpening, firstDay, month.known]);

  function noteHeight(height: number): void {
    if (!height || height === gridHeight.current) return;
    gridHeight.current = height;
    scrollTo(topHour.current);
  }

  function drop(target: TimelineTarget): void {
    if ('span' in target) {
      const { from, to } = target.span;
      return onCreate({ date: dayOf(from), start: timeOf(from), end: timeOf(to) });
    }
    // A new length may change the hours' height, and the event is to stay in view.
    topHour.current = Math.max(0, new Date(target.moved.from).getHours() - 2);
    moves.move(target);
  }

  return (
    <>
      <View style={styles.top}>
        {period === 'week' ? (
          <>
            <WeekDays
              timeline={timeline}
              entries={moves.entries}
              chosen={day}
              now={now}
              onChoose={onChoose}
              onSwipe={turn}
            />
            <LongEntries timeline={timeline} moves={moves} now={now} onOpen={open} onSwipe={turn} />
          </>
        ) : (
          <>
            <WeekStrip day={day} entries={month.entries.filter(passes)} onChoose={onChoose} onStep={onStep} />
            <AllDayRow
              day={day}
              entries={onDay(moves.entries, day).filter((entry) => fillsDay(entry, day))}
              now={now}
              onOpen={open}
            />
          </>
        )}
        <View style={styles.notices}>
          {!month.known && <UnknownMonth error={month.error} skeleton={[28]} />}
          <HiddenByFilters count={all.length - moves.entries.length} />
        </View>
      </View>
      <DragScroller
        name="hours"
        scroller={scroller}
        grab={grabOn(timeline, moves.canMove)}
        renderTarget={(target) => <DraggedBlock timeline={timeline} target={target} />}
        onDrop={drop}
        onSwipe={turn}
        onContentSizeChange={(_, height) => noteHeight(Math.round(height))}
      >
        <HourGrid timeline={timeline} chosen={day} now={now} onOpen={open} />
      </DragScroller>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  top: { paddingBottom: 2, borderBottomWidth: 1, borderColor: palette.hairline },
  notices: { paddingHorizontal: space.gutter },
}));
