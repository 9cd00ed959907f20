import type { DayRange } from '@porchlight/common/rules/calendarLayout';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/device';
import { useMonth, useMonthsKeptAround } from '../../services/calendar';
import { useOnline } from '../../utils/appState';
import { monthOf, onDay, useToday, weeksOf } from '../../utils/days';
import { DottedDay, type DayNote } from './DottedDay';
import { MonthStepper } from './MonthStepper';
import { WeekdayLetters } from './WeekdayLetters';

interface Props {
  chosen: string[];
  /** The days that chosen ones stand for, where that is more than one. */
  ranges?: DayRange[];
  onToggle(day: string): void;
  /** Days before this one cannot be picked. */
  earliest?: string;
}

interface MonthOfDaysProps extends Props {
  month: string;
  onMonth(month: string): void;
  noteOn?(day: string): DayNote | undefined;
}

function bandOn(ranges: DayRange[], day: string): { starts: boolean; ends: boolean } | undefined {
  const over = onDay(ranges, day);
  if (over.length === 0) return undefined;
  return {
    starts: over.every(({ firstDay }) => firstDay === day),
    ends: over.every(({ lastDay }) => lastDay === day),
  };
}

/** A month on which to pick several days. Dots mark those on which I am busy. */
export function MonthOfDays({
  chosen,
  ranges = [],
  onToggle,
  earliest = '',
  month,
  onMonth,
  noteOn,
}: MonthOfDaysProps): ReactNode {
  const { t } = useTranslation();
  const firstWeekday = useDevice().firstWeekday();
  const today = useToday();
  const online = useOnline();
  const mine = useMonth(month);
  useMonthsKeptAround(month);
  const toggle = useLatestCallback(onToggle);
  const busy = mine.entries.filter((entry) => entry.busy && entry.kind !== 'option');
  const weeks = weeksOf(month, firstWeekday).map((week) =>
    week.map((day) => ({ day, entries: onDay(busy, day) })),
  );

  const isNarrow = useWindowDimensions().width < 360;

  return (
    <View>
      <MonthStepper month={month} earliest={monthOf(earliest)} onChange={onMonth} />
      <View style={isNarrow && styles.grid}>
        <WeekdayLetters firstWeekday={firstWeekday} />
        {weeks.map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map(({ day, entries }, column) =>
              monthOf(day) === month ? (
                <DottedDay
                  key={column}
                  role="checkbox"
                  day={day}
                  entries={entries}
                  chosen={chosen.includes(day)}
                  band={bandOn(ranges, day)}
                  note={noteOn && ((day >= earliest && noteOn(day)) || null)}
                  isToday={day === today}
                  disabled={day < earliest && !chosen.includes(day)}
                  onPress={toggle}
                />
              ) : (
                <View key={column} style={styles.blank} />
              ),
            )}
          </View>
        ))}
      </View>
      {!mine.known && (!online || !!mine.error) && (
        <Text variant="meta">{t('calendar.busyDaysUnknown')}</Text>
      )}
    </View>
  );
}

/** The same, opening on the first chosen day's month, or today's. */
export function DayPicker(props: Props & { openAt?: string }): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(props.openAt ?? props.chosen[0] ?? today));
  return <MonthOfDays {...props} month={month} onMonth={setMonth} />;
}

const styles = StyleSheet.create({
  // Reaches into the gutters, so that days are 44 wide on the narrowest phone.
  grid: { marginHorizontal: -14 },
  week: { flexDirection: 'row' },
  blank: { flex: 1 },
});
