import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWayToGroups } from '../../components/useWayToGroups';
import { useWords } from '../../contexts/words';
import { useGroups } from '../../services/groups';
import type { ScreenProps } from '../../utils/routes';
import { GroupProfiles } from './GroupProfiles';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>): ReactNode {
  const { t } = useWords();
  const wayToGroups = useWayToGroups();
  return (
    <Screen>
      <Header title={t('groups.profiles.title')} onBack={navigation.goBack} />
      <Loaded query={useGroups()} skeleton={[44, 140, 140]}>
        {(groups) =>
          groups.length ? (
            <List
              data={groups}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <GroupProfiles key={item.id} group={item} />}
              ListHeaderComponent={<Text tone="muted">{t('groups.profiles.intro')}</Text>}
            />
          ) : (
            <EmptyState glyph={UserRound} text={t('groups.profiles.empty')} action={wayToGroups} />
          )
        }
      </Loaded>
    </Screen>
  );
}
