import { lt } from 'drizzle-orm';
import type { Context } from '../../context';
import { flashReads } from '../../models/flash';
import { admit } from '../access';
import { announceChange } from '../announce';
import type { Viewer } from '../sessions';

/** The marker only moves forward, and never past now. */
export async function markFlashSeen(
  context: Context,
  viewer: Viewer,
  { groupId, upTo }: { groupId: string; upTo: string },
): Promise<void> {
  await admit(context, viewer, { groupId });
  const seenAt = new Date(Math.min(Date.parse(upTo), context.clock.now().getTime()));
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
