import { groupLimits } from '@porchlight/common/contracts/groups';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { chatMessages, pollReads } from '../../models/chat';
import { flashPhotos, flashReads } from '../../models/flash';
import { memberships, profiles } from '../../models/groups';
import { polls } from '../../models/polls';
import { postReads, posts } from '../../models/posts';

const { groupId, userId, joinedAt } = memberships;
const most = sql.raw(String(groupLimits.unread));

const byAnother = (profileId: Column): SQL => sql`(${profileId} = any(array(
  select ${profiles.id} from ${profiles} where ${profiles.userId} = ${userId} and ${profiles.groupId} = ${groupId}
))) is not true`;

const unreadPosts = sql`
  select from ${posts}
  where ${posts.groupId} = ${groupId} and ${posts.createdAt} >= ${joinedAt} and ${byAnother(posts.authorProfileId)}
    and not exists (select from ${postReads} where ${postReads.postId} = ${posts.id} and ${postReads.userId} = ${userId})`;

const myRead = sql`${pollReads.pollId} = ${polls.id} and ${pollReads.userId} = ${userId}`;

const unopenedPolls = sql`
  select from ${polls}
  where ${polls.groupId} = ${groupId} and ${polls.createdAt} >= ${joinedAt} and ${byAnother(polls.creatorProfileId)}
    and ${polls.state} <> 'cancelled' and not exists (select from ${pollReads} where ${myRead})`;

const unreadMessages = sql`
  select from ${polls} left join ${pollReads} on ${myRead} cross join lateral (
    select from ${chatMessages}
    where ${chatMessages.pollId} = ${polls.id} and ${chatMessages.sequence} > coalesce(${pollReads.lastSequence}, 0)
      and ${chatMessages.sentAt} >= ${joinedAt} and ${byAnother(chatMessages.profileId)}
    limit ${most}
  ) as later
  where ${polls.groupId} = ${groupId}`;

const unseenFlash = sql`
  select from ${flashPhotos}
  where ${flashPhotos.groupId} = ${groupId} and ${flashPhotos.expiresAt} > ${sql.placeholder('now')}
    and ${flashPhotos.createdAt} >= ${joinedAt} and ${byAnother(flashPhotos.uploaderProfileId)}
    and ${flashPhotos.createdAt} > coalesce((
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
