import type { TFunction } from 'i18next';
import BookOpen from 'lucide-react-native/icons/book-open';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles, usePalette } from '../../../contexts/palette';
import { dayLabel, DayNumber } from '../../../features/calendar/DayNumber';
import { entryInks, paintOf } from '../../../theme/entryInks';
import { dayOf } from '../../../utils/dates';
import { monthOf } from '../../../utils/days';
import { BirthdayBar } from '../BirthdayBar';
import { unlessSwiped } from '../Swipeable';
import { CoverTile, EntryBar } from './EntryBar';
import { BAR_FONT_SIZE, boxOfBar, LANE_HEIGHT, type MonthRow } from './monthLayout';

interface DayCellProps {
  day: string;
  count: number;
  /** How many of its entries have no bar. */
  leftOut: number;
  hasPost: boolean;
  showsCover: boolean;
  chosen: boolean;
  isToday: boolean;
  /** It belongs to the month before or after. */
  outside: boolean;
  t: TFunction;
  onPress(day: string): void;
}

const DayCell = memo(function DayCell({
  day,
  count,
  leftOut,
  hasPost,
  showsCover,
  chosen,
  isToday,
  outside,
  t,
  onPress,
}: DayCellProps): ReactNode {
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
      {hasPost && !showsCover && (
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
  row: MonthRow;
  dayWidth: number;
  month: string;
  chosen?: string;
  now: number;
  onChoose(day: string): void;
}

export function WeekRow({ row, dayWidth, month, chosen, now, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const today = dayOf(now);
  const { week, bars, entries, leftOut, hasPost, height } = row;
  return (
    <View style={[styles.week, { height }]}>
      {week.map((day, column) => (
        <DayCell
          key={column}
          day={day}
          count={entries[column]?.length ?? 0}
          leftOut={leftOut[column] ?? 0}
          hasPost={!!hasPost[column]}
          showsCover={bars.some((bar) => bar.item.isCover && bar.column === column)}
          chosen={day === chosen}
          isToday={day === today}
          outside={monthOf(day) !== month}
          t={t}
          onPress={onChoose}
        />
      ))}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.bars]}>
        {bars.map((bar) => {
          const { entry, isCover } = bar.item;
          const key = `${bar.lane} ${bar.column}`;
          const box = boxOfBar(bar, dayWidth);
          if (entry.kind === 'birthday')
            return (
              <BirthdayBar
                key={key}
                entry={entry}
                height={LANE_HEIGHT - 1}
                fontSize={BAR_FONT_SIZE}
                style={[styles.placed, box]}
              />
            );
          const shared = { ...box, title: entry.title };
          return isCover && entry.post?.cover ? (
            <CoverTile
              key={key}
              {...shared}
              cover={entry.post.cover}
              paint={entryInks(palette, entry.colour).solid}
            />
          ) : (
            <EntryBar
              key={key}
              {...shared}
              paint={paintOf(palette, entry, now)}
              begunBefore={!week.includes(entry.firstDay)}
              goesOn={!week.includes(entry.lastDay)}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  week: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.hairline },
  bars: { pointerEvents: 'none' },
  placed: { position: 'absolute' },
}));

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'space-between', paddingTop: 3 },
  postIcon: { position: 'absolute', top: 11, left: '50%', marginLeft: 14 },
  more: { fontSize: 10, lineHeight: 12 },
});
