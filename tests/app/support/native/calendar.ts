// expo-calendar's native half, with the habits that each platform shows in that package's source.
import { Platform as mockPlatform } from 'react-native';

export const newPhoneCalendar = () => ({
  status: 'undetermined',
  answer: 'granted',
  timesAsked: 0,
  calendars: [
    { id: '1', title: 'Holidays', color: '#34A853', allowsModifications: false, source: { name: 'Other' } },
    { id: '2', title: 'Family', color: '#F6BF26', allowsModifications: true, source: { name: 'Cloud' } },
    {
      id: '3',
      title: 'Home',
      color: '#1BADF8',
      allowsModifications: true,
      isPrimary: true,
      source: { name: 'Cloud' },
    },
  ] as any[],
  events: [] as any[],
});

/** The phone in hand. Replace `calendar` to pick up another. */
export const mockPhone = { calendar: newPhoneCalendar() };

jest.mock('../../../../node_modules/expo-calendar/src/ExpoCalendar', () => {
  let lastId = 100;

  function allowed() {
    if (mockPhone.calendar.status !== 'granted') throw new Error('Calendar permission is required.');
    return mockPhone.calendar;
  }

  class ExpoCalendarEvent {
    async update(details: object, nullableFields?: string[]) {
      if (!nullableFields) throw new Error('The native update takes two arguments.');
      if ((this as any).isLocked) throw new Error('The event cannot be changed.');
      Object.assign(
        allowed().events.find(({ id }) => id === (this as any).id),
        details,
      );
    }
    async getAttendees() {
      return (this as any).attendees ?? [];
    }
    async delete() {
      allowed().events = allowed().events.filter(({ id }) => id !== (this as any).id);
    }
  }

  class ExpoCalendar {
    async listEvents(from: string, to: string) {
      const fourYearsOn = new Date(Date.parse(from) + 4 * 365 * 86_400_000).toISOString();
      const end = mockPlatform.OS === 'ios' && to > fourYearsOn ? fourYearsOn : to;
      return allowed()
        .events.filter(
          (event) => event.calendarId === (this as any).id && event.startDate <= end && event.endDate >= from,
        )
        .map(asEvent);
    }
    async createEvent(details: any) {
      const { id: calendarId, allowsModifications } = this as any;
      if (!allowsModifications) throw new Error('The calendar is read-only.');
      if (mockPlatform.OS === 'android' && !details.timeZone) throw new Error('An event needs a time zone.');
      const event = { allDay: false, availability: 'busy', ...details, id: String(++lastId), calendarId };
      allowed().events.push(event);
      return asEvent(event);
    }
  }

  const asEvent = (event: object) =>
    Object.assign(new ExpoCalendarEvent(), { notes: null, location: null }, event);
  const asCalendar = (calendar: object) => Object.assign(new ExpoCalendar(), calendar);
  const permission = async () => ({
    status: mockPhone.calendar.status,
    granted: mockPhone.calendar.status === 'granted',
  });

  return {
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    getCalendarPermissions: permission,
    requestCalendarPermissions(writeOnly?: boolean) {
      mockPhone.calendar.timesAsked++;
      mockPhone.calendar.status = writeOnly ? 'denied' : mockPhone.calendar.answer;
      return permission();
    },
    getCalendars: async () => allowed().calendars.map(asCalendar),
    getDefaultCalendarSync() {
      const usual = allowed().calendars.find(({ isPrimary }) => isPrimary);
      if (!usual) throw new Error('Could not find the default calendar.');
      return asCalendar(usual);
    },
    async createCalendar(details: object) {
      const calendar = { ...details, id: String(++lastId), color: '#B25400', allowsModifications: true };
      allowed().calendars.push(calendar);
      return asCalendar(calendar);
    },
  };
});
