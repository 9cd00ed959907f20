import { and, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { HttpError } from '../../lib/errors';
import { calendarFollows, calendarImports, personalEvents } from '../../models/events';
import type { StoredEvent } from '../../models/eventShapes';
import { posts } from '../../models/posts';
import { announceChange } from '../announce';
import { contentHash } from '../ics/identity';
import { loadSources } from '../ics/sources';
import { loadEvents } from './store';

// A followed calendar's events are stored with the user's own, under the import that shares its id.

const EVENTS_AT_ONCE = 200;

export interface FollowOfEvent {
  id: string;
  name: string;
}

/** A column for a query on `personalEvents`. */
export const followOfEvent: SQL<FollowOfEvent | null> = sql`case when personal_events.import_id is not null then (
  select json_build_object('id', id, 'name', name) from ${calendarFollows} join ${calendarImports} using (id)
  where id = personal_events.import_id) end`;

export const isNotSuperseded = isNull(personalEvents.supersededBy);

/** Keeps an event apart from the same one in an import or in another followed calendar. */
export const inFollow = (followId: string, key: string): string => `${followId} ${key}`;

export async function requireEditable(tx: Queries, { importId }: StoredEvent): Promise<void> {
  if (importId && (await tx.$count(calendarFollows, eq(calendarFollows.id, importId))))
    throw new HttpError(409, 'followedEvent');
}

async function stillAsImported(tx: Queries, userId: string, ids: string[]): Promise<string[]> {
  const events = await loadEvents(tx, userId, inArray(personalEvents.id, ids));
  const uids = events.map(({ uid }) => uid);
  const sources = await loadSources(tx, userId, 'uid', uids);
  return events.filter((event) => contentHash(event) === sources.get(event.uid)?.hash).map(({ id }) => id);
}

/** Someone who follows a calendar that they once imported sees each event once, unless they edited it or wrote about it. */
export async function supersedeImported(tx: Queries, userId: string): Promise<void> {
  const follows = await tx
    .select({ id: calendarFollows.id })
    .from(calendarFollows)
    .innerJoin(calendarImports, eq(calendarImports.id, calendarFollows.id))
    .where(eq(calendarImports.userId, userId));
  for (const { id } of follows) {
    const isCopy = and(
      eq(personalEvents.userId, userId),
      isNotNull(personalEvents.importId),
      isNotSuperseded,
      // As look-ups rather than joins, since the planner knows nothing yet of rows that were just added.
      sql`(select true from ${personalEvents} twin
        where twin.user_id = ${userId} and twin.uid = ${inFollow(id, '')} || ${personalEvents.uid})`,
      sql`(select true from ${posts} where ${posts.linkedEntryId} = ${personalEvents.id} limit 1) is null`,
    );
    const supersede = (which: SQL | undefined) =>
      tx.update(personalEvents).set({ supersededBy: id }).where(which);
    await supersede(and(isCopy, isNull(personalEvents.editedAt)));

    // Release 1.1.0 kept no edit times, so all of its events were given one. Their content tells.
    const others = (await tx.select({ id: personalEvents.id }).from(personalEvents).where(isCopy)).map(
      (event) => event.id,
    );
    while (others.length > 0) {
      const untouched = await stillAsImported(tx, userId, others.splice(0, EVENTS_AT_ONCE));
      await supersede(inArray(personalEvents.id, untouched));
    }
  }
}

/** Someone who follows a calendar's new address, and then drops the old, keeps their posts' links and hidden imports. */
export async function handOverFollow(tx: Queries, userId: string, followId: string): Promise<void> {
  const { rows } = await tx.execute<{ heirId: string; isSame: boolean; twins: string }>(sql`
    select heir.id as "heirId", 2 * count(twin.id) > count(*) as "isSame",
      json_agg(json_build_object('id', old.id, 'twinId', twin.id))::text as twins
    from ${calendarImports} heir join ${calendarFollows} using (id)
    join ${personalEvents} old on old.import_id = (select id from ${calendarFollows} where id = ${followId}::uuid)
    left join lateral (select id from ${personalEvents}
      where user_id = ${userId} and uid = replace(old.uid, ${followId}::text, heir.id::text) limit 1) twin on true
    where heir.user_id = ${userId} and heir.id <> old.import_id
    group by heir.id having count(twin.id) > 0 order by count(twin.id) desc limit 1`);
  if (!rows[0]) return;
  const { heirId, isSame, twins } = rows[0];
  // A partner's calendar shares a few invitations, but stands for none of the other imports.
  if (isSame)
    await tx
      .update(personalEvents)
      .set({ supersededBy: heirId })
      .where(eq(personalEvents.supersededBy, followId));
  const relinked = await tx
    .update(posts)
    .set({ linkedEntryId: sql`twin."twinId"` })
    .from(sql`json_to_recordset(${twins}) as twin (id uuid, "twinId" uuid)`)
    .where(
      and(
        eq(posts.linkedEntryId, sql`twin.id`),
        eq(posts.linkedEntryType, 'personal'),
        isNotNull(sql`twin."twinId"`),
      ),
    )
    .returning({ groupId: posts.groupId });
  for (const groupId of new Set(relinked.map((post) => post.groupId)))
    await announceChange(tx, { groupId }, 'posts');
}
