import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { HomeScreenHint } from '../../features/account/HomeScreenHint';
import { Bell } from '../../features/notifications/Bell';
import { GroupList } from './GroupList';
import { JoinSheet } from './joining/JoinSheet';
import { NewGroupSheet } from './NewGroupSheet';

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'create' | 'join'>();
  const closeSheet = (): void => setSheet(undefined);
  return (
    <Screen>
      <Header title={t('general.tabs.groups')}>
        <IconButton icon={Plus} label={t('groups.new')} onPress={() => setSheet('create')} />
        <Bell />
      </Header>
      <GroupList onAdd={setSheet} />
      <HomeScreenHint />
      <NewGroupSheet open={sheet === 'create'} onClose={closeSheet} />
      <JoinSheet open={sheet === 'join'} onClose={closeSheet} />
    </Screen>
  );
}
