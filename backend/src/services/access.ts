import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { preparedRows } from '../database/preparedRows';
import { found, HttpError } from '../lib/errors';
import { memberships } from '../models/groups';
import type { Viewer } from './sessions';

export type Right = 'member' | 'owner' | 'author' | 'authorOrOwner';

interface GroupRecord {
  groupId: string;
  /** The person, not the profile: whatever any of my profiles wrote is mine. */
  authorUserId?: string | null;
}

export interface Access<Guarded> {
  record: Guarded;
  role: 'owner' | 'member';
  /** The profile that the viewer's writing carries. */
  profileId: string;
}

const membershipOf = preparedRows('membership_of', (db) =>
  db
    .select({
      role: memberships.role,
      firstProfileId: memberships.firstProfileId,
      activeProfileId: memberships.activeProfileId,
    })
    .from(memberships)
    .where(
      and(
        eq(memberships.groupId, sql.placeholder('groupId')),
        eq(memberships.userId, sql.placeholder('userId')),
      ),
    ),
);

/**
 * The one gate to a group's records. To a non-member, missing and forbidden look the same.
 * Call it before a transaction, since it takes a connection of its own.
 */
export async function requireAccess<Guarded extends GroupRecord>(
  { db }: Context,
  viewer: Viewer,
  candidate: Guarded | undefined,
  right: Right = 'member',
): Promise<Access<Guarded>> {
  const record = found(candidate);
  const [membership] = await membershipOf(db).execute({ groupId: record.groupId, userId: viewer.id });
  const { role, firstProfileId, activeProfileId } = found(membership);

  const owner = role === 'owner';
  const author = record.authorUserId === viewer.id;
  const holds = { member: true, owner, author, authorOrOwner: author || owner };
  if (!holds[right]) throw new HttpError(403, right === 'owner' ? 'ownerOnly' : 'authorOnly');

  return { record, role, profileId: viewer.isPremium ? activeProfileId : firstProfileId };
}

/** The gate to what belongs to one user alone, such as a personal event. */
export function requireOwnership<Owned extends { userId: string | null }>(
  viewer: Viewer,
  candidate: Owned | undefined,
): Owned {
  return found(candidate?.userId === viewer.id ? candidate : undefined);
}

export function requirePremium(viewer: Viewer): void {
  if (!viewer.isPremium) throw new HttpError(402, 'needsPremium');
}
