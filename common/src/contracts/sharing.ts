import { z } from 'zod';
import { timeWindow } from './calendar';
import { endpoint } from './endpoint';
import { fieldError } from './errors';
import { byId, day, id, instant } from './fields';
import { groupLimits } from './groups';
import { pageOf } from './paging';

export const sharingLimits = {
  /** A member with more in the span asked for counts as busy throughout. */
  entriesPerMember: 5000,
  phoneSpans: 3000,
  phoneDays: 366,
} as const;

const busyTime = z.object({ start: instant, end: instant });
export type BusyTime = z.infer<typeof busyTime>;

const memberTimes = z.object({ userId: id, busy: z.array(busyTime) });
export type MemberTimes = z.infer<typeof memberTimes>;

const freeTimesQuery = timeWindow.safeExtend({
  except: id.optional().describe('A meetup of this group that is being moved, and so keeps nobody busy'),
});
export type FreeTimesQuery = z.infer<typeof freeTimesQuery>;

/** MM-DD. It is checked as a day of 2000, which had a 29 February. */
export const birthday = z
  .string()
  .max(5)
  .refine((date) => day.safeParse(`2000-${date}`).success, fieldError('badBirthday'));

export const birthdayChoice = z.object({ birthday, groupIds: z.array(id).max(groupLimits.groupsPerUser) });
export type BirthdayChoice = z.infer<typeof birthdayChoice>;

const sharing = z.object({
  freeTimeGroupIds: z.array(id),
  /** Whether this session's phone adds the busy times of its own calendars. */
  phoneCounts: z.boolean(),
  birthday: birthday.nullable(),
  birthdayGroupIds: z.array(id),
});
export type Sharing = z.infer<typeof sharing>;

const phoneTimes = {
  path: '/me/phone-busy-times',
  body: z.object({ busy: z.array(busyTime).max(sharingLimits.phoneSpans) }),
  bodyLimit: 100 * sharingLimits.phoneSpans,
} as const;

export const sharingApi = {
  mine: endpoint({
    method: 'GET',
    path: '/me/sharing',
    summary: 'Which groups see my busy times and my birthday',
    response: sharing,
  }),
  shareFreeTimes: endpoint({
    method: 'PUT',
    path: '/groups/:id/free-times',
    summary: 'Let a group see when I am busy, or stop that',
    params: byId,
    body: z.object({ shared: z.boolean() }),
  }),
  freeTimes: endpoint({
    method: 'GET',
    path: '/groups/:id/free-times',
    summary: 'When each member who shares is busy, merged and cut to the span; whole days fall in `zone`',
    params: byId,
    query: freeTimesQuery,
    response: pageOf(memberTimes),
  }),
  countPhone: endpoint({
    ...phoneTimes,
    method: 'PUT',
    summary: "Add this phone's busy times to those that I share, until its session ends",
  }),
  updatePhone: endpoint({
    ...phoneTimes,
    method: 'PATCH',
    summary: "Replace this phone's busy times, if they still count",
  }),
  forgetPhone: endpoint({
    method: 'DELETE',
    path: phoneTimes.path,
    summary: "Erase this phone's busy times",
  }),
  setBirthday: endpoint({
    method: 'PUT',
    path: '/me/birthday',
    summary: 'Set my birthday as MM-DD, and the only groups that see it',
    body: birthdayChoice,
  }),
  removeBirthday: endpoint({ method: 'DELETE', path: '/me/birthday', summary: 'Erase my birthday' }),
};
