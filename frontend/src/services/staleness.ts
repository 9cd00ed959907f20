import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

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
