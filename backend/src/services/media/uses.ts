import { sql } from 'drizzle-orm';
import { flashPhotos } from '../../models/flash';
import { profiles } from '../../models/groups';
import { media } from '../../models/media';
import { postPhotos } from '../../models/posts';

// Nested, because Drizzle drops table names from the top level of a one-table selection.
const byPurpose = sql`case ${media.purpose}
  when 'post' then (select true from ${postPhotos} where ${postPhotos.mediaId} = ${media.id} limit 1)
  when 'flash' then (select true from ${flashPhotos} where ${flashPhotos.mediaId} = ${media.id})
  else (select true from ${profiles} where ${profiles.avatarMediaId} = ${media.id} limit 1) end`;

/** Whether a post, a flash or a profile shows the selected upload. */
export const isInUse = sql<boolean>`((${byPurpose}) is true)`;
