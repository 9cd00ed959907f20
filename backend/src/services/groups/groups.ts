import { randomUUID } from 'node:crypto';
import {
  coverColours,
  type Group,
  type GroupChanges,
  type NewGroup,
} from '@porchlight/common/contracts/groups';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { preparedRows } from '../../database/preparedRows';
import { found, HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { groups, memberships } from '../../models/groups';
import { requireAccess } from '../access';
import { announceChange } from '../announce';
import { lockUser } from '../lockUser';
import type { Viewer } from '../sessions';
import { asMember, groupColumns } from './columns';
import { addMembership, lockGroup, newInviteCode } from './membership';

const groupOfMember = preparedRows('group_of_member', (db) =>
  asMember(
    db.select(groupColumns).from(memberships).$dynamic(),
    eq(memberships.groupId, sql.placeholder('groupId')),
  ),
);

export async function getGroup(
  { db, clock }: Context,
  viewer: Viewer,
  groupId: string,
): Promise<Serializable<Group>> {
  const [group] = await groupOfMember(db).execute({
    groupId,
    userId: viewer.id,
    now: clock.now().toISOString(),
  });
  return found(group);
}

/** Runs an owner's change in a transaction, during which nobody else can become the owner. */
export async function asOwner(
  context: Context,
  viewer: Viewer,
  groupId: string,
  change: (tx: Queries) => Promise<void>,
): Promise<void> {
  await requireAccess(context, viewer, { groupId }, 'owner');
  await context.db.transaction(async (tx) => {
    if (found(await lockGroup(tx, groupId)).ownerId !== viewer.id) throw new HttpError(403, 'ownerOnly');
    await change(tx);
  });
}

export async function createGroup(
  context: Context,
  viewer: Viewer,
  input: NewGroup,
): Promise<Serializable<Group>> {
  const { id = randomUUID(), name, colour = coverColours[0] } = input;
  const now = context.clock.now();
  await context.db.transaction(async (tx) => {
    const user = await lockUser(tx, viewer.id);
    const [created] = await tx
      .insert(groups)
      .values({ id, name, colour, ownerId: viewer.id, inviteCode: newInviteCode(), createdAt: now })
      .onConflictDoNothing({ target: groups.id })
      .returning({ id: groups.id });
    if (created) await addMembership(tx, id, user, 'owner', now);
    else if ((await lockGroup(tx, id))?.ownerId !== viewer.id) throw new HttpError(409, 'idTaken');
  });
  return getGroup(context, viewer, id);
}

export async function updateGroup(
  context: Context,
  viewer: Viewer,
  groupId: string,
  changes: GroupChanges | Pick<Group, 'inviteCode'>,
): Promise<Serializable<Group>> {
  await asOwner(context, viewer, groupId, async (tx) => {
    if (Object.keys(changes).length === 0) return;
    await tx.update(groups).set(changes).where(eq(groups.id, groupId));
    await announceChange(tx, { groupId }, 'groups', 'calendar', 'notifications', 'search');
  });
  return getGroup(context, viewer, groupId);
}
