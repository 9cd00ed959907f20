import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { Context } from '../../context';
import { listDeletions } from '../events/remove';
import { importableFiles } from '../ics/exportCalendar';
import type { Viewer } from '../sessions';
import { startExport, type ZipEntry } from './zip';

export async function* calendarEntries(context: Context, userId: string): AsyncGenerator<ZipEntry> {
  let number = 0;
  for await (const file of importableFiles(context, userId))
    yield {
      path: ++number === 1 ? 'calendar.ics' : `calendar-${number}.ics`,
      content: Readable.from(file, { objectMode: false }),
    };
}

async function* deletedEventsJson(context: Context, userId: string): AsyncGenerator<string> {
  let cursor: string | undefined;
  yield '[';
  do {
    const { items, nextCursor } = await listDeletions(context, userId, cursor);
    if (items.length > 0) yield (cursor ? ',' : '') + items.map((item) => `\n${JSON.stringify(item)}`).join();
    cursor = nextCursor ?? undefined;
  } while (cursor);
  yield '\n]\n';
}

export const deletedEventsEntry = (context: Context, userId: string): ZipEntry => ({
  path: 'recently-deleted-events.json',
  content: Readable.from(deletedEventsJson(context, userId), { objectMode: false }),
});

export const exportCalendarInParts = (context: Context, viewer: Viewer): Promise<Readable> =>
  startExport(context, viewer, calendarEntries(context, viewer.id));

async function fitsOneFile(context: Context, userId: string): Promise<boolean> {
  let count = 0;
  for await (const file of importableFiles(context, userId)) {
    if (++count > 1) return false;
    await finished(Readable.from(file).resume());
  }
  return true;
}

const measurements = new Map<string, Promise<boolean>>();

/** Writes the calendar and keeps none of it. A user's requests that overlap share one answer. */
export async function measureCalendar(context: Context, { id }: Viewer): Promise<{ fitsOneFile: boolean }> {
  const measurement = measurements.get(id) ?? fitsOneFile(context, id).finally(() => measurements.delete(id));
  measurements.set(id, measurement);
  return { fitsOneFile: await measurement };
}
