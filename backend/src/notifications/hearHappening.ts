import { and, eq, lte, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { chatMessages } from '../models/chat';
import { photoComments } from '../models/comments';
import { flashPhotos } from '../models/flash';
import { memberships, profiles } from '../models/groups';
import { polls } from '../models/polls';
import { posts } from '../models/posts';
import type { Happening } from '../services/happenings';
import { tell, type News } from './batches';
import { followsComment } from './counts';

type Particulars = Omit<News, 'groupId' | 'audience'> & Partial<Pick<News, 'audience'>>;

const pollNews = { pollCreated: 'newPoll', pollConfirmed: 'confirmed', pollCancelled: 'cancelled' } as const;

/** Gives nothing when the record has been deleted in the meantime. */
async function particularsOf(
  db: Database,
  happening: Happening,
  actorId: string,
  now: Date,
): Promise<Particulars | undefined> {
  const { groupId } = happening;
  switch (happening.kind) {
    case 'pollCreated':
    case 'pollConfirmed':
    case 'pollCancelled': {
      const { pollId } = happening;
      const [poll] = await db.select({ at: polls.createdAt }).from(polls).where(eq(polls.id, pollId));
      return (
        poll && {
          kind: pollNews[happening.kind],
          about: pollId,
          pollId,
          at: happening.kind === 'pollCreated' ? poll.at : now,
        }
      );
    }
    case 'chatSent': {
      const { pollId, messageId } = happening;
      const [message] = await db
        .select({ at: chatMessages.sentAt })
        .from(chatMessages)
        .where(eq(chatMessages.id, messageId));
      return message && { ...message, kind: 'chat', about: pollId, pollId };
    }
    case 'postPublished': {
      const { postId } = happening;
      const [post] = await db.select({ at: posts.createdAt }).from(posts).where(eq(posts.id, postId));
      return post && { ...post, kind: 'newPost', about: postId, postId };
    }
    case 'photoCommented': {
      const isThisComment = eq(photoComments.id, happening.commentId);
      const [comment] = await db
        .select({ at: photoComments.createdAt, postId: photoComments.postId })
        .from(photoComments)
        .where(isThisComment);
      if (!comment?.postId) return undefined;
      const audience = sql`exists (select from ${photoComments} where ${isThisComment} and ${followsComment(memberships.userId)})`;
      return {
        kind: 'comments',
        about: `${comment.postId} ${actorId}`,
        postId: comment.postId,
        at: comment.at,
        audience,
      };
    }
    case 'flashUploaded': {
      const [photo] = await db
        .select({ at: flashPhotos.createdAt })
        .from(flashPhotos)
        .where(eq(flashPhotos.id, happening.flashPhotoId));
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

/** Decides who hears of what a member did. Nobody hears of their own doing, or of what came before they joined. */
export async function hearHappening(context: Context, happening: Happening): Promise<void> {
  const { db, clock } = context;
  const { groupId, actorProfileId } = happening;
  const [actor] = await db
    .select({ userId: profiles.userId })
    .from(profiles)
    .where(eq(profiles.id, actorProfileId));
  const news = actor && (await particularsOf(db, happening, actor.userId, clock.now()));
  if (!news) return;
  const audience = and(
    ne(memberships.userId, actor.userId),
    lte(memberships.joinedAt, news.at),
    news.audience,
  );
  await tell(context, { ...news, groupId, actorProfileId, audience });
}
