import { randomUUID } from 'node:crypto';
import type { MediaPurpose, StoredMedia } from '@porchlight/common/contracts/media';
import { later, MINUTE } from '@porchlight/common/durations';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { memberships } from '../../models/groups';
import { discardedFiles, media } from '../../models/media';
import { membershipOf } from '../groups/membership';
import { lockUser } from '../lockUser';
import { found, Refusal } from '../refusal';
import { holdToAllowance } from './allowance';
import { fileName, removeFiles, type Prints } from './files';

const TIME_TO_CLAIM = 30 * MINUTE;

export interface Destination {
  id: string;
  groupId: string;
  uploaderId: string;
  purpose: MediaPurpose;
}

/** What an earlier try of the same upload stored. */
export async function findRepeat(queries: Queries, wanted: Destination): Promise<StoredMedia | undefined> {
  const [earlier] = await queries.select().from(media).where(eq(media.id, wanted.id));
  if (!earlier) return undefined;
  const { id, groupId, uploaderId, purpose, width, height, placeholder } = earlier;
  if (groupId !== wanted.groupId || uploaderId !== wanted.uploaderId || purpose !== wanted.purpose)
    throw new Refusal(409, 'idTaken');
  return { id, width, height, placeholder };
}

class SweptMeanwhile extends Error {}

async function claimFiles(tx: Queries, storageKey: string): Promise<void> {
  const { rowCount } = await tx
    .delete(discardedFiles)
    .where(and(eq(discardedFiles.storageKey, storageKey), isNotNull(discardedFiles.keepUntil)));
  if (!rowCount) throw new SweptMeanwhile();
}

/** The lock waits out a commit whose answer was lost. The row stays, so the sweep has the last word. */
async function removeUnlessClaimed({ db, gateways, log }: Context, storageKey: string): Promise<void> {
  try {
    const listed = eq(discardedFiles.storageKey, storageKey);
    const [unclaimed] = await db.select().from(discardedFiles).where(listed).for('update');
    if (unclaimed) await removeFiles(gateways.storage, storageKey);
  } catch (error) {
    log.warn({ err: error }, 'The files of a failed upload are left to the sweep');
  }
}

/**
 * Files are listed as discarded before they are written, and the transaction that records the photo takes them
 * off that list. Wherever a crash falls, no record lacks its files and no file is forgotten.
 */
export async function storePhoto(
  context: Context,
  destination: Destination,
  { files, format, ...shape }: Prints,
  alongside?: (tx: Queries, now: Date) => Promise<void>,
): Promise<StoredMedia> {
  const { db, clock, gateways, settings } = context;
  const { groupId, uploaderId, purpose } = destination;
  const storageKey = randomUUID();
  const fullSize = files.find(({ size }) => size === 'full');

  async function record(tx: Queries): Promise<StoredMedia | undefined> {
    await lockUser(tx, uploaderId);
    const createdAt = clock.now();
    const { rowCount } = await tx
      .insert(media)
      .values({ ...destination, ...shape, format, bytes: fullSize?.bytes.length, storageKey, createdAt })
      .onConflictDoNothing();
    if (!rowCount) return found(await findRepeat(tx, destination));
    // An upload takes long enough for its sender to be removed meanwhile.
    const isMember = await tx.$count(memberships, membershipOf(groupId, uploaderId));
    if (!isMember) throw new Refusal(404, 'notFound');
    if (purpose !== 'flash') await holdToAllowance(tx, uploaderId, settings.PHOTO_GB_PER_USER);
    await claimFiles(tx, storageKey);
    await alongside?.(tx, createdAt);
    return undefined;
  }

  await db.insert(discardedFiles).values({ storageKey, keepUntil: later(clock.now(), TIME_TO_CLAIM) });
  const writes = files.map(async ({ size, bytes }) =>
    gateways.storage.put(fileName(storageKey, size), bytes),
  );
  try {
    await Promise.all(writes);
    const repeat = await db.transaction(record);
    if (repeat) await removeUnlessClaimed(context, storageKey);
    return repeat ?? { id: destination.id, ...shape };
  } catch (error) {
    await Promise.allSettled(writes);
    if (error instanceof SweptMeanwhile)
      await db.insert(discardedFiles).values({ storageKey }).onConflictDoNothing();
    await removeUnlessClaimed(context, storageKey);
    throw error;
  }
}
