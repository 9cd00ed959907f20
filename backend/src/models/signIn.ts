import type { Language } from '@porchlight/common/locales/languages';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from './columns';
import { users } from './users';

/** One mail's link and code. Using either spends both. */
export const signInLinks = pgTable(
  'sign_in_links',
  {
    tokenHash: text().primaryKey(),
    codeHash: text().notNull(),
    codesTried: integer().notNull().default(0),
    email: text().notNull(),
    language: text().$type<Language>().notNull(),
    inviteCode: text(),
    expiresAt: instant().notNull(),
    /** Set once it is spent. Only the holder of this key can use it again, after a lost reply. */
    retryKeyHash: text(),
    /** Ending the session that it opened ends the retries too. */
    sessionHash: text().references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.email), index().on(table.expiresAt), index().on(table.sessionHash)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: belongsTo(users),
    createdAt: instant().notNull(),
    renewedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** Kept only to be revoked. One that has no user waits for that. */
export const appleTokens = pgTable('apple_tokens', {
  id: primaryId(),
  userId: uuid()
    .unique('apple_tokens_user_id_unique')
    .references(() => users.id, { onDelete: 'set null' }),
  refreshToken: text().notNull(),
  attempts: integer().notNull().default(0),
  /** No server tries to revoke it before this. */
  heldUntil: instant().notNull(),
});

/** Counts of attempts that every server must agree on. Keys are hashed, so no address is kept. */
export const rateWindows = pgTable('rate_windows', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  endsAt: instant().notNull(),
});

/** Lets a device that was signed out learn that its drafts have no owner. Only a hash of the random id is kept. */
export const deletedAccounts = pgTable('deleted_accounts', { idHash: text().primaryKey() });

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
