import { personalColour } from '@porchlight/common/contracts/groups';
import { SECOND } from '@porchlight/common/durations';
import { spanOf } from '@porchlight/common/rules/clash';
import {
  AttendeeStatus,
  Availability,
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  SourceType,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  type ModifiableEventProperties,
  type PermissionResponse,
} from 'expo-calendar';
import { Linking, Platform } from 'react-native';
import { lightPalette } from '../../theme/palettes';
import { onAppReturn } from '../../utils/appState';
import { deviceZone } from '../../utils/dates';
import { addDays, dayRangeOf } from '../../utils/days';
import type { CalendarAccess, DeviceCalendar, DeviceEvent, DeviceEventFields } from '../deviceCalendar';

const OWN_CALENDAR = 'Porchlight';

const accessOf = ({ granted, status }: PermissionResponse): CalendarAccess =>
  granted ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied';

/** Android lists no events from a calendar that is hidden. iOS has no such flag. */
const isShown = (calendar: ExpoCalendar): boolean => calendar.isVisible !== false;

/** A subscription to the user's own feed, which would show each meetup twice. */
const isOwnFeed = ({ title, allowsModifications }: ExpoCalendar): boolean =>
  title === OWN_CALENDAR && !allowsModifications;

async function calendarToWriteIn(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  // Android has no default. Any calendar but an account's main one may be shared with other people.
  const writable = (await getCalendars(EntityTypes.EVENT)).filter((one) => one.allowsModifications);
  const main = writable.filter((one) => one.isPrimary && isShown(one));
  return (
    main.find((one) => !one.source?.isLocalAccount) ??
    main[0] ??
    writable.find((one) => one.name === OWN_CALENDAR) ??
    createCalendar({
      title: OWN_CALENDAR,
      name: OWN_CALENDAR,
      ownerAccount: OWN_CALENDAR,
      color: lightPalette.accent,
      accessLevel: CalendarAccessLevel.OWNER,
      source: { name: OWN_CALENDAR, type: SourceType.LOCAL, isLocalAccount: true },
    })
  );
}

/** An all-day event runs between UTC midnights on Android, and to the last second of a local day on iOS. */
function timesOf({ startDate, endDate, allDay }: ExpoCalendarEvent): Pick<DeviceEvent, 'start' | 'end'> {
  const [start, end] = [new Date(startDate).toISOString(), new Date(endDate).toISOString()];
  if (!allDay) return { start, end };
  if (Platform.OS === 'android') return { start: start.slice(0, 10), end: end.slice(0, 10) };
  const { firstDay, lastDay } = dayRangeOf({ from: Date.parse(start), to: Date.parse(end) });
  return { start: firstDay, end: addDays(lastDay, 1) };
}

/** An iPhone's birthdays and subscribed holidays have no availability, and keep nobody busy. */
const isBusy = ({ availability, allDay }: ExpoCalendarEvent): boolean =>
  availability === Availability.NOT_SUPPORTED ? !allDay : availability !== Availability.FREE;

/** Android's query leaves these out itself. Only an invitation has an organizer. */
async function isDeclined(event: ExpoCalendarEvent): Promise<boolean> {
  if (Platform.OS !== 'ios' || !event.organizer) return false;
  const attendees = await event.getAttendees();
  return attendees.some(({ isCurrentUser, status }) => isCurrentUser && status === AttendeeStatus.DECLINED);
}

/** The reverse of `timesOf`. */
function nativeTimesOf({ start, end, allDay }: DeviceEventFields): Partial<ModifiableEventProperties> {
  if (!allDay || Platform.OS === 'android')
    return { startDate: new Date(start), endDate: new Date(end), timeZone: allDay ? 'UTC' : deviceZone() };
  const { from, to } = spanOf({ start, end });
  return { startDate: new Date(from), endDate: new Date(to - SECOND) };
}

const toNative = (fields: DeviceEventFields): Partial<ModifiableEventProperties> => ({
  ...nativeTimesOf(fields),
  title: fields.title,
  location: fields.place,
  notes: fields.notes,
  allDay: fields.allDay,
  availability: fields.busy ? Availability.BUSY : Availability.FREE,
});

const toDeviceEvent = (event: ExpoCalendarEvent): DeviceEvent => ({
  ...timesOf(event),
  id: event.id,
  calendarId: event.calendarId,
  // The native side gives null for any text that was left empty.
  title: event.title ?? '',
  place: event.location ?? '',
  notes: event.notes ?? '',
  allDay: event.allDay,
  busy: isBusy(event),
  async update(fields) {
    // On iOS the library sets the dates before this flag, and an all-day event has no hours to keep.
    if (Platform.OS === 'ios' && event.allDay && !fields.allDay) await event.update({ allDay: false });
    await event.update(toNative(fields));
  },
  remove: () => event.delete(),
  isDeclined: () => isDeclined(event),
});

export const phoneCalendar: DeviceCalendar = {
  // Finding and removing an event needs full access, which these ask for by default.
  access: async () => accessOf(await getCalendarPermissions()),
  requestAccess: async () => accessOf(await requestCalendarPermissions()),
  openSettings: () => void Linking.openSettings(),

  onReturn: onAppReturn,

  async calendars() {
    const calendars = await getCalendars(EntityTypes.EVENT);
    return calendars
      .filter((one) => isShown(one) && !isOwnFeed(one))
      .map(({ id, title, source, color }) => ({
        id,
        title: title ?? '',
        account: source?.name ?? '',
        colour: color ?? personalColour,
      }));
  },

  async events(from, to) {
    const calendars = await getCalendars(EntityTypes.EVENT);
    // The library's search across calendars gives events that cannot be updated, nor found by their id on iOS.
    const events = (await Promise.all(calendars.map((calendar) => calendar.listEvents(from, to)))).flat();
    return events.filter((event) => event.status !== EventStatus.CANCELED).map(toDeviceEvent);
  },

  async add(fields) {
    const calendar = await calendarToWriteIn();
    return (await calendar.createEvent(toNative(fields))).id;
  },
};
