import type { DeviceEvent } from '@porchlight/frontend/src/device/deviceCalendar';
import dayjs from 'dayjs';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

export type KeptEvent = Omit<DeviceEvent, 'update' | 'remove'>;

interface CalendarState {
  /** The permission switch. While it is on, the app's question is answered with yes. */
  allowed: boolean;
  asked: boolean;
  events: KeptEvent[];
}

export const standInCalendars = [
  { id: 'home', title: 'Home', account: 'On this device', colour: '#1BADF8' },
  { id: 'work', title: 'Work', account: 'On this device', colour: '#63A83A' },
] as const;

function workEvent(title: string, daysAhead: number, hour: number): KeptEvent {
  const start = dayjs().add(daysAhead, 'day').hour(hour).startOf('hour');
  const times = { start: start.toISOString(), end: start.add(1, 'hour').toISOString(), allDay: false };
  return { ...times, id: title, calendarId: 'work', title, place: 'Room 2', notes: '', busy: true };
}

/** Like a phone's calendar, it outlives the app: it is copied to web storage. */
export const calendarState = createStore<CalendarState>()(
  persist(
    (): CalendarState => ({
      allowed: true,
      asked: false,
      events: [workEvent('Team check-in', 0, 9), workEvent('Budget review', 3, 14)],
    }),
    { name: 'standInDeviceCalendar' },
  ),
);
