import type { Group } from '@porchlight/common/contracts/groups';
import type { Member } from '@porchlight/common/contracts/members';
import type { Page } from '@porchlight/common/contracts/paging';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { preparedRows } from '../../database/preparedRows';
import { found, HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { groups, memberships, profiles } from '../../models/groups';
import { users } from '../../models/users';
import { requireAccess } from '../access';
import { announceChange } from '../announce';
import { authorColumns } from '../authors';
import type { Viewer } from '../sessions';
import { profileInUse } from './columns';
import { asOwner, getGroup } from './groups';
import { dropMembership, membershipOf, newInviteCode } from './membership';

const membersOf = preparedRows('members_of_group', (db) =>
  db
    .select({
      userId: memberships.userId,
      role: memberships.role,
      profile: authorColumns,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(profiles, eq(profiles.id, profileInUse))
    .where(eq(memberships.groupId, sql.placeholder('groupId')))
    .orderBy(memberships.joinedAt, memberships.userId),
);

export async function listMembers(
  context: Context,
  viewer: Viewer,
  groupId: string,
): Promise<Serializable<Page<Member>>> {
  await requireAccess(context, viewer, { groupId });
  const items = await membersOf(context.db).execute({ groupId, now: context.clock.now().toISOString() });
  return { items, nextCursor: null };
}

export async function removeMember(
  context: Context,
  viewer: Viewer,
  groupId: string,
  userId: string,
): Promise<void> {
  if (userId === viewer.id) return leaveGroup(context, viewer, groupId);
  await asOwner(context, viewer, groupId, async (tx) => {
    if (!(await dropMembership(tx, groupId, userId))) throw new HttpError(404, 'notFound');
    // They know the old code.
    await tx.update(groups).set({ inviteCode: newInviteCode() }).where(eq(groups.id, groupId));
  });
}

async function leaveGroup(context: Context, viewer: Viewer, groupId: string): Promise<void> {
  await requireAccess(context, viewer, { groupId });
  await context.db.transaction((tx) => dropMembership(tx, groupId, viewer.id));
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
