import { randomUUID } from 'node:crypto';
import type { Page } from '@porchlight/common/contracts/paging';
import {
  profileLimits,
  type NewProfile,
  type Profile,
  type ProfileFields,
} from '@porchlight/common/contracts/profiles';
import { and, eq, ne, not, notExists, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { prepared } from '../../database/sql';
import { found, HttpError } from '../../lib/errors';
import { translatorFor } from '../../lib/i18n';
import { memberships, profiles } from '../../models/groups';
import { media } from '../../models/media';
import { premiumAt, users } from '../../models/users';
import {
  inAccessibleGroup,
  listWithAccess,
  requireAccess,
  requireOwnership,
  requirePremium,
} from '../access';
import { announceChange } from '../announce';
import { authorColumns, profileInUse } from '../authors';
import type { Viewer } from '../sessions';
import { lockMembership, membershipOf } from './membership';

type ProfileRow = typeof profiles.$inferSelect & { isFirst: boolean };

const isFirst = sql<boolean>`(${profiles.id} = ${memberships.firstProfileId})`;

const myProfiles = prepared('my_profiles', (db) =>
  db
    .select({
      ...authorColumns,
      groupId: profiles.groupId,
      avatarUrl: sql<string | null>`'/media/' || ${profiles.avatarMediaId}`,
      isFirst,
      isActive: sql<boolean>`${profiles.id} = ${profileInUse}`,
      isReadOnly: sql<boolean>`not (${isFirst} or ${sql.placeholder('isPremium')})`,
    })
    .from(profiles)
    .innerJoin(
      memberships,
      and(eq(memberships.groupId, profiles.groupId), eq(memberships.userId, profiles.userId)),
    )
    .where(
      and(
        eq(profiles.userId, sql.placeholder('viewerId')),
        inAccessibleGroup(profiles.groupId),
        not(profiles.retired),
      ),
    )
    .orderBy(profiles.createdAt, profiles.id),
);

export async function listProfiles(
  context: Context,
  viewer: Viewer,
  groupId: string,
): Promise<Page<Profile>> {
  const items = await listWithAccess(context, viewer, groupId, myProfiles, { isPremium: viewer.isPremium });
  return { items, nextCursor: null };
}

const getProfile = async (context: Context, viewer: Viewer, groupId: string, id: string): Promise<Profile> =>
  found((await listProfiles(context, viewer, groupId)).items.find((profile) => profile.id === id));

const findProfile = async (queries: Queries, id: string): Promise<typeof profiles.$inferSelect | undefined> =>
  (await queries.select().from(profiles).where(eq(profiles.id, id)))[0];

async function checkAvatar(
  tx: Queries,
  viewer: Viewer,
  groupId: string,
  mediaId?: string | null,
): Promise<void> {
  if (!mediaId) return;
  const [photo] = await tx.select().from(media).where(eq(media.id, mediaId)).for('key share');
  const usable = photo?.purpose === 'avatar' && photo.groupId === groupId && photo.uploaderId === viewer.id;
  if (!usable) throw new HttpError(404, 'notFound');
}

export const announceProfiles = (tx: Queries, groupId: string): Promise<void> =>
  announceChange(tx, { groupId }, 'profiles', 'groups', 'members', 'polls');

/** Changes one of my profiles, and gives its group's id. */
async function changeProfile(
  context: Context,
  viewer: Viewer,
  id: string,
  change: (tx: Queries, profile: ProfileRow) => Promise<void>,
): Promise<string> {
  const { groupId } = requireOwnership(viewer, await findProfile(context.db, id));
  await context.db.transaction(async (tx) => {
    const { firstProfileId: firstId } = await lockMembership(tx, groupId, viewer.id, 'no key update');
    const profile = found(await findProfile(tx, id));
    if (profile.retired) throw new HttpError(404, 'notFound');
    await change(tx, { ...profile, isFirst: id === firstId });
    await announceProfiles(tx, groupId);
  });
  return groupId;
}

export async function createProfile(context: Context, viewer: Viewer, input: NewProfile): Promise<Profile> {
  const { id = randomUUID(), groupId } = input;
  await requireAccess(context, viewer, { groupId });
  requirePremium(viewer);
  await context.db.transaction(async (tx) => {
    const { firstProfileId } = await lockMembership(tx, groupId, viewer.id, 'no key update');
    const { colourIndex } = found(await findProfile(tx, firstProfileId));
    await checkAvatar(tx, viewer, groupId, input.avatarMediaId);
    await tx
      .insert(profiles)
      .values({ ...input, id, userId: viewer.id, colourIndex, createdAt: context.clock.now() })
      .onConflictDoNothing();
    const mine = await tx
      .select({ id: profiles.id })
      .from(profiles)
      .where(and(eq(profiles.userId, viewer.id), eq(profiles.groupId, groupId), not(profiles.retired)));
    if (!mine.some((profile) => profile.id === id)) throw new HttpError(409, 'idTaken');
    const limit = profileLimits.perGroup;
    if (mine.length > limit) throw new HttpError(409, 'tooManyProfiles', { limit });
    await announceChange(tx, { userId: viewer.id }, 'profiles');
  });
  return getProfile(context, viewer, groupId, id);
}

async function storeChanges(
  tx: Queries,
  before: typeof profiles.$inferSelect,
  changes: Partial<ProfileFields>,
): Promise<void> {
  await tx
    .update(profiles)
    .set({ nickname: before.nickname, ...changes })
    .where(eq(profiles.id, before.id));
  if (before.avatarMediaId) {
    const profilesUsingIt = tx
      .select()
      .from(profiles)
      .where(eq(profiles.avatarMediaId, before.avatarMediaId));
    await tx.delete(media).where(and(eq(media.id, before.avatarMediaId), notExists(profilesUsingIt)));
  }
  await announceChange(tx, { groupId: before.groupId }, 'messages', 'posts', 'comments', 'flash');
}

export async function updateProfile(
  context: Context,
  viewer: Viewer,
  id: string,
  changes: Partial<ProfileFields>,
): Promise<Profile> {
  const groupId = await changeProfile(context, viewer, id, async (tx, before) => {
    if (!before.isFirst) requirePremium(viewer);
    await checkAvatar(tx, viewer, before.groupId, changes.avatarMediaId);
    await storeChanges(tx, before, changes);
  });
  return getProfile(context, viewer, groupId, id);
}

/** The owner's way to remove a nickname or picture, also of someone who has left. */
export async function resetProfile(context: Context, viewer: Viewer, id: string): Promise<void> {
  await requireAccess(context, viewer, await findProfile(context.db, id), 'owner');
  await context.db.transaction(async (tx) => {
    const before = found(
      (await tx.select().from(profiles).where(eq(profiles.id, id)).for('no key update'))[0],
    );
    const nickname = translatorFor(viewer.language)('safety.reset.plainName', {
      number: before.colourIndex + 1,
    });
    await storeChanges(tx, before, { nickname, avatarMediaId: null });
    await announceProfiles(tx, before.groupId);
  });
}

export async function activateProfile(context: Context, viewer: Viewer, id: string): Promise<Profile> {
  const groupId = await changeProfile(context, viewer, id, async (tx, profile) => {
    if (!profile.isFirst) requirePremium(viewer);
    await tx.update(memberships).set({ activeProfileId: id }).where(membershipOf(profile.groupId, viewer.id));
  });
  return getProfile(context, viewer, groupId, id);
}

export async function retireProfile(context: Context, viewer: Viewer, id: string): Promise<void> {
  await changeProfile(context, viewer, id, async (tx, profile) => {
    if (profile.isFirst) throw new HttpError(409, 'firstProfileStays');
    await tx.update(profiles).set({ retired: true }).where(eq(profiles.id, id));
    await tx
      .update(memberships)
      .set({ activeProfileId: memberships.firstProfileId })
      .where(eq(memberships.activeProfileId, id));
  });
}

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
