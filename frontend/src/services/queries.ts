import type { Page } from '@porchlight/common/contracts/paging';
import type { Topic } from '@porchlight/common/contracts/realtime';
import { MINUTE } from '@porchlight/common/durations';
import { MutationCache, QueryCache, QueryClient, type InfiniteData } from '@tanstack/react-query';
import { isRefusal, reportIfBug } from '../utils/faults';
import { keepPagedListsFresh, markStale } from './staleness';

/** A topic, then the group that the data belongs to or null, then whatever else names it. */
export type DataKey = readonly [Topic, string | null, ...unknown[]];

declare module '@tanstack/react-query' {
  interface Register {
    /** `memoryOnly` keeps a query off the device's storage. */
    queryMeta: { memoryOnly?: boolean };
  }
}

/** The socket reports changes and reconnecting refetches, so this only bounds a missed report. */
const STALE_WHILE_LIVE = 5 * MINUTE;

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
    queryCache: new QueryCache({ onError: reportIfBug }),
    mutationCache: new MutationCache({ onError: reportIfBug }),
    defaultOptions: {
      queries: {
        staleTime: STALE_WHILE_LIVE,
        // What was seen stays for offline use; the stored copy has its own cap.
        gcTime: Infinity,
        retry: (failures, error) => failures < 2 && !isRefusal(error),
      },
      // Writes fail inline when offline. Votes and chat have the outbox.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  keepPagedListsFresh(client);
  return client;
}

/** Marks these topics stale, in one group or in all, and fetches again what is on screen. */
export function refresh(client: QueryClient, topics: Topic[], groupId?: string): Promise<void> {
  return markStale(client, {
    predicate: ({ queryKey }) => {
      const [topic, group] = queryKey as DataKey;
      return topics.includes(topic) && (!groupId || !group || group === groupId);
    },
  });
}

/** Spread into `useInfiniteQuery` for a list paged by cursor. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }): string | undefined =>
    nextCursor ?? undefined,
};

export const allItems = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(({ items }) => items);

/** For a list that is paged from its newest item. */
export const oldestFirst = <Item>(list: InfiniteData<Page<Item>>): Item[] => allItems(list).reverse();

/** Makes a change for `patchCache` out of a change to each page's items. */
export const onEachPage =
  <Item>(change: (items: Item[]) => Item[]) =>
  (list: InfiniteData<Page<Item>>): InfiniteData<Page<Item>> => ({
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: change(page.items) })),
  });

export async function fetchAllPages<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await fetchPage(cursor);
  return nextCursor ? [...items, ...(await fetchAllPages(fetchPage, nextCursor))] : items;
}
