import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePageTitle } from '../../components/useWebPage';
import { Bell } from '../../features/notifications/Bell';
import { HEADER_HEIGHT, space, TOUCH_SIZE, typeScale } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { capitalised, roughEmsOf } from '../../utils/text';
import { FilterButton } from './FilterSheet';
import { MonthJumper } from './MonthJumper';

interface Props {
  day: string;
  names: 'day' | 'month';
  onJump(month: string): void;
  onAdd(): void;
}

/** The padding, the four actions and the title's arrow. */
const WIDTH_BESIDE_TITLE = 30 + 4 * TOUCH_SIZE + 22;

/** The title is a button, which leads to any month. It shortens and shrinks rather than lose its end. */
export function CalendarHeader({ day, names, onJump, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const [jumping, setJumping] = useState(false);
  const room = useWindowDimensions().width - WIDTH_BESIDE_TITLE;
  const variant = room < 140 ? 'heading' : 'title';
  // The toolbar shows the year.
  const [full, short] =
    names === 'day'
      ? [dates.day(day), dates.shortDayOfYear(day)]
      : [dates.monthName(day), dates.shortMonth(day)];
  const spoken = capitalised(names === 'day' ? full : dates.month(day));
  // Titles are set in a wider face than the estimate is for.
  const sizeToFit = (text: string): number => Math.floor(room / (1.12 * roughEmsOf(text)));
  const title = capitalised(sizeToFit(full) >= typeScale.heading.fontSize ? full : short);
  const fontSize = Math.min(typeScale[variant].fontSize, sizeToFit(title));
  usePageTitle(t('general.tabs.calendar'));

  function jump(month: string): void {
    setJumping(false);
    onJump(month);
  }

  return (
    <View style={styles.header}>
      <View role="heading" aria-level={1} aria-label={spoken} aria-live="polite" style={styles.heading}>
        <Touchable
          label={`${spoken}. ${t('calendar.jump')}`}
          onPress={() => setJumping(true)}
          style={styles.title}
        >
          <Text
            variant={variant}
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.words, { fontSize }]}
          >
            {title}
          </Text>
          <Icon icon={ChevronDown} size={18} tone="muted" />
        </Touchable>
      </View>
      <IconButton
        icon={Search}
        size={22}
        label={t('calendar.search.title')}
        onPress={() => navigation.navigate('CalendarSearch')}
      />
      <FilterButton />
      <IconButton icon={Plus} label={t('calendar.addEvent')} onPress={onAdd} />
      <Bell />
      <Sheet open={jumping} onClose={() => setJumping(false)} title={t('calendar.jump')}>
        <MonthJumper day={day} onChoose={jump} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: 10,
  },
  heading: { flex: 1 },
  title: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
