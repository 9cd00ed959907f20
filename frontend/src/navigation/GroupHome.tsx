import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { headcountOf } from '../screens/groups/groupLabels';
import { SectionTabs } from '../screens/groups/SectionTabs';
import { ProfileSwitcher } from '../screens/profiles/ProfileSwitcher';
import { useGroup } from '../services/groups';
import { isMissing } from '../utils/errors';
import { groupSections, type GroupsTabRoutes, type Routes } from '../utils/routes';
import { sectionParts } from './sectionParts';

/** Puts the four areas' sections under one header. */
export function GroupHome({
  navigation,
  route: { name: routeName, params },
}: StackScreenProps<GroupsTabRoutes & Routes, 'Group' | 'InboxGroup'>): ReactNode {
  const { t } = useTranslation();
  const query = useGroup(params.groupId);
  const section = groupSections.find((name) => name === params.section) ?? 'meetups';
  const { Body, Action } = sectionParts[section];
  const shown = isMissing(query.error) ? undefined : query.data;
  const subtitle =
    shown && `${headcountOf(shown, t)} · ${t('groups.youAre', { name: shown.activeProfile.nickname })}`;
  return (
    <Screen>
      <Header
        title={shown?.name}
        subtitle={subtitle}
        onBack={() => (routeName === 'Group' ? navigation.popTo('Groups') : navigation.goBack())}
      >
        {shown && <Action group={shown} />}
        {shown && <ProfileSwitcher key={shown.id} group={shown} />}
      </Header>
      <Loaded query={query}>
        {(group) => (
          <>
            <SectionTabs
              groupId={group.id}
              section={section}
              onChange={(chosen) => navigation.setParams({ section: chosen })}
            />
            <Body key={group.id} group={group} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
