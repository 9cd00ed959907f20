import {
  postsApi,
  type BlogOutline,
  type BlogPhoto,
  type BlogQuery,
  type Memory,
  type PostSummary,
} from '@porchlight/common/contracts/posts';
import { yearsApi, type GroupYear } from '@porchlight/common/contracts/years';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { deviceZone } from '../utils/dates';
import { call } from './client/api';
import { allItems, byCursor, type DataKey } from './client/queries';
import { postListsKey } from './posts';

export type BlogFilter = Pick<BlogQuery, 'authorProfileId' | 'month'>;

export const useBlogPosts = (groupId: string, filter: BlogFilter): UseInfiniteQueryResult<PostSummary[]> =>
  useInfiniteQuery({
    ...byCursor,
    queryKey: [...postListsKey(groupId), filter],
    queryFn: ({ pageParam: cursor }) => call(postsApi.list, { query: { groupId, ...filter, cursor } }),
    select: allItems,
  });

export const useBlogPhotos = (groupId: string, filter: BlogFilter): UseInfiniteQueryResult<BlogPhoto[]> =>
  useInfiniteQuery({
    ...byCursor,
    queryKey: ['posts', groupId, 'photos', filter] satisfies DataKey,
    queryFn: ({ pageParam: cursor }) => call(postsApi.photos, { query: { groupId, ...filter, cursor } }),
    select: allItems,
  });

export const useBlogOutline = (groupId: string, authorProfileId?: string): UseQueryResult<BlogOutline> =>
  useQuery({
    queryKey: ['posts', groupId, 'outline', { authorProfileId }] satisfies DataKey,
    queryFn: () => call(postsApi.outline, { query: { groupId, authorProfileId } }),
    placeholderData: keepPreviousData,
  });

export const useMemory = (groupId: string, today: string): UseQueryResult<Memory | null> =>
  useQuery({
    queryKey: ['posts', groupId, 'memory', today] satisfies DataKey,
    queryFn: async () => (await call(postsApi.memory, { query: { groupId, today } })).memory,
  });

export const useGroupYear = (groupId: string, year: number): UseQueryResult<GroupYear> =>
  useQuery({
    queryKey: ['posts', groupId, 'year', year] satisfies DataKey,
    queryFn: () => call(yearsApi.get, { query: { groupId, year, zone: deviceZone() } }),
    // Meetups and members change it too, and are announced under other topics.
    refetchOnMount: 'always',
  });
