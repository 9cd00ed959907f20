import type { Member } from '@porchlight/common/contracts/members';
import type { Page } from '@porchlight/common/contracts/paging';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import { memberships, profiles } from '../../models/groups';
import { users } from '../../models/users';
import { admit } from '../access';
import { authorColumns } from '../authors';
import type { Outgoing } from '../outgoing';
import type { Viewer } from '../sessions';
import { profileInUse } from './profileInUse';

const membersOf = prepared((db) =>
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
    .orderBy(memberships.joinedAt, memberships.userId)
    .prepare('members_of_group'),
);

export async function listMembers(
  context: Context,
  viewer: Viewer,
  groupId: string,
): Promise<Outgoing<Page<Member>>> {
  await admit(context, viewer, { groupId });
  const items = await membersOf(context.db).execute({ groupId, now: context.clock.now().toISOString() });
  return { items, nextCursor: null };
}
