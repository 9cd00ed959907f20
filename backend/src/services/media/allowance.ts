import { and, eq, isNotNull, ne, not, sql } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { media } from '../../models/media';
import { found, Refusal } from '../refusal';
import { isInUse } from './uses';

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
    .where(and(eq(media.uploaderId, userId), isNotNull(media.inUseAt), not(isInUse)))
    .for('update', { skipLocked: true });
  // Asking again after locking means that a post published meanwhile keeps its photos.
  const ids = sql.param(removed.map(({ id }) => id));
  await tx.delete(media).where(and(sql`${media.id} = any(${ids})`, not(isInUse)));
}

/** Call it with the user locked, after adding a photo that lasts: its refusal rolls that back. */
export async function holdToAllowance(tx: Queries, userId: string, gigabytes: number): Promise<void> {
  const fits = async (): Promise<boolean> => (await storedBytes(tx, userId)) <= gigabytes * 1e9;
  if (await fits()) return;
  await deleteRemovedPhotos(tx, userId);
  if (!(await fits())) throw new Refusal(409, 'photoStorageFull', { limit: gigabytes });
}
