import { sql } from 'drizzle-orm';
import { memberships } from '../../models/groups';
import { premiumAt } from '../premiumAt';

/** The id of the profile that a member appears as. It needs a join of users, and a `now` placeholder. */
export const profileInUse = sql<string>`case when ${premiumAt(sql.placeholder('now'))}
  then ${memberships.activeProfileId} else ${memberships.firstProfileId} end`;
