import {
  flashApi,
  flashLimits,
  type FlashPhoto,
  type GridPage,
  type Quota,
  type Roll,
  type UsableFlashPhoto,
} from '@porchlight/common/contracts/flash';
import { SECOND } from '@porchlight/common/durations';
import {
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../contexts/device';
import { onAppState } from '../utils/appState';
import { isMissing } from '../utils/errors';
import { stopAll } from '../utils/listeners';
import { noteServerTime, serverNow } from '../utils/serverClock';
import { call } from './client/api';
import {
  allItems,
  byCursor,
  fetchAllPages,
  firstPages,
  onEachPage,
  patchCache,
  refresh,
  type DataKey,
} from './client/queries';

/** `photos` holds what has been fetched so far, newest first. */
export type LoadedRoll = Roll & { photos: FlashPhoto[] };

type GridPages = InfiniteData<GridPage>;

const gridKey = (groupId: string): DataKey => ['flash', groupId, 'grid'];
const forPostsKey = (groupId: string): DataKey => ['flash', groupId, 'forPosts'];

/** Each photo that this app has been told of, until it expires. */
const known = new Map<string, { groupId: string; expiresAt: number }>();

function noteExpiries(photos: FlashPhoto[]): void {
  for (const { id, groupId, expiresAt } of photos)
    known.set(id, { groupId, expiresAt: Date.parse(expiresAt) });
}

async function fetchGridPage(groupId: string, cursor?: string, limit?: number): Promise<GridPage> {
  const page = await call(flashApi.grid, { query: { groupId, cursor, limit } });
  // A slow answer carries an old time, which must not keep a photo longer.
  if (Date.parse(page.serverTime) > serverNow()) noteServerTime(page.serverTime);
  noteExpiries(page.items);
  return page;
}

/** How many of these photos come after the page, if they are still there. */
function countBeyond({ items, rolls }: GridPage, photos: FlashPhoto[]): number {
  const last = items.at(-1);
  if (!last) return 0;
  const uploaderIds = rolls.map(({ uploader }) => uploader.id);
  const laterIds = uploaderIds.slice(uploaderIds.lastIndexOf(last.uploaderProfileId) + 1);
  return photos.filter(({ uploaderProfileId, sortAt, id }) =>
    uploaderProfileId === last.uploaderProfileId
      ? sortAt + id < last.sortAt + last.id
      : laterIds.includes(uploaderProfileId),
  ).length;
}

/** New photos push others off the last page. It reads on until they are back, since one may be open or selected. */
async function extendOver(groupId: string, page: GridPage, loaded: FlashPhoto[]): Promise<GridPage> {
  const missing = countBeyond(page, loaded);
  if (!missing || !page.nextCursor) return page;
  const more = await fetchGridPage(groupId, page.nextCursor, Math.min(missing, flashLimits.pageSize));
  const longer = { ...more, items: [...page.items, ...more.items], rolls: [...page.rolls, ...more.rolls] };
  return extendOver(groupId, longer, loaded);
}

/** The photos of one pick are a millisecond apart, the first picked being the latest. */
const MAX_PICK = 20;

/** Earlier picks first, and each in the order in which it was picked. */
export const inPickedOrder = (photos: FlashPhoto[]): FlashPhoto[] =>
  [...photos].sort((one, other) => {
    const gap = Date.parse(one.sortAt) - Date.parse(other.sortAt);
    return Math.abs(gap) < MAX_PICK ? -gap : gap;
  });

function rollsOf({ pages }: GridPages): LoadedRoll[] {
  const rolls = new Map<string, LoadedRoll>();
  for (const page of pages) {
    for (const roll of page.rolls)
      if (!rolls.has(roll.uploader.id)) rolls.set(roll.uploader.id, { ...roll, photos: [] });
  }
  // A roll that changes place between two pages may be sent twice.
  const photos = new Map(pages.flatMap(({ items }) => items.map((photo) => [photo.id, photo] as const)));
  for (const photo of photos.values()) rolls.get(photo.uploaderProfileId)?.photos.push(photo);
  return [...rolls.values()].filter((roll) => roll.photos.length);
}

export function useFlashRolls(groupId: string): UseInfiniteQueryResult<LoadedRoll[]> {
  const client = useQueryClient();
  // Opening the grid again fetches one page, however far it was scrolled.
  useEffect(
    () => () => patchCache<GridPages>(client, gridKey(groupId), (grid) => firstPages(grid, 1)),
    [client, groupId],
  );
  return useInfiniteQuery({
    queryKey: gridKey(groupId),
    async queryFn({ pageParam: { cursor, number } }) {
      const page = await fetchGridPage(groupId, cursor);
      const loaded = client.getQueryData<GridPages>(gridKey(groupId))?.pages ?? [];
      if (number !== loaded.length) return page;
      return extendOver(
        groupId,
        page,
        loaded.flatMap(({ items }) => items),
      );
    },
    initialPageParam: { number: 1 } as { number: number; cursor?: string },
    getNextPageParam: ({ nextCursor }, pages) =>
      nextCursor ? { cursor: nextCursor, number: pages.length + 1 } : undefined,
    select: rollsOf,
    meta: { memoryOnly: true },
  });
}

export const useFlashForPosts = (groupId: string): UseInfiniteQueryResult<UsableFlashPhoto[]> =>
  useInfiniteQuery({
    ...byCursor,
    queryKey: forPostsKey(groupId),
    async queryFn({ pageParam: cursor }) {
      const page = await call(flashApi.forPosts, { query: { groupId, cursor } });
      noteExpiries(page.items);
      return page;
    },
    select: allItems<UsableFlashPhoto>,
    meta: { memoryOnly: true },
  });

export const fetchWholeRoll = (groupId: string, profileId: string): Promise<FlashPhoto[]> =>
  fetchAllPages((cursor) => call(flashApi.list, { query: { groupId, profileId, cursor } }));

const quotaQuery = queryOptions({ queryKey: ['flash', null, 'quota'], queryFn: () => call(flashApi.quota) });

export const useFlashQuota = (): UseQueryResult<Quota> => useQuery(quotaQuery);

function withoutPhotos(grid: GridPages, ids: string[]): GridPages {
  const gone = grid.pages.flatMap(({ items }) => items.filter(({ id }) => ids.includes(id)));
  const pages = grid.pages.map((page) => ({
    ...page,
    items: page.items.filter((photo) => !gone.includes(photo)),
    rolls: page.rolls.map((roll) => ({
      ...roll,
      count: roll.count - gone.filter((photo) => photo.uploaderProfileId === roll.uploader.id).length,
    })),
  }));
  return { ...grid, pages };
}

function dropPhotos(client: QueryClient, groupId: string, ids: string[]): void {
  patchCache<GridPages>(client, gridKey(groupId), (grid) => withoutPhotos(grid, ids));
  patchCache(
    client,
    forPostsKey(groupId),
    onEachPage<FlashPhoto>((items) => items.filter(({ id }) => !ids.includes(id))),
  );
  client.removeQueries({
    queryKey: ['comments', groupId],
    predicate: ({ queryKey }) => ids.some((id) => queryKey.includes(id)),
  });
}

export async function removeFlashPhoto(client: QueryClient, { id, groupId }: FlashPhoto): Promise<void> {
  await call(flashApi.remove, { params: { id } }).catch((error: unknown) => {
    if (!isMissing(error)) throw error;
  });
  dropPhotos(client, groupId, [id]);
}

/** Takes each photo off every screen and out of every cache as it expires, with no need of the network. */
export function useFlashExpiry(): void {
  const client = useQueryClient();
  const { photos } = useDevice();
  useEffect(() => {
    function dropExpired(): void {
      const now = serverNow();
      const expired = [...known].filter(([, { expiresAt }]) => expiresAt <= now);
      if (!expired.length) return;
      const ids = expired.map(([id]) => id);
      for (const id of ids) known.delete(id);
      for (const groupId of new Set(expired.map(([, photo]) => photo.groupId)))
        dropPhotos(client, groupId, ids);
      void photos.clearMemoryCache();
      void refresh(client, ['notifications']);
    }
    const timer = setInterval(dropExpired, SECOND);
    return stopAll([() => clearInterval(timer), onAppState(dropExpired)]);
  }, [client, photos]);
}
