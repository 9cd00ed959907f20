import type { Group } from '@porchlight/common/contracts/groups';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useGroup } from '../../services/groups';
import { space } from '../../theme/scales';
import { isMissing } from '../../utils/errors';
import { groupSections, type GroupSection, type GroupsTabRoutes, type Routes } from '../../utils/routes';
import { headcountOf, unreadLabelOf } from './groupLabels';
import { useLiveGroups } from './useLiveGroups';

interface SectionTabsProps {
  groupId: string;
  section: GroupSection;
  onChange(section: GroupSection): void;
}

function SectionTabs({ groupId, section, onChange }: SectionTabsProps): ReactNode {
  const { t } = useTranslation();
  const unread = useLiveGroups().data?.find(({ id }) => id === groupId)?.unread;
  const options = groupSections.map((value) => ({
    value,
    label: t(`general.sections.${value}`),
    badge: value === 'members' ? undefined : unreadLabelOf(unread?.[value] ?? 0, t),
  }));
  return <Segmented options={options} value={section} onChange={onChange} style={styles.tabs} />;
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: space.gutter, marginBottom: space.sm } });

type Part = ComponentType<{ group: Group }>;

export type GroupRouteProps = StackScreenProps<GroupsTabRoutes & Routes, 'Group' | 'InboxGroup'>;

/** The parts belong to other areas, so the navigator hands them in. */
interface Props extends GroupRouteProps {
  /** Each section's body, and its button in the header. */
  sections: Record<GroupSection, { Body: Part; Action: Part }>;
  ProfileSwitcher: Part;
}

export function GroupScreen({
  navigation,
  route: { name: routeName, params },
  sections,
  ProfileSwitcher,
}: Props): ReactNode {
  const { t } = useTranslation();
  const query = useGroup(params.groupId);
  const section = groupSections.find((name) => name === params.section) ?? 'meetups';
  const { Body, Action } = sections[section];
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
