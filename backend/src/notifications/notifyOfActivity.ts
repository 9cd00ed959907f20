import type { MeetupChange } from '@porchlight/common/contracts/chat';
import { later, MINUTE } from '@porchlight/common/durations';
import { and, between, desc, eq, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { chatMessages } from '../models/chat';
import { photoComments } from '../models/comments';
import { flashPhotos } from '../models/flash';
import { memberships, profiles } from '../models/groups';
import { pollViews } from '../models/notifications';
import { attendance, polls, votes } from '../models/polls';
import { postHearts, posts } from '../models/posts';
import type { Activity } from '../services/activities';
import { awaitsAnswer } from '../services/polls/conditions';
import { mainPostId } from '../services/posts/columns';
import { isShown, profilesBlockedBy } from '../services/visibility';
import { notify, type NotificationInput } from './batches';
import { followsFlashComment, followsThread, isWriterOf, kindRules } from './kinds';

type ActivityDetails = Omit<NotificationInput, 'groupId' | 'audience'> &
  Partial<Pick<NotificationInput, 'audience'>>;

const pollNotification = {
  pollCreated: 'newPoll',
  pollConfirmed: 'confirmed',
  pollCancelled: 'cancelled',
} as const;

/** Gives nothing when the record has been deleted in the meantime. */
async function detailsOf(
  db: Database,
  activity: Activity,
  actorId: string,
  now: Date,
): Promise<ActivityDetails | undefined> {
  const { groupId } = activity;
  switch (activity.kind) {
    case 'pollCreated':
    case 'pollConfirmed':
    case 'pollCancelled': {
      const { pollId } = activity;
      const [poll] = await db.select({ at: polls.createdAt }).from(polls).where(eq(polls.id, pollId));
      return (
        poll && {
          kind: pollNotification[activity.kind],
          about: pollId,
          pollId,
          at: activity.kind === 'pollCreated' ? poll.at : now,
        }
      );
    }
    case 'optionsAdded':
    case 'reminderSent': {
      const { pollId, version } = activity;
      const kind = activity.kind === 'optionsAdded' ? 'newDates' : 'nudge';
      const audience = awaitsAnswer(pollId, memberships.userId, now);
      return { kind, about: `${pollId} ${version}`, pollId, at: now, audience };
    }
    case 'meetupChanged': {
      const { pollId, version, changes } = activity;
      return { kind: 'changed', about: `${pollId} ${version}`, pollId, at: now, changes };
    }
    case 'chatSent': {
      const { pollId, messageId } = activity;
      const [message] = await db
        .select({ at: chatMessages.sentAt })
        .from(chatMessages)
        .where(eq(chatMessages.id, messageId));
      if (!message) return undefined;
      const { at } = message;
      const [latest] = await db
        .select({ until: chatMessages.sentAt })
        .from(chatMessages)
        .where(
          and(
            eq(chatMessages.groupId, groupId),
            eq(chatMessages.pollId, pollId),
            between(chatMessages.sentAt, at, later(at, MINUTE)),
          ),
        )
        .orderBy(desc(chatMessages.sentAt))
        .limit(1);
      return { ...latest, at, kind: 'chat', about: pollId, pollId };
    }
    case 'postPublished': {
      const { postId } = activity;
      const [post] = await db
        .select({ at: posts.createdAt, partOf: posts.partOf })
        .from(posts)
        .where(eq(posts.id, postId));
      return post && { at: post.at, kind: post.partOf ? 'newPart' : 'newPost', about: postId, postId };
    }
    case 'heartGiven': {
      const { postId } = activity;
      const [heart] = await db
        .select({ at: postHearts.createdAt })
        .from(postHearts)
        .where(and(eq(postHearts.postId, postId), eq(postHearts.userId, actorId)));
      const audience = isWriterOf(postId, memberships.userId);
      return heart && { ...heart, kind: 'hearts', about: postId, postId, audience };
    }
    case 'photoCommented': {
      const isThisComment = eq(photoComments.id, activity.commentId);
      const [comment] = await db
        .select({ at: photoComments.createdAt, postId: sql<string | null>`${mainPostId}` })
        .from(photoComments)
        .leftJoin(posts, eq(posts.id, photoComments.postId))
        .where(isThisComment);
      if (!comment) return undefined;
      const { at, postId } = comment;
      if (postId) {
        const audience = followsThread(postId, memberships.userId, at);
        return { kind: 'comments', about: `${postId} ${actorId}`, postId, at, audience };
      }
      const follows = followsFlashComment(memberships.userId);
      const audience = sql`exists (select from ${photoComments} where ${isThisComment} and ${follows})`;
      return { kind: 'flashComments', about: `${groupId} ${actorId}`, at, audience };
    }
    case 'flashUploaded': {
      const [photo] = await db
        .select({ at: flashPhotos.createdAt })
        .from(flashPhotos)
        .where(eq(flashPhotos.id, activity.flashPhotoId));
      return photo && { ...photo, kind: 'flash', about: `${groupId} ${actorId}` };
    }
    case 'memberJoined': {
      const [joined] = await db
        .select({ at: memberships.joinedAt })
        .from(memberships)
        .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, actorId)));
      return joined && { ...joined, kind: 'newMember', about: groupId };
    }
  }
}

const onlyWords: MeetupChange[] = ['title', 'note'];

/** Whether news moves a meetup of the selected member's. One that a blocked person began is theirs once they take part. */
function changesPlans({ kind, pollId, changes }: ActivityDetails, blocked: SQL): SQL | undefined {
  if (!kindRules[kind].passesBlocks || changes?.every((change) => onlyWords.includes(change)))
    return undefined;
  // A new day clears the answers, so having opened the meetup counts too.
  const takesPart = [votes, attendance, pollViews].map(
    (table) =>
      sql`exists (select from ${table} where ${table.pollId} = ${pollId} and ${table.userId} = ${memberships.userId})`,
  );
  const creator = sql`(select ${polls.creatorProfileId} from ${polls} where ${polls.id} = ${pollId})`;
  return or(isShown(creator, blocked), ...takesPart);
}

/**
 * Decides who hears of what a member did, and tells whether a push is due at once. Nobody hears of their own doing,
 * or of what came before they joined.
 */
export async function notifyOfActivity(context: Context, activity: Activity): Promise<boolean> {
  const { db, clock } = context;
  const { groupId, actorProfileId } = activity;
  const [actor] = await db
    .select({ userId: profiles.userId })
    .from(profiles)
    .where(eq(profiles.id, actorProfileId));
  const notification = actor && (await detailsOf(db, activity, actor.userId, clock.now()));
  if (!notification) return false;
  const blocked = profilesBlockedBy(memberships.userId);
  const audience = and(
    ne(memberships.userId, actor.userId),
    lte(memberships.joinedAt, notification.at),
    or(isShown(sql`${actorProfileId}::uuid`, blocked), changesPlans(notification, blocked)),
    notification.audience,
  );
  await notify(context, { ...notification, groupId, actorProfileId, audience });
  return !kindRules[notification.kind].gathersFor;
}
