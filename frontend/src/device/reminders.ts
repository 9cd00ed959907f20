export interface Notice {
  title: string;
  body: string;
  /** The address in the app that a tap opens, such as `/app/calendar`. */
  path: string;
  /** Android lists notifications under this name in its settings. */
  channel: { id: string; name: string };
}

export interface TimedNotice extends Notice {
  id: string;
  /** Milliseconds since 1970. */
  at: number;
}

/** Notifications are off, or Android may hold them back because it allows no exact alarms. */
export type ReminderBlocker = 'off' | 'late';

/** Notifications that the device shows by itself, with the app closed or offline. */
export interface Reminders {
  /** Makes these the only ones waiting. The first time that there are any, it asks for permission. */
  schedule(notices: TimedNotice[]): Promise<void>;
  /** Removes those waiting and those on show. */
  clear(): Promise<void>;
  blocker(): Promise<ReminderBlocker | null>;
  /** Opens the setting that removes it. */
  openSettings(blocker: ReminderBlocker): void;
  /** Hears taps, also the one that opened the app. Gives a way to stop. */
  onOpen(listener: (path: string) => void): () => void;
}
