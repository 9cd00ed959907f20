import { pollLimits } from '@porchlight/common/contracts/polls';
import { sharingApi, type BirthdayChoice, type Sharing } from '@porchlight/common/contracts/sharing';
import { MINUTE } from '@porchlight/common/durations';
import { spanOf, type Span } from '@porchlight/common/rules/clash';
import {
  useQueries,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import dayjs from 'dayjs';
import { deviceZone } from '../utils/dates';
import { firstDayOf } from '../utils/days';
import { call } from './client/api';
import { refresh, type DataKey } from './client/queries';
import { useWrite } from './client/useWrite';

export const useSharing = (enabled = true): UseQueryResult<Sharing> =>
  useQuery({
    queryKey: ['members', null, 'sharing'] satisfies DataKey,
    queryFn: () => call(sharingApi.mine),
    enabled,
  });

/** A write that settles once my choices, and the busy times on screen, show it. */
export function useSharingWrite<Input>(
  mutationFn: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const client = useQueryClient();
  // In one scope, a switch that is flicked on and off ends up off.
  return useWrite({ mutationFn, scope: { id: 'sharing' }, onSuccess: () => refresh(client, ['members']) });
}

export const useShareFreeTimes = (id: string): UseMutationResult<void, Error, boolean> =>
  useSharingWrite((shared) => call(sharingApi.shareFreeTimes, { params: { id }, body: { shared } }));

/** Null erases it. */
export const useSetBirthday = (): UseMutationResult<void, Error, BirthdayChoice | null> =>
  useSharingWrite((body) =>
    body ? call(sharingApi.setBirthday, { body }) : call(sharingApi.removeBirthday),
  );

async function fetchBusyTimes(id: string, month: string, except?: string): Promise<Span[][]> {
  const first = dayjs(firstDayOf(month));
  const end = first.add(1, 'month').add(pollLimits.longestDays, 'day');
  const query = { from: first.toISOString(), to: end.toISOString(), zone: deviceZone(), except };
  const { items } = await call(sharingApi.freeTimes, { params: { id }, query });
  return items.map(({ busy }) => busy.map(spanOf));
}

/**
 * For each month, when each sharing member is busy, as far as an option that starts in it can last.
 * Friends may stop sharing at any moment, so nothing is kept once it leaves the screen.
 */
export const useBusyTimes = (
  groupId: string,
  months: string[],
  except?: string,
): UseQueryResult<Span[][]>[] =>
  useQueries({
    queries: months.map((month) => ({
      queryKey: ['members', groupId, 'busyTimes', month, except] satisfies DataKey,
      queryFn: () => fetchBusyTimes(groupId, month, except),
      staleTime: MINUTE,
      gcTime: 0,
      meta: { memoryOnly: true },
    })),
  });
