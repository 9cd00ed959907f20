import type { Entry } from '@porchlight/common/contracts/calendar';
import type { SharedPoll } from '@porchlight/common/contracts/polls';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { monthOf, useToday } from '../utils/days';
import { keepInMonths, useMonthsKeptAround } from './calendar';
import { useGroups } from './groups';
import { onFrame } from './socket/LiveSocket';
import { useCalendarChoice } from './stores/calendarChoices';

/** The ids of my groups as one text, which changes only when I join or leave one. */
export const useGroupIds = (): string | undefined =>
  useGroups()
    .data?.map(({ id }) => id)
    .sort()
    .join();

function dropSettled(client: QueryClient, { id, state }: SharedPoll): void {
  if (state === 'open') return;
  keepInMonths(client, (entry) => entry.id !== id || (entry.kind === 'meetup' && state === 'confirmed'));
}

function keepOnlyGroups(client: QueryClient, groupIds: string): void {
  const isMine = ({ groupId }: Partial<Entry> = {}): boolean => !groupId || groupIds.includes(groupId);
  keepInMonths(client, isMine);
  for (const [queryKey, entry] of client.getQueriesData<Entry>({ queryKey: ['calendar', null, 'entry'] }))
    if (!isMine(entry)) void client.resetQueries({ queryKey });
}

/** Has the calendar ready before its tab is opened, and free of cancelled meetups and of groups that I left. */
export function useCalendarPrefetch(): void {
  const client = useQueryClient();
  const groupIds = useGroupIds();
  useMonthsKeptAround(monthOf(useToday()));
  // Starts reading the remembered choices, so that the tab opens with them.
  useCalendarChoice('view');
  useEffect(() => {
    if (groupIds !== undefined) keepOnlyGroups(client, groupIds);
  }, [client, groupIds]);
  useEffect(
    () => onFrame((frame) => frame.type === 'poll:state' && dropSettled(client, frame.poll)),
    [client],
  );
}
