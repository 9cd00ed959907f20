import { HttpError } from '../../lib/errors';
import type { Deletion, EventContent, StoredEvent } from '../../models/eventShapes';
import { changesFrom, withException } from '../events/details';
import { locate, type Located } from '../events/locate';
import { freshEvent } from '../events/store';
import { currentAt, recurrenceOf } from '../repeats/occurrences';
import { readRule, writeRule } from '../repeats/ruleText';
import { momentOf } from '../repeats/wallClock';
import { checksum, contentHash } from './identity';
import { differsOnlyInDetails, fieldChecksums, mergeContent } from './mergeContent';
import type { FileEvent } from './readFile';
import type { Outcome } from './report';
import type { Source } from './sources';
import { isOlder, predates } from './versions';

/** An event in a file, beside what the calendar has of it. */
export interface Match {
  incoming: FileEvent;
  source: Source;
  /** The event, or what is left of its series after splits and deletions. */
  parts: StoredEvent[];
}

export interface Decision {
  outcome: Outcome;
  /** What the user knows the event as, if not by the file's title. */
  title?: string;
  saved?: StoredEvent[];
  /** Events whose place the first of `saved` takes. */
  replaced?: StoredEvent[];
  deletion?: Deletion;
  /** What to remember of the file's version, if anything. */
  remember?: FileEvent;
}

const lastEditOf = (parts: StoredEvent[]): number =>
  Math.max(0, ...parts.map(({ editedAt }) => editedAt ?? 0));

/** An export is only a copy of what was here at its time, so anything since outranks it. */
function isOutdated({ incoming: { version }, source, parts }: Match): boolean {
  if (version.isExport && predates(version, lastEditOf(parts))) return true;
  if (version.isExport && !source.version?.isExport) return predates(version, source.importedAt);
  return !!source.version && isOlder(version, source.version);
}

function cancel(match: Match): Decision {
  const { incoming, parts } = match;
  const [before, ...otherParts] = parts;
  if (isOutdated(match)) return { outcome: before ? 'outdated' : 'cancelled', title: before?.title };
  if (!before) return { outcome: 'cancelled', remember: incoming };
  if (!before.importId) return { outcome: 'cancelled' };
  const deletion: Deletion = { scope: 'all', slot: recurrenceOf(before).first, before, otherParts };
  return { outcome: 'removed', title: before.title, deletion, remember: incoming };
}

function add(match: Match, content: EventContent, importId: string): Decision {
  const { incoming, source } = match;
  if (source.version?.isCancelled && isOutdated(match)) return { outcome: 'cancelled' };
  const familyId = (content.recurrence && (incoming.seriesId ?? source.seriesId)) ?? null;
  const event = { ...freshEvent(content, source.userId), uid: source.uid, importId, familyId };
  return { outcome: source.seriesId ? 'restored' : 'added', saved: [event], remember: incoming };
}

/** Release 1.1.0 stored Google's birthdays without their month. That was no edit, so the file's rule mends it. */
function mendBirthday(part: StoredEvent, { recurrence: right }: EventContent): StoredEvent[] {
  const { recurrence: stored } = part;
  if (!stored || !right) return [];
  const { BYMONTH, ...rest } = readRule(right.rule);
  if (!BYMONTH || rest.FREQ !== 'YEARLY' || !rest.BYMONTHDAY || writeRule(rest) !== stored.rule) return [];
  // A count ran out twelve times too soon.
  const isAsCounted = stored.count !== null && stored.count === right.count && stored.first === right.first;
  return [
    { ...part, recurrence: isAsCounted ? right : { ...stored, rule: right.rule, count: null }, moves: [] },
  ];
}

