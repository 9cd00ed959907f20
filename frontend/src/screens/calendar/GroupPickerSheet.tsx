import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { useGroups } from '../../services/groups';
import { toGroups } from '../../utils/routes';
import type { GroupQuestion } from './useWritePost';

export function GroupPickerSheet({ open, onClose, onChoose }: GroupQuestion): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGroups();

  function leaveForGroups(): void {
    onClose();
    navigation.navigate(...toGroups());
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('calendar.write.pickGroup')}>
      <Loaded query={query} skeleton={[50, 50]}>
        {(groups) =>
          groups.length ? (
            <SettingsCard footnote={t('calendar.write.privacy')}>
              {groups.map(({ id, name, colour }) => (
                <SettingsRow
                  key={id}
                  leading={<Avatar name={name} colour={colour} />}
                  label={name}
                  onPress={() => onChoose(id)}
                />
              ))}
            </SettingsCard>
          ) : (
            <EmptyState
              icon={Users}
              text={t('calendar.write.noGroups')}
              action={{ label: t('general.toGroups'), onPress: leaveForGroups }}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
