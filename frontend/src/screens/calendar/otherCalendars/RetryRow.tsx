import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { SettingsRow } from '../../../components/SettingsRow';
import { useWords } from '../../../contexts/words';
import { describeFault } from '../../../utils/faults';

export function RetryRow({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useWords();
  return (
    <SettingsRow
      danger
      glyph={CircleAlert}
      label={t('general.retry')}
      detail={describeFault(error)}
      onPress={onRetry}
    />
  );
}
