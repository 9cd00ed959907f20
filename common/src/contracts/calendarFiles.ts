import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, id, instant, line, zone } from './fields';
import { cursor, pageOf } from './paging';

export const CALENDAR_TYPE = 'text/calendar';
export const ZIP_TYPE = 'application/zip';

export const importLimits = { megabytes: 10, unzippedMegabytes: 50, events: 20_000, perHour: 120 } as const;
export const MAX_IMPORT_BYTES = importLimits.megabytes * 1024 * 1024;

export const importName = line(0, 255);

const skipReason = z.enum([
  'unchanged',
  'ownMeetup',
  'duplicate',
  'cancelled',
  'notAnEvent',
  'badDates',
  'unknownZone',
  'tooFrequent',
  'badRepeat',
]);
export type SkipReason = z.infer<typeof skipReason>;

export const namedOutcome = z.enum(['updated', 'restored', 'removed', 'outdated']);
export type NamedOutcome = z.infer<typeof namedOutcome>;

const importReport = z.object({
  /** The import that holds the added events. Null when none was added. */
  importId: id.nullable(),
  added: z.int(),
  /** Those of `added` that had been deleted here. */
  restored: z.int(),
  updated: z.int(),
  /** Events and occurrences that the file cancels. */
  removed: z.int(),
  skipped: z.int(),
  /** Those of `skipped` whose version here is newer than the file's. Their reason is `unchanged`. */
  outdated: z.int(),
  /** The first hundred of each. */
  titles: z.record(namedOutcome, z.array(z.string())),
  /** `titles` holds the first few. */
  reasons: z.array(z.object({ reason: skipReason, count: z.int(), titles: z.array(z.string()) })),
  /** Events whose title, place or note was cut to the length that an event may have. */
  shortened: z.int(),
});
export type ImportReport = z.infer<typeof importReport>;

const calendarImport = z.object({ id, name: z.string(), eventCount: z.int(), createdAt: instant });
export type CalendarImport = z.infer<typeof calendarImport>;

export const calendarFilesApi = {
  import: endpoint({
    method: 'POST',
    path: '/calendar/import',
    summary: 'Import the .ics file in the body, or a zip of them; times without a zone are read in `zone`',
    query: z.object({ zone, name: importName.optional() }),
    takes: [CALENDAR_TYPE, ZIP_TYPE],
    response: importReport,
    bodyLimit: MAX_IMPORT_BYTES,
  }),
  imports: endpoint({
    method: 'GET',
    path: '/calendar/imports',
    summary: 'My imports, newest first',
    query: z.object({ cursor }),
    response: pageOf(calendarImport),
  }),
  removeImport: endpoint({
    method: 'DELETE',
    path: '/calendar/imports/:id',
    summary: 'Remove an import with all its events',
    params: byId,
  }),
  export: endpoint({
    method: 'GET',
    path: '/calendar/export',
    summary: 'My events and meetups as .ics',
    gives: [CALENDAR_TYPE],
    status: 200,
  }),
  exportMeetup: endpoint({
    method: 'GET',
    path: '/calendar/meetups/:id/export',
    summary: 'One confirmed meetup as .ics',
    params: byId,
    gives: [CALENDAR_TYPE],
    status: 200,
  }),
};

export const subscriptionApi = {
  get: endpoint({
    method: 'GET',
    path: '/calendar/subscription',
    summary: 'When my subscription address was made; null while it is off',
    response: z.object({ createdAt: instant.nullable(), includesPersonal: z.boolean().optional() }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/calendar/subscription',
    summary: 'Make a subscription address, in place of any earlier one; it is given only here',
    response: z.object({ url: z.string(), createdAt: instant }),
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/calendar/subscription',
    summary: 'Choose whether my address, while it is on, also gives my personal events',
    body: z.object({ includesPersonal: z.boolean() }),
  }),
  revoke: endpoint({ method: 'DELETE', path: '/calendar/subscription', summary: 'Turn my address off' }),
  feed: endpoint({
    method: 'GET',
    path: '/calendar/feeds/:secret/meetups.ics',
    summary: "The confirmed meetups of the address's owner and, if they chose so, their own events",
    open: true,
    params: z.object({ secret: z.string().max(64) }),
    gives: [CALENDAR_TYPE],
    status: 200,
  }),
};
