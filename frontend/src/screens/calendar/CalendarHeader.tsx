import { useNavigation } from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePageTitle } from '../../components/useWebPage';
import { Bell } from '../../features/notifications/Bell';
import { HEADER_HEIGHT, space, TOUCH_SIZE, typeScale } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { yearOf } from '../../utils/days';
import { useColumnWidth } from '../../utils/layout';
import { capitalised, roughEmsOf } from '../../utils/text';
import { MonthJumper } from './MonthJumper';

interface Props {
  day: string;
  names: 'day' | 'month';
  onJump(month: string): void;
}

/** The padding, the three actions and the title's arrow. */
const WIDTH_BESIDE_TITLE = 30 + 3 * TOUCH_SIZE + 22;

/** The title is a button, which leads to any month. It shortens and shrinks rather than lose its end. */
export function CalendarHeader({ day, names, onJump }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const [jumping, setJumping] = useState(false);
  const room = useColumnWidth() - WIDTH_BESIDE_TITLE;
  const variant = room < 170 ? 'heading' : 'title';
  const [full, short] =
    names === 'day'
      ? [dates.day(day), dates.date(day)]
      : [dates.month(day), t('calendar.shortMonth', { month: dates.shortMonth(day), year: yearOf(day) })];
  const largest = typeScale[variant].fontSize;
  const sizeToFit = (text: string): number => Math.floor(room / roughEmsOf(text));
  // The estimate is rough, so the full title needs two points to spare.
  const title = capitalised(sizeToFit(full) >= largest + 2 ? full : short);
  const fontSize = Math.min(largest, sizeToFit(title));
  usePageTitle(t('general.tabs.calendar'));

  function jump(month: string): void {
    setJumping(false);
    onJump(month);
  }

  return (
    <View style={styles.header}>
      <View role="heading" aria-level={1} aria-label={title} aria-live="polite" style={styles.heading}>
        <Touchable
          label={`${title}. ${t('calendar.jump')}`}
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
        icon={Plus}
        label={t('calendar.addEvent')}
        onPress={() => navigation.navigate('EventEditor', { date: day })}
      />
      <IconButton
        icon={CalendarCog}
        size={22}
        label={t('calendar.otherCalendars')}
        onPress={() => navigation.navigate('OtherCalendars')}
      />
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
