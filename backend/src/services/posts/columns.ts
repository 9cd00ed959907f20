import { FORMER_MEMBERS, type PostPhoto, type PostSummary } from '@porchlight/common/contracts/posts';
import { and, eq, isNull, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { jsonOf } from '../../database/sql';
import { photoComments } from '../../models/comments';
import { profiles } from '../../models/groups';
import { media } from '../../models/media';
import { postPhotos, posts } from '../../models/posts';
import { inAccessibleGroup } from '../access';
import { authorColumns } from '../authors';
import { isPostUnread, viewerIn } from '../unread';

// These go over a left join of the author's profile, in a query that is given `viewerId`.
const viewerId = sql.placeholder('viewerId');

/** The selected post's id, or of a part, that of the post it belongs to. */
export const mainPostId = sql<string>`coalesce(${posts.partOf}, ${posts.id})`;

/** An array of a post's id and those of its parts. */
export const withParts = (postId: SQLWrapper | string): SQL =>
  sql`(${postId}::uuid || array(select part.id from ${posts} part where part.part_of = ${postId}))`;

export const hasParts: SQL = sql`${posts.partProfileIds} is not null`;

export const authorJson: SQL = sql`case when ${profiles.id} is not null then ${jsonOf(authorColumns)} end`;

const partAuthors = sql<PostSummary['partAuthors']>`case when ${hasParts} then to_json(array(
  select (select ${jsonOf(authorColumns)} from ${profiles} where ${profiles.id} = writer_id)
  from unnest(${posts.partProfileIds}) as writer_id)) else '[]' end`;

/** A post with no photo of its own takes that of its first part with one. */
export const coverWithParts = sql<PostSummary['cover']>`coalesce(${posts.cover}, ${posts.partCover})`;

export const previewJson: SQL = jsonOf({
  id: posts.id,
  groupId: posts.groupId,
  title: posts.title,
  cover: coverWithParts,
});

/** Which personal event a post is about, and at what hour, is for its author alone. */
export const unlessPersonal = (column: Column): SQL<string | null> =>
  sql`case when ${posts.linkedEntryType} = 'meetup' or ${profiles.userId} = ${viewerId} then ${column} end`;

export const headColumns = {
  id: posts.id,
  groupId: posts.groupId,
  authorProfileId: posts.authorProfileId,
  author: authorColumns,
  title: posts.title,
  date: posts.date,
  themeId: posts.themeId,
  look: posts.look,
  linkedEntryType: posts.linkedEntryType,
  linkedEntryId: unlessPersonal(posts.linkedEntryId),
  createdAt: posts.createdAt,
  updatedAt: posts.updatedAt,
};

export const summaryColumns = {
  ...headColumns,
  partAuthors,
  closed: posts.closed,
  excerpt: posts.excerpt,
  cover: coverWithParts,
  photoCount: sql<number>`${posts.photoCount} + ${posts.partPhotoCount}`,
  commentCount: posts.commentCount,
  heartCount: posts.heartCount,
  unread: isPostUnread(viewerIn(posts.groupId)),
};

export const pictureColumns = {
  mediaId: media.id,
  width: media.width,
  height: media.height,
  placeholder: media.placeholder,
};

const credit = sql<PostPhoto['credit']>`case when ${media.hasCredit} then ${jsonOf({
  author: sql`(select ${jsonOf(authorColumns)} from ${profiles} where ${profiles.id} = ${media.creditProfileId})`,
})} end`;

export const photoColumns = {
  id: postPhotos.id,
  ...pictureColumns,
  size: postPhotos.size,
  cornerRadius: postPhotos.cornerRadius,
  crop: postPhotos.crop,
  turn: postPhotos.turn,
  order: postPhotos.order,
  caption: postPhotos.caption,
  credit,
  commentCount: sql<number>`(
    select count(*)::int from ${photoComments} where ${photoComments.postPhotoId} = ${postPhotos.id})`,
};

/** Prepares a query of a group's posts once for each kind of "Written by", so that each has its own plan. */
export function perAuthorFilter<Query>(
  name: string,
  prepare: (name: string, filter: SQL | undefined, isByAuthor: boolean) => Query,
): (authorProfileId: string | undefined) => Query {
  const inGroup = inAccessibleGroup(posts.groupId);
  const all = prepare(`group_${name}`, inGroup, false);
  const former = prepare(`former_${name}`, and(inGroup, isNull(posts.authorProfileId)), true);
  const one = prepare(
    `author_${name}`,
    and(inGroup, eq(posts.authorProfileId, sql.placeholder('authorProfileId'))),
    true,
  );
  return (authorProfileId) => (!authorProfileId ? all : authorProfileId === FORMER_MEMBERS ? former : one);
}
