import { calendarApi, type Reminder } from '@porchlight/common/contracts/calendar';
import type { Poll } from '@porchlight/common/contracts/polls';
import { meetupRemindersApi, type ReminderChoice } from '@porchlight/common/contracts/reminders';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDevice } from '../contexts/device';
import type { ReminderBlocker } from '../device/reminders';
import { deviceZone } from '../utils/dates';
import { deviceCalendarKey, readFromDevice } from './calendar';
import { call } from './client/api';
import type { DataKey } from './client/queries';
import { useWrite } from './client/useWrite';

/** My next 60. They are not stored, so that only a fresh list replaces what the phone has scheduled. */
export const useComingReminders = (): UseQueryResult<Reminder[]> =>
  useQuery({
    queryKey: ['calendar', null, 'reminders'] satisfies DataKey,
    queryFn: async () => (await call(calendarApi.reminders, { query: { zone: deviceZone() } })).items,
    enabled: !!useDevice().reminders,
    meta: { memoryOnly: true },
  });

export function useReminderBlocker(): ReminderBlocker | null | undefined {
  const { reminders } = useDevice();
  return useQuery({
    ...readFromDevice,
    staleTime: 0,
    queryKey: [...deviceCalendarKey, 'reminderBlocker'],
    queryFn: reminders ? () => reminders.blocker() : skipToken,
  }).data;
}

const choiceKey = ({ id, groupId }: Poll): DataKey => ['calendar', groupId, 'meetupReminders', id];

export const useMeetupReminders = (poll: Poll): UseQueryResult<ReminderChoice> =>
  useQuery({
    queryKey: choiceKey(poll),
    queryFn: () => call(meetupRemindersApi.get, { params: { id: poll.id } }),
  });

export function useChooseMeetupReminders(
  poll: Poll,
): UseMutationResult<ReminderChoice, Error, ReminderChoice> {
  const client = useQueryClient();
  return useWrite({
    // Quick changes reach the server in the order that they were made.
    scope: { id: `reminders ${poll.id}` },
    mutationFn: (body) => call(meetupRemindersApi.choose, { params: { id: poll.id }, body }),
    async onSuccess(choice) {
      await client.cancelQueries({ queryKey: choiceKey(poll) });
      client.setQueryData(choiceKey(poll), choice);
    },
  });
}
