import type { CalendarImport } from '@porchlight/common/contracts/calendarFiles';
import { id, instant } from '@porchlight/common/contracts/fields';
import type { Page } from '@porchlight/common/contracts/paging';
import { limits } from '@porchlight/common/limits';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import { calendarImports, personalEvents } from '../../models/events';
import { changeCalendar } from '../events/store';
import type { Outgoing } from '../outgoing';
import { readCursor, toPage } from '../paging';
import { found } from '../refusal';
import type { Viewer } from '../sessions';

const importKey = z.tuple([instant.transform((at) => new Date(at).toISOString()), id]);

const importsBefore = prepared((db) =>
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
        sql`(${calendarImports.createdAt}, ${calendarImports.id}) < (${sql.placeholder('beforeAt')}, ${sql.placeholder('beforeId')})`,
      ),
    )
    .orderBy(desc(calendarImports.createdAt), desc(calendarImports.id))
    .limit(limits.pageSize + 1)
    .prepare('imports_of_user'),
);

export async function listImports(
  { db }: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<Outgoing<CalendarImport>>> {
  const [beforeAt, beforeId] = readCursor(importKey, cursor) ?? ['infinity', viewer.id];
  const rows = await importsBefore(db).execute({ userId: viewer.id, beforeAt, beforeId });
  return toPage(rows, limits.pageSize, (row) => [row.createdAt, row.id]);
}

export function removeImport(context: Context, viewer: Viewer, importId: string): Promise<void> {
  return changeCalendar(context, viewer.id, async (tx) => {
    const [removed] = await tx
      .delete(calendarImports)
      .where(and(eq(calendarImports.id, importId), eq(calendarImports.userId, viewer.id)))
      .returning({ id: calendarImports.id });
    found(removed);
  });
}
