import { randomInt } from 'node:crypto';
import { groupLimits, type Group } from '@porchlight/common/contracts/groups';
import { INVITE_CODE_LENGTH } from '@porchlight/common/rules/links';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { found, HttpError } from '../../lib/errors';
import { translatorFor } from '../../lib/i18n';
import { drafts, isLiveDraft } from '../../models/drafts';
import { groups, memberships, profiles } from '../../models/groups';
import { polls, votes } from '../../models/polls';
import type { users } from '../../models/users';
import { announceChange } from '../announce';
import { keepDraftPhotos } from '../posts/photos';
import { forgetUnsharedPhoneTimes } from '../sharing/phoneTimes';

type UserRow = typeof users.$inferSelect;
type GroupRow = typeof groups.$inferSelect;

export const membershipOf = (groupId: string, userId: string): SQL | undefined =>
  and(eq(memberships.groupId, groupId), eq(memberships.userId, userId));

/** `key share` only holds off leaving, while `no key update` also makes one member's writes take turns. */
export async function lockMembership(
  tx: Queries,
  groupId: string,
  userId: string,
  strength: 'key share' | 'no key update',
): Promise<typeof memberships.$inferSelect> {
  return found((await tx.select().from(memberships).where(membershipOf(groupId, userId)).for(strength))[0]);
}

/** Makes changes to a group's members, owner and code take turns. Posts and chat do not wait for it. */
export async function lockGroup(tx: Queries, groupId: string): Promise<GroupRow | undefined> {
  const [group] = await tx
    .select()
    .from(groups)
    .where(and(eq(groups.id, groupId), isNull(groups.purgeAt)))
    .for('no key update');
  return group;
}

/** Someone who comes back gets the profile that they had. */
async function firstProfileOf(
  tx: Queries,
  groupId: string,
  user: UserRow,
  seat: number,
  now: Date,
): Promise<string> {
  const [former] = await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(and(eq(profiles.userId, user.id), eq(profiles.groupId, groupId)))
    .orderBy(profiles.createdAt)
    .limit(1);
  if (former) return former.id;
  const nickname = user.displayName || translatorFor(user.language)('groups.unnamed', { number: seat });
  const colourIndex = sql`(select coalesce(max(${profiles.colourIndex}) + 1, 0) from ${profiles} where ${eq(profiles.groupId, groupId)})`;
  const [made] = await tx
    .insert(profiles)
    .values({ groupId, userId: user.id, nickname, colourIndex, createdAt: now })
    .returning({ id: profiles.id });
  return found(made).id;
}

export async function requireRoomForGroup(tx: Queries, userId: string): Promise<void> {
  const limit = groupLimits.groupsPerUser;
  if ((await tx.$count(memberships, eq(memberships.userId, userId))) >= limit)
    throw new HttpError(409, 'tooManyGroups', { limit });
}

/** Gives the new member's profile id. The caller holds the locks of the user and the group. */
export async function addMembership(
  tx: Queries,
  groupId: string,
  user: UserRow,
  role: Group['role'],
  now: Date,
): Promise<string> {
  const { membersPerGroup } = groupLimits;
  await requireRoomForGroup(tx, user.id);
  const seat = (await tx.$count(memberships, eq(memberships.groupId, groupId))) + 1;
  if (seat > membersPerGroup) throw new HttpError(409, 'groupFull', { limit: membersPerGroup });

  const profileId = await firstProfileOf(tx, groupId, user, seat, now);
  await tx.insert(memberships).values({
    groupId,
    userId: user.id,
    role,
    firstProfileId: profileId,
    activeProfileId: profileId,
    joinedAt: now,
  });
  await announceChange(tx, { groupId }, 'groups', 'members', 'polls', 'calendar', 'search');
  return profileId;
}

/** For someone whom the group's own announcements no longer reach. */
export const announceDeparture = (tx: Queries, userId: string): Promise<void> =>
  announceChange(tx, { userId }, 'groups', 'members', 'polls', 'calendar', 'notifications', 'search');

/** Ends a membership and withdraws its votes from open polls. Says whether there was one to end. */
export async function dropMembership(
  tx: Queries,
  groupId: string,
  userId: string,
  now: Date,
): Promise<boolean> {
  if ((await lockGroup(tx, groupId))?.ownerId === userId) throw new HttpError(409, 'ownerMustHandOver');
  const [dropped] = await tx.delete(memberships).where(membershipOf(groupId, userId)).returning();
  if (!dropped) return false;
  if (dropped.sharesFreeTimes) await forgetUnsharedPhoneTimes(tx, userId);

  // Their devices keep these, and send them again if they come back.
  const left = await tx
    .delete(drafts)
    .where(and(eq(drafts.userId, userId), eq(drafts.groupId, groupId), isLiveDraft))
    .returning({ mediaIds: drafts.mediaIds });
  await keepDraftPhotos(
    tx,
    userId,
    left.flatMap(({ mediaIds }) => mediaIds),
    now,
  );
  const openPolls = tx
    .select({ id: polls.id })
    .from(polls)
    .where(and(eq(polls.groupId, groupId), eq(polls.state, 'open')));
  await tx.delete(votes).where(and(eq(votes.userId, userId), inArray(votes.pollId, openPolls)));
  await announceChange(tx, { groupId }, 'groups', 'members', 'polls', 'calendar');
  await announceDeparture(tx, userId);
  return true;
}

/** Leaves out the characters that look alike: 0 and O, and 1, I and L. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const newInviteCode = (): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
