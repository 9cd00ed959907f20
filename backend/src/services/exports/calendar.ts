import type { Readable } from 'node:stream';
import type { Context } from '../../context';
import { importableFiles } from '../ics/exportCalendar';
import type { Viewer } from '../sessions';
import { startExport } from './startExport';
import type { ZipEntry } from './zip';

export async function* calendarEntries(context: Context, userId: string): AsyncGenerator<ZipEntry> {
  let number = 0;
  for await (const content of importableFiles(context, userId))
    yield { path: ++number === 1 ? 'calendar.ics' : `calendar-${number}.ics`, content };
}

export const exportCalendarInParts = (context: Context, viewer: Viewer): Promise<Readable> =>
  startExport(context, viewer, calendarEntries(context, viewer.id));

export async function measureCalendar(context: Context, viewer: Viewer): Promise<{ fitsOneFile: boolean }> {
  const files = importableFiles(context, viewer.id);
  await files.next();
  return { fitsOneFile: !!(await files.next()).done };
}
