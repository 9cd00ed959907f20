import { flashLimits } from '@porchlight/common/contracts/flash';
import { later } from '@porchlight/common/durations';
import { and, eq, lt, lte, max } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { flashPhotos, flashReads, listedAt } from '../../models/flash';
import { requireAccess } from '../access';
import { announceChange } from '../announce';
import type { Viewer } from '../sessions';

/** An app may name the photo that heads its grid, and those below it in the same pick may have arrived later. */
async function lastArrivalFrom(queries: Queries, groupId: string, createdAt: Date): Promise<Date> {
  const head = alias(flashPhotos, 'head');
  const [last] = await queries
    .select({ at: max(flashPhotos.createdAt) })
    .from(head)
    .innerJoin(
      flashPhotos,
      and(
        eq(flashPhotos.uploaderProfileId, head.uploaderProfileId),
        lte(listedAt(flashPhotos), listedAt(head)),
      ),
    )
    .where(and(eq(head.groupId, groupId), eq(head.expiresAt, later(createdAt, flashLimits.lifetime))));
  return last?.at ?? createdAt;
}

/** The marker only moves forward, and never past now. */
export async function markFlashSeen(
  context: Context,
  viewer: Viewer,
  { groupId, upTo }: { groupId: string; upTo: string },
): Promise<void> {
  await requireAccess(context, viewer, { groupId });
  const named = new Date(Math.min(Date.parse(upTo), context.clock.now().getTime()));
  const seenAt = await lastArrivalFrom(context.db, groupId, named);
  await context.db.transaction(async (tx) => {
    const { rowCount } = await tx
      .insert(flashReads)
      .values({ groupId, userId: viewer.id, seenAt })
      .onConflictDoUpdate({
        target: [flashReads.groupId, flashReads.userId],
        set: { seenAt },
        setWhere: lt(flashReads.seenAt, seenAt),
      });
    if (rowCount) await announceChange(tx, { userId: viewer.id }, 'groups');
  });
}
