import { groupLimits } from '@porchlight/common/contracts/groups';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { literal } from '../database/sql';
import { chatMessages, isMessageKept, pollReads } from '../models/chat';
import { flashPhotos, flashReads } from '../models/flash';
import { memberships, profiles } from '../models/groups';
import { polls } from '../models/polls';
import { postReads, posts } from '../models/posts';
import { ofMembership } from './access';
import { isPostShown, isShown } from './visibility';

// Each count looks at the newest rows only, and finds each read marker by its key. With a join or NOT EXISTS,
// the planner may read a group's whole history, or all that the member ever read.

type Member = Record<'groupId' | 'userId' | 'joinedAt', SQLWrapper>;

/** The user of the placeholder `viewerId`, in a group. */
export const viewerIn = (groupId: SQLWrapper): Member => ({
  groupId,
  userId: sql.placeholder('viewerId'),
  joinedAt: ofMembership(groupId, memberships.joinedAt),
});

/** The sequence of the last message read. Null until the user opens the poll. */
export const chatReadUpTo = (pollId: SQLWrapper, userId: SQLWrapper): SQL => sql`(
  select ${pollReads.lastSequence} from ${pollReads}
  where ${pollReads.pollId} = ${pollId} and ${pollReads.userId} = ${userId})`;

/** Of the selected message. */
export const isMessageUnseen = (pollId: SQLWrapper, userId: SQLWrapper): SQL =>
  sql`(${chatMessages.sequence} > coalesce(${chatReadUpTo(pollId, userId)}, 0))`;

export const isPostUnseen = (postId: SQLWrapper, userId: SQLWrapper): SQL => sql`((
  select true from ${postReads} where ${postReads.postId} = ${postId} and ${postReads.userId} = ${userId}) is null)`;

/** Of the selected flash photo. */
export const isFlashUnseen = (groupId: SQLWrapper, userId: SQLWrapper): SQL => sql`(
  ${flashPhotos.createdAt} > coalesce((
    select ${flashReads.seenAt} from ${flashReads}
    where ${flashReads.groupId} = ${groupId} and ${flashReads.userId} = ${userId}), '-infinity'))`;

export const isByAnother = (
  profileId: SQLWrapper,
  { groupId, userId }: Omit<Member, 'joinedAt'>,
): SQL => sql`(
  ${profileId} = any(array(
    select own.id from ${profiles} own where own.user_id = ${userId} and own.group_id = ${groupId}))) is not true`;

/** Only what someone else wrote after the member joined can be unread. */
const isNewsTo = (member: Member, profileId: SQLWrapper, writtenAt: SQLWrapper): SQL =>
  sql`${writtenAt} >= ${member.joinedAt} and ${isByAnother(profileId, member)}`;

/** The unread among a poll's newest messages. */
export const unreadMessages = (pollId: SQLWrapper, member: Member, limit: number): SQL => sql`
  select from (
    select ${chatMessages.profileId}, ${chatMessages.sentAt}, ${chatMessages.event} from ${chatMessages}
    where ${chatMessages.pollId} = ${pollId} and ${isMessageUnseen(pollId, member.userId)}
      and ${isShown(chatMessages.profileId)}
    order by ${chatMessages.sequence} desc limit ${literal(limit)}
  ) as ${chatMessages} where ${isMessageKept} and ${isNewsTo(member, chatMessages.profileId, chatMessages.sentAt)}`;

const parts = alias(posts, 'parts');

const isWritingUnread = (
  member: Member,
  { id, authorProfileId, createdAt }: typeof posts | typeof parts,
): SQL => sql`(${isPostUnseen(id, member.userId)} and ${isNewsTo(member, authorProfileId, createdAt)})`;

/** Of the selected post. A friend's part makes it unread again, also for its writer. */
export const isPostUnread = (member: Member): SQL<boolean> =>
  sql`(${isWritingUnread(member, posts)} or (${posts.partProfileIds} is not null and (
    select true from ${posts} as ${parts}
    where ${parts.partOf} = ${posts.id} and ${isShown(parts.authorProfileId)} and ${isWritingUnread(member, parts)}
    limit 1) is not null))`;

const { groupId, userId, joinedAt } = memberships;
const most = literal(groupLimits.unread);

const unreadPosts = sql`
  select from (
    select ${posts.id}, ${posts.partOf}, ${posts.authorProfileId}, ${posts.createdAt} from ${posts}
    where ${posts.groupId} = ${groupId} and ${posts.createdAt} >= ${joinedAt} and ${isPostShown()}
    order by ${posts.createdAt} desc limit ${most}
  ) as ${posts} where ${isWritingUnread(memberships, posts)} group by coalesce(${posts.partOf}, ${posts.id})`;

const newestPolls = sql`(
  select ${polls.id}, ${polls.state}, ${polls.seriesSlot}, ${polls.creatorProfileId} from ${polls}
  where ${polls.groupId} = ${groupId} and ${polls.createdAt} >= ${joinedAt}
  order by ${polls.createdAt} desc limit ${most}) as ${polls}`;

const pollsOfNewestMessages = sql`(
  select ${chatMessages.pollId} from ${chatMessages}
  where ${chatMessages.groupId} = ${groupId} and ${chatMessages.sentAt} >= ${joinedAt}
  order by ${chatMessages.sentAt} desc limit ${most})`;

// A repeat's occurrences are no news.
const unopenedPolls = sql`
  select from ${newestPolls}
  where ${polls.state} <> 'cancelled' and ${polls.seriesSlot} is null and ${isByAnother(polls.creatorProfileId, memberships)}
    and ${isShown(polls.creatorProfileId)} and ${chatReadUpTo(polls.id, userId)} is null`;

const unreadChat = sql`
  select from (select id from ${newestPolls} union ${pollsOfNewestMessages}) as poll,
    lateral (${unreadMessages(sql`poll.id`, memberships, groupLimits.unread)}) as message`;

const unseenFlash = sql`
  select from ${flashPhotos}
  where ${flashPhotos.groupId} = ${groupId} and ${flashPhotos.expiresAt} > ${sql.placeholder('now')}
    and ${isNewsTo(memberships, flashPhotos.uploaderProfileId, flashPhotos.createdAt)}
    and ${isShown(flashPhotos.uploaderProfileId)} and ${isFlashUnseen(groupId, userId)}`;

const countOf = (rows: SQL): SQL<number> =>
  sql<number>`(select count(*)::int from (${rows} limit ${most}) as unread)`;

/** What the selected membership's user has not seen in each section of its group. */
export const unreadCounts = {
  meetups: countOf(sql`${unopenedPolls} union all ${unreadChat}`),
  flash: countOf(unseenFlash),
  blog: countOf(unreadPosts),
};
