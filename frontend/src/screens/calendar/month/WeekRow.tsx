import { layOutWeek } from '@porchlight/common/rules/weekBars';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { themedStyles, usePalette } from '../../../contexts/palette';
import { paintOf } from '../../../theme/entryInks';
import { faces, radius } from '../../../theme/scales';
import { dayOf } from '../../../utils/dates';
import { monthOf, onDay } from '../../../utils/days';
import type { ShownEntry } from '../../../utils/shownEntry';
import { DayCell } from './DayCell';

interface Props {
  week: string[];
  month: string;
  entries: ShownEntry[];
  lanes: number;
  chosen?: string;
  now: number;
  onChoose(day: string): void;
}

const heights = { number: 31, lane: 17, more: 13 };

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
  return (
    <View style={[styles.week, { height: heights.number + lanes * heights.lane + heights.more }]}>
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
        {bars.map(({ item, lane, column, length }, index) => (
          <Text
            key={index}
            numberOfLines={1}
            allowFontScaling={false}
            style={[
              styles.bar,
              !week.includes(item.firstDay) && styles.begunBefore,
              !week.includes(item.lastDay) && styles.goesOn,
              paintOf(palette, item, now),
              {
                top: heights.number + lane * heights.lane,
                left: `${(column * 100) / 7}%`,
                right: `${((7 - column - length) * 100) / 7}%`,
              },
            ]}
          >
            {item.title}
          </Text>
        ))}
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  week: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.hairline },
  bars: { pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    marginHorizontal: 1,
    paddingLeft: 3,
    borderWidth: 1,
    borderRadius: radius.xs,
    overflow: 'hidden',
    fontFamily: faces.regular,
    fontSize: 11,
    lineHeight: heights.lane - 3,
  },
  begunBefore: { marginLeft: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  goesOn: { marginRight: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
}));
