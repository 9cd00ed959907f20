import { PHOTO_BACKGROUND } from '@porchlight/common/rules/postType';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { usePalette } from '../../contexts/palette';
import { useMediaAccess } from '../../services/media';
import { isUnfinished, useUploads } from '../../services/transfers/uploads';
import { Photo } from './Photo';
import { PhotoFrame, pictureStyleOf, type PhotoFrameProps } from './PhotoFrame';

/** A file on this device. Its space stays empty when the device cannot decode it. */
export function LocalPhoto({ uri, ...frame }: PhotoFrameProps & { uri?: string }): ReactNode {
  const [undecodable, setUndecodable] = useState<string>();
  const backgroundColor = usePalette().isDark ? PHOTO_BACKGROUND : undefined;
  return (
    <PhotoFrame {...frame}>
      {!!uri && uri !== undecodable && (
        <Image
          source={uri}
          recyclingKey={uri}
          cachePolicy="none"
          loading="eager"
          onError={() => setUndecodable(uri)}
          accessibilityLabel=""
          style={{ ...pictureStyleOf(frame), backgroundColor }}
        />
      )}
    </PhotoFrame>
  );
}

/** A draft's photo: the copy on this device where there is one that it can draw, or else the server's. */
export function DraftPhoto({ mediaId, ...frame }: PhotoFrameProps & { mediaId: string }): ReactNode {
  const { photos, userId } = useMediaAccess();
  const isUnsent = useUploads((uploads) => isUnfinished(uploads[mediaId]));
  const [found, setFound] = useState<{ mediaId: string; uri?: string }>();

  useEffect(() => {
    let isWanted = true;
    const finding = photos.findCopy(userId, mediaId).then(async (copy) => {
      const uri = (await copy?.measure()) && copy?.uri;
      if (isWanted) setFound({ mediaId, uri });
      return copy;
    });
    return () => {
      isWanted = false;
      void finding.then((copy) => copy?.release());
    };
  }, [photos, userId, mediaId]);

  const copy = found?.mediaId === mediaId ? found : undefined;
  if (copy && !copy.uri && !isUnsent) return <Photo mediaId={mediaId} {...frame} />;
  return <LocalPhoto uri={copy?.uri} {...frame} />;
}
