import { hitKind } from '@porchlight/common/contracts/search';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button } from '../../components/Button';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconDisc } from '../../components/Icon';
import { Footer, Screen, ScrollBody } from '../../components/Screen';
import { SearchField, TYPING_PAUSE } from '../../components/SearchField';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { Bell } from '../../features/notifications/Bell';
import { openPaywall } from '../../features/premium/openPaywall';
import { useGroups } from '../../services/groups';
import { useMe } from '../../services/me';
import { space } from '../../theme/scales';
import { hitIcons } from './HitRow';
import { SearchFilters, type Filters } from './SearchFilters';
import { SearchResults } from './SearchResults';

function SearchUpgradePrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollBody>
        <Illustration icon={Search} />
        <Text role="heading" aria-level={2} variant="heading" centred>
          {t('search.locked.title')}
        </Text>
        <Text tone="muted" centred>
          {t('search.locked.text')}
        </Text>
        <SettingsCard>
          {hitKind.options.map((kind) => (
            <SettingsRow
              key={kind}
              leading={<IconDisc icon={hitIcons[kind]} />}
              label={t(`search.kinds.${kind}`)}
              detail={t(`search.locked.${kind}`)}
            />
          ))}
        </SettingsCard>
      </ScrollBody>
      <Footer>
        <Button
          icon={Sparkles}
          label={t('search.locked.action')}
          onPress={() => void openPaywall('search')}
        />
      </Footer>
    </>
  );
}

function SearchBox(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [query] = useDebounce(typed.trim(), TYPING_PAUSE);
  const [chosen, setChosen] = useState<Filters>({});
  // The chosen group may have left my list.
  const filters = { ...chosen, groupId: useGroups().data?.find(({ id }) => id === chosen.groupId)?.id };
  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t('search.box')} value={typed} onChange={setTyped} />
        <SearchFilters filters={filters} onChange={setChosen} />
      </View>
      {typed && query ? (
        <SearchResults query={query} {...filters} onFilter={setChosen} />
      ) : (
        <EmptyState icon={Search} text={t('search.invitation')} />
      )}
    </>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('general.tabs.search')}>
        <Bell />
      </Header>
      {useMe().data?.isPremium ? <SearchBox /> : <SearchUpgradePrompt />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter },
});
