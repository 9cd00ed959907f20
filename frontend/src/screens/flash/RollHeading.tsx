import type { UseMutationResult } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { showError, showToast } from '../../components/feedback';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ProfileAvatar } from '../../features/account/ProfileAvatar';
import { useSavePhotos } from '../../features/photos/useSavePhotos';
import { useWrite } from '../../services/client/useWrite';
import { fetchWholeRoll, inPickedOrder, type LoadedRoll } from '../../services/flash';
import { useSavedPhotos } from '../../services/stores/savedPhotos';
import { space, TOUCH_SIZE } from '../../theme/scales';
import { i18n } from '../../utils/i18n';

/** Saves what is not yet saved of one uploader's photos, whether or not the grid has reached them. */
function useSaveRoll(groupId: string): UseMutationResult<void, Error, LoadedRoll> {
  const { save } = useSavePhotos();
  return useWrite({
    async mutationFn({ uploader, count, photos }) {
      const all = photos.length >= count ? photos : await fetchWholeRoll(groupId, uploader.id);
      const saved = useSavedPhotos.getState().ids;
      const unsaved = inPickedOrder(all)
        .map(({ mediaId }) => mediaId)
        .filter((mediaId) => !saved.has(mediaId));
      if (unsaved.length) await save(unsaved);
      else showToast(i18n.t('flash.allSaved'));
    },
    onError: (error) => showError(error),
  });
}

/** Below this width, or with large text, the name needs the room that the action's words would take. */
const ROOMY_WIDTH = 350;

export function RollHeading({ groupId, roll }: { groupId: string; roll: LoadedRoll }): ReactNode {
  const { t } = useTranslation();
  const saveRoll = useSaveRoll(groupId);
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / fontScale >= ROOMY_WIDTH;
  const { uploader, count, photos } = roll;
  const isAllSaved = useSavedPhotos(
    ({ ids }) => photos.length >= count && photos.every(({ mediaId }) => ids.has(mediaId)),
  );
  return (
    <Row style={styles.heading}>
      <ProfileAvatar author={uploader} size={32} />
      <Row accessible role="heading" aria-level={2} gap={0} style={styles.title}>
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {uploader.nickname}
        </Text>
        <Text variant="strong" style={styles.count}>{` · ${t('flash.photos', { count })}`}</Text>
      </Row>
      {isAllSaved ? (
        <Row role="img" accessible aria-label={t('flash.allSaved')} gap={space.xs}>
          <Icon icon={Check} size={20} tone="good" />
          {hasRoom && (
            <Text variant="strong" tone="good">
              {t('flash.allSaved')}
            </Text>
          )}
        </Row>
      ) : (
        <Touchable
          label={t('flash.saveAllFrom', { name: uploader.nickname })}
          disabled={saveRoll.isPending && saveRoll.variables.uploader.id === uploader.id}
          onPress={() => saveRoll.mutate(roll)}
          style={styles.save}
        >
          <Icon icon={Download} size={hasRoom ? 20 : 24} tone="accent" />
          {hasRoom && (
            <Text variant="strong" tone="accent">
              {t('flash.saveAll')}
            </Text>
          )}
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_SIZE + space.xs, paddingBottom: space.xs },
  title: { flex: 1 },
  name: { flexShrink: 1, minWidth: 0 },
  count: { flexShrink: 0 },
  save: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
});
