import { useEffect, useState, type ReactNode } from 'react';
import { useMediaAccess } from '../../services/media';
import { isUnfinished, useUploads } from '../../services/uploads';
import { LocalPhoto } from './LocalPhoto';
import { Photo } from './Photo';
import type { PhotoFrameProps } from './PhotoFrame';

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
