import { eventLimits } from '@porchlight/common/contracts/events';
import { and, desc, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { eventSources, personalEvents } from '../../models/events';
import { asRows } from '../events/store';
import type { FileEvent } from './readFile';
import { isSameDownload, isSameEvent } from './versions';

export type Source = typeof eventSources.$inferSelect;

/** Bounds the work when thousands of events share a title and a start. */
const MAX_SOURCES_AT_ONCE = 500;

export async function loadSources(
  tx: Queries,
  userId: string,
  by: 'uid' | 'matchKey',
  values: string[],
): Promise<Map<string, Source>> {
  if (values.length === 0) return new Map();
  const sources = await tx
    .select()
    .from(eventSources)
    .where(and(eq(eventSources.userId, userId), sql`${eventSources[by]} = any(${sql.param(values)})`))
    .limit(MAX_SOURCES_AT_ONCE);
  return new Map(sources.map((source) => [source.uid, source]));
}

/**
 * What earlier files said of each event, or a blank for one that is new. Its `uid` is the one that the event goes by here.
 * `takenUids` are those that the file already stands for, and gains those found now.
 */
export async function findSources(
  tx: Queries,
  userId: string,
  events: FileEvent[],
  takenUids: Set<string>,
): Promise<Map<FileEvent, Source>> {
  const uids = events.flatMap(({ uid, fallbackUid }) => [uid, fallbackUid]);
  const byUid = await loadSources(tx, userId, 'uid', uids);
  const uidHere = ({ uid, fallbackUid, partOf, version }: FileEvent): string => {
    const known = byUid.get(uid)?.version;
    return !partOf && (byUid.has(fallbackUid) || (known && !isSameEvent(known, version))) ? fallbackUid : uid;
  };

  const keys = events.flatMap((event) => (byUid.has(uidHere(event)) ? [] : (event.matchKey ?? [])));
  const alike = [...(await loadSources(tx, userId, 'matchKey', keys)).values()];
  const earlierDownloadOf = (event: FileEvent): Source | undefined =>
    alike.find(
      ({ uid, matchKey, hash, version }) =>
        matchKey === event.matchKey &&
        !takenUids.has(uid) &&
        version &&
        !version.isCancelled &&
        (hash === event.hash || isSameDownload(version, event.version)),
    );

  const blank = { userId, seriesId: null, hash: null, matchKey: null, version: null, importedAt: 0 };
  return new Map(
    events.map((event) => {
      const uid = uidHere(event);
      const source = byUid.get(uid) ?? earlierDownloadOf(event) ?? { ...blank, uid };
      takenUids.add(source.uid);
      return [event, source];
    }),
  );
}

export async function saveSources(tx: Queries, sources: Source[]): Promise<void> {
  if (sources.length === 0) return;
  await tx
    .insert(eventSources)
    .select(asRows(eventSources, [...new Map(sources.map((source) => [source.uid, source])).values()]))
    .onConflictDoUpdate({
      target: [eventSources.userId, eventSources.uid],
      set: {
        seriesId: sql`excluded.series_id`,
        hash: sql`excluded.hash`,
        matchKey: sql`excluded.match_key`,
        version: sql`excluded.version`,
        importedAt: sql`excluded.imported_at`,
      },
    });
}

/** Of events that are gone, a user's calendar remembers as many as it can hold. */
export async function pruneSources(tx: Queries, userId: string): Promise<void> {
  const isMine = eq(eventSources.userId, userId);
  if ((await tx.$count(eventSources, isMine)) <= 2 * eventLimits.perUser) return;
  const itsEvent = and(eq(personalEvents.uid, eventSources.uid), eq(personalEvents.userId, userId));
  const oldest = tx
    .select({ uid: eventSources.uid })
    .from(eventSources)
    .where(and(isMine, notExists(tx.select({ id: personalEvents.id }).from(personalEvents).where(itsEvent))))
    .orderBy(desc(eventSources.importedAt))
    .offset(eventLimits.perUser);
  await tx.delete(eventSources).where(and(isMine, inArray(eventSources.uid, oldest)));
}
