import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { PhotoRequest, ServerImageProps } from '../photos';
import { addressAtHand, loadAddress } from './seenPhotos';

/** In a browser, expo-image has no cache for sources with headers, and never frees what it fetched. */
export function BrowserImage({ source, cachePolicy, onError, ...image }: ServerImageProps): ReactNode {
  const [loaded, setLoaded] = useState<{ source: PhotoRequest; address: string }>();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    let isWanted = true;
    loadAddress(source, cachePolicy === 'memory-disk').then(
      (address) => isWanted && setLoaded({ source, address }),
      () => isWanted && fail(),
    );
    return () => {
      isWanted = false;
    };
  }, [source, cachePolicy]);
  const address = loaded?.source === source ? loaded.address : addressAtHand(source);
  return <Image {...image} source={address} loading="eager" draggable={false} />;
}
