import type { FoundEntries } from '@porchlight/common/contracts/calendar';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { SearchField, TYPING_PAUSE } from '../../components/SearchField';
import { Caption, Text } from '../../components/Text';
import { originOf, whenOf } from '../../features/calendar/entryLabels';
import { EntryRow } from '../../features/calendar/EntryRow';
import { useCalendarSearch } from '../../services/calendar';
import { space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import type { ScreenProps } from '../../utils/routes';
import { useNow } from '../../utils/serverClock';
import { toShown } from '../../utils/shownEntry';
import { joinFacts } from '../../utils/text';
import { GroupPickerSheet, useWritePost } from './GroupPickerSheet';
import { useOpenEntry } from './useOpenEntry';

function FoundList({ items, hasMore }: FoundEntries): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow();
  const [write, groupQuestion] = useWritePost();
  const open = useOpenEntry(write);
  const entries = items.map(toShown);
  const firstPast = entries.find(({ to }) => to <= now);
  if (entries.length === 0) return <EmptyState icon={SearchX} text={t('calendar.search.nothing')} />;
  return (
    <>
      <List
        data={entries}
        extraData={now}
        keyExtractor={({ key }) => key}
        renderItem={({ item, index }) => (
          <>
            {(index === 0 || item === firstPast) && (
              <Caption style={styles.caption}>
                {t(item === firstPast ? 'calendar.search.past' : 'calendar.search.coming')}
              </Caption>
            )}
            <EntryRow
              entry={item}
              facts={joinFacts(whenOf(item, dates), item.place, originOf(item, now, t))}
              isOver={item.to <= now}
              onPress={open}
              showsPost
            />
          </>
        )}
        ListFooterComponent={
          hasMore ? (
            <Text variant="meta" centred style={styles.caption}>
              {t('calendar.search.more')}
            </Text>
          ) : undefined
        }
      />
      <GroupPickerSheet {...groupQuestion} />
    </>
  );
}

function Results({ query }: { query: string }): ReactNode {
  return (
    <Loaded query={useCalendarSearch(query)} skeleton={[52, 52, 52]}>
      {(found) => <FoundList {...found} />}
    </Loaded>
  );
}

export function CalendarSearchScreen({ navigation }: ScreenProps<'CalendarSearch'>): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [query] = useDebounce(typed.trim(), TYPING_PAUSE);
  return (
    <Screen>
      <Header title={t('calendar.search.title')} onBack={navigation.goBack} />
      <View style={styles.field}>
        <SearchField autoFocus label={t('calendar.search.box')} value={typed} onChange={setTyped} />
      </View>
      {typed && query ? (
        <Results query={query} />
      ) : (
        <EmptyState icon={CalendarSearch} text={t('calendar.search.invitation')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.gutter },
  caption: { paddingTop: space.md, paddingBottom: space.xs },
});
