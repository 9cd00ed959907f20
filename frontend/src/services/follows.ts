import { followsApi, type FollowedCalendar, type NewFollow } from '@porchlight/common/contracts/follows';
import { MINUTE } from '@porchlight/common/durations';
import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { deviceZone } from '../utils/dates';
import { call } from './client/api';
import { refresh, type DataKey } from './client/queries';
import { useWrite } from './client/useWrite';

/** The server answers once it has fetched and read the whole calendar. */
const slowly = { timeout: 2 * MINUTE };

export const useFollows = (): UseQueryResult<FollowedCalendar[]> =>
  useQuery({
    queryKey: ['follows', null] satisfies DataKey,
    queryFn: async () => (await call(followsApi.list)).items,
  });

function useFollowWrite<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  return useWrite({
    mutationFn,
    onSuccess() {
      void refresh(client, ['calendar']);
      return refresh(client, ['follows']);
    },
  });
}

export const useFollowCalendar = (): UseMutationResult<FollowedCalendar, Error, Omit<NewFollow, 'zone'>> =>
  useFollowWrite((fields) => call(followsApi.create, { body: { ...fields, zone: deviceZone() } }, slowly));

export const useRefreshFollow = (id: string): UseMutationResult<FollowedCalendar, Error, void> =>
  useFollowWrite(() => call(followsApi.refresh, { params: { id } }, slowly));

export const useUnfollow = (id: string): UseMutationResult<undefined, Error, void> =>
  useFollowWrite(() => call(followsApi.remove, { params: { id } }));
