import { layOutWeek } from '@porchlight/common/rules/calendarLayout';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { themedStyles, usePalette } from '../../../contexts/palette';
import { whenOf } from '../../../features/calendar/entryLabels';
import { entryInks } from '../../../theme/entryInks';
import { radius } from '../../../theme/scales';
import { daysBetween, useDates } from '../../../utils/dates';
import type { ShownEntry } from '../../../utils/shownEntry';
import { DragLabel, useDragStyles, type Box } from '../drag/DragLabel';
import type { Grab, Point } from '../drag/DragTracker';
import { movedByDays, type Move } from '../drag/useMoveEvent';
import { EntryBar } from './EntryBar';
import { boxOfBar, type MonthBar, type MonthRow } from './monthLayout';

function boxIn({ top }: MonthRow, bar: MonthBar, dayWidth: number): Box {
  const box = boxOfBar(bar, dayWidth);
  // A row starts with its hairline.
  return { ...box, top: top + 1 + box.top };
}

/** Bars are thinner than a finger, so it takes the nearest one on its day. */
export const grabIn =
  (rows: MonthRow[], dayWidth: number, canMove: (entry: ShownEntry) => boolean): Grab<Move> =>
  (start, sideways) => {
    const rowAt = ({ y }: Point): MonthRow => (rows.findLast(({ top }) => top <= y) ?? rows[0]) as MonthRow;
    const dayAt = (point: Point): string =>
      rowAt(point).week[clamp(Math.floor(point.x / dayWidth), 0, 6)] ?? '';
    const [row, day] = [rowAt(start), dayAt(start)];
    const [nearest] = row.bars
      .filter(({ item }) => item.entry.kind !== 'post' && item.firstDay <= day && day <= item.lastDay)
      .map((bar) => {
        const { top, height } = boxIn(row, bar, dayWidth);
        return { entry: bar.item.entry, distance: Math.max(top - start.y, start.y - top - height) };
      })
      .sort((a, b) => a.distance - b.distance);
    if (!nearest || !canMove(nearest.entry) || (sideways && nearest.distance > 0)) return undefined;
    const { entry } = nearest;
    return (point) => ({ entry, moved: movedByDays(entry, daysBetween(day, dayAt(point))) });
  };

interface Props extends Move {
  rows: MonthRow[];
  dayWidth: number;
}

/** The event on the days that a drop would give it, which are ringed since a finger hides the bar. */
export function DraggedBar({ rows, dayWidth, entry, moved }: Props): ReactNode {
  const drag = useDragStyles();
  const styles = useStyles();
  const dates = useDates();
  const paint = entryInks(usePalette(), entry.colour).solid;
  const before = rows.flatMap((row) =>
    row.bars.filter(({ item }) => item.entry.key === entry.key).map((bar) => boxIn(row, bar, dayWidth)),
  );
  const after = rows.flatMap((row) =>
    layOutWeek(row.week, [{ ...moved, entry }], 1).bars.map((bar) => {
      const box = boxIn(row, { ...bar, lanes: 1 }, dayWidth);
      return { box, days: { ...box, top: row.top, height: row.height } };
    }),
  );
  return (
    <>
      {before.map((box, place) => (
        <View key={place} style={[drag.origin, box]} />
      ))}
      {after.map(({ days }, place) => (
        <View key={place} style={[styles.ring, days]} />
      ))}
      {after.map(({ box }, place) => (
        <View key={place} style={[drag.lifted, box]}>
          <EntryBar {...box} top={0} left={0} title={entry.title} paint={paint} />
        </View>
      ))}
      {after[0] && <DragLabel text={whenOf(moved, dates)} box={after[0].days} areaWidth={7 * dayWidth} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: { position: 'absolute', borderWidth: 2, borderColor: palette.accent, borderRadius: radius.sm },
}));
