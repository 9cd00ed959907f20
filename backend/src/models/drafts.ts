import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from './columns';
import { groups } from './groups';
import { users } from './users';

export const drafts = pgTable(
  'drafts',
  {
    id: primaryId(),
    userId: belongsTo(users),
    groupId: belongsTo(groups),
    /** Null once it is published or discarded. The row stays, so that a device that was away cannot bring it back. */
    content: text(),
    digest: text().notNull(),
    /** Not foreign keys, since a draft may arrive before its photos. */
    mediaIds: uuid().array().notNull(),
    savedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.groupId)],
);

export const isLiveDraft = sql`${drafts.content} is not null`;
