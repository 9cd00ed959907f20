import type { Group } from '@porchlight/common/contracts/groups';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useWords } from '../../contexts/words';
import { blogExport } from '../../services/exports';
import { ExportRow, type ExportRowLook } from './ExportRow';

interface Props {
  group: Pick<Group, 'id' | 'name'>;
  /** Replaces the row's words and icon, for a list of several groups. */
  look?: ExportRowLook;
}

export function ExportBlogRow({ group: { id, name }, look }: Props): ReactNode {
  const { t } = useWords();
  return (
    <ExportRow
      {...(look ?? {
        glyph: BookOpen,
        label: t('exporting.blog.action'),
        detail: t('exporting.blog.detail'),
      })}
      source={blogExport(id)}
      fileName={t('exporting.blog.file', { name })}
    />
  );
}
