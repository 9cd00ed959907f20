import type { Language } from '@porchlight/common/locales/languages';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';

export const users = pgTable('users', {
  id: primaryId(),
  /** Apple may withhold the address. */
  email: text().unique(),
  appleSubject: text().unique('users_apple_subject_unique'),
  displayName: text().notNull().default(''),
  language: text().$type<Language>().notNull().default('en'),
  /** Of the device last used. */
  zone: text(),
  /** How that device writes dates and hours, such as `en-GB-u-hc-h23`. */
  dateLocale: text(),
  appThemeId: text(),
  isPremium: boolean().notNull().default(false),
  /** When the cached entitlement ends; null while it has no end. */
  premiumUntil: instant(),
  calendarSync: boolean().notNull().default(true),
  /** MM-DD. */
  birthday: text(),
  /** Set while the operator keeps them from signing in. */
  suspendedAt: instant(),
  createdAt: instant().notNull(),
});

/** Whether the selected user has premium at a moment. A lapse needs no job to take effect. */
export const premiumAt = (now: Date | Placeholder): SQL<boolean> =>
  sql<boolean>`(${users.isPremium} and (${users.premiumUntil} is null or ${users.premiumUntil} > ${now}))`;

/** Where a user's premium comes from. `isPremium` and `premiumUntil` on the user cache its outcome. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The store's last answer. */
    storeKind: text({ enum: ['trial', 'paid'] }),
    storeEndsAt: instant(),
    renews: boolean().notNull().default(false),
    /** The end of the account's one trial, once it has begun. */
    trialEndsAt: instant(),
    /** The operator's grant. Its end is null when it has none. */
    granted: boolean().notNull().default(false),
    grantedUntil: instant(),
    /** When to look again for a renewal, a refund or a lapse. */
    reviewAt: instant(),
  },
  (table) => [index().on(table.reviewAt)],
);

export type Subscription = typeof subscriptions.$inferInsert;
