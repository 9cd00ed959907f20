import { z } from 'zod';
import { nearestLanguage } from '../locales/languages';
import { endpoint } from './endpoint';
import { id, instant, line } from './fields';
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

export const meApi = {
  get: endpoint({ method: 'GET', path: '/me', summary: 'The signed-in user', response: user }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change my name or settings',
    body: userChanges,
    response: user,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account, once I own no group; gives it as it was',
    query: z.object({ posts: z.enum(['keep', 'delete']).default('keep') }),
    response: user,
  }),
};
