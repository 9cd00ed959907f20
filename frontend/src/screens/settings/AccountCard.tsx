import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { useWords } from '../../contexts/words';
import { useSignOut } from '../../features/signOut/useSignOut';

export function AccountCard(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const signOut = useSignOut();
  return (
    <SettingsCard caption={t('settings.account')}>
      <SettingsRow
        glyph={LogOut}
        label={t('settings.signOut')}
        trailing={null}
        onPress={() => signOut('here')}
      />
      <SettingsRow
        glyph={MonitorSmartphone}
        label={t('settings.signOutEverywhere')}
        trailing={null}
        onPress={() => signOut('everywhere')}
      />
      <SettingsRow
        glyph={Trash}
        label={t('account.title')}
        danger
        onPress={() => navigate('DeleteAccount')}
      />
    </SettingsCard>
  );
}
