import { premiumTopics } from '@porchlight/common/contracts/premium';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { prepared } from '../../database/prepared';
import { subscriptions, type Subscription } from '../../models/subscriptions';
import { users } from '../../models/users';
import { announceChange } from '../announce';
import { lockUser } from '../lockUser';
import { found } from '../refusal';
import { nextReview, standingOf, type Standing } from './standing';

const premiumOfUser = prepared((queries: Queries) =>
  queries
    .select({ recorded: subscriptions, granted: users.isPremium, grantedUntil: users.premiumUntil })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('premium_of_user'),
);

/** Without a record of its source, premium that is set on the user counts as a grant. */
export async function subscriptionOf(queries: Queries, userId: string): Promise<Subscription> {
  const [row] = await premiumOfUser(queries).execute({ userId });
  const { recorded, ...grant } = found(row);
  return recorded ?? { userId, ...grant };
}

/** The one writer of premium: changes its sources, caches the outcome on the user and tells their apps. */
export function changeSubscription(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  userId: string,
  change: (known: Subscription) => Subscription,
): Promise<Standing> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const now = clock.now();
    const changed = change(await subscriptionOf(tx, userId));
    const standing = standingOf(changed, now);
    const row = { ...changed, reviewAt: nextReview(changed, now) };
    await tx.insert(subscriptions).values(row).onConflictDoUpdate({ target: subscriptions.userId, set: row });

    const isPremium = standing.kind !== 'free';
    await tx.update(users).set({ isPremium, premiumUntil: standing.holdsUntil }).where(eq(users.id, userId));
    await announceChange(tx, { userId }, ...premiumTopics);
    return standing;
  });
}
