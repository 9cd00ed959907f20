import { and, eq, sql } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { found } from '../../lib/errors';
import { eventSources, personalEvents } from '../../models/events';
import type { EventContent } from '../../models/eventShapes';
import { inFollow, supersedeImported } from '../events/followed';
import { enforceLimits } from '../events/store';
import { ownerMark } from './identity';
import { meetupsOf } from './mergeCalendar';
import { mergeEvents, type Merge } from './mergeEvents';
import type { ReadCalendar } from './readCalendar.process';
import type { FileEvent } from './readFile';
import { reconcileEvent } from './reconcile';

/** The calendar's own app rings them, and here they could not be turned off. */
const withoutReminders = (content: EventContent): EventContent => ({
  ...content,
  reminderMin: null,
  exceptions: content.exceptions.map(({ slot, changes }) => ({
    slot,
    changes: changes && { ...changes, reminderMin: null },
  })),
});

/** Leaves out what is cancelled, and what came from this very calendar: by its feed, or by a phone's calendar sync. */
function eventsToShow({ userId, importId, meetups }: Merge, batch: FileEvent[]): FileEvent[] {
  const myMark = ownerMark(userId);
  return batch.flatMap(({ uid, fallbackUid, matchKey, hash, title, version, content, owner }) => {
    if (!content || !hash || owner === myMark || meetups.has(uid)) return [];
    if (content.note.includes('porchlight:') && content.note.includes(`/${userId}/`)) return [];
    return {
      uid: inFollow(importId, uid),
      fallbackUid: inFollow(importId, fallbackUid),
      matchKey: matchKey && inFollow(importId, matchKey),
      hash: inFollow(importId, hash),
      title,
      version,
      content: withoutReminders(content),
    };
  });
}

async function dropAbsent({ tx, userId, importId }: Merge, present: Set<string>): Promise<void> {
  const isFollowed = eq(personalEvents.importId, importId);
  const stored = await tx.select({ uid: personalEvents.uid }).from(personalEvents).where(isFollowed);
  const absent = stored.map(({ uid }) => uid).filter((uid) => !present.has(uid));
  if (absent.length === 0) return;
  for (const table of [personalEvents, eventSources])
    await tx
      .delete(table)
      .where(and(eq(table.userId, userId), sql`${table.uid} = any(${sql.param(absent)})`));
}

/** Makes a followed calendar's events equal to its file. Unlike in an import, the file is always right. */
export async function mirrorCalendar(
  tx: Queries,
  { id: importId, userId }: { id: string; userId: string },
  calendar: ReadCalendar,
  now: Date,
): Promise<void> {
  // An event that cannot be read this time keeps its last good copy.
  const present = new Set(calendar.unreadUids.map((uid) => inFollow(importId, uid)));
  const merge: Merge = {
    ...{ tx, userId, importId, now },
    report: structuredClone(calendar.report),
    meetups: await meetupsOf(tx, userId),
    fileUids: new Set(calendar.uids.map((uid) => inFollow(importId, uid))),
    earlierImports: new Set(),
    reconcile(match, fileUids) {
      const { incoming, source } = match;
      const [old] = match.parts;
      present.add(source.uid);
      if (!old) return reconcileEvent(match, fileUids, importId);
      if (source.hash === incoming.hash) return { outcome: 'unchanged' };
      return { outcome: 'updated', saved: [{ ...old, ...found(incoming.content) }], remember: incoming };
    },
  };
  for (const batch of calendar.batches)
    await mergeEvents(merge, eventsToShow(merge, JSON.parse(batch.toString())));
  await dropAbsent(merge, present);
  await enforceLimits(tx, userId);
  await supersedeImported(tx, userId);
}
