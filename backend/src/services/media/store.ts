import { randomUUID } from 'node:crypto';
import { mediaLimits, type MediaPurpose, type StoredMedia } from '@porchlight/common/contracts/media';
import { later, MINUTE } from '@porchlight/common/durations';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { found, HttpError } from '../../lib/errors';
import { FairQueue } from '../../lib/queues';
import { memberships } from '../../models/groups';
import { discardedFiles, media } from '../../models/media';
import { lockUser } from '../access';
import { membershipOf } from '../groups/membership';
import { fileName, removeFiles, type ImageVariants } from './files';
import { isUnneeded } from './sweep';

/** Counted for each photo's smaller sizes. It also bounds the number of tiny ones. */
const SMALLER_SIZES_BYTES = 200_000;

async function storedBytes(tx: Queries, userId: string): Promise<number> {
  const [stored] = await tx
    .select({ bytes: sql`sum(${media.bytes} + ${SMALLER_SIZES_BYTES})`.mapWith(Number) })
    .from(media)
    .where(and(eq(media.uploaderId, userId), ne(media.purpose, 'flash')));
  return found(stored).bytes;
}

/** Ends the grace period of the photos that were once in use, so that removing one from a post does make room. */
async function deleteRemovedPhotos(tx: Queries, userId: string): Promise<void> {
  const removed = await tx
    .select({ id: media.id })
    .from(media)
    .where(and(eq(media.uploaderId, userId), isNotNull(media.inUseAt), isUnneeded))
    .for('update', { skipLocked: true });
  // Asking again after locking means that a post published meanwhile keeps its photos.
  const ids = sql.param(removed.map(({ id }) => id));
  await tx.delete(media).where(and(sql`${media.id} = any(${ids})`, isUnneeded));
}

/** Call it with the user locked, after adding a photo that lasts: its refusal rolls that back. */
async function enforceAllowance(tx: Queries, userId: string, gigabytes: number): Promise<void> {
  const fits = async (): Promise<boolean> => (await storedBytes(tx, userId)) <= gigabytes * 1e9;
  if (await fits()) return;
  await deleteRemovedPhotos(tx, userId);
  if (!(await fits())) throw new HttpError(409, 'photoStorageFull', { limit: gigabytes });
}

const TIME_TO_CLAIM = 30 * MINUTE;

export interface Destination {
  id: string;
  groupId: string;
  uploaderId: string;
  purpose: MediaPurpose;
  hasCredit?: boolean;
  creditProfileId?: string;
}

/** What an earlier try of the same upload stored. */
export async function findRepeat(queries: Queries, wanted: Destination): Promise<StoredMedia | undefined> {
  const [earlier] = await queries.select().from(media).where(eq(media.id, wanted.id));
  if (!earlier) return undefined;
  const { id, groupId, uploaderId, purpose, width, height, placeholder } = earlier;
  if (groupId !== wanted.groupId || uploaderId !== wanted.uploaderId || purpose !== wanted.purpose)
    throw new HttpError(409, 'idTaken');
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
  { files, format, ...shape }: ImageVariants,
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
    if (!isMember) throw new HttpError(404, 'notFound');
    if (purpose !== 'flash') await enforceAllowance(tx, uploaderId, settings.PHOTO_GB_PER_USER);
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

const RUNNING_PER_USER = 4;

const uploads = new FairQueue({ budgetPerUser: RUNNING_PER_USER, maxJobsPerUser: mediaLimits.uploadsAtOnce });

/** Runs a few of one user's uploads at a time, so that nobody fills the disk or holds up the others. */
export const inTurn = <Result>(userId: string, work: () => Promise<Result>): Promise<Result> =>
  uploads.run(userId, work);
