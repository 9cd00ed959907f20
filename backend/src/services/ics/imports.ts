import type { CalendarImport } from '@porchlight/common/contracts/calendarFiles';
import { id, instant } from '@porchlight/common/contracts/fields';
import type { Page } from '@porchlight/common/contracts/paging';
import { limits } from '@porchlight/common/limits';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { calendarImports, personalEvents } from '../../models/events';
import { changeCalendar } from '../events/store';
import type { Outgoing } from '../outgoing';
import { readCursor, toPage } from '../paging';
import { found } from '../refusal';
import type { Viewer } from '../sessions';

const importKey = z.tuple([instant.transform((at) => new Date(at).toISOString()), id]);

export async function listImports(
  { db }: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<Outgoing<CalendarImport>>> {
  const after = readCursor(importKey, cursor);
  const rows = await db
    .select({
      id: calendarImports.id,
      name: calendarImports.name,
      createdAt: calendarImports.createdAt,
      eventCount: db.$count(personalEvents, eq(personalEvents.importId, calendarImports.id)),
    })
    .from(calendarImports)
    .where(
      and(
        eq(calendarImports.userId, viewer.id),
        after && sql`(${calendarImports.createdAt}, ${calendarImports.id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(calendarImports.createdAt), desc(calendarImports.id))
    .limit(limits.pageSize + 1);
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
