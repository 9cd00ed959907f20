import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useWords } from '../../contexts/words';
import { Bell } from '../../features/inbox/Bell';
import { GroupList } from './GroupList';
import { JoinSheet } from './joining/JoinSheet';
import { NewGroupSheet } from './NewGroupSheet';

export function GroupsScreen(): ReactNode {
  const { t } = useWords();
  const [sheet, setSheet] = useState<'create' | 'join'>();
  const closeSheet = (): void => setSheet(undefined);
  return (
    <Screen>
      <Header title={t('general.tabs.groups')}>
        <IconButton glyph={Plus} label={t('groups.new')} onPress={() => setSheet('create')} />
        <Bell />
      </Header>
      <GroupList onAdd={setSheet} />
      <NewGroupSheet open={sheet === 'create'} onClose={closeSheet} />
      <JoinSheet open={sheet === 'join'} onClose={closeSheet} />
    </Screen>
  );
}
