import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { showFault } from '../../../components/feedback';
import { Icon } from '../../../components/Icon';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Spinner } from '../../../components/Spinner';
import { useWords } from '../../../contexts/words';
import { useExportCalendar } from '../../../services/calendarFiles';

export function ExportCard(): ReactNode {
  const { t } = useWords();
  const { mutate, isPending, data } = useExportCalendar();
  return (
    <SettingsCard
      caption={t('events.export.caption')}
      footnote={data?.fitsOneFile === false ? t('events.export.inParts') : undefined}
    >
      <SettingsRow
        glyph={CalendarDays}
        label={t('events.export.action')}
        detail={t('events.export.detail')}
        trailing={isPending ? <Spinner /> : <Icon glyph={Download} size={18} tone="muted" />}
        disabled={isPending}
        onPress={() => mutate(undefined, { onError: showFault })}
      />
    </SettingsCard>
  );
}
