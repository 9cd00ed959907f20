import type { Author } from '@porchlight/common/contracts/author';
import type { Page } from '@porchlight/common/contracts/paging';
import {
  postsApi,
  type Post,
  type PostSummary,
  type RelatedToPost,
} from '@porchlight/common/contracts/posts';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { EntryParams } from '../utils/routes';
import { dropPostsFromMonths } from './calendar';
import { call } from './client/api';
import { allItems, byCursor, onEachPage, patchCache, refresh, type DataKey } from './client/queries';
import { useWrite } from './client/useWrite';

type PostList = InfiniteData<Page<PostSummary>>;

export const postKey = (groupId: string, postId: string): DataKey => ['posts', groupId, 'one', postId];

/** Starts the key of every list of a group's posts. */
export const postListsKey = (groupId: string): DataKey => ['posts', groupId, 'list'];

export const usePost = (groupId: string, id: string, enabled = true): UseQueryResult<Post> =>
  useQuery({
    queryKey: postKey(groupId, id),
    queryFn: () => call(postsApi.get, { params: { id } }),
    enabled,
  });

export const useRelatedToPost = (
  groupId: string,
  id: string,
  enabled: boolean,
): UseQueryResult<RelatedToPost> =>
  useQuery({
    queryKey: ['posts', groupId, 'related', id] satisfies DataKey,
    queryFn: () => call(postsApi.related, { params: { id } }),
    enabled,
    // An answer to the meetup is no news about posts.
    staleTime: 0,
  });

export const usePostsOfEntry = ({
  kind,
  entryId,
  occurrenceStart,
}: Omit<EntryParams, 'occurrenceStart'> & Partial<EntryParams>): UseInfiniteQueryResult<PostSummary[]> =>
  useInfiniteQuery({
    ...byCursor,
    queryKey: ['posts', null, 'ofEntry', kind, entryId, occurrenceStart] satisfies DataKey,
    queryFn: ({ pageParam: cursor }) =>
      call(postsApi.ofEntry, { query: { kind, entryId, occurrenceStart, cursor } }),
    select: allItems,
  });

/** Shows a post that was just published or edited, wherever it appears. */
export function notePostSaved(client: QueryClient, post: Post): void {
  void refresh(client, ['posts', 'calendar'], post.groupId);
  client.setQueryData(postKey(post.groupId, post.id), post);
}

/** What a list that is already on the device says of a post. */
export const listedPost = (client: QueryClient, groupId: string, postId: string): PostSummary | undefined =>
  client
    .getQueriesData<PostList>({ queryKey: postListsKey(groupId) })
    .flatMap(([, list]) => (list ? allItems(list) : []))
    .find(({ id }) => id === postId);

function changeLists(
  client: QueryClient,
  groupId: string,
  change: (items: PostSummary[]) => PostSummary[],
): void {
  patchCache(client, postListsKey(groupId), onEachPage(change));
}

export function useMarkPostRead(groupId: string): UseMutationResult<undefined, Error, string> {
  const client = useQueryClient();
  return useWrite({
    mutationFn: (id) => call(postsApi.markRead, { params: { id } }),
    onSuccess: (_, id) =>
      changeLists(client, groupId, (items) =>
        items.map((item) => (item.id === id ? { ...item, unread: false } : item)),
      ),
  });
}

export function useDeletePost(groupId: string): UseMutationResult<undefined, Error, string> {
  const client = useQueryClient();
  return useWrite({
    mutationFn: (id) => call(postsApi.remove, { params: { id } }),
    onSuccess(_, id) {
      changeLists(client, groupId, (items) => items.filter((item) => item.id !== id));
      dropPostsFromMonths(client, id);
      void refresh(client, ['posts', 'comments', 'calendar', 'search'], groupId);
    },
  });
}

export type PostSetting = { pinned: boolean } | { closed: boolean } | { partId: string };

/** Pins or closes a post, or detaches one of its parts. */
export function useManagePost({
  groupId,
  id,
}: Pick<Post, 'groupId' | 'id'>): UseMutationResult<undefined, Error, PostSetting> {
  const client = useQueryClient();
  const params = { id };
  return useWrite({
    mutationFn(body) {
      if ('pinned' in body) return call(postsApi.setPinned, { params, body });
      if ('closed' in body) return call(postsApi.setClosed, { params, body });
      return call(postsApi.detach, { params, body });
    },
    onSuccess: () => refresh(client, ['posts', 'comments'], groupId),
  });
}

/** Takes whether my heart should be there. It shows at once, and quick taps reach the server in order. */
export function useHeart(
  { groupId, id }: Pick<Post, 'groupId' | 'id'>,
  me: Author,
): UseMutationResult<undefined, Error, boolean> {
  const client = useQueryClient();
  const queryKey = postKey(groupId, id);
  function show(given: boolean): void {
    client.setQueryData<Post>(queryKey, (post) => {
      const others = post?.hearts.filter(({ userId }) => userId !== me.userId) ?? [];
      return post && { ...post, hearts: given ? [...others, me] : others };
    });
  }
  return useWrite({
    scope: { id: `heart ${id}` },
    mutationFn: (given) => call(given ? postsApi.giveHeart : postsApi.takeHeartBack, { params: { id } }),
    async onMutate(given) {
      await client.cancelQueries({ queryKey });
      show(given);
    },
    onError: (_, given) => show(!given),
  });
}
