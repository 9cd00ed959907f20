import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/connect';
import { jsonOf, prepared, type PreparedSelect } from '../database/sql';
import { found, HttpError } from '../lib/errors';
import { memberships } from '../models/groups';
import { users } from '../models/users';
import { profileInUse } from './authors';
import type { Viewer } from './sessions';

export type Right = 'member' | 'owner' | 'author' | 'authorOrOwner';

interface GroupRecord {
  groupId: string;
  /** The person, not the profile: whatever any of my profiles wrote is mine. */
  authorUserId?: string | null;
}

interface Membership {
  role: 'owner' | 'member';
  /** The profile that the viewer's writing carries. */
  profileId: string;
}

type GuardedMembership = Membership & { isShown?: boolean };

export interface Access<Guarded> extends Membership {
  record: Guarded;
}

/** The group that `listWithAccess` is asked for. */
export const wantedGroupId = sql.placeholder('wantedGroupId');

/** A value from the viewer's membership of a group, or null without one. */
export const ofMembership = <Value>(groupId: SQLWrapper, value: SQLWrapper): SQL<Value | null> =>
  sql`(select ${value} from ${memberships}
    where ${and(eq(memberships.groupId, groupId), eq(memberships.userId, sql.placeholder('viewerId')))})`;

/** Select it as `membership` beside a record, for `readWithAccess`. A record that a block hides is not found. */
export const membershipIn = (groupId: SQLWrapper, isShown?: SQL): SQL<GuardedMembership | null> =>
  ofMembership(
    groupId,
    jsonOf({ role: memberships.role, profileId: profileInUse, ...(isShown && { isShown }) }),
  );

/** How a query for `listWithAccess` names its group. For a non-member it matches nothing. */
export const inAccessibleGroup = (groupId: SQLWrapper): SQL =>
  eq(groupId, ofMembership(wantedGroupId, memberships.groupId));

const membershipOfGroup = prepared('membership_of_group', (db) =>
  db.select({ membership: membershipIn(wantedGroupId) }).from(sql`(select) as one_row`),
);

/** The placeholders that say who is reading. */
export const viewerValues = ({ id, blockedProfileIds }: Viewer): Record<string, unknown> => ({
  viewerId: id,
  blockedProfileIds,
});

const selectAs = <Row>(
  { db, clock }: Context,
  viewer: Viewer,
  query: PreparedSelect<Row>,
  values: object,
): Promise<Row[]> =>
  query(db).execute({ now: clock.now().toISOString(), ...values, ...viewerValues(viewer) });

/** The one gate to a group's records. To a non-member, missing and forbidden look the same. */
function checkAccess<Guarded extends GroupRecord>(
  viewer: Viewer,
  record: Guarded,
  membership: GuardedMembership | null | undefined,
  right: Right = 'member',
): Access<Guarded> {
  const { role, profileId } = found(membership?.isShown === false ? undefined : membership);
  const owner = role === 'owner';
  const author = record.authorUserId === viewer.id;
  const holds = { member: true, owner, author, authorOrOwner: author || owner };
  if (!holds[right]) throw new HttpError(403, right === 'owner' ? 'ownerOnly' : 'authorOnly');
  return { record, role, profileId };
}

/** For a record already at hand. Like the two below, it takes a connection, so call it before a transaction. */
export async function requireAccess<Guarded extends GroupRecord>(
  context: Context,
  viewer: Viewer,
  candidate: Guarded | undefined,
  right?: Right,
): Promise<Access<Guarded>> {
  const record = found(candidate);
  const [row] = await selectAs(context, viewer, membershipOfGroup, { wantedGroupId: record.groupId });
  return checkAccess(viewer, record, row?.membership, right);
}

/** Reads a record and the membership in one round trip. The query is also given `viewerValues` and `now`. */
export async function readWithAccess<Row extends GroupRecord & { membership: Membership | null }>(
  context: Context,
  viewer: Viewer,
  query: PreparedSelect<Row>,
  values: object,
  right?: Right,
): Promise<Access<Omit<Row, 'membership'>>> {
  const row = found((await selectAs(context, viewer, query, values))[0]);
  const { membership, ...record } = row;
  return { ...checkAccess(viewer, row, membership, right), record };
}

/** The same for a list of one group's rows, which its query finds by `inAccessibleGroup`. */
export async function listWithAccess<Row>(
  context: Context,
  viewer: Viewer,
  groupId: string,
  query: PreparedSelect<Row>,
  values?: object,
): Promise<Row[]> {
  const rows = await selectAs(context, viewer, query, { wantedGroupId: groupId, ...values });
  if (rows.length === 0) await requireAccess(context, viewer, { groupId });
  return rows;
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

/** Makes one user's writes take turns, so that none slips past a limit. Take it before a group's lock. */
export async function lockUser(tx: Queries, userId: string): Promise<typeof users.$inferSelect> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  return found(user);
}
