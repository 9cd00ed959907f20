import { sql } from 'drizzle-orm';
import { memberships, profiles } from '../models/groups';
import { premiumAt, users } from '../models/users';
import { isShown } from './visibility';

/** Select as `author: authorColumns` over a left join of profiles; a deleted account gives null. */
export const authorColumns = {
  id: profiles.id,
  userId: profiles.userId,
  nickname: profiles.nickname,
  avatarMediaId: profiles.avatarMediaId,
  colourIndex: profiles.colourIndex,
};

/** For where a blocked person is still named, as a member or a poll's creator. Their picture is left out. */
export const memberColumns = {
  ...authorColumns,
  avatarMediaId: sql<string | null>`case when ${isShown(profiles.id)} then ${profiles.avatarMediaId} end`,
};

const { userId, activeProfileId, firstProfileId } = memberships;

/** The id of the profile that the selected membership appears as, at the placeholder `now`. */
export const profileInUse = sql<string>`case
  when ${activeProfileId} <> ${firstProfileId}
    and (select ${premiumAt(sql.placeholder('now'))} from ${users} where ${users.id} = ${userId})
  then ${activeProfileId} else ${firstProfileId} end`;
