import type { ReportKind } from '@porchlight/common/contracts/safety';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from './columns';
import { groups } from './groups';
import { users } from './users';

export const blocks = pgTable(
  'blocks',
  {
    userId: belongsTo(users),
    blockedId: belongsTo(users),
    /** Their nickname at the time. The block outlives the group in which the two met. */
    name: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.blockedId] }), index().on(table.blockedId)],
);

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    /** What the operator types. */
    number: integer().notNull().unique().generatedByDefaultAsIdentity(),
    kind: text().$type<ReportKind>().notNull(),
    subjectId: uuid().notNull(),
    groupId: uuid().references(() => groups.id, { onDelete: 'set null' }),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** A copy, so that editing or deleting them hides nothing from the operator. */
    words: text().notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    /** When to mail the operator. Null once that is done. */
    mailAt: instant(),
    closedAt: instant(),
  },
  (table) => [
    index('reports_open')
      .on(table.subjectId, table.kind, table.reporterId)
      .where(sql`${table.closedAt} is null`),
    index().on(table.reporterId, table.createdAt),
    index().on(table.authorId),
    index().on(table.groupId),
  ],
);
