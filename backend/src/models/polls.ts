import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, partitionedWords, primaryId, tsvector } from './columns';
import { groups, profiles } from './groups';
import { users } from './users';

export const polls = pgTable(
  'polls',
  {
    id: primaryId(),
    groupId: belongsTo(groups),
    creatorProfileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    title: text().notNull(),
    state: text({ enum: ['open', 'confirmed', 'cancelled'] })
      .notNull()
      .default('open'),
    confirmedOptionId: uuid(),
    /** That option's start, repeated so that one index pages through a group's confirmed meetups. */
    confirmedStart: instant(),
    deadline: instant(),
    version: integer().notNull().default(1),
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
    place: text().notNull(),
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
