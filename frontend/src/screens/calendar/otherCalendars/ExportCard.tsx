import { CALENDAR_TYPE, calendarFilesApi } from '@porchlight/common/contracts/calendarFiles';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Spinner } from '../../../components/Spinner';
import { useSaveDownload } from '../../../services/downloads';
import { describeFault } from '../../../utils/faults';

export function ExportCard(): ReactNode {
  const { t } = useTranslation();
  const save = useSaveDownload();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      save({ path: calendarFilesApi.export.path, fileName: 'Porchlight.ics', mimeType: CALENDAR_TYPE }),
    onError: (error) => showToast(describeFault(error)),
  });
  return (
    <SettingsCard caption={t('events.export.caption')}>
      <SettingsRow
        glyph={Download}
        label={t('events.export.action')}
        detail={t('events.export.detail')}
        trailing={isPending ? <Spinner /> : null}
        disabled={isPending}
        onPress={mutate}
      />
    </SettingsCard>
  );
}
