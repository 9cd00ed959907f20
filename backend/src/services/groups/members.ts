import type { Group } from '@porchlight/common/contracts/groups';
import type { Member } from '@porchlight/common/contracts/members';
import type { Page } from '@porchlight/common/contracts/paging';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { found, HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { groups, memberships, profiles } from '../../models/groups';
import { inAccessibleGroup, listWithAccess, requireAccess } from '../access';
import { announceChange } from '../announce';
import { memberColumns, profileInUse } from '../authors';
import type { Viewer } from '../sessions';
import { asOwner, getGroup } from './groups';
import { dropMembership, membershipOf, newInviteCode } from './membership';

const membersOf = prepared('members_of_group', (db) =>
  db
    .select({
      userId: memberships.userId,
      role: memberships.role,
      profile: memberColumns,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(profiles, eq(profiles.id, profileInUse))
    .where(inAccessibleGroup(memberships.groupId))
    .orderBy(memberships.joinedAt, memberships.userId),
);

export async function listMembers(
  context: Context,
  viewer: Viewer,
  groupId: string,
): Promise<Serializable<Page<Member>>> {
  return { items: await listWithAccess(context, viewer, groupId, membersOf), nextCursor: null };
}

export async function removeMember(
  context: Context,
  viewer: Viewer,
  groupId: string,
  userId: string,
): Promise<void> {
  if (userId === viewer.id) return leaveGroup(context, viewer, groupId);
  await asOwner(context, viewer, groupId, async (tx) => {
    if (!(await dropMembership(tx, groupId, userId, context.clock.now())))
      throw new HttpError(404, 'notFound');
    // They know the old code.
    await tx.update(groups).set({ inviteCode: newInviteCode() }).where(eq(groups.id, groupId));
  });
}

async function leaveGroup(context: Context, viewer: Viewer, groupId: string): Promise<void> {
  await requireAccess(context, viewer, { groupId });
  await context.db.transaction((tx) => dropMembership(tx, groupId, viewer.id, context.clock.now()));
}

export async function makeOwner(
  context: Context,
  viewer: Viewer,
  groupId: string,
  userId: string,
): Promise<Serializable<Group>> {
  await asOwner(context, viewer, groupId, async (tx) => {
    await tx.update(memberships).set({ role: 'member' }).where(membershipOf(groupId, viewer.id));
    const [heir] = await tx
      .update(memberships)
      .set({ role: 'owner' })
      .where(membershipOf(groupId, userId))
      .returning();
    await tx
      .update(groups)
      .set({ ownerId: found(heir).userId })
      .where(eq(groups.id, groupId));
    await announceChange(tx, { groupId }, 'groups', 'members', 'polls');
  });
  return getGroup(context, viewer, groupId);
}
