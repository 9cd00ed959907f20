import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMonth } from '../../../services/calendar';
import { weeksOf } from '../../../utils/days';
import { useOnline } from '../../../utils/online';
import { useFilters } from '../useFilters';
import { WeekRow } from './WeekRow';

interface Props {
  month: string;
  firstWeekday: number;
  /** Left out for a month that waits out of sight. */
  chosen?: string;
  lanes: number;
  now: number;
  onChoose(day: string): void;
}

export const MonthGrid = memo(function MonthGrid({
  month,
  firstWeekday,
  chosen,
  lanes,
  ...rest
}: Props): ReactNode {
  const { entries: all, known, error } = useMonth(month);
  // Its rows then close up, which brings the notice below them into view.
  const isMissing = (!useOnline() || !!error) && !known;
  const passes = useFilters();
  const entries = useMemo(() => all.filter(passes), [all, passes]);
  const weeks = useMemo(() => weeksOf(month, firstWeekday), [month, firstWeekday]);
  return (
    <View role="radiogroup" aria-hidden={!chosen} style={!chosen && styles.waiting}>
      {weeks.map((week, row) => (
        // Keys are places, so another month redraws these views instead of making new ones.
        <WeekRow
          key={row}
          {...rest}
          lanes={isMissing ? 0 : lanes}
          week={week}
          month={month}
          entries={entries}
          chosen={week.find((day) => day === chosen)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  waiting: { position: 'absolute', width: '100%', height: 0, overflow: 'hidden' },
});
