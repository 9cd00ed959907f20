import type { FlashPhoto } from '@porchlight/common/contracts/flash';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PaletteProvider, themedStyles } from '../../contexts/palette';
import type { Shape } from '../../device/photos';
import { LocalPhoto } from '../../features/photos/LocalPhoto';
import { Photo } from '../../features/photos/Photo';
import { SelectionMark } from '../../features/photos/PhotoMarks';
import { useIsSaved } from '../../services/stores/savedPhotos';
import { cancelUpload, isPermanentFailure, retryUpload, useUploads } from '../../services/transfers/uploads';
import { darkPalette, overPhoto } from '../../theme/palettes';
import { radius, space } from '../../theme/scales';

const INSET = 6;
const DISC = 24;
/** The usual track of a progress bar would vanish in the shade. */
const overUnsentPhoto = { ...darkPalette, hairline: '#FFFFFF66' };

interface Props extends Shape {
  photo: FlashPhoto;
  nickname: string;
  timeLeft: string;
  /** Undefined while no selection is being made. */
  selected?: boolean;
  onPress(id: string): void;
  onToggle(id: string): void;
}

export function FlashTile(props: Props): ReactNode {
  const { photo, nickname, timeLeft, selected, width, height, onPress, onToggle } = props;
  const { t } = useTranslation();
  const styles = useTileStyles();
  const isSaved = useIsSaved(photo.mediaId);
  const isSelecting = selected !== undefined;
  const facts = [
    t('flash.photoBy', { name: nickname }),
    timeLeft,
    photo.commentCount > 0 && t('flash.comments', { count: photo.commentCount }),
    isSaved && t('flash.saved'),
    photo.allowsPosts && t('flash.allowsPosts'),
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
      <Photo
        ephemeral
        mediaId={photo.mediaId}
        placeholder={photo.placeholder}
        width={width}
        height={height}
      />
      {isSelecting && <SelectionMark selected={selected} corners={styles.corners} />}
      {(isSaved || photo.allowsPosts || photo.commentCount > 0) && (
        <Row wrap gap={4} style={styles.top}>
          {isSaved && (
            <Row gap={2} style={styles.pill}>
              <Icon icon={Download} size={13} colour={overPhoto.ink} />
              <Icon icon={Check} size={13} colour={overPhoto.ink} />
            </Row>
          )}
          {photo.commentCount > 0 && !isSelecting && (
            <Row gap={3} style={styles.pill}>
              <Icon icon={MessageCircle} size={13} colour={overPhoto.ink} />
              <Text variant="tag" style={styles.pillText}>
                {photo.commentCount}
              </Text>
            </Row>
          )}
          {photo.allowsPosts && !isSelecting && (
            <View style={[styles.disc, styles.last]}>
              <Icon icon={BookOpen} size={13} colour={overPhoto.ink} />
            </View>
          )}
        </Row>
      )}
      <View style={styles.bottom}>
        <Row style={styles.pill}>
          <Text variant="tag" selectable={false} style={styles.pillText}>
            {timeLeft}
          </Text>
        </Row>
      </View>
    </Touchable>
  );
}

export const useTileStyles = themedStyles((palette) => ({
  tile: { borderRadius: radius.sm, backgroundColor: palette.fill, overflow: 'hidden' },
  top: { position: 'absolute', top: INSET, left: INSET, right: INSET, rowGap: 4 },
  bottom: { position: 'absolute', bottom: INSET, left: INSET, right: 3 },
  progress: {
    position: 'absolute',
    bottom: INSET,
    left: INSET,
    right: INSET,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: overPhoto.shade,
  },
  unsent: { opacity: 0.6 },
  pill: {
    minHeight: DISC,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: 7,
    borderRadius: radius.md,
    backgroundColor: overPhoto.shade,
  },
  pillText: { color: overPhoto.ink, flexShrink: 1 },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: overPhoto.shade,
  },
  last: { marginLeft: 'auto' },
  corners: { borderRadius: radius.sm },
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    paddingTop: space.md,
    backgroundColor: overPhoto.shade,
  },
  corner: { position: 'absolute', top: 0, right: 0, paddingTop: INSET, paddingRight: INSET, padding: 14 },
}));

export function UploadTile({ mediaId, ...size }: Shape & { mediaId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useTileStyles();
  const upload = useUploads((uploads) => uploads[mediaId]);
  if (!upload) return null;
  const hasFailed = upload.state === 'failed';
  const isRefused = isPermanentFailure(upload.error);
  return (
    <View style={styles.tile}>
      <View style={styles.unsent}>
        <LocalPhoto uri={upload.previewUri} {...size} />
      </View>
      <PaletteProvider value={overUnsentPhoto}>
        {!hasFailed && (
          <View style={styles.progress}>
            <ProgressBar share={upload.progress} label={t('flash.uploads.progress')} />
          </View>
        )}
        {isRefused && (
          <View style={styles.veil}>
            <Icon icon={ImageOff} />
            <Text variant="tag" centred>
              {t('flash.uploads.refused')}
            </Text>
          </View>
        )}
        {hasFailed && !isRefused && (
          <Touchable onPress={() => retryUpload(mediaId)} style={styles.veil}>
            <Icon icon={RotateCw} />
            <Text variant="tag" centred>
              {t('general.retry')}
            </Text>
          </Touchable>
        )}
        {upload.state !== 'done' && (
          <Touchable
            label={t(hasFailed ? 'flash.uploads.dismiss' : 'flash.uploads.cancel')}
            onPress={() => cancelUpload(mediaId)}
            style={styles.corner}
          >
            <View style={styles.disc}>
              <Icon icon={X} size={16} />
            </View>
          </Touchable>
        )}
      </PaletteProvider>
    </View>
  );
}
