import { packCache } from '@porchlight/frontend/src/services/client/storedCache';
import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';

/** What a new start of the app finds. */
function reopened(client: QueryClient) {
  const clientState = dehydrate(client, { shouldDehydrateQuery: () => true });
  const stored = JSON.parse(packCache({ buster: '1.0.0', timestamp: 7, clientState }));
  expect(stored).toMatchObject({ buster: '1.0.0', timestamp: 7, clientState: { mutations: [] } });
  const fresh = new QueryClient();
  hydrate(fresh, stored.clientState);
  return fresh;
}

test('replies come back as they were, also after a failed refetch, and lists with their first pages', async () => {
  const client = new QueryClient();
  const post = { title: 'We said "}}" \\ 바다', data: null };
  client.setQueryData(['posts', 'a"b'], post);
  await client.prefetchQuery({ queryKey: ['posts', 'a"b'], queryFn: () => Promise.reject(new Error()) });
  client.setQueryData(['chat'], { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] });

  const fresh = reopened(client);
  expect(fresh.getQueryState(['posts', 'a"b'])).toMatchObject({ data: post, status: 'success', error: null });
  expect(fresh.getQueryData(['chat'])).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});

test('the newest replies that fit in bytes are kept', () => {
  const client = new QueryClient();
  const megabyte = '바'.repeat(333_333);
  ['small', megabyte, megabyte].forEach((text, age) =>
    client.setQueryData([age], text, { updatedAt: age + 1 }),
  );
  const kept = reopened(client).getQueryCache().getAll();
  expect(kept.map(({ queryKey }) => queryKey)).toEqual([[2], [0]]);
});
