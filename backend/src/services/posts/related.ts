import type { RelatedToPost } from '@porchlight/common/contracts/posts';
import { asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { jsonOf, prepared } from '../../database/sql';
import { memberships, profiles } from '../../models/groups';
import { attendance, pollOptions, polls } from '../../models/polls';
import { posts } from '../../models/posts';
import { membershipIn, readWithAccess } from '../access';
import { memberColumns, profileInUse } from '../authors';
import type { Viewer } from '../sessions';
import { isShown } from '../visibility';
import { previewJson } from './columns';

const shown = alias(posts, 'shown');

const positionOf = ({ date, createdAt, id }: typeof posts | typeof shown): SQL =>
  sql`(${date}, ${createdAt}, ${id})`;

const nearestPost = (side: SQL, order: typeof asc): SQL => sql`(
  select ${previewJson()} from ${posts}
  where ${posts.groupId} = ${shown.groupId} and ${posts.partOf} is null and ${isShown(posts.authorProfileId)}
    and ${positionOf(posts)} ${side} ${positionOf(shown)}
  order by ${order(posts.date)}, ${order(posts.createdAt)}, ${order(posts.id)} limit 1)`;

const attendees = sql`array(
  select ${jsonOf(memberColumns)} from ${polls}
  join ${pollOptions} on ${pollOptions.id} = ${polls.confirmedOptionId}
  join ${attendance} on ${attendance.pollId} = ${polls.id} and ${attendance.answer} = 'yes'
  join ${memberships} on ${memberships.groupId} = ${polls.groupId} and ${memberships.userId} = ${attendance.userId}
  join ${profiles} on ${profiles.id} = ${profileInUse}
  where ${polls.id} = ${shown.linkedEntryId} and ${shown.linkedEntryType} = 'meetup'
    and ${polls.groupId} = ${shown.groupId}
    and ${polls.state} = 'confirmed' and ${pollOptions.start} <= ${sql.placeholder('now')}
  order by ${profiles.nickname}, ${profiles.id})`;

const relatedTo = prepared('related_to_post', (db) =>
  db
    .select({
      groupId: shown.groupId,
      membership: membershipIn(shown.groupId),
      related: sql<RelatedToPost>`${jsonOf({
        attendees,
        previous: nearestPost(sql`<`, desc),
        next: nearestPost(sql`>`, asc),
      })}`,
    })
    .from(shown)
    .where(eq(shown.id, sql.placeholder('id'))),
);

/** What a post ends with. It is apart from the post, so that opening one does not wait for it. */
export const getRelated = async (context: Context, viewer: Viewer, id: string): Promise<RelatedToPost> =>
  (await readWithAccess(context, viewer, relatedTo, { id })).record.related;
