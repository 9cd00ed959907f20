import { useIsFocused, useNavigation } from '@react-navigation/native';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import { memo, useDeferredValue, useMemo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Caption } from '../../../components/Text';
import { useDevice } from '../../../contexts/device';
import { themedStyles } from '../../../contexts/palette';
import { factsOnDay } from '../../../features/calendar/entryLabels';
import { EntryRow } from '../../../features/calendar/EntryRow';
import { UnknownMonth } from '../../../features/calendar/UnknownMonth';
import { WeekdayLetters } from '../../../features/calendar/WeekdayLetters';
import { useMonth } from '../../../services/calendar';
import { space, TOUCH_SIZE } from '../../../theme/scales';
import { usePainted } from '../../../utils/afterPaint';
import { useOnline } from '../../../utils/appState';
import { dayOf, useDates } from '../../../utils/dates';
import { addMonths, canShow, monthOf, onDay, weeksOf } from '../../../utils/days';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/text';
import { EmptyDay, HiddenByFilters } from '../EmptyDay';
import { Swipeable } from '../Swipeable';
import { useFilters } from '../useFilters';
import { useOpenEntry } from '../useOpenEntry';
import { WeekRow } from './WeekRow';

interface ChosenDayEntriesProps {
  day: string;
  now: number;
  onWrite(entry: ShownEntry): void;
}

/** As many as show below the grid on a phone. */
const FIRST_ROWS = 4;

const ChosenDayEntries = memo(function ChosenDayEntries({
  day,
  now,
  onWrite,
}: ChosenDayEntriesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const navigation = useNavigation();
  const open = useOpenEntry(onWrite);
  const month = useMonth(monthOf(day));
  const isPainted = usePainted(day) === day;
  const all = onDay(month.entries, day);
  const shown = all.filter(useFilters());
  return (
    <View style={styles.list}>
      <Caption style={styles.caption}>
        {joinFacts(day === dayOf(now) && t('general.today'), dates.longDay(day))}
      </Caption>
      {(isPainted ? shown : shown.slice(0, FIRST_ROWS)).map((entry, place) => (
        <EntryRow
          key={place}
          entry={entry}
          facts={factsOnDay(entry, day)}
          isOver={entry.to <= now}
          onPress={open}
          onWrite={onWrite}
        />
      ))}
      {!month.known && <UnknownMonth error={month.error} />}
      {month.known && !all.length && <EmptyDay day={day} />}
      {month.known && !month.entries.length && day === dayOf(now) && (
        <Banner
          icon={CalendarArrowDown}
          title={t('calendar.bring.title')}
          text={t('calendar.bring.text')}
          onPress={() => navigation.navigate('OtherCalendars')}
        />
      )}
      <HiddenByFilters count={all.length - shown.length} />
    </View>
  );
});

interface MonthGridProps {
  month: string;
  firstWeekday: number;
  /** Left out for a month that waits out of sight. */
  chosen?: string;
  lanes: number;
  now: number;
  onChoose(day: string): void;
}

const MonthGrid = memo(function MonthGrid({
  month,
  firstWeekday,
  chosen,
  lanes,
  ...rest
}: MonthGridProps): ReactNode {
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

interface MonthGridsProps extends Omit<ComponentProps<typeof MonthGrid>, 'month' | 'chosen'> {
  day: string;
  shown: boolean;
}

/** Three grids take the months in turn. Those either side are drawn ahead, so a step has only to show one. */
function MonthGrids({ day, shown, ...rest }: MonthGridsProps): ReactNode {
  const current = monthOf(day);
  // Out of sight they would only slow the way back.
  const painted = usePainted(useIsFocused() && shown && current);
  const ready = painted ? [-1, 0, 1].map((step) => addMonths(painted, step)).filter(canShow) : [];
  const byGrid = new Map([...ready, current].map((month) => [Number(month.slice(5)) % 3, month]));
  return [...byGrid]
    .sort(([a], [b]) => a - b)
    .map(([grid, month]) => (
      <MonthGrid key={grid} {...rest} month={month} chosen={month === current ? day : undefined} />
    ));
}

interface Props {
  day: string;
  shown: boolean;
  onChoose(day: string): void;
  onStep(months: number): void;
  onWrite(entry: ShownEntry): void;
}

/** The window heights from which one more lane of bars still leaves room for the chosen day below. */
const LANE_THRESHOLDS = [0, 700, 920];

export const MonthView = memo(function MonthView({
  day,
  shown,
  onChoose,
  onStep,
  onWrite,
}: Props): ReactNode {
  const firstWeekday = useDevice().firstWeekday();
  const { width, height } = useWindowDimensions();
  const now = useNow();
  // The grid answers first, and the list below follows it.
  const listed = useDeferredValue(day);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Swipeable onSwipe={onStep}>
        <View style={{ marginHorizontal: Math.max(0, Math.min(12, (width - 7 * TOUCH_SIZE) / 2)) }}>
          <WeekdayLetters firstWeekday={firstWeekday} />
          <MonthGrids
            day={day}
            shown={shown}
            firstWeekday={firstWeekday}
            lanes={LANE_THRESHOLDS.filter((least) => height >= least).length}
            now={now}
            onChoose={onChoose}
          />
        </View>
      </Swipeable>
      <ChosenDayEntries day={listed} now={now} onWrite={onWrite} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: space.md },
  waiting: { position: 'absolute', width: '100%', height: 0, overflow: 'hidden' },
});

const useStyles = themedStyles((palette) => ({
  list: { paddingHorizontal: space.gutter, borderTopWidth: 1, borderColor: palette.hairline },
  caption: { marginTop: 14, marginBottom: space.xs },
}));
