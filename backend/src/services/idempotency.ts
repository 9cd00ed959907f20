import { HOUR, later } from '@porchlight/common/durations';
import { limits } from '@porchlight/common/limits';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { UserQueues } from '../lib/queues';
import { hashSecret } from '../lib/secrets';
import { idempotencyKeys } from '../models/signIn';

const LIFETIME = HOUR;

/** A repeat waits for a first try that is still running on this server. */
const tries = new UserQueues(1, 100);

/** Runs a write, unless one with this key has succeeded: then it gives that one's reply. */
export function runOnce(
  { db, clock, log }: Context,
  userId: string,
  key: string,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const keyHash = hashSecret(key);
  return tries.run(`${userId} ${keyHash}`, async () => {
    const [earlier] = await db
      .select({ reply: idempotencyKeys.reply })
      .from(idempotencyKeys)
      .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.keyHash, keyHash)));
    if (earlier) return earlier.reply === null ? undefined : JSON.parse(earlier.reply);

    const result = await write();
    const reply = result === undefined ? null : JSON.stringify(result);
    // Only a long post is larger, and its version tells a repeat apart.
    if (reply && reply.length > limits.jsonBodyBytes) return result;
    await db
      .insert(idempotencyKeys)
      .values({ userId, keyHash, reply, expiresAt: later(clock.now(), LIFETIME) })
      .onConflictDoNothing()
      // The write itself is done, and must not be reported as failed.
      .catch((error: unknown) => log.warn({ err: error }, 'A reply was not kept for a retry'));
    return result;
  });
}

export async function forgetOldIdempotencyKeys({ db, clock }: Context): Promise<void> {
  await db.delete(idempotencyKeys).where(lte(idempotencyKeys.expiresAt, clock.now()));
}
