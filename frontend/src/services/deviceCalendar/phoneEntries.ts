import type { DeviceCalendar } from '../../device/deviceCalendar';
import { i18n } from '../../utils/i18n';
import type { AnyEntry } from '../../utils/shownEntry';
import { readMarker, type Account } from './markers';

/** The events of the phone's chosen calendars, without declined ones and the meetups that we wrote there. */
export async function readPhoneEntries(
  device: DeviceCalendar,
  account: Account,
  hiddenCalendars: string[],
  [from, to]: [Date, Date],
): Promise<AnyEntry[]> {
  if ((await device.access()) !== 'granted') return [];
  const [calendars, events] = await Promise.all([device.calendars(), device.events(from, to)]);
  const shown = events.filter(
    ({ calendarId, notes }) => !hiddenCalendars.includes(calendarId) && !readMarker(account, notes),
  );
  const declined = await Promise.all(shown.map((event) => event.isDeclined?.()));
  return shown.flatMap(({ id, calendarId, title, place, start, end, allDay, busy }, index) => {
    const calendar = calendars.find((one) => one.id === calendarId);
    if (!calendar || declined[index]) return [];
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
