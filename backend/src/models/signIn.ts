import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { users } from './users';

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** Counts of attempts that every server must agree on. Keys are hashed, so no address is kept. */
export const rateWindows = pgTable('rate_windows', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  endsAt: instant().notNull(),
});
