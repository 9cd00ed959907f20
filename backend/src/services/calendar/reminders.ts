import { calendarLimits, type Reminder } from '@porchlight/common/contracts/calendar';
import { eventLimits } from '@porchlight/common/contracts/events';
import type { Page } from '@porchlight/common/contracts/paging';
import { DAY, MINUTE } from '@porchlight/common/durations';
import type { Context } from '../../context';
import { occurrencesIn, windowOf, type Occurrence, type Window } from '../repeats/occurrences';
import { instantOf, momentOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { visitEvents, type EventInWindow } from './eventsInWindow';
import { entryOf } from './personalEntry';

const FURTHEST_AHEAD = 2 * 366 * DAY;

interface Due {
  at: number;
  event: EventInWindow;
  occurrence: Occurrence;
}

function remindersOf(event: EventInWindow, window: Window, zone: string): Due[] {
  const hasAny =
    event.reminderMin !== null || event.exceptions.some(({ changes }) => changes?.reminderMin !== undefined);
  const due: Due[] = [];
  for (const occurrence of hasAny ? occurrencesIn(event, window) : []) {
    const { reminderMin = event.reminderMin } = occurrence.changes ?? event;
    if (reminderMin === null) continue;
    const time = occurrence.timing.start - reminderMin * MINUTE;
    due.push({ at: occurrence.timing.allDay ? instantOf(time, zone) : time, event, occurrence });
  }
  return due;
}

/** An all-day event's reminder goes by the clocks of `zone`, where the user is now. */
export async function listReminders(
  { db, clock }: Context,
  viewer: Viewer,
  zone: string,
): Promise<Page<Reminder>> {
  const now = clock.now().getTime();
  const startsFor = (lastReminder: number): Window =>
    windowOf(
      now + eventLimits.latestReminderMin * MINUTE,
      lastReminder + eventLimits.earliestReminderMin * MINUTE,
      zone,
    );
  let window = startsFor(now + FURTHEST_AHEAD);
  let soonest: Due[] = [];

  await visitEvents(db, viewer.id, window, (event) => {
    if (event.reachFrom > window.to) return 'stop';
    const due = remindersOf(event, window, zone).filter(({ at }) => at > now);
    if (due.length > 0)
      soonest = soonest
        .concat(due)
        .sort((a, b) => a.at - b.at)
        .slice(0, calendarLimits.reminders);
    const last = soonest[calendarLimits.reminders - 1];
    if (last) window = startsFor(last.at);
    return 'more';
  });

  const items = soonest.map(({ at, event, occurrence }) =>
    Object.assign(entryOf(event, occurrence, event.stories), { remindAt: momentOf(at) }),
  );
  return { items, nextCursor: null };
}
