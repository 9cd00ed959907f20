import type { ImportReport } from '@porchlight/common/contracts/calendarFiles';
import { eventLimits } from '@porchlight/common/contracts/events';
import { DAY, later } from '@porchlight/common/durations';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { found } from '../../lib/errors';
import { createPause } from '../../lib/timing';
import { eventDeletions, personalEvents } from '../../models/events';
import type { Deletion, StoredEvent } from '../../models/eventShapes';
import { postLinksOf, relink } from '../events/postLinks';
import { seriesIdOf } from '../events/series';
import { loadEvents, saveEvents } from '../events/store';
import { occurrenceAt, slotNamed } from '../repeats/occurrences';
import { isMeetupUid, occurrenceUid, ownerMark } from './identity';
import { slotInVersion } from './mergeContent';
import type { FileEvent } from './readFile';
import { joinSeries, type Decision, type Match } from './reconcile';
import { noteOutcome } from './report';
import { findSources, loadSources, saveSources, type Source } from './sources';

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
  /** Decides what the file's version of an event does. */
  reconcile(match: Match, fileUids: Set<string>, importId: string): Decision;
}

type Replacement = [old: StoredEvent, next: StoredEvent];

type SourceKey = Pick<Source, 'uid' | 'seriesId'>;

/** Posts follow their occurrence to the newer version. */
async function carryLinks({ tx, userId }: Merge, replacements: Replacement[]): Promise<void> {
  if (replacements.length === 0) return;
  const links = await postLinksOf(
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
  const detached = await loadEvents(tx, userId, inArray(personalEvents.uid, [...seriesByUid.keys()]));
  return detached.map((detachedEvent) => [detachedEvent, found(seriesByUid.get(detachedEvent.uid))]);
}

/** The events that these sources stand for, each with the other parts of its series. */
async function loadParts({ tx, userId }: Merge, sources: SourceKey[]): Promise<Map<string, StoredEvent>> {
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
    families.length > 0
      ? await loadEvents(
          tx,
          userId,
          sql`(${inArray(personalEvents.familyId, families)} or ${inArray(personalEvents.id, families)})`,
        )
      : [];
  return new Map([...named, ...others].sort((a, b) => a.start - b.start).map((event) => [event.id, event]));
}

function partsOf(events: Map<string, StoredEvent>, { uid, seriesId }: SourceKey): StoredEvent[] {
  const all = [...events.values()];
  const named = all.find((event) => event.uid === uid);
  return all.filter((event) => seriesIdOf(event) === (named ? seriesIdOf(named) : seriesId));
}

/** A meetup lives in its group. Only someone outside it takes it as an event of their own. */
function skipMeetup({ meetups }: Merge, { uid }: FileEvent, isMine: boolean): Decision | undefined {
  if (!meetups.has(uid) && !(isMine && isMeetupUid(uid))) return undefined;
  return { outcome: meetups.get(uid) ? 'ownMeetup' : 'cancelled' };
}

/** What to store of the file's version of an event, unless that adds nothing. */
function nextSource(
  { source, parts }: Match,
  { outcome, remember, saved = [] }: Decision,
  now: Date,
): Source | undefined {
  if (!remember) return undefined;
  const { hash, matchKey, version } = remember;
  const known = source.version;
  // A feed stamps each download anew.
  const isSameRevision =
    version.sequence === known?.sequence &&
    (!version.hasLastModified || version.modifiedAt === known.modifiedAt);
  if (outcome === 'unchanged' && hash === source.hash && isSameRevision) return undefined;

  const event = saved.find(({ uid }) => uid === source.uid) ?? parts[0];
  const seriesId = event ? seriesIdOf(event) : source.seriesId;
  // An export never takes the place of what the event's own calendar last said.
  if (version.isExport && known && !known.isExport && !known.isCancelled) return { ...source, seriesId };
  return { ...source, seriesId, hash, matchKey, version, importedAt: now.getTime() };
}

/** What a file cancels can be brought back, like what the user deletes. */
async function keepDeletions(tx: Queries, deletions: Deletion[], now: Date): Promise<void> {
  if (deletions.length === 0) return;
  const term = { deletedAt: now, expiresAt: later(now, eventLimits.deletedDays * DAY) };
  await tx
    .insert(eventDeletions)
    .values(deletions.map((deletion) => ({ userId: deletion.before.userId, deletion, ...term })));
}

/** Stores what was decided. `before` holds the events as they were. */
async function saveDecisions(
  merge: Merge,
  decisions: Map<Match, Decision>,
  before: Map<string, StoredEvent>,
): Promise<void> {
  const { tx, userId, now } = merge;
  const saved = new Map<string, StoredEvent>();
  const relinked: Replacement[] = [];
  const replaced: Replacement[] = [];
  for (const [{ source }, decision] of decisions) {
    for (const event of decision.saved ?? []) {
      saved.set(event.id, event);
      // Posts about a restored event still hold the id that it had.
      const old = before.get(event.id) ?? (source.seriesId && { ...event, id: source.seriesId });
      if (old) relinked.push([old, event]);
    }
    for (const old of decision.replaced ?? []) replaced.push([old, found(decision.saved?.[0])]);
  }
  replaced.push(...(await absorbedOccurrences(merge, [...saved.values()])));
  const deletions = [...decisions.values()].flatMap(({ deletion }) => deletion ?? []);
  const goneIds = [
    ...replaced.map(([old]) => old),
    ...deletions.flatMap((deletion) =>
      deletion.scope === 'all' ? [deletion.before, ...(deletion.otherParts ?? [])] : [],
    ),
  ].map(({ id }) => id);

  await saveEvents(tx, [...saved.values()]);
  await carryLinks(merge, [...relinked, ...replaced]);
  if (goneIds.length > 0)
    await tx
      .delete(personalEvents)
      .where(and(eq(personalEvents.userId, userId), inArray(personalEvents.id, goneIds)));
  await keepDeletions(tx, deletions, now);
  await saveSources(
    tx,
    [...decisions].flatMap(([match, decision]) => nextSource(match, decision, now) ?? []),
  );
}

/** Brings a batch of a file's events into the calendar. */
export async function mergeEvents(merge: Merge, batch: FileEvent[]): Promise<void> {
  const { tx, userId, importId, fileUids } = merge;
  const myMark = ownerMark(userId);
  const sources = await findSources(tx, userId, batch, fileUids);
  for (const [{ owner, seriesId = null }, source] of sources)
    if (owner === myMark) source.seriesId ??= seriesId;
  const seriesUids = batch.flatMap(({ partOf }) => partOf?.uid ?? []);
  const seriesSources = await loadSources(tx, userId, 'uid', seriesUids);
  const seriesNamed = (uid: string): SourceKey => seriesSources.get(uid) ?? { uid, seriesId: null };
  const before = await loadParts(merge, [...sources.values(), ...seriesUids.map(seriesNamed)]);

  const pause = createPause();
  const events = new Map(before);
  const decisions = new Map<Match, Decision>();
  for (const [incoming, source] of sources) {
    const { partOf } = incoming;
    // Parts that this import has just restored do not count as a series that was here.
    const parts = partsOf(events, source).filter(
      (part) => part.importId !== importId || part.uid === source.uid,
    );
    const match = { incoming, source, parts };
    const series = partOf
      ? partsOf(events, seriesNamed(partOf.uid)).filter(({ recurrence }) => recurrence)
      : [];
    const decision =
      skipMeetup(merge, incoming, incoming.owner === myMark) ??
      (partOf && (await joinSeries(match, partOf.name, series, seriesSources.get(partOf.uid)))) ??
      merge.reconcile(match, fileUids, importId);

    decisions.set(match, decision);
    noteOutcome(merge.report, decision.outcome, decision.title ?? incoming.title);
    for (const event of decision.saved ?? []) events.set(event.id, event);
    for (const part of parts) if (part.importId) merge.earlierImports.add(part.importId);
    // Comparing a series with thousands of exceptions takes a while.
    await pause();
  }
  await saveDecisions(merge, decisions, before);
}
