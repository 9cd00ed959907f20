import { and, eq, ne, not } from 'drizzle-orm';
import type { Context } from '../../context';
import { memberships } from '../../models/groups';
import { users } from '../../models/users';
import { premiumAt } from '../premiumAt';
import { announceProfiles } from './profiles';

/** A lapse holds at once by itself. This tells open apps, and keeps a renewal from switching anyone back unasked. */
export async function returnToFirstProfiles({ db, clock }: Context): Promise<void> {
  await db.transaction(async (tx) => {
    const { userId, groupId, activeProfileId, firstProfileId } = memberships;
    const lapsed = await tx
      .update(memberships)
      .set({ activeProfileId: firstProfileId })
      .from(users)
      .where(and(ne(activeProfileId, firstProfileId), eq(users.id, userId), not(premiumAt(clock.now()))))
      .returning({ groupId });
    for (const membership of lapsed) await announceProfiles(tx, membership.groupId);
  });
}
