import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';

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
