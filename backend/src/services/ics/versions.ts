import { DAY } from '@porchlight/common/durations';
import type { EventContent, FileVersion, Revision } from '../../models/eventShapes';
import { Skip, type Component } from './components';
import { checksum, isFromPorchlight } from './identity';
import { fieldChecksums } from './mergeContent';
import { textOf } from './readDetails';
import { place, type Clocks } from './readTimes';
import { stampsOf } from './stamps';

/** With nothing else to go by, an event that moved further than this is next season's. */
const FURTHEST_MOVE = 180 * DAY;

/** A time that cannot be read only leaves less to compare by. */
function instantIn(event: Component, name: string, clocks: Clocks): number | undefined {
  try {
    const [stamp] = stampsOf(event, name);
    return stamp && place(stamp, clocks).instant;
  } catch (error) {
    if (error instanceof Skip) return undefined;
    throw error;
  }
}

const revisionOf = (event: Component, clocks: Clocks): Revision => ({
  sequence: Number(event.text('sequence').match(/^\d{1,15}/)?.[0] ?? 0),
  modifiedAt: instantIn(event, 'last-modified', clocks) ?? instantIn(event, 'dtstamp', clocks),
});

const checksumIfGiven = (text = ''): number | undefined =>
  text ? checksum(text.normalize().toLowerCase()) : undefined;

/** Without content, the version is a cancellation. */
export function readVersion(
  event: Component,
  overrides: Component[],
  clocks: Clocks,
  content?: EventContent,
): FileVersion {
  const own = revisionOf(event, clocks);
  const others = overrides.map(
    (other) => [String(instantIn(other, 'recurrence-id', clocks)), revisionOf(other, clocks)] as const,
  );
  const times = [own, ...others.map(([, revision]) => revision)].flatMap(
    ({ modifiedAt }) => modifiedAt ?? [],
  );
  return {
    sequence: own.sequence,
    modifiedAt: times.length > 0 ? Math.max(...times) : undefined,
    fields: content
      ? fieldChecksums(content)
      : { title: checksum(textOf(event, 'title')), place: checksum(textOf(event, 'place')) },
    overrides: others.length > 0 ? Object.fromEntries(others) : undefined,
    start: content?.start ?? instantIn(event, 'dtstart', clocks),
    repeats: !!event.text('rrule'),
    isCancelled: !content,
    isExport: isFromPorchlight(event),
    hasLastModified: !!event.text('last-modified'),
    producer: checksum(event.parent?.text('prodid').replace(/[\d.\s]/g, '') ?? ''),
    calendar: checksumIfGiven(event.parent?.text('x-wr-calname')),
    organizer: checksumIfGiven(event.text('organizer')),
  };
}

type Revisions = Revision & Pick<FileVersion, 'overrides'>;

/** As RFC 5546 orders them. A change to one occurrence raises only that occurrence's SEQUENCE. */
export function isOlder(one: Revisions, other: Revisions): boolean {
  if (one.sequence !== other.sequence) return one.sequence < other.sequence;
  const overrides = Object.entries(one.overrides ?? {});
  if (overrides.some(([name, { sequence }]) => sequence < (other.overrides?.[name]?.sequence ?? 0)))
    return true;
  return (one.modifiedAt ?? Infinity) < (other.modifiedAt ?? -Infinity);
}

/** Whether work done here at `time` came after a version. Files give whole seconds, so a tie goes to the work. */
export const predates = ({ modifiedAt }: Revision, time: number | null): boolean =>
  modifiedAt !== undefined && time !== null && modifiedAt <= time;

const share = (one: FileVersion, other: FileVersion, name: 'calendar' | 'organizer'): boolean =>
  one[name] !== undefined && one[name] === other[name];

/** Whether two versions with one UID are of one event. Some websites give every download the same UID. */
export function isSameEvent(one: FileVersion, other: FileVersion): boolean {
  if (one.isExport || other.isExport || one.start === undefined || other.start === undefined) return true;
  if (one.start === other.start) return true;
  const sameTitle = one.fields.title === other.fields.title;
  const isRevised = one.sequence !== other.sequence || (one.hasLastModified && other.hasLastModified);
  if (isRevised && (sameTitle || one.producer === other.producer || share(one, other, 'organizer')))
    return true;
  const isNear = (one.repeats && other.repeats) || Math.abs(one.start - other.start) < FURTHEST_MOVE;
  return isNear && (sameTitle || share(one, other, 'calendar'));
}

/** Whether two versions with one title and start, but different UIDs, are downloads of one event. */
export const isSameDownload = (one: FileVersion, other: FileVersion): boolean =>
  one.producer === other.producer &&
  one.calendar === other.calendar &&
  (one.calendar !== undefined || one.fields.place === other.fields.place);
