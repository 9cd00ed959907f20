import { z } from 'zod';
import { entry, entryDetail, moment } from './calendar';
import { endpoint } from './endpoint';
import { fieldError } from './errors';
import { byId, day, id, instant, line, prose, zone } from './fields';
import { cursor, pageOf } from './paging';
import { repeat } from './repeat';

export const eventLimits = {
  title: 200,
  place: 300,
  note: 10_000,
  earliestReminderMin: 28 * 24 * 60,
  latestReminderMin: -24 * 60,
  perUser: 50_000,
  seriesPerUser: 3000,
  /** Occurrences of one series that were changed or deleted singly. */
  exceptionsPerSeries: 3000,
  copiesAtOnce: 62,
  deletedDays: 30,
} as const;

export const eventFields = z.object({
  title: line(1, eventLimits.title),
  place: line(0, eventLimits.place),
  note: prose(0, eventLimits.note),
  /** False shows the time as free. */
  busy: z.boolean(),
  reminderMin: z.int().min(eventLimits.latestReminderMin).max(eventLimits.earliestReminderMin).nullable(),
  allDay: z.boolean(),
  /** Dates when `allDay`, otherwise instants. The end is exclusive. */
  start: moment,
  end: moment,
  /** Repeats keep their hour on this zone's clock. */
  zone,
  repeat: repeat
    .refine(({ until, count }) => !(until && count), { path: ['count'], error: fieldError('badValue') })
    .nullable(),
});
export type EventFields = z.infer<typeof eventFields>;

export const newEvent = eventFields
  .partial({ place: true, note: true, busy: true, reminderMin: true, allDay: true, repeat: true })
  .extend({
    id: id.optional(),
    /** In place of `repeat`: takes the rule of this occurrence's series, which may be one that `repeat` cannot express. */
    repeatLike: z.object({ id, occurrenceStart: moment }).optional(),
  });
export type NewEvent = z.infer<typeof newEvent>;

const scope = z.enum(['this', 'following', 'all']);
export type Scope = z.infer<typeof scope>;

/** Without these, a call means the whole event, from its first occurrence. */
const target = z.object({ occurrenceStart: moment.optional(), scope: scope.optional() });
export type EventTarget = z.infer<typeof target>;

const eventChanges = eventFields.partial().extend({
  ...target.shape,
  /** Where the user is. A new hour that passes midnight only in the event's zone then moves all its weekdays. */
  viewerZone: zone.optional(),
  /** Asks for an `editId` even if the event does not repeat. */
  undoable: z.boolean().optional(),
});
export type EventChanges = z.infer<typeof eventChanges>;

/** An edit of a repeating event can be undone by its `editId`. */
const editedEvent = entryDetail.extend({ editId: id.optional() });
export type EditedEvent = z.infer<typeof editedEvent>;

/** A deletion, shown as the occurrence from which it was made. */
const deletedEvent = entry.pick({ title: true, place: true, start: true, end: true, allDay: true }).extend({
  id,
  note: z.string(),
  repeats: z.boolean(),
  scope,
  deletedAt: instant,
  expiresAt: instant,
});
export type DeletedEvent = z.infer<typeof deletedEvent>;

const eventCopies = z.object({
  occurrenceStart: moment.optional(),
  /** The copies keep the hours that the original has in this zone. */
  zone,
  copies: z
    .array(z.object({ id: id.optional(), day }))
    .min(1)
    .max(eventLimits.copiesAtOnce),
});
export type EventCopies = z.infer<typeof eventCopies>;

export const eventsApi = {
  create: endpoint({
    method: 'POST',
    path: '/events',
    summary: 'Add a personal event; gives its first occurrence',
    body: newEvent,
    response: entryDetail,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Change one occurrence, it and those after it, or all; gives that occurrence by its new name',
    params: byId,
    body: eventChanges,
    response: editedEvent,
  }),
  undoEdit: endpoint({
    method: 'POST',
    path: '/event-edits/:id/undo',
    summary: 'Undo an event’s latest edit by its editId, within an hour of it',
    params: byId,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Delete one occurrence, it and those after it, or all',
    params: byId,
    query: target,
    response: z.object({ deletionId: id }),
  }),
  restore: endpoint({
    method: 'POST',
    path: '/event-deletions/:id/undo',
    summary: 'Undo a deletion, within 30 days of it',
    params: byId,
  }),
  deleted: endpoint({
    method: 'GET',
    path: '/event-deletions',
    summary: 'What I deleted in the last 30 days, newest first',
    query: z.object({ cursor }),
    response: pageOf(deletedEvent),
  }),
  erase: endpoint({
    method: 'DELETE',
    path: '/event-deletions/:id',
    summary: 'Erase a deleted event for good',
    params: byId,
  }),
  eraseAll: endpoint({
    method: 'DELETE',
    path: '/event-deletions',
    summary: 'Erase for good all that I deleted up to a time',
    query: z.object({ upTo: instant }),
  }),
  copy: endpoint({
    method: 'POST',
    path: '/events/:id/copies',
    summary: 'Copy one occurrence to several days',
    params: byId,
    body: eventCopies,
    response: z.object({ ids: z.array(id) }),
    status: 201,
  }),
};
