import { layOutWeek } from '@porchlight/common/rules/calendarLayout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePalette } from '../../../contexts/palette';
import { dayLabel, DayNumber } from '../../../features/calendar/DayNumber';
import { originOf, whenOf } from '../../../features/calendar/entryLabels';
import { paintOf } from '../../../theme/entryInks';
import { radius, TOUCH_SIZE } from '../../../theme/scales';
import { dayOf, daysBetween, useDates } from '../../../utils/dates';
import { onDay } from '../../../utils/days';
import type { ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/text';
import { BirthdayBar } from '../BirthdayBar';
import { useDragStyles, type Box } from '../drag/DragLabel';
import { DragScroller } from '../drag/DragScroller';
import type { Grab } from '../drag/DragTracker';
import { movedByDays, type EventMoves, type Move } from '../drag/useMoveEvent';
import { Swipeable, unlessSwiped } from '../Swipeable';
import { smallTitle } from './EntryBlock';
import { columnAt } from './timelineDrag';
import { isLong, type Timeline } from './timelineLayout';

interface WeekDaysProps {
  timeline: Timeline;
  entries: ShownEntry[];
  chosen: string;
  now: number;
  onChoose(day: string): void;
  onSwipe(weeks: number): void;
}

const WIDE_COLUMN = 72;

export function WeekDays({ timeline, entries, chosen, now, onChoose, onSwipe }: WeekDaysProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const today = dayOf(now);
  return (
    <Swipeable onSwipe={onSwipe}>
      <View
        role="radiogroup"
        style={[styles.days, { paddingLeft: timeline.labels, paddingRight: timeline.margin }]}
      >
        {timeline.columns.map(({ day }, place) => {
          const label = dayLabel(day, onDay(entries, day).length, t);
          return (
            <Touchable
              key={place}
              role="radio"
              aria-checked={day === chosen}
              label={day === today ? `${t('general.today')}, ${label}` : label}
              onPress={() => unlessSwiped(onChoose)(day)}
              style={styles.day}
            >
              <Text variant="meta" allowFontScaling={false}>
                {timeline.columnWidth < WIDE_COLUMN ? dates.weekdayLetter(day) : dates.shortWeekday(day)}
              </Text>
              <DayNumber day={day} size="small" chosen={day === chosen} isToday={day === today} />
            </Touchable>
          );
        })}
      </View>
    </Swipeable>
  );
}

interface LongEntriesProps {
  timeline: Timeline;
  moves: EventMoves;
  now: number;
  onOpen(entry: ShownEntry): void;
  onSwipe(weeks: number): void;
}

const LANE_HEIGHT = 24;

/** The week's all-day and longer entries, as bars that can be dragged to another day. */
export function LongEntries({ timeline, moves, now, onOpen, onSwipe }: LongEntriesProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const palette = usePalette();
  const drag = useDragStyles();
  const week = timeline.columns.map(({ day }) => day);
  const long = moves.entries.filter(isLong);
  const { bars } = layOutWeek(week, long, long.length);
  if (bars.length === 0) return null;

  const boxOf = ({ lane, column, length }: (typeof bars)[number]): Box => ({
    top: lane * LANE_HEIGHT,
    height: LANE_HEIGHT,
    left: timeline.labels + column * timeline.columnWidth,
    width: length * timeline.columnWidth,
  });
  const titleOf = (entry: ShownEntry): ReactNode =>
    entry.kind === 'birthday' ? (
      <BirthdayBar entry={entry} height={LANE_HEIGHT - 3} fontSize={11.5} />
    ) : (
      <Text
        variant="label"
        numberOfLines={1}
        allowFontScaling={false}
        style={[smallTitle, styles.bar, paintOf(palette, entry, now)]}
      >
        {entry.title}
      </Text>
    );
  const grab: Grab<Move> = ({ x, y }) => {
    const { day } = columnAt(timeline, x);
    const inLane = bars.filter(({ lane }) => lane === Math.floor(y / LANE_HEIGHT)).map(({ item }) => item);
    const entry = onDay(inLane, day).find(moves.canMove);
    return (
      entry &&
      ((point) => ({ entry, moved: movedByDays(entry, daysBetween(day, columnAt(timeline, point.x).day)) }))
    );
  };
  function renderTarget({ entry, moved }: Move): ReactNode {
    const before = bars.find(({ item }) => item.key === entry.key);
    const [after] = layOutWeek(week, [moved], 1).bars;
    if (!before || !after) return null;
    return (
      <>
        <View style={[drag.origin, boxOf(before)]} />
        <View style={[drag.lifted, styles.target, boxOf({ ...after, lane: before.lane })]}>
          {titleOf(moved)}
        </View>
      </>
    );
  }

  return (
    <DragScroller
      name="allDay"
      grab={grab}
      renderTarget={renderTarget}
      onDrop={moves.move}
      onSwipe={onSwipe}
      style={styles.lanes}
    >
      <View style={{ height: (Math.max(...bars.map(({ lane }) => lane)) + 1) * LANE_HEIGHT }}>
        {bars.map((bar) => (
          <Touchable
            key={bar.item.key}
            label={joinFacts(bar.item.title, whenOf(bar.item, dates), originOf(bar.item, now, t))}
            onPress={() => unlessSwiped(onOpen)(bar.item)}
            style={[styles.target, boxOf(bar)]}
          >
            {titleOf(bar.item)}
          </Touchable>
        ))}
      </View>
    </DragScroller>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row' },
  day: { flex: 1, minHeight: TOUCH_SIZE + 2, alignItems: 'center' },
  lanes: { maxHeight: 3.5 * LANE_HEIGHT },
  target: { position: 'absolute', justifyContent: 'center', paddingHorizontal: 1 },
  bar: {
    paddingLeft: 3,
    lineHeight: LANE_HEIGHT - 5,
    borderWidth: 1,
    borderRadius: radius.xs,
    overflow: 'hidden',
  },
});
