import { setImmediate } from 'node:timers/promises';
import type { ImportReport } from '@porchlight/common/contracts/calendarFiles';
import { DAY, later } from '@porchlight/common/durations';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { eventDeletions, eventSources, personalEvents } from '../../models/events';
import type { Deletion, StoredEvent } from '../../models/eventShapes';
import { locate, type Located } from '../events/locate';
import { loadEvents, saveEvents } from '../events/store';
import { relink, storyLinksOf } from '../events/storyLinks';
import { found, Refusal } from '../refusal';
import { occurrenceAt, slotNamed } from '../repeats/occurrences';
import { momentOf } from '../repeats/wallClock';
import { isMeetupUid, occurrenceUid, ownerMark } from './identity';
import { slotInVersion } from './mergeContent';
import type { FileEvent } from './readFile';
import {
  isOutdated,
  lastEditOf,
  reconcileEvent,
  reconcileOccurrence,
  type Decision,
  type Match,
} from './reconcile';
import { noteOutcome } from './report';
import { findSources, loadSources, saveSources, type Source } from './sources';
import { isOlder, predates } from './versions';

export interface Merge {
  tx: Queries;
  userId: string;
  importId: string;
  now: Date;
  report: ImportReport;
  /** Whether each meetup of the user's groups is still on, by its UID. */
  meetups: Map<string, boolean>;
  /** The UIDs here of all events that the file stands for. */
  fileUids: Set<string>;
  /** The imports that those came from. */
  earlierImports: Set<string>;
}

type Replacement = [old: StoredEvent, next: StoredEvent];

const seriesIdOf = ({ familyId, id }: StoredEvent): string => familyId ?? id;

/** Posts follow their occurrence to the newer version. */
async function carryLinks({ tx, userId }: Merge, replacements: Replacement[]): Promise<void> {
  if (replacements.length === 0) return;
  const links = await storyLinksOf(
    tx,
    userId,
    replacements.map(([old]) => old.id),
  );
  for (const [old, event] of replacements) {
    for (const link of links.filter(({ eventId }) => eventId === old.id)) {
      const fromSlot = slotNamed(old, Date.parse(link.occurrenceStart ?? ''));
      const slot = fromSlot === undefined ? undefined : slotInVersion(old, event, fromSlot);
      if (slot !== undefined) await relink(tx, link, { event, slot });
    }
  }
}

/** A series takes the place of its occurrences that came alone before it. */
async function absorbedOccurrences({ tx, userId }: Merge, saved: StoredEvent[]): Promise<Replacement[]> {
  const seriesByUid = new Map(
    saved.flatMap((series) =>
      series.exceptions.map(
        ({ slot }) => [occurrenceUid(series.uid, occurrenceAt(series, slot).name), series] as const,
      ),
    ),
  );
  if (seriesByUid.size === 0) return [];
  const strays = await loadEvents(tx, userId, inArray(personalEvents.uid, [...seriesByUid.keys()]));
  return strays.map((stray) => [stray, found(seriesByUid.get(stray.uid))]);
}

/** The events that these sources stand for, each with the other parts of its series. */
async function loadParts(
  { tx, userId }: Merge,
  sources: Pick<Source, 'uid' | 'seriesId'>[],
): Promise<Map<string, StoredEvent>> {
  const named = await loadEvents(
    tx,
    userId,
    inArray(
      personalEvents.uid,
      sources.map(({ uid }) => uid),
    ),
  );
  const present = new Set(named.map(({ uid }) => uid));
  const families = [
    ...named.flatMap(({ familyId }) => familyId ?? []),
    ...sources.flatMap(({ uid, seriesId }) => (seriesId && !present.has(uid) ? seriesId : [])),
  ];
  const others =
    families.length > 0 ? await loadEvents(tx, userId, inArray(personalEvents.familyId, families)) : [];
  return new Map([...named, ...others].sort((a, b) => a.start - b.start).map((event) => [event.id, event]));
}

