import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { groups, memberships, profiles } from '../../models/groups';
import { users } from '../../models/users';
import { authorColumns } from '../authors';
import { premiumAt } from '../premiumAt';

/** The id of the profile that a member appears as. It needs a join of users, and a `now` placeholder. */
export const profileInUse = sql<string>`case when ${premiumAt(sql.placeholder('now'))}
  then ${memberships.activeProfileId} else ${memberships.firstProfileId} end`;

export const memberCount = sql<number>`(select count(*)::int from ${memberships} where ${memberships.groupId} = ${groups.id})`;

const { purgeAt: _, ...shownColumns } = getTableColumns(groups);

/** A group as one member sees it. Select them from memberships, and pass that through `asMember`. */
export const groupColumns = {
  ...shownColumns,
  ownerId: sql<string>`${groups.ownerId}`,
  role: memberships.role,
  memberCount,
  activeProfile: authorColumns,
};

/** Joins what `groupColumns` need, for the chosen groups of the `userId` placeholder. */
export function asMember<Select extends PgSelect>(select: Select, chosen: SQL): Select {
  select
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(profiles, eq(profiles.id, profileInUse))
    .where(sql`${memberships.userId} = ${sql.placeholder('userId')} and ${chosen}`);
  return select;
}
