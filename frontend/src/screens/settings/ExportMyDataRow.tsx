import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactNode } from 'react';
import { useWords } from '../../contexts/words';
import { ExportRow } from '../../features/exports/ExportRow';
import { myDataExport } from '../../services/exports';

export function ExportMyDataRow(): ReactNode {
  const { t } = useWords();
  return (
    <ExportRow
      glyph={FolderArchive}
      label={t('exporting.mine.action')}
      detail={t('exporting.mine.detail')}
      source={myDataExport}
      fileName={t('exporting.mine.file')}
    />
  );
}
