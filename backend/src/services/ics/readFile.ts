import type { ImportReport } from '@porchlight/common/contracts/calendarFiles';
import type { EventContent } from '../../models/eventShapes';
import { fingerprint } from '../secrets';
import { readCalendars, Skip, type Component } from './components';
import { contentHash, occurrenceUid } from './identity';
import { needsShortening } from './readDetails';
import { readEvent } from './readEvent';
import { place, type Clocks } from './readTimes';
import { emptyReport, noteSkipped } from './report';
import { stampsOf } from './stamps';
import { zoneReaderOf } from './zones';

export interface FileToRead {
  file: Buffer;
  zone: string;
  /** The title for an event that has none. */
  untitled: string;
}

export interface NameInFile {
  uid: string;
  /** Set when the file holds this occurrence without its series. */
  partOf?: { uid: string; name: number };
}

export interface FileEvent extends NameInFile {
  hash: string;
  content: EventContent;
}

export interface ReadFile {
  name: string;
  events: FileEvent[];
  cancelled: NameInFile[];
  report: ImportReport;
}

const LONGEST_UID = 255;

const sketchOf = (event: Component): string =>
  JSON.stringify(
    ['summary', 'dtstart', 'dtend', 'location', 'rrule'].map((name) => event.text(name).normalize()),
  );

function uidOf(event: Component): string {
  const uid = event.text('uid');
  return uid && uid.length <= LONGEST_UID && !uid.includes('\0') ? uid : fingerprint(uid || sketchOf(event));
}

const revisionOf = (event: Component): string =>
  event.text('sequence').padStart(12, '0') + event.text('last-modified');

/** Reads the VEVENTs that share a UID: revisions, overrides and, in careless feeds, different events. */
function readNamesakes(
  uid: string,
  namesakes: Component[],
  clocks: Clocks,
  untitled: string,
  { report, cancelled }: Pick<ReadFile, 'report' | 'cancelled'>,
): FileEvent[] {
  namesakes.sort((a, b) => revisionOf(a).localeCompare(revisionOf(b)));
  const overrides = namesakes.filter((event) => event.text('recurrence-id'));
  const mains = namesakes.filter((event) => !event.text('recurrence-id'));
  const newest = mains.at(-1);
  const rivals = mains.filter((main) => newest && revisionOf(main) === revisionOf(newest));
  const sharesUid = new Set(rivals.map(sketchOf)).size > 1;

  return (newest ? mains : overrides).reverse().flatMap((event) => {
    let name: NameInFile = { uid: sharesUid ? fingerprint(uid + sketchOf(event)) : uid };
    try {
      if (newest && event !== newest && !sharesUid) throw new Skip('duplicate');
      const [stamp] = stampsOf(event, 'recurrence-id');
      const partOf = stamp && { uid, name: place(stamp, clocks).instant };
      if (partOf) name = { uid: occurrenceUid(uid, partOf.name), partOf };
      const own = event === newest ? overrides : [];
      const content = readEvent(event, own, clocks, untitled);
      if ([event, ...own].some(needsShortening)) report.shortened++;
      return { ...name, hash: contentHash(content), content };
    } catch (error) {
      const reason = error instanceof Skip ? error.reason : 'badDates';
      if (reason === 'cancelled') cancelled.push(name);
      noteSkipped(report, reason, event.text('summary'));
      return [];
    }
  });
}

export function readFile({ file, zone, untitled }: FileToRead): ReadFile {
  const calendars = readCalendars(file);
  const components = calendars.flatMap(({ children }) => children);
  const clocks = { zoneOf: zoneReaderOf(components, zone), floating: zone };
  const report = emptyReport();
  const cancelled: NameInFile[] = [];

  const byUid = new Map<string, Component[]>();
  for (const component of components) {
    if (component.name === 'VEVENT') {
      const uid = uidOf(component);
      if (!byUid.get(uid)?.push(component)) byUid.set(uid, [component]);
    } else if (component.name !== 'VTIMEZONE') {
      noteSkipped(report, 'notAnEvent', component.text('summary'));
    }
  }

  const events = new Map<string, FileEvent>();
  for (const [uid, namesakes] of byUid) {
    for (const event of readNamesakes(uid, namesakes, clocks, untitled, { report, cancelled })) {
      if (events.has(event.uid)) noteSkipped(report, 'duplicate', event.content.title);
      else events.set(event.uid, event);
    }
  }
  return { name: calendars[0]?.text('x-wr-calname') ?? '', events: [...events.values()], cancelled, report };
}
