import { HOUR, later } from '@porchlight/common/durations';
import { limits } from '@porchlight/common/limits';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/sql';
import { FairQueue } from '../lib/queues';
import { hashSecret } from '../lib/secrets';
import { serialize } from '../lib/serializable';
import { idempotencyKeys } from '../models/signIn';

const LIFETIME = HOUR;

/** A repeat waits for a first try that is still running on this server. */
const tries = new FairQueue({ budgetPerUser: 1, maxJobsPerUser: 100 });

const given = sql.placeholder;

const storedReply = prepared('stored_reply', (db) =>
  db
    .select({ reply: idempotencyKeys.reply })
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, given('userId')), eq(idempotencyKeys.keyHash, given('keyHash')))),
);

const storeReply = prepared('store_reply', (db) =>
  db
    .insert(idempotencyKeys)
    .values({
      userId: given('userId'),
      keyHash: given('keyHash'),
      reply: given('reply'),
      expiresAt: given('expiresAt'),
    })
    .onConflictDoNothing(),
);

/** Runs a write, unless one with this key has succeeded: then it gives that one's reply. */
export function runOnce(
  { db, clock, log }: Context,
  userId: string,
  key: string,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const keyHash = hashSecret(key);
  return tries.run(`${userId} ${keyHash}`, async () => {
    const [earlier] = await storedReply(db).execute({ userId, keyHash });
    if (earlier) return earlier.reply === null ? undefined : JSON.parse(earlier.reply);

    const result = await write();
    const reply = result === undefined ? null : serialize(result);
    // Only a long post is larger, and its version tells a repeat apart.
    if (reply && reply.length > limits.jsonBodyBytes) return result;
    await storeReply(db)
      .execute({ userId, keyHash, reply, expiresAt: later(clock.now(), LIFETIME) })
      // The write itself is done, and must not be reported as failed.
      .catch((error: unknown) => log.warn({ err: error }, 'A reply was not kept for a retry'));
    return result;
  });
}

export async function forgetOldIdempotencyKeys({ db, clock }: Context): Promise<void> {
  await db.delete(idempotencyKeys).where(lte(idempotencyKeys.expiresAt, clock.now()));
}
