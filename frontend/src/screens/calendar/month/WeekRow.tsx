import { layOutWeek } from '@porchlight/common/rules/calendarLayout';
import BookOpen from 'lucide-react-native/icons/book-open';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles, usePalette } from '../../../contexts/palette';
import { dayLabel, DayNumber } from '../../../features/calendar/DayNumber';
import { paintOf } from '../../../theme/entryInks';
import { dayOf } from '../../../utils/dates';
import { monthOf, onDay } from '../../../utils/days';
import type { ShownEntry } from '../../../utils/shownEntry';
import { unlessSwiped } from '../Swipeable';
import { EntryBar, topOfLane } from './EntryBar';

interface DayCellProps {
  day: string;
  count: number;
  /** How many of its entries have no bar. */
  leftOut: number;
  hasPost: boolean;
  chosen: boolean;
  isToday: boolean;
  /** It belongs to the month before or after. */
  outside: boolean;
  onPress(day: string): void;
}

const DayCell = memo(function DayCell({
  day,
  count,
  leftOut,
  hasPost,
  chosen,
  isToday,
  outside,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const label = [isToday && t('general.today'), dayLabel(day, count, t), hasPost && t('calendar.hasPost')];
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      // Tab stops once in the month that shows, and the arrows go on from there.
      tabIndex={chosen || Platform.OS !== 'web' ? 0 : -1}
      label={label.filter(Boolean).join(', ')}
      onPress={() => unlessSwiped(onPress)(day)}
      style={styles.cell}
    >
      <DayNumber day={day} size="small" chosen={chosen} isToday={isToday} faint={outside} />
      {hasPost && (
        <View style={styles.postIcon}>
          <Icon icon={BookOpen} size={11} tone="accent" />
        </View>
      )}
      {leftOut > 0 && (
        <Text variant="tag" tone="muted" allowFontScaling={false} style={styles.more}>
          +{leftOut}
        </Text>
      )}
    </Touchable>
  );
});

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

export function WeekRow({ week, month, entries, lanes, chosen, now, onChoose }: Props): ReactNode {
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
            hasPost={own.some(({ hasStory }) => hasStory)}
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
}

const useStyles = themedStyles((palette) => ({
  week: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.hairline },
  bars: { pointerEvents: 'none' },
}));

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'space-between', paddingTop: 3 },
  postIcon: { position: 'absolute', top: 11, left: '50%', marginLeft: 14 },
  more: { fontSize: 10, lineHeight: 12 },
});
