import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/device';
import { calendarViews, useCalendarChoice } from '../../services/stores/calendarChoices';
import { space, TOUCH_SIZE } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { weekOf, yearOf } from '../../utils/days';

interface Props {
  day: string;
  period: 'day' | 'week' | 'month';
  onStep(by: number): void;
  /** Given while today is out of view. */
  onToday?(): void;
}

const ONE_ROW_FROM = 760;

export function CalendarToolbar({ day, period, onStep, onToday }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const [view, setView] = useCalendarChoice('view');
  const isOneRow = useWindowDimensions().width >= ONE_ROW_FROM;
  const week = weekOf(day, useDevice().firstWeekday());
  return (
    <View style={isOneRow && styles.oneRow}>
      <Segmented
        options={calendarViews.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
        value={view}
        onChange={setView}
        style={isOneRow ? styles.viewsInRow : styles.views}
      />
      <View style={[styles.steps, isOneRow && styles.period]}>
        <Text
          variant="label"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.period}
        >
          {period === 'week' ? `${dates.date(week[0] ?? day)} – ${dates.date(week[6] ?? day)}` : yearOf(day)}
        </Text>
        {onToday && (
          <Button
            compact
            variant="plain"
            label={t('general.today')}
            aria-label={t('calendar.goToToday')}
            onPress={onToday}
            style={styles.today}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          size={22}
          label={t(`calendar.previous.${period}`)}
          onPress={() => onStep(-1)}
        />
        <IconButton
          icon={ChevronRight}
          size={22}
          label={t(`calendar.next.${period}`)}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', paddingBottom: space.sm },
  views: { marginHorizontal: space.gutter },
  viewsInRow: { width: 360, marginLeft: space.gutter },
  steps: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter, paddingRight: 10 },
  period: { flex: 1 },
  today: { minWidth: TOUCH_SIZE },
});
