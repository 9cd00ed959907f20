import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from './columns';
import { groups, profiles } from './groups';
import { media } from './media';
import { users } from './users';

/** What photos are listed by, latest first. */
export const listedAt = (photo: Record<'sortAt' | 'createdAt', SQLWrapper>): SQL =>
  sql`coalesce(${photo.sortAt}, ${photo.createdAt})`;

export const flashPhotos = pgTable(
  'flash_photos',
  {
    id: primaryId(),
    groupId: belongsTo(groups),
    uploaderProfileId: belongsTo(profiles),
    mediaId: uuid()
      .notNull()
      .unique('flash_photos_media_id_unique')
      .references(() => media.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** When it was picked, less a millisecond for each photo before it in that pick, since uploads end in any order. */
    sortAt: instant(),
    allowsPosts: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.groupId, table.expiresAt, table.id),
    index().on(table.expiresAt),
    index().on(table.uploaderProfileId, table.expiresAt, table.id),
    index('flash_photos_group_order').on(table.groupId, listedAt(table), table.id),
    index('flash_photos_uploader_order').on(table.uploaderProfileId, listedAt(table), table.id),
  ],
);

export const monthlyQuotas = pgTable(
  'monthly_quotas',
  {
    userId: belongsTo(users),
    /** YYYY-MM, in UTC. */
    month: text().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.month] })],
);

/** When a member last looked at a group's flash photos. */
export const flashReads = pgTable(
  'flash_reads',
  {
    groupId: belongsTo(groups),
    userId: belongsTo(users),
    seenAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);
