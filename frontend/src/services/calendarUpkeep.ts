import type { Entry } from '@porchlight/common/contracts/calendar';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { monthOf, useToday } from '../utils/days';
import { monthsKey, useMonthsKeptAround } from './calendar';
import { useCalendarChoice } from './calendarChoices';
import { useGroups } from './groups';

/** The ids of my groups as one text, which changes only when I join or leave one. */
export const useGroupIds = (): string | undefined =>
  useGroups()
    .data?.map(({ id }) => id)
    .sort()
    .join();

/** A month mixes all my groups, so one that I left is picked out of it. */
function keepOnlyGroups(client: QueryClient, groupIds: string): void {
  const isMine = ({ groupId }: Partial<Entry> = {}): boolean => !groupId || groupIds.includes(groupId);
  for (const [queryKey, entries = []] of client.getQueriesData<Entry[]>({ queryKey: monthsKey })) {
    if (entries.every(isMine)) continue;
    client.setQueryData(queryKey, entries.filter(isMine));
    void client.invalidateQueries({ queryKey });
  }
  for (const [queryKey, entry] of client.getQueriesData<Entry>({ queryKey: ['calendar', null, 'entry'] }))
    if (!isMine(entry)) void client.resetQueries({ queryKey });
}

/** Has the calendar ready before its tab is opened, and free of groups that I have left. */
export function useCalendarUpkeep(): void {
  const client = useQueryClient();
  const groupIds = useGroupIds();
  useMonthsKeptAround(monthOf(useToday()));
  // Starts reading the remembered choices, so that the tab opens with them.
  useCalendarChoice('view');
  useEffect(() => {
    if (groupIds !== undefined) keepOnlyGroups(client, groupIds);
  }, [client, groupIds]);
}
