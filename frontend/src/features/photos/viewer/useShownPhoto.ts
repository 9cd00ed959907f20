import type { Picture } from '@porchlight/common/contracts/media';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Pages } from '../../../components/List';

/** `id` is the post photo's or the flash photo's, not its media's. */
export interface ViewerPhoto extends Picture {
  id: string;
  caption?: string;
  commentCount?: number;
  /** Quarter turns. The viewer shows the whole picture, so it takes no crop. */
  turn?: number | null;
}

export type PhotoKind = 'post' | 'flash';

const PHOTOS_AHEAD = 5;
/** How far new posts may have pushed a photo past the pages that were loaded. The flash grid keeps its own. */
const MAX_PUSHED_BY = { post: 200, flash: -Infinity } satisfies Record<PhotoKind, number>;

interface Source<Photo> {
  kind: PhotoKind;
  photos: Photo[];
  pages?: Pages;
  firstId: string;
}

interface ShownPhoto<Photo> {
  /** The list as it was when it last held the photo. */
  photos: Photo[];
  /** -1 until the first photo has been found. */
  index: number;
  /** It was removed, or has expired. */
  isGone: boolean;
  show(id: string): void;
}

/** Keeps one photo of a live, paged list in view while others come and go. */
export function useShownPhoto<Photo extends ViewerPhoto>(source: Source<Photo>): ShownPhoto<Photo> {
  const { kind, photos: live, pages, firstId } = source;
  const [shownId, show] = useState(firstId);
  const [held, setHeld] = useState<Photo[]>([]);
  const liveIds = new Set(live.map(({ id }) => id));
  const isListed = liveIds.has(shownId);
  if (isListed && held !== live) setHeld(live);
  const photos = isListed ? live : held;
  const index = photos.findIndex(({ id }) => id === shownId);

  const wasPushedOff = (): boolean =>
    live.length < index + MAX_PUSHED_BY[kind] && !photos.slice(index).some(({ id }) => liveIds.has(id));
  const mayBeFurtherOn = !isListed && !!pages?.hasNextPage && (index < 0 || wasPushedOff());
  const wantsMore = mayBeFurtherOn || (isListed && index + PHOTOS_AHEAD >= live.length);
  const fetchMore = useEffectEvent(() => {
    if (pages?.hasNextPage && !pages.isFetchingNextPage) pages.fetchNextPage();
  });
  useEffect(() => {
    if (wantsMore) fetchMore();
  }, [wantsMore, index, live.length]);

  return { photos, index, isGone: index >= 0 && !isListed && !mayBeFurtherOn, show };
}
