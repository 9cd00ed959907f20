import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDevice } from '../../contexts/device';
import type { CalendarAccess, PhoneCalendar } from '../../device/deviceCalendar';
import { deviceCalendarKey, readFromDevice } from '../calendar';
import { useWrite } from '../client/useWrite';

export const readDeviceAgain = (client: QueryClient): Promise<void> =>
  client.invalidateQueries({ queryKey: deviceCalendarKey });

/** Undefined until it is known, and where there is no device calendar. */
export function useCalendarAccess(): CalendarAccess | undefined {
  const { calendar } = useDevice();
  return useQuery({
    ...readFromDevice,
    queryKey: [...deviceCalendarKey, 'access'],
    queryFn: calendar ? () => calendar.access() : skipToken,
  }).data;
}

/** Shows the system's question, unless it has been answered already. */
export function useAskForAccess(): UseMutationResult<void, Error, void> {
  const { calendar } = useDevice();
  const client = useQueryClient();
  return useWrite({
    async mutationFn() {
      if ((await calendar?.access()) === 'unasked') await calendar?.requestAccess();
    },
    onSettled: () => readDeviceAgain(client),
  });
}

export function usePhoneCalendars(): UseQueryResult<PhoneCalendar[]> {
  const { calendar } = useDevice();
  const granted = useCalendarAccess() === 'granted';
  return useQuery({
    ...readFromDevice,
    queryKey: [...deviceCalendarKey, 'calendars', granted],
    queryFn: calendar && granted ? () => calendar.calendars() : skipToken,
  });
}
