import type { CalendarImport } from '@porchlight/common/contracts/calendarFiles';
import type { Page } from '@porchlight/common/contracts/paging';
import { limits } from '@porchlight/common/limits';
import { and, desc, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { found } from '../../lib/errors';
import { AFTER_ALL, byTimeAndId, readCursor, toPage } from '../../lib/paging';
import type { Serializable } from '../../lib/serializable';
import { calendarFollows, calendarImports, eventSources, personalEvents } from '../../models/events';
import { handOverFollow } from '../events/followed';
import { changeCalendar } from '../events/store';
import type { Viewer } from '../sessions';

const importsBefore = prepared('imports_of_user', (db) =>
  db
    .select({
      id: calendarImports.id,
      name: calendarImports.name,
      createdAt: calendarImports.createdAt,
      eventCount: db.$count(personalEvents, eq(personalEvents.importId, calendarImports.id)),
    })
    .from(calendarImports)
    .where(
      and(
        eq(calendarImports.userId, sql.placeholder('userId')),
        notExists(
          db
            .select({ id: calendarFollows.id })
            .from(calendarFollows)
            .where(eq(calendarFollows.id, calendarImports.id)),
        ),
        sql`(${calendarImports.createdAt}, ${calendarImports.id}) < (${sql.placeholder('beforeAt')}, ${sql.placeholder('beforeId')})`,
      ),
    )
    .orderBy(desc(calendarImports.createdAt), desc(calendarImports.id))
    .limit(limits.pageSize + 1),
);

export async function listImports(
  { db }: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<Serializable<CalendarImport>>> {
  const [beforeAt, beforeId] = readCursor(byTimeAndId, cursor) ?? AFTER_ALL;
  const rows = await importsBefore(db).execute({ userId: viewer.id, beforeAt, beforeId });
  return toPage(rows, limits.pageSize, (row) => [row.createdAt, row.id]);
}

export function removeImport(context: Context, viewer: Viewer, importId: string): Promise<void> {
  return changeCalendar(context, viewer.id, async (tx) => {
    await handOverFollow(tx, viewer.id, importId);
    const uids = tx
      .select({ uid: personalEvents.uid })
      .from(personalEvents)
      .where(eq(personalEvents.importId, importId));
    await tx
      .delete(eventSources)
      .where(and(eq(eventSources.userId, viewer.id), inArray(eventSources.uid, uids)));
    const [removed] = await tx
      .delete(calendarImports)
      .where(and(eq(calendarImports.id, importId), eq(calendarImports.userId, viewer.id)))
      .returning({ id: calendarImports.id });
    found(removed);
  });
}
