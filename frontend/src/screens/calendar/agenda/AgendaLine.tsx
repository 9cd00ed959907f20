import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from '../../../components/Caption';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../contexts/palette';
import { useWords } from '../../../contexts/words';
import { EntryRow } from '../../../features/calendarEntries/EntryRow';
import { factsOnDay } from '../../../features/calendarEntries/entryWords';
import { UnknownMonth } from '../../../features/calendarEntries/UnknownMonth';
import { DayNumber } from '../../../features/monthGrid/DayNumber';
import { space } from '../../../theme/scales';
import { dayOf, useDates } from '../../../utils/dates';
import type { ShownEntry } from '../../../utils/shownEntry';
import { HiddenByFilters } from '../HiddenByFilters';
import { NothingPlanned } from '../NothingPlanned';
import type { AgendaRow } from './agendaRows';
import { EmptyAgenda } from './EmptyAgenda';

interface Props {
  row: AgendaRow;
  now: number;
  onOpen(entry: ShownEntry): void;
  onWrite(entry: ShownEntry): void;
}

export const AgendaLine = memo(function AgendaLine({ row, now, onOpen, onWrite }: Props): ReactNode {
  const { t } = useWords();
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
            kind="meta"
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
          facts={factsOnDay(row.entry, day)}
          isOver={row.entry.to <= now || day < today}
          onPress={onOpen}
          onWrite={onWrite}
        />
      )}
      {row.type === 'freeToday' &&
        (row.hidden ? (
          <View style={styles.hidden}>
            <HiddenByFilters count={row.hidden} />
          </View>
        ) : (
          <NothingPlanned day={day} />
        ))}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  heading: { paddingTop: space.md, paddingBottom: space.sm },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
  free: { paddingVertical: space.md },
  hidden: { paddingVertical: 6 },
  line: { paddingLeft: 48 },
  date: { position: 'absolute', top: 6, left: -2, width: 40, alignItems: 'center' },
  weekday: { fontSize: 12, lineHeight: 15 },
}));
