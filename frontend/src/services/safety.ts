import type { Topic } from '@porchlight/common/contracts/realtime';
import {
  blocksApi,
  blockTopics,
  reportsApi,
  type BlockedPerson,
  type NewReport,
} from '@porchlight/common/contracts/safety';
import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { dropPostsFromMonths, keepInMonths } from './calendar';
import { call } from './client/api';
import { refresh, type DataKey } from './client/queries';
import { useWrite } from './client/useWrite';

const blockedKey: DataKey = ['members', null, 'blocked'];

/** What people write. Copies that are not on screen are dropped, or they would show once more, and offline. */
const writtenTopics: Topic[] = ['messages', 'posts', 'comments', 'flash', 'search', 'notifications'];

export const sendReport = (body: NewReport): Promise<unknown> => call(reportsApi.create, { body });

export const useBlockedPeople = (): UseQueryResult<BlockedPerson[]> =>
  useQuery({ queryKey: blockedKey, queryFn: async () => (await call(blocksApi.list)).items });

export function useBlock(): UseMutationResult<void, Error, string> {
  const client = useQueryClient();
  return useWrite<void, string>({
    mutationFn: (userId) => call(blocksApi.block, { params: { userId } }),
    onSuccess(_, userId) {
      for (const topic of writtenTopics) client.removeQueries({ queryKey: [topic], type: 'inactive' });
      // A month does not say who wrote its posts. A birthday goes by its user's id.
      dropPostsFromMonths(client);
      keepInMonths(client, ({ id }) => id !== userId);
      void refresh(client, blockTopics);
    },
  });
}

export function useUnblock(): UseMutationResult<void, Error, string> {
  const client = useQueryClient();
  return useWrite<void, string>({
    mutationFn: (userId) => call(blocksApi.unblock, { params: { userId } }),
    onSuccess: () => refresh(client, blockTopics),
  });
}
