import { eq, max, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { chatMessages, pollReads } from '../../models/chat';
import { announce } from '../announce';
import { admitToPoll } from '../polls/reading';
import type { Viewer } from '../sessions';

/** The marker never moves back, nor past the last message. */
export async function markRead(
  context: Context,
  viewer: Viewer,
  pollId: string,
  sequence: number,
): Promise<void> {
  const { record } = await admitToPoll(context, viewer, pollId);
  await context.db.transaction(async (tx) => {
    const last = tx
      .select({ sequence: max(chatMessages.sequence) })
      .from(chatMessages)
      .where(eq(chatMessages.pollId, pollId));
    const [moved] = await tx
      .insert(pollReads)
      .values({ pollId, userId: viewer.id, lastSequence: sql`least(${sequence}, coalesce(${last}, 0))` })
      .onConflictDoUpdate({
        target: [pollReads.pollId, pollReads.userId],
        set: { lastSequence: sql`excluded.last_sequence` },
        setWhere: sql`excluded.last_sequence > ${pollReads.lastSequence}`,
      })
      .returning({ readUpTo: pollReads.lastSequence });
    if (!moved) return;
    const frame = { type: 'chat:read', groupId: record.groupId, pollId, ...moved } as const;
    await announce(tx, { kind: 'frame', to: { userId: viewer.id }, frame });
  });
}
