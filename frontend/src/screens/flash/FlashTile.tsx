import type { FlashPhoto } from '@porchlight/common/contracts/flash';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWords } from '../../contexts/words';
import type { Shape } from '../../device/photos';
import { Photo } from '../../features/photos/Photo';
import { useIsSaved } from '../../services/savedPhotos';
import { overPhoto } from '../../theme/palettes';
import { useTileStyles } from './tileStyles';

interface Props extends Shape {
  photo: FlashPhoto;
  nickname: string;
  timeLeft: string;
  /** Undefined while no selection is being made. */
  selected?: boolean;
  onPress(id: string): void;
  onToggle(id: string): void;
}

export const FlashTile = memo(function FlashTile(props: Props): ReactNode {
  const { photo, nickname, timeLeft, selected, width, height, onPress, onToggle } = props;
  const { t } = useWords();
  const styles = useTileStyles();
  const isSaved = useIsSaved(photo.mediaId);
  const isSelecting = selected !== undefined;
  const facts = [
    t('flash.photoBy', { name: nickname }),
    timeLeft,
    photo.commentCount > 0 && t('flash.comments', { count: photo.commentCount }),
    isSaved && t('flash.saved'),
  ];
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      label={facts.filter(Boolean).join(', ')}
      onPress={() => onPress(photo.id)}
      onLongPress={() => onToggle(photo.id)}
      style={styles.tile}
    >
      <Photo fleeting mediaId={photo.mediaId} placeholder={photo.placeholder} width={width} height={height} />
      {selected && <View style={styles.ring} />}
      {(isSaved || isSelecting || photo.commentCount > 0) && (
        <Row gap={4} style={styles.top}>
          {isSaved && (
            <Row gap={2} style={styles.pill}>
              <Icon glyph={Download} size={13} colour={overPhoto.ink} />
              <Icon glyph={Check} size={13} colour={overPhoto.ink} />
            </Row>
          )}
          {photo.commentCount > 0 && !isSelecting && (
            <Row gap={3} style={styles.pill}>
              <Icon glyph={MessageCircle} size={13} colour={overPhoto.ink} />
              <Text kind="tag" style={styles.pillText}>
                {photo.commentCount}
              </Text>
            </Row>
          )}
          {isSelecting && (
            <View style={[styles.disc, styles.tick, selected && styles.ticked]}>
              {selected && <Icon glyph={Check} size={15} tone="onAccent" />}
            </View>
          )}
        </Row>
      )}
      <View style={styles.bottom}>
        <Row style={styles.pill}>
          <Text kind="tag" selectable={false} style={styles.pillText}>
            {timeLeft}
          </Text>
        </Row>
      </View>
    </Touchable>
  );
});
