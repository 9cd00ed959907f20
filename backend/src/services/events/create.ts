import { randomUUID } from 'node:crypto';
import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import type { EventCopies, NewEvent } from '@porchlight/common/contracts/events';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { found } from '../../lib/errors';
import { personalEvents } from '../../models/events';
import type { EventContent } from '../../models/eventShapes';
import { detailOf } from '../calendar/personalEntry';
import { recurrenceOf, timingAt } from '../repeats/occurrences';
import { readTiming } from '../repeats/recurrence';
import { timeOfDay } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { loneEvent, standingAlone } from './details';
import { locate } from './locate';
import { reschedule, scheduleOf, type RequestedSchedule } from './reschedule';
import { splitAt } from './series';
import { changeCalendar, enforceLimits, freshEvent, loadEvents, ownEventsIn, saveEvents } from './store';

/** A series from one occurrence on, as its rule alone gives it. */
async function seriesFrom(
  tx: Queries,
  userId: string,
  { id, occurrenceStart }: NonNullable<NewEvent['repeatLike']>,
): Promise<EventContent> {
  const { event, slot } = await locate(ownEventsIn(tx, userId), id, occurrenceStart);
  return event.recurrence ? { ...splitAt(event, slot)[1], exceptions: [] } : event;
}

async function scheduleLike(
  event: EventContent,
  requested: RequestedSchedule,
): Promise<Partial<EventContent>> {
  const from = { event, slot: recurrenceOf(event).first };
  const { plans } = await reschedule({ series: [event], earlier: [], parts: [event] }, from, requested);
  const { schedule, skipped } = found(plans[0]);
  return { ...schedule, exceptions: skipped.map((slot) => ({ slot, changes: null })) };
}

export async function createEvent(context: Context, viewer: Viewer, input: NewEvent): Promise<EntryDetail> {
  const { id = randomUUID(), title, place = '', note = '', busy = true, reminderMin = null, repeat } = input;
  const timing = readTiming({ allDay: false, ...input });
  const once = loneEvent({ title, place, note, busy, reminderMin }, timing, input.zone);

  const event = await changeCalendar(context, viewer.id, async (tx) => {
    const [saved] = await loadEvents(tx, viewer.id, eq(personalEvents.id, id));
    if (saved) return saved;
    const requested = { timing, repeat, zone: input.zone };
    const like = input.repeatLike && (await seriesFrom(tx, viewer.id, input.repeatLike));
    const schedule =
      like?.recurrence && repeat === undefined
        ? await scheduleLike(like, requested)
        : scheduleOf(once, requested);
    const created = freshEvent({ ...once, ...schedule }, viewer.id, id);
    await saveEvents(tx, [created]);
    await enforceLimits(tx, viewer.id);
    return created;
  });
  return detailOf({ event, slot: recurrenceOf(event).first });
}

export function copyEvent(
  context: Context,
  viewer: Viewer,
  id: string,
  { occurrenceStart, zone, copies }: EventCopies,
): Promise<{ ids: string[] }> {
  const days = new Map(copies.map((copy) => [copy.id ?? randomUUID(), Date.parse(copy.day)]));
  const ids = [...days.keys()];
  return changeCalendar(context, viewer.id, async (tx) => {
    const { event, slot } = await locate(ownEventsIn(tx, viewer.id), id, occurrenceStart);
    const occurrence = standingAlone(event, slot);
    const original = loneEvent(occurrence, occurrence, zone);
    const hours = recurrenceOf(original);
    const onDay = (day: number): typeof original => ({
      ...original,
      ...timingAt(hours, original.allDay, day + timeOfDay(hours.first)),
    });

    for (const saved of await loadEvents(tx, viewer.id, inArray(personalEvents.id, ids)))
      days.delete(saved.id);
    await saveEvents(
      tx,
      [...days].map(([copyId, day]) => freshEvent(onDay(day), viewer.id, copyId)),
    );
    await enforceLimits(tx, viewer.id);
    return { ids };
  });
}
