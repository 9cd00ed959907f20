import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { HttpError } from '../../lib/errors';
import { calendarFollows, calendarImports, personalEvents } from '../../models/events';
import type { StoredEvent } from '../../models/eventShapes';
import { posts } from '../../models/posts';

// A followed calendar's events are stored with the user's own, under the import that shares its id.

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

/** Someone who follows a calendar that they once imported sees each event once, unless they edited it or wrote about it. */
export async function supersedeImported(tx: Queries, userId: string): Promise<void> {
  const follows = await tx
    .select({ id: calendarFollows.id })
    .from(calendarFollows)
    .innerJoin(calendarImports, eq(calendarImports.id, calendarFollows.id))
    .where(eq(calendarImports.userId, userId));
  for (const { id } of follows) {
    await tx
      .update(personalEvents)
      .set({ supersededBy: id })
      .where(
        and(
          eq(personalEvents.userId, userId),
          isNotNull(personalEvents.importId),
          isNull(personalEvents.editedAt),
          isNotSuperseded,
          // As look-ups rather than joins, since the planner knows nothing yet of rows that were just added.
          sql`(select true from ${personalEvents} twin
            where twin.user_id = ${userId} and twin.uid = ${inFollow(id, '')} || ${personalEvents.uid})`,
          sql`(select true from ${posts} where ${posts.linkedEntryId} = ${personalEvents.id} limit 1) is null`,
        ),
      );
  }
}
