import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../../components/feedback';
import { Icon } from '../../../components/Icon';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Spinner } from '../../../components/Spinner';
import { useExportCalendar } from '../../../services/calendarFiles';

export function ExportCard(): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, data } = useExportCalendar();
  return (
    <SettingsCard
      caption={t('events.export.caption')}
      footnote={data?.fitsOneFile === false ? t('events.export.inParts') : undefined}
    >
      <SettingsRow
        icon={CalendarDays}
        label={t('events.export.action')}
        detail={t('events.export.detail')}
        trailing={isPending ? <Spinner /> : <Icon icon={Download} size={18} tone="muted" />}
        disabled={isPending}
        onPress={() => mutate(undefined, { onError: showError })}
      />
    </SettingsCard>
  );
}
