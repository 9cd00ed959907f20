import { z } from 'zod';
import { nearestLanguage } from '../locales/languages';
import { calendarLimits } from './calendar';
import { endpoint } from './endpoint';
import { id, instant, line, zone } from './fields';
import { themeId } from './themes';

export const displayName = line(1, 30);

/** Any BCP-47 tag is taken, and stands for the nearest language that the app speaks. */
export const languageTag = z.string().max(35).overwrite(nearestLanguage);

export const user = z.object({
  id,
  email: z.string().nullable(),
  /** Empty until a new user gives a name. */
  displayName: z.string(),
  language: z.string(),
  /** Null follows the device between light and dark. */
  appThemeId: z.string().nullable(),
  isPremium: z.boolean(),
  calendarSync: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const userChanges = z
  .object({ displayName, language: languageTag, appThemeId: themeId.nullable(), calendarSync: z.boolean() })
  .partial();
export type UserChanges = z.infer<typeof userChanges>;

const deviceReport = z
  .object({
    zone,
    /** The device's own BCP-47 tag. With the clock, it says how the server writes dates for this user. */
    locale: z.string().max(100),
    uses24HourClock: z.boolean(),
    /** Whether it may write meetups to its calendar, so that mails need no .ics. */
    syncsCalendar: z.boolean(),
    /** Those that it will ring by itself, each as `<entry id> <remindAt in milliseconds>`. */
    reminders: z
      .array(
        z
          .string()
          .max(60)
          .regex(/^[\w -]+$/),
      )
      .max(calendarLimits.reminders),
  })
  .partial();
export type DeviceReport = z.infer<typeof deviceReport>;

export const meApi = {
  get: endpoint({ method: 'GET', path: '/me', summary: 'The signed-in user', response: user }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change my name or settings',
    body: userChanges,
    response: user,
  }),
  reportDevice: endpoint({
    method: 'PATCH',
    path: '/me/device',
    summary: 'Say where this device is, and what it does by itself',
    body: deviceReport,
    background: true,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account, once I own no group; gives it as it was',
    query: z.object({ posts: z.enum(['keep', 'delete']).default('keep') }),
    response: user,
  }),
};
