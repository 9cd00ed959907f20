import { randomUUID } from 'node:crypto';
import { HOUR, later } from '@porchlight/common/durations';
import { and, eq, gt, inArray, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { found, HttpError } from '../../lib/errors';
import { hashSecret } from '../../lib/secrets';
import { eventEdits, personalEvents } from '../../models/events';
import type { Edit, StoredEvent } from '../../models/eventShapes';
import { slotNamed } from '../repeats/occurrences';
import type { Viewer } from '../sessions';
import { postLinksOf, relink } from './postLinks';
import { saveChanges, seriesIdOf } from './series';
import { changeCalendar, enforceLimits, loadEvents } from './store';

const UNDO_TIME = HOUR;

async function fingerprintOf(tx: Queries, userId: string, seriesId: string, ids: string[]): Promise<string> {
  const isInvolved = or(inArray(personalEvents.id, ids), eq(personalEvents.familyId, seriesId)) as SQL;
  const records = [...(await loadEvents(tx, userId, isInvolved)), ...(await postLinksOf(tx, userId, ids))];
  const texts = records.map((record) => JSON.stringify(record));
  return hashSecret(texts.sort().join());
}

/** Call once the edit is saved. It takes the place of the series' previous edit. */
export async function recordEdit(
  tx: Queries,
  now: Date,
  event: StoredEvent,
  edit: Omit<Edit, 'fingerprint'>,
): Promise<string> {
  const [userId, seriesId] = [event.userId, seriesIdOf(event)];
  const latest = {
    id: randomUUID(),
    edit: { ...edit, fingerprint: await fingerprintOf(tx, userId, seriesId, edit.savedIds) },
    expiresAt: later(now, UNDO_TIME),
  };
  await tx
    .insert(eventEdits)
    .values({ userId, seriesId, ...latest })
    .onConflictDoUpdate({ target: [eventEdits.userId, eventEdits.seriesId], set: latest });
  return latest.id;
}

/** Refused once the series has changed or been written about since, so that nothing newer is lost. */
export function undoEdit(context: Context, viewer: Viewer, editId: string): Promise<void> {
  return changeCalendar(context, viewer.id, async (tx) => {
    const now = context.clock.now();
    const [row] = await tx
      .delete(eventEdits)
      .where(and(eq(eventEdits.userId, viewer.id), eq(eventEdits.id, editId), gt(eventEdits.expiresAt, now)))
      .returning();
    const { seriesId, edit } = found(row);
    const { before, linksBefore, savedIds } = edit;
    const links = await postLinksOf(tx, viewer.id, savedIds);
    const addedIds = savedIds.filter((id) => !before.some((event) => event.id === id));
    if (edit.fingerprint !== (await fingerprintOf(tx, viewer.id, seriesId, savedIds)))
      throw new HttpError(409, 'cannotUndoDeletion');

    await saveChanges(tx, now, before, addedIds);
    for (const link of links) {
      const old = linksBefore.find(({ postId }) => postId === link.postId);
      const event = before.find(({ id }) => id === old?.eventId);
      const slot = event && slotNamed(event, Date.parse(old?.occurrenceStart ?? ''));
      if (event && slot !== undefined) await relink(tx, link, { event, slot });
    }
    await enforceLimits(tx, viewer.id);
  });
}
