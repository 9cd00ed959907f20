import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadingState';
import { refresh } from '../../services/client/queries';

interface Props {
  error: unknown;
  skeleton?: number[];
}

/** Stands where a month's entries would be, so that a month that is not here never looks free. */
export function UnknownMonth({ error, skeleton = [44, 44] }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useQueryClient();
  return (
    <LoadingState
      error={error}
      offline={t('calendar.monthOffline')}
      skeleton={skeleton}
      onRetry={() => refresh(client, ['calendar'])}
    />
  );
}
