import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Caption, Text } from '../../../components/Text';
import { themedStyles } from '../../../contexts/palette';
import { DayNumber } from '../../../features/calendar/DayNumber';
import { factsOnDay } from '../../../features/calendar/entryLabels';
import { EntryRow } from '../../../features/calendar/EntryRow';
import { UnknownMonth } from '../../../features/calendar/UnknownMonth';
import { space } from '../../../theme/scales';
import { dayOf, useDates } from '../../../utils/dates';
import type { ShownEntry } from '../../../utils/shownEntry';
import { EmptyDay, HiddenByFilters } from '../EmptyDay';
import type { AgendaRow } from './agendaRows';

function EmptyAgenda(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={CalendarDays}
      text={t('calendar.agenda.empty')}
      action={{ label: t('calendar.addHere'), onPress: () => navigation.navigate('EventEditor') }}
    />
  );
}

interface Props {
  row: AgendaRow;
  now: number;
  onOpen(entry: ShownEntry): void;
}

export function AgendaLine({ row, now, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const { day } = row;
  if (row.type === 'unknown') return <UnknownMonth error={row.error} />;
  if (row.type === 'welcome') return <EmptyAgenda />;
  if (row.type === 'freeMonth') {
    return (
      <View style={[styles.ruled, row.hidden ? styles.hidden : styles.free]}>
        {row.hidden ? (
          <HiddenByFilters count={row.hidden} />
        ) : (
          <Text tone="muted">{t('calendar.nothingPlanned')}</Text>
        )}
      </View>
    );
  }
  if (row.type === 'heading') {
    return <Caption style={styles.heading}>{dates.month(day)}</Caption>;
  }

  const today = dayOf(now);
  const opensDay = row.type !== 'entry' || row.opensDay;
  return (
    <View style={[styles.line, opensDay && styles.ruled]}>
      {opensDay && (
        <View accessible role="heading" aria-level={3} aria-label={dates.longDay(day)} style={styles.date}>
          <Text
            variant="meta"
            tone={day === today ? 'accent' : 'muted'}
            allowFontScaling={false}
            style={styles.weekday}
          >
            {dates.shortWeekday(day)}
          </Text>
          <DayNumber
            day={day}
            size="large"
            isToday={day === today}
            chosen={day === today}
            faint={day < today}
          />
        </View>
      )}
      {row.type === 'entry' && (
        <EntryRow
          entry={row.entry}
          facts={factsOnDay(row.entry, day, now, t)}
          isOver={row.entry.to <= now || day < today}
          onPress={onOpen}
          showsPost
        />
      )}
      {row.type === 'freeToday' &&
        (row.hidden ? (
          <View style={styles.hidden}>
            <HiddenByFilters count={row.hidden} />
          </View>
        ) : (
          <EmptyDay day={day} />
        ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: { paddingTop: space.md, paddingBottom: space.sm },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
  free: { paddingVertical: space.md },
  hidden: { paddingVertical: 6 },
  line: { paddingLeft: 48 },
  date: { position: 'absolute', top: 6, left: -2, width: 40, alignItems: 'center' },
  weekday: { fontSize: 12, lineHeight: 15 },
}));
