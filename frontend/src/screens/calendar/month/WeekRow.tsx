import { layOutWeek } from '@porchlight/common/rules/weekBars';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles, usePalette } from '../../../contexts/palette';
import { paintOf } from '../../../theme/entryInks';
import { dayOf } from '../../../utils/dates';
import { monthOf, onDay } from '../../../utils/days';
import type { ShownEntry } from '../../../utils/shownEntry';
import { DayCell } from './DayCell';
import { EntryBar, topOfLane } from './EntryBar';

interface Props {
  week: string[];
  month: string;
  entries: ShownEntry[];
  lanes: number;
  chosen?: string;
  now: number;
  onChoose(day: string): void;
}

/** For a day's "+n", below its bars. */
const MORE_HEIGHT = 13;

export const WeekRow = memo(function WeekRow({
  week,
  month,
  entries,
  lanes,
  chosen,
  now,
  onChoose,
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const today = dayOf(now);
  const { bars, leftOut } = layOutWeek(week, entries, lanes);
  // On a short phone, the chosen day's entries need the room that a quiet week can spare.
  const foot = lanes === 1 && !leftOut.some(Boolean) ? 2 : MORE_HEIGHT;
  return (
    <View style={[styles.week, { height: topOfLane(lanes) + foot }]}>
      {week.map((day, column) => {
        const own = onDay(entries, day);
        return (
          <DayCell
            key={column}
            day={day}
            count={own.length}
            leftOut={leftOut[column] ?? 0}
            hasStory={own.some(({ hasStory }) => hasStory)}
            chosen={day === chosen}
            isToday={day === today}
            outside={monthOf(day) !== month}
            onPress={onChoose}
          />
        );
      })}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.bars]}>
        {bars.map(({ item, ...place }) => (
          <EntryBar
            key={`${place.lane} ${place.column}`}
            {...place}
            title={item.title}
            paint={paintOf(palette, item, now)}
            begunBefore={!week.includes(item.firstDay)}
            goesOn={!week.includes(item.lastDay)}
          />
        ))}
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  week: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.hairline },
  bars: { pointerEvents: 'none' },
}));
