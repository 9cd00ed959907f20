import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Segmented } from '../../components/Segmented';
import { themedStyles } from '../../contexts/palette';
import { useWords } from '../../contexts/words';
import { calendarViews, useCalendarChoice } from '../../services/calendarChoices';
import { space } from '../../theme/scales';
import { FilterChips } from './FilterChips';

export const CalendarToolbar = memo(function CalendarToolbar({
  onStep,
}: {
  onStep(by: number): void;
}): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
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
        <View style={styles.fade} />
        <IconButton
          glyph={ChevronLeft}
          size={22}
          label={t(`calendar.previous.${period}`)}
          onPress={() => onStep(-1)}
        />
        <IconButton
          glyph={ChevronRight}
          size={22}
          label={t(`calendar.next.${period}`)}
          onPress={() => onStep(1)}
        />
      </View>
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  views: { marginHorizontal: space.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 10,
    paddingTop: space.xs,
    paddingBottom: 2,
  },
  // The chips fade out as they run under the arrows.
  fade: { width: 1, height: 20, boxShadow: `-4px 0 8px 10px ${palette.ground}` },
}));
