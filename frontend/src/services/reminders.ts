import { calendarApi, type Reminder } from '@porchlight/common/contracts/calendar';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '../contexts/device';
import type { Hindrance } from '../device/reminders';
import { deviceZone } from '../utils/dates';
import { call } from './api';
import { deviceCalendarKey, readFromDevice } from './calendar';
import type { DataKey } from './queries';

/** My next 60. They are not stored, so that only a fresh list replaces what the phone has scheduled. */
export const useComingReminders = (): UseQueryResult<Reminder[]> =>
  useQuery({
    queryKey: ['calendar', null, 'reminders'] satisfies DataKey,
    queryFn: async () => (await call(calendarApi.reminders, { query: { zone: deviceZone() } })).items,
    enabled: !!useDevice().reminders,
    meta: { memoryOnly: true },
  });

export function useReminderHindrance(): Hindrance | null | undefined {
  const { reminders } = useDevice();
  return useQuery({
    ...readFromDevice,
    staleTime: 0,
    queryKey: [...deviceCalendarKey, 'reminderHindrance'],
    queryFn: reminders ? () => reminders.hindrance() : skipToken,
  }).data;
}
