import {
  commentsApi,
  postCommentsApi,
  type CommentedPhoto,
  type NewComment,
  type NewPostComment,
  type PhotoComment,
  type PostComment,
} from '@porchlight/common/contracts/comments';
import type { Page } from '@porchlight/common/contracts/paging';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { isMissing } from '../utils/errors';
import { call } from './client/api';
import { byCursor, oldestFirst, refresh, type DataKey } from './client/queries';
import { useWrite } from './client/useWrite';

type Thread = InfiniteData<Page<PhotoComment>>;

export type CommentSubject = CommentedPhoto | { postId: string };

type SubjectIds = Partial<Pick<PhotoComment, 'postPhotoId' | 'flashPhotoId' | 'postId'>>;

export const idOfSubject = ({ postPhotoId, flashPhotoId, postId }: SubjectIds): string =>
  postPhotoId ?? flashPhotoId ?? postId ?? '';

const threadKey = (groupId: string, subject: SubjectIds): DataKey => [
  'comments',
  groupId,
  idOfSubject(subject),
];

/** The latest comments, oldest first. Each further page adds earlier ones. */
export const useComments = (groupId: string, photo: CommentedPhoto): UseInfiniteQueryResult<PhotoComment[]> =>
  useInfiniteQuery({
    ...byCursor,
    queryKey: threadKey(groupId, photo),
    queryFn: ({ pageParam: cursor }) => call(commentsApi.list, { query: { ...photo, cursor } }),
    select: oldestFirst,
    // A flash photo's comments must not outlive it on the device.
    meta: { memoryOnly: !!photo.flashPhotoId },
  });

/** The same for a post's whole thread. */
export const usePostComments = (
  groupId: string,
  postId: string,
  enabled: boolean,
): UseInfiniteQueryResult<PostComment[]> =>
  useInfiniteQuery({
    ...byCursor,
    queryKey: threadKey(groupId, { postId }),
    queryFn: ({ pageParam: cursor }) => call(postCommentsApi.list, { query: { postId, cursor } }),
    select: oldestFirst,
    enabled,
  });

function showChange(client: QueryClient, groupId: string, comment: PhotoComment, stays: boolean): void {
  client.setQueryData<Thread>(threadKey(groupId, comment), (thread) => {
    const pages = thread?.pages.map((page, index) => {
      const others = page.items.filter(({ id }) => id !== comment.id);
      return { ...page, items: stays && index === 0 ? [comment, ...others] : others };
    });
    return thread && pages && { ...thread, pages };
  });
  void refresh(client, ['comments', comment.postId ? 'posts' : 'flash'], groupId);
}

/** `replacedIds` are earlier wordings that got no reply, and so may have been stored. */
export function useAddComment(
  groupId: string,
): UseMutationResult<PhotoComment, Error, (NewComment | NewPostComment) & { replacedIds: string[] }> {
  const client = useQueryClient();
  return useWrite({
    async mutationFn({ replacedIds, ...body }) {
      for (const id of replacedIds) {
        await call(commentsApi.remove, { params: { id } }).catch((error: unknown) => {
          if (!isMissing(error)) throw error;
        });
      }
      return 'postId' in body ? call(postCommentsApi.create, { body }) : call(commentsApi.create, { body });
    },
    onSuccess: (comment) => showChange(client, groupId, comment, true),
  });
}

export function useDeleteComment(groupId: string): UseMutationResult<undefined, Error, PhotoComment> {
  const client = useQueryClient();
  return useWrite({
    mutationFn: ({ id }) => call(commentsApi.remove, { params: { id } }),
    onSuccess: (_, comment) => showChange(client, groupId, comment, false),
  });
}
