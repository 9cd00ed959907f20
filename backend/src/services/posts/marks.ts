import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { postHearts, postReads } from '../../models/posts';
import { announceChange } from '../announce';
import type { Viewer } from '../sessions';
import { requirePostAccess } from './read';

export async function markPostRead(context: Context, viewer: Viewer, postId: string): Promise<void> {
  await requirePostAccess(context, viewer, postId);
  const { db } = context;
  const { rowCount } = await db.insert(postReads).values({ postId, userId: viewer.id }).onConflictDoNothing();
  if (rowCount) await announceChange(db, { userId: viewer.id }, 'groups');
}

export async function setHeart(
  context: Context,
  viewer: Viewer,
  postId: string,
  given: boolean,
): Promise<void> {
  const { record, profileId } = await requirePostAccess(context, viewer, postId);
  await context.db.transaction(async (tx) => {
    const { rowCount } = await (given
      ? tx
          .insert(postHearts)
          .values({ postId, userId: viewer.id, profileId, createdAt: context.clock.now() })
          .onConflictDoNothing()
      : tx.delete(postHearts).where(and(eq(postHearts.postId, postId), eq(postHearts.userId, viewer.id))));
    if (rowCount) await announceChange(tx, { groupId: record.groupId }, 'posts');
  });
}
