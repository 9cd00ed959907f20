import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { showToast } from '../../components/feedback';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { ProgressBar } from '../../components/ProgressBar';
import { SettingsRow, type SettingsRowProps } from '../../components/SettingsRow';
import { useWords } from '../../contexts/words';
import { useExport, type ExportSource } from '../../services/exports';
import { space } from '../../theme/scales';
import { useOnline } from '../../utils/online';

export type ExportRowLook = Pick<SettingsRowProps, 'label' | 'detail' | 'glyph' | 'leading'>;

interface Props extends ExportRowLook {
  source: ExportSource;
  /** Without its ending. */
  fileName: string;
}

/** A row of a SettingsCard that downloads a zip, and shows its progress in place. */
export function ExportRow({ source, fileName, ...row }: Props): ReactNode {
  const { t } = useWords();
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
          trailing={<Icon glyph={Download} size={18} tone="muted" />}
          onPress={begin}
        />
        <InlineError error={error} style={styles.below} />
      </>
    );
  }
  const { percent, stopper } = running;
  return (
    <>
      <SettingsRow
        {...row}
        detail={t('exporting.progress', { percent })}
        trailing={<Button compact look="plain" label={t('general.cancel')} onPress={() => stopper.abort()} />}
      />
      <View style={styles.below}>
        <ProgressBar share={percent / 100} label={row.label} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ below: { marginHorizontal: space.md, marginBottom: 14 } });
