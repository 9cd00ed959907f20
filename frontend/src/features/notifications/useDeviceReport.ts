import { useEffect } from 'react';
import { useDevice } from '../../contexts/device';
import { useCalendarAccess } from '../../services/deviceCalendar/access';
import { reportDevice } from '../../services/me';
import { useOnline, whenAppInView } from '../../utils/appState';
import { deviceLocale, deviceZone, uses24HourClock } from '../../utils/dates';

/** Tells the server how to write dates for me, and whether my calendar gets meetups without mail. */
export function useDeviceReport(): void {
  const { calendar } = useDevice();
  const access = useCalendarAccess();
  const isOnline = useOnline();
  useEffect(() => {
    if (!isOnline || (calendar && !access)) return;
    return whenAppInView(
      () =>
        void reportDevice({
          zone: deviceZone(),
          locale: deviceLocale(),
          uses24HourClock: uses24HourClock(),
          syncsCalendar: access && access === 'granted',
        }),
    );
  }, [isOnline, calendar, access]);
}