/** `splitHere` are the parts that the file does not have. */
function update(match: Match, content: EventContent, splitHere: StoredEvent[]): Decision {
  const { incoming, source, parts } = match;
  const old = parts.find(({ uid }) => uid === source.uid);
  const mine = old ? [old, ...splitHere] : splitHere;
  const kept: Decision = { outcome: 'outdated', title: mine[0]?.title };
  const remember = isOutdated(match) ? undefined : incoming;
  if (source.hash === incoming.hash || (old && contentHash(old) === incoming.hash))
    return { outcome: 'unchanged', remember };
  // A part that was deleted stays so while the rest of its series is here.
  if (!remember || (!old && incoming.version.isExport)) return kept;

  const updatedTo = (saved: StoredEvent[]): Decision =>
    saved.length > 0
      ? { outcome: 'updated', title: saved[0]?.title, saved, remember }
      : { ...kept, remember };
  const base = source.version?.fields;
  const mineIsNewer = predates(incoming.version, lastEditOf(mine));
  if (base && ((old && splitHere.length === 0) || differsOnlyInDetails(base, incoming.version.fields))) {
    const saved = mine.flatMap((part) => {
      const merged = mergeContent(part, content, base, mineIsNewer);
      const isMoved = fieldChecksums(merged).schedule !== fieldChecksums(part).schedule;
      return contentHash(merged) === contentHash(part)
        ? []
        : { ...part, ...merged, moves: isMoved ? [] : part.moves };
    });
    return updatedTo(saved);
  }

  // The two cannot be merged, so the newer is taken whole.
  const [first] = mine;
  const isUntouched = old && contentHash(old) === source.hash;
  if (!first || (mineIsNewer && !isUntouched))
    return updatedTo(mine.flatMap((part) => mendBirthday(part, content)));
  const whole = { ...first, ...content, uid: source.uid, moves: [] };
  return { outcome: 'updated', saved: [whole], replaced: mine.slice(1), remember };
}

/** What a file's version of an event does to the calendar. */
export function reconcileEvent(match: Match, fileUids: Set<string>, importId: string): Decision {
  const { content } = match.incoming;
  if (!content) return cancel(match);
  if (match.parts.length === 0) return add(match, content, importId);
  return update(
    match,
    content,
    match.parts.filter(({ uid }) => !fileUids.has(uid)),
  );
}

/** The same for an occurrence that comes without its series, when the calendar has that. */
function reconcileOccurrence(
  { incoming, source }: Match,
  { event, slot }: Located,
  seriesSource?: Source,
): Decision {
  const current = currentAt(event, slot).changes ?? {};
  const title = current.title ?? event.title;
  const { content, version } = incoming;
  // An older file of the whole series must not undo this, while one from the same second may follow it.
  const editedAt = Math.max(event.editedAt ?? 0, (version.modifiedAt ?? 1) - 1);

  if (!content) {
    if (!event.importId) return { outcome: 'cancelled' };
    const before = { ...event, exceptions: event.exceptions.filter((exception) => exception.slot === slot) };
    const saved = [withException({ ...event, editedAt }, slot, null)];
    return {
      outcome: 'removed',
      title,
      saved,
      deletion: { scope: 'this', slot, before },
      remember: incoming,
    };
  }

  const changes = changesFrom(event, slot, content);
  const remember = {
    ...incoming,
    version: { ...version, fields: { ...version.fields, changes: checksum(changes) } },
  };
  if (source.hash === incoming.hash || checksum(changes) === checksum(current))
    return { outcome: 'unchanged', remember };
  const fromFiles = [checksum({}), source.version?.fields.changes, seriesSource?.version?.fields[slot]];
  if (!fromFiles.includes(checksum(current)) && predates(version, event.editedAt))
    return { outcome: 'outdated', title, remember };
  return { outcome: 'updated', saved: [withException({ ...event, editedAt }, slot, changes)], remember };
}

/** Follows edits made here, which may have moved the occurrence or split it off. */
async function findOccurrence(series: StoredEvent[], name: number): Promise<Located | undefined> {
  const load = async (id: string): Promise<StoredEvent[]> => series.filter((part) => part.id === id);
  for (const { id } of series) {
    try {
      return await locate(load, id, momentOf(name));
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
    }
  }
  return undefined;
}

/** Nothing when the occurrence has no place in `series`, and so stands as an event of its own. */
export async function joinSeries(
  match: Match,
  name: number,
  series: StoredEvent[],
  seriesSource?: Source,
): Promise<Decision | undefined> {
  const { incoming, source } = match;
  const known = seriesSource?.version;
  if (match.parts.length > 0 || (series.length === 0 && !known?.isCancelled)) return undefined;
  if (
    isOutdated(match) ||
    (known && isOlder(incoming.version, known.overrides?.[name] ?? { sequence: known.sequence }))
  )
    return { outcome: series.length > 0 ? 'outdated' : 'cancelled' };
  const located = await findOccurrence(series, name);
  if (located) return reconcileOccurrence(match, located, seriesSource);
  const wasDeletedSince =
    incoming.content && (source.hash === incoming.hash || predates(incoming.version, lastEditOf(series)));
  return wasDeletedSince ? { outcome: 'outdated' } : undefined;
}
