import { FORMER_MEMBERS, type PostPhoto } from '@porchlight/common/contracts/posts';
import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import { jsonOf } from '../../database/sql';
import { photoComments } from '../../models/comments';
import { profiles } from '../../models/groups';
import { media } from '../../models/media';
import { postHearts, postPhotos, posts } from '../../models/posts';
import { inAccessibleGroup } from '../access';
import { authorColumns } from '../authors';
import { isPostUnread, viewerIn } from '../unread';

// These go over a left join of the author's profile, in a query that is given `viewerId`.
const viewerId = sql.placeholder('viewerId');

const countWhere = (column: Column, value: Column): SQL<number> =>
  sql`(select count(*)::int from ${column.table} where ${column} = ${value})`;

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
  excerpt: posts.excerpt,
  cover: posts.cover,
  photoCount: posts.photoCount,
  commentCount: countWhere(photoComments.postId, posts.id),
  heartCount: countWhere(postHearts.postId, posts.id),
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
  commentCount: countWhere(photoComments.postPhotoId, postPhotos.id),
};

/** Prepares a query of a group's posts once for each kind of "Written by", so that each has its own plan. */
export function perAuthorFilter<Query>(
  name: string,
  prepare: (name: string, filter: SQL | undefined) => Query,
): (authorProfileId: string | undefined) => Query {
  const inGroup = inAccessibleGroup(posts.groupId);
  const all = prepare(`group_${name}`, inGroup);
  const former = prepare(`former_${name}`, and(inGroup, isNull(posts.authorProfileId)));
  const one = prepare(
    `author_${name}`,
    and(inGroup, eq(posts.authorProfileId, sql.placeholder('authorProfileId'))),
  );
  return (authorProfileId) => (!authorProfileId ? all : authorProfileId === FORMER_MEMBERS ? former : one);
}
