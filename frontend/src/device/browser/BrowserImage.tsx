import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import type { PhotoRequest, ServerImageProps } from '../photos';
import { addressAtHand, joinLoad } from './seenPhotos';

/** In a browser, expo-image has no cache for sources with headers, and never frees what it fetched. */
export function BrowserImage({ source, cachePolicy, onError, ...image }: ServerImageProps): ReactNode {
  const [loaded, setLoaded] = useState<{ source: PhotoRequest; address: string }>();
  const atHand = useMemo(() => addressAtHand(source), [source]);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    if (atHand) return;
    let isWanted = true;
    const load = joinLoad(source, cachePolicy === 'memory-disk');
    load.address.then(
      (address) => isWanted && setLoaded({ source, address }),
      () => isWanted && fail(),
    );
    return () => {
      isWanted = false;
      load.leave();
    };
  }, [source, cachePolicy, atHand]);
  const address = atHand ?? (loaded?.source === source ? loaded.address : undefined);
  const entrance = atHand ? { placeholder: undefined, transition: 0 } : {};
  return (
    <Image key={source.uri} {...image} {...entrance} source={address} loading="eager" draggable={false} />
  );
}