/** Follows edits made here, which may have moved the occurrence or split it off. */
async function findOccurrence(series: StoredEvent[], name: number): Promise<Located | undefined> {
  const load = async (id: string): Promise<StoredEvent[]> => series.filter((part) => part.id === id);
  for (const { id } of series) {
    try {
      return await locate(load, id, momentOf(name));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return undefined;
}

/** Nothing when the occurrence has no place in `series`, and so stands as an event of its own. */
async function joinSeries(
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

/** A meetup lives in its group. Only someone outside it takes it as an event of their own. */
function skipMeetup({ meetups }: Merge, { uid }: FileEvent, isMine: boolean): Decision | undefined {
  if (!meetups.has(uid) && !(isMine && isMeetupUid(uid))) return undefined;
  return { outcome: meetups.get(uid) ? 'ownMeetup' : 'cancelled' };
}

/** An export never takes the place of what the event's own calendar last said. */
function nextSource(
  { now }: Merge,
  source: Source,
  { hash, matchKey, version }: FileEvent,
  event?: StoredEvent,
): Source {
  const seriesId = event ? seriesIdOf(event) : source.seriesId;
  const isCopy =
    version.isExport && source.version && !source.version.isExport && !source.version.isCancelled;
  return isCopy
    ? { ...source, seriesId }
    : { ...source, seriesId, hash, matchKey, version, importedAt: now.getTime() };
}

/** What a file cancels can be brought back, like what the user deletes. */
async function keepDeletions(tx: Queries, deletions: Deletion[], now: Date): Promise<void> {
  if (deletions.length === 0) return;
  const term = { deletedAt: now, expiresAt: later(now, 30 * DAY) };
  await tx
    .insert(eventDeletions)
    .values(deletions.map((deletion) => ({ userId: deletion.before.userId, deletion, ...term })));
}

/** Brings a batch of a file's events into the calendar. */
export async function mergeEvents(merge: Merge, batch: FileEvent[]): Promise<void> {
  const { tx, userId, importId, fileUids } = merge;
  const myMark = ownerMark(userId);
  const sources = await findSources(tx, userId, batch, fileUids);
  for (const [{ owner, seriesId = null }, source] of sources)
    if (owner === myMark) source.seriesId ??= seriesId;
  const seriesUids = batch.flatMap(({ partOf }) => partOf?.uid ?? []);
  const seriesSources =
    seriesUids.length > 0 ? await loadSources(tx, userId, inArray(eventSources.uid, seriesUids)) : undefined;
  const seriesNamed = (uid: string): Pick<Source, 'uid' | 'seriesId'> =>
    seriesSources?.get(uid) ?? { uid, seriesId: null };
  const events = await loadParts(merge, [...sources.values(), ...seriesUids.map(seriesNamed)]);

  function partsOf({ uid, seriesId }: Pick<Source, 'uid' | 'seriesId'>): StoredEvent[] {
    const all = [...events.values()];
    const named = all.find((event) => event.uid === uid);
    return all.filter((event) => seriesIdOf(event) === (named ? seriesIdOf(named) : seriesId));
  }

  const saved = new Map<string, StoredEvent>();
  const changedSources = new Map<string, Source>();
  const updated: Replacement[] = [];
  const replaced: Replacement[] = [];
  const deletions: Deletion[] = [];

  for (const [incoming, source] of sources) {
    const { partOf } = incoming;
    // Parts that this import has just restored do not count as a series that was here.
    const parts = partsOf(source).filter((part) => part.importId !== importId || part.uid === source.uid);
    const match = { incoming, source, parts };
    const series = partOf ? partsOf(seriesNamed(partOf.uid)).filter(({ recurrence }) => recurrence) : [];
    const decision =
      skipMeetup(merge, incoming, incoming.owner === myMark) ??
      (partOf && (await joinSeries(match, partOf.name, series, seriesSources?.get(partOf.uid)))) ??
      reconcileEvent(match, fileUids, importId);

    noteOutcome(merge.report, decision.outcome, decision.title ?? incoming.title);
    for (const part of parts) if (part.importId) merge.earlierImports.add(part.importId);
    const [first] = decision.saved ?? [];
    for (const event of decision.saved ?? []) {
      const old = events.get(event.id);
      if (old && series.length === 0) updated.push([old, event]);
      events.set(event.id, event);
      saved.set(event.id, event);
    }
    for (const old of decision.replaced ?? []) replaced.push([old, found(first)]);
    if (decision.deletion) deletions.push(decision.deletion);
    const next =
      decision.remember &&
      nextSource(
        merge,
        source,
        decision.remember,
        series.length > 0 && first?.uid !== source.uid ? undefined : (first ?? parts[0]),
      );
    // A feed stamps each download anew, which alone is not worth a write.
    if (
      next &&
      (decision.outcome !== 'unchanged' ||
        next.hash !== source.hash ||
        next.version?.sequence !== source.version?.sequence)
    )
      changedSources.set(next.uid, next);
    if (parts.length + series.length > 1 || series[0]?.exceptions.length) await setImmediate();
  }

  replaced.push(...(await absorbedOccurrences(merge, [...saved.values()])));
  const gone = [
    ...replaced.map(([old]) => old),
    ...deletions.flatMap(({ scope, before, otherParts = [] }) =>
      scope === 'all' ? [before, ...otherParts] : [],
    ),
  ];
  await saveEvents(tx, [...saved.values()]);
  await carryLinks(merge, [...updated, ...replaced]);
  if (gone.length > 0)
    await tx.delete(personalEvents).where(
      and(
        eq(personalEvents.userId, userId),
        inArray(
          personalEvents.id,
          gone.map(({ id }) => id),
        ),
      ),
    );
  await keepDeletions(tx, deletions, merge.now);
  await saveSources(tx, [...changedSources.values()]);
}
