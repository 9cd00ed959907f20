import { isDeepStrictEqual } from 'node:util';
import type { ImportReport } from '@porchlight/common/contracts/calendarFiles';
import { eq, inArray } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { personalEvents } from '../../models/events';
import type { StoredEvent } from '../../models/eventShapes';
import { changesFrom, withException } from '../events/details';
import { freshEvent, loadEvents, saveEvents } from '../events/store';
import { relink, storyLinksOf } from '../events/storyLinks';
import { found } from '../refusal';
import { nearestSlot } from '../repeats/moves';
import { currentAt, occurrenceAt, recurrenceOf, slotNamed } from '../repeats/occurrences';
import { timeOfDay } from '../repeats/wallClock';
import { contentHash, occurrenceUid } from './identity';
import type { FileEvent } from './readFile';
import { noteSkipped } from './report';

export interface Merge {
  tx: Queries;
  userId: string;
  importId: string;
  report: ImportReport;
  meetupUids: Set<string>;
  /** Ids of the user's events that the file also holds. */
  matched: Set<string>;
  /** The imports that those came from. */
  earlierImports: Set<string>;
  /** Series that the user had split, and that the file's newer version replaced, by family. */
  replacedFamilies: Map<string, StoredEvent>;
}

type Replacement = [old: StoredEvent, next: StoredEvent];

/** Posts follow their occurrence to the same day of the newer version, or to the nearest new day. */
async function carryLinks({ tx, userId }: Merge, replacements: Replacement[]): Promise<void> {
  if (replacements.length === 0) return;
  const links = await storyLinksOf(
    tx,
    userId,
    replacements.map(([old]) => old.id),
  );
  for (const [old, event] of replacements) {
    const [before, after] = [recurrenceOf(old), recurrenceOf(event)];
    for (const link of links.filter(({ eventId }) => eventId === old.id)) {
      const fromSlot = slotNamed(old, Date.parse(link.occurrenceStart ?? ''));
      if (fromSlot === undefined) continue;
      const hourShift = timeOfDay(after.first) - timeOfDay(before.first);
      const slot = event.recurrence ? nearestSlot({ before, after }, fromSlot, hourShift) : after.first;
      if (slot !== undefined) await relink(tx, link, { event, slot });
    }
  }
}

async function supersede(merge: Merge, replacements: Replacement[]): Promise<void> {
  if (replacements.length === 0) return;
  await carryLinks(merge, replacements);
  await merge.tx.delete(personalEvents).where(
    inArray(
      personalEvents.id,
      replacements.map(([old]) => old.id),
    ),
  );
}

/** An occurrence that comes alone changes its series in `byUid`, if an earlier file brought that. */
function joinedItsSeries(
  byUid: Map<string, StoredEvent>,
  { partOf, content }: FileEvent,
  report: ImportReport,
): boolean {
  if (!partOf) return false;
  const series = byUid.get(partOf.uid);
  const slot = series?.recurrence ? slotNamed(series, partOf.name) : undefined;
  if (!series || slot === undefined) return false;
  const changes = changesFrom(series, slot, content);
  if (isDeepStrictEqual(changes, currentAt(series, slot).changes ?? {})) {
    noteSkipped(report, 'unchanged', content.title);
  } else {
    byUid.set(series.uid, withException(series, slot, changes));
    report.updated++;
  }
  return true;
}

/** The other way round: a series takes the place of its occurrences that came alone before it. */
async function absorbOccurrences(merge: Merge, saved: StoredEvent[]): Promise<void> {
  const seriesByUid = new Map(
    saved.flatMap((series) =>
      series.exceptions.map(
        ({ slot }) => [occurrenceUid(series.uid, occurrenceAt(series, slot).name), series] as const,
      ),
    ),
  );
  if (seriesByUid.size === 0) return;
  const strays = await loadEvents(
    merge.tx,
    merge.userId,
    inArray(personalEvents.uid, [...seriesByUid.keys()]),
  );
  await supersede(
    merge,
    strays.map((stray) => [stray, found(seriesByUid.get(stray.uid))]),
  );
}

export async function mergeEvents(merge: Merge, incoming: FileEvent[]): Promise<void> {
  const { tx, userId, importId, report } = merge;
  const existing = await loadEvents(
    tx,
    userId,
    inArray(
      personalEvents.uid,
      incoming.flatMap(({ uid, partOf }) => (partOf ? [uid, partOf.uid] : uid)),
    ),
  );
  const byUid = new Map(existing.map((event) => [event.uid, event]));
  const added: StoredEvent[] = [];
  const updated: Replacement[] = [];

  for (const event of incoming) {
    const { uid, hash, content } = event;
    const old = byUid.get(uid);
    if (old) merge.matched.add(old.id);
    if (old?.importId) merge.earlierImports.add(old.importId);

    if (merge.meetupUids.has(uid)) {
      noteSkipped(report, 'ownMeetup', content.title);
    } else if (old && (old.sourceHash === hash || contentHash(old) === hash)) {
      noteSkipped(report, 'unchanged', content.title);
    } else if (old) {
      const next = { ...old, ...content, sourceHash: old.importId && hash, moves: [] };
      updated.push([old, next]);
      if (old.familyId) merge.replacedFamilies.set(old.familyId, next);
    } else if (!joinedItsSeries(byUid, event, report)) {
      added.push({ ...freshEvent(content, userId), uid, importId, sourceHash: hash });
    }
  }

  const saved = [...added, ...updated.map(([, next]) => next)];
  const joined = [...byUid.values()].filter((series) => !existing.includes(series));
  await saveEvents(tx, [...saved, ...joined]);
  await carryLinks(merge, updated);
  await absorbOccurrences(merge, saved);
  report.added += added.length;
  report.updated += updated.length;
}

/** A newer version is the whole series again, so the parts split off from it here would show twice. */
export async function dropSplitParts(merge: Merge): Promise<void> {
  for (const [familyId, series] of merge.replacedFamilies) {
    const family = await loadEvents(merge.tx, merge.userId, eq(personalEvents.familyId, familyId));
    await supersede(
      merge,
      family.filter(({ id }) => !merge.matched.has(id)).map((part) => [part, series]),
    );
  }
}
