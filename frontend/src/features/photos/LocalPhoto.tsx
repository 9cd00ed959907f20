import { PHOTO_PAPER } from '@porchlight/common/rules/postType';
import { Image } from 'expo-image';
import { memo, useState, type ReactNode } from 'react';
import { usePalette } from '../../contexts/palette';
import { PhotoFrame, type PhotoFrameProps } from './PhotoFrame';

/** A file on this device. Its space stays empty when the device cannot decode it. */
export const LocalPhoto = memo(function LocalPhoto({
  uri,
  ...frame
}: PhotoFrameProps & { uri?: string }): ReactNode {
  const [undecodable, setUndecodable] = useState<string>();
  const backgroundColor = usePalette().isDark ? PHOTO_PAPER : undefined;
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
          style={{ width: frame.width, height: frame.height, backgroundColor }}
        />
      )}
    </PhotoFrame>
  );
});
