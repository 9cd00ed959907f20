import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { postHearts } from '../../models/posts';
import { queueing, type Activity } from '../activities';
import { announcing, groupChangeJson } from '../announce';
import type { Viewer } from '../sessions';
import { requirePostAccess } from './read';

// Each write takes one round trip, and tells nobody if it changes nothing.

const given = sql.placeholder;
const announced = announcing(given('announcement'));

const insertHeart = prepared('insert_heart', (db) =>
  db
    .insert(postHearts)
    .values({
      postId: given('postId'),
      userId: given('userId'),
      profileId: given('profileId'),
      createdAt: given('now'),
    })
    .onConflictDoNothing()
    .returning({ announced, job: queueing(given('activity')) }),
);

export async function giveHeart(context: Context, viewer: Viewer, id: string): Promise<void> {
  const { record, profileId } = await requirePostAccess(context, viewer, id);
  const { groupId, mainPostId: postId } = record;
  const activity: Activity = { kind: 'heartGiven', postId, groupId, actorProfileId: profileId };
  await insertHeart(context.db).execute({
    postId,
    profileId,
    userId: viewer.id,
    now: context.clock.now(),
    activity: JSON.stringify(activity),
    announcement: groupChangeJson(groupId, 'posts'),
  });
}

const deleteHeart = prepared('delete_heart', (db) =>
  db
    .delete(postHearts)
    .where(and(eq(postHearts.postId, given('postId')), eq(postHearts.userId, given('userId'))))
    .returning({ announced }),
);

export async function takeHeartBack(context: Context, viewer: Viewer, id: string): Promise<void> {
  const { groupId, mainPostId: postId } = (await requirePostAccess(context, viewer, id)).record;
  const announcement = groupChangeJson(groupId, 'posts', 'notifications');
  await deleteHeart(context.db).execute({ postId, userId: viewer.id, announcement });
}
