import { premiumTopics } from '@porchlight/common/contracts/premium';
import { DAY, later } from '@porchlight/common/durations';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { memberships } from '../../models/groups';
import { subscriptions, type Subscription } from '../../models/subscriptions';
import { users } from '../../models/users';
import { announceChange } from '../announce';
import { found } from '../refusal';
import { standingOf, type Standing } from './standing';

/** Without a record of its source, premium that is set on the user counts as a grant. */
export async function subscriptionOf(queries: Queries, userId: string): Promise<Subscription> {
  const [row] = await queries
    .select({ recorded: subscriptions, granted: users.isPremium, grantedUntil: users.premiumUntil })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(eq(users.id, userId));
  const { recorded, ...grant } = found(row);
  return recorded ?? { userId, ...grant };
}

async function returnToFirstProfiles(tx: Queries, userId: string): Promise<void> {
  const switched = await tx
    .update(memberships)
    .set({ activeProfileId: memberships.firstProfileId })
    .where(and(eq(memberships.userId, userId), ne(memberships.activeProfileId, memberships.firstProfileId)))
    .returning({ groupId: memberships.groupId });
  for (const group of switched) await announceChange(tx, group, 'groups', 'members');
}

/** At the plan's end, and daily while a store is involved, since a purchase can be refunded. */
function nextReview({ storeKind }: Subscription, { kind, endsAt }: Standing, now: Date): Date | null {
  if (kind === 'free') return null;
  const tomorrow = later(now, DAY);
  return storeKind && (!endsAt || endsAt > tomorrow) ? tomorrow : endsAt;
}

/** The one writer of premium: changes its sources, caches the outcome on the user and tells their apps. */
export function changeSubscription(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  userId: string,
  change: (known: Subscription) => Subscription,
): Promise<Standing> {
  return db.transaction(async (tx) => {
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    const now = clock.now();
    const changed = change(await subscriptionOf(tx, userId));
    const standing = standingOf(changed, now);
    const row = { ...changed, reviewAt: nextReview(changed, standing, now) };
    await tx.insert(subscriptions).values(row).onConflictDoUpdate({ target: subscriptions.userId, set: row });

    const isPremium = standing.kind !== 'free';
    await tx.update(users).set({ isPremium, premiumUntil: standing.holdsUntil }).where(eq(users.id, userId));
    if (!isPremium) await returnToFirstProfiles(tx, userId);
    await announceChange(tx, { userId }, ...premiumTopics);
    return standing;
  });
}
