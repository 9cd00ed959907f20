import { z } from 'zod';
import { DAY } from '../durations';
import { endpoint } from './endpoint';
import { fieldError } from './errors';
import { day, hexColour, id, instant, zone } from './fields';
import { cursor, pageOf } from './paging';
import { postCover } from './postBody';
import { repeat } from './repeat';
import { searchRequest } from './search';

export const calendarLimits = {
  windowDays: 100,
  entriesPerPage: 2000,
  reminders: 60,
  searchHits: 100,
  postsPerDay: 5,
} as const;

/** An instant, or a date for what lasts all day. */
export const moment = z.union([instant, day]);

export const entry = z.object({
  /** The event's id, the poll's for a meetup or an option, the user's for a birthday, or the post's. */
  id,
  /** With `id`, names one occurrence. It differs from `start` when that occurrence alone was moved. */
  occurrenceStart: moment,
  /** An option belongs to an open poll, and has my yes or maybe. A birthday's title is the friend's name. */
  kind: z.enum(['personal', 'meetup', 'option', 'birthday', 'post']),
  title: z.string(),
  start: moment,
  /** Exclusive. */
  end: moment,
  allDay: z.boolean(),
  busy: z.boolean(),
  place: z.string(),
  colour: hexColour,
  /** A post that I can read links to it. */
  hasStory: z.boolean(),
  /** The first such post with a cover, or else the first. */
  post: z.object({ id, groupId: id, title: z.string(), cover: postCover.nullable() }).optional(),

  repeats: z.boolean().optional(),
  /** Minutes before the start. An all-day event starts at midnight, so -540 is 9:00 on the day. */
  reminderMin: z.int().nullable().optional(),
  /** The note itself comes with the entry's detail. */
  hasNote: z.boolean().optional(),
  /** Set on an event of a followed calendar, which cannot be changed here. */
  followId: id.optional(),
  calendarName: z.string().optional(),

  groupId: id.optional(),
  groupName: z.string().optional(),
  /** All of my groups that see a birthday. */
  groupIds: z.array(id).optional(),
  optionId: id.optional(),
  goingCount: z.int().optional(),
  /** My vote on an option, or whether I am going to a meetup. With a no, the meetup is not `busy`. */
  myAnswer: z.enum(['yes', 'maybe', 'no']).nullable().optional(),
});
export type Entry = z.infer<typeof entry>;

/** An entry with what only its own page and editor need. */
export const entryDetail = entry.extend({
  note: z.string().optional(),
  /** Of a meetup. */
  revision: z.int().optional(),
  zone: z.string().optional(),
  /** Null while `repeats` is true means an imported rule that the editor cannot express. */
  repeat: repeat.nullable().optional(),
  /** The day that the rule gives this occurrence, in the event's zone. */
  repeatDay: day.optional(),
});
export type EntryDetail = z.infer<typeof entryDetail>;

export const reminder = entry.extend({ remindAt: instant });
export type Reminder = z.infer<typeof reminder>;

export const timeWindow = z
  .object({ from: instant, to: instant, zone })
  .refine(({ from, to }) => !(Date.parse(to) < Date.parse(from)), {
    path: ['to'],
    error: fieldError('endBeforeStart'),
  })
  .refine(({ from, to }) => !(Date.parse(to) - Date.parse(from) > calendarLimits.windowDays * DAY), {
    path: ['to'],
    error: fieldError('windowTooLong', calendarLimits.windowDays),
  });

// Release 1.1.0 would take a birthday or a post for a meetup, so they come only when asked for.
const wanted = z.enum(['true', 'false']).optional();
const calendarWindow = timeWindow.safeExtend({ cursor, birthdays: wanted, posts: wanted });
export type CalendarWindow = z.infer<typeof calendarWindow>;

const calendarSearch = z.object({ query: searchRequest.shape.query, zone });
export type CalendarSearch = z.infer<typeof calendarSearch>;

/** `hasMore` says that matches further from now were left out. */
const foundEntries = pageOf(entry).extend({ hasMore: z.boolean() });
export type FoundEntries = z.infer<typeof foundEntries>;

export const calendarApi = {
  list: endpoint({
    method: 'GET',
    path: '/calendar',
    summary: 'My events, meetups and open options that overlap a span of time',
    query: calendarWindow,
    response: pageOf(entry),
  }),
  entry: endpoint({
    method: 'GET',
    path: '/calendar/entries/:kind/:id',
    summary: 'One occurrence, also by the name that it had before its series was edited',
    params: z.object({ kind: z.enum(['personal', 'meetup']), id }),
    query: z.object({ occurrenceStart: moment.optional() }),
    response: entryDetail,
  }),
  search: endpoint({
    method: 'POST',
    path: '/calendar/search',
    summary: 'Search my events and meetups: the next 100, soonest first, then the last 100, latest first',
    body: calendarSearch,
    response: foundEntries,
  }),
  reminders: endpoint({
    method: 'GET',
    path: '/calendar/reminders',
    summary: 'My next 60 reminders, soonest first',
    query: z.object({ zone }),
    response: pageOf(reminder),
  }),
};
