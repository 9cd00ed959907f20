import BookOpen from 'lucide-react-native/icons/book-open';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useWords } from '../../../contexts/words';
import { DayNumber } from '../../../features/monthGrid/DayNumber';
import { dayLabel } from '../../../features/monthGrid/dayLabel';
import { unlessSwiped } from '../swipeGuard';

interface Props {
  day: string;
  count: number;
  /** How many of its entries have no bar. */
  leftOut: number;
  hasStory: boolean;
  chosen: boolean;
  isToday: boolean;
  /** It belongs to the month before or after. */
  outside: boolean;
  onPress(day: string): void;
}

export const DayCell = memo(function DayCell({
  day,
  count,
  leftOut,
  hasStory,
  chosen,
  isToday,
  outside,
  onPress,
}: Props): ReactNode {
  const { t } = useWords();
  const label = [isToday && t('general.today'), dayLabel(day, count), hasStory && t('calendar.hasStory')];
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
      {hasStory && (
        <View style={styles.story}>
          <Icon glyph={BookOpen} size={11} tone="accent" />
        </View>
      )}
      {leftOut > 0 && (
        <Text kind="tag" tone="muted" allowFontScaling={false} style={styles.more}>
          +{leftOut}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'space-between', paddingTop: 3 },
  story: { position: 'absolute', top: 11, left: '50%', marginLeft: 14 },
  more: { fontSize: 10, lineHeight: 12 },
});
