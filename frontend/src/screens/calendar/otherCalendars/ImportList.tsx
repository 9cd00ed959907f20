import type { CalendarImport } from '@porchlight/common/contracts/calendarFiles';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showError, showToast } from '../../../components/feedback';
import { IconButton } from '../../../components/IconButton';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Spinner } from '../../../components/Spinner';
import { useImports, useRemoveImport } from '../../../services/calendarFiles';
import { useDates } from '../../../utils/dates';
import { RetryRow } from './RetryRow';

const atTheEdge = { margin: -10 };

export function ImportList(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { data: imports = [], error, refetch, hasNextPage, fetchNextPage } = useImports();
  const removal = useRemoveImport();

  async function remove({ id, name, eventCount }: CalendarImport): Promise<void> {
    const agreed = await confirm({
      title: t('events.imports.removeTitle', { name }),
      message: t('events.imports.removeMessage', { count: eventCount }),
      action: t('general.remove'),
      danger: true,
    });
    if (!agreed) return;
    removal.mutate(id, {
      onSuccess: () => showToast(t('events.imports.removed')),
      onError: showError,
    });
  }

  if (imports.length === 0 && !error) return null;
  return (
    <SettingsCard caption={t('events.imports.caption')}>
      {imports.map((item) => (
        <SettingsRow
          key={item.id}
          icon={CalendarDays}
          label={item.name}
          detail={`${t('events.imports.eventCount', { count: item.eventCount })} · ${dates.date(item.createdAt)}`}
          trailing={
            removal.isPending && removal.variables === item.id ? (
              <Spinner />
            ) : (
              <IconButton
                icon={Trash}
                size={20}
                tone="danger"
                label={t('events.imports.remove', { name: item.name })}
                onPress={() => remove(item)}
                style={atTheEdge}
              />
            )
          }
        />
      ))}
      {hasNextPage && <SettingsRow label={t('general.more')} onPress={fetchNextPage} />}
      {error && <RetryRow error={error} onRetry={refetch} />}
    </SettingsCard>
  );
}
