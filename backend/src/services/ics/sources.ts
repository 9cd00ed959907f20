import { eventLimits } from '@porchlight/common/contracts/events';
import { and, desc, eq, inArray, isNull, notExists, sql } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { eventSources, personalEvents } from '../../models/events';
import { asRows, loadEvents } from '../events/store';
import { fieldChecksums } from './mergeContent';
import type { FileEvent } from './readFile';
import { isSameDownload, isSameEvent } from './versions';

export type Source = typeof eventSources.$inferSelect;

/** Bounds the work when thousands of events share a title and a start. */
const MAX_SOURCES_AT_ONCE = 500;

export async function loadSources(
  tx: Queries,
  userId: string,
  by: 'uid' | 'matchKey' | 'hash',
  values: string[],
): Promise<Map<string, Source>> {
  if (values.length === 0) return new Map();
  // Only those of release 1.1.0, which have no match key, are looked up by hash.
  const among = by === 'hash' ? isNull(eventSources.matchKey) : undefined;
  const sources = await tx
    .select()
    .from(eventSources)
    .where(and(eq(eventSources.userId, userId), among, sql`${eventSources[by]} = any(${sql.param(values)})`))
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
  // Release 1.1.0 kept no versions, so there the stored event says what its file held.
  const unversioned = events.flatMap(({ uid, hash }) => {
    const source = byUid.get(uid);
    return source?.hash && !source.version && source.hash !== hash ? uid : [];
  });
  const stored =
    unversioned.length > 0 ? await loadEvents(tx, userId, inArray(personalEvents.uid, unversioned)) : [];
  const uidHere = ({ uid, fallbackUid, partOf, version }: FileEvent): string => {
    const old = stored.find((event) => event.uid === uid);
    const known = old
      ? { ...version, sequence: 0, start: old.start, fields: fieldChecksums(old) }
      : byUid.get(uid)?.version;
    return !partOf && (byUid.has(fallbackUid) || (known && !isSameEvent(known, version))) ? fallbackUid : uid;
  };

  const unknown = events.filter((event) => !byUid.has(uidHere(event)));
  const keys = unknown.flatMap(({ matchKey }) => matchKey ?? []);
  const hashes = unknown.flatMap(({ matchKey, hash }) => (matchKey && hash) || []);
  const identical = [...(await loadSources(tx, userId, 'hash', hashes)).values()];
  const alike = [...(await loadSources(tx, userId, 'matchKey', keys)).values()];
  const earlierDownloadOf = (event: FileEvent): Source | undefined =>
    alike.find(
      ({ uid, matchKey, hash, version }) =>
        matchKey === event.matchKey &&
        !takenUids.has(uid) &&
        version &&
        !version.isCancelled &&
        (hash === event.hash || isSameDownload(version, event.version)),
    ) ?? identical.find(({ uid, hash, version }) => !version && hash === event.hash && !takenUids.has(uid));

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
