import type { ChatEvent } from '@porchlight/common/contracts/chat';
import { sql, type SQL } from 'drizzle-orm';
import { bigint, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, partitionedWords, primaryId, tsvector } from './columns';
import { profiles } from './groups';
import { polls } from './polls';
import { users } from './users';

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: primaryId(),
    /** Orders messages that share a millisecond. */
    sequence: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    pollId: belongsTo(polls),
    /** The poll's group, repeated for search. */
    groupId: uuid().notNull(),
    profileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    text: text().notNull(),
    event: json().$type<ChatEvent>(),
    /** In the same poll. A deleted message keeps its row, so this needs no foreign key. */
    replyToId: uuid(),
    searchWords: tsvector().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [
    index().on(table.pollId, table.sequence),
    index().on(table.groupId, table.sentAt, table.id),
    index().on(table.profileId),
    index('chat_messages_by_words').using('gin', partitionedWords(table, table.sentAt)),
  ],
);

export const isMessageKept: SQL = sql`(${chatMessages.event}->>'kind' is distinct from 'deleted')`;

/** How far a member has read a poll's chat. No row means that they have not opened the poll. */
export const pollReads = pgTable(
  'poll_reads',
  {
    pollId: belongsTo(polls),
    userId: belongsTo(users),
    lastSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.pollId, table.userId] }), index().on(table.userId)],
);
