import { eventLimits } from '@porchlight/common/contracts/events';
import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';

export function RecentlyDeletedRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon={ArchiveRestore}
      label={t('events.deleted.title')}
      detail={t('events.deleted.detail', { days: eventLimits.deletedDays })}
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
