import type { Span } from '@porchlight/common/rules/clash';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from './columns';
import type { Changes, Deletion, Edit, FileVersion, Move, Recurrence } from './eventShapes';
import { sessions } from './signIn';
import { users } from './users';

const milliseconds = () => bigint({ mode: 'number' }).notNull();

export const calendarImports = pgTable(
  'calendar_imports',
  { id: primaryId(), userId: belongsTo(users), name: text().notNull(), createdAt: instant().notNull() },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
);

/** An import that the server keeps equal to the calendar at an address. */
export const calendarFollows = pgTable(
  'calendar_follows',
  {
    id: belongsTo(calendarImports).primaryKey(),
    /** A secret. Only the download may read it. */
    url: text().notNull(),
    /** For times that have none. */
    zone: text().notNull(),
    /** Of the last good copy, so that the same one is not read again. */
    digest: text().notNull(),
    skipped: integer().notNull().default(0),
    refreshedAt: instant().notNull(),
    /** Why the last try failed, as an error's code and limit. */
    problem: text(),
    dueAt: instant().notNull(),
  },
  (table) => [index().on(table.dueAt)],
);

export const personalEvents = pgTable(
  'personal_events',
  {
    id: primaryId(),
    userId: belongsTo(users),
    uid: text().notNull(),
    familyId: uuid(),
    importId: uuid().references(() => calendarImports.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    place: text().notNull(),
    note: text().notNull(),
    busy: boolean().notNull(),
    reminderMin: integer(),
    allDay: boolean().notNull(),
    start: milliseconds(),
    end: milliseconds(),
    zone: text().notNull(),
    recurrence: jsonb().$type<Recurrence>(),
    moves: jsonb().$type<Move[]>().notNull(),
    /** Every occurrence lies between these, in any viewer's zone. */
    reachFrom: milliseconds(),
    reachTo: milliseconds(),
    /** A short event ends soon after any window that it touches, which bounds the index scan on both sides. */
    isLong: boolean().notNull(),
    editedAt: bigint({ mode: 'number' }),
    /** An imported event is hidden while a followed calendar stands for it. */
    supersededBy: uuid().references(() => calendarFollows.id, { onDelete: 'set null' }),
  },
  (table) => [
    index().on(table.userId, table.isLong, table.reachTo),
    unique('personal_events_uid_once').on(table.uid, table.userId),
    index().on(table.importId),
    index()
      .on(table.familyId)
      .where(sql`family_id is not null`),
    index()
      .on(table.supersededBy)
      .where(sql`superseded_by is not null`),
  ],
);

export const eventExceptions = pgTable(
  'event_exceptions',
  {
    eventId: belongsTo(personalEvents),
    slot: milliseconds(),
    changes: jsonb().$type<Changes>(),
    /** Covers both where the occurrence would have been and where it went. */
    reachFrom: milliseconds(),
    reachTo: milliseconds(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.slot] }),
    index().on(table.eventId, table.reachTo, table.reachFrom),
    index('event_exceptions_with_reminder')
      .on(table.eventId)
      .where(sql`changes ->> 'reminderMin' is not null`),
  ],
);

export const eventDeletions = pgTable(
  'event_deletions',
  {
    id: primaryId(),
    userId: belongsTo(users),
    deletion: jsonb().$type<Deletion>().notNull(),
    deletedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.deletedAt, table.id), index().on(table.expiresAt)],
);

/** The latest edit of each series, for as long as it can be undone. */
export const eventEdits = pgTable(
  'event_edits',
  {
    userId: belongsTo(users),
    seriesId: uuid().notNull(),
    id: uuid().notNull(),
    edit: jsonb().$type<Edit>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.seriesId] }), index().on(table.expiresAt)],
);

/** What files last said of an event. It outlives the event, so that an older file cannot undo a cancellation. */
export const eventSources = pgTable(
  'event_sources',
  {
    userId: belongsTo(users),
    uid: text().notNull(),
    /** The event's id, or its family's. Null when no file added it. */
    seriesId: uuid(),
    /** Of the content last imported, so that importing it again keeps edits made since. */
    hash: text(),
    /** Finds the event by its title and start, in feeds that make new UIDs for each download. */
    matchKey: text(),
    /** Null for an event from before versions were kept. */
    version: jsonb().$type<FileVersion>(),
    importedAt: milliseconds(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.uid] }), index().on(table.matchKey, table.userId)],
);

export const calendarSubscriptions = pgTable('calendar_subscriptions', {
  userId: belongsTo(users).primaryKey(),
  secretHash: text().notNull().unique('calendar_subscriptions_secret_unique'),
  includesPersonal: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

/** When a phone's own calendars are busy. The row is that phone's choice to count them, and ends with its session. */
export const phoneBusyTimes = pgTable(
  'phone_busy_times',
  {
    sessionId: belongsTo(sessions).primaryKey(),
    userId: belongsTo(users),
    spans: jsonb().$type<Span[]>().notNull(),
  },
  (table) => [index().on(table.userId)],
);
