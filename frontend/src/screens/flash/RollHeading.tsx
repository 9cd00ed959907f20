import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWords } from '../../contexts/words';
import { ProfileAvatar } from '../../features/people/ProfileAvatar';
import type { LoadedRoll } from '../../services/flash';
import { useSavedPhotos } from '../../services/savedPhotos';
import { space, TOUCH_SIZE } from '../../theme/scales';
import { useSaveRoll } from './useSaveRoll';

/** Below this width, or with large text, the name needs the room that the action's words would take. */
const ROOMY_WIDTH = 350;

export const RollHeading = memo(function RollHeading({
  groupId,
  roll,
}: {
  groupId: string;
  roll: LoadedRoll;
}): ReactNode {
  const { t } = useWords();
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
        <Text kind="strong" numberOfLines={1} style={styles.name}>
          {uploader.nickname}
        </Text>
        <Text kind="strong" style={styles.count}>{` · ${t('flash.photos', { count })}`}</Text>
      </Row>
      {isAllSaved ? (
        <Row role="img" accessible aria-label={t('flash.allSaved')} gap={space.xs}>
          <Icon glyph={Check} size={20} tone="good" />
          {hasRoom && (
            <Text kind="strong" tone="good">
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
          <Icon glyph={Download} size={hasRoom ? 20 : 24} tone="accent" />
          {hasRoom && (
            <Text kind="strong" tone="accent">
              {t('flash.saveAll')}
            </Text>
          )}
        </Touchable>
      )}
    </Row>
  );
});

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
