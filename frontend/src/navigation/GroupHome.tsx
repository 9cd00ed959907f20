import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../components/Header';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { Segmented } from '../components/Segmented';
import { useGroup } from '../services/groups';
import { space } from '../theme/scales';
import { groupSections, type GroupsTabRoutes } from '../utils/routes';
import { sectionParts } from './sectionParts';

/** Puts the four areas' sections under one header. */
export function GroupHome({
  navigation,
  route: { params },
}: StackScreenProps<GroupsTabRoutes, 'Group'>): ReactNode {
  const { t } = useTranslation();
  const query = useGroup(params.groupId);
  const section = groupSections.find((name) => name === params.section) ?? 'meetups';
  const parts = sectionParts[section];
  return (
    <Screen>
      <Header title={query.data?.name} onBack={() => navigation.popTo('Groups')}>
        {query.data && parts && <parts.Action group={query.data} />}
      </Header>
      <Loaded query={query}>
        {(group) => (
          <>
            <Segmented
              options={groupSections.map((value) => ({ value, label: t(`general.sections.${value}`) }))}
              value={section}
              onChange={(chosen) => navigation.setParams({ section: chosen })}
              style={styles.sections}
            />
            {parts && <parts.Body key={group.id} group={group} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { marginHorizontal: space.gutter, marginBottom: space.sm } });
