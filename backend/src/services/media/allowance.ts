import { and, eq, ne, sql } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { media } from '../../models/media';
import { found, Refusal } from '../refusal';

/** Counted for each photo's smaller sizes. It also bounds the number of tiny ones. */
const SMALLER_SIZES_BYTES = 200_000;

/** Call it with the user locked, after adding a photo that lasts: its refusal rolls that back. */
export async function holdToAllowance(tx: Queries, userId: string, gigabytes: number): Promise<void> {
  const [stored] = await tx
    .select({ bytes: sql`sum(${media.bytes} + ${SMALLER_SIZES_BYTES})`.mapWith(Number) })
    .from(media)
    .where(and(eq(media.uploaderId, userId), ne(media.purpose, 'flash')));
  if (found(stored).bytes > gigabytes * 1e9) throw new Refusal(409, 'photoStorageFull', { limit: gigabytes });
}
