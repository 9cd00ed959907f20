import type { DeviceCalendar } from '../../device/deviceCalendar';
import { i18n } from '../../utils/i18n';
import type { AnyEntry } from '../../utils/shownEntry';
import { readMarker, type Account } from './markers';

/** The events of the phone's chosen calendars, without the meetups that we wrote there. */
export async function readPhoneEntries(
  device: DeviceCalendar,
  account: Account,
  hiddenCalendars: string[],
  [from, to]: [Date, Date],
): Promise<AnyEntry[]> {
  if ((await device.access()) !== 'granted') return [];
  const [calendars, events] = await Promise.all([device.calendars(), device.events(from, to)]);
  return events.flatMap(({ id, calendarId, title, place, notes, start, end, allDay, busy }) => {
    const calendar = calendars.find((one) => one.id === calendarId);
    if (!calendar || hiddenCalendars.includes(calendarId) || readMarker(account, notes)) return [];
    return {
      kind: 'phone',
      id,
      occurrenceStart: start,
      title: title || i18n.t('calendar.untitled'),
      place,
      start,
      end,
      allDay,
      busy,
      colour: calendar.colour,
      calendarName: calendar.title,
      hasStory: false,
    };
  });
}
