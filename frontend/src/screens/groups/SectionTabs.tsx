import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Segmented } from '../../components/Segmented';
import { space } from '../../theme/scales';
import { groupSections, type GroupSection } from '../../utils/routes';
import { newsOf } from './groupLabels';
import { useLiveGroups } from './useLiveGroups';

interface Props {
  groupId: string;
  section: GroupSection;
  onChange(section: GroupSection): void;
}

export function SectionTabs({ groupId, section, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const unread = useLiveGroups().data?.find(({ id }) => id === groupId)?.unread;
  const options = groupSections.map((value) => ({
    value,
    label: t(`general.sections.${value}`),
    news: value === 'members' ? undefined : newsOf(unread?.[value] ?? 0, t),
  }));
  return <Segmented options={options} value={section} onChange={onChange} style={styles.tabs} />;
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: space.gutter, marginBottom: space.sm } });
