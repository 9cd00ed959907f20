import type { ImportReport } from '@porchlight/common/contracts/calendarFiles';
import { id } from '@porchlight/common/contracts/fields';
import { hashSecret } from '../../lib/secrets';
import type { EventContent, FileVersion } from '../../models/eventShapes';
import { readCalendars, Skip, type Component } from './components';
import { contentHash, occurrenceUid } from './identity';
import { needsShortening, textOf } from './readDetails';
import { readEvent } from './readEvent';
import { place, type Clocks } from './readTimes';
import { emptyReport, noteSkipped } from './report';
import { stampsOf } from './stamps';
import { readVersion } from './versions';
import { zoneReaderOf } from './zones';

export interface FileToRead {
  file: Buffer;
  zone: string;
  /** The title for an event that has none. */
  untitled: string;
}

export interface FileEvent {
  uid: string;
  /** Its UID here when an unrelated event already has the file's. */
  fallbackUid: string;
  /** Set when the file holds this occurrence without its series. */
  partOf?: { uid: string; name: number };
  /** Null when its UID can be trusted, as an invitation's can. */
  matchKey: string | null;
  title: string;
  version: FileVersion;
  /** A cancellation has neither. */
  hash: string | null;
  content?: EventContent;
  /** Only Porchlight's exports give these. */
  owner?: string;
  seriesId?: string;
}

export interface ReadFile {
  name: string;
  events: FileEvent[];
  /** The file has these, but nothing of them could be read. */
  unreadUids: string[];
  report: ImportReport;
}

const MAX_UID_LENGTH = 255;

const signatureOf = (event: Component): string =>
  JSON.stringify(
    ['summary', 'dtstart', 'dtend', 'location', 'rrule'].map((name) =>
      name === 'summary' || name === 'location'
        ? event.text(name).normalize()
        : event.text(name).replace(/\s/g, ''),
    ),
  );

function uidOf(event: Component): string {
  const uid = event.text('uid');
  return uid && uid.length <= MAX_UID_LENGTH && !uid.includes('\0')
    ? uid
    : hashSecret(uid || signatureOf(event));
}

const revisionOf = (event: Component): string =>
  event.text('sequence').padStart(12, '0') + event.text('last-modified');

/** Reads the VEVENTs that share a UID: revisions, overrides and, in careless feeds, different events. */
function readEventsOfUid(
  uid: string,
  sameUid: Component[],
  clocks: Clocks,
  untitled: string,
  report: ImportReport,
): FileEvent[] {
  sameUid.sort((a, b) => revisionOf(a).localeCompare(revisionOf(b)));
  const overrides = sameUid.filter((event) => event.text('recurrence-id'));
  const mains = sameUid.filter((event) => !event.text('recurrence-id'));
  const newest = mains.at(-1);
  const tied = mains.filter((main) => newest && revisionOf(main) === revisionOf(newest));
  const sharesUid = new Set(tied.map(signatureOf)).size > 1;

  return (newest ? mains : overrides).reverse().flatMap((event) => {
    const fallbackUid = hashSecret(uid + signatureOf(event));
    const own = event === newest ? overrides : [];
    let partOf: FileEvent['partOf'];

    function asFileEvent(content?: EventContent): FileEvent {
      const version = readVersion(event, own, clocks, content);
      const isInvitation = event.text('attendee') || event.parent?.is('method', 'REQUEST');
      return {
        uid: partOf ? occurrenceUid(uid, partOf.name) : sharesUid ? fallbackUid : uid,
        ...{ fallbackUid, partOf, version, content },
        matchKey:
          isInvitation || partOf || version.isExport ? null : `${version.start} ${version.fields.title}`,
        title: content?.title ?? (textOf(event, 'title') || untitled),
        hash: content ? contentHash(content) : null,
        owner: event.parent?.text('x-porchlight-owner').slice(0, MAX_UID_LENGTH) || undefined,
        seriesId: version.isExport ? id.safeParse(event.text('x-porchlight-series')).data : undefined,
      };
    }

    try {
      if (newest && event !== newest && !sharesUid) throw new Skip('duplicate');
      const [stamp] = stampsOf(event, 'recurrence-id');
      partOf = stamp && { uid, name: place(stamp, clocks).instant };
      const content = readEvent(event, own, clocks, untitled);
      if ([event, ...own].some(needsShortening)) report.shortened++;
      return asFileEvent(content);
    } catch (error) {
      const reason = error instanceof Skip ? error.reason : 'badDates';
      if (reason === 'cancelled') return asFileEvent();
      noteSkipped(report, reason, event.text('summary'));
      return [];
    }
  });
}

export function readFile({ file, zone, untitled }: FileToRead, report = emptyReport()): ReadFile {
  const calendars = readCalendars(file);
  const components = calendars.flatMap(({ children }) => children);
  const clocks = { zoneOf: zoneReaderOf(components, zone), floating: zone };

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
  const unreadUids: string[] = [];
  for (const [uid, sameUid] of byUid) {
    const read = readEventsOfUid(uid, sameUid, clocks, untitled, report);
    if (read.length === 0) unreadUids.push(uid);
    for (const event of read) {
      if (events.has(event.uid)) noteSkipped(report, 'duplicate', event.title);
      else events.set(event.uid, event);
    }
  }
  return { name: calendars[0]?.text('x-wr-calname') ?? '', events: [...events.values()], unreadUids, report };
}
