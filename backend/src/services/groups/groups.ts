import { randomUUID } from 'node:crypto';
import {
  coverColours,
  type Group,
  type GroupChanges,
  type NewGroup,
} from '@porchlight/common/contracts/groups';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { prepared } from '../../database/sql';
import { found, HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { groups, memberships, profiles } from '../../models/groups';
import { lockUser, requireAccess } from '../access';
import { announceChange } from '../announce';
import { authorColumns, profileInUse } from '../authors';
import type { Viewer } from '../sessions';
import { addMembership, lockGroup, newInviteCode } from './membership';

export const memberCount = sql<number>`(select count(*)::int from ${memberships} where ${memberships.groupId} = ${groups.id})`;

/** A group as one member sees it. Select them from memberships, and pass that through `asMember`. */
export const groupColumns = {
  id: groups.id,
  name: groups.name,
  inviteCode: groups.inviteCode,
  colour: groups.colour,
  membersSettle: groups.membersSettle,
  createdAt: groups.createdAt,
  ownerId: sql<string>`${groups.ownerId}`,
  role: memberships.role,
  memberCount,
  activeProfile: authorColumns,
};

/** Joins what `groupColumns` need, for the chosen groups of the `userId` placeholder. */
export function asMember<Select extends PgSelect>(select: Select, chosen: SQL): Select {
  select
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .innerJoin(profiles, eq(profiles.id, profileInUse))
    .where(sql`${memberships.userId} = ${sql.placeholder('userId')} and ${chosen}`);
  return select;
}

const groupOfMember = prepared('group_of_member', (db) =>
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
  const { id = randomUUID(), name, colour = coverColours[0], membersSettle } = input;
  const now = context.clock.now();
  await context.db.transaction(async (tx) => {
    const user = await lockUser(tx, viewer.id);
    const [created] = await tx
      .insert(groups)
      .values({
        id,
        name,
        colour,
        membersSettle,
        ownerId: viewer.id,
        inviteCode: newInviteCode(),
        createdAt: now,
      })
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
