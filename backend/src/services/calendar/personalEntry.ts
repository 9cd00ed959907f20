import type { Entry, EntryDetail } from '@porchlight/common/contracts/calendar';
import { personalColour } from '@porchlight/common/contracts/groups';
import type { Details, Recurrence } from '../../models/eventShapes';
import type { FollowOfEvent } from '../events/followed';
import type { Located } from '../events/locate';
import { currentAt, ruleSlotOf, type Occurrence, type Schedule } from '../repeats/occurrences';
import { repeatOf } from '../repeats/ruleText';
import { dateOf, momentOf } from '../repeats/wallClock';

/** Its notes may be cut short, since a list says only whether there is one. */
export type ListedEvent = Schedule & Details & { id: string; follow?: FollowOfEvent | null };

/** An event's posts, by the name of the occurrence that each links to. */
export type LinkedPosts = Record<string, Entry['post']> | null;

export function entryOf(
  event: ListedEvent,
  { name, timing, changes }: Occurrence,
  linkedPosts: LinkedPosts,
): Entry {
  const { title, place, note, busy, reminderMin } = changes ? { ...event, ...changes } : event;
  const start = momentOf(timing.start, timing.allDay);
  const occurrenceStart = changes ? momentOf(name, event.allDay) : start;
  const post = linkedPosts?.[occurrenceStart];
  return {
    id: event.id,
    occurrenceStart,
    kind: 'personal',
    title,
    start,
    end: momentOf(timing.end, timing.allDay),
    allDay: timing.allDay,
    busy,
    place,
    colour: personalColour,
    hasStory: !!post,
    post,
    repeats: event.recurrence !== null,
    reminderMin,
    hasNote: note !== '' || undefined,
    followId: event.follow?.id,
    calendarName: event.follow?.name,
  };
}

/** `parts` are those of its series, if that was split. */
export function detailOf(
  { event, slot }: Located,
  linkedPosts: LinkedPosts = null,
  parts: Recurrence[] | null = null,
): EntryDetail {
  const { recurrence } = event;
  const occurrence = currentAt(event, slot);
  const repeatDay = dateOf(recurrence ? ruleSlotOf(recurrence, slot) : slot);
  return {
    ...entryOf(event, occurrence, linkedPosts),
    note: occurrence.changes?.note ?? event.note,
    zone: event.zone,
    repeat: recurrence && repeatOf(recurrence, repeatDay, parts ?? undefined),
    repeatDay,
  };
}
