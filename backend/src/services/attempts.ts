import { later } from '@porchlight/common/durations';
import { eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { found, HttpError } from '../lib/errors';
import { hashSecret } from '../lib/secrets';
import { rateWindows } from '../models/signIn';

export interface Allowance {
  name: string;
  attempts: number;
  /** In milliseconds. */
  within: number;
}

const keyOf = (allowance: Allowance, who: string): string => hashSecret(`${allowance.name} ${who}`);

/** Counts one attempt against an allowance that all servers share, and refuses it when that is spent. */
export async function spendAttempt({ db, clock }: Context, allowance: Allowance, who: string): Promise<void> {
  const now = clock.now();
  const endsAt = later(now, allowance.within);
  const ended = lte(rateWindows.endsAt, now);
  const [window] = await db
    .insert(rateWindows)
    .values({ keyHash: keyOf(allowance, who), count: 1, endsAt })
    .onConflictDoUpdate({
      target: rateWindows.keyHash,
      set: {
        count: sql`case when ${ended} then 1 else ${rateWindows.count} + 1 end`,
        endsAt: sql`case when ${ended} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning({ count: rateWindows.count });
  if (found(window).count > allowance.attempts) throw new HttpError(429, 'tooFast');
}

/** Takes back an attempt that should not count. Counting first keeps parallel guesses within the allowance. */
export async function refundAttempt({ db }: Context, allowance: Allowance, who: string): Promise<void> {
  await db
    .update(rateWindows)
    .set({ count: sql`greatest(least(${rateWindows.count}, ${allowance.attempts}) - 1, 0)` })
    .where(eq(rateWindows.keyHash, keyOf(allowance, who)));
}

export async function forgetOldAttempts({ db, clock }: Context): Promise<void> {
  await db.delete(rateWindows).where(lte(rateWindows.endsAt, clock.now()));
}
