import { HOUR, later } from '@porchlight/common/durations';
import { and, eq, isNull, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { appleTokens } from '../../models/signIn';

const RETRY_AFTER = HOUR;
/** A month, in which an operator can mend a wrong key. */
const MAX_ATTEMPTS = 30 * 24;

/** A failure here must not keep anyone out. Their next sign-in brings another code. */
export async function keepAppleToken(
  { db, clock, gateways, log }: Context,
  userId: string,
  subject: string,
  code: string,
): Promise<void> {
  try {
    const granted = await gateways.apple?.tokens?.exchange(code);
    if (granted?.subject !== subject) return;
    const { refreshToken } = granted;
    await db
      .insert(appleTokens)
      .values({ userId, refreshToken, heldUntil: clock.now() })
      .onConflictDoUpdate({ target: appleTokens.userId, set: { refreshToken } });
  } catch (error) {
    log.error({ err: error }, "Apple's code was not exchanged, so this sign-in cannot be revoked");
  }
}

/** Revokes the tokens of deleted accounts. Deleting never waits for Apple. */
export async function revokeAppleTokens({ db, clock, gateways, log }: Context): Promise<void> {
  const isDue = and(isNull(appleTokens.userId), lte(appleTokens.heldUntil, clock.now()));
  for (const { id, refreshToken, attempts } of await db.select().from(appleTokens).where(isDue)) {
    const isThis = eq(appleTokens.id, id);
    const { rowCount } = await db
      .update(appleTokens)
      .set({ heldUntil: later(clock.now(), RETRY_AFTER), attempts: attempts + 1 })
      .where(and(isThis, isDue));
    if (!rowCount) continue;
    try {
      if (!gateways.apple?.tokens) throw new Error('APPLE_PRIVATE_KEY is no longer set');
      await gateways.apple.tokens.revoke(refreshToken);
    } catch (error) {
      log.error({ err: error }, "A deleted account's Apple token was not revoked");
      if (attempts + 1 < MAX_ATTEMPTS) continue;
    }
    await db.delete(appleTokens).where(isThis);
  }
}
