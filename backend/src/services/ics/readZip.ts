import { buffer } from 'node:stream/consumers';
import { importLimits, MAX_IMPORT_BYTES } from '@porchlight/common/contracts/calendarFiles';
import { eventLimits } from '@porchlight/common/contracts/events';
import { fromBufferPromise, type Entry } from 'yauzl';
import { HttpError } from '../../lib/errors';
import { readFile, type FileEvent, type FileToRead, type ReadFile } from './readFile';
import { emptyReport, noteSkipped } from './report';
import { isOlder, isSameEvent } from './versions';

const MAX_UNZIPPED_BYTES = importLimits.unzippedMegabytes * 1024 * 1024;

export const isZip = (file: Buffer): boolean => file.toString('latin1', 0, 4) === 'PK\x03\x04';

/** macOS zips each file's attributes as "._name". */
const isCalendar = ({ fileName }: Entry): boolean =>
  /\.(ics|ical|icalendar)$/i.test(fileName) && !/(^|\/)\._/.test(fileName);

/** The library stops an entry that is larger than it claims. */
async function* calendarsIn(file: Buffer): AsyncGenerator<Buffer> {
  try {
    const zip = await fromBufferPromise(file);
    const entries: Entry[] = [];
    for await (const entry of zip.eachEntry()) if (isCalendar(entry)) entries.push(entry);
    const sizes = entries.map(({ uncompressedSize }) => uncompressedSize);
    if (sizes.length === 0) throw new HttpError(400, 'notACalendar');
    if (sizes.some((size) => size > MAX_IMPORT_BYTES))
      throw new HttpError(413, 'calendarTooLarge', { limit: importLimits.megabytes });
    if (sizes.reduce((sum, size) => sum + size) > MAX_UNZIPPED_BYTES)
      throw new HttpError(413, 'calendarTooLarge', { limit: importLimits.unzippedMegabytes });
    for (const entry of entries)
      if (entry.uncompressedSize > 0) yield buffer(await zip.openReadStreamPromise(entry));
  } catch (error) {
    // It is damaged, locked with a password, or packed in a rare way.
    throw error instanceof HttpError ? error : new HttpError(400, 'calendarZipped');
  }
}

/** The calendars in a zip as one. An event that is in several of them comes once, in its newest version. */
export async function readZip(input: FileToRead): Promise<ReadFile> {
  const report = emptyReport();
  const names = new Set<string>();
  const events = new Map<string, FileEvent>();
  let unreadUids: string[] = [];
  for await (const file of calendarsIn(input.file)) {
    const calendar = readFile({ ...input, file }, report);
    names.add(calendar.name);
    unreadUids = unreadUids.concat(calendar.unreadUids);
    for (const event of calendar.events) {
      const sameUid = events.get(event.uid);
      if (sameUid && !isSameEvent(sameUid.version, event.version)) event.uid = event.fallbackUid;
      const other = events.get(event.uid);
      if (other) noteSkipped(report, 'duplicate', event.title);
      if (!other || isOlder(other.version, event.version)) events.set(event.uid, event);
    }
    if (events.size > eventLimits.perUser)
      throw new HttpError(413, 'tooManyToImport', { limit: eventLimits.perUser });
  }
  const [name = ''] = names.size === 1 ? names : [];
  return { name, events: [...events.values()], unreadUids, report };
}
