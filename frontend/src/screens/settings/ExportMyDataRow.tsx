import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '../../features/account/ExportRow';
import { myDataExport } from '../../services/exports';

export function ExportMyDataRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ExportRow
      icon={FolderArchive}
      label={t('exporting.mine.action')}
      detail={t('exporting.mine.detail')}
      source={myDataExport}
      fileName={t('exporting.mine.file')}
    />
  );
}
