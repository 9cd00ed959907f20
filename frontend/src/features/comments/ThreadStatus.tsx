import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useOnline } from '../../utils/appState';
import { describeError } from '../../utils/errors';

/** Stands in for comments that are not on the device: they are loading, or failed, or need a connection. */
export function ThreadStatus({ error, refetch }: { error: unknown; refetch(): unknown }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (online && !error) return <Spinner />;
  return (
    <>
      <Text tone="muted" centred>
        {online ? describeError(error, t) : t('general.offlineEmpty')}
      </Text>
      {online && <Button label={t('general.retry')} variant="plain" compact onPress={() => void refetch()} />}
    </>
  );
}
