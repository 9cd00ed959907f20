import { photoWidths, type Picture } from '@porchlight/common/contracts/media';
import { widthToFetch } from '@porchlight/common/rules/photoSize';
import { PHOTO_BACKGROUND } from '@porchlight/common/rules/postType';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { usePalette } from '../../contexts/palette';
import type { PhotoRequest, Shape } from '../../device/photos';
import { isPhotoMissing, photoRequest, useMediaAccess, type MediaAccess } from '../../services/media';
import { overPhoto } from '../../theme/palettes';
import { useOnline } from '../../utils/appState';
import { PhotoFrame, pictureStyleOf, type PhotoFrameProps } from './PhotoFrame';
import { usePhotoRetries } from './PhotoRetry';

/** In a tile, words would run under its badge. */
const MIN_SIDE_FOR_TEXT = 140;

/** An image view does not say why it failed, so the server is asked. Gives the id of a photo whose file is lost. */
function useMissingPhotoId(access: MediaAccess, failedId?: string, width?: number): string | undefined {
  const [missingId, setMissingId] = useState<string>();
  useEffect(() => {
    if (!failedId) return;
    void isPhotoMissing(access, failedId, width).then((isMissing) => isMissing && setMissingId(failedId));
  }, [access, failedId, width]);
  return missingId;
}

/** An image view loads again whenever it is given another request. */
const usePhotoRequest = (access: MediaAccess, mediaId: string, width?: number): PhotoRequest =>
  useMemo(() => photoRequest(access, mediaId, width), [access, mediaId, width]);

function MissingPhoto({ width, height }: Shape): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Icon icon={ImageOff} size={22} colour={overPhoto.ink} />
      {Math.min(width, height) >= MIN_SIDE_FOR_TEXT && (
        <Text variant="meta" centred style={styles.text}>
          {t('photos.missing')}
        </Text>
      )}
    </View>
  );
}

const FADE_IN = 120;

interface Props extends PhotoFrameProps {
  mediaId: string;
  placeholder?: string;
  /** For flash photos, which are cached in memory only. */
  ephemeral?: boolean;
}

/** What `Photo` takes from a picture that the server described. Its crop and turn go along in `shape`. */
export const pictureProps = (picture: Picture): Pick<Props, 'mediaId' | 'placeholder' | 'shape'> => ({
  mediaId: picture.mediaId,
  placeholder: picture.placeholder,
  shape: picture,
});

/** A ThumbHash says so in the top bit of its third byte. */
const isTransparent = (thumbhash = ''): boolean =>
  atob(thumbhash.slice(0, 4).padEnd(4, 'A')).charCodeAt(2) > 127;

/** A stored photo that fills a box given in points. It asks the server for the width that it draws. */
export const Photo = memo(function Photo({ mediaId, placeholder, ephemeral, ...frame }: Props): ReactNode {
  const { t } = useTranslation();
  const access = useMediaAccess();
  const isOnline = useOnline();
  const isStill = useReducedMotion();
  const backgroundColor = usePalette().isDark && isTransparent(placeholder) ? PHOTO_BACKGROUND : undefined;
  const { ServerImage } = access.photos;

  // Offline, a size that was seen before beats a blur. Back online, a photo that failed gets another try.
  const [failed, setFailed] = useState({ mediaId, isOnline, times: 0, retries: 0 });
  const retries = failed.mediaId === mediaId ? failed.retries : 0;
  const hasFailed = failed.mediaId === mediaId && failed.times > 0;
  const misses = hasFailed && failed.isOnline === isOnline ? failed.times : 0;
  const width =
    misses && !isOnline
      ? photoWidths.at(-misses)
      : widthToFetch(frame.shape ?? frame, frame, PixelRatio.get());
  const source = usePhotoRequest(access, mediaId, width);
  const failedId = misses && isOnline ? mediaId : undefined;
  const isMissing = useMissingPhotoId(access, failedId, width) === mediaId;
  usePhotoRetries(isMissing ? undefined : failedId, retries, () =>
    setFailed({ ...failed, times: 0, retries: retries + 1 }),
  );

  const label = isMissing && frame.label ? `${frame.label}, ${t('photos.missing')}` : frame.label;
  return (
    <PhotoFrame {...frame} label={label}>
      <ServerImage
        key={`${retries} ${hasFailed && failed.isOnline !== isOnline}`}
        source={source}
        recyclingKey={mediaId}
        placeholder={placeholder ? { thumbhash: placeholder } : undefined}
        placeholderContentFit="cover"
        cachePolicy={ephemeral ? 'memory' : 'memory-disk'}
        transition={isStill ? 0 : FADE_IN}
        onError={() =>
          setFailed({ mediaId, isOnline, retries, times: Math.min(misses + 1, photoWidths.length) })
        }
        accessibilityLabel=""
        style={{ ...pictureStyleOf(frame), backgroundColor }}
      />
      {isMissing && placeholder !== undefined && <MissingPhoto {...frame} />}
    </PhotoFrame>
  );
});

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 8,
    backgroundColor: overPhoto.shade,
  },
  text: { color: overPhoto.ink },
});
