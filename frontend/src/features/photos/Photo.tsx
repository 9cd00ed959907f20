import { photoWidths } from '@porchlight/common/contracts/media';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { photoRequest, useMediaAccess } from '../../services/media';
import { useOnline } from '../../utils/online';
import { PhotoFrame, type PhotoFrameProps } from './PhotoFrame';

/** Stretching this little cannot be seen, and spares a download several times as large. */
const MOST_STRETCH = 1.2;
const FADE_IN = 120;

interface Props extends PhotoFrameProps {
  mediaId: string;
  placeholder?: string;
  /** For flash photos, which are cached in memory only. */
  fleeting?: boolean;
}

/** A stored photo that fills a box given in points. It asks the server for the width that it draws. */
export const Photo = memo(function Photo({ mediaId, placeholder, fleeting, ...frame }: Props): ReactNode {
  const access = useMediaAccess();
  const isOnline = useOnline();
  const isStill = useReducedMotion();
  const { ServerImage } = access.photos;

  // Offline, a size that was seen before beats a blur. Back online, a photo that failed gets another try.
  const [failed, setFailed] = useState({ mediaId, isOnline, times: 0 });
  const hasFailed = failed.mediaId === mediaId && failed.times > 0;
  const misses = hasFailed && failed.isOnline === isOnline ? failed.times : 0;
  const fitting = photoWidths.find((stored) => stored * MOST_STRETCH >= frame.width * PixelRatio.get());
  const width = misses && !isOnline ? photoWidths.at(-misses) : fitting;
  const source = useMemo(() => photoRequest(access, mediaId, width), [access, mediaId, width]);

  return (
    <PhotoFrame {...frame}>
      <ServerImage
        key={hasFailed ? String(isOnline) : undefined}
        source={source}
        recyclingKey={mediaId}
        placeholder={placeholder ? { thumbhash: placeholder } : undefined}
        placeholderContentFit="cover"
        cachePolicy={fleeting ? 'memory' : 'memory-disk'}
        transition={isStill ? 0 : FADE_IN}
        onError={() => setFailed({ mediaId, isOnline, times: Math.min(misses + 1, photoWidths.length) })}
        alt=""
        style={{ width: frame.width, height: frame.height }}
      />
    </PhotoFrame>
  );
});
