import type { PostPhoto } from '@porchlight/common/contracts/posts';
import { badgeInsetOf } from '@porchlight/common/rules/photoLayout';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Photo, pictureProps } from '../../features/photos/Photo';
import { PhotoRetry } from '../../features/photos/PhotoRetry';
import { overPhoto } from '../../theme/palettes';
import { radius as radii, space } from '../../theme/scales';

interface Props {
  photo: PostPhoto;
  width: number;
  height: number;
  radius: number;
  topRadius?: number;
  onOpen(photoId: string): void;
}

/** A post's photo with its comment count. */
export const PhotoButton = memo(function PhotoButton({ photo, onOpen, ...box }: Props): ReactNode {
  const { t } = useTranslation();
  const { commentCount: count } = photo;
  const name = photo.caption || t('blog.photoNumber', { number: photo.order + 1 });
  const inset = badgeInsetOf(box.radius);
  return (
    <View>
      <Touchable label={`${name}, ${t('blog.comments', { count })}`} onPress={() => onOpen(photo.id)}>
        <Photo {...pictureProps(photo)} label={name} {...box} />
        {count > 0 && (
          <Row gap={space.xs} style={[styles.badge, { right: inset, bottom: inset }]}>
            <Icon icon={MessageCircle} size={14} colour={overPhoto.ink} />
            <Text variant="tag" selectable={false} style={styles.count}>
              {count}
            </Text>
          </Row>
        )}
      </Touchable>
      <PhotoRetry mediaId={photo.mediaId} />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minHeight: 26,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: overPhoto.shade,
  },
  count: { paddingRight: 3, color: overPhoto.ink },
});
