import type { Look } from '@porchlight/common/contracts/look';
import type { PhotoCrop, PostBody } from '@porchlight/common/contracts/postBody';
import type { PostLink, PostSummary } from '@porchlight/common/contracts/posts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { belongsTo, instant, partitionedWords, primaryId, tsvector } from './columns';
import { groups, profiles } from './groups';
import { media } from './media';
import { users } from './users';

export const posts = pgTable(
  'posts',
  {
    id: primaryId(),
    groupId: belongsTo(groups),
    authorProfileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    /** Set on a part. */
    partOf: uuid().references((): AnyPgColumn => posts.id, { onDelete: 'set null' }),
    /** It takes no further parts. */
    closed: boolean().notNull().default(false),
    pinned: boolean().notNull().default(false),
    title: text().notNull(),
    /** The day that the post is about. */
    date: date().notNull(),
    body: json().$type<PostBody>().notNull(),
    themeId: text().notNull(),
    /** A copy, so that the post outlives its theme. */
    look: json().$type<Look>().notNull(),
    linkedEntryType: text({ enum: ['meetup', 'personal'] }),
    linkedEntryId: uuid(),
    linkedOccurrenceStart: text(),
    link: json().$type<PostLink>(),
    version: integer().notNull().default(1),
    /** With `cover` and `photoCount`, worked out on saving so that a list never opens a body. */
    excerpt: text().notNull().default(''),
    cover: json().$type<PostSummary['cover']>(),
    photoCount: integer().notNull().default(0),
    /** Triggers keep these five right, through cascades too, so that a list counts nothing. */
    commentCount: integer().notNull().default(0),
    heartCount: integer().notNull().default(0),
    partPhotoCount: integer().notNull().default(0),
    partCover: json().$type<PostSummary['cover']>(),
    partProfileIds: uuid().array(),
    /** The body's text and captions, for search snippets. */
    plainText: text().notNull(),
    searchWords: tsvector().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.groupId, table.date, table.createdAt, table.id),
    index('posts_with_photos')
      .on(table.groupId, table.date, table.createdAt, table.id)
      .where(sql`${table.photoCount} > 0`),
    index().on(table.groupId, table.createdAt, table.id),
    index().on(table.authorProfileId, table.date, table.createdAt, table.id),
    index().on(table.linkedEntryId),
    index('posts_parts')
      .on(table.partOf, table.createdAt, table.id)
      .where(sql`${table.partOf} is not null`),
    index('posts_parts_by_author')
      .on(table.groupId, table.authorProfileId)
      .where(sql`${table.partOf} is not null`),
    uniqueIndex('posts_one_pinned')
      .on(table.groupId)
      .where(sql`${table.pinned}`),
    index('posts_by_words').using('gin', partitionedWords(table, table.createdAt)),
  ],
);

export const postPhotos = pgTable(
  'post_photos',
  {
    id: primaryId(),
    postId: belongsTo(posts),
    mediaId: belongsTo(media),
    size: text({ enum: ['small', 'medium', 'full'] }).notNull(),
    cornerRadius: integer().notNull(),
    crop: json().$type<PhotoCrop>(),
    turn: integer(),
    caption: text().notNull().default(''),
    order: integer().notNull(),
  },
  (table) => [unique('post_photos_once_per_post').on(table.postId, table.mediaId), index().on(table.mediaId)],
);

export const postReads = pgTable(
  'post_reads',
  {
    postId: belongsTo(posts),
    userId: belongsTo(users),
  },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)],
);

/** One for each person, however many profiles they have. */
export const postHearts = pgTable(
  'post_hearts',
  {
    postId: belongsTo(posts),
    userId: uuid().notNull(),
    profileId: belongsTo(profiles),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.profileId)],
);

/** So that a device which never heard that its post went out does not publish it again. */
export const deletedPosts = pgTable(
  'deleted_posts',
  { id: primaryId(), groupId: belongsTo(groups) },
  (table) => [index().on(table.groupId)],
);
