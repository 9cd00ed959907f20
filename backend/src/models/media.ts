import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { groups } from './groups';
import { users } from './users';

export const media = pgTable(
  'media',
  {
    id: primaryId(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    purpose: text({ enum: ['post', 'flash', 'avatar'] }).notNull(),
    /** Names this photo's files. The server makes it, so no client-made id can reach another's files. */
    storageKey: uuid().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    placeholder: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.groupId), index().on(table.uploaderId)],
);

/** Files that no record points to. A trigger adds a row whenever a media row goes, by cascade too. */
export const discardedFiles = pgTable('discarded_files', {
  storageKey: uuid().primaryKey(),
  /** Set while an upload may still claim the files. */
  keepUntil: instant(),
});
