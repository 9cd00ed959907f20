import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { ProfileAvatar } from '../../features/people/ProfileAvatar';
import type { LoadedRoll } from '../../services/flash';
import { useSavedPhotos } from '../../services/savedPhotos';
import { space, TOUCH_SIZE } from '../../theme/scales';
import { useSaveRoll } from './useSaveRoll';

export const RollHeading = memo(function RollHeading({
  groupId,
  roll,
}: {
  groupId: string;
  roll: LoadedRoll;
}): ReactNode {
  const { t } = useTranslation();
  const saveRoll = useSaveRoll(groupId);
  const { uploader, count, photos } = roll;
  const isAllSaved = useSavedPhotos(
    ({ ids }) => photos.length >= count && photos.every(({ mediaId }) => ids.has(mediaId)),
  );
  return (
    <Row style={styles.heading}>
      <ProfileAvatar author={uploader} size={32} />
      <Text role="heading" aria-level={2} kind="strong" style={styles.title}>
        {t('flash.roll', { name: uploader.nickname, count })}
      </Text>
      {isAllSaved ? (
        <Row gap={space.xs}>
          <Icon glyph={Check} size={18} tone="good" />
          <Text kind="label" tone="good">
            {t('flash.allSaved')}
          </Text>
        </Row>
      ) : (
        <Button
          compact
          look="plain"
          glyph={Download}
          label={t('flash.saveAll')}
          aria-label={t('flash.saveAllFrom', { name: uploader.nickname })}
          busy={saveRoll.isPending && saveRoll.variables.uploader.id === uploader.id}
          onPress={() => saveRoll.mutate(roll)}
          style={styles.save}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_SIZE + space.xs, paddingBottom: space.xs },
  title: { flex: 1 },
  save: { maxWidth: '50%', marginRight: -space.sm },
});
