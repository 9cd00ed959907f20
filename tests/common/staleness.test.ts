import { keepPagedListsFresh, markStale } from '@porchlight/frontend/src/services/client/queries';
import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';

/** A list on screen. Each page says which version of the server's data it was read from. */
function openList() {
  const client = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
  keepPagedListsFresh(client);
  let version = 'old';
  const list = new InfiniteQueryObserver(client, {
    queryKey: ['posts'],
    queryFn: async () => version,
    initialPageParam: 0,
    getNextPageParam: (_, pages) => pages.length,
  });
  list.subscribe(() => {});
  return {
    list,
    shown: () => expect.poll(() => list.getCurrentResult().data?.pages),
    hearOfChange() {
      version = 'new';
      void markStale(client);
    },
  };
}

test('a change that comes during the first load still shows', async () => {
  const { shown, hearOfChange } = openList();
  hearOfChange();
  await shown().toEqual(['new']);
});

test('a change still shows when the reader scrolls on to the next page meanwhile', async () => {
  const { list, shown, hearOfChange } = openList();
  await shown().toEqual(['old']);
  hearOfChange();
  await list.fetchNextPage();
  await shown().toEqual(['new', 'new']);
});
