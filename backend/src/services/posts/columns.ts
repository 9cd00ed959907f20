import { FORMER_MEMBERS, type PostPhoto, type PostSummary } from '@porchlight/common/contracts/posts';
import { and, eq, isNull, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { jsonOf } from '../../database/sql';
import { photoComments } from '../../models/comments';
import { profiles } from '../../models/groups';
import { media } from '../../models/media';
import { postHearts, postPhotos, posts } from '../../models/posts';
import { inAccessibleGroup } from '../access';
import { authorColumns } from '../authors';
import { isPostUnread, viewerIn } from '../unread';
import { ifBlocking, isShown } from '../visibility';

// These go over a left join of the author's profile, in a query that is given `viewerValues`.
const viewerId = sql.placeholder('viewerId');

/** The selected post's id, or of a part, that of the post it belongs to. */
export const mainPostId = sql<string>`coalesce(${posts.partOf}, ${posts.id})`;

/** An array of a post's id and those of its parts. */
export const withParts = (postId: SQLWrapper | string): SQL =>
  sql`(${postId}::uuid || array(select part.id from ${posts} part where part.part_of = ${postId}))`;

/** After `from`: the parts of a post that its reader sees, each as `part`. */
const shownPartsOf = (postId: SQLWrapper, blocked?: SQL): SQL =>
  sql`${posts} part where part.part_of = ${postId} and ${isShown(sql`part.author_profile_id`, blocked)}`;

export const withShownParts = (postId: SQLWrapper): SQL =>
  sql`(${postId}::uuid || array(select part.id from ${shownPartsOf(postId)}))`;

export const hasParts: SQL = sql`${posts.partProfileIds} is not null`;

export const authorJson: SQL = sql`case when ${profiles.id} is not null then ${jsonOf(authorColumns)} end`;

const partAuthors = sql<PostSummary['partAuthors']>`case when ${hasParts} then to_json(array(
  select (select ${jsonOf(authorColumns)} from ${profiles} where ${profiles.id} = writer_id)
  from unnest(${posts.partProfileIds}) as writer_id where ${isShown(sql`writer_id`)})) else '[]' end`;

/** A post with no photo of its own takes that of its first part with one. */
export const coverWithParts = (blocked?: SQL): SQL<PostSummary['cover']> =>
  sql`coalesce(${posts.cover}, case when ${posts.partCover} is not null then (
    select part.cover from ${shownPartsOf(posts.id, blocked)} and part.cover is not null
    order by part.created_at, part.id limit 1) end)`;

/** For ranking posts, where it matters little whether the reader sees that cover. */
export const hasCover: SQL = sql`(coalesce(${posts.cover}, ${posts.partCover}) is not null)`;

export const previewJson = (blocked?: SQL): SQL =>
  jsonOf({ id: posts.id, groupId: posts.groupId, title: posts.title, cover: coverWithParts(blocked) });

/** Of the selected post. The stored counts are everyone's, so a reader with blocks has them counted afresh. */
export const shownCounts = {
  photoCount: sql<number>`${posts.photoCount} + ${ifBlocking(
    sql`(select coalesce(sum(part.photo_count), 0)::int from ${shownPartsOf(posts.id)})`,
    posts.partPhotoCount,
  )}`,
  commentCount: ifBlocking<number>(
    sql`(select count(*)::int from ${photoComments}
      where ${photoComments.postId} = any(${withShownParts(posts.id)}) and ${isShown(photoComments.profileId)})`,
    posts.commentCount,
  ),
  heartCount: ifBlocking<number>(
    sql`(select count(*)::int from ${postHearts}
      where ${postHearts.postId} = ${posts.id} and ${isShown(postHearts.profileId)})`,
    posts.heartCount,
  ),
};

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
  cover: coverWithParts(),
  ...shownCounts,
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
    select count(*)::int from ${photoComments}
    where ${photoComments.postPhotoId} = ${postPhotos.id} and ${isShown(photoComments.profileId)})`,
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
