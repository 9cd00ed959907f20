import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { DataKey } from './queries';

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
