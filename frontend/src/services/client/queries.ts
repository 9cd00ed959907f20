import type { Page } from '@porchlight/common/contracts/paging';
import type { Topic } from '@porchlight/common/contracts/realtime';
import { MINUTE } from '@porchlight/common/durations';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  type InfiniteData,
  type Query,
  type QueryFilters,
} from '@tanstack/react-query';
import { isClientError, reportIfBug } from '../../utils/errors';

// TanStack Query takes any answer for a fresh one, even when it was asked for before the news came.

/** Invalidating does not restart a first load, so one that is under way is followed by another. */
export function markStale(client: QueryClient, filters: QueryFilters = {}): Promise<void> {
  for (const query of client.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })) {
    if (query.state.data === undefined) fetchAgainAfter(client, query);
  }
  return client.invalidateQueries(filters);
}

/** Asking for a further page calls off a list's refetch, which is made up for once that page is here. */
export function keepPagedListsFresh(client: QueryClient): void {
  client.getQueryCache().subscribe((event) => {
    const isPaging =
      event.type === 'updated' && event.action.type === 'fetch' && event.action.meta?.fetchMore;
    // The query gets the new fetch's promise just after this event.
    if (isPaging && event.query.state.isInvalidated)
      queueMicrotask(() => fetchAgainAfter(client, event.query));
  });
}

function fetchAgainAfter(client: QueryClient, { promise, queryKey }: Query): void {
  promise?.then(
    () => client.invalidateQueries({ queryKey, exact: true }),
    () => undefined,
  );
}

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
        retry: (failures, error) => failures < 2 && !isClientError(error),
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

/**
 * Changes what is cached under a key without fetching. A fetch that is under way may have been answered before
 * the change, so the change is made again when it lands: it must be safe to repeat.
 */
export function patchCache<Data>(client: QueryClient, queryKey: DataKey, change: (data: Data) => Data): void {
  for (const query of client.getQueryCache().findAll({ queryKey })) {
    const apply = (): void => {
      const { data, dataUpdatedAt, isInvalidated } = query.state;
      if (data === undefined) return;
      // One piece of news does not make stale data fresh.
      client.setQueryData(query.queryKey, change(data as Data), { updatedAt: dataUpdatedAt });
      if (isInvalidated) query.invalidate();
    };
    apply();
    if (query.state.fetchStatus !== 'idle') query.promise?.then(apply, () => undefined);
  }
}

export const firstPages = <Part>(
  { pages, pageParams }: InfiniteData<Part>,
  count: number,
): InfiniteData<Part> => ({
  pages: pages.slice(0, count),
  pageParams: pageParams.slice(0, count),
});
