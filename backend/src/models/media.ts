import { mediaPurposes } from '@porchlight/common/contracts/media';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from './columns';
import { groups, profiles } from './groups';
import { users } from './users';

export const media = pgTable(
  'media',
  {
    id: primaryId(),
    groupId: belongsTo(groups),
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    purpose: text({ enum: mediaPurposes }).notNull(),
    /** Names this photo's files. The server makes it, so no client-made id can reach another's files. */
    storageKey: uuid().notNull(),
    /** This and the next three are the full size's. Only a photo with transparency is a PNG. */
    format: text({ enum: ['jpeg', 'png'] })
      .notNull()
      .default('jpeg'),
    bytes: integer().notNull().default(0),
    width: integer().notNull(),
    height: integer().notNull(),
    placeholder: text().notNull(),
    createdAt: instant().notNull(),
    /** When the sweep last found it in use, so that it need not look at every photo every time. */
    inUseAt: instant(),
    /** It is a copy of a friend's flash photo. The profile is theirs, until they delete their account. */
    hasCredit: boolean().notNull().default(false),
    creditProfileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
  },
  (table) => [
    index().on(table.groupId),
    index().on(table.uploaderId),
    index()
      .on(table.creditProfileId)
      .where(sql`${table.creditProfileId} is not null`),
    index('media_by_last_use').on(sql`coalesce(${table.inUseAt}, ${table.createdAt})`),
  ],
);

/** Files that no record points to. A trigger adds a row whenever a media row goes, by cascade too. */
export const discardedFiles = pgTable('discarded_files', {
  storageKey: uuid().primaryKey(),
  /** Set while an upload may still claim the files. */
  keepUntil: instant(),
});
