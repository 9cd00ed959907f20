import {
  pollsApi,
  type MeetupRepeat,
  type NewPoll,
  type OptionTime,
  type Poll,
  type PollChanges,
} from '@porchlight/common/contracts/polls';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { deviceZone } from '../utils/dates';
import { call } from './client/api';
import { allItems, byCursor, refresh } from './client/queries';
import { useWrite } from './client/useWrite';
import { acceptPoll, listedPoll, pollKeys } from './pollCache';

export const usePolls = (groupId: string): UseInfiniteQueryResult<Poll[]> =>
  useInfiniteQuery({
    queryKey: pollKeys.list(groupId),
    queryFn: ({ pageParam }) =>
      call(pollsApi.list, { query: { groupId, order: 'agenda', cursor: pageParam } }),
    ...byCursor,
    select: allItems<Poll>,
  });

export const fetchPoll = (id: string): Promise<Poll> => call(pollsApi.get, { params: { id } });

/** Starts from the list's copy, so that a poll opens at once, and offline too. */
export function usePoll(groupId: string, pollId: string): UseQueryResult<Poll> {
  const client = useQueryClient();
  return useQuery({
    queryKey: pollKeys.one(groupId, pollId),
    queryFn: () => fetchPoll(pollId),
    initialData: () => listedPoll(client, groupId, pollId),
    // Stale, so that it is checked with the server.
    initialDataUpdatedAt: 0,
  });
}

/** When the nearest options of my groups' open polls are. Only times are kept, since I may leave a group. */
export const useOpenOptions = (): UseQueryResult<OptionTime[]> =>
  useQuery({
    queryKey: pollKeys.openOptions,
    async queryFn() {
      const { items } = await call(pollsApi.openOptions, { query: {} });
      return items.map(({ start, durationMin, day, days }) => ({ start, durationMin, day, days }));
    },
  });

type PollWrite<Input> = UseMutationResult<Poll, Error, Input>;

function usePollWrite<Input>(mutationFn: (input: Input) => Promise<Poll>): PollWrite<Input> {
  const client = useQueryClient();
  return useWrite({
    mutationFn,
    onSuccess(poll) {
      acceptPoll(client, poll);
      void refresh(client, ['groups', 'calendar'], poll.groupId);
    },
  });
}

export const useCreatePoll = (): PollWrite<NewPoll> =>
  usePollWrite((body) => call(pollsApi.create, { body }));

export const useUpdatePoll = (): PollWrite<PollChanges & { id: string }> =>
  usePollWrite(({ id, ...body }) => call(pollsApi.update, { params: { id }, body }));

export const useConfirmPoll = (): PollWrite<{ id: string; optionId: string; revision: number }> =>
  usePollWrite(({ id, ...body }) => call(pollsApi.confirm, { params: { id }, body }));

export const useRemind = (id: string): PollWrite<void> =>
  usePollWrite(() => call(pollsApi.remind, { params: { id } }));

export const useCancelPoll = (id: string): PollWrite<void> =>
  usePollWrite(() => call(pollsApi.cancel, { params: { id } }));

export function useDeletePoll(groupId: string): UseMutationResult<void, Error, string> {
  const client = useQueryClient();
  return useWrite<void, string>({
    mutationFn: (id) => call(pollsApi.remove, { params: { id } }),
    onSuccess: () => void refresh(client, ['polls', 'groups'], groupId),
  });
}

export const useRepeatMeetup = (id: string): PollWrite<MeetupRepeat> =>
  usePollWrite((repeat) => call(pollsApi.repeat, { params: { id }, body: { repeat, zone: deviceZone() } }));

export const useEndRepeat = (id: string): PollWrite<void> =>
  usePollWrite(() => call(pollsApi.endRepeat, { params: { id } }));
