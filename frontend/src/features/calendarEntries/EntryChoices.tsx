import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { useWords } from '../../contexts/words';
import { useMonth } from '../../services/calendar';
import { space } from '../../theme/scales';
import { monthOf, useToday } from '../../utils/days';
import type { ShownEntry } from '../../utils/shownEntry';
import { joinFacts } from '../../utils/words';
import { MonthStepper } from '../monthGrid/MonthStepper';
import { EntryRow } from './EntryRow';
import { whenOf } from './entryWords';
import { UnknownMonth } from './UnknownMonth';

interface Props {
  groupId: string;
  onChoose(entry: ShownEntry): void;
}

/** A month of this group's meetups and then my own events, since a post is most often about a meetup. */
export function EntryChoices({ groupId, onChoose }: Props): ReactNode {
  const { t } = useWords();
  const [month, setMonth] = useState(monthOf(useToday()));
  const { entries, known, error } = useMonth(month);
  const height = useWindowDimensions().height * 0.48;
  const within = entries.filter(
    ({ firstDay, lastDay }) => monthOf(firstDay) <= month && month <= monthOf(lastDay),
  );
  const choices = [
    ...within.filter((entry) => entry.kind === 'meetup' && entry.groupId === groupId),
    ...within.filter((entry) => entry.kind === 'personal'),
  ];
  return (
    <View>
      <MonthStepper month={month} onChange={setMonth} />
      <View style={[{ height }, choices.length > 0 && styles.list]}>
        {!known && <UnknownMonth error={error} />}
        {known && !choices.length && <EmptyState glyph={CalendarDays} text={t('calendar.picker.empty')} />}
        {choices.length > 0 && (
          <List
            key={month}
            nestedScrollEnabled
            data={choices}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => (
              <EntryRow
                entry={item}
                facts={joinFacts(whenOf(item), item.groupName ?? t('calendar.filters.personal'))}
                onPress={onChoose}
              />
            )}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -space.gutter } });
