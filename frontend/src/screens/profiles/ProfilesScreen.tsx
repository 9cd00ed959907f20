import type { Group } from '@porchlight/common/contracts/groups';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Caption, Text } from '../../components/Text';
import { useWayToGroups } from '../../components/useWayToGroups';
import { useGroups } from '../../services/groups';
import { radius, space } from '../../theme/scales';
import type { ScreenProps } from '../../utils/routes';
import { ProfileList } from './ProfileList';
import { useProfileChoices } from './useProfileChoices';

function GroupProfiles({ group }: { group: Group }): ReactNode {
  const [choices, editor] = useProfileChoices(group.id);
  return (
    <View role="group" aria-label={group.name} style={styles.section}>
      <Row>
        <View style={[styles.dot, { backgroundColor: group.colour }]} />
        <Caption numberOfLines={1} style={styles.name}>
          {group.name}
        </Caption>
      </Row>
      <ProfileList groupId={group.id} choices={choices} />
      {editor}
    </View>
  );
}

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>): ReactNode {
  const { t } = useTranslation();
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
            <EmptyState icon={UserRound} text={t('groups.profiles.empty')} action={wayToGroups} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingTop: space.gutter },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  name: { flexShrink: 1 },
});
