import type { Language } from '@porchlight/common/locales/languages';
import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';

export const users = pgTable('users', {
  id: primaryId(),
  /** Apple may withhold the address. */
  email: text().unique(),
  appleSubject: text().unique('users_apple_subject_unique'),
  displayName: text().notNull().default(''),
  language: text().$type<Language>().notNull().default('en'),
  appThemeId: text(),
  isPremium: boolean().notNull().default(false),
  /** When the cached entitlement ends; null while it has no end. */
  premiumUntil: instant(),
  calendarSync: boolean().notNull().default(true),
  createdAt: instant().notNull(),
});
