import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../../components/SettingsRow';
import { describeError } from '../../../utils/errors';

export function RetryRow({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsRow
      icon={RotateCw}
      label={t('general.retry')}
      detail={describeError(error, t)}
      trailing={null}
      onPress={onRetry}
    />
  );
}
