import { eventLimits } from '@porchlight/common/contracts/events';
import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { SettingsRow } from '../../components/SettingsRow';
import { useWords } from '../../contexts/words';

export function RecentlyDeletedRow(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <SettingsRow
      glyph={ArchiveRestore}
      label={t('events.deleted.title')}
      detail={t('events.deleted.detail', { days: eventLimits.deletedDays })}
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
