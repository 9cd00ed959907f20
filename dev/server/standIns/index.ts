import { AdjustableClock } from './adjustableClock';
import { CalendarHost } from './calendarHost';
import { LocalStore } from './localStore';
import { startMailInbox, type MailInbox } from './mailInbox';
import { PushLog } from './pushLog';

// Here the server runs from its TypeScript source, and so must the child processes that it starts.
process.env.NODE_OPTIONS = '--import tsx';

export interface StandIns {
  calendars: CalendarHost;
  clock: AdjustableClock;
  inbox: MailInbox;
  push: PushLog;
  store: LocalStore;
}

export async function startStandIns(): Promise<StandIns> {
  const clock = new AdjustableClock();
  return {
    calendars: new CalendarHost(),
    clock,
    inbox: await startMailInbox(),
    push: new PushLog(),
    store: new LocalStore(clock),
  };
}
