import type { Group } from '@porchlight/common/contracts/groups';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showToast } from '../../components/feedback';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { SettingsRow, type SettingsRowProps } from '../../components/SettingsRow';
import { blogExport, myDataExport, useExport, type ExportSource } from '../../services/exports';
import { space } from '../../theme/scales';
import { useOnline } from '../../utils/appState';

export type ExportRowContent = Pick<SettingsRowProps, 'label' | 'detail' | 'icon' | 'leading'>;

interface Props extends ExportRowContent {
  source: ExportSource;
  /** Without its ending. */
  fileName: string;
}

/** A row of a SettingsCard that downloads a zip, and shows its progress in place. */
export function ExportRow({ source, fileName, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { running, error, start } = useExport(source, `${fileName}.zip`);
  // The row may be off the screen by the end.
  const begin = (): Promise<unknown> => start().catch(() => showToast(t('exporting.failed')));

  if (!running) {
    return (
      <>
        <SettingsRow
          {...row}
          detail={online ? row.detail : t('exporting.offline')}
          disabled={!online}
          trailing={<Icon icon={Download} size={18} tone="muted" />}
          onPress={begin}
        />
        <InlineError error={error} style={styles.below} />
      </>
    );
  }
  const { percent, controller } = running;
  return (
    <>
      <SettingsRow
        {...row}
        detail={t('exporting.progress', { percent })}
        trailing={
          <Button compact variant="plain" label={t('general.cancel')} onPress={() => controller.abort()} />
        }
      />
      <View style={styles.below}>
        <ProgressBar share={percent / 100} label={row.label} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ below: { marginHorizontal: space.md, marginBottom: 14 } });

interface ExportBlogRowProps {
  group: Pick<Group, 'id' | 'name'>;
  /** Replaces the row's words and icon, for a list of several groups. */
  content?: ExportRowContent;
}

export function ExportBlogRow({ group: { id, name }, content }: ExportBlogRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ExportRow
      {...(content ?? {
        icon: BookOpen,
        label: t('exporting.blog.action'),
        detail: t('exporting.blog.detail'),
      })}
      source={blogExport(id)}
      fileName={t('exporting.blog.file', { name })}
    />
  );
}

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
