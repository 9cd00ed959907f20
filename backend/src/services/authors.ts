import { profiles } from '../models/groups';

/** Select as `author: authorColumns` over a left join of profiles; a deleted account gives null. */
export const authorColumns = {
  id: profiles.id,
  userId: profiles.userId,
  nickname: profiles.nickname,
  avatarMediaId: profiles.avatarMediaId,
  colourIndex: profiles.colourIndex,
};
