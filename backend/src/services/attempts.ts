import { later } from '@porchlight/common/durations';
import { lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { rateWindows } from '../models/signIn';
import { found, Refusal } from './refusal';
import { fingerprint } from './secrets';

export interface Allowance {
  name: string;
  attempts: number;
  /** In milliseconds. */
  within: number;
}

/** Counts one attempt against an allowance that all servers share, and refuses it when that is spent. */
export async function spendAttempt({ db, clock }: Context, allowance: Allowance, who: string): Promise<void> {
  const now = clock.now();
  const endsAt = later(now, allowance.within);
  const ended = lte(rateWindows.endsAt, now);
  const [window] = await db
    .insert(rateWindows)
    .values({ keyHash: fingerprint(`${allowance.name} ${who}`), count: 1, endsAt })
    .onConflictDoUpdate({
      target: rateWindows.keyHash,
      set: {
        count: sql`case when ${ended} then 1 else ${rateWindows.count} + 1 end`,
        endsAt: sql`case when ${ended} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning({ count: rateWindows.count });
  if (found(window).count > allowance.attempts) throw new Refusal(429, 'tooFast');
}

export async function forgetOldAttempts({ db, clock }: Context): Promise<void> {
  await db.delete(rateWindows).where(lte(rateWindows.endsAt, clock.now()));
}
