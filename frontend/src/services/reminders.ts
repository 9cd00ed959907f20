import { calendarApi, type Reminder } from '@porchlight/common/contracts/calendar';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '../contexts/device';
import type { ReminderBlocker } from '../device/reminders';
import { deviceZone } from '../utils/dates';
import { deviceCalendarKey, readFromDevice } from './calendar';
import { call } from './client/api';
import type { DataKey } from './client/queries';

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
