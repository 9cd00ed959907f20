export type CalendarAccess = 'granted' | 'denied' | 'unasked';

export interface PhoneCalendar {
  id: string;
  title: string;
  account: string;
  colour: string;
}

export interface DeviceEventFields {
  title: string;
  place: string;
  notes: string;
  /** Instants, or dates for what lasts all day. The end is exclusive. */
  start: string;
  end: string;
  allDay: boolean;
  busy: boolean;
}

export interface DeviceEvent extends DeviceEventFields {
  id: string;
  calendarId: string;
  update(fields: DeviceEventFields): Promise<void>;
  remove(): Promise<void>;
  /** Whether it is an invitation that the user turned down. Finding out takes a call for each event. */
  isDeclined?(): Promise<boolean>;
}

/** The calendars of the device itself. */
export interface DeviceCalendar {
  access(): Promise<CalendarAccess>;
  requestAccess(): Promise<CalendarAccess>;
  /** Opens the place where access is switched on and off. */
  openSettings(): void;
  /** Calls back when the user returns from where access or events may have changed. Gives a way to stop. */
  onReturn(listener: () => void): () => void;
  calendars(): Promise<PhoneCalendar[]>;
  /** The occurrences, in every calendar, that overlap a span of at most four years. */
  events(from: Date, to: Date): Promise<DeviceEvent[]>;
  /** Writes an event to the user's usual calendar, and gives its id. */
  add(fields: DeviceEventFields): Promise<string>;
}
