import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import type { ServerAnswer } from '../files';
import type { PhotoRequest, Photos, ServerImageProps } from '../photos';
import { BrowserPhoto } from './BrowserPhoto';
import { chooseFiles } from './chooseFiles';
import { deleteBlobs, findBlob } from './keptBlobs';
import { addressAtHand, clearCache, clearMemoryCache, fetchCached, joinLoad } from './photoCache';
import { handOverPhotos } from './saveFiles';

/** In a browser, expo-image has no cache for sources with headers, and never frees what it fetched. */
function BrowserImage({ source, cachePolicy, onError, ...image }: ServerImageProps): ReactNode {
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

async function download(request: PhotoRequest): Promise<ServerAnswer> {
  const response = await fetchCached(request, false);
  const data: unknown = response.ok ? new BrowserPhoto(await response.blob()) : await response.json();
  return { status: response.status, data };
}

export const browserPhotos: Photos = {
  // Not every system counts HEIC among its image types.
  pick: async (most) =>
    (await chooseFiles('image/*,.heic,.heif', most > 1)).map((file) => new BrowserPhoto(file)),
  download: (request) => download(request).catch(() => ({ status: 0 })),
  askToSave: async () => true,
  saveTogether: (photos, note) =>
    handOverPhotos(
      photos.map(({ file, name }) => (file as BrowserPhoto).toFile(name)),
      note,
    ),
  async findCopy(userId, mediaId) {
    // A browser that refuses storage has kept nothing.
    const blob = await findBlob(userId, mediaId).catch(() => undefined);
    return blob && new BrowserPhoto(blob);
  },
  deleteCopies: deleteBlobs,
  ServerImage: BrowserImage,
  clearMemoryCache,
  clearCache,
};
