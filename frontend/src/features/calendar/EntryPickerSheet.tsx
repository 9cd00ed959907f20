import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useMonth } from '../../services/calendar';
import { space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { monthOf, useToday } from '../../utils/days';
import type { EntryParams } from '../../utils/routes';
import { paramsOf, type ShownEntry } from '../../utils/shownEntry';
import { joinFacts } from '../../utils/text';
import { whenOf } from './entryLabels';
import { EntryRow } from './EntryRow';
import { MonthStepper } from './MonthStepper';
import { UnknownMonth } from './UnknownMonth';

interface EntryChoicesProps {
  groupId: string;
  onChoose(entry: ShownEntry): void;
}

/** A month of this group's meetups and then my own events, since a post is most often about a meetup. */
function EntryChoices({ groupId, onChoose }: EntryChoicesProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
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
        {known && !choices.length && <EmptyState icon={CalendarDays} text={t('calendar.picker.empty')} />}
        {choices.length > 0 && (
          <List
            key={month}
            nestedScrollEnabled
            data={choices}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => (
              <EntryRow
                entry={item}
                facts={joinFacts(whenOf(item, dates), item.groupName ?? t('calendar.filters.personal'))}
                onPress={onChoose}
              />
            )}
          />
        )}
      </View>
    </View>
  );
}

interface Props {
  groupId: string;
  open: boolean;
  onClose(): void;
  onChoose(entry: ShownEntry, params: EntryParams): void;
}

/** Picks the entry that a post in this group is about. It closes itself on a choice. */
export function EntryPickerSheet({ groupId, open, onClose, onChoose }: Props): ReactNode {
  const { t } = useTranslation();

  function choose(entry: ShownEntry): void {
    const params = paramsOf(entry);
    if (params) onChoose(entry, params);
    onClose();
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('calendar.picker.title')} gap={4}>
      <Text variant="meta">{t('calendar.picker.privacy')}</Text>
      <EntryChoices groupId={groupId} onChoose={choose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -space.gutter } });
