import { calendarLimits, type Reminder } from '@porchlight/common/contracts/calendar';
import { eventLimits } from '@porchlight/common/contracts/events';
import type { Page } from '@porchlight/common/contracts/paging';
import { DAY, HOUR, MINUTE } from '@porchlight/common/durations';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import type { Pause } from '../../lib/timing';
import type { Details } from '../../models/eventShapes';
import { kindsOff } from '../../models/notifications';
import { reminderTimeOf } from '../dates';
import { occurrenceAt, type Occurrence, type Schedule } from '../repeats/occurrences';
import { slotBatches } from '../repeats/slots';
import { instantOf, momentOf, wallOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { visitEvents, type EventInWindow } from './eventsInWindow';
import { meetupRemindersOf } from './meetupEntries';
import { entryOf } from './personalEntry';

const FURTHEST_AHEAD = 2 * 366 * DAY;
/** Around a clock change, slots are out of order by no more than this. */
const CLOCK_CHANGE = 2 * HOUR;

type Remindable = Schedule & Pick<Details, 'reminderMin'>;

export interface EventReminder<Event> {
  at: number;
  event: Event;
  occurrence: Occurrence;
}

/** The soonest reminders seen so far. */
class NextReminders<Event extends Remindable> {
  readonly items: EventReminder<Event>[] = [];
  /** Nothing from this time on can get into the list. */
  horizon: number;

  constructor(
    readonly now: number,
    readonly zone: string,
    private readonly most: number,
  ) {
    this.horizon = now + FURTHEST_AHEAD;
  }

  offer(event: Event, occurrence: Occurrence): void {
    const { reminderMin = event.reminderMin } = occurrence.changes ?? event;
    if (reminderMin === null) return;
    const at = reminderTimeOf(occurrence.timing, reminderMin, this.zone);
    if (at <= this.now || at >= this.horizon) return;
    this.items.splice(this.items.findLastIndex((item) => item.at <= at) + 1, 0, { at, event, occurrence });
    this.items.splice(this.most);
    this.horizon = this.items[this.most - 1]?.at ?? this.horizon;
  }
}

/** Expands a series only as far as it can still get into the list. */
async function addEvent<Event extends Remindable>(
  event: Event,
  nextReminders: NextReminders<Event>,
  pause: Pause,
): Promise<void> {
  const { recurrence, reminderMin, exceptions } = event;
  if (!recurrence) return nextReminders.offer(event, occurrenceAt(event, event.start));
  for (const { slot, changes } of exceptions)
    if (changes) nextReminders.offer(event, occurrenceAt(event, slot, changes));
  if (reminderMin === null) return;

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

/** One event's first reminder after a moment, if it has one within two years. */
export async function nextReminderOf<Event extends Remindable>(
  event: Event,
  after: number,
  zone: string,
  pause: Pause,
): Promise<EventReminder<Event> | undefined> {
  const nextReminders = new NextReminders<Event>(after, zone, 1);
  await addEvent(event, nextReminders, pause);
  return nextReminders.items[0];
}

const kindsOffOf = prepared('kinds_off', (db) =>
  db
    .select({ kind: kindsOff.kind })
    .from(kindsOff)
    .where(eq(kindsOff.userId, sql.placeholder('userId'))),
);

/** An all-day event's reminder goes by the clocks of `zone`, where the user is now. */
export async function listReminders(context: Context, viewer: Viewer, zone: string): Promise<Page<Reminder>> {
  const now = context.clock.now().getTime();
  const nextReminders = new NextReminders<EventInWindow>(now, zone, calendarLimits.reminders);
  const span = {
    from: nextReminders.now + eventLimits.latestReminderMin * MINUTE,
    get to(): number {
      return nextReminders.horizon + eventLimits.earliestReminderMin * MINUTE;
    },
  };

  const [off, meetups] = await Promise.all([
    kindsOffOf(context.db).execute({ userId: viewer.id }),
    meetupRemindersOf(context.db, viewer.id, now, zone),
    visitEvents(context, { ownerId: viewer.id, span, onlyWithReminders: true }, async (event, pause) => {
      if (event.reachFrom > span.to) return 'stop';
      await addEvent(event, nextReminders, pause);
      return 'more';
    }),
  ]);

  const items = nextReminders.items
    .map(({ at, event, occurrence }) => ({ at, entry: entryOf(event, occurrence, event.linkedPosts) }))
    .concat(meetups.filter(({ at }) => at > now))
    .filter(
      ({ entry }) => !off.some(({ kind }) => kind === (entry.groupId ? 'meetupReminder' : 'eventReminder')),
    )
    .sort((a, b) => a.at - b.at)
    .slice(0, calendarLimits.reminders)
    .map(({ at, entry }) => Object.assign(entry, { remindAt: momentOf(at) }));
  return { items, nextCursor: null };
}
