import { z } from 'zod';
import { endpoint } from './endpoint';
import { fieldError } from './errors';
import { byId, id, instant, line, zone } from './fields';
import { pageOf } from './paging';

export const followLimits = {
  perUser: 10,
  downloadsPerHour: 120,
  downloadSeconds: 20,
  redirects: 5,
} as const;

/** Mail programs put brackets around an address, and chat apps invisible marks. */
const tidyAddress = (typed: string): string =>
  typed
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^[<"“](.*)[>"”]$/, '$1')
    .replace(/^(webcals?|https):/i, 'https:');

const calendarAddress = z
  .string()
  .max(2000, { abort: true })
  .overwrite(tidyAddress)
  .min(1, { abort: true })
  .refine((url) => /^https:\/\/[^\s/][^\p{Cc}\p{Cs}]*$/u.test(url), fieldError('badCalendarAddress'))
  .describe('https or webcal');

export const followName = line(0, 60);

export const newFollow = z.object({ url: calendarAddress, zone, name: followName.optional() });
export type NewFollow = z.infer<typeof newFollow>;

const followedCalendar = z.object({
  id,
  name: z.string(),
  eventCount: z.int(),
  /** Events that could not be read. */
  skipped: z.int(),
  createdAt: instant,
  /** When the copy here was last found to be right. */
  refreshedAt: instant,
  /** Why the last try failed, as `code` or `code:limit`. The last good copy stays. */
  problem: z.string().nullable(),
});
export type FollowedCalendar = z.infer<typeof followedCalendar>;

export const followsApi = {
  create: endpoint({
    method: 'POST',
    path: '/calendar/follows',
    summary: 'Follow the calendar at a public iCal address, which is never given back',
    body: newFollow,
    response: followedCalendar,
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/calendar/follows',
    summary: 'The calendars that I follow, on one page',
    response: pageOf(followedCalendar),
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/calendar/follows/:id/refresh',
    summary: 'Fetch a followed calendar now; a failure comes as its `problem`',
    params: byId,
    response: followedCalendar,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/calendar/follows/:id',
    summary: 'Stop following a calendar, and remove its events and its address',
    params: byId,
  }),
};
