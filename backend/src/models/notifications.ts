import type { Entry } from '@porchlight/common/contracts/calendar';
import type { MeetupChange } from '@porchlight/common/contracts/chat';
import type { MailTopic } from '@porchlight/common/contracts/mail';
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
import { personalEvents } from './events';
import { memberships, profiles } from './groups';
import { polls } from './polls';
import { posts } from './posts';
import { sessions } from './signIn';
import { users } from './users';

export type RemindedOccurrence = Pick<
  Entry,
  'occurrenceStart' | 'title' | 'place' | 'start' | 'end' | 'allDay'
> & { zone: string };

/**
 * An inbox row, its push and its mail. It holds no words and no count: both are worked out when it is read,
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
    /** The poll's revision at the time, for news of the poll itself. */
    revision: integer(),
    eventId: uuid().references(() => personalEvents.id, { onDelete: 'cascade' }),
    /** That personal event as it was at its reminder, since reading it afresh would expand its series. */
    occurrence: json().$type<RemindedOccurrence>(),
    firstAt: instant().notNull(),
    lastAt: instant().notNull(),
    read: boolean().notNull().default(false),
    sent: boolean().notNull().default(false),
    /** What `lastAt` was at the last push. Once that much is read, more news is pushed again. */
    pushedUpTo: instant(),
    deliverAt: instant().notNull(),
    attempts: integer().notNull().default(0),
    /** The mail that it waits for. */
    mailTopic: text().$type<MailTopic>().notNull().default('digest'),
    /** Null when nothing is left to mail. */
    mailAt: instant(),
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
    index()
      .on(table.mailAt)
      .where(sql`${table.mailAt} is not null`),
    index('notification_batches_unmailed')
      .on(table.recipientId)
      .where(sql`${table.mailAt} is not null`),
    index()
      .on(table.eventId)
      .where(sql`${table.eventId} is not null`),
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

/** The latest revision of a meetup that a member has had on screen. */
export const pollViews = pgTable(
  'poll_views',
  { pollId: belongsTo(polls), userId: belongsTo(users), revision: integer().notNull() },
  (table) => [primaryKey({ columns: [table.pollId, table.userId] }), index().on(table.userId)],
);

/** What a signed-in phone does by itself, and so needs no mail for. */
export const devices = pgTable('devices', {
  sessionId: belongsTo(sessions).primaryKey(),
  syncsCalendar: boolean().notNull().default(false),
  /** The `reminderKey` of each one that it will ring. */
  reminders: text().array().notNull().default([]),
});

/** Made at a user's first mail, or their first choice about mail. */
export const mailRecipients = pgTable('mail_recipients', {
  userId: belongsTo(users).primaryKey(),
  /** Not hashed, since every mail carries it. All that it can do is stop mail. */
  unsubscribeToken: text().notNull().unique('mail_recipients_token_unique'),
  topicsOff: text().array().$type<MailTopic[]>().notNull().default([]),
  /** The mail server refused the address for good. */
  refused: boolean().notNull().default(false),
  /** No server mails them before this: one is at it, or a retry is waiting. */
  heldUntil: instant(),
  failures: integer().notNull().default(0),
  digestSentAt: instant(),
});
