import { randomInt, randomUUID } from 'node:crypto';
import { coverColours, type Group, type NewGroup } from '@porchlight/common/contracts/groups';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { groups, memberships, profiles } from '../../models/groups';
import { users } from '../../models/users';
import { admit } from '../access';
import { announceChange } from '../announce';
import { authorColumns } from '../authors';
import { recordHappening } from '../happenings';
import type { Outgoing } from '../outgoing';
import { found } from '../refusal';
import type { Viewer } from '../sessions';

const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const newInviteCode = (): string =>
  Array.from({ length: 8 }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');

async function addMember(
  tx: Queries,
  groupId: string,
  userId: string,
  role: Group['role'],
  now: Date,
): Promise<string> {
  const [user] = await tx.select({ name: users.displayName }).from(users).where(eq(users.id, userId));
  const profileId = randomUUID();
  await tx
    .insert(profiles)
    .values({ id: profileId, groupId, userId, nickname: found(user).name, createdAt: now });
  await tx
    .insert(memberships)
    .values({ groupId, userId, role, firstProfileId: profileId, activeProfileId: profileId, joinedAt: now });
  await announceChange(tx, { groupId }, 'groups', 'members');
  return profileId;
}

export async function getGroup(context: Context, viewer: Viewer, groupId: string): Promise<Outgoing<Group>> {
  const { db } = context;
  const { role, profileId } = await admit(context, viewer, { groupId });
  const [group] = await db
    .select({
      ...getTableColumns(groups),
      memberCount: db.$count(memberships, eq(memberships.groupId, groupId)),
      activeProfile: authorColumns,
    })
    .from(groups)
    .innerJoin(profiles, eq(profiles.id, profileId))
    .where(eq(groups.id, groupId));
  return { ...found(group), role };
}

export async function createGroup(
  context: Context,
  viewer: Viewer,
  input: NewGroup,
): Promise<Outgoing<Group>> {
  const { id = randomUUID(), name, colour = coverColours[0] } = input;
  const now = context.clock.now();
  await context.db.transaction(async (tx) => {
    const [created] = await tx
      .insert(groups)
      .values({ id, name, colour, ownerId: viewer.id, inviteCode: newInviteCode(), createdAt: now })
      .onConflictDoNothing({ target: groups.id })
      .returning({ id: groups.id });
    if (created) await addMember(tx, id, viewer.id, 'owner', now);
  });
  return getGroup(context, viewer, id);
}

export async function joinGroup(
  context: Context,
  viewer: Viewer,
  inviteCode: string,
): Promise<Outgoing<Group>> {
  const [group] = await context.db
    .select({ id: groups.id })
    .from(groups)
    .where(eq(groups.inviteCode, inviteCode));
  const groupId = found(group).id;
  await context.db.transaction(async (tx) => {
    const actorProfileId = await addMember(tx, groupId, viewer.id, 'member', context.clock.now());
    await recordHappening(tx, { kind: 'memberJoined', groupId, actorProfileId });
  });
  return getGroup(context, viewer, groupId);
}
