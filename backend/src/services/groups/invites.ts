import type { Group, InvitePreview } from '@porchlight/common/contracts/groups';
import { MINUTE } from '@porchlight/common/durations';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { groups, memberships, profiles } from '../../models/groups';
import { lockUser } from '../access';
import { recordActivity } from '../activities';
import { refundAttempt, spendAttempt, type Allowance } from '../attempts';
import { profileInUse } from '../authors';
import type { Viewer } from '../sessions';
import { getGroup, memberCount, updateGroup } from './groups';
import { addMembership, lockGroup, membershipOf, newInviteCode } from './membership';

const missesPerUser: Allowance = { name: 'invite user', attempts: 20, within: 15 * MINUTE };
const missesPerVisitor: Allowance = { ...missesPerUser, name: 'invite visitor' };
const missesPerNetwork: Allowance = { name: 'invite network', attempts: 500, within: 15 * MINUTE };

const groupByCode = prepared('group_by_invite_code', (db) =>
  db
    .select({
      id: groups.id,
      name: groups.name,
      colour: groups.colour,
      memberCount,
      ownerName: profiles.nickname,
      isMember: sql<boolean>`exists (select from ${memberships}
        where ${memberships.groupId} = ${groups.id} and ${memberships.userId} = ${sql.placeholder('userId')})`,
    })
    .from(groups)
    .innerJoin(memberships, and(eq(memberships.groupId, groups.id), eq(memberships.userId, groups.ownerId)))
    .innerJoin(profiles, eq(profiles.id, profileInUse))
    .where(eq(groups.inviteCode, sql.placeholder('inviteCode'))),
);

/** Only codes that lead nowhere count against the caller. A network's signed-out visitors count as one. */
export async function previewInvite(
  context: Context,
  viewer: Viewer | null,
  network: string,
  inviteCode: string,
): Promise<InvitePreview> {
  const [misses, caller] = viewer ? [missesPerUser, viewer.id] : [missesPerVisitor, network];
  await spendAttempt(context, misses, caller);
  await spendAttempt(context, missesPerNetwork, network);
  const now = context.clock.now().toISOString();
  const [group] = await groupByCode(context.db).execute({ inviteCode, userId: viewer?.id ?? null, now });
  if (!group) throw new HttpError(404, 'inviteUnknown');
  await refundAttempt(context, misses, caller);
  await refundAttempt(context, missesPerNetwork, network);
  return group;
}

export async function joinGroup(
  context: Context,
  viewer: Viewer,
  network: string,
  inviteCode: string,
): Promise<Serializable<Group>> {
  const { id: groupId } = await previewInvite(context, viewer, network, inviteCode);
  await context.db.transaction(async (tx) => {
    const user = await lockUser(tx, viewer.id);
    // A removal may have changed the code since it was looked up.
    if ((await lockGroup(tx, groupId))?.inviteCode !== inviteCode) throw new HttpError(404, 'inviteUnknown');
    if (await tx.$count(memberships, membershipOf(groupId, viewer.id))) return;
    const actorProfileId = await addMembership(tx, groupId, user, 'member', context.clock.now());
    await recordActivity(tx, { kind: 'memberJoined', groupId, actorProfileId });
  });
  return getGroup(context, viewer, groupId);
}

export const resetInvite = (
  context: Context,
  viewer: Viewer,
  groupId: string,
): Promise<Serializable<Group>> => updateGroup(context, viewer, groupId, { inviteCode: newInviteCode() });
