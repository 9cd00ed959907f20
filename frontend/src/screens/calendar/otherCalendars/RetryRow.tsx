import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { SettingsRow } from '../../../components/SettingsRow';
import { useWords } from '../../../contexts/words';
import { describeFault } from '../../../utils/faults';

export function RetryRow({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useWords();
  return (
    <SettingsRow
      glyph={RotateCw}
      label={t('general.retry')}
      detail={describeFault(error)}
      trailing={null}
      onPress={onRetry}
    />
  );
}
