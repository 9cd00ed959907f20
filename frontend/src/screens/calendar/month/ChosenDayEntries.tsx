import { useNavigation } from '@react-navigation/native';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Caption } from '../../../components/Caption';
import { themedStyles } from '../../../contexts/palette';
import { useWords } from '../../../contexts/words';
import { EntryRow } from '../../../features/calendarEntries/EntryRow';
import { factsOnDay } from '../../../features/calendarEntries/entryWords';
import { UnknownMonth } from '../../../features/calendarEntries/UnknownMonth';
import { useMonth } from '../../../services/calendar';
import { space } from '../../../theme/scales';
import { usePainted } from '../../../utils/afterPaint';
import { dayOf, useDates } from '../../../utils/dates';
import { monthOf, onDay } from '../../../utils/days';
import type { ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/words';
import { HiddenByFilters } from '../HiddenByFilters';
import { NothingPlanned } from '../NothingPlanned';
import { useFilters } from '../useFilters';
import { useOpenEntry } from '../useOpenEntry';

interface Props {
  day: string;
  now: number;
  onWrite(entry: ShownEntry): void;
}

/** As many as show below the grid on a phone. */
const FIRST_ROWS = 4;

export const ChosenDayEntries = memo(function ChosenDayEntries({ day, now, onWrite }: Props): ReactNode {
  const { t } = useWords();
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
      {month.known && !all.length && <NothingPlanned day={day} />}
      {month.known && !month.entries.length && day === dayOf(now) && (
        <Banner
          glyph={CalendarArrowDown}
          title={t('calendar.bring.title')}
          text={t('calendar.bring.text')}
          onPress={() => navigation.navigate('OtherCalendars')}
        />
      )}
      <HiddenByFilters count={all.length - shown.length} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  list: { paddingHorizontal: space.gutter, borderTopWidth: 1, borderColor: palette.hairline },
  caption: { marginTop: 14, marginBottom: space.xs },
}));
