import type { BusyTime } from '@porchlight/common/contracts/sharing';
import { spanOf } from '@porchlight/common/rules/clash';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { phoneBusyTimes } from '../../models/events';
import { memberships } from '../../models/groups';
import { lockUser } from '../access';
import { momentOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';

// A phone's busy times are kept only while some group can see them.

const isSharing = (userId: string): SQL | undefined =>
  and(eq(memberships.userId, userId), memberships.sharesFreeTimes);

const ofThisPhone = ({ sessionId }: Viewer): SQL => eq(phoneBusyTimes.sessionId, sessionId);

export async function countPhone({ db }: Context, viewer: Viewer, busy: BusyTime[]): Promise<void> {
  const spans = busy.map(spanOf);
  await db.transaction(async (tx) => {
    await lockUser(tx, viewer.id);
    const shared = await tx
      .select({ id: memberships.groupId })
      .from(memberships)
      .where(isSharing(viewer.id))
      .for('key share');
    if (shared.length === 0) return;
    await tx
      .insert(phoneBusyTimes)
      .values({ sessionId: viewer.sessionId, userId: viewer.id, spans })
      .onConflictDoUpdate({ target: phoneBusyTimes.sessionId, set: { spans } });
  });
}

/** Never adds a row, so that a late upload cannot undo switching it off. */
export async function updatePhone({ db }: Context, viewer: Viewer, busy: BusyTime[]): Promise<void> {
  await db
    .update(phoneBusyTimes)
    .set({ spans: busy.map(spanOf) })
    .where(ofThisPhone(viewer));
}

export async function forgetPhone({ db }: Context, viewer: Viewer): Promise<void> {
  await db.delete(phoneBusyTimes).where(ofThisPhone(viewer));
}

/** Those of all the user's phones. */
export async function listPhoneTimes({ db }: Context, viewer: Viewer): Promise<BusyTime[]> {
  const phones = await db
    .select({ spans: phoneBusyTimes.spans })
    .from(phoneBusyTimes)
    .where(eq(phoneBusyTimes.userId, viewer.id));
  return phones.flatMap(({ spans }) =>
    spans.map(({ from, to }) => ({ start: momentOf(from), end: momentOf(to) })),
  );
}

export async function forgetUnsharedPhoneTimes(tx: Queries, userId: string): Promise<void> {
  const sharesSomewhere = sql`exists (select from ${memberships} where ${isSharing(userId)})`;
  await tx.delete(phoneBusyTimes).where(and(eq(phoneBusyTimes.userId, userId), not(sharesSomewhere)));
}
