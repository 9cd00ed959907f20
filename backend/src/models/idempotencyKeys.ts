import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { belongsTo, instant } from './columns';
import { users } from './users';

/** The replies to recent writes, for a client that never got one and asks again. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: belongsTo(users),
    keyHash: text().notNull(),
    /** JSON, or null for an empty reply. */
    reply: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.keyHash] }), index().on(table.expiresAt)],
);
