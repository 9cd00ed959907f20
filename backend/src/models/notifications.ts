import type { MeetupChange } from '@porchlight/common/contracts/chat';
import type { NotificationKind } from '@porchlight/common/contracts/notifications';
import { sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from './columns';
import { memberships, profiles } from './groups';
import { polls } from './polls';
import { posts } from './posts';
import { sessions } from './signIn';
import { users } from './users';

/**
 * An inbox row and its push. It holds no words and no count: both are worked out when it is read,
 * so that renames, deletions and a change of language all show.
 */
export const notificationBatches = pgTable(
  'notification_batches',
  {
    id: primaryId(),
    recipientId: uuid().notNull(),
    groupId: uuid(),
    /** In place of `groupId` for the news of a group's deletion, which outlives the membership and the group. */
    deletedGroup: json().$type<{ id: string; name: string }>(),
    kind: text().$type<NotificationKind>().notNull(),
    /** What the batch is about. News on the same subject may join it. */
    subject: text().notNull(),
    actorProfileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    pollId: uuid().references(() => polls.id, { onDelete: 'cascade' }),
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    /** What was changed about a meetup. */
    changes: json().$type<MeetupChange[]>(),
    firstAt: instant().notNull(),
    lastAt: instant().notNull(),
    read: boolean().notNull().default(false),
    sent: boolean().notNull().default(false),
    /** What `lastAt` was at the last push. Once that much is read, more news is pushed again. */
    pushedUpTo: instant(),
    deliverAt: instant().notNull(),
    attempts: integer().notNull().default(0),
  },
  (table) => [
    // Leaving a group takes its notifications along.
    foreignKey({
      name: 'notification_batches_membership_fk',
      columns: [table.groupId, table.recipientId],
      foreignColumns: [memberships.groupId, memberships.userId],
    }).onDelete('cascade'),
    unique('notification_batches_once').on(table.subject, table.recipientId, table.firstAt),
    index().on(table.recipientId, table.lastAt, table.id),
    index('notification_batches_unread')
      .on(table.recipientId, table.lastAt)
      .where(sql`not ${table.read}`),
    index()
      .on(table.groupId, table.deliverAt)
      .where(sql`not ${table.sent}`),
    index().on(table.lastAt),
    index().on(table.actorProfileId),
    index().on(table.pollId),
    index().on(table.postId),
  ],
);

export const kindsOff = pgTable(
  'notification_kinds_off',
  {
    userId: belongsTo(users),
    kind: text().$type<NotificationKind>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);

/** A token lasts as long as the session on its device. */
export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
});
