import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../contexts/palette';
import { useWords } from '../../../contexts/words';
import { radius, space } from '../../../theme/scales';
import { useOnline } from '../../../utils/online';
import { useEditing } from '../sessionContext';
import type { Publishing } from './usePublishing';

interface Props {
  publishing: Publishing;
  pendingUploads: number;
}

/** Says why Publish is waiting or what stopped it, and warns when the draft cannot be saved. */
export function PublishNotice({ publishing, pendingUploads }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const online = useOnline();
  const unsaved = useEditing((state) => state.saving === 'failed');
  return (
    <>
      {unsaved && (
        <Banner tone="danger" glyph={HardDrive} text={t('editor.notSaved')} style={styles.notice} />
      )}
      <InlineError error={publishing.error} style={styles.notice} />
      {publishing.stage === 'waiting' && (!online || pendingUploads > 0) && (
        <Row style={[styles.notice, styles.waiting]}>
          <Text role="status" kind="meta" tone="text" style={styles.reason}>
            {online ? t('editor.waiting.photos', { count: pendingUploads }) : t('editor.waiting.network')}
          </Text>
          <Button look="plain" compact label={t('general.cancel')} onPress={publishing.stopWaiting} />
        </Row>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { marginHorizontal: space.gutter, marginBottom: space.sm },
  waiting: {
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.accentWash,
  },
  reason: { flex: 1, paddingVertical: space.sm },
}));
