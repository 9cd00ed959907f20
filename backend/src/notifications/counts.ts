import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { chatMessages, pollReads } from '../models/chat';
import { photoComments } from '../models/comments';
import { flashPhotos, flashReads } from '../models/flash';
import { memberships, profiles } from '../models/groups';
import { notificationBatches as batches } from '../models/notifications';
import { polls, votes } from '../models/polls';
import { postReads, posts } from '../models/posts';

/** The warning comes this long before the first photo goes, and counts those that follow within as long again. */
export const FLASH_WARNING_HOURS = 2;

export const personBehind = (profileId: SQLWrapper): SQL =>
  sql`(select writer.user_id from ${profiles} writer where writer.id = ${profileId})`;

/** Whether a user hears of the selected comment: they wrote its post, or had commented on its photo. */
export const followsComment = (userId: SQLWrapper): SQL => sql`(
  exists (select from ${posts} followed
    where followed.id = ${photoComments.postId} and ${personBehind(sql`followed.author_profile_id`)} = ${userId})
  or exists (select from ${photoComments} earlier
    where earlier.post_photo_id = ${photoComments.postPhotoId} and earlier.created_at <= ${photoComments.createdAt}
      and ${personBehind(sql`earlier.profile_id`)} = ${userId}))`;

const inBurst = (at: SQLWrapper): SQL => sql`${at} between ${batches.firstAt} and ${batches.lastAt}`;

// A deleted account leaves null on both sides.
const byActor = (profileId: SQLWrapper): SQL =>
  sql`${personBehind(profileId)} is not distinct from ${personBehind(batches.actorProfileId)}`;

const burstMessages = sql`${chatMessages}
  where ${chatMessages.groupId} = ${batches.groupId} and ${inBurst(chatMessages.sentAt)}
    and ${chatMessages.pollId} = ${batches.pollId}
    and (${chatMessages.profileId} = any(array(select own.id from ${profiles} own
      where own.user_id = ${batches.recipientId} and own.group_id = ${batches.groupId}))) is not true`;

export const burstComments = sql`${photoComments}
  where ${photoComments.postId} = ${batches.postId} and ${inBurst(photoComments.createdAt)}
    and ${byActor(photoComments.profileId)} and ${followsComment(batches.recipientId)}`;

/** How many things the selected batch stands for now. At 0 it is neither shown nor sent. */
export function batchCount(now: Date | Placeholder): SQL<number> {
  const livePhotos = sql`${flashPhotos} where ${flashPhotos.groupId} = ${batches.groupId} and ${flashPhotos.expiresAt} > ${now}`;
  return sql`(case ${batches.kind}
    when 'comments' then (select count(*) from ${burstComments})
    when 'chat' then (select count(*) from ${burstMessages})
    when 'flash' then (select count(*) from ${livePhotos}
      and ${inBurst(flashPhotos.createdAt)} and ${byActor(flashPhotos.uploaderProfileId)})
    when 'flashExpiring' then (select count(*) from ${livePhotos}
      and ${flashPhotos.expiresAt} <= ${batches.firstAt} + make_interval(hours => ${2 * FLASH_WARNING_HOURS})
      and ${personBehind(flashPhotos.uploaderProfileId)} <> ${batches.recipientId})
    when 'newMember' then (select count(*) from ${memberships} joiner
      where joiner.group_id = ${batches.groupId} and ${inBurst(sql`joiner.joined_at`)}
        and joiner.user_id <> ${batches.recipientId})
    else 1 end)::int`;
}

/** Read in the inbox, or seen where it happened. */
export const batchIsRead: SQL<boolean> = sql`(${batches.read} or case ${batches.kind}
  when 'chat' then not exists (select from ${burstMessages} and ${chatMessages.sequence} > coalesce(
    (select ${pollReads.lastSequence} from ${pollReads}
      where ${pollReads.pollId} = ${batches.pollId} and ${pollReads.userId} = ${batches.recipientId}), 0))
  when 'newPost' then exists (select from ${postReads}
    where ${postReads.postId} = ${batches.postId} and ${postReads.userId} = ${batches.recipientId})
  when 'newPoll' then exists (select from ${pollReads}
    where ${pollReads.pollId} = ${batches.pollId} and ${pollReads.userId} = ${batches.recipientId})
  when 'deadlineNear' then exists (select from ${votes}
    where ${votes.pollId} = ${batches.pollId} and ${votes.userId} = ${batches.recipientId})
  when 'deadlinePassed' then exists (select from ${polls}
    where ${polls.id} = ${batches.pollId} and ${polls.state} <> 'open')
  when 'flash' then exists (select from ${flashReads}
    where ${flashReads.groupId} = ${batches.groupId} and ${flashReads.userId} = ${batches.recipientId}
      and ${flashReads.seenAt} >= ${batches.lastAt})
  else false end)`;
