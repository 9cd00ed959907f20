import { groupLimits } from '@porchlight/common/contracts/groups';
import { sql, type SQL } from 'drizzle-orm';
import { chatMessages, pollReads } from '../../models/chat';
import { flashPhotos, flashReads } from '../../models/flash';
import { memberships, profiles } from '../../models/groups';
import { polls } from '../../models/polls';
import { postReads, posts } from '../../models/posts';

// Each count looks at the newest rows only, and finds each read marker by its key. As joins, these
// would read a group's whole history.

const { groupId, userId, joinedAt } = memberships;
const most = sql.raw(String(groupLimits.unread));

const byAnother = sql`(writer = any(array(
  select ${profiles.id} from ${profiles} where ${profiles.userId} = ${userId} and ${profiles.groupId} = ${groupId}
))) is not true`;

const unreadPosts = sql`
  select from (
    select ${posts.id}, ${posts.authorProfileId} as writer from ${posts}
    where ${posts.groupId} = ${groupId} and ${posts.createdAt} >= ${joinedAt}
    order by ${posts.createdAt} desc limit ${most}
  ) as post
  where ${byAnother} and (
    select true from ${postReads} where ${postReads.postId} = post.id and ${postReads.userId} = ${userId}
  ) is null`;

const newestPolls = sql`(
  select ${polls.id}, ${polls.state}, ${polls.creatorProfileId} as writer from ${polls}
  where ${polls.groupId} = ${groupId} and ${polls.createdAt} >= ${joinedAt}
  order by ${polls.createdAt} desc limit ${most})`;

const pollsOfNewestMessages = sql`(
  select ${chatMessages.pollId} from ${chatMessages}
  where ${chatMessages.groupId} = ${groupId} and ${chatMessages.sentAt} >= ${joinedAt}
  order by ${chatMessages.sentAt} desc limit ${most})`;

const readUpTo = sql`(
  select ${pollReads.lastSequence} from ${pollReads}
  where ${pollReads.pollId} = poll.id and ${pollReads.userId} = ${userId})`;

const unopenedPolls = sql`
  select from ${newestPolls} as poll where poll.state <> 'cancelled' and ${byAnother} and ${readUpTo} is null`;

const unreadMessages = sql`
  select from (select id from ${newestPolls} as newest union ${pollsOfNewestMessages}) as poll, lateral (
    select ${chatMessages.sentAt} as sent, ${chatMessages.profileId} as writer from ${chatMessages}
    where ${chatMessages.pollId} = poll.id and ${chatMessages.sequence} > coalesce(${readUpTo}, 0)
    order by ${chatMessages.sequence} desc limit ${most}
  ) as message
  where sent >= ${joinedAt} and ${byAnother}`;

const unseenFlash = sql`
  select from (
    select ${flashPhotos.createdAt} as shared, ${flashPhotos.uploaderProfileId} as writer from ${flashPhotos}
    where ${flashPhotos.groupId} = ${groupId} and ${flashPhotos.expiresAt} > ${sql.placeholder('now')}
  ) as photo
  where shared >= ${joinedAt} and ${byAnother} and shared > coalesce((
    select ${flashReads.seenAt} from ${flashReads}
    where ${flashReads.groupId} = ${groupId} and ${flashReads.userId} = ${userId}
  ), '-infinity')`;

const countOf = (rows: SQL): SQL<number> =>
  sql<number>`(select count(*)::int from (${rows} limit ${most}) as unread)`;

/** What the selected membership's user has not seen in each section of its group. */
export const unread = {
  meetups: countOf(sql`${unopenedPolls} union all ${unreadMessages}`),
  flash: countOf(unseenFlash),
  blog: countOf(unreadPosts),
};
