import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EdgeFade } from '../../components/EdgeFade';
import { IconButton } from '../../components/IconButton';
import { Segmented } from '../../components/Segmented';
import { usePalette } from '../../contexts/palette';
import { calendarViews, useCalendarChoice } from '../../services/stores/calendarChoices';
import { space, TOUCH_SIZE } from '../../theme/scales';
import { FilterChips } from './FilterChips';

interface Props {
  onStep(by: number): void;
  /** Given while today is out of view. */
  onToday?(): void;
}

export function CalendarToolbar({ onStep, onToday }: Props): ReactNode {
  const { t } = useTranslation();
  const { ground } = usePalette();
  const [view, setView] = useCalendarChoice('view');
  const period = view === 'day' ? 'day' : 'month';
  return (
    <>
      <Segmented
        options={calendarViews.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      <View style={styles.row}>
        <FilterChips />
        <EdgeFade ground={ground} />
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
    </>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: space.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 10,
    paddingTop: space.xs,
    paddingBottom: 2,
  },
  today: { minWidth: TOUCH_SIZE, paddingRight: 0 },
});
