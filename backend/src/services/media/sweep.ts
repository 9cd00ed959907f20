import { mediaLimits } from '@porchlight/common/contracts/media';
import { DAY, later } from '@porchlight/common/durations';
import { and, inArray, isNull, lte, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { drafts } from '../../models/drafts';
import { flashPhotos } from '../../models/flash';
import { profiles } from '../../models/groups';
import { discardedFiles, media } from '../../models/media';
import { postPhotos } from '../../models/posts';
import { announceChange } from '../announce';
import { removeFiles } from './files';

// Nested, because Drizzle drops table names from the top level of a one-table selection.
const byPurpose = sql`case ${media.purpose}
  when 'post' then (select true from ${postPhotos} where ${postPhotos.mediaId} = ${media.id} limit 1)
  when 'flash' then (select true from ${flashPhotos} where ${flashPhotos.mediaId} = ${media.id})
  else (select true from ${profiles} where ${profiles.avatarMediaId} = ${media.id} limit 1) end`;

/** Whether a post, a flash or a profile shows the selected upload. */
export const isInUse = sql<boolean>`((${byPurpose}) is true)`;

/** A draft keeps its writer's uploads too, without showing them to anyone. */
export const isUnneeded = sql`(not ${isInUse} and not exists (
  select from ${drafts} where ${drafts.userId} = ${media.uploaderId} and ${media.id} = any(${drafts.mediaIds})))`;

const backupLock = sql`hashtext('porchlight backup')`;

/** Held until the connection closes. Meanwhile no file is removed, since the backup's records may point to it. */
export const takeBackupLock = sql`select pg_advisory_lock(${backupLock})`;

const noBackupIsRunning = sql`(select pg_try_advisory_xact_lock_shared(${backupLock}))`;

const BATCH = 200;
const removals = pLimit(3);

/** Each step does one batch and tells its size, so that memory is flat however much is due. */
type Step = (context: Context) => Promise<number>;

const deleteExpiredFlash: Step = ({ db, clock }) =>
  db.transaction(async (tx) => {
    const expired = tx
      .select({ id: flashPhotos.mediaId })
      .from(flashPhotos)
      .where(lte(flashPhotos.expiresAt, clock.now()))
      .orderBy(flashPhotos.expiresAt)
      .limit(BATCH);
    const free = tx
      .select({ id: media.id })
      .from(media)
      .where(inArray(media.id, expired))
      .for('update', { skipLocked: true });
    const gone = await tx.delete(media).where(inArray(media.id, free)).returning({ groupId: media.groupId });
    for (const groupId of new Set(gone.map((photo) => photo.groupId)))
      await announceChange(tx, { groupId }, 'flash', 'notifications');
    return gone.length;
  });

const deleteUnusedUploads: Step = ({ db, clock }) =>
  db.transaction(async (tx) => {
    const now = clock.now();
    const old = await tx
      .select({ id: media.id })
      .from(media)
      .where(
        lte(sql`coalesce(${media.inUseAt}, ${media.createdAt})`, later(now, -mediaLimits.unusedDays * DAY)),
      )
      .limit(BATCH)
      .for('update', { skipLocked: true });
    // Asking about use only after locking means that a post published meanwhile keeps its photos.
    const locked = inArray(
      media.id,
      old.map(({ id }) => id),
    );
    await tx.delete(media).where(and(locked, isUnneeded));
    await tx.update(media).set({ inUseAt: now }).where(locked);
    return old.length;
  });

const removeDiscardedFiles: Step = async ({ db, clock, gateways, log }) => {
  // From here on, an upload that is very late cannot claim its files.
  await db.update(discardedFiles).set({ keepUntil: null }).where(lte(discardedFiles.keepUntil, clock.now()));
  const due = await db
    .select()
    .from(discardedFiles)
    .where(and(isNull(discardedFiles.keepUntil), noBackupIsRunning))
    .limit(BATCH);
  const outcomes = await Promise.allSettled(
    due.map(({ storageKey }) => removals(removeFiles, gateways.storage, storageKey).then(() => storageKey)),
  );
  const removed = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []));
  await db.delete(discardedFiles).where(inArray(discardedFiles.storageKey, removed));
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) log.error({ err: failure.reason }, 'Some discarded files could not be removed yet');
  return removed.length;
};

/** Deletes expired flash photos and uploads that nothing uses, then every file that no record points to. */
export async function sweepPhotos(context: Context): Promise<void> {
  for (const step of [deleteExpiredFlash, deleteUnusedUploads, removeDiscardedFiles]) {
    let handled: number;
    do handled = await step(context);
    while (handled > 0);
  }
}
