import type { MeetupRepeat } from '@porchlight/common/contracts/polls';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { belongsTo, instant, partitionedWords, primaryId, tsvector } from './columns';
import type { Recurrence } from './eventShapes';
import { groups, profiles } from './groups';
import { users } from './users';

/** What the coming occurrences of a repeating meetup are made from. Each is a confirmed poll of its own. */
export const meetupSeries = pgTable(
  'meetup_series',
  {
    id: primaryId(),
    groupId: belongsTo(groups),
    creatorProfileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    title: text().notNull(),
    note: text().notNull(),
    place: text().notNull(),
    allDay: boolean().notNull(),
    repeat: json().$type<MeetupRepeat>().notNull(),
    /** In the meetup's zone, also for whole days. */
    recurrence: json().$type<Recurrence>().notNull(),
    /** The latest slot that has been made. */
    lastSlot: bigint({ mode: 'number' }).notNull(),
    /** The midnights of skipped dates that were then deleted, and so have no poll to say so. */
    deletedDays: bigint({ mode: 'number' }).array().notNull().default([]),
    /** When another occurrence is needed. Null once the rule has run out. */
    dueAt: instant(),
  },
  (table) => [index().on(table.groupId), index().on(table.creatorProfileId), index().on(table.dueAt)],
);

/** The last edit of each field. An option's fields are named `<id> time` and `<id> place`. */
export type FieldEdits = Record<string, { revision: number; editId?: string }>;

export const polls = pgTable(
  'polls',
  {
    id: primaryId(),
    groupId: belongsTo(groups),
    creatorProfileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    title: text().notNull(),
    note: text().notNull().default(''),
    zone: text(),
    state: text({ enum: ['open', 'confirmed', 'cancelled'] })
      .notNull()
      .default('open'),
    confirmedOptionId: uuid(),
    /** That option's start, repeated so that one index pages through a group's confirmed meetups. */
    confirmedStart: instant(),
    deadline: instant(),
    version: integer().notNull().default(1),
    revision: integer().notNull().default(0),
    fieldEdits: json().$type<FieldEdits>().notNull().default({}),
    remindedAt: instant(),
    /** When a meetup's reminders are next looked at. No earlier one is owed. */
    remindersDueAt: instant(),
    seriesId: uuid().references(() => meetupSeries.id, { onDelete: 'set null' }),
    /** The meetup that was first repeated. It outlasts the series, which takes it as its id. */
    familyId: uuid(),
    /** Where its series put it, even if it has moved since. */
    seriesSlot: bigint({ mode: 'number' }),
    searchWords: tsvector().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.groupId, table.createdAt, table.id),
    index().on(table.creatorProfileId),
    index()
      .on(table.deadline)
      .where(sql`${table.state} = 'open'`),
    index()
      .on(table.groupId, table.confirmedStart, table.confirmedOptionId)
      .where(sql`${table.state} = 'confirmed'`),
    index()
      .on(table.remindersDueAt)
      .where(sql`${table.remindersDueAt} is not null`),
    index('polls_by_date').on(
      table.groupId,
      sql`coalesce(${table.confirmedStart}, ${table.createdAt})`,
      table.id,
    ),
    uniqueIndex('polls_once_per_slot')
      .on(table.seriesId, table.seriesSlot)
      .where(sql`${table.seriesId} is not null`),
    index()
      .on(table.familyId, table.seriesSlot)
      .where(sql`${table.familyId} is not null`),
    index('polls_by_words').using('gin', partitionedWords(table, table.createdAt)),
  ],
);

export const pollOptions = pgTable(
  'poll_options',
  {
    id: primaryId(),
    pollId: belongsTo(polls),
    /** The poll's group, repeated so that one index finds a group's meetups by date. */
    groupId: uuid().notNull(),
    start: instant().notNull(),
    durationMin: integer().notNull(),
    day: date(),
    days: integer(),
    place: text().notNull(),
    /** When it was added to a running poll, or moved. An answer chosen before then was to something else. */
    askedAt: instant(),
  },
  (table) => [index().on(table.pollId), index().on(table.groupId, table.start)],
);

export const votes = pgTable(
  'votes',
  {
    pollId: belongsTo(polls),
    optionId: belongsTo(pollOptions),
    userId: belongsTo(users),
    answer: text({ enum: ['yes', 'maybe', 'no'] }).notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.optionId, table.userId] }),
    index().on(table.pollId),
    index().on(table.userId, table.pollId),
  ],
);

export const attendance = pgTable(
  'attendance',
  {
    pollId: belongsTo(polls),
    userId: belongsTo(users),
    answer: text({ enum: ['yes', 'maybe', 'no'] }).notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pollId, table.userId] }), index().on(table.userId)],
);
