import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWords } from '../../contexts/words';
import { refresh } from '../../services/queries';
import { NotHereYet } from '../../components/NotHereYet';

interface Props {
  error: unknown;
  skeleton?: number[];
}

/** Stands where a month's entries would be, so that a month that is not here never looks free. */
export function UnknownMonth({ error, skeleton = [44, 44] }: Props): ReactNode {
  const { t } = useWords();
  const client = useQueryClient();
  return (
    <NotHereYet
      error={error}
      offline={t('calendar.monthOffline')}
      skeleton={skeleton}
      onRetry={() => refresh(client, ['calendar'])}
    />
  );
}
