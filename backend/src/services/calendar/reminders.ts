import { calendarLimits, type Reminder } from '@porchlight/common/contracts/calendar';
import { eventLimits } from '@porchlight/common/contracts/events';
import type { Page } from '@porchlight/common/contracts/paging';
import { DAY, HOUR, MINUTE } from '@porchlight/common/durations';
import type { Context } from '../../context';
import type { Pause } from '../../lib/timing';
import { occurrenceAt, type Occurrence } from '../repeats/occurrences';
import { slotBatches } from '../repeats/slots';
import { instantOf, momentOf, wallOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { visitEvents, type EventInWindow } from './eventsInWindow';
import { entryOf } from './personalEntry';

const FURTHEST_AHEAD = 2 * 366 * DAY;
/** Around a clock change, slots are out of order by no more than this. */
const CLOCK_CHANGE = 2 * HOUR;

/** The soonest reminders seen so far. */
class NextReminders {
  readonly items: { at: number; event: EventInWindow; occurrence: Occurrence }[] = [];
  /** Nothing from this time on can get into the list. */
  horizon: number;

  constructor(
    readonly now: number,
    readonly zone: string,
  ) {
    this.horizon = now + FURTHEST_AHEAD;
  }

  offer(event: EventInWindow, occurrence: Occurrence): void {
    const { reminderMin = event.reminderMin } = occurrence.changes ?? event;
    if (reminderMin === null) return;
    const time = occurrence.timing.start - reminderMin * MINUTE;
    const at = occurrence.timing.allDay ? instantOf(time, this.zone) : time;
    if (at <= this.now || at >= this.horizon) return;
    this.items.splice(this.items.findLastIndex((item) => item.at <= at) + 1, 0, { at, event, occurrence });
    this.items.splice(calendarLimits.reminders);
    this.horizon = this.items[calendarLimits.reminders - 1]?.at ?? this.horizon;
  }
}

/** Expands a series only as far as it can still get into the list. */
async function addSeries(event: EventInWindow, nextReminders: NextReminders, pause: Pause): Promise<void> {
  const { recurrence, reminderMin, exceptions } = event;
  for (const { slot, changes } of exceptions)
    if (changes) nextReminders.offer(event, occurrenceAt(event, slot, changes));
  if (!recurrence || reminderMin === null) return;

  const slotRemindedAt = (at: number): number =>
    event.allDay
      ? wallOf(at, nextReminders.zone) + reminderMin * MINUTE
      : wallOf(at + reminderMin * MINUTE, recurrence.zone);
  const end = (): number => slotRemindedAt(nextReminders.horizon) + CLOCK_CHANGE;
  const taken = new Set(exceptions.map(({ slot }) => instantOf(slot, recurrence.zone)));
  for (const slots of slotBatches(recurrence, slotRemindedAt(nextReminders.now) - CLOCK_CHANGE, end())) {
    for (const slot of slots) {
      const name = instantOf(slot, recurrence.zone);
      if (taken.has(name)) continue;
      if (slot > end()) return;
      taken.add(name);
      nextReminders.offer(event, occurrenceAt(event, slot));
    }
    await pause();
  }
}

/** An all-day event's reminder goes by the clocks of `zone`, where the user is now. */
export async function listReminders(context: Context, viewer: Viewer, zone: string): Promise<Page<Reminder>> {
  const nextReminders = new NextReminders(context.clock.now().getTime(), zone);
  const span = {
    from: nextReminders.now + eventLimits.latestReminderMin * MINUTE,
    get to(): number {
      return nextReminders.horizon + eventLimits.earliestReminderMin * MINUTE;
    },
  };

  await visitEvents(context, { ownerId: viewer.id, span, onlyWithReminders: true }, async (event, pause) => {
    if (event.reachFrom > span.to) return 'stop';
    if (!event.recurrence) nextReminders.offer(event, occurrenceAt(event, event.start));
    else await addSeries(event, nextReminders, pause);
    return 'more';
  });

  const items = nextReminders.items.map(({ at, event, occurrence }) =>
    Object.assign(entryOf(event, occurrence, event.linkedPosts), { remindAt: momentOf(at) }),
  );
  return { items, nextCursor: null };
}
