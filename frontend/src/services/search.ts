import { searchApi, type Hit, type SearchRequest } from '@porchlight/common/contracts/search';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { call } from './client/api';
import { allItems, byCursor, type DataKey } from './client/queries';

/** Hits are kept only while they are on screen, and fetched again on coming back, so edits and deletions show. */
export const useSearch = (request: SearchRequest, onScreen: boolean): UseInfiniteQueryResult<Hit[]> =>
  useInfiniteQuery({
    ...byCursor,
    queryKey: ['search', null, request] satisfies DataKey,
    queryFn: ({ pageParam, signal }) =>
      call(
        searchApi.search,
        { body: { ...request, withComments: true }, query: { cursor: pageParam } },
        { signal },
      ),
    select: allItems,
    enabled: onScreen && request.query !== '',
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
    meta: { memoryOnly: true },
  });
