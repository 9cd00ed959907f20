import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from './columns';
import { flashPhotos } from './flash';
import { profiles } from './groups';
import { postPhotos, posts } from './posts';
import { users } from './users';

/** A comment on a post's photo or on a flash photo. It goes when its photo goes. */
export const photoComments = pgTable(
  'photo_comments',
  {
    id: primaryId(),
    postPhotoId: uuid().references(() => postPhotos.id, { onDelete: 'cascade' }),
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    flashPhotoId: uuid().references(() => flashPhotos.id, { onDelete: 'cascade' }),
    profileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('photo_comments_one_photo', sql`num_nonnulls(${table.postPhotoId}, ${table.flashPhotoId}) = 1`),
    index().on(table.postPhotoId, table.createdAt, table.id),
    index().on(table.flashPhotoId, table.createdAt, table.id),
    index().on(table.postId),
    index().on(table.profileId),
  ],
);

/** How far a member has read one photo's comments. */
export const commentReads = pgTable(
  'comment_reads',
  {
    id: primaryId(),
    postPhotoId: uuid().references(() => postPhotos.id, { onDelete: 'cascade' }),
    flashPhotoId: uuid().references(() => flashPhotos.id, { onDelete: 'cascade' }),
    userId: belongsTo(users),
    seenAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.postPhotoId, table.userId),
    uniqueIndex().on(table.flashPhotoId, table.userId),
    index().on(table.userId),
  ],
);
