import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, partitionedWords, primaryId, tsvector } from './columns';
import { flashPhotos } from './flash';
import { profiles } from './groups';
import { postPhotos, posts } from './posts';
import { users } from './users';

/** A comment on a post, on a post's photo or on a flash photo. It goes when that goes. */
export const photoComments = pgTable(
  'photo_comments',
  {
    id: primaryId(),
    postPhotoId: uuid().references(() => postPhotos.id, { onDelete: 'cascade' }),
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    flashPhotoId: uuid().references(() => flashPhotos.id, { onDelete: 'cascade' }),
    profileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    text: text().notNull(),
    /** With `searchWords`, for search. A flash photo's comments are not searched, and have no words. */
    groupId: uuid(),
    searchWords: tsvector().notNull().default(''),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('photo_comments_one_subject', sql`num_nonnulls(${table.postId}, ${table.flashPhotoId}) = 1`),
    index().on(table.postPhotoId, table.createdAt, table.id),
    index().on(table.flashPhotoId, table.createdAt, table.id),
    index().on(table.postId, table.createdAt, table.id),
    index().on(table.groupId, table.createdAt, table.id),
    index('photo_comments_by_words').using('gin', partitionedWords(table, table.createdAt)),
    index().on(table.profileId),
  ],
);

/** How far a member has read one photo's comments, or a post's whole thread. */
export const commentReads = pgTable(
  'comment_reads',
  {
    id: primaryId(),
    postPhotoId: uuid().references(() => postPhotos.id, { onDelete: 'cascade' }),
    flashPhotoId: uuid().references(() => flashPhotos.id, { onDelete: 'cascade' }),
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    userId: belongsTo(users),
    seenAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.postPhotoId, table.userId),
    uniqueIndex().on(table.flashPhotoId, table.userId),
    uniqueIndex().on(table.postId, table.userId),
    index().on(table.userId),
  ],
);
