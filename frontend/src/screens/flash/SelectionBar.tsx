import type { FlashPhoto } from '@porchlight/common/contracts/flash';
import { useIsFocused } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useSavePhotos } from '../../features/photos/useSavePhotos';
import { inPickedOrder } from '../../services/flash';
import { space } from '../../theme/scales';
import { AllowPostsBox } from './UploadBar';
import type { FlashActions } from './useFlashActions';

interface Props {
  photos: FlashPhoto[];
  actions: FlashActions;
  areMine: boolean;
  canKeep: boolean;
  canRemove: boolean;
  onEnd(): void;
}

export function SelectionBar({
  photos,
  actions: { keep, togglePosts, remove },
  areMine,
  canKeep,
  canRemove,
  onEnd,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { save } = useSavePhotos();
  const count = photos.length;
  useAndroidBack(onEnd, useIsFocused());

  function saveSelected(): void {
    void save(inPickedOrder(photos).map(({ mediaId }) => mediaId));
    onEnd();
  }

  return (
    <>
      <Row gap={0}>
        <Text variant="strong" aria-live="polite" style={styles.count}>
          {count ? t('flash.selected', { count }) : t('flash.tapToSelect')}
        </Text>
        {count > 0 && canRemove && (
          <IconButton
            icon={Trash}
            tone="danger"
            label={t('general.remove')}
            disabled={remove.isPending}
            onPress={() => remove.mutate(photos)}
          />
        )}
        <Button compact variant="plain" label={t('general.cancel')} onPress={onEnd} style={styles.end} />
      </Row>
      {count > 0 && areMine && (
        <AllowPostsBox
          label={t('flash.allowPosts')}
          checked={photos.every(({ allowsPosts }) => allowsPosts)}
          onPress={() => togglePosts.mutate(photos)}
        />
      )}
      <Row wrap style={styles.actions}>
        {count > 0 && canKeep && (
          <Button
            variant="quiet"
            label={t('flash.keep')}
            onPress={() => keep.mutate(photos)}
            style={styles.action}
          />
        )}
        <Button
          icon={Download}
          label={t('general.save')}
          disabled={!count}
          onPress={saveSelected}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
  end: { marginRight: -space.sm },
  actions: { rowGap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
