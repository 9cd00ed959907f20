import { useNavigation } from '@react-navigation/native';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import { useDeferredValue, type ReactNode } from 'react';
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
import { useOnline } from '../../../utils/appState';
import { dayOf, useDates } from '../../../utils/dates';
import { monthOf, onDay, weeksOf } from '../../../utils/days';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/text';
import { EmptyDay, HiddenByFilters } from '../EmptyDay';
import { useFilters } from '../FilterChips';
import { Swipeable } from '../Swipeable';
import { useOpenEntry } from '../useOpenEntry';
import { WeekRow } from './WeekRow';

interface ChosenDayEntriesProps {
  day: string;
  now: number;
  onWrite(entry: ShownEntry): void;
}

function ChosenDayEntries({ day, now, onWrite }: ChosenDayEntriesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const navigation = useNavigation();
  const open = useOpenEntry(onWrite);
  const month = useMonth(monthOf(day));
  const passes = useFilters();
  const all = onDay(month.entries, day);
  const shown = all.filter(passes);
  return (
    <View style={styles.list}>
      <Caption style={styles.caption}>
        {joinFacts(day === dayOf(now) && t('general.today'), dates.longDay(day))}
      </Caption>
      {shown.map((entry, place) => (
        <EntryRow
          key={place}
          entry={entry}
          facts={factsOnDay(entry, day, now, t)}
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
}

interface MonthGridProps {
  month: string;
  firstWeekday: number;
  chosen: string;
  lanes: number;
  now: number;
  onChoose(day: string): void;
}

function MonthGrid({ month, firstWeekday, chosen, lanes, now, onChoose }: MonthGridProps): ReactNode {
  const { entries: all, known, error } = useMonth(month);
  // Its rows then close up, which brings the notice below them into view.
  const isMissing = (!useOnline() || !!error) && !known;
  const passes = useFilters();
  const entries = all.filter(passes);
  const weeks = weeksOf(month, firstWeekday);
  return (
    <View role="radiogroup">
      {weeks.map((week, row) => (
        // Keys are places, so another month redraws these views instead of making new ones.
        <WeekRow
          key={row}
          now={now}
          onChoose={onChoose}
          lanes={isMissing ? 0 : lanes}
          week={week}
          month={month}
          entries={entries}
          chosen={week.find((day) => day === chosen)}
        />
      ))}
    </View>
  );
}

interface Props {
  day: string;
  onChoose(day: string): void;
  onStep(months: number): void;
  onWrite(entry: ShownEntry): void;
}

/** The window heights from which one more lane of bars still leaves room for the chosen day below. */
const LANE_THRESHOLDS = [0, 700, 920];

export function MonthView({ day, onChoose, onStep, onWrite }: Props): ReactNode {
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
          <MonthGrid
            month={monthOf(day)}
            chosen={day}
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
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.md },
});

const useStyles = themedStyles((palette) => ({
  list: { paddingHorizontal: space.gutter, borderTopWidth: 1, borderColor: palette.hairline },
  caption: { marginTop: 14, marginBottom: space.xs },
}));
