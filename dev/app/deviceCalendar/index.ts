import { spanOf } from '@porchlight/common/rules/clash';
import type { CalendarAccess, DeviceCalendar } from '@porchlight/frontend/src/device/deviceCalendar';
import { onAppReturn } from '@porchlight/frontend/src/utils/appState';
import { Listeners } from '@porchlight/frontend/src/utils/listeners';
import { randomUUID } from 'expo-crypto';
import { calendarState, standInCalendars, type KeptEvent } from './calendarState';
import { openSettingsPanel } from './settingsPanel';

const returns = new Listeners();
onAppReturn(returns.emit);

function accessNow(): CalendarAccess {
  const { allowed, asked } = calendarState.getState();
  if (!allowed) return 'denied';
  return asked ? 'granted' : 'unasked';
}

function allowedEvents(): KeptEvent[] {
  if (accessNow() !== 'granted') throw new Error('Calendar access has not been granted.');
  return calendarState.getState().events;
}

/** A device calendar for the browser, which has none. */
export const standInCalendar: DeviceCalendar = {
  access: async () => accessNow(),
  async requestAccess() {
    calendarState.setState({ asked: true });
    return accessNow();
  },
  openSettings: () => openSettingsPanel(returns.emit),
  onReturn: returns.add,
  calendars: async () => [...standInCalendars],
  events: async (from, to) =>
    allowedEvents()
      .filter((event) => spanOf(event).from < to.getTime() && spanOf(event).to > from.getTime())
      .map((event) => ({
        ...event,
        update: async (fields) =>
          void calendarState.setState({
            events: allowedEvents().map((one) => (one.id === event.id ? { ...one, ...fields } : one)),
          }),
        remove: async () =>
          void calendarState.setState({ events: allowedEvents().filter(({ id }) => id !== event.id) }),
      })),
  async add(fields) {
    const event = { ...fields, id: randomUUID(), calendarId: standInCalendars[0].id };
    calendarState.setState({ events: [...allowedEvents(), event] });
    return event.id;
  },
};
